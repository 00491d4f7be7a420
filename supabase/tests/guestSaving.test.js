import { newRecruiter } from '../../dev/testing/accounts.js';
import { newAssessment } from '../../dev/testing/assessments.js';
import { sql } from '../../dev/testing/database.js';
import {
  answerRows,
  attemptRow,
  continueElsewhere,
  lateRows,
  moveDeadline,
  newKey,
  startGuest,
} from '../../dev/testing/guests.js';

let token;
let guest;
beforeAll(async () => {
  ({ token } = await newAssessment(await newRecruiter()));
});
beforeEach(async () => {
  guest = await startGuest(token);
});

const written = (revision, value = `Version ${revision}`) => ({ questionId: 'written', revision, value });
const outcomeOf = async (call) => (await call).results[0].outcome;

test('fault 6: revision 3 arrives after revision 5, and 5 stays', async () => {
  await guest.save([written(5)]);
  expect(await outcomeOf(guest.save([written(3)]))).toBe('saved');
  expect(await answerRows(guest.attemptId)).toMatchObject([{ revision: 5, value: 'Version 5' }]);
  expect(await lateRows(guest.attemptId)).toEqual([]);
});

test.each([
  ['Submit', (racer) => racer.submit()],
  [
    'the sweep',
    (racer) => moveDeadline(racer.attemptId, -6).then(() => sql('select close_overdue_attempts()')),
  ],
])('fault 8: saves race %s, and every acknowledged one is in the result', async (_, close) => {
  for (let closeAt = 0; closeAt < 6; closeAt += 1) {
    const racer = await startGuest(token);
    const calls = [1, 2, 3, 4, 5, 6].map(
      (revision) => () =>
        racer.save([{ questionId: 'choice', revision, value: String(revision % 2) }, written(revision)]),
    );
    calls.splice(closeAt, 0, () => close(racer).then(() => ({ results: [] })));
    const results = (await Promise.all(calls.map((call) => call()))).flatMap((reply) => reply.results);
    const newest = (outcome) =>
      results
        .filter((result) => result.questionId === 'written' && result.outcome === outcome)
        .slice(-1)
        .map(({ revision }) => ({ value: `Version ${revision}` }));

    const counted = await answerRows(racer.attemptId);
    const isWritten = (row) => row.question_id === 'written';
    expect(counted.filter(isWritten)).toMatchObject(newest('saved'));
    expect((await lateRows(racer.attemptId)).filter(isWritten)).toMatchObject(newest('late'));
    expect(await attemptRow(racer.attemptId)).toMatchObject({ answered_count: counted.length });
    for (const choice of counted.filter((row) => !isWritten(row))) {
      expect(choice.suggested_score).toBe(choice.value === '1' ? '2' : '0');
    }
  }
});

test('fault 9: a save after Submit leaves the graded answers as they were', async () => {
  const { receipt } = await guest.submit([{ questionId: 'choice', value: '0' }]);
  const graded = await answerRows(guest.attemptId);
  expect(await guest.submit([{ questionId: 'choice', value: '1' }])).toMatchObject({
    results: [{ outcome: 'late' }],
    receipt: { ...receipt, lateCount: 1 },
  });
  expect(await answerRows(guest.attemptId)).toEqual(graded);
  expect(await attemptRow(guest.attemptId)).toMatchObject({ score: '0' });
  expect(await lateRows(guest.attemptId)).toMatchObject([{ value: '1', cause: 'late', accepted: null }]);
});

test('Submit carries unsent answers, and repeating it makes nothing late', async () => {
  const first = await guest.submit([written(1), { questionId: 'code', revision: 1, value: ' \n' }]);
  expect(first.receipt).toMatchObject({
    reference: expect.stringMatching(/^\w{4}-\w{4}$/),
    name: 'Amara Okafor',
    employerName: 'Northwind Labs',
    timedOut: false,
    questionCount: 4,
    answeredCount: 1,
    uploadingCount: 0,
    lateCount: 0,
  });
  expect(await guest.submit([written(1)])).toMatchObject({
    receipt: first.receipt,
    results: [{ outcome: 'saved' }],
  });
});

test('late versions of one answer keep only the newest, however they are ordered or repeated', async () => {
  await guest.submit();
  for (const revision of [2, 4, 3, 4]) expect(await outcomeOf(guest.save([written(revision)]))).toBe('late');
  expect(await lateRows(guest.attemptId)).toMatchObject([{ value: 'Version 4' }]);
});

test('after a takeover the older writer is told, cannot submit, and has its words kept apart', async () => {
  await guest.save([written(7, 'From the phone')]);
  const laptop = await continueElsewhere(guest);
  expect(laptop).toMatchObject({
    writer: 2,
    deadline: guest.deadline,
    answers: [{ value: 'From the phone' }],
  });
  await laptop.save([written(1, 'From the laptop')]);

  expect(await guest.submit([written(8, 'Stale')])).toMatchObject({
    status: 'running',
    isWriter: false,
    results: [{ outcome: 'superseded' }],
  });
  expect(await answerRows(guest.attemptId)).toMatchObject([{ value: 'From the laptop' }]);
  expect(await lateRows(guest.attemptId)).toMatchObject([{ value: 'Stale', cause: 'superseded' }]);
  await expect(guest.call('save', { writer: 2, answers: [] })).rejects.toMatchObject({ status: 404 });
});

test('repeating a takeover gives the same writer, and resuming is no takeover', async () => {
  const claim = newKey();
  const repeats = await Promise.all([1, 2, 3].map(() => guest.call('takeOver', { claim })));
  expect(repeats.map(({ writer }) => writer)).toEqual([2, 2, 2]);
  await continueElsewhere(guest);
  expect(await guest.call('takeOver', { claim })).toMatchObject({ writer: 2, isWriter: false });
  expect(await guest.call('resume', { writer: undefined })).toMatchObject({ writer: 2, isWriter: false });
  expect(await attemptRow(guest.attemptId)).toMatchObject({ writer: 3 });
});

test('other words under a revision that is already stored are kept apart, not dropped', async () => {
  await guest.save([written(1, 'One')]);
  expect(await outcomeOf(guest.save([written(1, 'Two')]))).toBe('superseded');
  expect(await lateRows(guest.attemptId)).toMatchObject([{ value: 'Two' }]);
});

test('text is stored exactly, apart from NUL and half an emoji', async () => {
  const exact = ['null', '[1,2]', '"a" \'b\' \\u0000 -- \t\r\n', '👩🏽‍💻 مرحبا', ''].map((text) => [text, text]);
  for (const [typed, stored] of [...exact, ['a\0b\ud83d', 'ab\ufffd']]) {
    await guest.answer('written', typed);
    expect((await guest.call('resume')).answers).toMatchObject([{ value: stored }]);
  }
});
