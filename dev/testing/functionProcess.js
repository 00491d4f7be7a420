import { FunctionsClient } from '@supabase/functions-js';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { HOSTED_DENO } from '../hostedDeno.js';
import { localSupabase, workerHeaders } from '../localSupabase.js';
import { retryFor } from '../retryFor.js';
import { invoke } from './calls.js';

const DENO_FLAGS = ['--allow-all', '--quiet', '--no-config', '--no-lock', '--node-modules-dir=none'];
const MS_PER_TICK = 10;
const DOWNLOAD_TIMEOUT_MS = 240_000;
const FUNCTIONS_STARTED_BY_TESTS = [
  'analyse-video',
  'documents',
  'questions',
  'ranking',
  'run-code',
  'score-answer',
];

function environment(secrets) {
  const { url, secretKey, workerSecret } = localSupabase();
  return {
    ...process.env,
    DENO_DIR: resolve('.cache/deno'),
    DENO_NO_PACKAGE_JSON: '1',
    DENO_NO_UPDATE_CHECK: '1',
    DENO_TLS_CA_STORE: 'mozilla,system',
    SUPABASE_URL: url,
    SUPABASE_SERVICE_ROLE_KEY: secretKey,
    WORKER_SECRET: workerSecret,
    ...secrets,
  };
}

/** The time of the thread that runs JavaScript, which is what a hosted function is charged. Linux only. */
function cpuMsOf(pid) {
  const [userTicks, systemTicks] = readFileSync(`/proc/${pid}/task/${pid}/stat`, 'utf8').split(' ').slice(13);
  return (Number(userTicks) + Number(systemTicks)) * MS_PER_TICK;
}

const peakBytesOf = (pid) => /VmHWM:\s*(\d+)/.exec(readFileSync(`/proc/${pid}/status`, 'utf8'))[1] * 1024;

/** Runs an Edge Function in a Deno process of its own, with these secrets, against the local Supabase. */
export async function startFunction(name, secrets = {}) {
  const child = spawn(HOSTED_DENO, ['run', ...DENO_FLAGS, 'dev/testing/functionHost.js', name], {
    env: environment(secrets),
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const ended = once(child, 'exit').then(() => []);
  const [line] = await Promise.race([once(createInterface(child.stdout), 'line'), ended]);
  if (!line) throw new Error(`The ${name} function did not load.`);
  const { port, bareBytes } = JSON.parse(line);
  const origin = `http://127.0.0.1:${port}`;

  /** Calls it as `account`, or else as the worker. */
  function call(input, { account, file } = {}) {
    const headers = account ? { authorization: `Bearer ${account.session.access_token}` } : workerHeaders();
    const bytes = file && new Blob([file]);
    return invoke({ functions: new FunctionsClient(origin, { headers }) }, name, input, bytes);
  }

  return {
    call,

    /** One call's CPU time, the CPU time before it, and the most memory held beyond a bare Deno's. */
    async measure(input, options) {
      const earlierCpuMs = cpuMsOf(child.pid);
      const result = await call(input, options);
      const peakMb = Math.round((peakBytesOf(child.pid) - bareBytes) / 2 ** 20);
      return { result, cpuMs: cpuMsOf(child.pid) - earlierCpuMs, earlierCpuMs, peakMb };
    },

    /** Sends a Playwright page's calls to this process. */
    takeOver: (page) =>
      page.route(`**/functions/v1/${name}`, async (route) =>
        route.fulfill({ response: await route.fetch({ url: origin }) }),
      ),

    async stop() {
      child.kill();
      await ended;
    },
  };
}

/** Fills Deno's package cache, so that no download counts against a test's timeout. */
export async function cacheFunctionPackages() {
  for (const name of FUNCTIONS_STARTED_BY_TESTS) {
    const server = await retryFor(DOWNLOAD_TIMEOUT_MS, () => startFunction(name));
    await server.stop();
  }
}
