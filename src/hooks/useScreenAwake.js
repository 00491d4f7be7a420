import { useEffect, useId } from 'react';
import { watchForeground } from '../lib/foreground';
import { keepAwake } from '../lib/keepAwake';

/** Holds a wake lock while mounted. A browser drops a hidden page's lock, so it is reacquired on return. */
export function useScreenAwake() {
  const tag = useId();
  useEffect(() => {
    let releaseWakeLock = keepAwake(tag);
    const unsubscribe = watchForeground((isActive) => {
      if (isActive) releaseWakeLock = keepAwake(tag);
      else releaseWakeLock();
    });
    return () => {
      unsubscribe();
      releaseWakeLock();
    };
  }, [tag]);
}
