import {useScrollToTop} from '@react-navigation/native';
import {useState, useRef, useEffect, useMemo} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {useBusy} from '../../hooks/useBusy.js';
import {useRefetchOnFocus} from '../../hooks/useRefetchOnFocus.js';
import {GUTTER} from '../../theme/index.js';
import {Columns, inRowsOf} from '../layout/Columns.jsx';
import {Stack} from '../layout/Stack.jsx';
import {Waiting, shownDataOf} from './Loaded.jsx';

export const itemsOf = data => data?.pages?.flatMap(page => page.items) ?? data;

function useRows(data, columns) {
  return useMemo(() => {
    // An item that moved between two page loads would otherwise show twice.
    const items = [
      ...new Map((itemsOf(data) ?? []).map(item => [item.id, item])).values(),
    ];
    return inRowsOf(columns, items);
  }, [data, columns]);
}

// FlatList tells of its end only once, so the wish must outlast a refetch.
function useNextPage({hasNextPage, isFetching, error, fetchNextPage}, data) {
  const [isAtEnd, setIsAtEnd] = useState(false);
  // A page can come back empty with more to follow, and leave nothing to scroll.
  const wantsMore =
    hasNextPage &&
    !isFetching &&
    !error &&
    (isAtEnd || data?.pages.at(-1).items.length === 0);
  useEffect(() => {
    if (wantsMore) {
      setIsAtEnd(false);
      fetchNextPage();
    }
  }, [wantsMore, fetchNextPage]);
  return () => setIsAtEnd(Boolean(data && hasNextPage));
}

// A list with all its states: skeleton, empty, error, endless paging and pull
// to refresh. Each item is drawn as <Item item={…} {...itemProps} />.
export function QueryList({
  query,
  Item,
  itemProps,
  columns = 1,
  gap = 12,
  header,
  empty,
  skeleton,
  ref,
  ...props
}) {
  const ownRef = useRef(null);
  const list = ref ?? ownRef;
  useScrollToTop(list);
  const {error, hasNextPage, fetchNextPage, refetch} = query;
  const data = shownDataOf(query);
  const rows = useRows(data, columns);
  const [refresh, isRefreshing] = useBusy(refetch);
  useRefetchOnFocus(query);

  const onEndReached = useNextPage(query, data);

  const renderRow = ({item: row}) => (
    <View style={{paddingBottom: gap}}>
      <Columns count={columns} gap={gap}>
        {row.map(item => (
          <Item key={item.id} item={item} {...itemProps} />
        ))}
      </Columns>
    </View>
  );

  return (
    <FlatList
      ref={list}
      data={rows}
      renderItem={renderRow}
      keyExtractor={([first]) => first.id}
      windowSize={7}
      initialNumToRender={8}
      onEndReached={onEndReached}
      onEndReachedThreshold={1.5}
      refreshing={isRefreshing}
      onRefresh={refresh}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        header ? (
          <Stack gap={12} style={styles.header}>
            {header}
          </Stack>
        ) : null
      }
      ListEmptyComponent={
        data ? (
          hasNextPage ? null : (
            empty
          )
        ) : (
          <Waiting query={query} skeleton={skeleton} />
        )
      }
      ListFooterComponent={
        data && (query.isFetchingNextPage || (hasNextPage && error)) ? (
          <Waiting
            query={{...query, refetch: fetchNextPage}}
            skeleton="row"
            inline
          />
        ) : null
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingHorizontal: GUTTER, paddingVertical: 12},
  header: {paddingBottom: 8},
});
