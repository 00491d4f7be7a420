import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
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
  const isBlurred = useRef(false);

  useEffect(() => {
    const removeBlurListener = navigation.addListener('blur', () => {
      isBlurred.current = true;
    });
    const removeFocusListener = navigation.addListener('focus', () => {
      isBlurred.current = false;
      // In a later task, so that starting the request does not delay the screen's first paint.
      setTimeout(() => refetchQuery());
    });
    return () => {
      removeBlurListener();
      removeFocusListener();
    };
  }, [navigation]);

  return () => enabled && !isBlurred.current;
}

function omitInaccessibleData(query) {
  // A query re-renders its screen only for properties that were read. Both are read here, because a
  // response can arrive before the screen's deferred content has read them.
  const { data, error } = query;
  return data !== undefined && isAccessLost(error) ? { ...query, data: undefined } : query;
}

/** useQuery for a screen's data. */
export function useRead(options) {
  return omitInaccessibleData(useQuery({ ...options, enabled: useEnabledWhileFocused(options) }));
}

/** useRead for a list. `queryFn({ pageParam })` resolves to `{ rows, next }`, with `next` null on the last page. */
export function usePagedRead(options) {
  const query = useInfiniteQuery({
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    ...options,
    enabled: useEnabledWhileFocused(options),
  });
  return omitInaccessibleData(query);
}
