import { newLogin, newRecruiter } from '../../dev/testing/accounts.js';
import { sql } from '../../dev/testing/database.js';
import { button, expect, field, shown, test } from '../support/fixtures.js';
import { picture, pictureLoadingAndFailed } from '../support/pictures.js';
import { enterLogin } from '../support/signIn.js';

async function pictureAt(page, path, text, name) {
  await page.goto(path);
  await expect(shown(page, text)).toBeVisible();
  await picture(page, name);
}

test('signing in', async ({ page }) => {
  await pictureAt(page, '/', 'Get started', 'welcome');
  await pictureAt(page, '/link', 'No account needed', 'open-link');
  await pictureAt(page, '/privacy', 'What we keep', 'privacy');
  await pictureAt(page, '/sign-in', 'Welcome back', 'sign-in');
  await enterLogin(page, newLogin(), 'Sign in');
  await expect(shown(page, 'Wrong e-mail or code')).toBeVisible();
  await picture(page, 'sign-in-failed');
  await pictureAt(page, '/code/sign-in', 'Sign in with a code', 'code-request');
  await field(page, 'E-mail').fill(newLogin().email);
  await button(page, 'Send code').click();
  await expect(shown(page, 'Check your mail')).toBeVisible();
  await picture(page, 'code-entry');
  await pictureAt(page, '/sign-up', 'Create your account', 'sign-up');
  await enterLogin(page, newLogin(), 'Create account');
  await page.getByRole('radio', { name: 'I am hiring' }).click();
  await button(page, 'Continue').click();
  await picture(page, 'first-use');
});

test('the menu and what it opens', async ({ newPhone }) => {
  const account = await newRecruiter({
    name: 'Maria de los Ángeles Featherstonehaugh-Cholmondeley da Silva',
  });
  const page = await newPhone({ account });
  await pictureLoadingAndFailed(page, '/refer', 'refer');
  await pictureAt(page, '/refer', 'No referrals yet.', 'refer-empty');
  await account.client.rpc('invite_referral', { p_email: 'jonas.weber@example.com' });
  await pictureAt(page, '/menu', 'Resume Insights', 'menu');
  await pictureAt(page, '/refer', 'jonas.weber', 'refer');
  await pictureAt(page, '/settings', 'Team management', 'settings');
  for (const [label, name] of [
    ['Edit your details', 'details'],
    ['Sign out', 'sign-out'],
    ['Delete my data', 'deletion'],
  ]) {
    await button(page, label).click();
    await picture(page, `settings-${name}`);
    await button(page, 'Close').click();
  }
  await sql('update users set deletion_requested_at = now() where id = $1', [account.id]);
  await pictureAt(page, '/', 'Keep my account', 'deletion-pending');
});
