import { AxeBuilder } from '@axe-core/playwright';
import { localSupabase } from '../../dev/localSupabase.js';
import { button, expect } from './fixtures.js';

const WIDTHS = [320, 1280, 390];
const HEIGHT = 844;

export async function expectAccessible(page, name = 'this screen') {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
  expect.soft(serious, `serious axe findings on ${name}`).toEqual([]);
}

/** Writes screens/<name>-<width>.png at each width, and checks the screen with axe. */
export async function picture(page, name) {
  await page.evaluate(() => document.fonts.ready);
  for (const width of WIDTHS) {
    await page.setViewportSize({ width, height: HEIGHT });
    await page.screenshot({ path: `screens/${name}-${width}.png` });
  }
  await expectAccessible(page, name);
}

const isDataCall = ({ origin, pathname }) =>
  origin === localSupabase().url && !/\/(auth\/|users$)/.test(pathname);

/** Pictures the screen at `path` while its reads hang, and after they fail. The page must have no saved copy. */
export async function pictureLoadingAndFailed(page, path, name) {
  let fail;
  const failing = new Promise((resolve) => (fail = resolve));
  await page.route(isDataCall, (route) => failing.then(() => route.abort()));
  await Promise.all([page.waitForRequest((request) => isDataCall(new URL(request.url()))), page.goto(path)]);
  await picture(page, `${name}-loading`);
  fail();
  await expect(button(page, 'Retry').first()).toBeVisible();
  await picture(page, `${name}-failed`);
  await page.unroute(isDataCall);
}
