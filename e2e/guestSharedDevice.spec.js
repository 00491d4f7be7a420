import { button, expect, field, shown, test } from './support/fixtures.js';
import {
  anAssessment,
  answerBox,
  attemptsAt,
  fillEntry,
  GUEST_CALLS,
  pressStart,
  sitAssessment,
  submitAnswers,
} from './support/guest.js';

test('fault 27: after a guest leaves the runner, its URL requires the e-mail check', async ({ page }) => {
  const { token } = await anAssessment();
  await page.goto('/link');
  await field(page, 'Assessment link').fill(`foothold://a/${token}`);
  await button(page, 'Open').click();
  await fillEntry(page);
  await pressStart(page);
  await answerBox(page).fill('Private to the first guest');
  await button(page, 'All questions').click();
  await button(page, 'Leave for now').click();
  await button(page, 'Leave').click();
  await expect(field(page, 'Assessment link')).toBeVisible();

  await page.goto(`/a/${token}/run`);

  await expect(shown(page, 'Is this you again?')).toBeVisible();
});

test("a deletion request covers the device's attempts with the same e-mail, and no others", async ({
  page,
}) => {
  const { assessment } = await sitAssessment(page, {}, { email: 'mei@example.test' });
  await submitAnswers(page);
  for (const email of ['luis@example.test', 'mei@example.test']) {
    await page.goto(`/a/${assessment.token}`);
    await button(page, 'Someone else').click();
    await fillEntry(page, { email });
    await pressStart(page);
    await submitAnswers(page);
  }

  await button(page, 'Delete my data').click();
  await button(page, 'Request deletion').click();

  const getDeletionFlags = async () =>
    (await attemptsAt(assessment)).map((attempt) => attempt.deletion_requested_at !== null);
  await expect.poll(getDeletionFlags).toEqual([true, false, true]);
});

test('the e-mail check has an exit to the app when it is the only screen', async ({ page }) => {
  const { assessment } = await sitAssessment(page);
  await page.goto(`/a/${assessment.token}`);

  await button(page, 'Back').click();

  await expect(button(page, 'Sign in')).toBeVisible();
});

test('exiting to the app while offline leaves a way back to the attempt', async ({ page, pageErrors }) => {
  const { assessment } = await sitAssessment(page);
  await page.goto(`/a/${assessment.token}`);
  await expect(shown(page, 'Is this you again?')).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'Back').click();
  await expect(button(page, 'Reload')).toBeVisible();
  expect(pageErrors.splice(0)).toEqual([expect.stringContaining('AsyncRequireError')]);

  await button(page, 'Back').click();

  await expect(shown(page, 'Is this you again?')).toBeVisible();
});

test('fault 27: "Someone else" is disabled while Continue is in flight', async ({ page }) => {
  const { assessment } = await sitAssessment(page, {}, { email: 'mei@example.test' });
  await page.goto(`/a/${assessment.token}`);
  await field(page, 'E-mail').fill('mei@example.test');
  await page.route(GUEST_CALLS, () => {});

  await button(page, 'Continue').click();

  await expect(button(page, 'Someone else')).toBeDisabled();
});
