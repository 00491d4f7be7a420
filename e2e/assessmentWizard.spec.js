import { newRecruiter } from '../dev/testing/accounts.js';
import { newAssessment } from '../dev/testing/assessments.js';
import { sql } from '../dev/testing/database.js';
import { newJob } from '../dev/testing/jobs.js';
import { button, expect, field, shown, tab, test } from './support/fixtures.js';
import {
  answerBox,
  chooseOption,
  clock,
  nextQuestion,
  recordAnswer,
  startAsGuest,
  submitAnswers,
} from './support/guest.js';
import { signUpThroughScreens } from './support/signIn.js';
import {
  beginQuestion,
  chooseFromMenu,
  fillFields,
  finishQuestion,
  nextStep,
  questionBlock,
  radio,
  readyLink,
  rowOf,
  scoreAnswer,
  writeFourKinds,
} from './support/wizard.js';

const savedBy = (recruiter) =>
  sql(
    `select assessment.*, questions from assessments assessment
     join question_sets on question_sets.id = question_set_id where recruiter_id = $1 order by created_at`,
    [recruiter.id],
  );

test('a new recruiter builds an assessment, a guest answers all four kinds, and the result arrives', async ({
  page,
  newPhone,
}) => {
  await signUpThroughScreens(page);
  await tab(page, 'Assessments').click();
  await button(page, 'Build an assessment').click();
  await field(page, 'Role').fill('Web Developer');
  await nextStep(page, 2);
  await writeFourKinds(page);
  await nextStep(page, 3);
  await nextStep(page, 4);
  await button(page, 'Create link').click();
  const link = await readyLink(page);

  const guest = await newPhone();
  await startAsGuest(guest, link.split('/a/')[1], { name: 'Mei Tanaka' });
  await chooseOption(guest, '404');
  await nextQuestion(guest);
  await answerBox(guest).fill('function greet(name) { return "Hi " + name; }');
  await nextQuestion(guest);
  await answerBox(guest).fill('I measure first, then compress <b>images</b>.');
  await nextQuestion(guest);
  await recordAnswer(guest);
  await submitAnswers(guest);

  await expect(rowOf(page, 'Mei Tanaka')).toContainText('to score');
  await rowOf(page, 'Mei Tanaka').click();
  await expect(shown(page, 'Web Developer skills check')).toBeVisible();
  await expect(questionBlock(page, 1)).toContainText('2 / 2');
  await expect(questionBlock(page, 2)).toContainText('Suggested: 10 / 10', { timeout: 40_000 });
  await expect(questionBlock(page, 2)).toContainText('Scored by the built-in engine');
  await expect(questionBlock(page, 3)).toContainText('I measure first, then compress <b>images</b>.');
  await expect(questionBlock(page, 4)).toContainText('Analysis unavailable, retry');
  await expect(questionBlock(page, 4)).toContainText('To score');
  await button(page, 'Play answer 4').click();
  await expect(questionBlock(page, 4)).toContainText(/0:0[1-9] \/ 0:/);

  await scoreAnswer(page, 3, '4,5');
  await scoreAnswer(page, 4, '1.5');
  await expect(page.getByRole('img', { name: 'Score 90 out of 100' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('img', { name: 'Spread of scores: 1 from 90 to 100%' })).toBeVisible();
});

test('the wizard names each mistake, and survives a restart and a lost reply', async ({ newPhone }) => {
  const recruiter = await newRecruiter();
  const page = await newPhone({ account: recruiter });
  await page.goto('/wizard');
  await button(page, 'Next').click();
  await expect(shown(page, 'Enter the role.')).toBeVisible();
  await field(page, 'Role').fill('Nurse');
  await nextStep(page, 2);
  await button(page, 'Next').click();
  await expect(shown(page, 'Add at least one question.')).toBeVisible();

  await beginQuestion(page, 'Multiple choice');
  await radio(page, 'Several answers').click();
  await fillFields(page, {
    Question: 'Which are vital signs?',
    'Option 1': 'Pulse',
    'Option 3': 'Breathing',
  });
  await button(page, 'Add question').click();
  await expect(shown(page, 'Mark the correct option.')).toBeVisible();
  await page.reload();
  await expect(field(page, 'Question')).toHaveValue('Which are vital signs?');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  for (const place of [1, 3])
    await page.getByRole('checkbox', { name: `Option ${place} is correct` }).click();
  await finishQuestion(page, {});
  for (const prompt of ['Describe a handover.', 'To be removed']) {
    await beginQuestion(page, 'Written');
    await finishQuestion(page, { Question: prompt });
  }
  await button(page, 'Move question 2 up').click();
  await button(page, 'Remove question 3').click();
  await button(page, 'Remove').click();

  await nextStep(page, 3);
  await field(page, 'Time limit in minutes').fill('181');
  await button(page, 'Next').click();
  await expect(shown(page, 'Enter 5 to 180 minutes.')).toBeVisible();
  await field(page, 'Time limit in minutes').fill('1.5 h');
  await nextStep(page, 4);
  await radio(page, 'Verified link').click();

  await button(page, 'Preview as a guest').click();
  await expect(clock(page)).toHaveText(/^1:(30|29):/);
  await answerBox(page).fill('Only trying');
  await button(page, 'Close').click();

  await page.route('**/rpc/save_assessment', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await button(page, 'Create link').click();
  await expect(shown(page, 'No connection')).toBeVisible();
  await page.reload();
  await button(page, 'Create link').click();
  await expect(shown(page, 'Your link is ready')).toBeVisible();
  expect(await savedBy(recruiter)).toMatchObject([
    {
      mode: 'verified',
      time_limit_min: 90,
      questions: [
        { prompt: 'Describe a handover.' },
        { options: ['Pulse', 'Breathing'], correct: [0, 1], multiple: true },
      ],
    },
  ]);

  await button(page, 'Back').click();
  await expect(rowOf(page, 'Nurse skills check')).toBeVisible();
  await button(page, 'New assessment').click();
  await expect(field(page, 'Title')).toHaveValue('');
});

test('generated questions follow the job, name their engine and any shortfall, and stay editable', async ({
  newPhone,
}) => {
  const recruiter = await newRecruiter();
  const job = await newJob(recruiter, { skills: ['JavaScript'] });
  const page = await newPhone({ account: recruiter });
  await page.goto(`/wizard?jobId=${job.id}`);
  await nextStep(page, 2);
  await button(page, 'Generate with AI').click();
  await fillFields(page, { 'Multiple choice': '2', Coding: '1', Written: '', Spoken: '48' });
  await button(page, 'Generate').click();
  await expect(shown(page, 'Ask for 1 to 50 questions in all.')).toBeVisible();
  await field(page, 'Spoken').fill('47');
  await button(page, 'Generate').click();
  await expect(shown(page, 'Made by the built-in engine')).toBeVisible();
  await expect(page.getByRole('status').filter({ hasText: 'questions added' })).toContainText('47');

  await button(page, 'Edit question 3').click();
  await field(page, 'Case 1: result').fill('"edited"');
  await button(page, 'Save question').click();
  await nextStep(page, 3);
  await nextStep(page, 4);
  await radio(page, 'Per-candidate invite').click();
  await button(page, 'Create assessment').click();
  await expect(button(page, 'Invite people')).toBeVisible();
  const [{ job_id: jobId, questions }] = await savedBy(recruiter);
  expect(jobId).toBe(job.id);
  expect(questions.slice(0, 4).map(({ type }) => type)).toEqual(['mcq', 'mcq', 'coding', 'spoken']);
  expect(questions[2].testCases[0].expected).toBe('"edited"');
});

test('an edit keeps the link, and a duplicate gets its own', async ({ newPhone }) => {
  const recruiter = await newRecruiter();
  const original = await newAssessment(recruiter);
  const page = await newPhone({ account: recruiter });
  await page.goto(`/assessments/${original.id}`);
  await chooseFromMenu(page, 'Edit');
  await field(page, 'Title').fill('Second round');
  for (const step of [2, 3, 4]) await nextStep(page, step);
  await button(page, 'Save changes').click();
  await expect(shown(page, 'Second round')).toBeVisible();

  await chooseFromMenu(page, 'Duplicate');
  for (const step of [2, 3, 4]) await nextStep(page, step);
  await button(page, 'Create link').click();
  await expect(shown(page, 'Second round (copy)')).toBeVisible();
  const [edited, copy] = await savedBy(recruiter);
  expect(edited).toMatchObject({ token: original.token, question_set_id: original.question_set_id });
  expect(copy.questions).toEqual(original.questions);
  expect(copy.token).not.toBe(original.token);
});
