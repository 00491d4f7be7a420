import Papa from 'papaparse';
import { resultsFile } from './assessmentCsv';

const questions = [
  { id: 'a', prompt: 'Pick\none' },
  { id: 'b', prompt: 'Speak' },
  { id: 'c', prompt: 'Added later' },
];
const attempt = {
  name: 'Zoë "Z", 李',
  email: 'zoe@example.com',
  started_at: '2027-01-07T10:00:00Z',
  submitted_at: '2027-01-07T10:22:00Z',
  percent: null,
  score: 0,
  scores: { a: 0, b: null },
};
const fileOf = (changes) => resultsFile('Check', { questions, rows: [{ ...attempt, ...changes }] }).text;

test('a row tells zero from to score and from not asked, and keeps the name as typed', () => {
  expect(fileOf()).toMatch(/^\uFEFF/);
  expect(Papa.parse(fileOf(), { header: true }).data).toMatchObject([
    {
      Name: attempt.name,
      'Score (%)': 'To score',
      Minutes: '22',
      'Q1: Pick one': '0',
      'Q2: Speak': 'To score',
      'Q3: Added later': '',
    },
  ]);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1', '\t=1', '=1\n+2', '＝1', 'Ann;=1+1', 'Ann;"=1"'])(
  'the name %j starts no formula, however the file is split',
  (name) => {
    expect(
      fileOf({ name })
        .split(/[,;\t\n]/)
        .filter((cell) => /^[\s"]*[=+\-@＝]/.test(cell)),
    ).toEqual([]);
  },
);
