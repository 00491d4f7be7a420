import { publicClient } from '../../dev/localSupabase.js';
import { newCandidate, newRecruiter } from '../../dev/testing/accounts.js';
import {
  addSubmittedAttempts,
  callAs,
  fourQuestions,
  newAssessment,
  newInvite,
} from '../../dev/testing/assessments.js';
import { sql } from '../../dev/testing/database.js';
import { hashOf, moveDeadline, startGuest } from '../../dev/testing/guests.js';

const [choice, ...openQuestions] = fourQuestions;

let recruiter, assessment;
beforeAll(async () => {
  recruiter = await newRecruiter();
});
beforeEach(async () => {
  assessment = await newAssessment(recruiter);
});
afterEach(() => sql('delete from assessments where id = $1', [assessment.id]));

const results = (args) => callAs(recruiter, 'list_results', { assessment_id: assessment.id, ...args });
const exported = (args) => callAs(recruiter, 'export_results', { assessment_id: assessment.id, ...args });
const read = ({ attemptId }) => callAs(recruiter, 'read_attempt', { id: attemptId });
const act = (name, { attemptId }, args) => callAs(recruiter, name, { attempt_id: attemptId, ...args });
const scoresOf = (...guests) => Promise.all(guests.map(async (guest) => (await read(guest)).score));
const editChoice = (changes) =>
  newAssessment(recruiter, { id: assessment.id, questions: [{ ...choice, ...changes }, ...openQuestions] });

async function submitChoice(value, token = assessment.token) {
  const guest = await startGuest(token);
  await guest.submit([{ questionId: 'choice', value }]);
  return guest;
}

test('an unscored answer is to score, never zero, until it is scored by hand', async () => {
  const guest = await startGuest(assessment.token);
  const score = (points, question = 'spoken') =>
    act('score_by_hand', guest, { question_id: question, score: points });
  await guest.speak('spoken');
  await expect(score(1)).rejects.toMatchObject({ code: 'still_running' });
  await guest.submit([{ questionId: 'choice', value: '1' }]);
  expect(await results()).toMatchObject({
    summary: { median: null, to_review: 1 },
    rows: [{ percent: null }],
  });
  expect((await exported()).rows[0].scores).toEqual({ choice: 2, code: 0, written: 0, spoken: null });

  await expect(score(4.5)).rejects.toThrow('from 0 to 4');
  await expect(score('NaN')).rejects.toThrow('from 0 to 4');
  await expect(score(1, 'written')).rejects.toMatchObject({ code: 'not_answered' });
  await score(4);
  expect((await results()).summary).toMatchObject({
    median: 40,
    to_review: 0,
    spread: [0, 0, 0, 0, 1, 0, 0, 0, 0, 0],
  });
  await score(null);
  expect(await read(guest)).toMatchObject({ percent: null, to_score_count: 1 });
});

test('an override keeps the suggested score, with who and when, and outlives a corrected key', async () => {
  const guest = await submitChoice('0');
  await act('score_by_hand', guest, { question_id: 'choice', score: 0.5 });
  await act('correct_answer_key', guest, { question_id: 'choice', correct: [0] });
  const { score, items } = await read(guest);
  expect(score).toBe(0.5);
  expect(items[0].answer).toMatchObject({
    suggested_score: 2,
    override_by: 'Rita Vance',
    override_at: expect.any(String),
  });
});

test('a corrected key rescores every version with that prompt and those options, and no other', async () => {
  const first = await submitChoice('0');
  await editChoice({ options: ['500', '404', '301'] });
  const reordered = await submitChoice('1');
  await editChoice({ prompt: 'Which status is a client error?' });
  const reworded = await submitChoice('1');
  await editChoice({ points: 3 });
  const reweighted = await submitChoice('1');
  const correct = (indexes) => act('correct_answer_key', first, { question_id: 'choice', correct: indexes });
  await expect(correct([0, 1])).rejects.toThrow('only one option');
  expect(await correct([0])).toEqual({ rescored: 2 });
  expect(await scoresOf(first, reordered, reworded, reweighted, await submitChoice('0'))).toEqual([
    2, 2, 2, 0, 3,
  ]);
});

test('a recording that is still uploading is to score, not zero', async () => {
  const guest = await startGuest(assessment.token);

  await guest.submit([{ questionId: 'spoken', audioHash: hashOf('not uploaded'), durationSec: 5 }]);

  expect((await results()).rows).toMatchObject([{ percent: null, needs_review: true }]);
  expect((await exported()).rows[0].scores.spoken).toBeNull();
});

test('an edit rescores when it changes only the key, and not when it asks something else', async () => {
  const guest = await submitChoice('0');
  await editChoice({ correct: [0] });
  expect(await scoresOf(guest)).toEqual([2]);
  await editChoice({ prompt: 'Which status is a server fault?', correct: [2] });
  expect(await scoresOf(guest)).toEqual([2]);
});

test('time is added once when the call is repeated, and not to an overdue attempt', async () => {
  const guest = await startGuest(assessment.token);
  const addTime = () => act('add_attempt_time', guest, { minutes: 10, seen_deadline: guest.deadline });
  await addTime();
  await addTime();
  expect(new Date((await read(guest)).deadline) - new Date(guest.deadline)).toBe(600_000);
  await moveDeadline(guest.attemptId, -10);
  await expect(addTime()).rejects.toMatchObject({ code: 'already_submitted' });
  expect((await results()).rows).toMatchObject([{ timed_out: true }]);
});

test('a late answer counts only once accepted, and accepting it again wipes no score', async () => {
  const guest = await submitChoice('0');
  await guest.answer('choice', '1');
  const [{ id }] = (await read(guest)).items[0].late;
  const decide = (accepted) => callAs(recruiter, 'decide_late_answer', { id, accepted });
  expect((await results({ filter: 'review' })).rows).toMatchObject([{ late_count: 1, score: 0 }]);
  await decide(false);
  expect(await read(guest)).toMatchObject({ needs_review: false, score: 0 });
  await decide(true);
  expect(await scoresOf(guest)).toEqual([2]);
  await act('score_by_hand', guest, { question_id: 'choice', score: 1 });
  await decide(true);
  expect(await scoresOf(guest)).toEqual([1]);
  await expect(decide(false)).rejects.toMatchObject({ code: 'already_accepted' });
});

test('counts, pages and the export stay whole past 1,000 attempts', async () => {
  await addSubmittedAttempts(assessment, 1010);
  const [first, last] = await Promise.all([results(), results({ offset: 1000 })]);
  expect(first).toMatchObject({ next: 20, summary: { started: 1010, submitted: 1010 } });
  expect(first.summary.spread.reduce((sum, count) => sum + count)).toBe(1010);
  expect(first.rows.map(({ percent }) => percent)).toEqual(Array(20).fill(100));
  expect([last.rows.length, last.next]).toEqual([10, null]);

  const ids = [];
  for (let after = null, page; page?.next !== null; after = page.next) {
    page = await exported({ after });
    ids.push(...page.rows.map(({ id }) => id));
  }
  expect([ids.length, new Set(ids).size]).toEqual([1010, 1010]);
});

test('a guest who asks for deletion leaves every read at once', async () => {
  const guest = await submitChoice('1', (await newInvite(recruiter, assessment)).token);
  await guest.call('requestDeletion');
  await expect(read(guest)).rejects.toMatchObject({ status: 404 });
  expect((await results()).summary.started).toBe(0);
  for (const name of ['list_results', 'export_results', 'list_invites', 'export_invites'])
    expect((await callAs(recruiter, name, { assessment_id: assessment.id })).rows).toEqual([]);
});

test('nobody but the owner reads or changes an assessment, its invites or its attempts', async () => {
  const guest = await submitChoice('0');
  await guest.answer('choice', '1');
  const { id, invite_id: inviteId, items } = await read(guest);
  const answer = { attempt_id: id, question_id: 'choice' };
  const each = (names, args) => names.map((name) => [name, args]);
  const calls = [
    ...each(['read_assessment', 'close_assessment', 'revoke_shared_link'], { id: assessment.id }),
    ...each(['list_results', 'export_results', 'list_invites', 'export_invites'], {
      assessment_id: assessment.id,
    }),
    ...each(['invite_again', 'revoke_invite'], { id: inviteId }),
    ['invite_guests', { assessment_id: assessment.id, people: [{ email: 'a@example.test' }] }],
    ['set_extra_time', { id: inviteId, minutes: 5 }],
    ['read_attempt', { id }],
    ['add_attempt_time', { attempt_id: id, minutes: 5 }],
    ['score_by_hand', { ...answer, score: 1 }],
    ['correct_answer_key', { ...answer, correct: [0] }],
    ['decide_late_answer', { id: items[0].late[0].id, accepted: true }],
  ];
  const outsiders = [
    [await newRecruiter(), 'not_found'],
    [await newCandidate(), 'wrong_role'],
    [{ client: publicClient() }, '42501'],
  ];
  for (const [outsider, code] of outsiders) {
    const outcomes = calls.map(async ([name, args]) => [
      name,
      await callAs(outsider, name, args).catch((error) => error.code),
    ]);
    expect(await Promise.all(outcomes)).toEqual(calls.map(([name]) => [name, code]));
  }
});
