import { newRecruiter } from '../../dev/testing/accounts.js';
import { fourQuestions, newAssessment } from '../../dev/testing/assessments.js';
import { pool, sql } from '../../dev/testing/database.js';
import { answerRows, attemptRow, lateRows, moveDeadline, startGuest } from '../../dev/testing/guests.js';
import { workUntil } from '../../dev/testing/worker.js';

const several = {
  id: 'several',
  type: 'mcq',
  prompt: 'Which are even?',
  points: 3,
  options: ['2', '3', '4'],
  correct: [0, 2],
  multiple: true,
};

let recruiter;
beforeAll(async () => {
  recruiter = await newRecruiter();
});

const newGuest = async () =>
  startGuest((await newAssessment(recruiter, { questions: [...fourQuestions, several] })).token);
const draftsOf = (answers) => Object.entries(answers).map(([questionId, value]) => ({ questionId, value }));

/** Runs a call `secondsLate` after the deadline, in one transaction, where no sweep can see that it has passed. */
async function withNoSweep({ attemptId }, secondsLate, call, values) {
  const connection = await pool.connect();
  try {
    await connection.query('begin');
    await connection.query(
      'update assessment_attempts set deadline = now() - make_interval(secs => $2) where id = $1',
      [attemptId, secondsLate],
    );
    return (await connection.query(`select ${call} as reply`, values)).rows[0].reply;
  } finally {
    await connection.query('commit');
    connection.release();
  }
}

const saveWithNoSweep = (guest, secondsLate, thenSubmit = false) =>
  withNoSweep(guest, secondsLate, 'guest_save($1, $2, 1, $3, $4)', [
    guest.token,
    guest.key,
    JSON.stringify([{ questionId: 'written', revision: 99, value: 'After zero' }]),
    thenSubmit,
  ]);

test('fault 12: with the sweep stopped, a write still meets the deadline', async () => {
  const guest = await newGuest();
  await guest.answer('written', 'In time');
  const reply = await saveWithNoSweep(guest, 5.1);
  expect(reply).toMatchObject({
    status: 'submitted',
    results: [{ outcome: 'late' }],
    receipt: { submittedAt: reply.deadline, timedOut: true, answeredCount: 1, lateCount: 1 },
  });
  expect(await answerRows(guest.attemptId)).toMatchObject([{ value: 'In time' }]);
});

test('fault 12: with the sweep stopped, a read closes what is overdue', async () => {
  const [resuming, opening] = [await newGuest(), await newGuest()];
  expect(
    await withNoSweep(resuming, 6, 'guest_resume($1, $2)', [resuming.token, resuming.key]),
  ).toMatchObject({
    status: 'submitted',
    questions: [],
  });
  expect(await withNoSweep(opening, 6, 'guest_open($1)', [opening.privateToken])).toMatchObject({
    state: 'submitted',
  });
});

test('a save within 5 s of zero counts, and a Submit then is dated at the deadline', async () => {
  const saved = { results: [{ outcome: 'saved' }] };
  expect(await saveWithNoSweep(await newGuest(), 4.9)).toMatchObject({ ...saved, status: 'running' });
  const reply = await saveWithNoSweep(await newGuest(), 4.9, true);
  expect(reply).toMatchObject({ ...saved, receipt: { submittedAt: reply.deadline } });
});

test('with nobody looking, the sweep closes and marks an attempt, and its open answers go to scoring', async () => {
  const guest = await newGuest();
  await guest.save(draftsOf({ choice: '1', written: 'An index.', code: '  ' }));
  await moveDeadline(guest.attemptId, -6);
  await workUntil(async () => (await answerRows(guest.attemptId)).at(-1).score_status);

  const attempt = await attemptRow(guest.attemptId);
  expect(attempt).toMatchObject({ submitted_at: attempt.deadline, max_score: '18', answered_count: 2 });
  expect(await answerRows(guest.attemptId)).toMatchObject([
    { suggested_score: '2', score_engine: 'answer-key' },
    { is_answered: false, score_status: null },
    { value: 'An index.' },
  ]);
  expect(await sql('select status from assessment_invites where id = $1', [attempt.invite_id])).toEqual([
    { status: 'submitted' },
  ]);
});

test.each([
  ['0,2', '3'],
  ['2,0,2', '3'],
  ['0', '0'],
  ['0,1,2', '0'],
  ['', '0'],
])('choosing "%s" where 0 and 2 are right scores %s', async (value, score) => {
  const guest = await newGuest();
  await guest.submit(draftsOf({ several: value }));
  expect(await attemptRow(guest.attemptId)).toMatchObject({ score, to_score_count: 0 });
});

test('rescoring follows a corrected key and overrides, and an unscored answer stays to score', async () => {
  const guest = await newGuest();
  const { attemptId } = guest;
  const rescored = () =>
    sql('select private.rescore_attempts($1)', [[attemptId]]).then(() => attemptRow(attemptId));
  await guest.speak('spoken');
  expect(await rescored()).toMatchObject({ submitted_at: null, score: null });
  await guest.submit(draftsOf({ choice: '0' }));
  expect(await attemptRow(attemptId)).toMatchObject({ score: '0', to_score_count: 1 });

  await sql(`update question_sets set questions = jsonb_set(questions, '{0,correct}', '[0]') where id = $1`, [
    (await attemptRow(attemptId)).question_set_id,
  ]);
  expect(await rescored()).toMatchObject({ score: '2', to_score_count: 1 });
  await sql(
    `update attempt_answers set override_score = 1.5 where attempt_id = $1 and question_id = 'spoken'`,
    [attemptId],
  );
  expect(await rescored()).toMatchObject({ score: '3.5', to_score_count: 0 });
});

test('a late answer counts only once it is accepted', async () => {
  const guest = await newGuest();
  await guest.submit();
  await guest.answer('choice', '1');
  expect(await attemptRow(guest.attemptId)).toMatchObject({ score: '0', answered_count: 0 });
  await sql('select private.count_late_answer($1)', [(await lateRows(guest.attemptId))[0].id]);
  expect(await attemptRow(guest.attemptId)).toMatchObject({ score: '2', answered_count: 1 });
  expect((await guest.save()).receipt).toMatchObject({ answeredCount: 1, lateCount: 0 });
});
