import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import { newRecruiter } from '../dev/testing/accounts.js';
import { newAssessment } from '../dev/testing/assessments.js';
import { openLink, startGuest } from '../dev/testing/guests.js';
import { button, expect, field, shown, tab, test } from './support/fixtures.js';
import { chooseFromMenu, questionBlock, radio, readyLink, rowOf } from './support/wizard.js';

async function recruiterWith(newPhone, fields) {
  const recruiter = await newRecruiter();
  return { assessment: await newAssessment(recruiter, fields), page: await newPhone({ account: recruiter }) };
}

async function downloadedRows(page, press) {
  const [download] = await Promise.all([page.waitForEvent('download'), press()]);
  return Papa.parse(await readFile(await download.path(), 'utf8'), { header: true }).data;
}

test('a pasted list becomes invites, each with a link, extra time, revoking and a second try', async ({
  newPhone,
}) => {
  const { assessment, page } = await recruiterWith(newPhone, { mode: 'invite' });
  await page.goto(`/assessments/${assessment.id}/invites`);
  await button(page, 'Invite people').click();
  await field(page, 'People').fill(
    'Mei Tanaka <MEI@example.test>; sam@example.test,\nmei@example.test\nLuis luis@example',
  );
  await button(page, 'Invite 2 people').click();
  await expect(field(page, 'People')).toHaveValue('Luis luis@example');
  await field(page, 'People').fill('Luis luis@example.test');
  await button(page, 'Invite 1 person').click();
  const [, token] = /\/a\/(\w+)/.exec(await shown(page, 'Hello Luis,').textContent());
  await startGuest(token, { name: 'Luis Ferreira' });
  await button(page, 'Close').click();

  await rowOf(page, 'Mei Tanaka').click();
  await button(page, 'Give extra time').click();
  await radio(page, '15 min').click();
  await button(page, 'Save').click();
  await expect(rowOf(page, 'Mei Tanaka')).toContainText('15 min extra');
  await expect(rowOf(page, 'Luis Ferreira')).toContainText('Started');

  await rowOf(page, 'sam@').click();
  await button(page, 'Revoke').click();
  await button(page, 'Revoke invite').click();
  await rowOf(page, 'Expired').click();
  await button(page, 'Invite again').click();
  await button(page, 'Make a new link').click();
  await expect(button(page, 'Open in mail')).toBeVisible();
  await button(page, 'Close').click();

  const rows = await downloadedRows(page, () => button(page, 'Export links as CSV').click());
  expect(rows.map((row) => row.Status)).toEqual(['Sent', 'Expired', 'Started', 'Sent']);
  expect(await openLink(rows[0].Link.split('/a/')[1])).toMatchObject({
    name: 'Mei Tanaka',
    timeLimitMin: 45,
  });
});

test('results flag repeats, add time, rescore a corrected key, take a late answer and export', async ({
  newPhone,
}) => {
  const { assessment, page } = await recruiterWith(newPhone);
  const email = 'twice@example.test';
  const done = await startGuest(assessment.token, { name: '=HYPERLINK("x")', email });
  await done.submit([
    { questionId: 'choice', value: '0' },
    { questionId: 'written', value: 'Half a thought' },
  ]);
  await done.answer('written', 'The whole thought');
  const running = await startGuest(assessment.token, { name: 'Sam Kowalski', email });

  await page.goto(`/assessments/${assessment.id}`);
  await expect(radio(page, 'Repeated e-mail · 2')).toBeVisible();
  await radio(page, 'In progress · 1').click();
  await expect(rowOf(page, 'HYPERLINK')).toBeHidden();
  await button(page, 'Add time for Sam Kowalski').click();
  await button(page, 'Add time').click();
  await expect(rowOf(page, 'Sam Kowalski')).toContainText(/0 of 4 · (40|39) min left/);
  expect(new Date((await running.save()).deadline) - new Date(running.deadline)).toBe(600_000);

  await radio(page, 'To review · 1').click();
  await rowOf(page, '1 late answer').click();
  await expect(questionBlock(page, 1)).toContainText('0 / 2');
  await button(page, 'Correct the key, question 1').click();
  await radio(page, '301').click();
  await button(page, 'Save and rescore').click();
  await expect(questionBlock(page, 1)).toContainText('2 / 2');

  await expect(questionBlock(page, 3)).toContainText(/Half a thought.*not counted.*The whole thought/s);
  await button(page, 'Decline').click();
  await expect(questionBlock(page, 3)).toContainText('declined');
  await button(page, 'Accept').click();
  await button(page, 'Count it').click();
  await expect(questionBlock(page, 3)).toContainText(/The whole thought.*You accepted a late answer/s);
  await expect(questionBlock(page, 3)).not.toContainText('Half a thought');

  await button(page, 'Back').click();
  expect(await downloadedRows(page, () => chooseFromMenu(page, 'Export results as CSV'))).toMatchObject([
    { Name: `'=HYPERLINK("x")`, Status: 'Submitted', 'Attempts with this e-mail': '2' },
    { Name: 'Sam Kowalski', Status: 'In progress', 'Score (%)': '' },
  ]);
});

test('a link is revoked, and the assessment closed early and reopened', async ({ newPhone }) => {
  const { assessment, page } = await recruiterWith(newPhone);
  await page.goto(`/assessments/${assessment.id}`);
  await chooseFromMenu(page, 'Revoke the link');
  await button(page, 'Revoke link').click();
  await expect(shown(page, assessment.token)).toBeHidden();
  const token = (await readyLink(page)).split('/a/')[1];
  expect(await openLink(assessment.token)).toMatchObject({ state: 'revoked' });

  await chooseFromMenu(page, 'Close early');
  await button(page, 'Close now').click();
  await button(page, 'Reopen').click();
  expect(await openLink(token)).toMatchObject({ state: 'closed' });
  await button(page, 'Save changes').click();
  await expect(button(page, 'Copy link')).toBeVisible();
  expect(await openLink(token)).toMatchObject({ state: 'ready' });
});

test('a typed invite list survives a reload', async ({ newPhone }) => {
  const { assessment, page } = await recruiterWith(newPhone, { mode: 'invite' });
  await page.goto(`/assessments/${assessment.id}/invites`);
  await button(page, 'Invite people').click();
  await field(page, 'People').fill('mei@example.test');

  await page.reload();
  await button(page, 'Invite people').click();

  await expect(field(page, 'People')).toHaveValue('mei@example.test');
});

test('after a reload into Results, its tab returns to the assessment list', async ({ newPhone }) => {
  const { assessment, page } = await recruiterWith(newPhone);
  await page.goto(`/assessments/${assessment.id}`);
  await expect(button(page, 'Copy link')).toBeVisible();

  await tab(page, 'Assessments').click();

  await expect(page).toHaveURL('/assessments');
});
