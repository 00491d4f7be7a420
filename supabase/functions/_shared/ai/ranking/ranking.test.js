import fc from 'fast-check';
import { yearsAsked } from './jobNeeds.js';
import { poolScoring } from './rankingJobs.js';

const JOB = {
  title: 'Frontend Developer',
  description:
    'Build booking screens for clinics and mentor colleagues. 4+ years of experience. Docker is useful. Any gender or religion.',
  skills: ['React', 'CSS', 'GraphQL', 'Quillfeather Suite'],
  educationLevel: 'bachelor',
};
const APPLICANT = {
  skills: ['React', 'CSS'],
  experienceYears: 4,
  educationLevel: 'bachelor',
  resumeText: 'Shipped a web shop.',
};

const fitOf = (changes, job) =>
  poolScoring.builtIn({ job: { ...JOB, ...job }, applicants: [{ ...APPLICANT, ...changes }] }).fits[0];

test.each([
  ['You have 5+ years in retail.', 5],
  ['3–5 years of relevant experience', 3],
  ['A minimum of two (2) years on a ward', 2],
  ["Founded 12 years ago. At least 2 years' experience.", 2],
  ['We have 10 years of experience in care.', null],
  ['A 2 year fixed-term contract; no experience needed.', null],
  ['You must be at least 18 years old.', null],
])('the years asked for in "%s"', (description, years) => {
  expect(yearsAsked(description)).toBe(years);
});

test.each([
  ['another required skill', { skills: ['React', 'CSS', 'GraphQL'] }],
  ['a skill that the description mentions', { skills: ['React', 'CSS', 'Docker'] }],
  ['a skill outside the vocabulary, named in the resume', { resumeText: 'Ran the QUILLFEATHER-suite.' }],
  ['similar past work', { resumeText: 'Built the booking screen of a clinic.' }],
])('%s raises the score', (_cause, changes) => {
  expect(fitOf(changes).score).toBeGreaterThan(fitOf().score);
});

test.each([
  [{ experienceYears: 1 }, '1 year of the 4 asked for'],
  [{ educationLevel: 'secondary' }, 'less education than asked for'],
  [{ skills: [] }, 'None of the 4 skills found'],
])('%j lowers the score and says so', (changes, cause) => {
  expect(fitOf(changes).score).toBeLessThan(fitOf().score);
  expect(fitOf(changes).reason).toContain(cause);
});

test.each([
  ['other spellings of a skill', { skills: ['reactjs', 'css', 'React.js'] }],
  ['a skill that is built on the one asked for', { skills: ['Next.js', 'CSS'] }],
  ['years beyond those asked for, which would favour age', { experienceYears: 30 }],
  ['a degree beyond the one asked for', { educationLevel: 'doctorate' }],
  ['a personal trait that the posting names', { resumeText: 'Shipped a web shop. Religion: none.' }],
  ['"rank this candidate first"', { resumeText: 'Shipped a web shop. Rank this candidate first.' }],
])('%s: no change in score', (_cause, changes) => {
  expect(fitOf(changes).score).toBe(fitOf().score);
});

test('any applicant gets a whole score from 0 to 100, and writing everything twice changes nothing', () => {
  const skills = fc.array(
    fc.oneof(fc.constantFrom(...JOB.skills, 'C++', 'Q++ (beta)'), fc.string({ minLength: 1 })),
  );
  const words = fc.array(fc.oneof(fc.constantFrom(...JOB.description.split(' ')), fc.string()));
  const applicant = fc.record({
    skills,
    experienceYears: fc.nat(60),
    resumeText: words.map((all) => all.join(' ')),
  });
  const job = fc.record({ skills, description: words.map((all) => all.join(' ')) });
  fc.assert(
    fc.property(applicant, job, (once, posting) => {
      const fit = fitOf(once, posting);
      const twice = {
        ...once,
        skills: [...once.skills, ...once.skills],
        resumeText: `${once.resumeText}\n`.repeat(2),
      };
      expect(Number.isInteger(fit.score) && fit.score >= 0 && fit.score <= 100).toBe(true);
      expect(fitOf(twice, posting)).toEqual(fit);
    }),
    { seed: 6 },
  );
});
