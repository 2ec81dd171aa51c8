import {isAdult} from '@gyeol/domain/age';
import {namesOf} from '@gyeol/domain/booking';
import {choiceField} from '@gyeol/domain/fields';
import {
  MOST_REVIEW_PHOTOS,
  RATINGS,
  REVIEW_KEYWORDS,
  REVIEW_TEXT,
} from '@gyeol/domain/reviews';
import {ChoiceField} from '../../components/forms/ChoiceField.jsx';
import {FormPage} from '../../components/forms/FormPage.jsx';
import {TextField} from '../../components/forms/TextField.jsx';
import {ToggleField} from '../../components/forms/ToggleField.jsx';
import {Hint} from '../../components/Hint.jsx';
import {Card} from '../../components/layout/Card.jsx';
import {MediaRow} from '../../components/layout/MediaRow.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {
  entriesOf,
  photoIdsField,
} from '../../components/photos/photo-entries.js';
import {PhotoField} from '../../components/photos/PhotoField.jsx';
import {Loaded} from '../../components/states/Loaded.jsx';
import {useAccount} from '../../hooks/useAccount.js';
import {filledFrom, useForm} from '../../hooks/useForm.js';
import {useFresh} from '../../hooks/useFresh.js';
import {useHairProfile} from '../../hooks/useKept.js';
import {useNow} from '../../hooks/useNow.js';
import {useSavedAndBack} from '../../hooks/useSavedAndBack.js';
import {useWords} from '../../hooks/useWords.js';
import {designerNameOr, dotted, traitsText} from '../../i18n/phrases.js';
import {useBookingQuery} from '../../queries/bookings.js';
import {
  useEditReviewMutation,
  useReviewQuery,
  useWriteReviewMutation,
} from '../../queries/reviews.js';
import {RatingField} from './RatingField.jsx';

function ReviewForm({booking, review}) {
  const {t, format} = useWords();
  const finish = useSavedAndBack();
  const {birthDate} = useAccount();
  const mayAddPhotos = isAdult(birthDate, useNow());
  const traits = traitsText(t, useHairProfile().data);
  const [writeReview] = useWriteReviewMutation();
  const [editReview] = useEditReviewMutation();
  const form = useForm({
    initial: {
      ...filledFrom(review, {rating: null, text: '', keywords: []}),
      photoIds: entriesOf(review?.photoUrls ?? []),
      showTraits: Boolean(review?.traits),
    },
    rules: {
      rating: choiceField(RATINGS),
      text: REVIEW_TEXT,
      photoIds: photoIdsField(),
    },
    onSubmit: values =>
      finish(
        review
          ? editReview({...values, id: review.id})
          : writeReview({...values, bookingId: booking.id}),
        t('reviews.thanks'),
      ),
  });
  return (
    <FormPage
      form={form}
      action={review ? t('common.save') : t('reviews.post')}>
      <Card>
        <MediaRow
          photoUrl={booking.designer?.photoUrl}
          icon="person-outline"
          photoWidth={36}
          title={namesOf(booking.services)}
          lines={[
            dotted([
              designerNameOr(t, booking.designer?.displayName),
              format.date(booking.startsAt),
            ]),
          ]}
        />
      </Card>
      <RatingField form={form} />
      <ChoiceField
        form={form}
        name="keywords"
        label={t('reviews.whatWasGood')}
        options={REVIEW_KEYWORDS}
        labelOf={keyword => t(`reviews.keywords.${keyword}`)}
      />
      <TextField
        form={form}
        name="text"
        label={t('reviews.yourWords')}
        hint={t('reviews.textHint')}
      />
      {mayAddPhotos ? (
        <PhotoField
          form={form}
          name="photoIds"
          max={MOST_REVIEW_PHOTOS}
          label={t('photos.photos')}
        />
      ) : (
        <Hint text={t('reviews.noPhotos')} />
      )}
      {traits ? (
        <ToggleField
          form={form}
          name="showTraits"
          label={t('reviews.showTraits')}
          note={t('reviews.showTraitsNote', {traits})}
        />
      ) : null}
    </FormPage>
  );
}

export function WriteReviewScreen({
  route: {
    params: {bookingId, reviewId},
  },
}) {
  const {t} = useWords();
  const reviewQuery = useFresh(
    useReviewQuery({id: reviewId}, {skip: !reviewId}),
  );
  return (
    <Screen title={reviewId ? t('reviews.edit') : t('reviews.leave')}>
      <Loaded query={useBookingQuery({id: bookingId})} skeleton="paragraphs">
        {booking =>
          reviewId ? (
            <Loaded query={reviewQuery} skeleton="paragraphs">
              {review => <ReviewForm booking={booking} review={review} />}
            </Loaded>
          ) : (
            <ReviewForm booking={booking} />
          )
        }
      </Loaded>
    </Screen>
  );
}
