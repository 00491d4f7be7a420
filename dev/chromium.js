import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The browser named by CHROMIUM_PATH, or else the first on PATH. */
export const findChromium = () =>
  process.env.CHROMIUM_PATH ??
  process.env.PATH.split(delimiter)
    .flatMap((folder) => NAMES.map((name) => join(folder, name)))
    .find(existsSync);

/** A made-up camera and microphone, allowed only where a context grants them. */
export const launchOptions = (...moreArgs) => ({
  executablePath: findChromium(),
  args: ['--use-fake-device-for-media-stream', '--deny-permission-prompts', '--disable-gpu', ...moreArgs],
});
