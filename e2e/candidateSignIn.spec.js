import { newCandidate } from '../dev/testing/accounts.js';
import { newAssessment } from '../dev/testing/assessments.js';
import { newApplication } from '../dev/testing/candidates.js';
import { sql } from '../dev/testing/database.js';
import { sendAssessment } from '../dev/testing/pipeline.js';
import { openAssessmentInvite, recordIntro } from './support/candidate.js';
import { button, expect, shown, tab, test } from './support/fixtures.js';
import {
  answerBox,
  attemptsAt,
  heldText,
  pressStart,
  questionsOf,
  setVisibility,
  submitAnswers,
} from './support/guest.js';
import { enterLogin, signOutThroughScreens } from './support/signIn.js';

const expireStoredSignIn = (page) =>
  page.evaluate(() => {
    const signIn = JSON.parse(localStorage.getItem('sign-in'));
    localStorage.setItem('sign-in', JSON.stringify({ ...signIn, expires_at: 1 }));
  });

test('fault 26: an assessment opened from the dashboard outlasts the sign-in', async ({
  newPhone,
  pageErrors,
}) => {
  const { recruiter, candidate, job, application } = await newApplication();
  const assessment = await newAssessment(recruiter, { jobId: job.id, questions: questionsOf('written') });
  await sendAssessment(recruiter, application.id, assessment.id);
  const page = await newPhone({ account: candidate });
  await page.goto('/home');
  await openAssessmentInvite(page);
  await pressStart(page);
  await answerBox(page).fill('Begun signed in');

  await candidate.client.auth.signOut();
  await expireStoredSignIn(page);
  await setVisibility(page, 'visible');
  await page.waitForFunction(() => !localStorage.getItem('sign-in'));

  await answerBox(page).fill('Finished signed out');
  const [attempt] = await attemptsAt(assessment);
  await expect.poll(() => heldText(attempt.id)).toEqual({ q1: 'Finished signed out' });
  await submitAnswers(page);
  await button(page, 'Close').click();
  await expect(button(page, 'Get started')).toBeVisible();
  // The SDK itself logs the renewal that was refused.
  expect(pageErrors.splice(0).filter((error) => !error.includes('AuthApiError'))).toEqual([]);
});

test('a queued recording waits through sign-out for its own account', async ({ newPhone }) => {
  const [owner, other] = await Promise.all([newCandidate(), newCandidate()]);
  const page = await newPhone({ account: owner });
  const ownersOfVideos = () =>
    sql('select owner_id from video_responses where owner_id = any($1)', [[owner.id, other.id]]);
  async function switchTo(account) {
    await button(page, 'Settings').click();
    await signOutThroughScreens(page);
    await page.unroute('**/storage/v1/object/videos/**');
    await page.goto('/sign-in');
    await enterLogin(page, account, 'Sign in');
    await tab(page, 'Profile').click();
  }
  await page.route('**/storage/v1/object/videos/**', (route) => route.abort());
  await page.goto('/intro');
  await recordIntro(page);
  await expect(shown(page, 'Uploading…')).toBeVisible();

  await switchTo(other);
  await expect(shown(page, 'No intro video yet')).toBeVisible();
  expect(await ownersOfVideos()).toEqual([]);

  await switchTo(owner);
  await expect(shown(page, /^Recorded /)).toBeVisible();
  expect(await ownersOfVideos()).toEqual([{ owner_id: owner.id }]);
});
