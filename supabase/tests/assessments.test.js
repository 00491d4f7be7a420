import { randomUUID } from 'node:crypto';
import { newRecruiter } from '../../dev/testing/accounts.js';
import { callAs, fourQuestions, newAssessment } from '../../dev/testing/assessments.js';
import { sql } from '../../dev/testing/database.js';
import { openLink, startGuest } from '../../dev/testing/guests.js';
import { newJob } from '../../dev/testing/jobs.js';
import { QUESTION_LIMITS as LIMITS } from '../functions/_shared/rules/questions.js';

const [choice, code, written] = fourQuestions;
const text = (chars) => 'x'.repeat(chars);
const times = (count, make) => Array.from({ length: count }, (_, place) => make(place));

let recruiter;
beforeAll(async () => {
  recruiter = await newRecruiter();
});

test('a repeated save makes one assessment, one question set and one draft job', async () => {
  const fields = { id: randomUUID(), roleTitle: 'Night Porter' };
  const [first, second] = await Promise.all(times(2, () => newAssessment(recruiter, fields)));
  expect(second).toMatchObject({
    token: first.token,
    question_set_id: first.question_set_id,
    total_points: 15,
  });
  await newAssessment(recruiter, { roleTitle: ' night  PORTER ' });
  expect(
    await sql(`select status from jobs where recruiter_id = $1 and title ilike '%porter%'`, [recruiter.id]),
  ).toEqual([{ status: 'draft' }]);
});

test('questions at every limit that the app knows are accepted', async () => {
  const longJson = JSON.stringify([text(LIMITS.testCaseChars - 4)]);
  const questions = [
    { ...choice, options: times(LIMITS.options, () => text(LIMITS.optionChars)), points: LIMITS.points },
    {
      ...code,
      prompt: text(LIMITS.promptChars),
      starterCode: text(LIMITS.starterCodeChars),
      testCases: times(LIMITS.testCases, () => ({ args: longJson, expected: longJson })),
      keyPoints: times(LIMITS.keyPoints, () => text(LIMITS.keyPointChars)),
    },
    ...times(LIMITS.count - 2, (place) => ({ ...written, id: `w${place}` })),
  ];
  expect((await newAssessment(recruiter, { questions })).questions).toEqual(questions);
});

test.each([
  ['an unknown kind', { ...written, type: 'essay' }, 'must be multiple choice'],
  ['a blank prompt', { ...written, prompt: ' \n' }, 'needs a text'],
  ['a long prompt', { ...written, prompt: text(LIMITS.promptChars + 1) }, 'needs a text'],
  ['half a point', { ...written, points: 1.5 }, 'whole number of points'],
  ['too many points', { ...written, points: LIMITS.points + 1 }, 'whole number of points'],
  ['too many key points', { ...written, keyPoints: times(LIMITS.keyPoints + 1, String) }, 'key points'],
  ['one option', { ...choice, options: ['a'], correct: [0] }, '2 to 10 options'],
  ['no key', { ...choice, correct: [] }, 'correct options'],
  ['a key past the options', { ...choice, correct: [3] }, 'correct options'],
  ['two keys for one answer', { ...choice, correct: [0, 1] }, 'only one option'],
  ['arguments that are no list', { ...code, testCases: [{ args: '1', expected: '1' }] }, 'not JSON'],
  ['a result that is no JSON', { ...code, testCases: [{ args: '[]', expected: 'yes' }] }, 'not JSON'],
  ['code for a function name', { ...code, functionName: 'a();b' }, 'name of the function'],
  ['test cases in Python', { ...code, language: 'python' }, 'only in JavaScript'],
  ['nothing in it', null, 'needs an id'],
])('a question with %s is refused by its number', async (_fault, question, cause) => {
  await expect(newAssessment(recruiter, { questions: [fourQuestions[3], question] })).rejects.toThrow(
    new RegExp(`^Question 2 .*${cause}`),
  );
});

test.each([
  [{ questions: [] }, '1 to 50 questions'],
  [{ questions: [written, written] }, 'same id'],
  [{ title: ' ab ' }, 'title needs'],
  [{ roleTitle: '' }, 'role needs'],
  [{ timeLimitMin: 4 }, '5 to 180'],
  [{ expiresAt: new Date(0) }, 'in the future'],
])('bad settings are refused with their cause (%#)', async (fields, cause) => {
  await expect(newAssessment(recruiter, fields)).rejects.toThrow(cause);
});

test('fields of another kind of question are not stored', async () => {
  const { questions } = await newAssessment(recruiter, {
    questions: [{ ...written, options: ['a'], solution: 'b' }],
  });
  expect(questions).toEqual([written]);
});

test('another recruiter’s assessment or job cannot be saved over or used', async () => {
  const stranger = await newRecruiter();
  const [{ id }, job] = await Promise.all([newAssessment(recruiter), newJob(recruiter)]);
  await expect(newAssessment(stranger, { id })).rejects.toMatchObject({ status: 404 });
  await expect(newAssessment(stranger, { jobId: job.id })).rejects.toMatchObject({ status: 404 });
});

test('revoking and closing stop only new starts, and a closed assessment can be edited', async () => {
  const { id, token } = await newAssessment(recruiter);
  const guest = await startGuest(token);
  await callAs(recruiter, 'revoke_shared_link', { id });
  await expect(startGuest(token)).rejects.toMatchObject({ code: 'link_revoked' });
  await callAs(recruiter, 'close_assessment', { id });
  const closed = await callAs(recruiter, 'read_assessment', { id });
  expect(await openLink(closed.token)).toMatchObject({ state: 'closed' });
  expect((await guest.answer('written', 'Still here')).results).toMatchObject([{ outcome: 'saved' }]);
  expect(
    await newAssessment(recruiter, { id, title: 'Renamed', expiresAt: closed.expires_at }),
  ).toMatchObject({
    title: 'Renamed',
    is_open: false,
  });
});

test('the list holds only the caller’s assessments, open ones first, with their counts', async () => {
  const owner = await newRecruiter();
  const open = await newAssessment(owner);
  const closed = await newAssessment(owner);
  await callAs(owner, 'close_assessment', { id: closed.id });
  const [speaker] = await Promise.all(times(2, () => startGuest(open.token)));
  await speaker.speak('spoken');
  await speaker.submit();
  expect(await callAs(owner, 'list_assessments')).toMatchObject({
    next: null,
    rows: [
      { id: open.id, started: 2, submitted: 1, to_review: 1 },
      { id: closed.id, started: 0 },
    ],
  });
});
