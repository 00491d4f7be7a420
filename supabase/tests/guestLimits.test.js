import { newRecruiter } from '../../dev/testing/accounts.js';
import { addSharedLinkStarts, callAs, newAssessment } from '../../dev/testing/assessments.js';
import { sql } from '../../dev/testing/database.js';
import { answerRows, startGuest } from '../../dev/testing/guests.js';
import { toneWav } from '../../dev/testing/sound.js';
import * as limits from '../functions/_shared/rules/guestLimits.js';

let recruiter;
let token;
beforeAll(async () => {
  recruiter = await newRecruiter();
  ({ token } = await newAssessment(recruiter, { mode: 'verified' }));
});

const refusal = (code, words) => ({ code, message: expect.stringContaining(words) });

test('an answer past 50,000 characters is refused alone, and Submit waits for it', async () => {
  const guest = await startGuest(token);
  const full = 'é'.repeat(limits.MAX_ANSWER_CHARS);
  await guest.answer('written', full);
  expect(
    await guest.submit([
      { questionId: 'written', value: `${full}!` },
      { questionId: 'choice', value: '1' },
    ]),
  ).toMatchObject({
    status: 'running',
    results: [{ outcome: 'refused', message: expect.stringContaining('50,000') }, { outcome: 'saved' }],
  });
  expect(await answerRows(guest.attemptId)).toMatchObject([{ value: '1' }, { value: full }]);
});

test('an answer must fit its question', async () => {
  const guest = await startGuest(token);
  const misfits = [
    ['nobody-asked', 'x'],
    ['choice', '99'],
    ['choice', 'B'],
    ['choice', '1,'],
    ['spoken', 'text'],
  ];
  const { results } = await guest.save(misfits.map(([questionId, value]) => ({ questionId, value })));
  results.push(...(await guest.speak('written')).results);
  expect(results).toMatchObject(Array(6).fill({ outcome: 'refused', message: expect.any(String) }));
  expect(await answerRows(guest.attemptId)).toEqual([]);
});

test('audio is held to 3 minutes and 5 MB, and a photo to a JPEG of 2 MB', async () => {
  const guest = await startGuest(token, { identity: 'consented' });
  const refusals = [
    [() => guest.speak('spoken', toneWav(limits.MAX_AUDIO_SEC + 15)), refusal('too_long', '3 minutes')],
    [() => guest.speak('spoken', Buffer.alloc(limits.MAX_AUDIO_BYTES + 1)), refusal('too_large', '5 MB')],
    [() => guest.speak('spoken', toneWav(), { mimeType: 'text/html' }), refusal('bad_file', 'audio')],
    [() => guest.sendPhoto('id', Buffer.alloc(limits.MAX_PHOTO_BYTES + 1)), refusal('too_large', '2 MB')],
    [() => guest.sendPhoto('id', toneWav()), refusal('bad_file', 'JPEG')],
  ];
  for (const [send, expected] of refusals) await expect(send()).rejects.toMatchObject(expected);
  expect(await answerRows(guest.attemptId)).toEqual([]);
  expect((await guest.speak('spoken', toneWav(limits.MAX_AUDIO_SEC))).results).toMatchObject([
    { outcome: 'saved' },
  ]);
});

test.each([
  ['1,000 starts a minute', 999, '0 seconds', refusal('too_many_starts', '1,000')],
  ['10,000 starts in all', 9999, '2 minutes', refusal('link_full', '10,000')],
])('a link takes %s, and its last guest can still repeat Start', async (_, earlier, ago, expected) => {
  const assessment = await newAssessment(recruiter);
  await addSharedLinkStarts(assessment, earlier, ago);
  const { key, attemptId } = await startGuest(assessment.token);
  await expect(startGuest(assessment.token)).rejects.toMatchObject(expected);
  expect(await startGuest(assessment.token, { key })).toMatchObject({ attemptId });
  await sql('delete from assessments where id = $1', [assessment.id]);
});

test('the link that replaces a full one accepts starts', async () => {
  const { id } = await newAssessment(recruiter);
  await addSharedLinkStarts({ id }, 10_000, '2 minutes');

  await callAs(recruiter, 'revoke_shared_link', { id });

  const assessment = await callAs(recruiter, 'read_assessment', { id });
  expect(await startGuest(assessment.token)).toMatchObject({ status: 'running' });
  await sql('delete from assessments where id = $1', [id]);
});

test.each([
  [{ name: ' \t ' }, 'your name'],
  [{ name: 'n'.repeat(limits.MAX_NAME_CHARS + 1) }, '80 characters'],
  [{ email: undefined }, 'e-mail'],
  [{ email: 'amara at example' }, 'e-mail'],
  [{ key: 'guessable' }, 'key'],
])('Start names what is wrong with %j', async (entry, words) => {
  await expect(startGuest(token, entry)).rejects.toMatchObject(refusal('bad_input', words));
});
