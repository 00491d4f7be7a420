import { runInThisContext } from 'node:vm';
import { localSupabase } from '../localSupabase.js';
import './backendSetup.js';

// Importing this first puts a jest-expo test on the local Supabase. The preset's own fetch is a stub.
const node = runInThisContext('globalThis');

export const radio = { isOn: true };

// While Jest transforms modules it blocks the event loop, so a pooled socket may have closed unnoticed.
function fetchWithRetry(...request) {
  return node.fetch(...request).catch(() => node.fetch(...request));
}

for (const name of ['AbortController', 'Blob', 'Headers']) globalThis[name] = node[name];
globalThis.fetch = (...request) =>
  radio.isOn ? fetchWithRetry(...request) : Promise.reject(new TypeError('Network request failed'));

// Or Expo would put its native fetch back.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
process.env.EXPO_PUBLIC_SUPABASE_URL = localSupabase().url;
process.env.EXPO_PUBLIC_SUPABASE_KEY = localSupabase().publicKey;
