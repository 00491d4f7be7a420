import { memo, useDeferredValue } from 'react';
import { FlatList, View } from 'react-native';
import { Button } from '../Button';
import { Column } from '../Column';
import { Empty } from '../Empty';
import { PullToRefresh } from '../PullToRefresh';
import { ReadStatus } from '../ReadStatus';
import { screenContent } from '../Screen';
import { rowStyle } from './rowStyle';

// FlatList re-renders every mounted cell when it adds a batch.
const MemoizedRow = memo(function MemoizedRow({ row, renderRow }) {
  // An update renders in the background, so that a tap in the header or a sheet does not wait for every row.
  return useDeferredValue(<View style={rowStyle}>{renderRow(row)}</View>);
});

/**
 * The body of a `<Screen scroll={false}>` for an infinite query whose pages are `{ rows }`.
 * Rows have an `id`; `empty` holds Empty's props.
 */
export function PagedList({ query, noun, header, empty, renderRow }) {
  const { data, error, hasNextPage, isFetchingNextPage, fetchNextPage } = query;

  async function loadNextPage() {
    if (!hasNextPage || error) return;
    // If a refetch is in flight, the first call only waits for it.
    const result = await fetchNextPage({ cancelRefetch: false });
    const isPageMissing = result.data?.pages.length === data.pages.length;
    if (isPageMissing && result.hasNextPage && !result.error) await fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlatList
      data={data?.pages.flatMap((page) => page.rows)}
      keyExtractor={(row) => row.id}
      renderItem={({ item }) => <MemoizedRow row={item} renderRow={renderRow} />}
      initialNumToRender={5}
      maxToRenderPerBatch={3}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      refreshControl={<PullToRefresh onRefresh={query.refetch} />}
      contentContainerStyle={screenContent}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      ListHeaderComponent={
        <Column>
          {header}
          <ReadStatus query={query} noun={noun} />
        </Column>
      }
      ListEmptyComponent={data ? <Empty {...empty} /> : null}
      ListFooterComponent={
        hasNextPage ? (
          <Button label="Show more" kind="quiet" busy={isFetchingNextPage} onPress={fetchNextPage} />
        ) : null
      }
    />
  );
}
