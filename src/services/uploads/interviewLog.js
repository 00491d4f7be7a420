import { deviceStore } from '../../lib/deviceStore';
import { fileStore } from '../../lib/fileStore';
import { createObservable } from '../../lib/observable';

/** How far each interview question has come on this device: `{ [requestId]: { [index]: note } }`, once open. */
export function createInterviewLog(key) {
  const { getSnapshot, subscribe, publish } = createObservable(null);

  // With no room on the device the interview goes on, and the server's count still holds after a restart.
  async function replace(log, unusedTakes) {
    publish(log);
    const isEmpty = Object.keys(log).length === 0;
    await (isEmpty ? deviceStore.remove(key) : deviceStore.write(key, log)).catch(() => {});
    await Promise.all(unusedTakes.filter(Boolean).map(({ name }) => fileStore.remove(name)));
  }

  return {
    getSnapshot,
    subscribe,

    open: async () => publish((await deviceStore.read(key).catch(() => null)) ?? {}),

    /** A change to `held` removes the file of the take that was held before. */
    note(requestId, index, change) {
      const log = getSnapshot();
      const before = log[requestId]?.[index];
      const notes = { ...log[requestId], [index]: { ...before, ...change } };
      return replace({ ...log, [requestId]: notes }, ['held' in change && before?.held]);
    },

    forget(requestId) {
      const { [requestId]: notes = {}, ...others } = getSnapshot();
      return replace(
        others,
        Object.values(notes).map(({ held }) => held),
      );
    },
  };
}
