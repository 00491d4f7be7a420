import NetInfo from '@react-native-community/netinfo';

// NetInfo would otherwise probe a third party. A failed call to Supabase tells us as much.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `listener(isOnline)` soon and on every change. Returns a function that stops it. */
export const watchConnection = (listener) =>
  NetInfo.addEventListener((state) => listener(state.isConnected !== false));
