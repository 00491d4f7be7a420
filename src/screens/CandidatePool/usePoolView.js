import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { filtersFromParams, paramsFromFilters } from '../../domain/poolFilters';

const TYPING_PAUSE_MS = 250;

/** What the pool shows. It is kept in the route, so that Back, a reload and the dashboard's figures all restore it. */
export function usePoolView() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const filters = filtersFromParams(params);
  const searched = filters.search ?? '';

  const [typed, type] = useState(searched);
  const [lastSearched, setLastSearched] = useState(searched);
  if (searched !== lastSearched) {
    setLastSearched(searched);
    if (searched !== typed.trim()) type(searched);
  }
  useEffect(() => {
    if (typed.trim() === searched) return undefined;
    const timer = setTimeout(
      () => navigation.setParams({ search: typed.trim() || undefined }),
      TYPING_PAUSE_MS,
    );
    return () => clearTimeout(timer);
  }, [navigation, typed, searched]);

  const wantsRanking = Boolean(filters.jobId && params.order === 'fit');
  function show(changes, byFit) {
    const next = paramsFromFilters({ ...filters, ...changes });
    navigation.setParams({ ...next, order: byFit && next.jobId ? 'fit' : undefined });
  }
  return {
    filters,
    typed,
    type,
    wantsRanking,
    filter: (changes) => show(changes, wantsRanking),
    rankFor: (jobId) => show({ jobId }, true),
    showNewest: () => show({}, false),
    clear: () => navigation.replaceParams({}),
  };
}
