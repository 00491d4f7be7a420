import { publicClient } from '../../dev/localSupabase.js';
import { newCandidate, newRecruiter } from '../../dev/testing/accounts.js';
import { newAssessment } from '../../dev/testing/assessments.js';
import { invoke } from '../../dev/testing/calls.js';
import { startFunction } from '../../dev/testing/functionProcess.js';
import { chatReply, startModel } from '../../dev/testing/modelEndpoint.js';
import { AREAS } from '../functions/questions/bank/index.js';
import { dealQuestion } from '../functions/questions/dealQuestion.js';

const request = {
  action: 'generate',
  roleTitle: 'Full Stack Developer',
  skills: ['React', 'SQL'],
  counts: { mcq: 1 },
};
let recruiter;
const generate = (fields, client = recruiter.client) =>
  invoke(client, 'questions', { ...request, ...fields });

beforeAll(async () => {
  recruiter = await newRecruiter();
});

test('fifty questions of all four kinds come from the bank, ready to save', async () => {
  const { questions, ...rest } = await generate({ counts: { mcq: 28, coding: 12, written: 6, spoken: 4 } });
  expect(rest).toEqual({ engine: 'built-in', notice: null });
  expect(await newAssessment(recruiter, { questions })).toMatchObject({ question_count: 50, questions });
});

test('the database accepts every question of the bank', async () => {
  for (const area of AREAS) {
    const questions = area.questions.map((question, place) => ({
      id: `q${place}`,
      ...dealQuestion(question),
    }));
    expect((await newAssessment(recruiter, { questions })).questions).toEqual(questions);
  }
});

test.each([
  [{ counts: {} }, 'Ask for 1 to 50 questions in all.'],
  [{ counts: { mcq: 50, written: 1 } }, 'Ask for 1 to 50 questions in all.'],
  [{ counts: { mcq: 3, written: -1 } }, 'Ask for 1 to 50 questions in all.'],
  [{ counts: { essay: 2 } }, 'A question is multiple choice, coding, written or spoken.'],
  [{ roleTitle: '  ' }, 'Name the role first.'],
  [{ skills: Array(31).fill('SQL') }, 'Give at most 30 skills.'],
])('bad input %# is refused with its cause', async (fields, message) => {
  await expect(generate(fields)).rejects.toMatchObject({ status: 400, message });
});

test('only a recruiter generates, and only the worker asks which engines are on', async () => {
  await expect(generate({}, publicClient())).rejects.toMatchObject({ status: 401 });
  await expect(generate({}, (await newCandidate()).client)).rejects.toMatchObject({ status: 403 });
  await expect(generate({ action: 'engines' })).rejects.toMatchObject({ status: 401 });
});

describe('with a model', () => {
  const keyPoints = ['Count the frames', 'Allow for an empty hive'];
  const mcq = { prompt: 'What calms bees?', right: ['Smoke'], wrong: ['Noise', 'Rain', 'Light'] };
  const coding = {
    prompt: 'Total the frames.',
    language: 'JavaScript',
    functionName: 'total',
    starterCode: 'function total(hives) {}',
    testCases: [{ args: '[[4, 5]]', expected: '9' }],
    keyPoints,
  };
  let model, server;

  beforeAll(async () => {
    model = await startModel();
    server = await startFunction('questions', model.chatSecrets);
  });
  afterAll(() => Promise.all([server.stop(), model.stop()]));

  function write(reply, fields) {
    model.onChat(chatReply(reply));
    const counts = Object.fromEntries(Object.entries(reply).map(([type, list]) => [type, list.length]));
    return server.call({ ...request, roleTitle: 'Beekeeper', counts, ...fields }, { account: recruiter });
  }

  test('it writes on any topic', async () => {
    const { questions, engine } = await write({
      mcq: [mcq],
      coding: [coding],
      spoken: [{ prompt: 'Why?', keyPoints }],
    });
    expect(engine).toBe('model:scripted-chat');
    expect(questions[0].options[questions[0].correct]).toBe('Smoke');
    expect(questions[1]).toMatchObject({ language: 'javascript', testCases: coding.testCases });
    expect((await newAssessment(recruiter, { questions })).questions).toEqual(questions);
  });

  test.each([
    ['is incomplete', { mcq: [mcq] }, { counts: { mcq: 2 } }],
    ['both right and wrong', { mcq: [{ ...mcq, right: ['Rain'] }] }, {}],
    ['repeats a question', { mcq: [mcq] }, { exclude: ['what calms  bees?'] }],
    ['cannot be run', { coding: [{ ...coding, testCases: [{ args: '4, 5', expected: '9' }] }] }, {}],
  ])('a reply is refused: %s', async (cause, reply, fields) => {
    await expect(write(reply, fields)).rejects.toThrow(cause);
  });
});
