import { existsSync } from 'node:fs';
import { run } from '../scripts/support/commands.js';

// The version that hosted functions run on.
const VERSION = '2.1.4';
const FOLDER = `.cache/deno-${VERSION}`;

export const HOSTED_DENO = `${FOLDER}/node_modules/deno/deno`;

/** Only tests and benchmarks need this large program, so `npm ci` leaves it out. */
export async function ensureHostedDeno() {
  if (!existsSync(HOSTED_DENO)) await run('npm', ['install', '--prefix', FOLDER, `deno@${VERSION}`]);
}
