import { newRecruiter } from '../dev/testing/accounts.js';
import { must } from '../dev/testing/calls.js';
import { jobLines, pdfOf } from '../dev/testing/documents.js';
import { chooseFile } from './support/files.js';
import { button, expect, field, shown, tab, test } from './support/fixtures.js';

async function openEditor(newPhone) {
  const account = await newRecruiter();
  const page = await newPhone({ account });
  await page.goto('/postings/edit');
  return { page, savedJobs: () => must(account.client.from('jobs').select()) };
}

test('a job is drafted, checked, published, closed and reopened', async ({ newPhone }) => {
  const { page, savedJobs } = await openEditor(newPhone);
  await field(page, 'Title').fill('Support Lead');
  await button(page, 'Save draft').click();
  await button(page, 'Edit Support Lead').click();

  await field(page, 'Minimum salary').fill('58 000');
  await field(page, 'Maximum salary').fill('52k');
  await button(page, 'Publish').click();
  await expect(shown(page, 'Add at least 1 skill to publish.')).toBeVisible();
  await expect(shown(page, 'The maximum must be at least 58,000.')).toBeVisible();
  await field(page, 'Maximum salary').fill('62,500');
  await field(page, 'Add a skill').fill('zendesk\nms excel');
  await field(page, 'Add a skill').fill('Coaching');
  await page.getByRole('radio', { name: 'EUR' }).click();
  await button(page, 'Publish').click();
  await expect(shown(page, /€58k–62.5k/)).toBeVisible();
  expect(await savedJobs()).toMatchObject([{ status: 'open', skills: ['Zendesk', 'Excel', 'Coaching'] }]);

  await button(page, 'Close Support Lead').click();
  await button(page, 'Close job').click();
  await tab(page, 'Closed · 1').click();
  await button(page, 'Reopen Support Lead').click();
  await button(page, 'Reopen job').click();
  await expect(tab(page, 'Open · 1')).toBeVisible();
});

test('typed text survives a failed save and a reload, and makes one job', async ({ newPhone }) => {
  const { page, savedJobs } = await openEditor(newPhone);
  await field(page, 'Title').fill('Night Baker');
  await field(page, 'Description').fill('Ovens on at two.');
  const isSave = (route) => route.request().method() === 'POST';
  await page.route('**/rest/v1/jobs*', (route) =>
    isSave(route) ? route.fetch().then(() => route.abort()) : route.fallback(),
  );
  await button(page, 'Save draft').click();
  await expect(shown(page, /No connection/)).toBeVisible();

  await page.unrouteAll();
  await page.reload();
  await expect(field(page, 'Description')).toHaveValue('Ovens on at two.');
  await button(page, 'Save draft').click();
  await button(page, 'New job').click();
  await expect(field(page, 'Title')).toHaveValue('');
  expect(await savedJobs()).toMatchObject([{ title: 'Night Baker', status: 'draft' }]);
});

test('a save that completes after leaving the editor discards its draft', async ({ newPhone }) => {
  const page = await newPhone({ account: await newRecruiter() });
  await page.goto('/dashboard');
  await button(page, 'Post a job').click();
  await field(page, 'Title').fill('Night Baker');
  const pendingSave = new Promise((resolve) =>
    page.route('**/rest/v1/jobs*', (route) =>
      route.request().method() === 'POST' ? resolve(route) : route.fallback(),
    ),
  );
  await button(page, 'Save draft').click();
  const saveRoute = await pendingSave;

  await button(page, 'Back').click();
  await saveRoute.continue();

  await expect.poll(() => page.evaluate(() => Object.keys(localStorage).join())).not.toContain('job/new');
});

test('check 9: Upload JD fills in the title, skills and description, all editable', async ({ newPhone }) => {
  const { page, savedJobs } = await openEditor(newPhone);
  await tab(page, 'Upload JD').click();
  await chooseFile(page, button(page, 'Choose a file'), 'notes.txt', 'Not a document');
  await expect(page.getByRole('alert')).toContainText(/PDF/);
  await chooseFile(page, button(page, 'Choose a file'), 'analyst.pdf', await pdfOf(jobLines()));

  await expect(field(page, 'Title')).toHaveValue('Senior Data Analyst');
  await expect(field(page, 'Description')).toHaveValue(/join a team of five/);
  await expect(shown(page, 'Read by the built-in engine')).toBeVisible();
  await field(page, 'Title').fill('Lead Data Analyst');
  await button(page, 'Remove Tableau').click();
  await field(page, 'Description').fill('In my own words.');
  await button(page, 'Publish').click();
  await expect(button(page, 'Edit Lead Data Analyst')).toBeVisible();
  const [job] = await savedJobs();
  expect(job).toMatchObject({
    source: 'upload',
    description: 'In my own words.',
    salary_min: 48_000,
    currency: 'GBP',
  });
  expect(job.skills).toEqual(expect.arrayContaining(['SQL', 'Python']));
  expect(job.skills).not.toContain('Tableau');
});

test('AI Draft writes the job from key points, and asks before replacing typed text', async ({
  newPhone,
}) => {
  const { page } = await openEditor(newPhone);
  await field(page, 'Description').fill('My own words.');
  await tab(page, 'AI Draft').click();
  await button(page, 'Write the draft').click();
  await expect(shown(page, 'The title needs 3–120 characters.')).toBeVisible();
  await expect(shown(page, 'Give at least one key point.')).toBeVisible();
  await field(page, 'Title').fill('Support Lead');
  await field(page, 'Key points').fill('Lead a team of six\nZendesk');
  await button(page, 'Write the draft').click();
  await button(page, 'Keep mine').click();
  await expect(button(page, 'Remove Zendesk')).toBeVisible();
  await expect(field(page, 'Description')).toHaveValue('My own words.');

  await button(page, 'Write it again').click();
  await button(page, 'Replace').click();
  await expect(field(page, 'Description')).toHaveValue(/a team of six/);
  await expect(shown(page, 'Written by the built-in engine')).toBeVisible();
});
