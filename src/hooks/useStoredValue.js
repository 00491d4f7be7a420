import { startTransition, useEffect, useMemo, useState } from 'react';
import { deviceStore } from '../lib/deviceStore';

/**
 * A convenience kept on the device, which the app can do without. `stored` is what was there on mounting:
 * undefined while it is read, and null when there is none.
 */
export function useStoredValue(key) {
  const [found, setFound] = useState({});
  useEffect(() => {
    deviceStore
      .read(key)
      .catch(() => null)
      // A browser's storage answers within the tap's own task, where a render would delay the first paint.
      .then((value) => startTransition(() => setFound({ key, value })));
  }, [key]);
  const actions = useMemo(
    () => ({
      keep: (value) => deviceStore.write(key, value).catch(() => {}),
      discard: () => deviceStore.remove(key).catch(() => {}),
    }),
    [key],
  );
  return { stored: found.key === key ? found.value : undefined, ...actions };
}
