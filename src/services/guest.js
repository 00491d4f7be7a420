import { FunctionsClient } from '@supabase/functions-js';
import { settings } from '../config/settings';
import { invokeFunction } from './functionCaller';

// Apart from the app's client: a guest need not download that, and no sign-in can expire mid-test.
const functions = new FunctionsClient(`${settings.supabaseUrl}/functions/v1`, {
  headers: { apikey: settings.supabaseKey },
});

export const callGuest = (input, file) => invokeFunction(functions, 'guest', input, { file });

/** What a link is for. Reading it starts nothing. */
export const openLink = (token) => callGuest({ action: 'open', token });
