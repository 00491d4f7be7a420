import { newCandidate, newRecruiter } from '../dev/testing/accounts.js';
import { newApplicant } from '../dev/testing/candidates.js';
import { sql } from '../dev/testing/database.js';
import { newJob } from '../dev/testing/jobs.js';
import { recordIntro } from './support/candidate.js';
import { button, expect, shown, tab, test } from './support/fixtures.js';
import { cutOffServer } from './support/savedReads.js';

const applicationsTo = (job) =>
  sql(
    `select application.intro_video_key = profile.intro_video_key as has_intro, file.id is not null as has_file
     from applications application
     join candidate_profiles profile on profile.user_id = application.candidate_id
     left join storage.objects file on file.bucket_id = 'videos' and file.name = application.intro_video_key
     where job_id = $1`,
    [job.id],
  );

async function openJob(newPhone, account, job) {
  const page = await newPhone({ account });
  await page.goto(`/jobs/${job.id}`);
  await expect(button(page, 'Apply')).toBeVisible();
  return page;
}

test('check 1: with no intro video, Apply opens the recorder and saving applies', async ({ newPhone }) => {
  const job = await newJob(await newRecruiter());
  const page = await openJob(newPhone, await newCandidate(), job);

  await button(page, 'Apply').click();
  await expect(shown(page, 'Record an intro to apply')).toBeVisible();
  expect(await applicationsTo(job)).toEqual([]);
  await recordIntro(page);

  await button(page, 'View application').click();
  expect(await applicationsTo(job)).toEqual([{ has_intro: true, has_file: true }]);
  const video = page.getByRole('group', { name: 'Intro video' }).locator('video');
  await expect(video).toHaveJSProperty('videoWidth', 640);
});

test('check 2: a double tap or a second phone shows "Already applied"', async ({ newPhone }) => {
  const [job, candidate] = await Promise.all([newRecruiter().then(newJob), newApplicant()]);
  const [first, second] = await Promise.all([1, 2].map(() => openJob(newPhone, candidate, job)));

  await button(first, 'Apply').dblclick();
  await expect(shown(first, 'Already applied')).toBeVisible();
  await button(second, 'Apply').click();
  await expect(shown(second, 'Already applied')).toBeVisible();
  expect(await applicationsTo(job)).toHaveLength(1);
});

test('an application waits for its video, and says so if the job closes meanwhile', async ({ newPhone }) => {
  const job = await newJob(await newRecruiter());
  const page = await openJob(newPhone, await newCandidate(), job);
  await button(page, 'Apply').click();
  await expect(button(page, 'Record now')).toBeVisible();

  const reconnect = await cutOffServer(page);
  await recordIntro(page);
  await expect(shown(page, 'Uploading…')).toBeVisible();
  await page.goto('/applications');
  await expect(shown(page, job.title)).toBeVisible();
  await expect(shown(page, 'Uploading…')).toBeVisible();

  await sql("update jobs set status = 'closed' where id = $1", [job.id]);
  await reconnect();
  await expect(shown(page, 'This job is no longer taking applications.')).toBeVisible();
  await button(page, 'Discard').click();
  await button(page, 'Discard for good').click();
  await expect(shown(page, job.title)).toBeHidden();
  expect(await applicationsTo(job)).toEqual([]);
  await tab(page, 'Profile').click();
  await expect(shown(page, /^Recorded /)).toBeVisible();
});
