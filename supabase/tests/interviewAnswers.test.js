import { must } from '../../dev/testing/calls.js';
import {
  answerInterview,
  answerQuestion,
  applyTo,
  newApplicant,
  requestInterview,
} from '../../dev/testing/candidates.js';
import { newRecruiter } from '../../dev/testing/accounts.js';
import { sql } from '../../dev/testing/database.js';
import { newJob } from '../../dev/testing/jobs.js';

let recruiter, candidate, other, request;
beforeAll(async () => {
  [recruiter, candidate, other] = await Promise.all([newRecruiter(), newApplicant(), newApplicant()]);
});
beforeEach(async () => {
  const application = await applyTo(candidate, (await newJob(recruiter)).id);
  request = await requestInterview(application.id);
});

const call = (name, args, { client } = candidate) =>
  must(client.rpc(name, { p_request_id: request.id, ...args }));
const countTakes = (index, started, finished, caller) =>
  call(
    'count_interview_takes',
    { p_question_index: index, p_started: started, p_finished: finished },
    caller,
  );
const attach = (index, key) =>
  call('save_interview_answer', { p_question_index: index, p_key: key, p_duration_sec: 4 });
const refusalOf = (promise) =>
  promise.then(
    () => 'accepted',
    ({ code }) => code,
  );

test('an interview is submitted only once every file has arrived, and each call can be repeated', async () => {
  const key = await answerQuestion(candidate, request.id, 0);
  expect(await refusalOf(call('submit_interview'))).toBe('answers_missing');
  expect(await refusalOf(answerQuestion(candidate, request.id, 0))).toBe('already_answered');
  expect(await call('own_interview')).toMatchObject({
    state: 'started',
    questions: [{ hasArrived: true }, { hasArrived: false }],
  });

  await answerInterview(candidate, request.id);
  const submitted = await call('own_interview');
  await attach(0, key);
  await call('submit_interview');
  expect(await call('own_interview')).toEqual({ ...submitted, state: 'submitted' });
});

test('one sent after its due date is accepted', async () => {
  await sql("update interview_requests set due_at = now() - interval '1 day' where id = $1", [request.id]);
  await answerInterview(candidate, request.id);
  const { submittedAt, dueAt } = await call('own_interview');
  expect(Date.parse(submittedAt)).toBeGreaterThan(Date.parse(dueAt));
});

test('counts of takes never fall', async () => {
  await countTakes(0, 2, 1);
  await countTakes(0, 0, 0);
  expect((await call('own_interview')).questions).toMatchObject([
    { wasShown: true, started: 2, finished: 1 },
    { wasShown: false, started: 0, finished: 0 },
  ]);
});

test('a question can go unanswered only when its takes are spent', async () => {
  await answerQuestion(candidate, request.id, 1);
  await countTakes(0, 2, 0);
  expect(await refusalOf(call('submit_interview'))).toBe('answers_missing');
  await countTakes(0, 3, 0);
  await call('submit_interview');
  expect(await refusalOf(answerQuestion(candidate, request.id, 0))).toBe('already_submitted');
});

test('an answer needs a real question, a new file of one’s own and at most 3 minutes', async () => {
  for (const index of [-1, 2, null]) expect(await refusalOf(attach(index, 'any'))).toBe('bad_input');
  expect(await refusalOf(attach(0, other.introVideoKey))).toBe('file_missing');
  await expect(attach(0, candidate.introVideoKey)).rejects.toMatchObject({ status: 409 });
  expect(await refusalOf(answerQuestion(candidate, request.id, 0, { durationSec: 181 }))).toBe(
    'bad_duration',
  );
});

test('a withdrawn interview takes nothing more', async () => {
  await sql('update interview_requests set cancelled_at = now() where id = $1', [request.id]);
  expect(await refusalOf(answerQuestion(candidate, request.id, 0))).toBe('interview_withdrawn');
  expect(await refusalOf(call('submit_interview'))).toBe('interview_withdrawn');
  expect(await call('own_interview')).toMatchObject({ state: 'withdrawn' });
});

test('nobody else reads, answers or submits it', async () => {
  const refusalsFor = (caller) =>
    Promise.all(
      [
        call('own_interview', {}, caller),
        countTakes(0, 3, 0, caller),
        call('submit_interview', {}, caller),
      ].map(refusalOf),
    );
  expect(await refusalsFor(other)).toEqual(Array(3).fill('not_found'));
  expect(await refusalsFor(recruiter)).toEqual(Array(3).fill('wrong_role'));
  expect(await refusalOf(answerQuestion(other, request.id, 0))).toBe('not_found');
});
