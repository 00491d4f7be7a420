import { randomBytes } from 'node:crypto';
import {
  appendFileSync,
  cpSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { uploadFaceWeights } from './faceWeights.js';
import { examine } from './support/checks.js';
import { asCommand, run } from './support/commands.js';
import { chosenProject, operatorClient } from './support/project.js';
import { readSettings } from './support/settings.js';

const LINK_FILE = 'supabase/.temp/project-ref';
const FIRST_SWEEP_MS = 6000;

function linkedProject() {
  if (!existsSync(LINK_FILE)) throw new Error('Link a project first: supabase link --project-ref <ref>');
  if (!readSettings().EXPO_PUBLIC_SUPABASE_URL)
    throw new Error("Set EXPO_PUBLIC_SUPABASE_URL to the linked project's URL.");
  const project = { ...chosenProject(), ref: readFileSync(LINK_FILE, 'utf8').trim() };
  const { hostname } = new URL(project.url);
  if (hostname.endsWith('.supabase.co') && !hostname.startsWith(`${project.ref}.`)) {
    throw new Error(`The linked project is ${project.ref}, but EXPO_PUBLIC_SUPABASE_URL is ${project.url}.`);
  }
  return project;
}

function newWorkerSecret() {
  const secret = randomBytes(32).toString('hex');
  appendFileSync('.env', `\nWORKER_SECRET=${secret}\n`, { mode: 0o600 });
  return secret;
}

// Unlike the local project, a hosted one must prove each address and pace its mail.
const hostedConfig = (ref) => `
[remotes.hosted]
project_id = "${ref}"

[remotes.hosted.auth.email]
enable_confirmations = true
max_frequency = "1m"
`;

async function pushConfigAndSecret({ ref, workerSecret }) {
  const copy = mkdtempSync(join(tmpdir(), 'foothold-'));
  try {
    cpSync('supabase', join(copy, 'supabase'), { recursive: true });
    appendFileSync(join(copy, 'supabase/config.toml'), hostedConfig(ref));
    await run('supabase', ['config', 'push', '--workdir', copy]);
    // In a file, the secret stays out of the process list.
    writeFileSync(join(copy, 'secret.env'), `WORKER_SECRET=${workerSecret}\n`);
    await run('supabase', ['secrets', 'set', '--env-file', join(copy, 'secret.env')]);
  } finally {
    rmSync(copy, { recursive: true });
  }
}

// Without Docker the CLI bundles functions on the server, whose 5 MB limit face-check exceeds.
async function assertDockerIsRunning() {
  try {
    await run('docker', ['info'], { stdio: 'ignore' });
  } catch {
    throw new Error('"docker info" failed. Start Docker: the Supabase CLI needs it to bundle the functions.');
  }
}

await asCommand(async () => {
  const project = linkedProject();
  await assertDockerIsRunning();
  project.workerSecret ||= newWorkerSecret();
  await run('supabase', ['db', 'push', '--remote']);
  await pushConfigAndSecret(project);
  await run('supabase', ['functions', 'deploy']);

  const operator = operatorClient(project);
  await uploadFaceWeights(operator);
  await operator
    .rpc('connect_worker', { p_project_url: project.url, p_secret: project.workerSecret })
    .throwOnError();
  await sleep(FIRST_SWEEP_MS);
  await examine(project);
});
