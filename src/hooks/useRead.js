import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

/** A query that rests while its screen is hidden, and refreshes when the screen comes back. */
export const useRead = (options) => useQuery({ ...options, subscribed: useIsFocused() });

/** The same for a list. `queryFn({ pageParam })` resolves to `{ rows, next }`, with `next` null on the last page. */
export const usePagedRead = (options) =>
  useInfiniteQuery({
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    ...options,
    subscribed: useIsFocused(),
  });
