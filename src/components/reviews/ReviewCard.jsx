import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAccount} from '../../hooks/useAccount.js';
import {useNow} from '../../hooks/useNow.js';
import {useWords} from '../../hooks/useWords.js';
import {dotted, traitsText, visitText} from '../../i18n/phrases.js';
import {TOUCH_TARGET, colours} from '../../theme/index.js';
import {Link} from '../controls/Link.jsx';
import {RatingBadge} from '../designers/RatingBadge.jsx';
import {Card} from '../layout/Card.jsx';
import {Row} from '../layout/Row.jsx';
import {Stack} from '../layout/Stack.jsx';
import {MoreButton} from '../overlays/MoreButton.jsx';
import {PhotoStrip} from '../photos/PhotoStrip.jsx';
import {Tag} from '../Tag.jsx';
import {Text} from '../Text.jsx';
import {useReportOption} from '../trust/useReportOption.js';
import {useReviewActions} from './useReviewActions.js';

function Reply({review, designerName, isMine}) {
  const {t} = useWords();
  const reportOption = useReportOption('reply', review.id);
  const title = t('reviews.replied', {name: designerName});
  return (
    <Card filled gap={2}>
      <Text kind="smallStrong" colour="body">
        {title}
      </Text>
      <Text style={styles.replyText}>{review.reply}</Text>
      <View style={styles.replyMenu}>
        <MoreButton
          title={title}
          size={18}
          colour="quiet"
          options={[!isMine && reportOption]}
        />
      </View>
    </Card>
  );
}

export const ReviewCard = memo(({item: review, designerName}) => {
  const {t, format} = useWords();
  const now = useNow();
  const isMyProfile = useAccount().id === review.designerId;
  const {options, reply} = useReviewActions(review);
  const author = review.authorName ?? t('reviews.formerCustomer');
  const when = [
    visitText(t, review.visitNumber),
    format.ago(review.createdAt, now),
    review.isEdited && t('common.edited'),
  ];
  const title = t('reviews.by', {name: author});

  return (
    <Stack gap={6} role="article" aria-label={title} style={styles.card}>
      <Row style={styles.top}>
        <RatingBadge of={{ratingAvg: review.rating}} />
        <Text kind="small" grow>
          <Text kind="strong">{`${author}  `}</Text>
          {dotted(when)}
        </Text>
        <MoreButton title={title} size={18} colour="quiet" options={options} />
      </Row>
      <Text kind="small">
        {dotted([
          review.serviceNames,
          review.traits && traitsText(t, review.traits),
        ])}
      </Text>
      {review.text ? <Text colour="ink">{review.text}</Text> : null}
      <PhotoStrip urls={review.photoUrls} />
      {review.keywords.length > 0 && (
        <Row wrap gap={6}>
          {review.keywords.map(keyword => (
            <Tag
              key={keyword}
              tone="quiet"
              label={t(`reviews.keywords.${keyword}`)}
            />
          ))}
        </Row>
      )}
      {review.reply && (
        <Reply
          review={review}
          designerName={designerName}
          isMine={isMyProfile}
        />
      )}
      {isMyProfile && review.replyModeration === 'visible' && (
        <Row>
          <Link
            icon="return-down-forward"
            label={review.reply ? t('reviews.editReply') : t('reviews.reply')}
            onPress={reply}
          />
        </Row>
      )}
    </Stack>
  );
});

const styles = StyleSheet.create({
  card: {
    paddingTop: 4,
    paddingBottom: 16,
    borderBottomWidth: 1,
    borderColor: colours.hairline,
  },
  top: {marginVertical: -10, marginRight: -12, minHeight: TOUCH_TARGET},
  replyText: {paddingRight: 20},
  replyMenu: {position: 'absolute', top: 0, right: 0},
});
