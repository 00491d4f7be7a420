import { AppState } from 'react-native';

/** Calls `listener(isInFront)` on every change. Returns a function that stops it. */
export function watchForeground(listener) {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}
