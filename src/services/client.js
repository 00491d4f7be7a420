import { createClient } from '@supabase/supabase-js';
import { settings } from '../config/settings';
import { AppError, noConnection, refusalFrom, serverFault } from '../domain/errors';
import { secretStore } from '../lib/secretStore';
import { invokeFunction, timeoutFor } from './functionCaller';

export const SIGN_IN_KEY = 'sign-in';

// On a bad connection a request can hang for minutes, and a spinner with it.
function fetchInTime(url, options = {}) {
  if (options.signal) return fetch(url, options);
  const controller = new AbortController();
  const timer = setTimeout(
    () => controller.abort(),
    timeoutFor(options.body?.byteLength ?? options.body?.length),
  );
  return fetch(url, { ...options, signal: controller.signal }).finally(() => clearTimeout(timer));
}

export const supabase = createClient(settings.supabaseUrl, settings.supabaseKey, {
  auth: { storage: secretStore, storageKey: SIGN_IN_KEY, detectSessionInUrl: false },
  global: { fetch: fetchInTime },
});

function asAppError(error, status) {
  if (!status) return noConnection();
  if (status >= 500) return serverFault(status);
  if (status === 401) return new AppError('signed_out', 'Your sign-in has run out. Sign in again.', status);
  if (status === 403) return new AppError('forbidden', 'Your account cannot do this.', status);
  if (status === 404 || status === 406) return new AppError('not_found', 'This is no longer available.', 404);
  return new AppError(error.code ?? error.statusCode, 'The server could not accept this.', status);
}

/** The data of a database or storage call, or an AppError. Callers retry, so the SDK does not. */
export async function dataOf(call) {
  const { data, error, status } = await (call.retry?.(false) ?? call);
  if (error) throw refusalFrom(error) ?? asAppError(error, status ?? error.status);
  return data;
}

export const callSql = (name, args) => dataOf(supabase.rpc(name, args));

export const callFunction = (name, input, options) =>
  invokeFunction(supabase.functions, name, input, options);
