import { wakeWorker } from '../localSupabase.js';
import { retryFor } from '../retryFor.js';

/** Keeps waking the worker until `check` returns something truthy, and returns that. */
export const workUntil = (check, timeoutMs = 40_000) =>
  retryFor(timeoutMs, async () => {
    await wakeWorker();
    const result = await check();
    if (!result) throw new Error(`The worker did not get there in ${timeoutMs} ms: ${check}`);
    return result;
  });
