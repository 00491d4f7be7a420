import { clientFor, localSupabase, operatorClient } from '../scripts/support/project.js';
import { WORKER_SECRET_HEADER } from '../supabase/functions/_shared/rules/transport.js';

export { localSupabase };

const WORKER_INTERVAL_MS = 2000;

export const publicClient = () => clientFor(localSupabase().url, localSupabase().publicKey);
export const serviceClient = () => operatorClient(localSupabase());

export const workerHeaders = () => ({ [WORKER_SECRET_HEADER]: localSupabase().workerSecret });

export const wakeWorker = () =>
  publicClient().functions.invoke('worker', { body: { action: 'tick' }, headers: workerHeaders() });

/** Stands in for a hosted project's cron schedule. Returns a function that stops it. */
export function startWorkerTimer() {
  const timer = setInterval(wakeWorker, WORKER_INTERVAL_MS);
  return () => clearInterval(timer);
}
