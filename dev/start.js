import { asCommand, run } from '../scripts/support/commands.js';
import { readSettings } from '../scripts/support/settings.js';
import { localSupabase, startWorkerTimer } from './localSupabase.js';
import { logins } from './logins.js';
import { mailbox } from './mail.js';
import { phoneHost } from './phoneHost.js';
import { retryFor } from './retryFor.js';
import { seedSamples } from './seedSamples.js';
import { startSupabase } from './startSupabase.js';

const PORT = '8081';
const ORIGIN = `http://localhost:${PORT}`;
const SERVER_READY_MS = 120_000;

const serveApp = (env) =>
  run('npx', ['expo', 'start', '--port', PORT], {
    // Without EXPO_NO_TYPESCRIPT_SETUP, the functions' generated index.ts files make Expo write a tsconfig.json.
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_TYPESCRIPT_SETUP: '1', ...env },
  });

// Asking for the page's script builds it, so the printed link opens at once.
async function appIsReady() {
  const page = await retryFor(SERVER_READY_MS, async () => (await fetch(ORIGIN)).text());
  const [, script] = /<script src="([^"]+)"/.exec(page);
  await (await fetch(new URL(script, ORIGIN))).arrayBuffer();
}

function printWelcome({ host, guestToken }) {
  const onPhone = host
    ? `exp://${host}:${PORT} in Expo Go`
    : 'this Supabase listens only on this computer; see docs/development.md';
  const loginLines = Object.entries(logins).map(
    ([name, { email, password }]) => `  ${name.padEnd(17)} ${email}  ${password}`,
  );
  console.log(`
Foothold is running at ${ORIGIN}
On a phone: ${onPhone}
Sign-in codes: ${mailbox()}

Test logins:
${loginLines.join('\n')}

Guest link: ${ORIGIN}/a/${guestToken}
`);
}

async function serveWithLocalSupabase() {
  await startSupabase();
  const stopTimer = startWorkerTimer();
  console.log('Adding sample content…');
  const { guestToken } = await seedSamples();
  const { url, publicKey } = localSupabase();
  const host = await phoneHost(url);
  const serving = serveApp({
    EXPO_PUBLIC_SUPABASE_URL: host ? `http://${host}:${new URL(url).port}` : url,
    EXPO_PUBLIC_SUPABASE_KEY: publicKey,
    EXPO_PUBLIC_WEB_ORIGIN: host ? `http://${host}:${PORT}` : ORIGIN,
  });
  await Promise.all([serving, appIsReady().then(() => printWelcome({ host, guestToken }))]);
  stopTimer();
}

await asCommand(() => (readSettings().EXPO_PUBLIC_SUPABASE_URL ? serveApp() : serveWithLocalSupabase()));
