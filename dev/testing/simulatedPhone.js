import { noConnection } from '../../src/domain/errors.js';
import { createAutosave } from '../../src/services/autosave/index.js';
import { newKey } from './guests.js';

const never = () => new Promise(() => {});

/** Lets every promise that can settle do so. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));

/** Timers that move only when told to. */
function createManualTimers() {
  const waiting = new Set();
  let now = 0;
  return {
    steadyNow: () => now,
    wallNow: () => now,
    clearTimeout: (timer) => waiting.delete(timer),
    setTimeout(work, ms) {
      const timer = { work, at: now + ms };
      waiting.add(timer);
      return timer;
    },
    advance(ms) {
      now += ms;
      const due = [...waiting].filter(({ at }) => at <= now).sort((a, b) => a.at - b.at);
      for (const timer of due) if (waiting.delete(timer)) timer.work();
    },
  };
}

/** A network on which nothing moves until the test says which message, and what becomes of it. */
export function createManualNetwork(server) {
  const inFlight = [];

  async function carry(place, fate = 'arrives') {
    const [message] = inFlight.splice(place % inFlight.length, 1);
    if (!message) return;
    const { input, outcome, resolve, reject } = message;
    if (fate !== 'arrives') {
      reject(noConnection());
      // The phone has given up on it, but it is still on its way.
      if (fate === 'times out') inFlight.push(message);
    } else if (outcome) {
      resolve(outcome);
    } else {
      const answered = server(input);
      await answered.catch(() => {});
      inFlight.splice(place % (inFlight.length + 1), 0, { ...message, outcome: answered });
    }
    await settle();
  }

  return {
    carry,
    call: (input) => new Promise((resolve, reject) => inFlight.push({ input, resolve, reject })),
    async carryAll() {
      await settle();
      while (inFlight.length) await carry(0);
    },
  };
}

/** The app's real autosave on a phone whose storage outlives it. */
export function createSimulatedPhone({ token, key, network }) {
  const disk = new Map();
  let life;

  function launch() {
    const own = { writesLeft: Infinity, timers: createManualTimers() };
    const whileAlive =
      (work) =>
      async (...args) =>
        own.writesLeft < 0 ? never() : work(...args);
    const writing =
      (work) =>
      (...args) => {
        own.writesLeft -= 1;
        return whileAlive(work)(...args);
      };
    const store = {
      read: whileAlive((name) => JSON.parse(disk.get(name) ?? 'null')),
      keysUnder: whileAlive((prefix) => [...disk.keys()].filter((name) => name.startsWith(prefix))),
      write: writing((name, value) => disk.set(name, JSON.stringify(value))),
      remove: writing((name) => disk.delete(name)),
    };
    own.autosave = createAutosave({
      token,
      key,
      store,
      call: whileAlive(network.call),
      timers: own.timers,
      newId: newKey,
    });
    life = own;
    return own.autosave.open();
  }

  return {
    launch,
    autosave: () => life.autosave,
    wait: (ms) => life.timers.advance(ms),
    isKilled: () => life.writesLeft < 0,
    /** Kills the app at once, or in the middle of its work, after that many more writes to storage. */
    kill(afterWrites = -1) {
      life.writesLeft = afterWrites;
    },
  };
}
