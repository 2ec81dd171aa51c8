import {SORTS} from '@gyeol/domain/search';
import {StyleSheet, View} from 'react-native';
import {Tap} from '../../components/controls/Tap.jsx';
import {Icon} from '../../components/Icon.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {MenuSheet} from '../../components/overlays/MenuSheet.jsx';
import {Text} from '../../components/Text.jsx';
import {useOverlays} from '../../hooks/useOverlays.js';
import {useWords} from '../../hooks/useWords.js';
import {colours} from '../../theme/index.js';
import {hasPrice} from './filters.js';
import {FilterSheet} from './FilterSheet.jsx';

function Half({icon, title, value, onPress}) {
  return (
    <Tap label={`${title}: ${value}`} onPress={onPress} style={styles.half}>
      <Icon name={icon} />
      <View>
        <Text kind="strong">{title}</Text>
        <Text kind="small">{value}</Text>
      </View>
    </Tap>
  );
}

export function SortFilterBar({search: {filters, change, sortBy}}) {
  const {t} = useWords();
  const open = useOverlays();
  const count = [filters.type, filters.date, hasPrice(filters)].filter(
    Boolean,
  ).length;
  const chooseSort = () =>
    open(MenuSheet, {
      title: t('search.sort'),
      options: SORTS.map(sort => ({
        label: t(`search.sorts.${sort}`),
        isChosen: sort === filters.sort,
        onPress: () => sortBy(sort),
      })),
    });
  return (
    <Row gap={0} style={styles.bar}>
      <Half
        icon="swap-vertical"
        title={t('search.sort')}
        value={t(`search.sorts.${filters.sort}`)}
        onPress={chooseSort}
      />
      <View style={styles.rule} />
      <Half
        icon="options-outline"
        title={t('search.filter')}
        value={count ? t('search.applied', {count}) : t('search.noneApplied')}
        onPress={() => open(FilterSheet, {filters, onApply: change})}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {borderTopWidth: 1, borderColor: colours.hairline},
  half: {
    flex: 1,
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  rule: {width: 1, height: 34, backgroundColor: colours.hairline},
});
