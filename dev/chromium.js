import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { run } from '../scripts/support/commands.js';

const HEADLESS_SHELL_NAME = 'chromium-headless-shell';
const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const COMMON_ARGS = ['--use-fake-device-for-media-stream', '--disable-gpu'];

const findExecutable = (names) =>
  process.env.CHROMIUM_PATH ??
  process.env.PATH.split(delimiter)
    .flatMap((directory) => names.map((name) => join(directory, name)))
    .find(existsSync);

/** Launches the headless shell, which needs half the CPU per context. Camera and microphone are always granted. */
export const getLaunchOptions = () => ({
  executablePath: findExecutable([HEADLESS_SHELL_NAME]) ?? findExecutable(BROWSER_NAMES),
  args: [...COMMON_ARGS, '--use-fake-ui-for-media-stream'],
});

/** Launches the full browser, which grants camera and microphone only as a context's `permissions` say. */
export const getPermissionAwareLaunchOptions = () => ({
  channel: 'chromium',
  executablePath: findExecutable(BROWSER_NAMES),
  args: [...COMMON_ARGS, '--deny-permission-prompts'],
});

export async function ensureChromium() {
  const canUseApt = process.getuid?.() === 0 && existsSync('/usr/bin/apt-get');
  const hasBrowser = Boolean(findExecutable(BROWSER_NAMES));
  if (canUseApt && !(hasBrowser && findExecutable([HEADLESS_SHELL_NAME]))) {
    await run('apt-get', ['update', '-qq']);
    await run('apt-get', ['install', '-y', '-qq', 'chromium', HEADLESS_SHELL_NAME], {
      env: { DEBIAN_FRONTEND: 'noninteractive' },
    });
  } else if (!hasBrowser) {
    await run('npx', ['playwright', 'install', 'chromium']);
  }
}
