import { BackHandler } from 'react-native';

/** Calls `onAttempt` in place of letting Android's back button close the app. Returns a function that stops it. */
export function guardExit(onAttempt) {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onAttempt();
    return true;
  });
  return () => subscription.remove();
}
