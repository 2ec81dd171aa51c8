import {WORKS_ON_A_CARD} from '@gyeol/domain/search';
import {TYPE_NAMES} from '@gyeol/domain/style-terms';
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {useNow} from '../../hooks/useNow.js';
import {useWords} from '../../hooks/useWords.js';
import {dotted, placeOf} from '../../i18n/phrases.js';
import {TOUCH_TARGET, colours} from '../../theme/index.js';
import {IconButton} from '../controls/IconButton.jsx';
import {Tap} from '../controls/Tap.jsx';
import {Columns} from '../layout/Columns.jsx';
import {Row} from '../layout/Row.jsx';
import {Stack} from '../layout/Stack.jsx';
import {Photo} from '../photos/Photo.jsx';
import {Tag} from '../Tag.jsx';
import {Text} from '../Text.jsx';
import {FavouriteButton} from './FavouriteButton.jsx';
import {RatingBadge} from './RatingBadge.jsx';
import {bookingFromCard, distanceText} from './search-card.js';

function NextTime({designer, type}) {
  const {t, format} = useWords();
  const navigation = useNavigation();
  const now = useNow();
  const {displayName: name, nextFreeAt} = designer;
  if (!nextFreeAt) {
    return <Text kind="small">{t('designer.fullyBooked')}</Text>;
  }
  const when = format.nearDayTime(nextFreeAt, now);
  return (
    <Tap
      label={t('designer.bookAt', {name, when})}
      onPress={() =>
        navigation.navigate('Booking', bookingFromCard(designer, type))
      }
      style={styles.time}>
      <Tag icon="time-outline" label={when} />
    </Tap>
  );
}

// With `onSelect`, the card is one to pick for comparing.
export const DesignerCard = memo(
  ({item: designer, type, date, selectedIds, onSelect}) => {
    const {t, format, language} = useWords();
    const navigation = useNavigation();
    const {id, displayName: name, reviewCount, distanceKm, works} = designer;
    const isSelected = selectedIds?.includes(id);
    const go = (screen, params) =>
      onSelect
        ? onSelect(designer)
        : navigation.navigate(screen, {...params, ...(date && {date})});

    return (
      <Stack gap={0} role="article" aria-label={name} style={styles.card}>
        <Row gap={0} style={styles.top}>
          <Tap
            label={t('designer.openProfile', {name})}
            onPress={() => go('Designer', {id})}
            style={styles.who}>
            <Photo
              url={designer.photoUrl}
              icon="person-outline"
              width={39}
              size="thumb"
            />
            <Stack grow gap={2}>
              <Row wrap>
                <Text kind="name" shrink lines={1}>
                  {name}
                </Text>
                <RatingBadge of={designer} />
                {reviewCount > 0 && (
                  <Text kind="small">
                    {t('designer.reviewCount', {count: reviewCount})}
                  </Text>
                )}
              </Row>
              <Text kind="small">
                {dotted([
                  placeOf(designer, language),
                  distanceKm !== null && distanceText(distanceKm),
                ])}
              </Text>
            </Stack>
          </Tap>
          {onSelect ? (
            <IconButton
              role="checkbox"
              aria-checked={isSelected}
              icon={isSelected ? 'checkbox' : 'square-outline'}
              colour="brand"
              label={t('search.compareOne', {name})}
              onPress={() => onSelect(designer)}
            />
          ) : (
            <FavouriteButton designer={designer} />
          )}
        </Row>
        <Columns count={WORKS_ON_A_CARD}>
          {works.map(work => (
            <Tap
              key={work.id}
              label={work.title}
              onPress={() => go('Work', {id: work.id})}>
              <Photo url={work.imageUrl} size="thumb" />
            </Tap>
          ))}
        </Columns>
        <Row spread style={styles.foot}>
          <Text kind="small" shrink>
            {type
              ? t('designer.typeFrom', {type: TYPE_NAMES[type][language]})
              : t('designer.from')}{' '}
            <Text kind="name">{format.won(designer.priceFrom)}</Text>
          </Text>
          <NextTime designer={designer} type={type} />
        </Row>
      </Stack>
    );
  },
);

const styles = StyleSheet.create({
  card: {paddingBottom: 4, borderBottomWidth: 1, borderColor: colours.hairline},
  top: {marginRight: -10, marginBottom: 10},
  who: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10},
  foot: {minHeight: TOUCH_TARGET},
  time: {minHeight: TOUCH_TARGET, justifyContent: 'center'},
});
