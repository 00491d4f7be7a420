import { addBulkApplicants } from '../bench/support/bulkApplicants.js';
import { newRecruiter } from '../dev/testing/accounts.js';
import { newJob } from '../dev/testing/jobs.js';
import { applicantFor, moveStage } from '../dev/testing/pipeline.js';
import { newSlot } from '../dev/testing/slots.js';
import { button, expect, field, shown, tab, test } from './support/fixtures.js';
import { applicantCards, choose } from './support/recruiter.js';

let recruiter, job, luis;

test.beforeAll(async () => {
  recruiter = await newRecruiter();
  job = await newJob(recruiter);
  const apply = (posting, name, skills, years) =>
    applicantFor(posting, { name, profile: { skills, experience_years: years } });
  luis = await apply(job, 'Luis Ferreira', ['React', 'CSS', 'GraphQL'], 8);
  await apply(job, 'Omar Haddad', ['CSS'], 1);
  await apply(await newJob(recruiter, { title: 'Support Lead' }), 'Mei Tanaka', ['Kubernetes'], 4);
  await moveStage(recruiter, luis.applicationId, 'Reviewed');
});

const expectListed = (page, ...names) =>
  expect(applicantCards(page)).toHaveText(names.map((name) => new RegExp(name)));

test("each of the dashboard's figures opens the list behind it", async ({ newPhone }) => {
  const page = await newPhone({ account: recruiter });
  await page.goto('/dashboard');
  await button(page, 'Pending: 2 applicants').click();
  await expectListed(page, 'Mei', 'Omar');
  await field(page, 'Name or skill').fill('k8s');
  await expectListed(page, 'Mei');

  await tab(page, 'Home').click();
  await shown(page, '2 applicants').click();
  await expectListed(page, 'Omar', 'Luis');
  await expect(field(page, 'Name or skill')).toHaveValue('');
});

test('filters add up, outlast a reload, and can be cleared', async ({ newPhone }) => {
  const page = await newPhone({ account: recruiter });
  await page.goto('/pool');
  await button(page, 'Years: any').click();
  await choose(page, '3+ years');
  await expectListed(page, 'Mei', 'Luis');
  await button(page, 'Skills: any').click();
  await field(page, 'Add a skill').fill('reactjs');
  await button(page, 'Show applicants').click();
  await expectListed(page, 'Luis');

  await page.reload();
  await button(page, 'Status: any').click();
  await choose(page, 'Pending');
  await button(page, 'Clear filters').click();
  await expectListed(page, 'Mei', 'Omar', 'Luis');
});

test('Rank with AI asks for a job, can be retried, and orders by fit with a reason each', async ({
  newPhone,
}) => {
  const page = await newPhone({ account: recruiter });
  await page.route('**/functions/v1/ranking', (route) => route.abort(), { times: 1 });
  await page.goto('/pool');
  await button(page, 'Rank with AI').click();
  await choose(page, job.title);
  await expect(shown(page, 'Analysis unavailable, retry')).toBeVisible();
  await expectListed(page, 'Omar', 'Luis');

  await button(page, 'Retry').click();
  await expectListed(page, 'Luis.*All 3 skills', 'Omar.*no React or GraphQL found');
  await expect(shown(page, 'Ranked by the built-in engine')).toBeVisible();

  await applicantCards(page).first().click();
  await expect(shown(page, /^Fit \d+$/)).toBeVisible();
  await button(page, 'Back').click();
  await tab(page, 'Newest').click();
  await expectListed(page, 'Omar', 'Luis');
});

test("today's interviews are those of the viewer's own day", async ({ newPhone }) => {
  const day = `${new Date().getFullYear() + 1}-01-15`;
  await newSlot(recruiter, luis.applicationId, { startsAt: `${day}T23:30:00Z` });
  async function dashboardIn(timezoneId) {
    const session = { ...recruiter.session, expires_at: Date.parse(`${day}T23:00:00Z`) / 1000 };
    const page = await newPhone({ account: { session }, timezoneId });
    await page.clock.setFixedTime(`${day}T15:00:00Z`);
    await page.goto('/dashboard');
    return page;
  }
  const [inNewYork, inBerlin] = await Promise.all(['America/New_York', 'Europe/Berlin'].map(dashboardIn));

  await expect(inNewYork.getByRole('button', { name: /18:30 Luis Ferreira/ })).toBeVisible();
  await expect(shown(inNewYork, 'Times in EST')).toBeVisible();
  await expect(shown(inBerlin, 'No interviews today')).toBeVisible();
});

test('scrolling the pool brings the next page', async ({ newPhone }) => {
  const busy = await newRecruiter();
  await addBulkApplicants(busy, { count: 25, resumeLines: 1 });
  const page = await newPhone({ account: busy });
  await page.goto('/pool');

  // The list unmounts rows that are far above the viewport.
  const seenTexts = new Set();
  await expect(async () => {
    for (const text of await applicantCards(page).allTextContents()) seenTexts.add(text);
    await applicantCards(page).last().scrollIntoViewIfNeeded();
    expect(seenTexts.size).toBe(25);
  }).toPass();
  const mountedTexts = await applicantCards(page).allTextContents();
  expect(mountedTexts).toEqual([...new Set(mountedTexts)]);
  await expect(applicantCards(page).last()).toContainText('Zabrowski');
});
