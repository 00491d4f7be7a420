import { WORKER_SECRET_HEADER } from '../../supabase/functions/_shared/rules/transport.js';
import { functionNames } from './edgeFunctions.js';
import { clientFor, operatorClient } from './project.js';

const BUCKETS = ['resumes', 'videos', 'answer-audio', 'identity-photos', 'face-weights'];
// An idle project sweeps every 10 minutes.
const MAX_SECONDS_SINCE_SWEEP = 11 * 60;

// Each check resolves to what it found, or throws what is wrong and how to mend it.

export async function checkFunctions(project) {
  const { functions } = operatorClient(project);
  const silent = [];
  for (const name of functionNames()) {
    const { response } = await functions.invoke(name, { body: {}, timeout: 30_000 });
    const reply = await response?.json().catch(() => null);
    if (reply?.error?.code !== 'unknown_action') silent.push(name);
  }
  if (silent.length)
    throw new Error(`No answer from ${silent.join(', ')}. Run "npm run deploy", then read their logs.`);
  return `all ${functionNames().length} answer`;
}

async function checkPublicKey({ url, publicKey }) {
  if (!publicKey) throw new Error('EXPO_PUBLIC_SUPABASE_KEY is not set.');
  const { error } = await clientFor(url, publicKey).from('users').select('id').limit(1).retry(false);
  if (!error) throw new Error('It can read accounts. Use the publishable key, never the secret one.');
  if (error.code !== '42501') throw new Error(`The project did not take it: ${error.message}`);
  return 'accepted, and cannot read accounts';
}

async function checkBuckets(project) {
  const { data: buckets, error } = await operatorClient(project).storage.listBuckets();
  if (error) throw new Error(`They could not be listed: ${error.message}`);
  const problems = BUCKETS.flatMap((id) => {
    const bucket = buckets.find((found) => found.id === id);
    if (!bucket) return `${id} is missing. Run "npm run deploy".`;
    return bucket.public ? `${id} is public. Make it private.` : [];
  });
  if (problems.length) throw new Error(problems.join(' '));
  return `all ${BUCKETS.length} are private`;
}

async function checkFaceWeights(project) {
  const { data: files } = await operatorClient(project).storage.from('face-weights').list();
  if (!files?.length) throw new Error('Missing, so every face check goes to review. Run "npm run deploy".');
  return 'in place';
}

async function checkSweep(project) {
  const { data: health, error } = await operatorClient(project).rpc('worker_health');
  if (error) throw new Error(`The database did not answer (${error.message}). Run "npm run deploy".`);
  const { secondsSinceSweep: age, stuckFunctions } = health;
  if (age === null || age > MAX_SECONDS_SINCE_SWEEP) {
    const when = age === null ? 'It has not run' : `It last ran ${Math.round(age / 60)} min ago`;
    throw new Error(`${when}. Run "npm run deploy", or "npm run dev" for a local project.`);
  }
  if (stuckFunctions.length)
    throw new Error(`Work is stuck in ${stuckFunctions.join(', ')}. Read their logs.`);
  return `ran ${Math.round(age)} s ago`;
}

async function checkEngines(project) {
  const { data: engines, error } = await operatorClient(project).functions.invoke('questions', {
    body: { action: 'engines' },
    headers: { [WORKER_SECRET_HEADER]: project.workerSecret ?? '' },
  });
  if (error?.context?.status === 401) throw new Error('Set WORKER_SECRET to the one that the project has.');
  if (error) throw new Error('The questions function did not answer.');
  if (engines.problems.length) throw new Error(engines.problems.join(' '));
  if (!engines.enabled) return 'switched off';
  return `text: ${engines.chat ?? 'built-in'}; speech: ${engines.transcription ?? 'off, with no endpoint set'}`;
}

const CHECKS = {
  'Public key': checkPublicKey,
  Functions: checkFunctions,
  Buckets: checkBuckets,
  'Face weights': checkFaceWeights,
  Sweep: checkSweep,
  'AI engines': checkEngines,
};

/** Prints a line for each check, and throws if any failed. */
export async function examine(project) {
  console.log(`Checking ${project.url}`);
  const results = await Promise.allSettled(Object.values(CHECKS).map((check) => check(project)));
  Object.keys(CHECKS).forEach((name, index) => {
    const { value, reason } = results[index];
    console.log(`  ${reason ? 'WRONG' : 'ok   '}  ${name}: ${reason?.message ?? value}`);
  });
  const wrong = results.filter(({ reason }) => reason).length;
  if (wrong) throw new Error(`${wrong} of ${results.length} checks failed.`);
}
