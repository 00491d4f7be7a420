import { randomUUID } from 'node:crypto';
import { publicClient } from '../../dev/localSupabase.js';
import { newRecruiter } from '../../dev/testing/accounts.js';
import { must } from '../../dev/testing/calls.js';
import { applyTo, newApplicant } from '../../dev/testing/candidates.js';
import { sql } from '../../dev/testing/database.js';
import { newJob } from '../../dev/testing/jobs.js';
import { moveStage } from '../../dev/testing/pipeline.js';
import { newSlot } from '../../dev/testing/slots.js';

let recruiter, stranger, candidate, application;

const call = ({ client }, name, args) => must(client.rpc(name, args));
const applicationTo = async (owner, applicant = candidate) => applyTo(applicant, (await newJob(owner)).id);
const schedule = (startsAt, slot) => newSlot(recruiter, application.id, { startsAt, ...slot });
const end = ({ id }, p_status, caller = recruiter) => call(caller, 'end_slot', { p_id: id, p_status });
const between = (p_from, p_to, caller = recruiter) => call(caller, 'calendar_day', { p_from, p_to });

beforeAll(async () => {
  [recruiter, stranger, candidate] = await Promise.all([
    newRecruiter(),
    newRecruiter(),
    newApplicant({ resume: false }),
  ]);
  application = await applicationTo(recruiter);
});

test('a slot falls on the day that it has in the zone asked for, also on a day of 23 hours', async () => {
  const [late, next] = await Promise.all(
    ['2040-03-25T21:59Z', '2040-03-25T22:00Z'].map((at) => schedule(at)),
  );
  const berlin = ['2040-03-24T00:00+01', '2040-03-25T00:00+01', '2040-03-26T00:00+02', '2040-03-27T00:00+02'];
  const newYork = berlin.map((midnight) => midnight.replace(/\+..$/, '-04'));
  expect(await between(berlin[1], berlin[2])).toEqual([late]);
  expect(await between(newYork[1], newYork[2])).toEqual([late, next]);
  expect(await call(recruiter, 'calendar_busy_days', { p_midnights: berlin })).toEqual([2, 3]);
  expect(await call(recruiter, 'calendar_busy_days', { p_midnights: newYork })).toEqual([2]);
  await end(late, 'cancelled');
  expect(await call(recruiter, 'calendar_busy_days', { p_midnights: berlin })).toEqual([3]);
});

test('a clash is refused until it is accepted; back to back and cancelled slots do not clash', async () => {
  const carefully = (startsAt, slot) => schedule(startsAt, { despiteClash: false, ...slot });
  const first = await carefully('2041-01-10T23:30Z');
  await expect(carefully('2041-01-11T00:14Z')).rejects.toMatchObject({ code: 'clash' });
  await expect(carefully('2041-01-10T22:46Z')).rejects.toMatchObject({ code: 'clash' });
  await end(await carefully('2041-01-11T00:15Z'), 'cancelled');
  await carefully('2041-01-11T00:15Z');
  await schedule('2041-01-10T23:00Z', { despiteClash: true });
  expect(await carefully(first.startsAt, { id: first.id, notes: 'Only a note' })).toMatchObject({
    revision: 0,
  });
});

test('of two saves at once for one time, one is warned', async () => {
  const both = [1, 2].map(() => schedule('2042-01-10T09:00Z', { despiteClash: false }));
  expect((await Promise.allSettled(both)).map(({ status }) => status).sort()).toEqual([
    'fulfilled',
    'rejected',
  ]);
});

test('a repeated save makes one slot, rescheduling moves it, and an ended one stays as it is', async () => {
  const id = randomUUID();
  await Promise.all([1, 2].map(() => schedule('2043-01-10T09:00Z', { id, despiteClash: false })));
  await schedule('2043-01-12T09:00Z', { id });
  expect(await between('2043-01-01', '2043-02-01')).toMatchObject([{ id, revision: 1 }]);
  expect(await end({ id }, 'done')).toEqual(await end({ id }, 'done'));
  await expect(end({ id }, 'cancelled')).rejects.toThrow('already done');
  await expect(schedule('2043-01-13T09:00Z', { id })).rejects.toThrow('already done');
});

test.each([
  [{ place: ' ' }, /place or a meeting link/],
  [{ durationMin: 4 }, /5 to 480/],
  [{ durationMin: 481 }, /5 to 480/],
  [{ notes: 'x'.repeat(2001) }, /2,000/],
  [{ startsAt: 'infinity' }, /when the interview starts/],
])('a slot that breaks rule %# is refused with the cause', (slot, cause) =>
  expect(schedule('2044-01-10T09:00Z', slot)).rejects.toThrow(cause),
);

test('the candidate sees the slot but never its notes', async () => {
  const slot = await schedule('2045-01-10T09:00Z', { notes: 'Doubts about notice period' });
  const timeline = await call(candidate, 'application_timeline', { p_application_id: application.id });
  expect(timeline.slots).toContainEqual(expect.objectContaining({ id: slot.id, place: slot.place }));
  expect(JSON.stringify(timeline)).not.toMatch(/Doubts|notes/);
  await expect(call(candidate, 'read_slot', { p_id: slot.id })).rejects.toMatchObject({ status: 403 });
  await expect(must(candidate.client.from('interview_slots').select())).rejects.toMatchObject({
    status: 403,
  });
});

test("another recruiter can neither see, take over nor end a recruiter's slot", async () => {
  const slot = await schedule('2046-01-10T09:00Z');
  const strangersApplication = await applicationTo(stranger);
  const refused = { status: 404 };
  await expect(call(stranger, 'read_slot', { p_id: slot.id })).rejects.toMatchObject(refused);
  await expect(newSlot(stranger, application.id)).rejects.toMatchObject(refused);
  await expect(newSlot(stranger, strangersApplication.id, { id: slot.id })).rejects.toMatchObject(refused);
  await expect(end(slot, 'cancelled', stranger)).rejects.toMatchObject(refused);
  await expect(end(slot, 'cancelled', { client: publicClient() })).rejects.toMatchObject({ status: 401 });
  expect(await between('2046-01-01', '2046-02-01', stranger)).toEqual([]);
  expect(await between('2046-01-01', '2046-02-01')).toEqual([slot]);
});

test('rejecting cancels the slot and allows no new one', async () => {
  const { id } = await applicationTo(recruiter);
  const slot = await newSlot(recruiter, id);
  await moveStage(recruiter, id, 'Rejected');
  expect(await call(recruiter, 'read_slot', { p_id: slot.id })).toMatchObject({
    status: 'cancelled',
    revision: 1,
  });
  await expect(newSlot(recruiter, id)).rejects.toMatchObject({ code: 'rejected' });
});

test('a candidate who asks for deletion leaves the calendar at once', async () => {
  const leaver = await newApplicant({ resume: false });
  const { id } = await applicationTo(recruiter, leaver);
  await newSlot(recruiter, id, { startsAt: '2047-01-10T09:00Z' });
  await sql('update users set deletion_requested_at = now() where id = $1', [leaver.id]);
  expect(await between('2047-01-10', '2047-01-11')).toEqual([]);
  expect(await call(recruiter, 'calendar_busy_days', { p_midnights: ['2047-01-10', '2047-01-11'] })).toEqual(
    [],
  );
  await expect(newSlot(recruiter, id)).rejects.toMatchObject({ status: 404 });
});
