import { keepPreviousData, useQueryClient } from '@tanstack/react-query';
import { searchFilters } from '../domain/jobSearch';
import { readJobDetail, searchJobs } from '../services/jobSearch';
import { usePagedRead, useRead } from './useRead';

const SEARCHES = 'job-search';
const SEARCHES_KEPT = 12;

const findSearchesNewestFirst = (cache, filters) =>
  cache
    .findAll({ queryKey: [SEARCHES], ...filters })
    .sort((one, other) => other.state.dataUpdatedAt - one.state.dataUpdatedAt);

// Every pause in typing is a search, and too many would crowd other screens' reads off the device.
function forgetOldSearches(cache) {
  const searches = findSearchesNewestFirst(cache, { type: 'inactive', fetchStatus: 'idle' });
  for (const search of searches.slice(SEARCHES_KEPT)) cache.remove(search);
}

export const useJobSearch = (search) =>
  usePagedRead({
    queryKey: [SEARCHES, search],
    async queryFn({ client, pageParam }) {
      const page = await searchJobs(searchFilters(search), pageParam);
      forgetOldSearches(client.getQueryCache());
      return page;
    },
    placeholderData: keepPreviousData,
  });

function findListedJob(client, jobId) {
  const pages = findSearchesNewestFirst(client.getQueryCache()).flatMap(
    ({ state }) => state.data?.pages ?? [],
  );
  for (const { rows, ownSkills } of pages) {
    const job = rows.find(({ id }) => id === jobId);
    if (job) return { ...job, ownSkills };
  }
}

/** Until the description arrives, and with no connection, `job` is what a search showed of it. */
export function useJobDetail(jobId) {
  const client = useQueryClient();
  const query = useRead({ queryKey: ['job-detail', jobId], queryFn: () => readJobDetail(jobId) });
  return { query, job: query.data ?? findListedJob(client, jobId) };
}
