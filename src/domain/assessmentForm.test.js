import { createDraft, newValues, previewOf, valuesFrom, valuesToEdit, withRole } from './assessmentDraft';
import { minutesField, scoreForm } from './assessmentNumbers';
import { fieldsOf, questionFormFor, questionFrom } from './questionForm';

const choice = {
  id: 'a',
  type: 'mcq',
  prompt: 'Pick',
  points: 2,
  options: ['x', 'y'],
  correct: [1],
  multiple: false,
};
const coding = {
  id: 'b',
  type: 'coding',
  prompt: 'Add',
  points: 5,
  language: 'javascript',
  starterCode: 'function add() {}',
  functionName: 'add',
  testCases: [
    { args: '[[1], "it’s"]', expected: '3' },
    { args: '[]', expected: 'null' },
  ],
  keyPoints: ['-1 is handled'],
};
const saved = {
  id: 'one',
  title: 'Check',
  job_title: 'Cook',
  time_limit_min: 30,
  expires_at: '2030-01-01',
  questions: [choice, coding],
};

test.each(['90', ' 90 min ', '90m', '1.5 h', '1,5 hours', '1h30', '1:30', '９０'])(
  '%j is 90 minutes',
  (typed) => {
    expect(minutesField(5).validateSync(typed)).toBe(90);
  },
);

test.each(['', 'min', 'soon', '4', '181', '-30', '7.5', '1e2', '30 s'])('%j is no time limit', (typed) => {
  expect(() => minutesField(5).validateSync(typed)).toThrow('minutes');
});

test('a score is read as people type it, and only out of its own points', () => {
  for (const score of ['3.5', '3,5', '3.5 / 5', '3.5 points'])
    expect(scoreForm(5).validateSync({ score })).toEqual({ score: 3.5 });
  for (const score of ['', '6', '-1', '3/10'])
    expect(() => scoreForm(5).validateSync({ score })).toThrow('0 to 5');
});

test.each([choice, coding])('a $type question comes back from the editor unchanged', (question) => {
  const fields = fieldsOf(question);
  expect(questionFormFor(fields).isValidSync(fields)).toBe(true);
  expect(questionFrom(fields)).toEqual(question);
});

test.each([
  [{ testCases: [{ args: 'hello', expected: '1' }] }, 'Write values with commas'],
  [{ testCases: [{ args: '1', expected: '' }] }, 'Write one value'],
  [{ functionName: '' }, 'Name the function'],
  [{ functionName: 'sum' }, 'The starter code has no sum.'],
])('a coding question with %j is explained', (changes, message) => {
  const fields = { ...fieldsOf(coding), ...changes };
  expect(() => questionFormFor(fields).validateSync(fields)).toThrow(message);
});

test('the title follows the role until it is written by hand', () => {
  const suggested = withRole(withRole(newValues('id'), { title: 'Coo' }), { title: 'Cook' });
  expect(suggested.title).toBe('Cook skills check');
  expect(withRole({ ...suggested, title: 'Knife work' }, { title: 'Chef' }).title).toBe('Knife work');
});

test('a draft of edits undoes nothing that was changed elsewhere since', () => {
  const start = valuesToEdit(saved);
  expect(createDraft(start, start)).toBeNull();
  const draft = createDraft({ ...start, questions: [{ ...coding, points: 9 }, choice] }, start);
  const since = { ...saved, expires_at: '2027-01-01', questions: [{ ...choice, correct: [0] }, coding] };
  expect(valuesFrom(draft, valuesToEdit(since))).toMatchObject({
    expiresAt: '2027-01-01',
    questions: [{ points: 9 }, { correct: [0] }],
  });
});

test('a preview shows one example and no key', () => {
  const { questions } = previewOf(saved, null);
  expect(questions[1].example).toEqual(coding.testCases[0]);
  expect(JSON.stringify(questions)).not.toMatch(/correct|keyPoints|testCases/);
  expect(previewOf(undefined, null)).toBeNull();
});
