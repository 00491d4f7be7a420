import { skipToken, useQuery } from '@tanstack/react-query';

/** `{ url, error, isRenewing, renew }`. The address holds until it is renewed, so no save restarts a player. */
export function useMediaSource(place, key, findUrl) {
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['media', place, key],
    queryFn: key ? findUrl : skipToken,
    staleTime: 'static',
    gcTime: 0,
    meta: { transient: true },
  });
  return { url: data, error, isRenewing: isFetching, renew: refetch };
}
