import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, MutationCache, onlineManager, QueryClient } from '@tanstack/react-query';
import { removeOldestQuery } from '@tanstack/react-query-persist-client';
import { watchConnection } from './connection';
import { accountPrefix, deviceStore } from './deviceStore';
import { watchForeground } from './foreground';

const KEEP_MS = 14 * 24 * 3_600_000;
const FRESH_MS = 1000;
// Leaves room for drafts, and stays under Android's 2 MB for one stored value.
const MAX_STORED_CHARS = 600_000;

onlineManager.setEventListener(watchConnection);
focusManager.setEventListener(watchForeground);

const STORED_STATE_OVERRIDES = {
  // A failed refetch leaves the data worth keeping, but not the error.
  status: 'success',
  error: null,
  fetchFailureReason: null,
  // Writes to storage are throttled, so even data within `staleTime` may predate a mutation.
  isInvalidated: true,
};

function newestThatFit(stored) {
  let room = MAX_STORED_CHARS;
  const queries = [...stored.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map((query) => ({ ...query, state: { ...query.state, ...STORED_STATE_OVERRIDES } }))
    .filter((query) => {
      const chars = JSON.stringify(query).length;
      const fits = chars <= room;
      if (fits) room -= chars;
      return fits;
    });
  return { ...stored, clientState: { mutations: [], queries } };
}

/** Call this after a write. It resolves once the active queries have been refetched. */
export function invalidateAllQueries(client) {
  // A request in flight may predate the write, and a refetch restarts it only for an active query with data.
  client.cancelQueries({ predicate: (query) => !query.isActive() || query.state.data === undefined });
  return client.invalidateQueries();
}

/** Whether `error` means that the record was deleted or is no longer the user's to read. */
export const isAccessLost = (error) => error?.status === 403 || error?.status === 404;

/**
 * One account's reads, kept on the device unless a query sets `meta: { transient: true }`.
 * Every write refreshes what is on screen, so that no list is stale after a save.
 */
export function createQueryCache(userId) {
  let isOpen = Boolean(userId);
  const client = new QueryClient({
    mutationCache: new MutationCache({
      onSettled() {
        // Not returned, so that the mutation does not wait for the refetches.
        invalidateAllQueries(client);
      },
    }),
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        gcTime: KEEP_MS,
        staleTime: FRESH_MS,
        retry: (failures, error) => failures < 1 && error.status >= 500,
      },
      mutations: { networkMode: 'always' },
    },
  });
  const persister = createAsyncStoragePersister({
    key: `${accountPrefix(userId)}reads`,
    storage: {
      getItem: deviceStore.read,
      setItem: (key, value) => isOpen && deviceStore.write(key, value),
      removeItem: deviceStore.remove,
    },
    serialize: newestThatFit,
    deserialize: (stored) => stored,
    retry: removeOldestQuery,
  });
  const shouldDehydrateQuery = ({ state, meta }) =>
    state.data != null && !isAccessLost(state.error) && !meta?.transient;
  return {
    client,
    persistOptions: { persister, maxAge: KEEP_MS, dehydrateOptions: { shouldDehydrateQuery } },
    erase() {
      isOpen = false;
      return deviceStore.removeUnder(accountPrefix(userId));
    },
  };
}
