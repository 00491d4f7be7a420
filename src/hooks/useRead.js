import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

// A deleted record must not stay visible from the cache.
function omitDeletedData(query) {
  return query.error?.code === 'not_found' ? { ...query, data: undefined } : query;
}

/** A query that is unsubscribed while its screen is not focused, and refetches when the screen regains focus. */
export function useRead(options) {
  return omitDeletedData(useQuery({ ...options, subscribed: useIsFocused() }));
}

/** The same for a list. `queryFn({ pageParam })` resolves to `{ rows, next }`, with `next` null on the last page. */
export const usePagedRead = (options) =>
  useInfiniteQuery({
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    ...options,
    subscribed: useIsFocused(),
  });
