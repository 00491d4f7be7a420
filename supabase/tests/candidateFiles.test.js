import { publicClient } from '../../dev/localSupabase.js';
import { newRecruiter } from '../../dev/testing/accounts.js';
import { must } from '../../dev/testing/calls.js';
import {
  answerQuestion,
  fillProfile,
  giveIntro,
  giveResume,
  newApplicant,
  newApplication,
  requestInterview,
} from '../../dev/testing/candidates.js';
import { sql } from '../../dev/testing/database.js';

const anonymous = { client: publicClient() };
const BYTES = new Uint8Array([1, 2, 3]);

const canSign = async ({ client }, [bucket, key]) =>
  !(await client.storage.from(bucket).createSignedUrl(key, 60)).error;
const readable = (person, files) => Promise.all(files.map((file) => canSign(person, file)));
const call = ({ client }, name, args) => must(client.rpc(name, args));
const profileOf = ({ client }) => must(client.from('candidate_profiles').select().single());

let candidate, recruiter, other, otherRecruiter, sent;
beforeAll(async () => {
  let application;
  [{ candidate, recruiter, application }, other, otherRecruiter] = await Promise.all([
    newApplication(),
    newApplicant(),
    newRecruiter(),
  ]);
  const answerKey = await answerQuestion(candidate, (await requestInterview(application.id)).id, 0);
  sent = [
    ['resumes', candidate.resumeKey],
    ['videos', candidate.introVideoKey],
    ['videos', answerKey],
  ];
});

test('only its owner reads or edits a profile', async () => {
  for (const { client } of [other, recruiter, anonymous]) {
    const { data } = await client.from('candidate_profiles').select().eq('user_id', candidate.id);
    expect(data ?? []).toEqual([]);
    await client.from('candidate_profiles').update({ headline: 'Changed' }).eq('user_id', candidate.id);
  }
  expect(await profileOf(candidate)).toMatchObject({ headline: 'Frontend developer' });
});

test.each([
  { headline: 'x'.repeat(121) },
  { experience_years: -1 },
  { experience_years: 'NaN' },
  { skills: [' '] },
  { skills: Array.from({ length: 31 }, (_, index) => `Skill ${index}`) },
])('a profile outside the limits is refused: case %#', async (columns) => {
  await expect(fillProfile(candidate, columns)).rejects.toMatchObject({ status: 400 });
});

test('files are read by their owner and the recruiter they were sent to, and by nobody else', async () => {
  for (const person of [candidate, recruiter])
    expect(await readable(person, sent)).toEqual([true, true, true]);
  for (const person of [other, otherRecruiter, anonymous]) {
    expect(await readable(person, sent)).toEqual([false, false, false]);
    expect((await person.client.storage.from('resumes').download(candidate.resumeKey)).data).toBeNull();
  }
});

test("nobody attaches another's file, or writes their own feedback", async () => {
  const missing = { code: 'file_missing', status: 404 };
  await expect(
    call(other, 'save_resume', { p_key: candidate.resumeKey, p_name: 'cv.pdf' }),
  ).rejects.toMatchObject(missing);
  await expect(
    call(other, 'save_intro_video', { p_key: candidate.introVideoKey, p_duration_sec: 4 }),
  ).rejects.toMatchObject(missing);
  for (const columns of [
    { resume_key: candidate.resumeKey },
    { intro_video_key: candidate.introVideoKey },
    { resume_feedback: { score: 100 } },
  ]) {
    await expect(fillProfile(other, columns)).rejects.toMatchObject({ status: 403 });
  }
});

test('uploads go only into a candidate’s own folder, in the bucket’s types, and never over a file', async () => {
  const upload = ({ client }, key, options) =>
    must(client.storage.from('resumes').upload(key, BYTES, { contentType: 'application/pdf', ...options }));
  await expect(upload(other, `${other.id}/mine.pdf`)).resolves.toBeTruthy();
  await expect(upload(other, `${candidate.id}/theirs.pdf`)).rejects.toThrow();
  await expect(upload(recruiter, `${recruiter.id}/mine.pdf`)).rejects.toThrow();
  await expect(upload(other, `${other.id}/page.html`, { contentType: 'text/html' })).rejects.toThrow();
  await expect(upload(candidate, candidate.resumeKey, { upsert: true })).rejects.toThrow();
});

test('an intro video lasts at most 90 seconds', async () => {
  await expect(giveIntro(other, { durationSec: 90.1 })).rejects.toMatchObject({ code: 'bad_duration' });
});

test('an application keeps the files it was sent with, and the recruiter cannot read their replacements', async () => {
  const newer = [
    ['resumes', await giveResume(candidate)],
    ['videos', await giveIntro(candidate)],
  ];
  for (const [bucket, key] of sent) await candidate.client.storage.from(bucket).remove([key]);
  expect(await readable(recruiter, [...sent, ...newer])).toEqual([true, true, true, false, false]);

  await call(candidate, 'save_intro_video', { p_key: candidate.introVideoKey, p_duration_sec: 4 });
  expect(await profileOf(candidate)).toMatchObject({ intro_video_key: newer[1][1] });
});

test('a deletion request hides the files from the recruiter at once', async () => {
  await sql('update users set deletion_requested_at = now() where id = $1', [candidate.id]);
  expect(await readable(recruiter, sent)).toEqual([false, false, false]);
});
