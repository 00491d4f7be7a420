import { retryFor } from '../../dev/retryFor.js';
import { newRecruiter } from '../../dev/testing/accounts.js';
import { callAs, newAssessment, newInvite } from '../../dev/testing/assessments.js';
import { pool, sql } from '../../dev/testing/database.js';
import { moveDeadline, openLink, startGuest } from '../../dev/testing/guests.js';

const crowd = (count) => Array.from({ length: count }, (_, place) => ({ email: `p${place}@example.test` }));

let recruiter, assessment;
beforeAll(async () => {
  recruiter = await newRecruiter();
});
beforeEach(async () => {
  assessment = await newAssessment(recruiter, { mode: 'invite' });
});

const call = (name, args) => callAs(recruiter, name, { assessment_id: assessment.id, ...args });
const invite = (people) => call('invite_guests', { people });

test('a list sent twice at once, with repeats in it, invites each person once', async () => {
  const people = [...crowd(499), { name: 'Zoë', email: ' P7@Example.test ' }];
  const replies = await Promise.all([invite(people), invite(people)]);
  expect(replies.map(({ created }) => created).sort()).toEqual([0, 499]);
  const { rows } = await call('export_invites');
  expect(new Set(rows.map(({ token }) => token)).size).toBe(499);
  expect(await call('list_invites', { search: 'ZOE' })).toMatchObject({
    summary: { invited: 499 },
    rows: [{ email: 'p7@example.test' }],
  });
});

test.each([
  ['a bad address', [...crowd(1), { email: 'luis@example' }], '“luis@example” is not an e-mail address.'],
  ['too many people', crowd(501), '1 to 500 people'],
])('a list with %s invites nobody', async (_fault, people, cause) => {
  await expect(invite(people)).rejects.toThrow(cause);
  expect((await call('list_invites')).rows).toEqual([]);
});

test('an invite is sent, started, submitted or expired', async () => {
  const { invites } = await invite(crowd(4));
  const statuses = async () => (await call('list_invites')).rows.map(({ status }) => status);
  await startGuest(invites[1].token);
  await moveDeadline((await startGuest(invites[2].token)).attemptId, -10);
  await callAs(recruiter, 'revoke_invite', { id: invites[3].id });
  expect(await statuses()).toEqual(['sent', 'started', 'submitted', 'expired']);
  await callAs(recruiter, 'close_assessment', { id: assessment.id });
  expect(await statuses()).toEqual(['expired', 'started', 'submitted', 'expired']);
  await expect(invite(crowd(5))).rejects.toMatchObject({ code: 'closed' });
});

test('extra time lengthens the attempt, and cannot be set once it has started', async () => {
  const { id, token } = await newInvite(recruiter, assessment);
  await expect(callAs(recruiter, 'set_extra_time', { id, minutes: 181 })).rejects.toThrow('0 to 180');
  await callAs(recruiter, 'set_extra_time', { id, minutes: 15 });
  const guest = await startGuest(token);
  expect(new Date(guest.deadline) - new Date(guest.startedAt)).toBe(45 * 60_000);
  await expect(callAs(recruiter, 'set_extra_time', { id, minutes: 5 })).rejects.toMatchObject({
    code: 'already_started',
  });
});

test('inviting again gives one fresh link, with the same extra time', async () => {
  const { id, token } = await newInvite(recruiter, assessment, { extraMinutes: 10 });
  await (await startGuest(token)).submit();
  const [fresh, repeated] = await Promise.all([1, 2].map(() => callAs(recruiter, 'invite_again', { id })));
  expect(repeated.id).toBe(fresh.id);
  expect(await openLink(fresh.token)).toMatchObject({ state: 'ready', timeLimitMin: 40 });
  expect(await openLink(token)).toMatchObject({ state: 'submitted' });
});

test('a deletion request does not make an address eligible for a second invite', async () => {
  const { invites } = await invite(crowd(1));
  const guest = await startGuest(invites[0].token);
  await guest.submit();
  await guest.call('requestDeletion');

  expect(await invite(crowd(1))).toEqual({ created: 0, invites: [] });
});

test('a deletion request hides and closes the unused invite that was derived from the attempt', async () => {
  const { id, token } = await newInvite(recruiter, assessment);
  const guest = await startGuest(token);
  await guest.submit();
  const derivedInvite = await callAs(recruiter, 'invite_again', { id });

  await guest.call('requestDeletion');

  expect((await call('export_invites')).rows).toEqual([]);
  expect(await openLink(derivedInvite.token)).toMatchObject({ state: 'closed', name: null });
});

test('Start includes extra time that a concurrent transaction is setting', async () => {
  const { id, token } = await newInvite(recruiter, assessment);
  const connection = await pool.connect();
  await connection.query('begin');
  await connection.query('update assessment_invites set extra_minutes = 15 where id = $1', [id]);

  const guestPromise = startGuest(token);
  await retryFor(20_000, async () => {
    const blocked = await sql('select from pg_stat_activity where $1 = any (pg_blocking_pids(pid))', [
      connection.processID,
    ]);
    expect(blocked).not.toEqual([]);
  });
  await connection.query('commit');
  connection.release();

  const { deadline, startedAt } = await guestPromise;
  expect(new Date(deadline) - new Date(startedAt)).toBe(45 * 60_000);
});
