import { rankPool, readPool } from '../services/pool';
import { usePagedRead } from './useRead';

/** The recruiter's applicants, newest first. `filters` is `{ search?, skills?, minYears?, jobId?, stage? }`. */
export const usePool = (filters, options) =>
  usePagedRead({
    queryKey: ['pool', filters],
    queryFn: ({ pageParam }) => readPool(filters, pageParam),
    ...options,
  });

/** The same for one job, best fit first. Each refresh first scores whoever is new or has changed. */
export const useRankedPool = (filters, options) =>
  usePagedRead({
    queryKey: ['ranked-pool', filters],
    async queryFn({ pageParam }) {
      if (!pageParam) await rankPool(filters);
      return readPool({ ...filters, ranked: true }, pageParam);
    },
    retry: false,
    ...options,
  });
