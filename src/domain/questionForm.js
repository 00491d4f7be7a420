import { array, object, string } from 'yup';
import { FUNCTION_NAME } from '../../supabase/functions/_shared/rules/functionName';
import { QUESTION_LIMITS as LIMITS } from '../../supabase/functions/_shared/rules/questions';
import { withoutBullet } from '../utils/bullets';
import { wholeNumberField } from './assessmentNumbers';
import { formatArguments } from './testCases';

export { QUESTION_LIMITS, QUESTION_TYPES } from '../../supabase/functions/_shared/rules/questions';

export const USUAL_LANGUAGES = ['JavaScript', 'Python', 'Java', 'SQL'];
const USUAL_POINTS = { mcq: 1, coding: 10, written: 5, spoken: 5 };

const isFilled = (text) => Boolean(text?.trim());
const upTo = (chars) => string().max(chars, `Use at most ${chars.toLocaleString('en')} characters.`);

export const takesTestCases = (language = '') => /^(js|java ?script|node(\.?js)?)$/i.test(language.trim());

const languageName = (language = 'javascript') =>
  USUAL_LANGUAGES.find((name) => name.toLowerCase() === language) ?? language;

function isJson(text) {
  try {
    JSON.parse(text);
    return true;
  } catch {
    return false;
  }
}

// Phones curl quotes, and JavaScript's habit is single ones.
const asJson = (text) => [text, text.replace(/[“”„]/g, '"'), text.replace(/[“”„‘’']/g, '"')].find(isJson);
const asArguments = (text = '') => asJson(`[${text.trim()}]`);

const linesOf = (text = '') =>
  text
    .split(/[\r\n]+/)
    .map((line) => withoutBullet(line).trim())
    .filter(Boolean);

const isUsed = ({ args, expected }) => isFilled(args) || isFilled(expected);

/** What the editor holds for a question. `{ id, type }` alone gives an empty one. */
export const fieldsOf = (question) => ({
  id: question.id,
  type: question.type,
  prompt: question.prompt ?? '',
  points: String(question.points ?? USUAL_POINTS[question.type]),
  multiple: question.multiple ?? false,
  options: (question.options ?? ['', '', '']).map((text, index) => ({
    text,
    isCorrect: question.correct?.includes(index) ?? false,
  })),
  language: languageName(question.language),
  starterCode: question.starterCode ?? '',
  functionName: question.functionName ?? '',
  // Arguments are edited as they stand in a call, without the brackets of the stored list.
  testCases: (question.testCases ?? []).map(({ args, expected }) => ({
    args: formatArguments(args),
    expected,
  })),
  keyPoints: (question.keyPoints ?? []).join('\n'),
});

function choiceFrom({ options, multiple }) {
  const filled = options.filter(({ text }) => isFilled(text));
  return {
    options: filled.map(({ text }) => text.trim()),
    correct: filled.flatMap(({ isCorrect }, index) => (isCorrect ? [index] : [])),
    multiple,
  };
}

function codingFrom({ language, starterCode, functionName, testCases }) {
  if (!takesTestCases(language)) return { language: language.trim().toLowerCase(), starterCode };
  return {
    language: 'javascript',
    starterCode,
    functionName: functionName.trim() || undefined,
    testCases: testCases
      .filter(isUsed)
      .map(({ args, expected }) => ({ args: asArguments(args), expected: asJson(expected.trim()) })),
  };
}

/** The question that valid editor fields describe. Rows left empty are dropped. */
export function questionFrom(fields) {
  const { id, type } = fields;
  return {
    id,
    type,
    prompt: fields.prompt.trim(),
    points: common.fields.points.cast(fields.points),
    ...(type === 'mcq' ? choiceFrom(fields) : { keyPoints: linesOf(fields.keyPoints) }),
    ...(type === 'coding' && codingFrom(fields)),
  };
}

function choiceProblem(fields) {
  const { options, correct, multiple } = choiceFrom(fields);
  if (options.length < LIMITS.minOptions) return `Write at least ${LIMITS.minOptions} options.`;
  if (options.some((text) => text.length > LIMITS.optionChars))
    return `Keep each option within ${LIMITS.optionChars} characters.`;
  if (new Set(options).size < options.length) return 'Two options are the same.';
  if (!correct.length) return 'Mark the correct option.';
  return correct.length > 1 && !multiple ? 'Mark one option, or allow several answers.' : null;
}

function functionNameProblem({ functionName = '', starterCode, testCases }) {
  const name = functionName.trim();
  if (!name) return testCases.some(isUsed) ? 'Name the function that the test cases call.' : null;
  if (!FUNCTION_NAME.test(name)) return 'Give the name alone, such as sumPrices.';
  return isFilled(starterCode) && !starterCode.includes(name) ? `The starter code has no ${name}.` : null;
}

const refuseWith = (problemOf) => (_value, context) => {
  const message = problemOf(context.parent);
  return !message || context.createError({ message: () => message });
};

const common = object({
  prompt: upTo(LIMITS.promptChars).trim().required('Write the question.'),
  points: wholeNumberField(1, LIMITS.points),
});

const choiceForm = common.shape({ options: array().test(refuseWith(choiceProblem)) });

const openForm = common.shape({
  keyPoints: string()
    .test(
      'few',
      `Keep to ${LIMITS.keyPoints} key points.`,
      (text) => linesOf(text).length <= LIMITS.keyPoints,
    )
    .test('short', `Keep each key point within ${LIMITS.keyPointChars} characters.`, (text) =>
      linesOf(text).every((line) => line.length <= LIMITS.keyPointChars),
    ),
});

const codingForm = openForm.shape({
  language: upTo(LIMITS.languageChars).trim().required('Name the language.'),
  starterCode: upTo(LIMITS.starterCodeChars),
});

const testCaseForm = object({
  args: upTo(LIMITS.testCaseChars - '[]'.length).test(
    'values',
    'Write values with commas between, such as [1, 2], "text", true.',
    (text) => Boolean(asArguments(text)),
  ),
  expected: upTo(LIMITS.testCaseChars).test(
    'value',
    'Write one value, such as 3, "text" or {"total": 3}.',
    (text = '', { parent }) => !isUsed(parent) || Boolean(asJson(text.trim())),
  ),
});

const testedCodingForm = codingForm.shape({
  functionName: string().test(refuseWith(functionNameProblem)),
  testCases: array(testCaseForm),
});

export function questionFormFor({ type, language }) {
  if (type === 'mcq') return choiceForm;
  if (type !== 'coding') return openForm;
  return takesTestCases(language) ? testedCodingForm : codingForm;
}
