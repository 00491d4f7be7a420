import { newCandidate } from '../dev/testing/accounts.js';
import { applyTo, newApplication } from '../dev/testing/candidates.js';
import { newJob } from '../dev/testing/jobs.js';
import { advanceTo } from '../dev/testing/pipeline.js';
import { button, expect, shown, tab, test } from './support/fixtures.js';
import { cutOffServer, untilSaved } from './support/savedReads.js';

test('a new candidate is sent to the jobs', async ({ newPhone }) => {
  const page = await newPhone({ account: await newCandidate() });
  await page.goto('/home');
  await expect(shown(page, 'No invitations yet. Browse jobs.')).toBeVisible();
  await button(page, 'Browse jobs').click();
  await expect(page).toHaveURL('/jobs');
});

test('applications are counted, filtered, and readable offline after a restart', async ({ newPhone }) => {
  const { recruiter, candidate, application } = await newApplication();
  await applyTo(candidate, (await newJob(recruiter, { title: 'Support Lead' })).id);
  await advanceTo(recruiter, application.id, 'Interviewing');
  const page = await newPhone({ account: candidate });
  await page.goto('/home');

  await button(page, '1 Pending').click();
  await expect(shown(page, 'Support Lead')).toBeVisible();
  await expect(shown(page, 'Frontend Developer')).toBeHidden();
  await page.getByRole('radio', { name: 'All' }).click();
  await shown(page, 'Frontend Developer').click();
  const events = [/Video interview requested/, /Interviewing/, /Reviewed/, /Applied/];
  await expect(page.getByRole('listitem')).toHaveText(events);
  await untilSaved(page, 'introVideoKey');

  await cutOffServer(page);
  await page.clock.setSystemTime(Date.now() + 60_000);
  await page.goto('/home');
  await expect(button(page, '1 Interviewing')).toBeVisible();
  await tab(page, 'Applications').click();
  await expect(shown(page, 'You are offline')).toBeVisible();
  await expect(button(page, 'Retry')).toBeVisible();
  await shown(page, 'Frontend Developer').click();
  await expect(page.getByRole('listitem')).toHaveText(events);
});
