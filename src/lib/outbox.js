import { createObservable } from './observable.js';
import { systemTimers } from './timers.js';

const FIRST_RETRY_MS = 500;

const worked = (promise) =>
  promise.then(
    () => true,
    () => false,
  );

/**
 * Writes that must reach a server, oldest first. Each is stored under `prefix` before it is sent, and
 * stays until `send(entries)` resolves. A failure that `isRetryable` is tried again with back-off; any
 * other marks its entries as refused and lets the rest go on. `waitMs` gathers writes into one call.
 */
export function createOutbox({
  store,
  prefix,
  send,
  batchSize = 1,
  waitMs = 0,
  maxRetryMs = 30_000,
  timers = systemTimers,
}) {
  const entries = new Map();
  const writes = new Map();
  const { getSnapshot, subscribe, publish } = createObservable([]);
  let [lastPlace, failures, isOpen] = [0, 0, false];
  let [timer, sending, nextFlush] = [null, null, null];

  const announce = () => publish([...entries.values()].sort((a, b) => a.place - b.place));
  const waiting = () => getSnapshot().filter((entry) => !entry.isRefused);
  const isCurrent = (entry) => entries.get(entry.id)?.value === entry.value;

  function amend(list, change) {
    for (const { id } of list.filter(isCurrent)) entries.set(id, { ...entries.get(id), ...change });
    announce();
  }

  function cancelTimer() {
    if (timer !== null) timers.clearTimeout(timer);
    timer = null;
  }

  function flushIn(ms) {
    if (isOpen) timer ??= timers.setTimeout(flush, ms);
  }

  function forget(id) {
    entries.delete(id);
    writes.delete(id);
    announce();
  }

  function remove(id) {
    forget(id);
    return worked(store.remove(prefix + id));
  }

  /** Drops an entry that the server has, unless a newer write has taken its place, here or in another tab. */
  async function settle(entry) {
    if (!isCurrent(entry)) return;
    const stored = await store.read(prefix + entry.id).catch(() => null);
    if (!isOpen || !isCurrent(entry)) return;
    const isOurs =
      !entries.get(entry.id).isStored || JSON.stringify(stored?.value) === JSON.stringify(entry.value);
    await (isOurs ? remove(entry.id) : forget(entry.id));
  }

  /** Resolves to whether it is worth going on to the next batch. */
  async function deliver(batch) {
    await Promise.all(batch.map(({ id }) => writes.get(id)));
    try {
      await send(batch);
    } catch (error) {
      amend(batch, { error, isRefused: !error.isRetryable });
      if (!error.isRetryable) return true;
      flushIn(Math.min(FIRST_RETRY_MS * 2 ** failures, maxRetryMs));
      failures += 1;
      return false;
    }
    failures = 0;
    await Promise.all(batch.map(settle));
    return true;
  }

  // Each entry goes once a round, so that steady writing cannot turn into a stream of calls.
  async function sendRound() {
    cancelTimer();
    const due = new Set(waiting().map(({ id }) => id));
    while (isOpen) {
      const batch = waiting()
        .filter(({ id }) => due.has(id))
        .slice(0, batchSize);
      batch.forEach(({ id }) => due.delete(id));
      if (!batch.length || !(await deliver(batch))) return;
    }
  }

  /** Sends at once, after any call in flight. Resolves when that try is over, however it went. */
  function flush() {
    if (!sending) return (sending = sendRound().finally(() => (sending = null)));
    nextFlush ??= sending.then(() => {
      nextFlush = null;
      return flush();
    });
    return nextFlush;
  }

  return {
    getSnapshot,
    subscribe,
    flush,
    remove,
    settle,

    /** Takes up what an earlier run left, and starts sending. */
    async open() {
      const keys = await store.keysUnder(prefix).catch(() => []);
      const found = await Promise.all(keys.map((key) => store.read(key).catch(() => null)));
      for (const entry of found.filter(Boolean)) {
        lastPlace = Math.max(lastPlace, entry.place);
        if (!entries.has(entry.id)) entries.set(entry.id, { ...entry, isStored: true });
      }
      isOpen = true;
      announce();
      if (entries.size) flushIn(waitMs);
    },

    /** Replaces any entry with this id, in its place. Resolves to whether the device has a copy. */
    async put(id, value) {
      const { place = ++lastPlace, isStored = true } = entries.get(id) ?? {};
      const entry = { id, value, place };
      const write = worked(store.write(prefix + id, entry));
      entries.set(id, { ...entry, isStored });
      writes.set(id, write);
      announce();
      flushIn(waitMs);
      if ((await write) !== isStored) amend([entry], { isStored: !isStored });
      return write;
    },

    /** Drops an entry that another tab has removed from the shared store. */
    async dropIfRemovedFromStore(id) {
      await writes.get(id);
      const isRemoved = await store.read(prefix + id).then(
        (stored) => stored === null,
        () => false,
      );
      if (isRemoved && entries.get(id)?.isStored) forget(id);
    },

    /** Gives a refused entry another try. */
    retry(id) {
      amend(
        getSnapshot().filter((entry) => entry.id === id),
        { isRefused: false, error: undefined },
      );
      return flush();
    },

    /** Stops sending. What waits stays on the device. */
    close() {
      isOpen = false;
      cancelTimer();
    },
  };
}
