import { findAreas } from './areasFor.js';
import { dealQuestion } from './dealQuestion.js';
import { pickFromBank } from './pickFromBank.js';

const pick = (roleTitle, counts, more) =>
  pickFromBank({ roleTitle, skills: [], exclude: [], counts, ...more });
const promptsOf = ({ questions }) => questions.map(({ prompt }) => prompt);

test.each([
  ['Registered Nurse', [], ['Care and support', 'Nursing']],
  ['Care Assistant', [], ['Care and support']],
  ['Customer Care Agent', [], ['Customer service']],
  ['ELECTRICIAN', [], ['Electrical work', 'Site safety']],
  ['Account Executive', [], ['Sales']],
  ['Key Accounts Manager', [], ['Sales']],
  ['Accounts Assistant', [], ['Accounting', 'Spreadsheets']],
  ['Hotel Housekeeper', ['Housekeeping'], []],
  ['Pharmacist', ['Dispensing'], []],
  ['Veterinary Nurse', [], []],
  ['Driving Instructor', [], []],
  ['Business Developer', [], ['Sales']],
  ['Senior Accountant', [], ['Accounting', 'Spreadsheets']],
  ['Front-end Developer', [], ['JavaScript', 'Programming', 'Web interfaces']],
  ['Specialist', ['postgres', 'K8S'], ['Cloud and operations', 'SQL and databases']],
  ['Specialist', ['Rust'], ['Programming']],
])('%s with %j gets questions on %j', (roleTitle, skills, names) => {
  expect(
    findAreas({ roleTitle, skills })
      .map(({ name }) => name)
      .sort(),
  ).toEqual(names);
});

test('it gives the kinds and counts asked for', () => {
  const { questions, notice } = pick('Frontend Developer', { mcq: 3, coding: 2, spoken: 1 });
  expect(questions.map(({ type }) => type)).toEqual(['mcq', 'mcq', 'mcq', 'coding', 'coding', 'spoken']);
  expect(notice).toBeNull();
});

test('asking for more gives other questions', () => {
  const exclude = promptsOf(pick('Chef', { mcq: 3 }));
  expect(new Set([...exclude, ...promptsOf(pick('Chef', { mcq: 2 }, { exclude }))]).size).toBe(5);
});

test('it says when it runs short, and adds nothing from another field', () => {
  const { questions, notice } = pick('Chef', { mcq: 20, coding: 1, written: 1 });
  expect(questions).toHaveLength(6);
  expect(notice).toContain('5 of 20 multiple choice and 0 of 1 coding.');
});

test('it says when it does not cover a role', () => {
  const { questions, notice } = pick('Beekeeper', { written: 1 });
  expect(questions).toHaveLength(1);
  expect(notice).toContain('does not cover this role');
});

test('it names the area when only the field of a skill matches', () => {
  const { notice } = pick('Specialist', { written: 1 }, { skills: ['Rust'] });
  expect(notice).toContain('questions from related work: Programming.');
});

test('the right options land in every place, and the key follows them', () => {
  const question = { type: 'mcq', prompt: 'Which are even?', right: ['2', '4'], wrong: ['1', '3'] };
  const deals = Array.from({ length: 300 }, () => dealQuestion(question));
  expect(new Set(deals.map(({ correct }) => correct.join())).size).toBe(6);
  for (const { options, correct } of deals)
    expect(correct.map((place) => options[place]).sort()).toEqual(['2', '4']);
});
