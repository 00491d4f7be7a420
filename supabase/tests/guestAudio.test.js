import { localSupabase, publicClient } from '../../dev/localSupabase.js';
import { newRecruiter } from '../../dev/testing/accounts.js';
import { newAssessment } from '../../dev/testing/assessments.js';
import { sql } from '../../dev/testing/database.js';
import {
  answerRows,
  attemptRow,
  continueElsewhere,
  hashOf,
  lateRows,
  startGuest,
} from '../../dev/testing/guests.js';
import { toneWav } from '../../dev/testing/sound.js';

const [firstTake, secondTake] = [toneWav(1, 440), toneWav(1, 660)];

let recruiter;
let token;
let guest;
beforeAll(async () => {
  recruiter = await newRecruiter();
  ({ token } = await newAssessment(recruiter));
});
beforeEach(async () => {
  guest = await startGuest(token);
});

const announcement = (take, revision) => ({
  questionId: 'spoken',
  revision,
  audioHash: hashOf(take),
  durationSec: 1,
});
const keyOf = (take) => `${guest.attemptId}/${hashOf(take)}`;
const storedKeys = async () =>
  (await sql('select name from storage.objects where starts_with(name, $1)', [guest.attemptId])).map(
    ({ name }) => name,
  );

test('a recording sent twice is one file, which only its guest and their recruiter can play', async () => {
  await guest.speak('spoken', firstTake, { revision: 1 });
  await guest.speak('spoken', firstTake, { revision: 1, mimeType: 'Audio/WAV; codecs=1' });
  expect(await storedKeys()).toEqual([keyOf(firstTake)]);

  const { path } = await guest.call('audioLink', { questionId: 'spoken' });
  const played = await fetch(localSupabase().url + path);
  expect(hashOf(Buffer.from(await played.arrayBuffer()))).toBe(hashOf(firstTake));
  await expect((await startGuest(token)).call('audioLink', { questionId: 'spoken' })).rejects.toMatchObject({
    status: 404,
  });

  const sizeFor = async (client) =>
    (await client.storage.from('answer-audio').download(keyOf(firstTake))).data?.size;
  const clients = [recruiter.client, (await newRecruiter()).client, publicClient()];
  expect(await Promise.all(clients.map(sizeFor))).toEqual([firstTake.length, undefined, undefined]);
});

test('the first take stays until the second has arrived, and is then deleted', async () => {
  await guest.speak('spoken', firstTake, { revision: 1 });
  await guest.save([announcement(secondTake, 2)]);
  expect(await answerRows(guest.attemptId)).toMatchObject([{ audio_key: keyOf(firstTake) }]);

  await guest.speak('spoken', secondTake, { revision: 2 });
  await guest.speak('spoken', firstTake, { revision: 1 });
  expect(await answerRows(guest.attemptId)).toMatchObject([{ audio_key: keyOf(secondTake) }]);
  expect(await storedKeys()).toEqual([keyOf(secondTake)]);
});

test('a recording announced before closing counts when it arrives afterwards, even from an older writer', async () => {
  await guest.save([announcement(firstTake, 1)]);
  const { receipt } = await (await continueElsewhere(guest)).submit();
  expect(receipt).toMatchObject({ answeredCount: 0, uploadingCount: 1 });
  expect(await guest.speak('spoken', firstTake, { revision: 1 })).toMatchObject({
    results: [{ outcome: 'saved' }],
    receipt: { answeredCount: 1, uploadingCount: 0, lateCount: 0 },
  });
  expect(await attemptRow(guest.attemptId)).toMatchObject({ answered_count: 1, to_score_count: 1 });
});

test('another recording under the announced revision is late, and cannot borrow the announced hash', async () => {
  await guest.submit([announcement(firstTake, 1)]);
  await expect(guest.speak('spoken', secondTake, announcement(firstTake, 1))).rejects.toMatchObject({
    code: 'bad_file',
  });
  expect((await guest.speak('spoken', secondTake, { revision: 1 })).results).toMatchObject([
    { outcome: 'late' },
  ]);
  expect(await answerRows(guest.attemptId)).toMatchObject([{ audio_key: null }]);
  expect(await lateRows(guest.attemptId)).toMatchObject([{ audio_key: keyOf(secondTake) }]);
});

test('a recording that was cut short is kept, though its length cannot be read', async () => {
  const damaged = firstTake.subarray(0, 30);
  await guest.speak('spoken', damaged);
  expect(await storedKeys()).toEqual([keyOf(damaged)]);
});
