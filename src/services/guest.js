import { createClient } from '@supabase/supabase-js';
import { settings } from '../config/settings';
import { invokeFunction } from './functionCaller';

let guestClient;

// Created on first use, because createClient throws on missing settings before the app can report them.
function getGuestClient() {
  // With `accessToken` set, the SDK creates no auth client, so an expired session cannot block a save.
  guestClient ??= createClient(settings.supabaseUrl, settings.supabaseKey, { accessToken: async () => null });
  return guestClient;
}

export const callGuest = (input, file) =>
  invokeFunction(getGuestClient().functions, 'guest', input, { file });

const requestLink = (token) => callGuest({ action: 'open', token });

let prefetchedLink = null;

/** Starts the request that the next `openLink(token)` returns, so that it overlaps the first render. */
export function prefetchLink(token) {
  const promise = requestLink(token);
  // The caller of openLink handles the rejection.
  promise.catch(() => {});
  prefetchedLink = { token, promise };
}

/** Fetches the assessment summary for `token`. Read-only: it creates no attempt. */
export function openLink(token) {
  const promise = prefetchedLink?.token === token ? prefetchedLink.promise : requestLink(token);
  prefetchedLink = null;
  return promise;
}
