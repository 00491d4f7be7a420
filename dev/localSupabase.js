import { createClient } from '@supabase/supabase-js';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { WORKER_SECRET_HEADER } from '../supabase/functions/_shared/rules/transport.js';

export const FUNCTION_SECRETS_FILE = 'supabase/functions/.env';
const WORKER_INTERVAL_MS = 2000;

/** The running local Supabase. Child processes inherit the answer, so the CLI is asked once. */
export function localSupabase() {
  process.env.LOCAL_SUPABASE_STATUS ??= execFileSync('supabase', ['status', '-o', 'json'], {
    encoding: 'utf8',
  });
  const status = JSON.parse(process.env.LOCAL_SUPABASE_STATUS);
  return {
    url: status.API_URL,
    databaseUrl: status.DB_URL,
    publicKey: status.PUBLISHABLE_KEY,
    secretKey: status.SECRET_KEY,
    mailUrl: status.MAILPIT_URL,
    workerSecret: parseEnv(readFileSync(FUNCTION_SECRETS_FILE, 'utf8')).WORKER_SECRET,
  };
}

const clientWith = (key) =>
  createClient(localSupabase().url, key, {
    auth: { persistSession: false, autoRefreshToken: false },
    // Node 20 has no WebSocket, and Realtime is not used.
    realtime: { transport: class {} },
  });

export const publicClient = () => clientWith(localSupabase().publicKey);
export const serviceClient = () => clientWith(localSupabase().secretKey);

export const workerHeaders = () => ({ [WORKER_SECRET_HEADER]: localSupabase().workerSecret });

export const wakeWorker = () =>
  publicClient().functions.invoke('worker', { body: { action: 'tick' }, headers: workerHeaders() });

/** Stands in for a hosted project's cron schedule. Returns a function that stops it. */
export function startWorkerTimer() {
  const timer = setInterval(wakeWorker, WORKER_INTERVAL_MS);
  return () => clearInterval(timer);
}
