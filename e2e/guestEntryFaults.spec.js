import { newAssessment, newInvite } from '../dev/testing/assessments.js';
import { applyTo, newApplicant } from '../dev/testing/candidates.js';
import { sql } from '../dev/testing/database.js';
import { newJob } from '../dev/testing/jobs.js';
import { sendAssessment } from '../dev/testing/pipeline.js';
import { TEST_SENTRY_ORIGIN } from '../dev/webBuild.js';
import { button, expect, field, shown, test } from './support/fixtures.js';
import {
  anAssessment,
  answerBox,
  attemptsAt,
  expectSaved,
  fillEntry,
  GUEST_CALLS,
  heldText,
  nextQuestion,
  pressStart,
  questionsOf,
  sitAssessment,
  startAsGuest,
  startButton,
  submitAnswers,
} from './support/guest.js';

test('fault 17: an attempt keeps its questions when the assessment is edited', async ({ page }) => {
  const { assessment } = await sitAssessment(page);
  await newAssessment(assessment.recruiter, { id: assessment.id, questions: questionsOf('mcq') });
  // With the device's copy gone, the questions can only come from the server.
  await page.evaluate(() => localStorage.clear());
  await page.reload();
  await answerBox(page).fill('To the question that I was asked');
  await submitAnswers(page);
  await expect(shown(page, '1 of 2 answers')).toBeVisible();
});

test('fault 18: a mail scanner that runs the page starts nothing', async ({ page }) => {
  const assessment = await anAssessment({ mode: 'invite' });
  const { token } = await newInvite(assessment.recruiter, assessment);
  for (const path of [`/a/${token}`, `/a/${token}/run`]) {
    await page.goto(path);
    await expect(startButton(page)).toBeVisible();
  }
  expect(await attemptsAt(assessment)).toEqual([]);
  expect(await sql('select status, started_at from assessment_invites where token = $1', [token])).toEqual([
    { status: 'sent', started_at: null },
  ]);
});

test('fault 20: a link with tracking, spaces or a closing full stop opens Guest Entry', async ({ page }) => {
  const { token } = await anAssessment();
  const wrapped = `${token.slice(0, 9)}%20${token.slice(9)}%20`;
  for (const mangled of [`${token}?utm_source=mail&utm_content=/run`, wrapped, `${token}.`]) {
    await page.goto(`/a/${mangled}`);
    await expect(startButton(page)).toBeVisible();
  }
});

test('fault 22: a denied microphone and camera are explained before the clock starts', async ({
  newPhone,
}) => {
  const page = await newPhone({ permissions: [] });
  const assessment = await anAssessment({ mode: 'verified', questions: questionsOf('spoken', 'written') });
  await page.goto(`/a/${assessment.token}`);
  await fillEntry(page);
  await button(page, 'Next: face check').click();
  await page.getByRole('checkbox').click();
  await button(page, 'Open camera').click();
  await expect(button(page, 'Open settings')).toBeVisible();
  await button(page, 'Go on without the check').click();
  await expect(shown(page, 'The microphone is blocked')).toBeVisible();
  expect(await attemptsAt(assessment)).toEqual([]);

  await pressStart(page);
  await button(page, 'Start recording').click();
  await expect(button(page, 'Open settings')).toBeVisible();
  await nextQuestion(page);
  await answerBox(page).fill('Typing needs neither');
  await submitAnswers(page);
  expect(await attemptsAt(assessment)).toMatchObject([{ answered_count: 1, identity_check: 'review' }]);
});

test('fault 22: a microphone that fails only when asked for holds the first Start back', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('In use', 'NotReadableError'));
  });
  const assessment = await anAssessment({ questions: questionsOf('spoken') });
  await page.goto(`/a/${assessment.token}`);
  await fillEntry(page);
  await startButton(page).click();
  await expect(shown(page, 'No microphone was found')).toBeVisible();
  expect(await attemptsAt(assessment)).toEqual([]);
  await pressStart(page);
});

test("a verified link's photos go after Start, which does not wait for them", async ({ page }) => {
  const assessment = await anAssessment({ mode: 'verified' });
  await page.route(GUEST_CALLS, (route) =>
    route.request().headers()['content-type'] === 'application/json' ? route.continue() : route.abort(),
  );
  await page.goto(`/a/${assessment.token}`);
  await fillEntry(page);
  await button(page, 'Next: face check').click();
  await page.getByRole('checkbox').click();
  for (const name of ['Open camera', 'Take photo', 'Use photo', 'Take photo', 'Use photo'])
    await button(page, name).click();
  await pressStart(page);
  await page.reload();
  await page.unroute(GUEST_CALLS);

  const [{ id }] = await attemptsAt(assessment);
  const photos = () =>
    sql(`select from storage.objects where bucket_id = 'identity-photos' and name ^@ $1`, [id]);
  await expect.poll(photos).toHaveLength(2);
});

test("fault 26: saving goes on when a candidate's sign-in expires mid-test", async ({ newPhone }) => {
  const [assessment, candidate] = await Promise.all([anAssessment(), newApplicant({ resume: false })]);
  const job = await newJob(assessment.recruiter);
  await applyTo(candidate, job.id);
  const [application] = await sql('select id from applications where job_id = $1', [job.id]);
  const { token } = await sendAssessment(assessment.recruiter, application.id, assessment.id);
  const page = await newPhone({ account: candidate });
  await startAsGuest(page, token);

  await candidate.client.auth.signOut();
  await page.route('**/v1/**', (route) =>
    route.request().headers().authorization === `Bearer ${candidate.session.access_token}`
      ? route.fulfill({ status: 401, json: { message: 'JWT expired' } })
      : route.continue(),
  );
  await answerBox(page).fill('Signed out, still saving');
  await expectSaved(page);
  const [{ id }] = await attemptsAt(assessment);
  expect(await heldText(id)).toEqual({ q1: 'Signed out, still saving' });
});

test("fault 27: the second guest on a phone sees nothing of the first's answers", async ({ page }) => {
  const { assessment, attemptId } = await sitAssessment(page, {}, { email: 'amara@example.test' });
  await page.route(GUEST_CALLS, (route) => route.abort());
  await answerBox(page).fill('Private to the first');
  await page.goto(`/a/${assessment.token}`);
  await expect(shown(page, 'Is this you again?')).toBeVisible();
  await page.unroute(GUEST_CALLS);
  await expect.poll(() => heldText(attemptId)).toEqual({ q1: 'Private to the first' });

  await page.goto(`/a/${assessment.token}/run`);
  await field(page, 'E-mail').fill('luis@example.test');
  await button(page, 'Continue').click();
  await expect(shown(page, 'That is not the e-mail used on this device.')).toBeVisible();
  await expect(page.locator('body')).not.toContainText(/amara|Private to/i);
  await button(page, 'Someone else').click();
  await expect(field(page, 'Your name')).toHaveValue('');
  await fillEntry(page, { name: 'Luis Ferreira', email: 'luis@example.test' });
  await pressStart(page);
  await expect(answerBox(page)).toHaveValue('');
  expect(await attemptsAt(assessment)).toHaveLength(2);
});

test('fault 29: a crash report from the runner holds no token, name, e-mail or answer', async ({ page }) => {
  const person = { name: 'Zainab Quill', email: 'zainab@example.test' };
  const { assessment } = await sitAssessment(page, {}, person);
  await answerBox(page).fill('Marmalade');
  const secrets = [assessment.token, person.name, person.email, 'Marmalade'];
  const reportPromise = page.waitForRequest(`${TEST_SENTRY_ORIGIN}/**`);
  await page.evaluate(
    (message) => window.dispatchEvent(new ErrorEvent('error', { error: new TypeError(message) })),
    secrets.join(),
  );

  const report = await reportPromise;
  expect(report.postData()).toContain('TypeError');
  for (const secret of secrets)
    expect(report.postData() + JSON.stringify(report.headers())).not.toContain(secret);
});
