import { array, lazy, object, string } from 'yup';
import { MAX_MINUTES, minutesField, wholeNumberField } from './assessmentNumbers';
import { QUESTION_LIMITS, QUESTION_TYPES, questionFormFor } from './questionForm';

const MIN_TITLE_CHARS = 3;
export const MAX_TITLE_CHARS = 120;
const MIN_MINUTES = 5;
const USUAL_MINUTES = { mcq: 1, coding: 10, written: 5, spoken: 4 };

export const totalPoints = (questions) => questions.reduce((sum, { points }) => sum + points, 0);

export function suggestedMinutes(questions) {
  const minutes = questions.reduce((sum, { type }) => sum + USUAL_MINUTES[type], 0);
  return Math.min(Math.ceil(minutes / MIN_MINUTES) * MIN_MINUTES, MAX_MINUTES);
}

const titleField = (noun) => {
  const message = `The ${noun} needs ${MIN_TITLE_CHARS} to ${MAX_TITLE_CHARS} characters.`;
  return string()
    .transform((value) => value.replace(/\s+/g, ' ').trim())
    .required(`Enter the ${noun}.`)
    .min(MIN_TITLE_CHARS, message)
    .max(MAX_TITLE_CHARS, message);
};

const timeLimit = minutesField(MIN_MINUTES);

/** The minutes typed so far, or null while they are not a time limit. */
export const timeLimitIn = ({ timeLimitMin }) =>
  timeLimit.isValidSync(timeLimitMin) ? timeLimit.cast(timeLimitMin) : null;

export const stepForms = [
  object({ roleTitle: titleField('role'), title: titleField('title') }),
  object({
    questions: array()
      .min(1, 'Add at least one question.')
      .max(QUESTION_LIMITS.count, `Keep to ${QUESTION_LIMITS.count} questions.`),
  }),
  object({ timeLimitMin: timeLimit }),
  object({
    expiresAt: string().test(
      'ahead',
      'Choose a closing time in the future.',
      (moment, { parent }) => moment === parent.savedExpiresAt || new Date(moment) > new Date(),
    ),
  }),
];

export const assessmentForm = stepForms.reduce((whole, step) => whole.concat(step));

/** The schema of what is in front of the recruiter: the open question, or else the step. */
export const formInView = lazy(({ editing, step }) =>
  editing ? object({ editing: questionFormFor(editing) }) : stepForms[step],
);

export const generatingForm = (room) =>
  object({
    counts: object(
      Object.fromEntries(
        QUESTION_TYPES.map((type) => [type, wholeNumberField(0, QUESTION_LIMITS.count).default(0)]),
      ),
    ).test('total', `Ask for 1 to ${room} questions in all.`, (counts) => {
      const total = Object.values(counts).reduce((sum, count) => sum + count, 0);
      return Number.isNaN(total) || (total >= 1 && total <= room);
    }),
  });
