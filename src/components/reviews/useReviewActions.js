import {REPLY_TEXT, isReviewEditable} from '@gyeol/domain/reviews';
import {useNavigation, useRoute} from '@react-navigation/native';
import {useAccount} from '../../hooks/useAccount.js';
import {useNow} from '../../hooks/useNow.js';
import {useOverlays} from '../../hooks/useOverlays.js';
import {useWords} from '../../hooks/useWords.js';
import {
  useDeleteReviewMutation,
  useReplyToReviewMutation,
} from '../../queries/reviews.js';
import {ConfirmSheet} from '../overlays/ConfirmSheet.jsx';
import {PromptSheet} from '../overlays/PromptSheet.jsx';
import {useBlockOption} from '../trust/useBlockOption.js';
import {useReportOption} from '../trust/useReportOption.js';

export function useReviewActions(review) {
  const {t} = useWords();
  const open = useOverlays();
  const navigation = useNavigation();
  const route = useRoute();
  const now = useNow();
  const {id, bookingId, customerId, authorName} = review;
  const account = useAccount();
  const [deleteReview] = useDeleteReviewMutation();
  const [saveReply] = useReplyToReviewMutation();
  const reportOption = useReportOption('review', id);
  const blockOption = useBlockOption(customerId, authorName);

  const remove = () =>
    open(ConfirmSheet, {
      title: t('reviews.deleteTitle'),
      body: t('reviews.deleteBody'),
      action: t('common.delete'),
      isDestructive: true,
      async onConfirm() {
        await deleteReview({id}).unwrap();
        if (route.name === 'Review') {
          navigation.goBack();
        }
      },
    });

  return {
    options:
      customerId === account.id
        ? [
            isReviewEditable(review, now) && {
              icon: 'create-outline',
              label: t('common.edit'),
              onPress: () =>
                navigation.navigate('WriteReview', {bookingId, reviewId: id}),
            },
            {
              icon: 'trash-outline',
              colour: 'caution',
              label: t('common.delete'),
              onPress: remove,
            },
          ]
        : [reportOption, account.id === review.designerId && blockOption],
    reply: () =>
      open(PromptSheet, {
        title: t('reviews.reply'),
        body: review.text,
        label: t('reviews.yourReply'),
        rule: REPLY_TEXT,
        initial: review.reply ?? '',
        action: t('reviews.postReply'),
        onSubmit: text => saveReply({id, text}).unwrap(),
      }),
  };
}
