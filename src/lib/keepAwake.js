import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on, where the device allows it, until the returned function is called. */
export function keepAwake(tag) {
  const held = activateKeepAwakeAsync(tag).catch(() => {});
  return () => void held.then(() => deactivateKeepAwake(tag)).catch(() => {});
}
