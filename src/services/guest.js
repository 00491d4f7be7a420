import { createClient } from '@supabase/supabase-js';
import { settings } from '../config/settings';
import { invokeFunction } from './functionCaller';

// With `accessToken` set, the SDK creates no auth client, so an expired session cannot block a save.
const { functions } = createClient(settings.supabaseUrl, settings.supabaseKey, {
  accessToken: async () => null,
});

export const callGuest = (input, file) => invokeFunction(functions, 'guest', input, { file });

/** Fetches the assessment summary for `token`. Read-only: it creates no attempt. */
export const openLink = (token) => callGuest({ action: 'open', token });
