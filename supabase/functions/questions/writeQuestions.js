import { badReply } from '../_shared/ai/failures.js';
import { list, shape, text } from '../_shared/ai/replySchema.js';
import { fold } from '../_shared/rules/fold.js';
import { FUNCTION_NAME } from '../_shared/rules/functionName.js';
import { dealQuestion } from './dealQuestion.js';
import { pickFromBank } from './pickFromBank.js';

const EXCLUDED_CHARS_SENT = 200;

const prompt = text(1000);
const keyPoints = list(text(200), 2, 5);
const REPLY_SHAPES = {
  mcq: shape({ prompt, right: list(text(200), 1, 3), wrong: list(text(200), 2, 4) }),
  coding: shape({
    prompt,
    language: text(30),
    functionName: text(64),
    starterCode: text(1000),
    testCases: list(shape({ args: text(300), expected: text(300) }), 0, 8),
    keyPoints,
  }),
  written: shape({ prompt, keyPoints }),
  spoken: shape({ prompt, keyPoints }),
};

const hasRepeats = (texts) => new Set(texts).size < texts.length;

function isRunnable({ args, expected }) {
  try {
    JSON.parse(expected);
    return Array.isArray(JSON.parse(args));
  } catch {
    return false;
  }
}

function checkedCoding({ testCases, functionName, ...question }) {
  const language = question.language.toLowerCase();
  if (language !== 'javascript') return { ...question, language };
  if (!FUNCTION_NAME.test(functionName) || !testCases.every(isRunnable))
    throw badReply('has test cases that cannot be run');
  return { ...question, language, functionName, testCases };
}

function checked(question) {
  if (question.type === 'mcq' && hasRepeats([...question.right, ...question.wrong])) {
    throw badReply('marks one option both right and wrong');
  }
  return question.type === 'coding' ? checkedCoding(question) : question;
}

function questionsFrom(reply, _draft, { counts, exclude }) {
  const questions = Object.keys(counts).flatMap((type) =>
    reply[type].map((question) => checked({ type, ...question })),
  );
  const prompts = [...new Set(exclude.map(fold)), ...questions.map((question) => fold(question.prompt))];
  if (hasRepeats(prompts)) throw badReply('repeats a question');
  return { questions: questions.map(dealQuestion), notice: null };
}

export const writeQuestions = {
  name: 'write-questions',
  version: 1,
  builtIn: pickFromBank,
  model: {
    instructions: [
      'Write a skills assessment for the role `roleTitle` with these `skills`, with `counts` questions of each kind.',
      'Each tests something used in that job, stands alone, and differs from the others and from those in `exclude`.',
      'Ask nothing about private life, health, age, origin or beliefs.',
      'mcq: `right` and `wrong` options are equally plausible and of like length, four in all.',
      'coding: use JavaScript unless the role calls for another language. `starterCode` is an empty function.',
      'For JavaScript give at least 4 test cases: `args` is a JSON array of arguments and `expected` the JSON result.',
      'written and spoken: answerable in three minutes. `keyPoints` are the short facts that a good answer states.',
    ].join(' '),
    data: (input) => ({
      ...input,
      exclude: input.exclude.map((used) => used.slice(0, EXCLUDED_CHARS_SENT).toWellFormed()),
    }),
    reply: ({ counts }) =>
      shape(
        Object.fromEntries(
          Object.entries(counts).map(([type, count]) => [type, list(REPLY_SHAPES[type], count, count)]),
        ),
      ),
    result: questionsFrom,
  },
};
