import { AppState } from 'react-native';

function watchAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Calls `listener(isActive)` on every AppState change. Returns an unsubscribe function. */
export function watchForeground(listener) {
  return watchAppState((state) => listener(state === 'active'));
}

/** Calls `listener` on the 'background' state only, not on iOS's 'inactive' (Control Centre, system alerts). */
export function watchBackground(listener) {
  return watchAppState((state) => {
    if (state === 'background') listener();
  });
}
