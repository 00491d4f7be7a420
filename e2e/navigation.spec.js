import { newCandidate } from '../dev/testing/accounts.js';
import { sql } from '../dev/testing/database.js';
import { button, expect, shown, tab, test } from './support/fixtures.js';
import { anApplication, applicantCards } from './support/recruiter.js';
import { untilSaved } from './support/savedReads.js';

async function openPool(newPhone) {
  const { recruiter } = await anApplication();
  const page = await newPhone({ account: recruiter });
  await page.goto('/dashboard');
  await tab(page, 'Pool').click();
  return page;
}

test("the browser's Back hides the sheet of the screen that it leaves", async ({ newPhone }) => {
  const page = await openPool(newPhone);
  await button(page, 'Status: any').click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.goBack();

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('revisiting a tab adds a history entry', async ({ newPhone }) => {
  const page = await newPhone({ account: await newCandidate() });
  await page.goto('/home');
  await tab(page, 'Jobs').click();
  await tab(page, 'Home').click();

  await page.goBack();
  await expect(tab(page, 'Jobs')).toHaveAttribute('aria-selected', 'true');
  await page.goBack();

  await expect(tab(page, 'Home')).toHaveAttribute('aria-selected', 'true');
});

test('going back restores the keyboard focus', async ({ newPhone }) => {
  const page = await openPool(newPhone);
  await applicantCards(page).press('Enter');

  await button(page, 'Back').press('Enter');

  await expect(applicantCards(page)).toBeFocused();
});

test("after a reload, Back opens the screen's list", async ({ newPhone }) => {
  const { recruiter, id } = await anApplication();
  const page = await newPhone({ account: recruiter });
  await page.goto(`/pool/${id}`);

  await button(page, 'Back').click();

  await expect(page).toHaveURL('/pool');
});

test('pressing the scrim closes a sheet', async ({ newPhone }) => {
  const page = await openPool(newPhone);
  await button(page, 'Status: any').click();
  await expect(button(page, 'Close')).toBeVisible();

  await page.mouse.click(195, 10);

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a reload refetches a cached page, however recently it was cached', async ({ newPhone }) => {
  const account = await newCandidate();
  const setHeadline = (headline) =>
    sql('update candidate_profiles set headline = $1 where user_id = $2', [headline, account.id]);
  await setHeadline('Cached headline');
  const page = await newPhone({ account });
  const loadTime = Date.now();
  await page.goto('/profile');
  await untilSaved(page, 'Cached headline');
  await setHeadline('Current headline');
  await page.clock.setFixedTime(loadTime);

  await page.reload();

  await expect(shown(page, 'Current headline')).toBeVisible();
});
