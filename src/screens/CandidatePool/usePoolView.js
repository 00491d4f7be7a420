import { useNavigation, useRoute } from '@react-navigation/native';
import { filtersFromParams, paramsFromFilters } from '../../domain/poolFilters';
import { useGo } from '../../hooks/useGo';

/** What the pool shows. It is kept in the route, so that Back, a reload and the dashboard's figures all restore it. */
export function usePoolView() {
  const navigation = useNavigation();
  const go = useGo();
  const { params = {} } = useRoute();
  const filters = filtersFromParams(params);
  const wantsRanking = Boolean(filters.jobId) && params.order === 'fit';

  function createParams(changes, byFit) {
    const next = paramsFromFilters({ ...filters, ...changes });
    return { ...next, order: byFit && next.jobId ? 'fit' : undefined };
  }
  return {
    filters,
    typed: params.search ?? '',
    wantsRanking,
    // Synchronous, because the search field is controlled by `typed`.
    search: (search) => navigation.setParams(createParams({ search }, wantsRanking)),
    filter: (changes) => go.setParamsAfterPaint(createParams(changes, wantsRanking)),
    rankFor: (jobId) => navigation.setParams(createParams({ jobId }, true)),
    showNewest: () => go.setParamsAfterPaint(createParams({}, false)),
    clear: () => navigation.replaceParams({}),
  };
}
