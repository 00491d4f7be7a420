import { asRead } from '../../../../../dev/testing/documents.js';
import { resumeInsights } from './insights.js';
import { parseResume } from './parseResume.js';

const INDENT = '  ';

function createInput(experience) {
  const lines = asRead(['Ada Byron', 'ada@example.test', 'Experience', ...experience]).map((line) => ({
    ...line,
    text: line.text.trim(),
    isIndented: line.text.startsWith(INDENT),
  }));
  return { lines, today: '2026-06' };
}
const parseExperience = (experience) => parseResume(createInput(experience));

test.each([
  [['Oak Hospital\tHouston, TX', 'Charge Nurse, Medical ICU\t2020 - 2022'], 'Oak Hospital'],
  [['Engineer, Payments\t2020 - 2022', 'Stripe'], 'Stripe'],
  [['Engineer, Acme\t2020 - 2022', 'London'], 'Acme'],
  [['Engineer, Acme\t2020 - 2022', 'Payments Team'], 'Acme'],
  [['Engineer, Acme\t2020 - 2022', 'React, Python, SQL'], 'Acme'],
  [['Organisation: Rao & Co', 'Designation: Accountant', 'Period: 2020 - 2022'], 'Rao & Co'],
  [['Experience: 2020 - 2022', 'Company: Rao & Co', 'Designation: Accountant'], 'Rao & Co'],
])('the employer in %j is %s', (captions, employer) => {
  expect(parseExperience(captions).roles).toMatchObject([{ employer }]);
});

test('a bulleted employer with dates in the next cell dates a role', () => {
  expect(parseExperience(['• Oak Homes Ltd\t2020 - 2022', 'Site Engineer']).experienceYears).toBe(2);
});

test('the period in "Ltd." does not make a caption a sentence', () => {
  expect(parseExperience(['Period: 2020 - 2022 Company name: Oak Ltd.']).experienceYears).toBe(2);
});

test('an indented line without a bullet character is a statement', () => {
  const { statements } = parseExperience([
    'Electrician, Spark, 2020 - 2022',
    `${INDENT}Inspection and testing`,
  ]);
  expect(statements).toMatchObject([{ text: 'Inspection and testing' }]);
});

describe.each([
  [['Career break (raising children)\t2012 - 2021', '• Raised two children']],
  [['Parental leave', '2012 - 2021']],
  [['2012 - 2021', 'Stay-at-home parent']],
])('the break %j', (breakLines) => {
  const experience = ['Carer, Oak House, 2021 - 2026', ...breakLines, 'Carer, Elm Lodge, 2010 - 2012'];

  test('is not counted as experience', () => {
    expect(parseExperience(experience).experienceYears).toBe(7);
  });

  test('is not mentioned to an interviewer', () => {
    const insights = resumeInsights.builtIn(createInput(experience));
    expect(JSON.stringify(insights)).not.toMatch(/break|children|parent|2012/i);
  });
});

test('covering another person’s leave is a role', () => {
  expect(parseExperience(['Maternity leave cover, Teacher, Oak School, 2020 - 2021']).experienceYears).toBe(
    1,
  );
});
