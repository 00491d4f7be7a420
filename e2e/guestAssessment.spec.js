import { fourQuestions, newInvite } from '../dev/testing/assessments.js';
import { sql } from '../dev/testing/database.js';
import { answerRows, attemptRow } from '../dev/testing/guests.js';
import { button, expect, field, shown, test } from './support/fixtures.js';
import {
  anAssessment,
  answerBox,
  attemptsAt,
  chooseOption,
  expectSaved,
  fillEntry,
  heldText,
  leaveSeconds,
  nextQuestion,
  pressStart,
  questionsOf,
  recordAnswer,
  sitAssessment,
  startButton,
  startRecording,
  submitAnswers,
} from './support/guest.js';

test('check 5: a guest with no account enters a name and e-mail, and the runner starts', async ({ page }) => {
  const assessment = await anAssessment({ questions: fourQuestions });
  await page.goto(`/a/${assessment.token}`);
  await expect(shown(page, 'Northwind Labs invites you')).toBeVisible();

  await button(page, 'How your data is used').click();
  await expect(shown(page, 'A person decides')).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Test your microphone').click();
  await startRecording(page);
  await button(page, 'Stop and listen').click();
  await expect(button(page, 'Play your recording')).toBeEnabled();
  await button(page, 'Done').click();

  await startButton(page).click();
  await expect(shown(page, 'Enter your e-mail.')).toBeVisible();
  expect(await attemptsAt(assessment)).toEqual([]);

  await fillEntry(page, { name: ' Amara  Okafor ', email: 'Amara@Example.test ' });
  await pressStart(page);
  await expect(page.getByRole('heading', { name: fourQuestions[0].prompt })).toBeVisible();
  expect(
    await sql('select guest_name, guest_email from assessment_invites where assessment_id = $1', [
      assessment.id,
    ]),
  ).toEqual([{ guest_name: 'Amara Okafor', guest_email: 'amara@example.test' }]);
});

test('check 6: when time runs out mid-answer, the attempt is submitted with the saved answers', async ({
  page,
}) => {
  const { attemptId } = await sitAssessment(page, {
    timeLimitMin: 5,
    questions: questionsOf('mcq', 'written'),
  });
  await chooseOption(page, '404');
  await nextQuestion(page);
  await answerBox(page).pressSequentially('First I would meas');
  await leaveSeconds(page, attemptId, 1);

  await expect(shown(page, 'Time is up, and your answers are in')).toBeVisible();
  await expect(shown(page, '2 of 2 answers')).toBeVisible();
  expect(await heldText(attemptId)).toEqual({ q1: '1', q2: 'First I would meas' });
  const attempt = await attemptRow(attemptId);
  expect(attempt.submitted_at).toEqual(attempt.deadline);
});

test('a guest answers all four kinds, reviews, submits, and can ask for deletion and cancel it', async ({
  page,
}) => {
  const [choice, ...others] = questionsOf('mcq', 'coding', 'written', 'spoken');
  const { attemptId } = await sitAssessment(page, {
    questions: [{ ...choice, multiple: true, correct: [0, 2] }, ...others],
  });
  for (const option of ['500', '404', '301', '404']) await chooseOption(page, option);
  await button(page, 'Flag this question').click();
  await nextQuestion(page);

  await expect(shown(page, 'sum([1, 2, 3]) returns 6')).toBeVisible();
  await expect(answerBox(page)).toHaveValue(others[0].starterCode);
  await answerBox(page).fill('  let total');
  await answerBox(page).press('Enter');
  await page.keyboard.type('add');
  await button(page, 'Parentheses').click();
  await page.keyboard.type('1');
  await nextQuestion(page);
  await nextQuestion(page);
  await recordAnswer(page);
  await expectSaved(page);

  await button(page, 'Review').click();
  await expect(shown(page, '3 of 4 answered')).toBeVisible();
  await expect(button(page, 'Question 1, Multiple choice, answered, flagged')).toBeVisible();
  await button(page, 'Question 3, Written, not answered').click();
  await answerBox(page).fill('Profile it first.');
  await submitAnswers(page);

  await expect(shown(page, '4 of 4 answers')).toBeVisible();
  expect(await answerRows(attemptId)).toMatchObject([
    { value: '0,2' },
    { value: '  let total\n  add(1)' },
    { value: 'Profile it first.' },
    { audio_key: expect.stringContaining(attemptId) },
  ]);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Profile it|loads slowly/);
  await button(page, 'Copy receipt').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain('Sent to: Northwind Labs');

  await button(page, 'Delete my data').click();
  await button(page, 'Request deletion').click();
  await expect(shown(page, 'Your data will be deleted')).toBeVisible();
  expect((await attemptRow(attemptId)).deletion_requested_at).not.toBeNull();
  await page.reload();
  await button(page, 'Cancel deletion').click();
  await expect(button(page, 'Copy receipt')).toBeVisible();
  expect((await attemptRow(attemptId)).deletion_requested_at).toBeNull();
});

test('an invite resumes on another device, and once submitted says so', async ({ page, newPhone }) => {
  const assessment = await anAssessment({ mode: 'invite', questions: questionsOf('spoken') });
  const { token } = await newInvite(assessment.recruiter, assessment);
  await page.goto(`/a/${token}`);
  await expect(field(page, 'Your name')).toHaveValue('Luis Ferreira');
  await pressStart(page);
  await recordAnswer(page);
  await expectSaved(page);

  const laptop = await newPhone();
  await laptop.goto(`/a/${token}`);
  await button(laptop, 'Continue here').click();
  await button(laptop, 'Play your recording').click();
  await expect(shown(laptop, /^0:(?!00)\d\d \//)).toBeVisible();
  await submitAnswers(laptop);
  await laptop.goto(`/a/${token}`);
  await button(laptop, 'See your receipt').click();
  await expect(shown(laptop, 'Thank you, Luis')).toBeVisible();

  await laptop.evaluate(() => localStorage.clear());
  await laptop.goto(`/a/${token}`);
  await expect(shown(laptop, 'Already submitted')).toBeVisible();
  await expect(button(laptop, 'See your receipt')).toBeHidden();
});

test('closed and unknown links each say so', async ({ page }) => {
  const { id, token } = await anAssessment();
  await sql('update assessments set expires_at = now() where id = $1', [id]);
  await page.goto(`/a/${token}`);
  await expect(shown(page, 'This assessment has closed')).toBeVisible();
  for (const unknown of ['0'.repeat(32), token.slice(0, 20)]) {
    await page.goto(`/a/${unknown}`);
    await expect(shown(page, "We can't find this link")).toBeVisible();
  }
});

test('leaving warns that the clock goes on', async ({ page }) => {
  await sitAssessment(page);
  await answerBox(page).click();
  const asked = page.waitForEvent('dialog').then((dialog) => dialog.accept().then(() => dialog.type()));
  await page.reload();
  expect(await asked).toBe('beforeunload');

  await button(page, 'All questions').click();
  await button(page, 'Leave for now').click();
  await expect(shown(page, 'The clock goes on while you are away')).toBeVisible();
  await button(page, 'Leave').click();
  await expect(button(page, 'Someone else')).toBeVisible();
});

test('text past the limit is said to be too long at once, and the draft stays', async ({ page }) => {
  const { attemptId } = await sitAssessment(page);
  const text = 'ten chars '.repeat(5001);
  await answerBox(page).fill(text);
  await expect(shown(page, '10 characters too many')).toBeVisible();
  await expect.poll(async () => (await heldText(attemptId)).q1?.length).toBe(50_000);
  await page.reload();
  await expect.poll(async () => (await attemptRow(attemptId)).writer).toBe(2);
  await expect(answerBox(page)).toHaveValue(text);
});
