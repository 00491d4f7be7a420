import { newRecruiter } from '../../dev/testing/accounts.js';
import { callAs, newAssessment, newInvite } from '../../dev/testing/assessments.js';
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
