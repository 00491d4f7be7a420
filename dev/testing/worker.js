import { setTimeout as sleep } from 'node:timers/promises';
import { wakeWorker } from '../localSupabase.js';

const POLL_MS = 250;

/** Keeps waking the worker until `check` returns something truthy, and returns that. */
export async function workUntil(check, timeoutMs = 40_000) {
  const stopAt = Date.now() + timeoutMs;
  while (Date.now() < stopAt) {
    await wakeWorker();
    const result = await check();
    if (result) return result;
    await sleep(POLL_MS);
  }
  throw new Error(`The worker did not get there in ${timeoutMs} ms: ${check}`);
}
