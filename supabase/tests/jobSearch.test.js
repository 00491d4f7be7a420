import { newRecruiter } from '../../dev/testing/accounts.js';
import { must } from '../../dev/testing/calls.js';
import { applyTo, newApplicant } from '../../dev/testing/candidates.js';
import { sql } from '../../dev/testing/database.js';
import { newJob, uniqueWord } from '../../dev/testing/jobs.js';
import { NO_FILTERS, searchFilters } from '../../src/domain/jobSearch.js';

const pay = (salary_min, salary_max, salary_period = 'year') => ({ salary_min, salary_max, salary_period });
const JOBS = {
  'Engine Programmer': { skills: ['C++'], ...pay(90_000, 90_000), education_level: 'master' },
  'Bank Developer': { skills: ['C#', '.NET'], location: 'Zürich', ...pay(110_000, 130_000), currency: 'CHF' },
  'Kernel Hacker': { skills: ['C'], description: 'Net of tax. A service that each customer likes.' },
  'Front-End Developer': {
    skills: ['JavaScript', 'Node.js'],
    remote: true,
    description: 'Fully remote: 100%.',
  },
  'Platform Lead': { skills: ['Java', 'Kubernetes', 'AWS'], education_level: 'bachelor' },
  "Children's Nurse": { skills: ['Triage'], location: 'São Paulo, Brazil', ...pay(40_000, 40_000) },
  Receptionist: {
    skills: ['Filing'],
    description: 'Customer service for our nurses.',
    ...pay(25, 30, 'hour'),
  },
  東京の看護師: { skills: ['Bob\\s, "odd" skill'], location: 'Москва', ...pay(3000, null, 'month') },
};

// Other tests' jobs are in the same search, so each search here also names its own employer.
let employer, candidate, jobs;

const newEmployer = () => newRecruiter({ employerName: uniqueWord() });

function pageOf({ keyword = '', ...filters }, { of = employer, after } = {}) {
  const p_filters = searchFilters({ ...NO_FILTERS, ...filters, keyword: `${of.employer_name} ${keyword}` });
  return must(candidate.client.rpc('search_jobs', { p_filters, p_after: after }));
}

const titlesFor = async (...search) => (await pageOf(...search)).rows.map(({ title }) => title);

beforeAll(async () => {
  [employer, candidate] = await Promise.all([newEmployer(), newApplicant({ resume: false })]);
  jobs = {};
  for (const [title, columns] of Object.entries(JOBS)) {
    jobs[title] = await newJob(employer, { title, description: '', ...pay(null, null), ...columns });
  }
  await newJob(employer, { title: 'Draft Nurse', status: 'draft' });
  await newJob(employer, { title: 'Closed Nurse', status: 'closed' });
});

test.each([
  ['C++', ['Engine Programmer']],
  ['c#', ['Bank Developer']],
  ['C', ['Kernel Hacker']],
  ['.NET', ['Bank Developer']],
  ['dotnet', ['Bank Developer']],
  ['node.js', ['Front-End Developer']],
  ['NodeJS', ['Front-End Developer']],
  ['java', ['Platform Lead']],
  ['k8s', ['Platform Lead']],
  ['amazon web services', ['Platform Lead']],
  ['%', ['Front-End Developer']],
  ['100%', ['Front-End Developer']],
  ['zurich', ['Bank Developer']],
  ['developer jobs in ZÜRICH', ['Bank Developer']],
  ['frontend', ['Front-End Developer']],
  ['front end', ['Front-End Developer']],
  ['recep', ['Receptionist']],
  ['developers', ['Front-End Developer', 'Bank Developer']],
  ['"customer service"', ['Receptionist']],
  ['“service that”', ['Kernel Hacker']],
  ['service customer', ['Receptionist', 'Kernel Hacker']],
  ['"kernel', ['Kernel Hacker']],
  ['children’s', ["Children's Nurse"]],
  ['nurse', ["Children's Nurse", 'Receptionist']],
  ['看護', ['東京の看護師']],
  ["hacker' & !(:* \\ <->", ['Kernel Hacker']],
  ['nursing', ["Children's Nurse"]],
  ['engineer', []],
])('the keyword %s finds %j', async (keyword, titles) => {
  expect(await titlesFor({ keyword })).toEqual(titles);
});

test.each([
  [{ skills: ['c++'] }, ['Engine Programmer']],
  [{ skills: ['js', 'nodejs'] }, ['Front-End Developer']],
  [{ skills: ['Java', 'C#'] }, []],
  [{ skills: ['bob\\s, "ODD" skill'] }, ['東京の看護師']],
  [{ location: ' zurich, Switzerland' }, ['Bank Developer']],
  [{ location: 'sao paulo' }, ["Children's Nurse"]],
  [{ location: 'МОСКВА' }, ['東京の看護師']],
  [{ remote: true }, ['Front-End Developer']],
  [{ educationLevel: 'bachelor', keyword: 'C++' }, []],
  [{ educationLevel: 'master', keyword: 'C++' }, ['Engine Programmer']],
  [{ educationLevel: 'master', keyword: 'java' }, ['Platform Lead']],
  [{ salaryMin: 50_000 }, ['Receptionist', 'Bank Developer', 'Engine Programmer']],
  [{ salaryMin: 62_400, salaryMax: 90_000 }, ['Receptionist', 'Engine Programmer']],
  [{ salaryMin: 62_401, salaryMax: 89_999 }, []],
  [{ salaryMax: 36_000 }, ['東京の看護師']],
  [{ salaryMin: 50_000, currency: 'CHF' }, ['Bank Developer']],
])('the filters %j find %j', async (filters, titles) => {
  expect(await titlesFor(filters)).toEqual(titles);
});

test("a result carries the candidate's own skills and application", async () => {
  const { id } = await applyTo(candidate, jobs['Bank Developer'].id);
  expect(await pageOf({ keyword: 'developer' })).toMatchObject({
    rows: [{ applicationId: null }, { applicationId: id }],
    ownSkills: ['React', 'CSS', 'JavaScript'],
  });
});

test.each([19, 20, 21])('pages have no repeat or gap, with %i titles ahead of the rest', async (inTitle) => {
  const of = await newEmployer();
  const rows = Array.from({ length: 45 }, (_, index) => ({
    title: index < inTitle ? 'Baker' : 'Driver',
    description: 'Work with a baker.',
    skills: ['Baking'],
    status: 'open',
  }));
  // One insert gives them all the same date.
  const posted = await must(of.client.from('jobs').insert(rows).select('id'));
  const pages = [await pageOf({ keyword: 'baker' }, { of })];
  await must(of.client.from('jobs').update({ status: 'closed' }).eq('id', pages[0].rows.at(-1).id));
  await newJob(of, { title: 'Baker' });
  while (pages.at(-1).next) pages.push(await pageOf({ keyword: 'baker' }, { of, after: pages.at(-1).next }));

  const idsOf = (list) => list.map(({ id }) => id).sort();
  expect(pages.map((page) => page.rows.length)).toEqual([20, 20, 5]);
  expect(idsOf(pages.flatMap((page) => page.rows))).toEqual(idsOf(posted));
});

test('search follows an edit, a new employer name and a deletion request', async () => {
  const of = await newEmployer();
  const { id } = await newJob(of);
  await must(of.client.from('jobs').update({ title: 'Glazier' }).eq('id', id));
  of.employer_name = uniqueWord();
  await must(of.client.from('users').update({ employer_name: of.employer_name }).eq('id', of.id));
  expect(await titlesFor({ keyword: 'glazier' }, { of })).toEqual(['Glazier']);

  await sql('update users set deletion_requested_at = now() where id = $1', [of.id]);
  expect(await titlesFor({}, { of })).toEqual([]);
  await expect(must(candidate.client.rpc('job_detail', { p_job_id: id }))).rejects.toThrow(
    'no longer available',
  );
  await sql('update users set deletion_requested_at = null where id = $1', [of.id]);
  expect(await titlesFor({}, { of })).toEqual(['Glazier']);
});

test('an oversized search is refused, and so is a recruiter', async () => {
  await expect(pageOf({ location: 'x'.repeat(9000) })).rejects.toMatchObject({ code: 'search_too_long' });
  await expect(must(employer.client.rpc('search_jobs'))).rejects.toMatchObject({ status: 403 });
});
