import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { createContext, use, useEffect, useMemo, useState } from 'react';
import { deviceStore } from '../lib/deviceStore';
import { createQueryCache } from '../lib/queryCache';
import { watchSignIn } from '../services/session';

// Lets the app open on saved reads at once, and with no connection, while the SDK renews the sign-in.
const LAST_USER_KEY = 'last-user';

const SessionContext = createContext(null);

/** `{ userId, isRecovery, amend }`. The id is null when nobody is signed in. */
export const useSession = () => use(SessionContext);

function followSession(onChange) {
  let current;
  function switchTo({ userId, isRecovery = false }) {
    if (current?.userId === userId) {
      // A renewed sign-in may be all that a failed read was waiting for.
      current.cache.client.invalidateQueries({ predicate: ({ state }) => state.status === 'error' });
      return;
    }
    Promise.allSettled([current?.cache.erase(), deviceStore.write(LAST_USER_KEY, userId)]);
    current = { userId, isRecovery, cache: createQueryCache(userId) };
    onChange(current);
  }
  const restored = deviceStore
    .read(LAST_USER_KEY)
    .catch(() => null)
    .then((userId) => userId && switchTo({ userId }));
  return watchSignIn((signIn) => restored.then(() => switchTo(signIn)));
}

/** Remounts its children for each account, so that nothing of one is left for the next. */
export function SessionProvider({ fallback, children }) {
  const [session, setSession] = useState(null);
  useEffect(() => followSession(setSession), []);
  const value = useMemo(
    () => ({ ...session, amend: (changes) => setSession((latest) => ({ ...latest, ...changes })) }),
    [session],
  );
  if (!session) return fallback;
  const { client, persistOptions } = session.cache;
  return (
    <SessionContext value={value}>
      <PersistQueryClientProvider key={session.userId} client={client} persistOptions={persistOptions}>
        {children}
      </PersistQueryClientProvider>
    </SessionContext>
  );
}
