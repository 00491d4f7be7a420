import { newRecruiter } from '../../dev/testing/accounts.js';
import { addSubmittedAttempts, newAssessment, newInvite } from '../../dev/testing/assessments.js';
import { startGuest } from '../../dev/testing/guests.js';
import { newJob } from '../../dev/testing/jobs.js';
import { scoredAnswers } from '../../dev/testing/scoring.js';
import { button, expect, field, shown, test } from '../support/fixtures.js';
import { LONG_NAME, LONG_TITLE } from '../support/longContent.js';
import { picture, pictureLoadingAndFailed } from '../support/pictures.js';
import { chooseFromMenu, nextStep, questionBlock, radio, rowOf, writeFourKinds } from '../support/wizard.js';

async function pictureSheet(page, opener, name) {
  await opener.click();
  await picture(page, name);
  await button(page.getByRole('dialog'), 'Close').click();
}

async function pictureQuestion(page, number, name) {
  await questionBlock(page, number).evaluate((block) => block.scrollIntoView());
  await picture(page, name);
}

test('the wizard and the preview', async ({ newPhone }) => {
  const recruiter = await newRecruiter();
  await newJob(recruiter);
  const page = await newPhone({ account: recruiter });
  await page.goto('/assessments');
  await expect(button(page, 'Build an assessment')).toBeVisible();
  await picture(page, 'assessments-empty');
  await button(page, 'Build an assessment').click();
  await field(page, 'Role').fill('Web Developer');
  await picture(page, 'wizard-1');
  await nextStep(page, 2);
  await picture(page, 'wizard-2-empty');
  await pictureSheet(page, button(page, 'Generate with AI'), 'wizard-generate');
  await writeFourKinds(page);
  await pictureSheet(page, button(page, 'Edit question 2'), 'wizard-coding');
  await pictureSheet(page, button(page, 'Edit question 1'), 'wizard-choice');
  await button(page, 'Generate with AI').click();
  await button(page, 'Generate').click();
  await expect(shown(page, 'questions added')).toBeVisible();
  await picture(page, 'wizard-2');
  await pictureQuestion(page, 2, 'wizard-2-questions');
  await nextStep(page, 3);
  await page.reload();
  await expect(button(page, 'Discard')).toBeVisible();
  await picture(page, 'wizard-3');
  await nextStep(page, 4);
  await picture(page, 'wizard-4');
  await button(page, 'Preview as a guest').click();
  await expect(radio(page, '404')).toBeVisible();
  await picture(page, 'wizard-preview');
  await button(page, 'Close').click();
  await button(page, 'Create link').click();
  await expect(button(page, 'Copy link')).toBeVisible();
  await picture(page, 'results-empty');
});

test('results and an attempt', async ({ newPhone }) => {
  const recruiter = await newRecruiter();
  await newAssessment(recruiter, { mode: 'verified' });
  const assessment = await newAssessment(recruiter, { title: LONG_TITLE });
  const email = 'maximiliana.wolfeschlegelsteinhausen@example.test';
  const guest = await startGuest(assessment.token, { name: LONG_NAME, email });
  await guest.speak('spoken');
  await guest.submit([
    { questionId: 'choice', value: '0' },
    { questionId: 'code', value: 'function sum(numbers) {\n  return numbers.reduce((a, b) => a + b);\n}' },
    { questionId: 'written', value: 'I would measure with a profiler first, and then' },
  ]);
  await guest.answer('written', 'I would measure with a profiler first, and then compress the images.');
  await startGuest(assessment.token, { name: 'Sam Kowalski', email });
  await addSubmittedAttempts(assessment, 28);
  await scoredAnswers(guest.attemptId);

  const page = await newPhone({ account: recruiter });
  await page.goto('/assessments');
  await expect(rowOf(page, LONG_TITLE)).toBeVisible();
  await picture(page, 'assessments');
  await rowOf(page, LONG_TITLE).click();
  await expect(radio(page, 'All')).toBeVisible();
  await picture(page, 'results');
  await pictureSheet(page, button(page, 'More actions'), 'results-menu');
  await radio(page, 'Repeated e-mail').click();
  await pictureSheet(page, button(page, 'Add time for Sam Kowalski'), 'results-add-time');
  await picture(page, 'results-filtered');

  await rowOf(page, LONG_NAME).click();
  await expect(questionBlock(page, 1)).toBeVisible();
  await picture(page, 'attempt');
  for (const number of [1, 3, 4]) await pictureQuestion(page, number, `attempt-answer-${number}`);
  await pictureSheet(page, button(page, 'Give a score, question 4'), 'attempt-score');
  await pictureSheet(page, button(page, 'Correct the key, question 1'), 'attempt-key');
  await chooseFromMenu(page, 'Invite again');
  await button(page, 'Make a new link').click();
  await expect(button(page, 'Open in mail')).toBeVisible();
  await picture(page, 'invites-message');
});

test('invites', async ({ newPhone }) => {
  const recruiter = await newRecruiter();
  const assessment = await newAssessment(recruiter, { mode: 'invite' });
  const page = await newPhone({ account: recruiter });
  await page.goto(`/assessments/${assessment.id}/invites`);
  await expect(button(page, 'Invite people')).toBeVisible();
  await picture(page, 'invites-empty');
  await button(page, 'Invite people').click();
  await field(page, 'People').fill(`${LONG_NAME} <max@example.test>; sam@example.test\nLuis luis@example`);
  await picture(page, 'invites-paste');
  const { token } = await newInvite(recruiter, assessment, { email: 'amara@example.test', extraMinutes: 10 });
  await (await startGuest(token)).submit();
  await button(page, 'Invite 2 people').click();
  await button(page, 'Close').click();
  await pictureSheet(page, rowOf(page, LONG_NAME), 'invites-menu');
  await picture(page, 'invites');
});

test('loading and failed', async ({ newPhone }) => {
  const recruiter = await newRecruiter();
  const { id } = await newAssessment(recruiter);
  const page = await newPhone({ account: recruiter });
  const paths = {
    assessments: '/assessments',
    results: `/assessments/${id}`,
    invites: `/assessments/${id}/invites`,
    attempt: `/attempts/${id}`,
    wizard: `/wizard?assessmentId=${id}`,
    'wizard-preview': `/preview?assessmentId=${id}`,
  };
  for (const [name, path] of Object.entries(paths)) await pictureLoadingAndFailed(page, path, name);
});
