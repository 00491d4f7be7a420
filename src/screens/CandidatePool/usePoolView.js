import { useNavigation, useRoute } from '@react-navigation/native';
import { filtersFromParams, paramsFromFilters } from '../../domain/poolFilters';

/** What the pool shows. It is kept in the route, so that Back, a reload and the dashboard's figures all restore it. */
export function usePoolView() {
  const navigation = useNavigation();
  const { params = {} } = useRoute();
  const filters = filtersFromParams(params);
  const wantsRanking = Boolean(filters.jobId) && params.order === 'fit';

  function show(changes, byFit) {
    const next = paramsFromFilters({ ...filters, ...changes });
    navigation.setParams({ ...next, order: byFit && next.jobId ? 'fit' : undefined });
  }
  return {
    filters,
    typed: params.search ?? '',
    wantsRanking,
    filter: (changes) => show(changes, wantsRanking),
    rankFor: (jobId) => show({ jobId }, true),
    showNewest: () => show({}, false),
    clear: () => navigation.replaceParams({}),
  };
}
