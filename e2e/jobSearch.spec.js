import { newCandidate, newRecruiter } from '../dev/testing/accounts.js';
import { applyTo, newApplicant } from '../dev/testing/candidates.js';
import { newJob, uniqueWord } from '../dev/testing/jobs.js';
import { button, expect, field, shown, test } from './support/fixtures.js';
import { cutOffServer, untilSaved } from './support/savedReads.js';

const card = (page, title) => page.getByRole('button', { name: new RegExp(`^${title} `) });

/** Posts `jobs` and searches for their employer, which leaves other tests' jobs out. */
async function searchAmong(jobs, page) {
  const recruiter = await newRecruiter({ employerName: uniqueWord() });
  const posted = [];
  for (const job of jobs) posted.push(await newJob(recruiter, job));
  await page.goto('/jobs');
  await Promise.all([
    page.waitForResponse((response) => response.request().postData()?.includes(recruiter.employer_name)),
    field(page, 'Search jobs').fill(recruiter.employer_name),
  ]);
  await expect(page.getByRole('status').filter({ hasText: /open job/ })).toHaveText(
    new RegExp(`^(${jobs.length}${jobs.length > 20 ? '|20\\+' : ''}) open`),
  );
  return posted;
}

test('check 3: a minimum salary of 50k leaves only the 90k job', async ({ newPhone }) => {
  const page = await newPhone({ account: await newCandidate() });
  await searchAmong(
    [
      { title: 'Junior Clerk', salary_min: 40_000, salary_max: 40_000 },
      { title: 'Head Clerk', salary_min: 90_000, salary_max: 90_000 },
    ],
    page,
  );
  await expect(card(page, 'Junior Clerk')).toBeVisible();
  await button(page, 'Salary').click();
  await field(page, 'Minimum salary').fill('fifty');
  await button(page, 'Show jobs').click();
  await expect(shown(page, 'Enter an amount like 50,000 or 50k.')).toBeVisible();
  await field(page, 'Minimum salary').fill('50k');
  await button(page, 'Show jobs').click();

  await expect(button(page, 'Salary: From 50k')).toBeVisible();
  await expect(card(page, 'Junior Clerk')).toBeHidden();
  await expect(card(page, 'Head Clerk')).toContainText('€90k');
});

test("the device's location becomes a city, and typing works when it is denied", async ({ newPhone }) => {
  const page = await newPhone({
    account: await newCandidate(),
    geolocation: { latitude: 47.39, longitude: 8.5 },
  });
  await searchAmong(
    [
      { title: 'Teller', location: 'Zurich' },
      { title: 'Baker', location: 'Málaga' },
    ],
    page,
  );
  await button(page, 'Location').click();
  await button(page, 'Use my location').click();
  await expect(shown(page, 'Location is blocked')).toBeVisible();
  await field(page, 'City or region').fill('malaga');
  await button(page, 'Show jobs').click();
  await expect(card(page, 'Teller')).toBeHidden();
  await expect(card(page, 'Baker')).toBeVisible();

  await page.context().grantPermissions(['geolocation']);
  await button(page, 'All filters').click();
  await button(page, 'Use my location').click();
  await expect(field(page, 'City or region')).toHaveValue('Zürich');
  await button(page, 'Show jobs').click();
  await expect(card(page, 'Teller')).toBeVisible();
  await expect(card(page, 'Baker')).toBeHidden();
});

test('scrolling brings the next page', async ({ newPhone }) => {
  const page = await newPhone({ account: await newCandidate() });
  await searchAmong(
    Array.from({ length: 22 }, (_, index) => ({ title: `Porter ${index}` })),
    page,
  );
  await card(page, 'Porter 21').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(card(page, 'Porter 0')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
});

test('jobs already seen stay readable after a restart with no connection', async ({ newPhone }) => {
  const account = await newApplicant({ resume: false });
  const page = await newPhone({ account });
  const [, unopened] = await searchAmong([{ title: 'Opened' }, { title: 'Unopened' }], page);
  await applyTo(account, unopened.id);
  await page.reload();
  await expect(card(page, 'Unopened')).toContainText('Applied');
  await expect(card(page, 'Opened').getByLabel(/which you have/)).toHaveText(['React', 'CSS']);
  await card(page, 'Opened').click();
  await untilSaved(page, 'booking screens');

  await cutOffServer(page);
  await page.reload();
  await expect(shown(page, 'You are offline')).toBeVisible();
  await expect(shown(page, 'Build the booking screens')).toBeVisible();
  await page.goto('/jobs');
  await expect(shown(page, /Showing jobs from/)).toBeVisible();
  await card(page, 'Unopened').click();
  await expect(shown(page, 'You have 2 of 3')).toBeVisible();
  await expect(shown(page, 'Already applied')).toBeVisible();

  await expect(shown(page, 'Check your connection')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(shown(page, 'Build the booking screens')).toBeVisible();
});
