import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { createContext, use, useEffect, useMemo, useState } from 'react';
import { deviceStore } from '../lib/deviceStore';
import { createQueryCache } from '../lib/queryCache';
import { windowStore } from '../lib/windowStore';
import { watchSignIn } from '../services/session';

// Lets the app render cached data at once, and offline, while the SDK refreshes the token.
const LAST_USER_KEY = 'last-user';
// A phone's browser may reload the page while the user reads the code in their mail app.
const SIGN_IN_PROGRESS_KEY = 'sign-in-progress';

const SessionContext = createContext(null);

/** `{ userId, signInProgress, setSignInProgress }`. `userId` is null when nobody is signed in. */
export const useSession = () => use(SessionContext);

function readStoredSession() {
  const reads = [deviceStore.read(LAST_USER_KEY), windowStore.read(SIGN_IN_PROGRESS_KEY)];
  return Promise.all(reads.map((read) => read.catch(() => null)));
}

function subscribeToSession(onChange) {
  let currentSession;

  function switchUser({ userId, isRecovery = false }, storedProgress) {
    if (currentSession?.userId === userId) {
      // A query may have failed only because the token had expired.
      currentSession.cache.client.invalidateQueries({ predicate: ({ state }) => state.status === 'error' });
      return;
    }
    const isResumed = !currentSession && storedProgress?.userId === userId;
    const signInProgress = isResumed ? storedProgress : { isRecovery };
    Promise.allSettled([currentSession?.cache.erase(), deviceStore.write(LAST_USER_KEY, userId)]);
    currentSession = { userId, signInProgress, cache: createQueryCache(userId) };
    onChange(currentSession);
  }

  const storedProgressPromise = readStoredSession().then(([userId, storedProgress]) => {
    if (userId) switchUser({ userId }, storedProgress);
    return storedProgress;
  });
  return watchSignIn(async (authState) => switchUser(authState, await storedProgressPromise));
}

/** Remounts its children for each user, so that no state carries over between accounts. */
export function SessionProvider({ fallback, children }) {
  const [session, setSession] = useState(null);
  useEffect(() => subscribeToSession(setSession), []);
  useEffect(() => {
    if (!session) return;
    const { userId, signInProgress } = session;
    windowStore.write(SIGN_IN_PROGRESS_KEY, { ...signInProgress, userId }).catch(() => {});
  }, [session]);
  const value = useMemo(
    () => ({
      ...session,
      setSignInProgress: (signInProgress) => setSession((latest) => ({ ...latest, signInProgress })),
    }),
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
