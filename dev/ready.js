import { asCommand } from '../scripts/support/commands.js';
import { ensureChromium } from './chromium.js';
import { ensureHostedDeno } from './hostedDeno.js';
import { startSupabase } from './startSupabase.js';
import { cacheFunctionPackages } from './testing/functionProcess.js';
import { exportForTests, exportPhoneBundles } from './webBuild.js';

// Everything that tests, screenshots and benchmarks run against.
await asCommand(async (flags) => {
  await Promise.all([ensureChromium(), ensureHostedDeno(), startSupabase()]);
  await Promise.all([exportForTests(), cacheFunctionPackages()]);
  if (flags.includes('--phones')) await exportPhoneBundles();
});
