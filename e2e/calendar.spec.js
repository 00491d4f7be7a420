import { readFile } from 'node:fs/promises';
import { newRecruiter } from '../dev/testing/accounts.js';
import { applyTo, newApplicant } from '../dev/testing/candidates.js';
import { newJob } from '../dev/testing/jobs.js';
import { newSlot } from '../dev/testing/slots.js';
import { button, expect, field, shown, test } from './support/fixtures.js';

const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const sheet = (page) => page.getByRole('dialog');

async function newApplication() {
  const [recruiter, candidate] = await Promise.all([newRecruiter(), newApplicant({ resume: false })]);
  const { id } = await applyTo(candidate, (await newJob(recruiter)).id);
  return { recruiter, candidate, schedule: (slot) => newSlot(recruiter, id, slot) };
}

async function exportedCalendar(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Add to calendar').click(),
  ]);
  return readFile(await download.path(), 'utf8');
}

// Europe's clocks go forward on 25 March 2040, two weeks after America's.
test("an interview is scheduled, moved over a clock change and seen in the candidate's zone", async ({
  newPhone,
}) => {
  const { recruiter, candidate } = await newApplication();
  const page = await newPhone({ account: recruiter });
  await page.goto('/calendar?day=2040-03-23');
  await button(page, 'Schedule interview').click();
  await button(page, 'Candidate: Choose a candidate').click();
  await page.getByRole('radio', { name: /Amara Okafor/ }).click();
  await button(page, 'Schedule interview').click();
  await expect(shown(page, 'A live interview needs a place or a meeting link.')).toBeVisible();
  await field(page, 'Place or meeting link').fill('https://meet.example.com/a');
  await field(page, 'Notes').fill('Probe the notice period');
  await button(page, 'Schedule interview').click();
  await expect(sheet(page)).toContainText('is set for Fri 23 Mar 2040, 10:00 CET');
  await button(page, 'Close').click();

  await button(page, 'Reschedule').click();
  await page.getByLabel('Starts').fill('2040-03-26T10:00');
  await button(page, 'Save interview').click();
  await expect(sheet(page)).toContainText('now set for Mon 26 Mar 2040, 10:00 CEST');
  await button(page, 'Close').click();
  expect(await exportedCalendar(page)).toContain('DTSTART:20400326T080000Z');
  await button(page, 'Back').click();
  await expect(radio(page, 'Monday 26 March 2040, has interviews')).toBeVisible();
  await expect(shown(page, 'No interviews on this day.')).toBeVisible();

  const theirs = await newPhone({ account: candidate, timezoneId: 'America/New_York' });
  await theirs.goto('/home');
  await expect(shown(theirs, 'Mon 26 Mar 2040, 04:00 EDT')).toBeVisible();
  await expect(shown(theirs, 'notice period')).toBeHidden();
  const file = await exportedCalendar(theirs);
  expect(file).toContain('DTSTART:20400326T080000Z');
  expect(file).toContain('SUMMARY:Interview with Northwind Labs');
});

test('a clash warns, and an interview is cancelled or marked done', async ({ newPhone }) => {
  const { recruiter, schedule } = await newApplication();
  const { applicationId } = await schedule({ startsAt: '2040-01-10T10:30+01:00' });
  const page = await newPhone({ account: recruiter });
  await page.goto(`/calendar/slot?day=2040-01-10&applicationId=${applicationId}`);
  await radio(page, 'Recorded').click();
  await expect(shown(page, 'Amara Okafor, 10:30–11:15 CET')).toBeVisible();
  await radio(page, '30 min').click();
  await expect(button(page, 'Schedule interview')).toBeVisible();
  await radio(page, '60 min').click();
  await button(page, 'Schedule anyway').click();
  await button(page, 'Close').click();
  await button(page, 'Cancel interview').click();
  await button(page, 'Yes, cancel it').click();
  await expect(sheet(page)).toContainText('is cancelled');

  await page.goto('/calendar?day=2040-01-10');
  await page.getByRole('button', { name: /^10:30/ }).click();
  await button(page, 'Mark as done').click();
  await button(page, 'Yes, it is done').click();
  await expect(button(page, 'Schedule another')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('button', { name: /Amara Okafor/ })).toHaveText([/Cancelled$/, /Done$/]);
});

test('a confirmation cannot be dismissed while its request is in flight', async ({ newPhone }) => {
  const { recruiter, schedule } = await newApplication();
  const slot = await schedule({ startsAt: '2040-01-10T10:30+01:00' });
  const page = await newPhone({ account: recruiter });
  await page.goto(`/calendar/slot?slotId=${slot.id}`);
  const pendingRequest = new Promise((resolve) => page.route('**/rpc/end_slot', resolve));
  await button(page, 'Cancel interview').click();
  await button(page, 'Yes, cancel it').click();
  await expect(button(page, 'Keep it')).toBeDisabled();

  await page.keyboard.press('Escape');
  await (await pendingRequest).continue();

  await expect(sheet(page)).toContainText('is cancelled');
});

test('a day of 25 hours shows its repeated hour, and each zone has its own days', async ({ newPhone }) => {
  const { recruiter, schedule } = await newApplication();
  for (const time of ['00:30', '01:30', '22:30']) await schedule({ startsAt: `2040-10-28T${time}Z` });
  const berlin = await newPhone({ account: recruiter });
  await berlin.goto('/calendar?day=2040-10-28&view=day');
  await expect(berlin.getByRole('button', { name: /Amara Okafor/ })).toHaveText([
    /^02:30 CEST–02:15 CET/,
    /^02:30–03:15 CET/,
    /^23:30–00:15 CET/,
  ]);

  const pacific = await newPhone({ account: recruiter, timezoneId: 'America/Los_Angeles' });
  await pacific.goto('/calendar?day=2040-10-28');
  const rows = pacific.getByRole('button', { name: /Amara Okafor/ });
  await expect(rows).toHaveText([/^15:30/]);
  await radio(pacific, 'Saturday 27 October 2040, has interviews').click();
  await expect(rows).toHaveText([/^17:30/, /^18:30/]);
  await expect(shown(pacific, 'Times are in PDT')).toBeVisible();
});
