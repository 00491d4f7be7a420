export const QUESTION_TYPES = ['mcq', 'coding', 'written', 'spoken'];

/** The database holds questions to the same limits, in private.question_problem. */
export const QUESTION_LIMITS = {
  count: 50,
  promptChars: 4000,
  points: 100,
  minOptions: 2,
  options: 10,
  optionChars: 500,
  languageChars: 30,
  starterCodeChars: 5000,
  testCases: 20,
  testCaseChars: 2000,
  keyPoints: 12,
  keyPointChars: 500,
};
