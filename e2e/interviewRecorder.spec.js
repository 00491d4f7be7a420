import { newApplication, requestInterview } from '../dev/testing/candidates.js';
import { sql } from '../dev/testing/database.js';
import { openInterview, passCameraCheck, recordAnswer } from './support/candidate.js';
import { button, expect, shown, test } from './support/fixtures.js';
import { cutOffServer, untilSaved } from './support/savedReads.js';

const answersTo = ({ id }) =>
  sql(
    `select question_index, was_interrupted from video_responses
     join storage.objects on bucket_id = 'videos' and name = media_key
     where request_id = $1 order by question_index`,
    [id],
  );

async function invited(newPhone, fields) {
  const { candidate, application } = await newApplication();
  const request = await requestInterview(application.id, fields);
  return { candidate, request, page: await newPhone({ account: candidate }) };
}

test('check 11: an answer recorded offline is queued, and uploads on reconnect', async ({ newPhone }) => {
  const { page, request } = await invited(newPhone);
  await page.goto('/home');
  await openInterview(page);

  await page.context().setOffline(true);
  await recordAnswer(page);
  await expect(shown(page, 'Answer 1: Uploading…')).toBeVisible();
  await expect(shown(page, request.questions[1])).toBeVisible();
  expect(await answersTo(request)).toEqual([]);

  await page.context().setOffline(false);
  await expect(shown(page, 'Uploading…')).toBeHidden();
  expect(await answersTo(request)).toEqual([{ question_index: 0, was_interrupted: false }]);
});

test('a late interview goes on offline after a restart, and is submitted when all has arrived', async ({
  newPhone,
}) => {
  const { page, request } = await invited(newPhone, { dueAt: new Date(Date.now() - 60_000) });
  await page.goto('/home');
  await openInterview(page);
  await untilSaved(page, request.questions[0]);
  const reconnect = await cutOffServer(page);
  await recordAnswer(page);
  await expect(shown(page, request.questions[1])).toBeVisible();

  await page.reload();
  await expect(shown(page, '1 of 2 answered')).toBeVisible();
  await passCameraCheck(page);
  await recordAnswer(page);
  await button(page, 'Submit interview').click();
  await expect(shown(page, 'Uploading…')).toHaveCount(3);
  await expect(shown(page, 'Interview submitted')).toBeHidden();

  await reconnect();
  await expect(shown(page, 'Interview submitted')).toBeVisible();
  await expect(shown(page, 'marked late')).toBeVisible();
  expect(await answersTo(request)).toHaveLength(2);
  await button(page, 'Done').click();
  await expect(shown(page, 'No invitations yet. Browse jobs.')).toBeVisible();
});

test('neither a restart nor a second phone grants more thinking time or takes', async ({ newPhone }) => {
  const { page, request, candidate } = await invited(newPhone, { questions: ['Why us?'] });
  const restart = () => page.reload().then(() => passCameraCheck(page));
  await page.clock.install();
  await page.goto('/home');
  await openInterview(page);
  await expect(page.getByRole('timer')).toContainText('s to think');
  await page.clock.fastForward(30_000);
  await expect(button(page, 'Stop')).toBeEnabled();

  await restart();
  await expect(shown(page, 'You have 2 takes left')).toBeVisible();
  await button(page, 'Record again').click();
  await expect(page.getByRole('timer')).toContainText(/Get ready|Recording/);
  await page.clock.fastForward(3000);
  await expect(button(page, 'Stop')).toBeEnabled();
  await page.clock.fastForward(180_000);
  await expect(shown(page, '3:00 · 1 retake left')).toBeVisible();

  await button(page, 'Retake').click();
  await button(page, 'Start retake').click();
  await expect(page.getByRole('timer')).toBeVisible();
  await page.clock.fastForward(3000);
  await button(page, 'Stop').click();
  await expect(shown(page, 'No retakes left')).toBeVisible();
  await restart();
  await expect(shown(page, 'No retakes left')).toBeVisible();
  await expect(button(page, 'Retake')).toBeHidden();

  const takes = () =>
    sql('select started, finished from interview_takes where request_id = $1', [request.id]);
  await expect.poll(takes).toEqual([{ started: 3, finished: 2 }]);
  const otherPhone = await newPhone({ account: candidate });
  await otherPhone.goto(`/interviews/${request.id}`);
  await passCameraCheck(otherPhone);
  await expect(shown(otherPhone, 'You have no takes left')).toBeVisible();

  await button(page, 'Use this answer').click();
  await expect(shown(page, 'Uploaded')).toBeVisible();
  expect(await answersTo(request)).toEqual([{ question_index: 0, was_interrupted: true }]);
});
