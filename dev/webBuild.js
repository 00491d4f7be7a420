import compression from 'compression';
import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';
import { run } from './commands.js';
import { localSupabase } from './localSupabase.js';

export const TEST_BUILD = '.cache/web';

// Nothing listens here: browser tests answer for it, and read the crash reports.
export const TEST_SENTRY_ORIGIN = 'http://127.0.0.1:54399';

/** Exports the app, set up for the local Supabase whatever .env says. */
export function exportForTests(platform = 'web', folder = TEST_BUILD) {
  const { url, publicKey } = localSupabase();
  return run('npx', ['expo', 'export', '--platform', platform, '--no-bytecode', '--output-dir', folder], {
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_PUBLIC_SUPABASE_URL: url,
      EXPO_PUBLIC_SUPABASE_KEY: publicKey,
      EXPO_PUBLIC_SENTRY_DSN: `${TEST_SENTRY_ORIGIN.replace('//', '//key@')}/1`,
    },
  });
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
