import {useWords} from '../../hooks/useWords.js';
import {Card} from '../layout/Card.jsx';
import {Row} from '../layout/Row.jsx';
import {Stars} from '../reviews/Stars.jsx';
import {Text} from '../Text.jsx';

export function VisitReview({review}) {
  const {t} = useWords();
  return (
    <Card filled gap={4}>
      <Row>
        <Stars rating={review.rating} />
        <Text kind="small">{t('work.reviewOfVisit')}</Text>
      </Row>
      {review.text ? <Text>{review.text}</Text> : null}
    </Card>
  );
}
