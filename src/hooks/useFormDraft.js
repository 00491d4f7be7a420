import { useEffect, useMemo, useState } from 'react';
import { useSession } from '../context/SessionContext';
import { accountPrefix, deviceStore } from '../lib/deviceStore';

/**
 * An unfinished form, kept on the device under `name` for this account. `stored` is undefined while it
 * is read and null when there is none. With no storage the form still works, but not across a restart.
 */
export function useFormDraft(name) {
  const key = `${accountPrefix(useSession().userId)}form/${name}`;
  const [found, setFound] = useState({});
  useEffect(() => {
    deviceStore
      .read(key)
      .catch(() => null)
      .then((values) => setFound({ key, values }));
  }, [key]);
  const actions = useMemo(
    () => ({
      keep: (values) => deviceStore.write(key, values).catch(() => {}),
      discard: () => deviceStore.remove(key).catch(() => {}),
    }),
    [key],
  );
  return { stored: found.key === key ? found.values : undefined, ...actions };
}
