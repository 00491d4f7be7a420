import { newAssessment } from '../dev/testing/assessments.js';
import { advanceTo, moveStage, stageOf } from '../dev/testing/pipeline.js';
import { completeInterview, openAssessmentInvite } from './support/candidate.js';
import { button, expect, field, shown, tab, test } from './support/fixtures.js';
import { chooseOption, pressStart, questionsOf, submitAnswers } from './support/guest.js';
import {
  anApplication,
  applicantCards,
  beginMoveForward,
  choose,
  expectStage,
  moveTo,
} from './support/recruiter.js';
import { beginQuestion, finishQuestion, nextStep } from './support/wizard.js';

test("check 7: a move to Interviewing puts a request in the candidate's invitations", async ({
  newPhone,
}) => {
  const { recruiter, candidate, id } = await anApplication();
  await advanceTo(recruiter, id, 'Reviewed');
  const page = await newPhone({ account: recruiter });
  await page.goto(`/pool/${id}`);

  await beginMoveForward(page);
  await button(page, 'Move to Interviewing').click();
  await expect(page.getByRole('dialog')).toContainText(/Hello Amara,.*video interview of 3 questions/s);

  const phone = await newPhone({ account: candidate });
  await phone.goto('/home');
  await expect(button(phone, 'Record: Video interview')).toBeVisible();
});

test('an application goes from Pending to Hired, with each person on their own phone', async ({
  newPhone,
}) => {
  const { recruiter, job, candidate, id } = await anApplication();
  await newAssessment(recruiter, { jobId: job.id, mode: 'invite', questions: questionsOf('mcq') });
  const [page, phone] = await Promise.all([recruiter, candidate].map((account) => newPhone({ account })));

  await page.goto('/dashboard');
  await button(page, 'Pending: 1 applicant').click();
  await applicantCards(page).click();
  await moveTo(page, 'Reviewed');
  await expectStage(page, 'Reviewed');

  await beginMoveForward(page);
  await button(page, 'Remove question 3').click();
  await button(page, 'Remove it').click();
  await button(page, 'Remove question 2').click();
  await button(page, 'Remove it').click();
  await field(page, 'Question 1').fill('Why clinics?');
  await button(page, 'Move to Interviewing').click();
  await expect(shown(page, 'Interview requested')).toBeVisible();
  await button(page, 'Close').click();

  await phone.goto('/home');
  await completeInterview(phone, 1);

  await tab(page, 'Videos').click();
  await button(page, 'Play: Answer 1').click();
  const answer = page.getByRole('group', { name: '1. Why clinics?' }).locator('video');
  await expect.poll(() => answer.evaluate((video) => video.currentTime)).toBeGreaterThan(0);

  await beginMoveForward(page);
  await choose(page, 'Frontend skills check');
  await button(page, 'Move to Assessment').click();
  await expect(shown(page, 'Assessment sent')).toBeVisible();
  await button(page, 'Close').click();

  await phone.goto('/home');
  await openAssessmentInvite(phone);
  await pressStart(phone);
  await chooseOption(phone, '404');
  await submitAnswers(phone);

  await tab(page, 'Results').click();
  await shown(page, '2 of 2 points').click();
  await expect(page).toHaveURL(/\/attempts\//);
  await page.goBack();
  await moveTo(page, 'Hired');
  await expectStage(page, 'Hired');
  await button(page, 'Back').click();
  await tab(page, 'Home').click();
  await expect(button(page, 'Hired: 1 applicant')).toBeVisible();

  await phone.goto(`/applications/${id}`);
  await expect(phone.getByRole('listitem').first()).toContainText('Hired');
});

test('an assessment built in the wizard during a stage move is sent to the applicant', async ({
  newPhone,
}) => {
  const { recruiter, id: applicationId } = await anApplication();
  await advanceTo(recruiter, applicationId, 'Interviewing');
  const page = await newPhone({ account: recruiter });
  await page.goto(`/pool/${applicationId}`);
  await beginMoveForward(page);

  await button(page, 'Build an assessment').click();
  await nextStep(page, 2);
  await beginQuestion(page, 'Spoken');
  await finishQuestion(page, { Question: 'Tell us about a hard bug.' });
  await nextStep(page, 3);
  await nextStep(page, 4);
  await button(page, 'Create link').click();
  await choose(page, 'skills check');
  await button(page, 'Move to Assessment').click();

  await expect(shown(page, 'Assessment sent')).toBeVisible();
  expect(await stageOf(applicationId)).toBe('Assessment');
});

test('a move from a stage that is no longer current is refused, and the screen refreshes', async ({
  newPhone,
}) => {
  const { recruiter, id } = await anApplication();
  const page = await newPhone({ account: recruiter });
  await page.goto(`/pool/${id}`);
  await button(page, 'Move stage').click();
  await moveStage(recruiter, id, 'Rejected');

  await button(page, 'Move to Reviewed').click();

  await expect(shown(page, 'This applicant has already moved to Rejected.')).toBeVisible();
  await expectStage(page, 'Rejected');
  await moveTo(page, 'Pending');
  await expectStage(page, 'Pending');
});

test('a failed move says why, and its questions outlast closing the sheet', async ({ newPhone }) => {
  const { recruiter, id } = await anApplication();
  await advanceTo(recruiter, id, 'Reviewed');
  const page = await newPhone({ account: recruiter });
  await page.goto(`/pool/${id}`);
  await page.route('**/functions/v1/pipeline', (route) => route.abort(), { times: 1 });

  await beginMoveForward(page);
  await button(page, 'Add a question').click();
  await button(page, 'Move to Interviewing').click();
  await expect(shown(page, 'Write the question, or remove it.')).toBeVisible();
  await field(page, 'Question 4').fill('When could you start?');
  await button(page, 'Move to Interviewing').click();
  await expect(shown(page, /^No connection/)).toBeVisible();
  await button(page, 'Close').click();

  await beginMoveForward(page);
  await expect(field(page, 'Question 4')).toHaveValue('When could you start?');
  await button(page, 'Move to Interviewing').click();
  await expect(shown(page, /interview of 4 questions/)).toBeVisible();
});

test('sending an assessment offers its personal link and leaves the stage alone', async ({ newPhone }) => {
  const { recruiter, job, id } = await anApplication();
  await newAssessment(recruiter, { jobId: job.id });
  const page = await newPhone({ account: recruiter });
  await page.goto(`/pool/${id}?tab=results`);

  await button(page, 'Send an assessment').click();
  await choose(page, 'Frontend skills check');
  await button(page, 'Send invite').click();

  await expect(shown(page, /\/a\/[0-9a-f]{32}/)).toBeVisible();
  await button(page, 'Close').click();
  await expect(shown(page, /^Not started/)).toBeVisible();
  expect(await stageOf(id)).toBe('Pending');
});
