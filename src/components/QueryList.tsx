import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { ErrorState } from './ErrorState';
import { QueryState, type QueryResult } from './QueryState';
import { SkeletonList } from './SkeletonList';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

/** The paging members exist on the result of an infinite query only. */
interface ListQueryResult<Data> extends QueryResult<Data> {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

interface QueryListProps<Data, Item> {
  query: ListQueryResult<Data>;
  getItems: (data: Data) => readonly Item[];
  getKey: (item: Item) => string;
  /** Rows are recycled, so a row keeps no state of its own. */
  renderItem: (item: Item, index: number) => ReactElement;
  empty: ReactElement;
  /** Scrolls with the rows and stays mounted in every state, so a search field keeps its focus. */
  header?: ReactNode;
  skeleton?: ReactNode;
}

/** A virtualized list with loading, error, offline and empty states, refresh and paging. */
export function QueryList<Data, Item>({
  query,
  getItems,
  getKey,
  renderItem,
  empty,
  header,
  skeleton,
}: QueryListProps<Data, Item>): ReactElement {
  const refreshControl = useRefreshControl(query.refetch);
  const bottomInset = useBottomInset();
  const [listHeight, setListHeight] = useState(0);
  // FlashList does not stretch its empty component, so a minimum height centres it.
  const emptyStateHeight = Math.max(0, listHeight - spacing.lg - bottomInset);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage?.();
  }

  function renderFooter(): ReactElement | null {
    if (query.isFetchingNextPage) return <SkeletonList rowCount={1} />;
    if (!query.isFetchNextPageError) return null;
    return <ErrorState compact error={query.error} onRetry={loadNextPage} />;
  }

  return (
    <View style={styles.list} onLayout={(event) => setListHeight(event.nativeEvent.layout.height)}>
      <FlashList
        data={query.data === undefined ? [] : getItems(query.data)}
        keyExtractor={getKey}
        renderItem={({ item, index }) => <View style={styles.item}>{renderItem(item, index)}</View>}
        ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
        ListEmptyComponent={
          <View style={[styles.item, !header && { minHeight: emptyStateHeight }]}>
            <QueryState query={query} skeleton={skeleton}>
              {() => empty}
            </QueryState>
          </View>
        }
        ListFooterComponent={<View style={styles.item}>{renderFooter()}</View>}
        onEndReached={loadNextPage}
        onEndReachedThreshold={0.5}
        refreshControl={refreshControl}
        // The default anchors the scroll position, which hides rows inserted at the top.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingTop: spacing.lg, paddingBottom: bottomInset }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  item: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
