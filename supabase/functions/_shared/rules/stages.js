// Which move is allowed is decided in SQL, by private.allowed_moves.
export const FORWARD_STAGES = ['Pending', 'Reviewed', 'Interviewing', 'Assessment', 'Hired'];
export const STAGES = [...FORWARD_STAGES, 'Rejected'];

export const INTERVIEW_REQUEST = { maxQuestions: 10, maxQuestionChars: 500, dueInDays: 7 };

const NOT_A_DATE = 'The due date is not a date.';

export function defaultDueDate() {
  const due = new Date();
  due.setDate(due.getDate() + INTERVIEW_REQUEST.dueInDays);
  return due.toISOString();
}

/** What a recruiter confirms on a move to Interviewing. The app and the functions each pass their own yup. */
export function interviewRequestRules({ array, object, string }) {
  const { maxQuestions, maxQuestionChars } = INTERVIEW_REQUEST;
  const question = string()
    .required('Write the question, or remove it.')
    .matches(/\S/, 'Write the question, or remove it.')
    .matches(/^[^\0\p{Cs}]*$/u, 'This question has a character that cannot be saved.')
    .max(maxQuestionChars, `A question can have at most ${maxQuestionChars} characters.`);
  return object({
    questions: array(question)
      .min(1, 'Ask at least one question.')
      .max(maxQuestions, `Ask at most ${maxQuestions} questions.`),
    dueAt: string()
      .datetime({ allowOffset: true, message: NOT_A_DATE })
      .test('exists', NOT_A_DATE, (dueAt) => dueAt === undefined || !Number.isNaN(Date.parse(dueAt)))
      .test('ahead', 'Choose a due date in the future.', (dueAt) => !(Date.parse(dueAt) <= Date.now())),
  });
}
