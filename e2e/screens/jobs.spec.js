import { randomUUID } from 'node:crypto';
import { newRecruiter } from '../../dev/testing/accounts.js';
import { applyTo, newApplicant } from '../../dev/testing/candidates.js';
import { jobLines, pdfOf } from '../../dev/testing/documents.js';
import { newJob, uniqueWord } from '../../dev/testing/jobs.js';
import { chooseFile } from '../support/files.js';
import { button, expect, field, shown, tab, test } from '../support/fixtures.js';
import { LONG_NAME, LONG_TITLE, THIRTY_SKILLS } from '../support/longContent.js';
import { picture, pictureLoadingAndFailed } from '../support/pictures.js';

async function postJobs() {
  const tag = uniqueWord();
  const description = `We make booking software for clinics.\n\nWhat you will do\n- Build the screens that receptionists use all day\n- Keep them quick\n\nReference ${tag}`;
  const [recruiter, candidate] = await Promise.all([newRecruiter(), newApplicant({ resume: false })]);
  const long = {
    title: LONG_TITLE,
    skills: THIRTY_SKILLS,
    location: LONG_NAME,
    remote: true,
    currency: 'CHF',
  };
  const hourly = { title: 'Web Engineer', salary_min: 32.5, salary_max: 41, salary_period: 'hour' };
  const jobs = [];
  for (const job of [long, hourly, {}]) jobs.push(await newJob(recruiter, { description, ...job }));
  await applyTo(candidate, jobs[1].id);
  return { recruiter, candidate, tag, longJob: jobs[0] };
}

test('searching for jobs', async ({ newPhone }) => {
  const { candidate, tag, longJob } = await postJobs();
  const page = await newPhone({ account: candidate });
  await pictureLoadingAndFailed(page, `/jobs/${longJob.id}`, 'job-detail');
  await pictureLoadingAndFailed(page, '/jobs', 'job-search');
  await field(page, 'Search jobs').fill(`${tag} astronaut`);
  await expect(button(page, 'Show all jobs')).toBeVisible();
  await picture(page, 'job-search-empty');
  await field(page, 'Search jobs').fill(tag);
  await button(page, 'All filters').click();
  await field(page, 'Minimum salary').fill('50k');
  await picture(page, 'job-search-filters');
  await button(page, 'Show jobs').click();
  await expect(shown(page, '3 open jobs')).toBeVisible();
  await picture(page, 'job-search');

  await page.getByRole('button', { name: /^Frontend Developer/ }).click();
  await expect(shown(page, 'About the job')).toBeVisible();
  await picture(page, 'job-detail');
  await page.goto(`/jobs/${longJob.id}`);
  await expect(shown(page, 'About the job')).toBeVisible();
  await picture(page, 'job-detail-long');
  await page.goto(`/jobs/${randomUUID()}`);
  await expect(button(page, 'Browse jobs')).toBeVisible();
  await picture(page, 'job-detail-gone');
});

test("the recruiter's jobs", async ({ newPhone }) => {
  const { recruiter, longJob } = await postJobs();
  const page = await newPhone({ account: recruiter });
  await pictureLoadingAndFailed(page, `/postings/edit?jobId=${longJob.id}`, 'job-editor');
  await pictureLoadingAndFailed(page, '/postings', 'postings');
  await tab(page, 'Drafts').click();
  await expect(button(page, 'Post a job')).toBeVisible();
  await picture(page, 'postings-empty');
  await tab(page, 'Open · 3').click();
  await expect(shown(page, '1 applicant')).toBeVisible();
  await picture(page, 'postings');
  await button(page, `Close ${LONG_TITLE}`).click();
  await picture(page, 'postings-closing');
  await button(page, 'Not now').click();
  await button(page, `Edit ${LONG_TITLE}`).click();
  await expect(button(page, 'Save changes')).toBeVisible();
  await picture(page, 'job-editor-long');
});

test('writing a job', async ({ newPhone }) => {
  const page = await newPhone({ account: await newRecruiter() });
  await page.goto('/postings/edit');
  await field(page, 'Add a skill').fill('cust');
  await picture(page, 'job-editor');
  await field(page, 'Add a skill').clear();
  await tab(page, 'Upload JD').click();
  await picture(page, 'job-editor-upload');
  await chooseFile(page, button(page, 'Choose a file'), 'data-analyst.pdf', await pdfOf(jobLines()));
  await expect(shown(page, /fields filled/)).toBeVisible();
  await picture(page, 'job-editor-uploaded');
  await field(page, 'Maximum salary').fill('42k');
  await field(page, 'Description').fill('In my own words.');
  await button(page, 'Publish').click();
  await picture(page, 'job-editor-refused');
  await page.reload();
  await tab(page, 'AI Draft').click();
  await field(page, 'Key points').fill('Own the weekly figures\nSQL and Python');
  await picture(page, 'job-editor-draft');
  await button(page, 'Write the draft').click();
  await expect(button(page, 'Keep mine')).toBeVisible();
  await picture(page, 'job-editor-replacing');
});
