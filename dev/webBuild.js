import compression from 'compression';
import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';
import { run } from '../scripts/support/commands.js';
import { runExpoExport } from '../scripts/support/runExpoExport.js';
import { localSupabase } from './localSupabase.js';

export const TEST_BUILD = '.cache/web';
export const PHONE_BUILD = '.cache/phones';

// Nothing listens here: browser tests answer for it, and read the crash reports.
export const TEST_SENTRY_ORIGIN = 'http://127.0.0.1:54399';

/** Build settings for the local Supabase, whatever .env says. */
const testBuildSettings = () => ({
  EXPO_OFFLINE: '1',
  EXPO_NO_DOTENV: '1',
  EXPO_PUBLIC_SUPABASE_URL: localSupabase().url,
  EXPO_PUBLIC_SUPABASE_KEY: localSupabase().publicKey,
  EXPO_PUBLIC_SENTRY_DSN: `${TEST_SENTRY_ORIGIN.replace('//', '//key@')}/1`,
});

export const exportForTests = () =>
  run('node', ['scripts/buildWeb.js', TEST_BUILD], { env: testBuildSettings() });

/** Exports the iOS and Android bundles as unminified text, so that tests can search them. */
export function exportPhoneBundles() {
  const flags = ['--platform', 'ios', '--platform', 'android', '--no-bytecode', '--no-minify'];
  return runExpoExport(PHONE_BUILD, flags, testBuildSettings());
}

/** Serves a folder as a static host would: gzip, and index.html for any other path. */
export async function serveFolder(folder = TEST_BUILD) {
  const files = sirv(folder, { single: true, etag: true });
  const compress = compression();
  const server = createServer((request, response) => {
    request.headers['accept-encoding'] &&= 'gzip';
    compress(request, response, () => files(request, response));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
