import { newCandidate, newRecruiter } from '../dev/testing/accounts.js';
import { sql } from '../dev/testing/database.js';
import { button, expect, field, shown, tab, test } from './support/fixtures.js';
import { enterLogin, signUpThroughScreens } from './support/signIn.js';

test('check 10: Refer & Earn is absent from the menu on a company plan', async ({ newPhone }) => {
  const account = await newRecruiter();
  await sql(`update users set plan_type = 'company', company_id = 'acme' where id = $1`, [account.id]);
  const page = await newPhone({ account });
  await page.goto('/refer');
  await expect(tab(page, 'Home')).toHaveAttribute('aria-selected', 'true');
  await tab(page, 'Menu').click();
  await expect(button(page, 'Settings')).toBeVisible();
  await expect(page.getByText('Refer & Earn')).toHaveCount(0);
});

test('an invitation is shared as a link, and whoever follows it counts as joined', async ({ newPhone }) => {
  const page = await newPhone({ account: await newRecruiter() });
  await page.goto('/menu');
  await button(page, 'Refer & Earn').click();
  await field(page, 'Their e-mail').fill('Jonas@Example.com ');
  await button(page, 'Invite and share').click();
  await expect(shown(page, 'Copied')).toBeVisible();
  await expect(shown(page, 'jonas@example.com')).toBeVisible();

  const [link] = (await page.evaluate(() => navigator.clipboard.readText())).match(/http\S+/);
  const { email } = await signUpThroughScreens(await newPhone(), { from: link });
  await page.reload();
  await expect(shown(page, email)).toBeVisible();
  await expect(shown(page, /^Joined$/)).toBeVisible();
});

test('changed details show in the menu', async ({ newPhone }) => {
  const page = await newPhone({ account: await newRecruiter() });
  await page.goto('/menu');
  await button(page, 'Settings').click();
  await expect(shown(page, 'Team management is on the website')).toBeVisible();
  await button(page, 'Edit your details').click();
  await field(page, 'Employer').fill('Oak & <b>Field</b>');
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await expect(button(page, 'Your jobs')).toBeVisible();
  await expect(shown(page, 'Oak & <b>Field</b>')).toBeVisible();
});

test('a deletion request signs out, and signing in offers to cancel it', async ({ newPhone }) => {
  const account = await newCandidate();
  const page = await newPhone({ account });
  await page.goto('/settings');
  await button(page, 'Delete my data').click();
  await button(page.getByRole('dialog'), 'Delete my data').click();

  await button(page, 'Sign in').click();
  await enterLogin(page, account, 'Sign in');
  await button(page, 'Keep my account').click();
  await expect(tab(page, 'Applications')).toBeVisible();
  expect(await sql('select deletion_requested_at as at from users where id = $1', [account.id])).toEqual([
    { at: null },
  ]);
});

test('a reload with no connection opens the app on its saved pages', async ({ newPhone }) => {
  const account = await newRecruiter();
  const page = await newPhone({ account, serviceWorkers: 'allow' });
  await page.goto('/refer');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('referrals');
  const keptFiles = () =>
    page.evaluate(async () => (await (await caches.open('app')).keys()).map(({ url }) => url).join(' '));
  await expect.poll(keptFiles).toMatch(/AccountArea.*\/$/);

  await page.context().setOffline(true);
  await page.reload();
  await expect(shown(page, account.referral_code)).toBeVisible();
  await button(page, 'Back').click();
  await tab(page, 'Menu').click();
  await expect(shown(page, 'Northwind Labs')).toBeVisible();
});
