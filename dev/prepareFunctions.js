import { randomBytes } from 'node:crypto';
import { appendFileSync, writeFileSync } from 'node:fs';
import { FUNCTION_SECRETS_FILE, functionNames } from '../scripts/support/edgeFunctions.js';
import { readEnvFile } from '../scripts/support/settings.js';

/** Writes the two kinds of ignored file that local functions need. */
export function prepareFunctions() {
  // Some local runtimes ignore config.toml's entrypoint and load only index.ts.
  for (const name of functionNames())
    writeFileSync(`supabase/functions/${name}/index.ts`, "import './index.js';\n");
  if (!readEnvFile(FUNCTION_SECRETS_FILE).WORKER_SECRET) {
    appendFileSync(FUNCTION_SECRETS_FILE, `\nWORKER_SECRET=${randomBytes(32).toString('hex')}\n`);
  }
}
