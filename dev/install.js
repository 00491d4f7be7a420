import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { asCommand, run } from '../scripts/support/commands.js';
import { prepareFunctions } from './prepareFunctions.js';

// This runs before any package is installed, so it imports none.
const lockHash = createHash('sha256').update(readFileSync('package-lock.json')).digest('hex');
const stamp = `node_modules/.installed-${lockHash}`;

await asCommand(async ([flag]) => {
  if (flag !== '--done' && !existsSync(stamp)) await run('npm', ['ci', '--include=dev']);
  writeFileSync(stamp, '');
  prepareFunctions();
});
