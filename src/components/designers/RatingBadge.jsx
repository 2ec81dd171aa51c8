import {shownRating} from '@gyeol/domain/designers';
import {useWords} from '../../hooks/useWords.js';
import {Tag} from '../Tag.jsx';

export const ratingText = average => shownRating(average).toFixed(1);

export function RatingBadge({of: {ratingAvg, reviewCount}}) {
  const {t} = useWords();
  return reviewCount === 0 ? (
    <Tag label={t('designer.new')} bold />
  ) : (
    <Tag icon="star" label={ratingText(ratingAvg)} tone="solid" bold />
  );
}
