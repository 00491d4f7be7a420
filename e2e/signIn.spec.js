import { codeSentTo } from '../dev/mail.js';
import { newCandidate, newLogin, newRecruiter } from '../dev/testing/accounts.js';
import { button, expect, field, shown, tab, test } from './support/fixtures.js';
import { chooseRole, enterLogin, signOutThroughScreens, signUpThroughScreens } from './support/signIn.js';

async function enterMailedCode(page, email) {
  await expect.poll(() => codeSentTo(email)).toBeTruthy();
  await field(page, 'Six-digit code').fill((await codeSentTo(email)).replace(/^\d{3}/, '$& '));
  await button(page, 'Continue').click();
}

test('a sign-in survives a restart, and signing out with no connection leaves nothing behind', async ({
  page,
}) => {
  const { email } = await signUpThroughScreens(page, { name: '  Rita   Vance ' });
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await page.goto('/settings');
  await expect(shown(page, email)).toBeVisible();
  await expect.poll(stored).toContain('Rita Vance');

  await page.context().setOffline(true);
  await signOutThroughScreens(page);
  await expect.poll(stored).not.toMatch(/Rita|access_token/);
});

test('a password sign-in shows a spinner, then names a lost connection or a refusal', async ({ page }) => {
  const { email, password } = await newCandidate();
  await page.goto('/sign-in');
  const hanging = new Promise((resolve) => page.route('**/token?*', resolve, { times: 1 }));
  await enterLogin(page, { email, password }, 'Sign in');
  await expect(button(page, 'Sign in').getByLabel('Working')).toBeVisible();
  await (await hanging).abort();
  await expect(shown(page, "Can't sign in, check your connection")).toBeVisible();

  await enterLogin(page, { email, password: 'not the password' }, 'Sign in');
  await expect(shown(page, 'Wrong e-mail or code')).toBeVisible();

  await enterLogin(page, { email: ` ${email.toUpperCase()} `, password }, 'Sign in');
  await expect(tab(page, 'Applications')).toBeVisible();
});

test('a one-time code signs a newcomer in, after a wrong one is refused', async ({ page }) => {
  const { email } = newLogin();
  await page.goto('/sign-in');
  await field(page, 'E-mail').fill(email);
  await button(page, 'E-mail me a code instead').click();
  await button(page, 'Send code').click();
  await field(page, 'Six-digit code').fill('000000');
  await button(page, 'Continue').click();
  await expect(shown(page, 'Wrong e-mail or code')).toBeVisible();

  await enterMailedCode(page, email);
  await chooseRole(page, { role: 'candidate' });
  await expect(tab(page, 'Applications')).toBeVisible();
});

test('a forgotten password is reset by code', async ({ page, newPhone }) => {
  const { email } = await newRecruiter();
  await page.goto('/sign-in');
  await button(page, 'Forgot password?').click();
  await field(page, 'E-mail').fill(email);
  await button(page, 'Send code').click();
  await enterMailedCode(page, email);
  await field(page, 'New password').fill('a new password');
  await button(page, 'Save password').click();
  await expect(tab(page, 'Pool')).toBeVisible();

  const otherPhone = await newPhone();
  await otherPhone.goto('/sign-in');
  await enterLogin(otherPhone, { email, password: 'a new password' }, 'Sign in');
  await expect(tab(otherPhone, 'Pool')).toBeVisible();
});

test('a password reset survives a reload at each step', async ({ page }) => {
  const { email } = await newRecruiter();
  await page.goto('/code/reset');
  await field(page, 'E-mail').fill(email);
  await button(page, 'Send code').click();
  await expect(field(page, 'Six-digit code')).toBeVisible();

  await page.reload();
  await enterMailedCode(page, email);
  await expect(field(page, 'New password')).toBeVisible();
  await page.reload();

  await expect(field(page, 'New password')).toBeVisible();
});

test('a failed read of the account is not taken for first use', async ({ newPhone }) => {
  const page = await newPhone({ account: await newRecruiter() });
  await page.route('**/users?*', (route) => route.abort());
  await page.goto('/');
  await expect(shown(page, 'Your account did not load')).toBeVisible();
  await page.unroute('**/users?*');
  await button(page, 'Retry').click();
  await expect(tab(page, 'Pool')).toBeVisible();
});

test('an expired sign-in that cannot be renewed still opens the saved pages', async ({ newPhone }) => {
  const account = await newRecruiter();
  const page = await newPhone({ account });
  await page.goto('/settings');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('Northwind');
  await page.clock.install({ time: Date.now() + 2 * 3_600_000 });
  await page.route(/\/v1\//, (route) => route.abort());
  await page.reload();
  await expect(shown(page, account.email)).toBeVisible();
  await page.clock.runFor(90_000);
  await expect(shown(page, account.email)).toBeVisible();
});
