import { newCandidate, newRecruiter } from '../../dev/testing/accounts.js';
import { fourQuestions, newAssessment, newInvite } from '../../dev/testing/assessments.js';
import { sql } from '../../dev/testing/database.js';
import {
  attemptRow,
  callGuest,
  continueElsewhere,
  newKey,
  openLink,
  startGuest,
} from '../../dev/testing/guests.js';

let recruiter;
beforeAll(async () => {
  recruiter = await newRecruiter();
});

const attemptsOf = (assessment) =>
  sql('select id from assessment_attempts where assessment_id = $1', [assessment.id]);
const minutesOf = ({ deadline, startedAt }) => (new Date(deadline) - new Date(startedAt)) / 60_000;

async function personalLink(fields) {
  const assessment = await newAssessment(recruiter, { mode: 'invite' });
  return { assessment, ...(await newInvite(recruiter, assessment, { name: 'Tomas Berg', ...fields })) };
}

test('opening a link describes the assessment and starts nothing', async () => {
  const { assessment, token, id } = await personalLink({ extraMinutes: 10 });
  expect(await openLink(token)).toEqual({
    state: 'ready',
    serverTime: expect.any(String),
    employerName: 'Northwind Labs',
    title: assessment.title,
    questionCount: 4,
    kinds: { mcq: 1, coding: 1, written: 1, spoken: 1 },
    timeLimitMin: 40,
    closesAt: assessment.expires_at,
    isShared: false,
    isVerified: false,
    name: 'Tomas Berg',
    submittedAt: null,
  });
  expect(await attemptsOf(assessment)).toEqual([]);
  expect(await sql('select status from assessment_invites where id = $1', [id])).toEqual([
    { status: 'sent' },
  ]);
  expect(minutesOf(await startGuest(token, { email: undefined }))).toBe(40);
});

test('no reply to a guest holds an answer key, a key point, a hidden test case or a score', async () => {
  const [choice, code, written] = fourQuestions;
  const testCases = [
    { args: '[[1]]', expected: '1' },
    { args: '[["SECRET"]]', expected: '"SECRET"' },
  ];
  const questions = [
    choice,
    { ...code, testCases, keyPoints: ['SECRET'] },
    { ...written, keyPoints: ['SECRET'] },
  ];
  const { token } = await newAssessment(recruiter, { questions });
  const first = await startGuest(token);
  const second = await continueElsewhere(first);
  const replies = [
    await openLink(token),
    first,
    second,
    await second.answer('choice', '1'),
    await second.call('resume'),
    await second.submit(),
    await second.answer('choice', '0'),
    await second.call('resume'),
    await openLink(second.token),
    await second.call('requestDeletion'),
  ];
  expect(JSON.stringify(replies)).not.toMatch(/SECRET|"correct"|keyPoints|testCases|score/i);
  expect(first.questions[1].example).toEqual(testCases[0]);
});

test('fault 19: twenty Starts at once on one invite link give one attempt', async () => {
  const { assessment, token } = await personalLink();
  const starts = await Promise.allSettled(Array.from({ length: 20 }, () => startGuest(token)));
  expect(starts.map(({ reason }) => reason?.code).filter(Boolean)).toEqual(Array(19).fill('already_started'));
  expect(await attemptsOf(assessment)).toHaveLength(1);
});

test('one key gives one attempt, however often it starts and even after the link closes', async () => {
  const assessment = await newAssessment(recruiter);
  const start = (
    (key) => () =>
      startGuest(assessment.token, { key })
  )(newKey());
  const starts = await Promise.all(Array.from({ length: 20 }, start));
  await sql('update assessments set expires_at = now() where id = $1', [assessment.id]);
  starts.push(await start());
  expect(new Set(starts.map(({ privateToken, deadline }) => privateToken + deadline)).size).toBe(1);
  expect(await attemptsOf(assessment)).toHaveLength(1);
});

test('an e-mail alone neither resumes nor blocks an attempt', async () => {
  const { token } = await newAssessment(recruiter);
  const first = await startGuest(token, { email: 'amara@example.test' });
  await first.answer('written', 'Mine');
  const second = await startGuest(token, { name: '  Amara \n O. ', email: ' Amara@Example.test ' });
  expect(second).toMatchObject({ name: 'Amara O.', answers: [] });
  expect(
    await sql('select guest_email from assessment_invites where token = $1', [second.privateToken]),
  ).toEqual([{ guest_email: 'amara@example.test' }]);
  await expect(
    callGuest({ action: 'takeOver', token, key: newKey(), claim: newKey() }),
  ).rejects.toMatchObject({
    code: 'unknown_attempt',
  });
});

test.each([
  ['closed', 'update assessments set expires_at = now() where id = $1'],
  [
    'revoked',
    'update assessments set revoked_tokens = array[token], token = private.new_token() where id = $1',
  ],
])('a %s link stops new starts, and a running attempt goes on', async (state, change) => {
  const { id, token } = await newAssessment(recruiter);
  const guest = await startGuest(token);
  await sql(change, [id]);
  expect(await openLink(token)).toMatchObject({ state });
  await expect(startGuest(token)).rejects.toMatchObject({ code: `link_${state}`, status: 410 });
  expect(await guest.answer('written', 'Still here')).toMatchObject({
    status: 'running',
    deadline: guest.deadline,
    results: [{ outcome: 'saved' }],
  });
});

test('a revoked invite, an unknown link and the shared link of an invite-only assessment start nothing', async () => {
  const { assessment, id, token } = await personalLink();
  await sql('update assessment_invites set revoked_at = now() where id = $1', [id]);
  await expect(startGuest(token)).rejects.toMatchObject({ code: 'link_revoked' });
  await expect(startGuest(assessment.token)).rejects.toMatchObject({ code: 'link_closed' });
  await expect(openLink(newKey())).rejects.toMatchObject({ code: 'unknown_link', status: 404 });
  await expect(openLink('\0\ud83d')).rejects.toMatchObject({ code: 'unknown_link' });
});

test('a link closes when its recruiter or its candidate asks for deletion', async () => {
  const [leaving, candidate] = await Promise.all([newRecruiter(), newCandidate()]);
  const assessment = await newAssessment(leaving);
  const [invite] = await sql(
    'insert into assessment_invites (assessment_id, candidate_id) values ($1, $2) returning token',
    [assessment.id, candidate.id],
  );
  expect(await openLink(invite.token)).toMatchObject({ state: 'ready', name: candidate.name });
  for (const [person, { token }] of [
    [candidate, invite],
    [leaving, assessment],
  ]) {
    await sql('update users set deletion_requested_at = now() where id = $1', [person.id]);
    expect(await openLink(token)).toMatchObject({ state: 'closed', name: null });
  }
});

test('a submitted invite says so and hands out no key, even after its attempt is purged', async () => {
  const { token } = await personalLink();
  const guest = await startGuest(token);
  expect(await openLink(token)).toMatchObject({ state: 'started' });
  const { receipt } = await guest.submit();
  expect(await openLink(token)).toMatchObject({ state: 'submitted', submittedAt: receipt.submittedAt });
  await expect(continueElsewhere(guest)).rejects.toMatchObject({ code: 'already_submitted' });
  expect(await guest.call('takeOver', { claim: newKey() })).toMatchObject({
    receipt,
    questions: [],
    writer: 1,
  });

  await sql('delete from assessment_attempts where id = $1', [guest.attemptId]);
  await expect(startGuest(token)).rejects.toMatchObject({ code: 'already_submitted' });
  await expect(guest.save()).rejects.toMatchObject({ code: 'unknown_attempt' });
});

test('a guest asks for deletion with their key once submitted, and can cancel', async () => {
  const guest = await startGuest((await newAssessment(recruiter)).token);
  await expect(guest.call('requestDeletion')).rejects.toMatchObject({ code: 'still_running' });
  await guest.submit();
  await expect(guest.call('requestDeletion', { key: newKey() })).rejects.toMatchObject({ status: 404 });

  const { receipt } = await guest.call('requestDeletion');
  expect(new Date(receipt.deletionRequestedAt)).toEqual(
    (await attemptRow(guest.attemptId)).deletion_requested_at,
  );
  expect(await guest.call('requestDeletion')).toMatchObject({ receipt });
  expect((await guest.call('cancelDeletion')).receipt.deletionRequestedAt).toBeNull();
});
