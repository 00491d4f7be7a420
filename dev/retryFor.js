import { setTimeout as sleep } from 'node:timers/promises';

const PAUSE_MS = 250;

/** Repeats `attempt` until it resolves, and throws its last error once the time is up. */
export async function retryFor(timeoutMs, attempt) {
  const stopAt = Date.now() + timeoutMs;
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      if (Date.now() > stopAt) throw error;
      await sleep(PAUSE_MS);
    }
  }
}
