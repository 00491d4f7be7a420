import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { isAccessLost } from '../lib/queryCache';

/**
 * Returns an `enabled` option that disables the query while its screen is not focused, and refetches on focus.
 * useIsFocused is avoided because it re-renders the whole screen on every navigation.
 */
function useEnabledWhileFocused({ queryKey, enabled = true }) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const refetchQuery = useEffectEvent(() =>
    queryClient.refetchQueries({ queryKey, exact: true, type: 'active' }, { cancelRefetch: false }),
  );
  useEffect(() => navigation.addListener('focus', () => refetchQuery()), [navigation]);
  return () => enabled && navigation.isFocused();
}

function omitInaccessibleData(query) {
  return isAccessLost(query.error) ? { ...query, data: undefined } : query;
}

/** useQuery for a screen's data. */
export function useRead(options) {
  return omitInaccessibleData(useQuery({ ...options, enabled: useEnabledWhileFocused(options) }));
}

/** useRead for a list. `queryFn({ pageParam })` resolves to `{ rows, next }`, with `next` null on the last page. */
export function usePagedRead(options) {
  return useInfiniteQuery({
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    ...options,
    enabled: useEnabledWhileFocused(options),
  });
}
