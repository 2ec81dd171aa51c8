import {shownRating} from '@gyeol/domain/designers';
import {RATINGS} from '@gyeol/domain/reviews';
import {useWords} from '../../hooks/useWords.js';
import {Icon} from '../Icon.jsx';
import {Row} from '../layout/Row.jsx';

function iconFor(place, rating) {
  if (rating >= place - 0.25) {
    return 'star';
  }
  return rating >= place - 0.75 ? 'star-half' : 'star-outline';
}

export function Stars({rating}) {
  const {t} = useWords();
  return (
    <Row
      gap={0}
      accessible
      role="img"
      aria-label={t('reviews.stars', {count: shownRating(rating)})}>
      {RATINGS.map(place => (
        <Icon
          key={place}
          name={iconFor(place, rating)}
          size={16}
          colour="brand"
        />
      ))}
    </Row>
  );
}
