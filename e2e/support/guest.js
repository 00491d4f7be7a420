import { randomUUID } from 'node:crypto';
import { newRecruiter } from '../../dev/testing/accounts.js';
import { fourQuestions, newAssessment } from '../../dev/testing/assessments.js';
import { sql } from '../../dev/testing/database.js';
import { answerRows, moveDeadline } from '../../dev/testing/guests.js';
import { button, expect, field, shown } from './fixtures.js';

export const answerBox = (page) => field(page, 'Your answer');
export const clock = (page) => page.getByRole('timer');
export const startButton = (page) => page.getByRole('button', { name: /^Start · / });
export const chooseOption = (page, name) =>
  page.getByRole('radio', { name }).or(page.getByRole('checkbox', { name })).click();
export const nextQuestion = (page) => button(page, 'Next').click();
export const expectSaved = (page) => expect(shown(page, /^Saved$/)).toBeVisible();

export async function fillEntry(
  page,
  { name = 'Amara Okafor', email = `${randomUUID()}@example.test` } = {},
) {
  await field(page, 'Your name').fill(name);
  if (await field(page, 'E-mail').isVisible()) await field(page, 'E-mail').fill(email);
}

export async function pressStart(page) {
  await startButton(page).click();
  await expect(clock(page)).toBeVisible();
}

export async function startAsGuest(page, token, person) {
  await page.goto(`/a/${token}`);
  await fillEntry(page, person);
  await pressStart(page);
}

export async function continueInNewTab(context, token, email) {
  const tab = await context.newPage();
  await tab.goto(`/a/${token}`);
  await field(tab, 'E-mail').fill(email);
  await button(tab, 'Continue').click();
  await expect(answerBox(tab)).toBeVisible();
  return tab;
}

export async function startRecording(page) {
  await button(page, 'Start recording').click();
  await expect(shown(page, /^0:(?!00)\d\d$/)).toBeVisible();
}

export async function recordAnswer(page) {
  await startRecording(page);
  await button(page, 'Stop and save').click();
  await expect(button(page, 'Play your recording')).toBeEnabled();
}

export async function pressSubmit(page) {
  await button(page, 'All questions').click();
  await button(page, 'Review and submit').click();
  await button(page, 'Submit answers').click();
  await button(page, 'Submit').click();
}

export async function submitAnswers(page) {
  await pressSubmit(page);
  await expect(button(page, 'Copy receipt')).toBeVisible();
}

export const questionsOf = (...types) =>
  types.map((type, index) => ({ ...fourQuestions.find((each) => each.type === type), id: `q${index + 1}` }));

let sharedRecruiter;

/** An assessment with its `recruiter`. Unless `fields` say otherwise, it has written questions q1 and q2. */
export async function anAssessment(fields) {
  const recruiter = await (sharedRecruiter ??= newRecruiter());
  const assessment = await newAssessment(recruiter, {
    questions: questionsOf('written', 'written'),
    ...fields,
  });
  return { ...assessment, recruiter };
}

export const attemptsAt = (assessment) =>
  sql('select * from assessment_attempts where assessment_id = $1 order by started_at', [assessment.id]);

/** Starts a new assessment on this page. */
export async function sitAssessment(page, fields, person) {
  const assessment = await anAssessment(fields);
  await startAsGuest(page, assessment.token, person);
  const [{ id: attemptId }] = await attemptsAt(assessment);
  return { assessment, attemptId };
}

/** The text that the server holds, by question id. */
export const heldText = async (attemptId) =>
  Object.fromEntries((await answerRows(attemptId)).map((row) => [row.question_id, row.value]));

export const secondsOnClock = async (page) =>
  (await clock(page).textContent()).split(':').reduce((total, part) => total * 60 + Number(part), 0);

export const setVisibility = (page, value) =>
  page.evaluate((state) => {
    Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);

/** Moves the deadline, and has the runner ask for it as it does on returning to the foreground. */
export async function leaveSeconds(page, attemptId, seconds) {
  await moveDeadline(attemptId, seconds);
  await setVisibility(page, 'visible');
  await expect.poll(() => secondsOnClock(page)).toBeLessThanOrEqual(seconds + 1);
}

export const GUEST_CALLS = '**/functions/v1/guest';
