import { asRead, jobLines } from '../../../../../dev/testing/documents.js';
import { jobDrafting } from './jobDrafting.js';
import { jobReading } from './jobReading.js';
import { NO_PAY, payIn } from './pay.js';

const read = (...lines) => jobReading.builtIn({ lines: asRead(lines) }).fields;

test.each([
  ['Salary: £28,000-£32,000 pa plus £2,000 bonus', 28_000, 32_000, 'year', 'GBP'],
  ['$50-60k', 50_000, 60_000, 'year', 'USD'],
  ['Salary 50 000 – 60.000 EUR', 50_000, 60_000, 'year', 'EUR'],
  ['Pay range: $18.50/hr - $22.00/hr', 18.5, 22, 'hour', 'USD'],
  ['Work 37.5 hours per week at CA$21 an hour', 21, 21, 'hour', 'CAD'],
  ['SALARY\n$4,500-$5,200/mo.', 4500, 5200, 'month', 'USD'],
  ['Signing bonus of $5,000. Base salary is $120K to $150K', 120_000, 150_000, 'year', 'USD'],
  ['Minimum salary: $45,000\nMaximum salary: $60,000', 45_000, 60_000, 'year', 'USD'],
  ['Up to £40k DOE', null, 40_000, 'year', 'GBP'],
  ['Pay starts at $19 per hour', 19, null, 'hour', 'USD'],
  ['CTC: 12-18 LPA', 1_200_000, 1_800_000, 'year', 'INR'],
])('reads the pay in %j', (text, salaryMin, salaryMax, salaryPeriod, currency) => {
  expect(payIn(text.split('\n')).fields).toEqual({ salaryMin, salaryMax, salaryPeriod, currency });
});

test('a rate for another period is converted, and says so', () => {
  expect(payIn(['£400 per day'])).toMatchObject({
    fields: { salaryMin: 50, salaryPeriod: 'hour' },
    notice: expect.stringContaining('daily'),
  });
});

test.each([
  'Manage a $2,000,000 budget annually',
  'We offer a 401k and a $500 per year learning budget',
  'A $3 million grant pays for this role',
  'Pay grade 12. Position number 504321',
  'Paid time off: 20 days per year',
])('finds no pay in %j', (text) => expect(payIn([text])).toBeNull());

test('fills every field of a posting, and keeps its own words', () => {
  expect(read(...jobLines(), 'Apply now', 'Benefits', '• Free first aid course')).toEqual({
    title: 'Senior Data Analyst',
    description: expect.stringMatching(
      /^Location.*\n\nResponsibilities\n• Own the weekly.*subject\.\n\nBenefits/s,
    ),
    skills: ['SQL', 'Python', 'Tableau'],
    location: 'Leeds, United Kingdom',
    remote: false,
    educationLevel: 'bachelor',
    salaryMin: 48_000,
    salaryMax: 56_000,
    salaryPeriod: 'year',
    currency: 'GBP',
  });
});

test('an absent field stays empty', () => {
  expect(read('We would like somebody to join us and help with whatever comes up.')).toMatchObject({
    title: '',
    skills: [],
    location: '',
    remote: false,
    educationLevel: null,
    ...NO_PAY,
  });
});

test.each([
  [['Oak Museum', 'Reports to: Chief Curator', 'Job title: Registrar'], 'Registrar'],
  [['Job title\tDepartment', 'Lab Technician II\tBiology'], 'Lab Technician II'],
  [['JOB DESCRIPTION: SENIOR QA ENGINEER'], 'Senior QA Engineer'],
  [['Senior Web Developer', 'We are looking for a Web Developer to join us.'], 'Senior Web Developer'],
  [
    ['Program Specialist 2', 'The county is seeking a friendly Volunteer Coordinator for its parks.'],
    'Volunteer Coordinator',
  ],
  [
    ['The college invites applications for a full-time, 12-month curator of fishes. It starts in May.'],
    'Curator of fishes',
  ],
])('finds the title in %j', (lines, title) => expect(read(...lines).title).toBe(title));

test.each([
  ['Location: Remote (US)', true],
  ['This role is fully remote, with two team days a year.', true],
  ['Hybrid: work from home two days a week', false],
  ['This position is not eligible for remote work.', false],
  ['Remote: No', false],
  ['You will use remote sensing at remote sites.', false],
])('%j is remote: %s', (line, remote) => expect(read('Surveyor', line).remote).toBe(remote));

test.each([
  ['Master’s degree preferred; bachelor’s degree required', 'bachelor'],
  ['M.Sc. or Ph.D. in botany', 'master'],
  ['High school diploma or equivalent', 'secondary'],
  ['You will supervise PhD students with a high degree of care.', null],
])('%j asks for %s', (line, level) => expect(read('Botanist', line).educationLevel).toBe(level));

test('a draft sorts the key points, the same from lines or commas, and adds none', () => {
  const points = [
    'react',
    'TypeScript',
    '5+ years experience',
    'lead a team of 4',
    'Austin, TX',
    '$120,000-140,000',
    'GraphQL a plus',
  ];
  const draft = (keyPoints) => jobDrafting.builtIn({ title: 'Engineering Lead', keyPoints }).fields;
  const fields = draft(points.map((point) => `- ${point}`).join('\r\n'));
  expect(draft(points.join(', '))).toEqual(fields);
  expect(fields).toMatchObject({
    skills: ['React', 'TypeScript', 'GraphQL'],
    location: 'Austin, TX',
    salaryMin: 120_000,
    educationLevel: null,
  });
  expect(fields.description.split('\n\n')).toEqual([
    'About the role\nWe are hiring an Engineering Lead in Austin, TX. The role calls on React, TypeScript and GraphQL.',
    'What you will do\n• Lead a team of 4',
    'What you bring\n• Skills in React and TypeScript\n• 5+ years experience',
    'Nice to have\n• GraphQL a plus',
    'What we offer\n• Pay: $120,000-140,000',
  ]);
});
