import { newRecruiter } from '../../dev/testing/accounts.js';
import { newJob } from '../../dev/testing/jobs.js';
import { applicantFor } from '../../dev/testing/pipeline.js';
import { button, expect } from './fixtures.js';

export async function anApplication(fields, jobColumns) {
  const recruiter = await newRecruiter();
  const job = await newJob(recruiter, jobColumns);
  const candidate = await applicantFor(job, fields);
  return { recruiter, job, candidate, id: candidate.applicationId };
}

export const applicantCards = (page) => page.getByTestId('applicant').filter({ visible: true });

export const choose = (page, name) => page.getByRole('radio', { name }).click();

export const expectStage = (page, stage) => expect(page.getByTestId('standing')).toContainText(stage);

/** On Candidate Detail, opens the step that asks for interview questions or an assessment. */
export async function beginMoveForward(page) {
  await button(page, 'Move stage').click();
  await button(page, 'Continue').click();
}

/** On Candidate Detail, makes a move that needs no further choice. */
export async function moveTo(page, stage) {
  await button(page, 'Move stage').click();
  await choose(page, stage);
  await button(page, `Move to ${stage}`).click();
}
