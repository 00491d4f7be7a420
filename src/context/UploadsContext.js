import { useQueryClient } from '@tanstack/react-query';
import { createContext, use, useEffect, useMemo, useSyncExternalStore } from 'react';
import { isShownUpload } from '../domain/uploads';
import { invalidateAllQueries } from '../lib/queryCache';
import { createUploadQueue } from '../services/uploads';
import { useSession } from './SessionContext';
import { useToast } from './ToastContext';

const UploadsContext = createContext(null);

export function UploadsProvider({ children }) {
  const { userId } = useSession();
  const client = useQueryClient();
  const toast = useToast();
  const queue = useMemo(
    () =>
      // The screen is refreshed before the entry leaves the queue, so it never shows neither of the two.
      createUploadQueue(userId, async (upload) => {
        if (isShownUpload(upload)) await invalidateAllQueries(client);
        if (upload.kind === 'application') toast('Application sent');
      }),
    [userId, client, toast],
  );
  useEffect(() => (userId ? queue.start() : undefined), [userId, queue]);
  return <UploadsContext value={queue}>{children}</UploadsContext>;
}

/** The signed-in account's queue. `entries` is all that has yet to arrive, and `waiting` its recordings. */
export function useUploads() {
  const queue = use(UploadsContext);
  const all = useSyncExternalStore(queue.subscribe, queue.getSnapshot);
  return useMemo(() => {
    const entries = all.filter(({ value }) => isShownUpload(value));
    return { ...queue, entries, waiting: entries.filter(({ value }) => value.recording) };
  }, [queue, all]);
}
