import sharp from 'sharp';
import { publicClient, serviceClient } from '../../dev/localSupabase.js';
import { newCandidate, newRecruiter } from '../../dev/testing/accounts.js';
import { newAssessment } from '../../dev/testing/assessments.js';
import { invoke, must } from '../../dev/testing/calls.js';
import { sql } from '../../dev/testing/database.js';
import { facePictures } from '../../dev/testing/faces.js';
import { startGuest } from '../../dev/testing/guests.js';
import { workUntil } from '../../dev/testing/worker.js';

const DAY_MS = 86_400_000;

let recruiter;
let token;
let pictures;
beforeAll(async () => {
  recruiter = await newRecruiter();
  ({ token } = await newAssessment(recruiter, { mode: 'verified' }));
  pictures = await facePictures();
  pictures.selfieAgain = await sharp(pictures.selfie).resize(700).jpeg({ quality: 50 }).toBuffer();
  pictures.damaged = pictures.card.subarray(0, 40);
});

const read = ({ attemptId }, { client } = recruiter) =>
  must(client.rpc('read_identity_check', { p_attempt_id: attemptId }));
const decide = ({ attemptId }, isSamePerson, { client } = recruiter) =>
  must(client.rpc('decide_identity', { p_attempt_id: attemptId, p_is_same_person: isSamePerson }));
const selfieOf = ({ attemptId }, { client }) =>
  client.storage
    .from('identity-photos')
    .download(`${attemptId}/selfie.jpg`)
    .then(({ data }) => data);
const storedPhotos = ({ attemptId }) => must(serviceClient().storage.from('identity-photos').list(attemptId));

async function guestWithPhotos(photos) {
  const guest = await startGuest(token, { identity: 'consented' });
  await Promise.all(Object.entries(photos).map(([kind, name]) => guest.sendPhoto(kind, pictures[name])));
  return guest;
}

const checked = (guest) =>
  workUntil(() => read(guest).then((check) => check.finding !== 'checking' && check));

async function daysUntilExpiry({ attemptId }) {
  const [task] = await sql('select run_after from private.tasks where input = $1', [
    { action: 'expirePhotos', attemptId },
  ]);
  return Math.round((task.run_after - Date.now()) / DAY_MS);
}

test.each([
  ['a matching pair passes', 'card', 'selfie', 'passed', 'match'],
  ['a different face goes to review', 'card', 'stranger', 'review', 'no_match'],
  ['holding up someone else’s ID goes to review', 'borrowedCard', 'selfie', 'review', 'no_match'],
  ['the same picture twice goes to review', 'selfieAgain', 'selfie', 'review', 'same_picture'],
  ['an ID with no face goes to review', 'blankCard', 'selfie', 'review', 'no_face_on_id'],
  ['a selfie with no face goes to review', 'card', 'blankCard', 'review', 'no_face_in_selfie'],
  ['a damaged photo goes to review', 'damaged', 'selfie', 'review', 'unavailable'],
])('%s, and Submit is not blocked', async (_, id, selfie, status, finding) => {
  const guest = await guestWithPhotos({ id, selfie });
  expect(await checked(guest)).toMatchObject({ status, finding, consented_at: expect.any(String) });
  expect(await guest.submit()).toMatchObject({ status: 'submitted' });
});

test.each([
  ['declined', 'declined'],
  [undefined, 'declined'],
  ['no_camera', 'no_camera'],
])('without consent (%s) the attempt runs, is in review and takes no photo', async (identity, finding) => {
  const guest = await startGuest(token, { identity });
  expect(await read(guest)).toMatchObject({ status: 'review', finding, consented_at: null });
  await expect(guest.sendPhoto('selfie', pictures.selfie)).rejects.toMatchObject({ code: 'no_consent' });
  expect(await storedPhotos(guest)).toEqual([]);
});

test('the first photo of a kind stays', async () => {
  const guest = await guestWithPhotos({ selfie: 'selfie' });
  await guest.sendPhoto('selfie', pictures.stranger);
  expect((await selfieOf(guest, recruiter)).size).toBe(pictures.selfie.length);
  expect(await read(guest)).toMatchObject({ status: 'review', finding: 'awaiting_photos' });
});

test('a check that keeps dying ends in review', async () => {
  const guest = await guestWithPhotos({});
  await sql(`update private.identity_checks set finding = 'checking' where attempt_id = $1`, [
    guest.attemptId,
  ]);
  await sql('select private.give_up_face_check($1)', [{ attemptId: guest.attemptId }]);
  expect(await read(guest)).toMatchObject({ status: 'review', finding: 'unavailable' });
});

test('a match does not undo the recruiter’s decision, which they can change', async () => {
  const guest = await guestWithPhotos({ id: 'card' });
  await decide(guest, false);
  await guest.sendPhoto('selfie', pictures.selfie);
  expect(await checked(guest)).toMatchObject({ status: 'failed', finding: 'match' });
  await decide(guest, true);
  expect(await read(guest)).toMatchObject({ status: 'passed' });
});

test('photos go within 30 days, or 7 days after the decision, which is then final', async () => {
  const guest = await guestWithPhotos({ selfie: 'selfie' });
  expect(await daysUntilExpiry(guest)).toBe(29);
  await decide(guest, true);
  expect(await daysUntilExpiry(guest)).toBe(7);
  expect(await storedPhotos(guest)).toHaveLength(1);

  await sql('update private.identity_checks set photos_expire_at = now() where attempt_id = $1', [
    guest.attemptId,
  ]);
  await sql('select private.schedule_photo_expiry($1)', [guest.attemptId]);
  await workUntil(async () => (await storedPhotos(guest)).length === 0);
  await guest.sendPhoto('id', pictures.card);
  expect(await storedPhotos(guest)).toEqual([]);
  expect(await read(guest)).toEqual(
    expect.objectContaining({ photo_keys: {}, photos_expired: true, status: 'passed' }),
  );
  await expect(decide(guest, false)).rejects.toMatchObject({ code: 'decision_final' });
});

test('only the owner sees the photos or decides, and not once the guest asks for deletion', async () => {
  const guest = await guestWithPhotos({ selfie: 'selfie' });
  async function expectShutOut(person, status) {
    await expect(read(guest, person)).rejects.toMatchObject({ status });
    await expect(decide(guest, true, person)).rejects.toMatchObject({ status });
    expect(await selfieOf(guest, person)).toBeNull();
  }
  await expectShutOut(await newRecruiter(), 404);
  await expectShutOut(await newCandidate(), 403);
  await expectShutOut({ client: publicClient() }, 401);
  for (const [name, action] of [
    ['face-check', 'compare'],
    ['guest', 'expirePhotos'],
  ]) {
    await expect(
      invoke(recruiter.client, name, { action, attemptId: guest.attemptId }),
    ).rejects.toMatchObject({
      code: 'not_worker',
    });
  }

  await guest.submit();
  await guest.call('requestDeletion');
  await expectShutOut(recruiter, 404);
});
