import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { localSupabase } from '../dev/localSupabase.js';
import { logins } from '../dev/logins.js';
import { PHONE_BUILD, serveFolder, TEST_BUILD } from '../dev/webBuild.js';
import { button, expect, field, shown, test } from './support/fixtures.js';
import {
  anAssessment,
  chooseOption,
  fillEntry,
  pressStart,
  questionsOf,
  submitAnswers,
} from './support/guest.js';

for (const [platform, build] of Object.entries({ web: TEST_BUILD, ios: PHONE_BUILD, android: PHONE_BUILD })) {
  test(`the ${platform} bundle holds no test login, secret or sample content`, () => {
    const folder = `${build}/_expo/static/js/${platform}`;
    const code = readdirSync(folder)
      .map((file) => readFileSync(join(folder, file), 'utf8'))
      .join('\n');
    const { publicKey, secretKey, workerSecret } = localSupabase();
    const fromDev = Object.values(logins).flatMap(({ role, ...login }) => Object.values(login));
    expect([publicKey, secretKey, workerSecret, ...fromDev].filter((text) => code.includes(text))).toEqual([
      publicKey,
    ]);
  });
}

test('the web build, copied elsewhere, serves its link files and runs a guest assessment', async ({
  newPhone,
}) => {
  const folder = mkdtempSync(join(tmpdir(), 'foothold-site-'));
  cpSync(TEST_BUILD, folder, { recursive: true });
  const site = await serveFolder(folder);
  const page = await newPhone({ baseURL: site.origin, serviceWorkers: 'allow' });
  expect(await (await page.request.get('/.well-known/apple-app-site-association')).json()).toHaveProperty(
    'applinks',
  );
  expect(await (await page.request.get('/.well-known/assetlinks.json')).json()).toBeInstanceOf(Array);

  const { token } = await anAssessment({ questions: questionsOf('mcq') });
  await page.goto('/');
  await button(page, 'I have an assessment link').click();
  await field(page, 'Assessment link').fill(`Here is your test: ${site.origin}/a/${token}.`);
  await button(page, 'Open').click();
  await fillEntry(page);
  await pressStart(page);
  await chooseOption(page, '404');
  await submitAnswers(page);
  await expect(shown(page, '1 of 1 answer')).toBeVisible();

  site.stop();
  rmSync(folder, { recursive: true });
});
