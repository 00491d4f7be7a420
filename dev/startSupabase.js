import { uploadFaceWeights } from '../scripts/faceWeights.js';
import { checkFunctions } from '../scripts/support/checks.js';
import { run } from '../scripts/support/commands.js';
import { localSupabase, serviceClient } from './localSupabase.js';
import { prepareFunctions } from './prepareFunctions.js';
import { retryFor } from './retryFor.js';

// On a first start the functions download their packages.
const FUNCTIONS_READY_MS = 240_000;

const cli = (...args) => run('supabase', args, { stdio: ['ignore', 'ignore', 'inherit'] });

/** Starts the local Supabase with this checkout's migrations and functions. Its data is kept. */
export async function startSupabase() {
  console.log('Starting the local Supabase…');
  prepareFunctions();
  await cli('start');
  await cli('migration', 'up');
  await retryFor(FUNCTIONS_READY_MS, () => checkFunctions(localSupabase()));
  await uploadFaceWeights(serviceClient());
}
