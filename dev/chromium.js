import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { run } from '../scripts/support/commands.js';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The browser named by CHROMIUM_PATH, or else the first on PATH. */
const findChromium = () =>
  process.env.CHROMIUM_PATH ??
  process.env.PATH.split(delimiter)
    .flatMap((folder) => NAMES.map((name) => join(folder, name)))
    .find(existsSync);

/** A made-up camera and microphone, allowed only where a context grants them. */
export const launchOptions = (...moreArgs) => ({
  executablePath: findChromium(),
  args: ['--use-fake-device-for-media-stream', '--deny-permission-prompts', '--disable-gpu', ...moreArgs],
});

export async function ensureChromium() {
  if (findChromium()) return;
  const canUseApt = process.getuid?.() === 0 && existsSync('/usr/bin/apt-get');
  if (!canUseApt) return run('npx', ['playwright', 'install', 'chromium']);
  await run('apt-get', ['update', '-qq']);
  await run('apt-get', ['install', '-y', '-qq', 'chromium'], { env: { DEBIAN_FRONTEND: 'noninteractive' } });
}
