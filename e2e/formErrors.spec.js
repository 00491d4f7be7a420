import { newCandidate, newLogin, newRecruiter } from '../dev/testing/accounts.js';
import { button, expect, field, shown, test } from './support/fixtures.js';
import { anAssessment, startButton } from './support/guest.js';
import { enterLogin } from './support/signIn.js';

test.use({ viewport: { width: 320, height: 568 } });

const FULLY_VISIBLE = { ratio: 0.95 };

test('submitting a screen scrolls its invalid field into view', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Get started').click();
  await enterLogin(page, newLogin(), 'Create account');
  await page.getByRole('radio', { name: 'I am looking for work' }).click();

  await button(page, 'Continue').click();

  await expect(shown(page, 'Enter your name.')).toBeInViewport(FULLY_VISIBLE);
});

test('submitting a sheet scrolls back up to its invalid field', async ({ newPhone }) => {
  const page = await newPhone({ account: await newCandidate() });
  await page.goto('/jobs');
  await button(page, 'All filters').click();
  await page.getByPlaceholder('Minimum').fill('plenty');
  await page.getByRole('radio', { name: 'Doctorate' }).click();

  await button(page, 'Show jobs').click();

  await expect(page.getByRole('dialog').getByRole('alert')).toBeInViewport(FULLY_VISIBLE);
});

test('submitting again scrolls to an error that is already shown', async ({ page }) => {
  await page.goto(`/a/${(await anAssessment()).token}`);
  await field(page, 'Your name').fill('Amara Okafor');
  await startButton(page).click();
  await expect(page.getByRole('alert')).toBeInViewport(FULLY_VISIBLE);
  await shown(page, 'invites you').scrollIntoViewIfNeeded();
  await expect(page.getByRole('alert')).not.toBeInViewport();

  await startButton(page).click();

  await expect(page.getByRole('alert')).toBeInViewport(FULLY_VISIBLE);
});

test('of several invalid fields, the first is scrolled into view', async ({ newPhone }) => {
  const page = await newPhone({ account: await newRecruiter() });
  await page.goto('/dashboard');
  await button(page, 'Post a job').click();
  await field(page, 'Description').scrollIntoViewIfNeeded();
  await page.getByPlaceholder('Minimum').fill('plenty');

  await button(page, 'Publish').click();

  await expect(field(page, 'Title')).toBeInViewport(FULLY_VISIBLE);
});
