import { newCandidate, newRecruiter } from '../../dev/testing/accounts.js';
import { giveResume } from '../../dev/testing/candidates.js';
import { docxOf, jobLines, resumeLines } from '../../dev/testing/documents.js';
import { startFunction } from '../../dev/testing/functionProcess.js';
import { chatReply, MODEL_FAILURES, startModel } from '../../dev/testing/modelEndpoint.js';

const ENGINE = 'model:scripted-chat';
const UNAVAILABLE = { code: 'analysis_unavailable' };

let model, documents, recruiter;
beforeAll(async () => {
  model = await startModel();
  [documents, recruiter] = await Promise.all([startFunction('documents', model.chatSecrets), newRecruiter()]);
});
afterAll(() => Promise.all([documents.stop(), model.stop()]));

function answered(script, input, options) {
  model.onChat(script);
  return documents.call(input, { account: recruiter, ...options });
}

test('insights need exactly 8 questions, can be retried, and tell the model nothing personal', async () => {
  const insightsFrom = (script) =>
    answered(script, { action: 'resumeInsights' }, { file: docxOf(resumeLines()) });
  const questions = Array.from({ length: 8 }, (_, place) => `Question ${place}?`);
  const reply = { summary: 'A developer.', strengths: ['Fast'], gaps: [], questions };
  await expect(insightsFrom(MODEL_FAILURES['a 500'])).rejects.toMatchObject(UNAVAILABLE);
  await expect(insightsFrom(chatReply({ ...reply, questions: questions.slice(1) }))).rejects.toMatchObject(
    UNAVAILABLE,
  );
  expect(await insightsFrom(chatReply(reply))).toMatchObject({ ...reply, engine: ENGINE });
  const { resume } = model.requests.at(-1).data;
  expect(resume).toContain('Harbour Group');
  expect(resume).not.toMatch(/Amara|example|Alder/);
  expect(await insightsFrom(MODEL_FAILURES['a 500'])).toMatchObject(reply);
});

test('feedback takes rewrites of the lines that were sent, and none with an invented figure', async () => {
  const account = await newCandidate();
  await giveResume(account);
  const feedbackFrom = (rewrite) =>
    answered(chatReply({ rewrites: [rewrite] }), { action: 'resumeFeedback' }, { account });
  await expect(feedbackFrom({ id: 2, rewrite: 'Wrote it.' })).rejects.toMatchObject(UNAVAILABLE);
  await expect(feedbackFrom({ id: 1, rewrite: 'Saved 73 hours.' })).rejects.toThrow('adds a figure');
  expect(
    await feedbackFrom({ id: 1, rewrite: 'Wrote the weekly update for [how many] people.' }),
  ).toMatchObject({
    engine: ENGINE,
    rewrites: [
      { before: expect.stringContaining('Responsible for'), after: expect.stringContaining('Wrote') },
    ],
  });
});

test('a job description takes the fields from the model, but only pay that it states', async () => {
  const pay = { lowest: '£48,000', highest: '56,000', period: 'year', currency: 'GBP' };
  const reply = {
    title: 'Data Analyst',
    skills: ['sql', 'postgres'],
    location: null,
    remote: false,
    educationLevel: null,
    pay,
  };
  const jobFrom = (changes) =>
    answered(chatReply({ ...reply, ...changes }), { action: 'readJob' }, { file: docxOf(jobLines()) });
  await expect(jobFrom({ pay: { ...pay, highest: '99,000' } })).rejects.toThrow(
    'pay that the document does not',
  );
  expect((await jobFrom({})).fields).toMatchObject({
    title: 'Data Analyst',
    skills: ['SQL', 'PostgreSQL'],
    location: '',
    salaryMin: 48_000,
    salaryMax: 56_000,
    description: expect.stringContaining('You will join a team of five'),
  });
});

test('a draft is written by the model around the pay that the recruiter gave', async () => {
  const reply = {
    opening: 'Join our workshop.',
    duties: ['Weld frames'],
    required: [],
    preferred: [],
    offer: ['£18 an hour'],
    skills: ['tig'],
  };
  expect(
    await answered(chatReply(reply), { action: 'draftJob', title: 'Welder', keyPoints: '£18 an hour' }),
  ).toMatchObject({
    engine: ENGINE,
    fields: {
      description:
        'About the role\nJoin our workshop.\n\nWhat you will do\n• Weld frames\n\nWhat we offer\n• £18 an hour',
      skills: ['TIG welding'],
      salaryMin: 18,
    },
  });
});
