import {MOST_COMPARED} from '@gyeol/domain/search';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/controls/Button.jsx';
import {toggled} from '../../components/controls/Choices.jsx';
import {Link} from '../../components/controls/Link.jsx';
import {DesignerCard} from '../../components/designers/DesignerCard.jsx';
import {Footer} from '../../components/layout/Footer.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {QueryList} from '../../components/states/QueryList.jsx';
import {Text} from '../../components/Text.jsx';
import {useFeedback} from '../../hooks/useFeedback.js';
import {useOverlays} from '../../hooks/useOverlays.js';
import {useWords} from '../../hooks/useWords.js';
import {useDesignersInfiniteQuery} from '../../queries/search.js';
import {CompareSheet} from './CompareSheet.jsx';
import {FilterChips} from './FilterChips.jsx';
import {totalText} from './filters.js';
import {NoResults} from './NoResults.jsx';
import {SortFilterBar} from './SortFilterBar.jsx';

function useComparing() {
  const {t} = useWords();
  const feedback = useFeedback();
  const [selectedIds, setSelectedIds] = useState(null);
  function select(id) {
    const next = toggled(selectedIds, id);
    if (next.length > MOST_COMPARED) {
      feedback.say(t('search.compareFull'));
    } else {
      setSelectedIds(next);
    }
  }
  return {
    selectedIds,
    onSelect: selectedIds ? select : undefined,
    toggle: () => setSelectedIds(selectedIds ? null : []),
  };
}

export function Results({search}) {
  const {t} = useWords();
  const navigation = useNavigation();
  const open = useOverlays();
  const {filters} = search;
  const query = useDesignersInfiniteQuery(filters);
  const {selectedIds, onSelect, toggle} = useComparing();
  const firstPage = query.currentData?.pages[0];

  return (
    <>
      <Stack gutter gap={0}>
        <FilterChips search={search} />
        <Row spread style={styles.count}>
          <Text kind="small" aria-live="polite">
            {firstPage?.total > 0 && totalText(t, firstPage)}
          </Text>
          {(firstPage?.total > 1 || selectedIds) && (
            <Link
              label={selectedIds ? t('common.cancel') : t('search.compare')}
              onPress={toggle}
            />
          )}
        </Row>
      </Stack>
      <QueryList
        key={JSON.stringify(filters)}
        query={query}
        Item={DesignerCard}
        itemProps={{type: filters.type, selectedIds, onSelect}}
        skeleton="cards"
        empty={<NoResults search={search} />}
      />
      {selectedIds ? (
        <Footer
          figure={`${selectedIds.length}/${MOST_COMPARED}`}
          note={t('search.comparePick')}>
          <Button
            label={t('search.compare')}
            disabled={selectedIds.length < 2}
            onPress={() =>
              open(CompareSheet, {ids: selectedIds, filters, navigation})
            }
          />
        </Footer>
      ) : (
        <SortFilterBar search={search} />
      )}
    </>
  );
}

const styles = StyleSheet.create({count: {height: 28}});
