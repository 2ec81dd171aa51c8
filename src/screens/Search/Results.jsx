import {StyleSheet} from 'react-native';
import {Link} from '../../components/controls/Link.jsx';
import {DesignerCard} from '../../components/designers/DesignerCard.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {QueryList} from '../../components/states/QueryList.jsx';
import {Text} from '../../components/Text.jsx';
import {useWords} from '../../hooks/useWords.js';
import {dotted} from '../../i18n/phrases.js';
import {useDesignersInfiniteQuery} from '../../queries/search.js';
import {GUTTER, TOUCH_TARGET} from '../../theme/index.js';
import {CompareBar, useComparing} from './CompareBar.jsx';
import {FilterChips} from './FilterChips.jsx';
import {totalText} from './filters.js';
import {NoResults} from './NoResults.jsx';
import {SortFilterBar} from './SortFilterBar.jsx';

export function Results({search}) {
  const {t} = useWords();
  const {filters} = search;
  const query = useDesignersInfiniteQuery(filters);
  const {picked, onSelect, toggle} = useComparing();
  const firstPage = query.currentData?.pages[0];
  const isFromCentre = filters.regionCode !== null && filters.lat === null;

  return (
    <>
      <Stack gutter gap={0}>
        <FilterChips search={search} />
        <Row spread style={styles.count}>
          <Text kind="small" shrink aria-live="polite">
            {firstPage?.total > 0 &&
              dotted([
                totalText(t, firstPage),
                isFromCentre && t('search.fromCentre'),
              ])}
          </Text>
          {(firstPage?.total > 1 || picked) && (
            <Link
              label={picked ? t('common.cancel') : t('search.compare')}
              onPress={toggle}
            />
          )}
        </Row>
      </Stack>
      <QueryList
        key={JSON.stringify(filters)}
        query={query}
        Item={DesignerCard}
        itemProps={{
          type: filters.type,
          date: filters.date,
          selectedIds: picked?.map(({id}) => id),
          onSelect,
        }}
        skeleton="cards"
        contentContainerStyle={styles.list}
        empty={<NoResults search={search} />}
      />
      {picked ? (
        <CompareBar picked={picked} filters={filters} onRemove={onSelect} />
      ) : (
        <SortFilterBar search={search} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  count: {minHeight: TOUCH_TARGET, marginTop: -4},
  list: {flexGrow: 1, paddingHorizontal: GUTTER},
});
