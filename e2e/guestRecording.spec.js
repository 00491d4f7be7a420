import { newInvite } from '../dev/testing/assessments.js';
import { answerRows, continueElsewhere, lateRows } from '../dev/testing/guests.js';
import { crashPage } from './support/crashPage.js';
import { button, expect, shown, test } from './support/fixtures.js';
import {
  anAssessment,
  expectSaved,
  questionsOf,
  setVisibility,
  sitAssessment,
  startAsGuest,
  startRecording,
} from './support/guest.js';

const questions = questionsOf('spoken');

async function waitForRecordedSeconds(page, minSeconds) {
  const getSeconds = async () => Number((await shown(page, /^0:\d\d$/).textContent()).slice(2));
  await expect(button(page, 'Stop and save')).toBeVisible();
  await expect.poll(getSeconds, { intervals: [100] }).toBeGreaterThanOrEqual(minSeconds);
}

async function recordSeconds(page, seconds) {
  await startRecording(page);
  await waitForRecordedSeconds(page, seconds);
}

/** Saves a take and records the start of another. Resolves to the saved answer rows. */
async function startRetake(page, attemptId) {
  await recordSeconds(page, 8);
  await button(page, 'Stop and save').click();
  await expect.poll(() => answerRows(attemptId)).toMatchObject([{ is_answered: true }]);
  await expectSaved(page);
  const savedAnswers = await answerRows(attemptId);
  await button(page, 'Record again').click();
  await button(page, 'Replace it').click();
  await waitForRecordedSeconds(page, 2);
  return savedAnswers;
}

async function reloadPage(page) {
  page.once('dialog', (dialog) => dialog.accept());
  await page.reload();
}

test('fault 3: a reload during a recording restores a playable take', async ({ page }) => {
  await sitAssessment(page, { questions });
  await recordSeconds(page, 4);

  await reloadPage(page);

  await expect(shown(page, 'The recording was interrupted')).toBeVisible();
  await button(page, 'Play your recording').click();
  await expect(button(page, 'Pause your recording')).toBeVisible();
});

test('opening the link after a crash sends the interrupted recording', async ({ page }) => {
  const { assessment, attemptId } = await sitAssessment(page, { questions });
  await recordSeconds(page, 3);
  await crashPage(page);

  const newPage = await page.context().newPage();
  await newPage.goto(`/a/${assessment.token}`);

  await expect.poll(() => answerRows(attemptId)).toMatchObject([{ is_answered: true }]);
});

test("fault 7: an interrupted recording does not replace another device's answer", async ({ page }) => {
  const assessment = await anAssessment({ questions, mode: 'invite' });
  const { token } = await newInvite(assessment.recruiter, assessment);
  await startAsGuest(page, token);
  await recordSeconds(page, 3);
  await crashPage(page);
  const otherDevice = await continueElsewhere({ privateToken: token });
  await otherDevice.speak('q1');
  const expectedAnswers = await answerRows(otherDevice.attemptId);

  const newPage = await page.context().newPage();
  await newPage.goto(`/a/${token}`);
  await button(newPage, 'Continue here').click();
  await expectSaved(newPage);

  expect(await answerRows(otherDevice.attemptId)).toEqual(expectedAnswers);
  expect(await lateRows(otherDevice.attemptId)).toHaveLength(1);
});

test('a reload early in a retake keeps the complete take', async ({ page }) => {
  const { attemptId } = await sitAssessment(page, { questions });
  const expectedAnswers = await startRetake(page, attemptId);

  await reloadPage(page);

  await expectSaved(page);
  expect(await answerRows(attemptId)).toEqual(expectedAnswers);
});

test('the header does not say "Saved" while a recording is in progress', async ({ page }) => {
  await sitAssessment(page, { questions });

  await startRecording(page);

  await expect(shown(page, 'Recording…')).toBeVisible();
  await expect(shown(page, /^Saved$/)).toBeHidden();
});

test('fault 21: a call early in a retake keeps the complete take', async ({ page }) => {
  const { attemptId } = await sitAssessment(page, { questions });
  const expectedAnswers = await startRetake(page, attemptId);

  await setVisibility(page, 'hidden');

  await expect(shown(page, 'your earlier one is kept')).toBeVisible();
  expect(await answerRows(attemptId)).toEqual(expectedAnswers);
});
