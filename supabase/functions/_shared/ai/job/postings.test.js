import { asRead, jobLines } from '../../../../../dev/testing/documents.js';
import { jobDrafting } from './jobDrafting.js';
import { jobReading } from './jobReading.js';
import { NO_PAY } from './pay.js';

const read = (...lines) => jobReading.builtIn({ lines: asRead(lines) }).fields;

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
  [['Sales Manager', 'You will be seeking the Managing Director at each prospect.'], 'Sales Manager'],
])('finds the title in %j', (lines, title) => expect(read(...lines).title).toBe(title));

test.each([
  ['Location: Remote (US)', true],
  ['This role is fully remote, with two team days a year.', true],
  ['Hybrid: work from home two days a week', false],
  ['This position is not eligible for remote work.', false],
  ['Remote: No', false],
  ['You will use remote sensing at remote sites.', false],
  ['Work from home on Fridays', false],
  ['Work from anywhere for up to 4 weeks a year', false],
  ['Work from home, Monday to Friday', true],
  ['This post is home-based.', true],
  ['We provide home-based care.', false],
])('%j is remote: %s', (line, remote) => expect(read('Surveyor', line).remote).toBe(remote));

test('a hybrid job that mentions remote work is not remote', () => {
  expect(read('Surveyor', 'This is a hybrid role.', 'We lend a laptop for remote work.').remote).toBe(false);
});

test.each([
  ['Master’s degree preferred; bachelor’s degree required', 'bachelor'],
  ['M.Sc. or Ph.D. in botany', 'master'],
  ['High school diploma or equivalent', 'secondary'],
  ['You will supervise PhD students with a high degree of care.', null],
  ['No degree required', null],
  ['A bachelor’s degree is not required', null],
  ['ADN required, BSN preferred', 'diploma'],
  ['Ideally you hold a master’s degree', null],
  ['A bachelor’s degree, preferably in botany', 'bachelor'],
  ['BCom Accounting', 'bachelor'],
  ['NVQ Level 3', 'diploma'],
])('%j asks for %s', (line, level) => expect(read('Botanist', line).educationLevel).toBe(level));

test.each([
  ['Toronto', 'CAD'],
  ['Vancouver, WA', 'USD'],
  ['Auckland, New Zealand', 'NZD'],
])('a dollar sign in %s is %s', (location, expected) => {
  expect(read('Analyst', `Location: ${location}`, 'Salary: $70,000').currency).toBe(expected);
});

test('pay with no recognised currency has a notice', () => {
  const { notice } = jobReading.builtIn({ lines: asRead(['Analyst', 'Salary: 80-100k']) });
  expect(notice).toContain('currency of the pay was not recognised');
});

test.each([
  [['Berlin · Full-time', 'Our head office is in Austin, Texas.'], 'Berlin'],
  [['Founded in Austin, Texas, we make bicycles.'], ''],
])('the location in %j is %j', (lines, expected) => {
  expect(read('Engineer', ...lines).location).toBe(expected);
});

test('short list items without bullet characters are not headings', () => {
  const items = ['SQL experience', 'Python required', 'Application support', 'Reports in Tableau'];
  expect(read('Analyst', 'Requirements', ...items).skills).toEqual(['SQL', 'Python', 'Tableau']);
});

test('a line in a heading style opens a section', () => {
  const [title, heading, item] = asRead(['Analyst', 'Acme Benefits', 'A free course in Python every year']);
  const { fields } = jobReading.builtIn({ lines: [title, { ...heading, style: 'bold' }, item] });
  expect(fields.skills).toEqual([]);
});

test('a draft takes a lone city as its location', () => {
  const { fields } = jobDrafting.builtIn({ title: 'Care Assistant', keyPoints: '£12.50 an hour, Leeds' });
  expect(fields.location).toBe('Leeds');
});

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
