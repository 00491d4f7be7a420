import { createClient } from '@supabase/supabase-js';
import { execFileSync } from 'node:child_process';
import { addressProblem } from '../../supabase/functions/_shared/rules/addresses.js';
import { FUNCTION_SECRETS_FILE } from './edgeFunctions.js';
import { readEnvFile, readSettings } from './settings.js';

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
    workerSecret: readEnvFile(FUNCTION_SECRETS_FILE).WORKER_SECRET,
  };
}

/** The project that the settings name, or the local one when they name none. */
export function chosenProject() {
  const {
    EXPO_PUBLIC_SUPABASE_URL: url,
    EXPO_PUBLIC_SUPABASE_KEY,
    SUPABASE_SECRET_KEY,
    WORKER_SECRET,
  } = readSettings();
  if (!url) return localSupabase();
  const problem = addressProblem('EXPO_PUBLIC_SUPABASE_URL', url);
  if (problem) throw new Error(problem);
  if (!SUPABASE_SECRET_KEY) throw new Error(`Set SUPABASE_SECRET_KEY to the secret key of ${url}.`);
  return {
    url: url.trim().replace(/\/+$/, ''),
    publicKey: EXPO_PUBLIC_SUPABASE_KEY,
    secretKey: SUPABASE_SECRET_KEY,
    workerSecret: WORKER_SECRET,
  };
}

export const clientFor = (url, key) =>
  createClient(url, key, {
    auth: { persistSession: false, autoRefreshToken: false },
    // Node 20 has no WebSocket, and Realtime is not used.
    realtime: { transport: class {} },
  });

export const operatorClient = ({ url, secretKey } = chosenProject()) => clientFor(url, secretKey);
