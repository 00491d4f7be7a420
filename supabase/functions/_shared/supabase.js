import { createClient } from 'npm:@supabase/supabase-js@2.109.0';
import { refusalFrom } from './rules/appError.js';
import { WORKER_SECRET_HEADER } from './rules/transport.js';

// SUPABASE_SECRET_KEYS maps key names to keys. A project without it has only the legacy service-role key.
const secretKeys = JSON.parse(Deno.env.get('SUPABASE_SECRET_KEYS') ?? '{}');
const secretKey = secretKeys.default ?? Deno.env.get('SUPABASE_SERVICE_ROLE_KEY');

/** Bypasses row-level security, so every query must be scoped to the caller. */
export const service = createClient(Deno.env.get('SUPABASE_URL'), secretKey, {
  auth: { persistSession: false, autoRefreshToken: false },
});

/** The data of an SDK call, or its error thrown. */
export async function dataOf(call) {
  const { data, error } = await call;
  if (error) throw refusalFrom(error) ?? error;
  return data;
}

export const callSql = (name, args) => dataOf(service.rpc(name, args));

/** Calls a function that only the worker may call. */
export const callInternal = (name, input, options) =>
  dataOf(
    service.functions.invoke(name, {
      ...options,
      body: input,
      headers: { [WORKER_SECRET_HEADER]: Deno.env.get('WORKER_SECRET') },
    }),
  );

/** Whether callInternal failed on the host's limit for nested calls. Each worker tick gets a new budget. */
export const isRateLimitError = ({ context }) =>
  context?.name === 'RateLimitError' || context?.status === 429;

export const RATE_LIMIT_DELAY_SEC = 2;
