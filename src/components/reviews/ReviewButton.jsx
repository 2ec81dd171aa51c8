import {useNavigation} from '@react-navigation/native';
import {useWords} from '../../hooks/useWords.js';
import {Button} from '../controls/Button.jsx';

// `review` is null until the visit has had its one review.
export function ReviewButton({bookingId, review}) {
  const {t} = useWords();
  const navigation = useNavigation();
  return (
    !review?.isGone && (
      <Button
        kind="tinted"
        small
        icon={review ? 'star' : 'star-outline'}
        label={review ? t('reviews.seeYours') : t('reviews.leave')}
        onPress={() =>
          review
            ? navigation.navigate('Review', {id: review.id})
            : navigation.navigate('WriteReview', {bookingId})
        }
      />
    )
  );
}
