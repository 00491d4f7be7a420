import { usePagedRead } from './useRead';

// A live list can move between two page reads, and an item must still show only once.
function inBlocks({ pages }) {
  const seen = new Set();
  return {
    pages: pages.map(({ rows, ...page }, index) => {
      const items = rows.filter(({ id }) => !seen.has(id) && seen.add(id));
      return { ...page, rows: items.length ? [{ id: String(index), items }] : [] };
    }),
  };
}

/**
 * A PagedList query that refreshes while it is on screen. Each page is one row, `{ items }`.
 * A refresh reads every loaded page, so it comes less often as the list grows.
 */
export const usePagedBlocks = ({ readPage, refreshMs, ...options }) =>
  usePagedRead({
    queryFn: ({ pageParam }) => readPage(pageParam ?? 0),
    select: inBlocks,
    refetchInterval: ({ state }) => refreshMs * (state.data?.pages.length ?? 1),
    ...options,
  });

/** For `placeholderData`: keeps a list on screen while a filter loads, but never another assessment's list. */
export const whileSameSubject = (subjectId) => (previous, previousQuery) =>
  previousQuery?.queryKey.includes(subjectId) ? previous : undefined;
