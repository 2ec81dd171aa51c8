import {StyleSheet} from 'react-native';
import {Tap} from '../../components/controls/Tap.jsx';
import {RatingBadge} from '../../components/designers/RatingBadge.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {Photo} from '../../components/photos/Photo.jsx';
import {Tag} from '../../components/Tag.jsx';
import {Text} from '../../components/Text.jsx';
import {useNow} from '../../hooks/useNow.js';
import {useWords} from '../../hooks/useWords.js';
import {placeOf} from '../../i18n/phrases.js';
import {TOUCH_TARGET} from '../../theme/index.js';

export function Intro({designer, onReviews, onLayout}) {
  const {t, format, language} = useWords();
  const now = useNow();
  const {reviewCount, nextFreeAt} = designer;
  return (
    <Stack gap={12} onLayout={onLayout}>
      <Row gap={14} align="flex-start">
        <Photo url={designer.photoUrl} icon="person-outline" width={84} />
        <Stack grow gap={2} align="flex-start">
          <Row wrap>
            <Text kind="title" role="heading" shrink>
              {designer.displayName}
            </Text>
            {designer.verificationStatus === 'approved' && (
              <Tag icon="shield-checkmark" label={t('designer.verified')} />
            )}
          </Row>
          <Text colour="quiet">{placeOf(designer, language)}</Text>
          <Tap onPress={onReviews} style={styles.rating}>
            <RatingBadge of={designer} />
            <Text kind="label" colour="brand">
              {t('designer.reviewCount', {
                count: reviewCount,
                replace: {count: format.number(reviewCount)},
              })}
            </Text>
          </Tap>
          <Text kind="small">
            {nextFreeAt
              ? t('designer.nextFree', {
                  when: format.nearDayTime(nextFreeAt, now),
                })
              : t('designer.fullyBooked')}
          </Text>
        </Stack>
      </Row>
      {designer.bio ? <Text>{designer.bio}</Text> : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  rating: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: TOUCH_TARGET,
    marginVertical: -6,
  },
});
