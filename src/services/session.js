import { watchForeground } from '../lib/foreground';
import { secretStore } from '../lib/secretStore';
import { SIGN_IN_KEY, supabase } from './client';

/**
 * Calls `listener({ userId, isRecovery })` when someone signs in or out. Returns a function that stops it.
 * A sign-in that cannot be renewed for want of a connection is not reported as ended.
 */
export function watchSignIn(listener) {
  async function confirmSignedOut() {
    const { data, error } = await supabase.auth.getSession();
    if (!data.session && !error) listener({ userId: null });
  }
  const { data } = supabase.auth.onAuthStateChange((event, session) => {
    // The SDK must not be called from inside its own callback.
    if (event === 'INITIAL_SESSION' && !session) setTimeout(confirmSignedOut);
    else listener({ userId: session?.user.id ?? null, isRecovery: event === 'PASSWORD_RECOVERY' });
  });
  const stopWatching = watchForeground((isInFront) =>
    isInFront ? supabase.auth.startAutoRefresh() : supabase.auth.stopAutoRefresh(),
  );
  return () => {
    data.subscription.unsubscribe();
    stopWatching();
  };
}

/** Signs out here, or with the scope 'global' on every device. It also works with no connection. */
export async function endSignIn(scope = 'local') {
  const { error } = await supabase.auth.signOut({ scope });
  if (!error) return;
  // The SDK keeps a sign-in that it could not revoke. With none stored, it signs out without asking the server.
  await secretStore.removeItem(SIGN_IN_KEY);
  await supabase.auth.signOut({ scope: 'local' });
}
