import { localSupabase } from '../../dev/localSupabase.js';

/** Reads are written to the device a moment after they arrive. */
export const untilSaved = (page, text) =>
  page.waitForFunction(
    (wanted) =>
      Object.entries(localStorage).some(([key, value]) => key.endsWith('/reads') && value.includes(wanted)),
    text,
  );

/**
 * Takes Supabase out of reach but not the app's own files, as on a phone with no connection,
 * so that a reload is a restart. Resolves to a function that reconnects.
 */
export async function cutOffServer(page) {
  const calls = `${localSupabase().url}/**`;
  await page.route(calls, (route) => route.abort('internetdisconnected'));
  return async () => {
    await page.unroute(calls);
    await page.evaluate(() => window.dispatchEvent(new Event('online')));
  };
}
