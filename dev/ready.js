import { asCommand } from '../scripts/support/commands.js';
import { ensureChromium } from './chromium.js';
import { ensureHostedDeno } from './hostedDeno.js';
import { startSupabase } from './startSupabase.js';
import { exportForTests, exportPhoneBundles } from './webBuild.js';

// Everything that tests, screenshots and benchmarks run against.
await asCommand(async (flags) => {
  await Promise.all([ensureChromium(), ensureHostedDeno(), startSupabase()]);
  await exportForTests();
  if (flags.includes('--phones')) await exportPhoneBundles();
});
