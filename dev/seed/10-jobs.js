import { logins } from '../logins.js';
import { ensureAccount } from '../testing/accounts.js';
import { must } from '../testing/calls.js';
import { sql } from '../testing/database.js';
import { newJob } from '../testing/jobs.js';
import { EMPLOYERS, JOBS } from './jobs/catalogue.js';

const bullets = (heading, points) => [heading, ...points.map((point) => `• ${point}`)].join('\n');

function accountFor(employerName, testAccounts) {
  const { name } = EMPLOYERS[employerName];
  if (!name) return Object.values(testAccounts).find((account) => account.employer_name === employerName);
  const email = `${name.split(' ')[0].toLowerCase()}@employers.example.test`;
  return ensureAccount({ ...logins.recruiter, email, name, employerName });
}

async function postJobsOf(employerName, testAccounts) {
  const { about, offers } = EMPLOYERS[employerName];
  const recruiter = await accountFor(employerName, testAccounts);
  // The test recruiter may have renamed their employer since the last run.
  if (!recruiter) return;
  const posted = (await must(recruiter.client.from('jobs').select('title'))).map(({ title }) => title);
  for (const { employer, daysOld, duties, ...columns } of JOBS) {
    if (employer !== employerName || posted.includes(columns.title)) continue;
    const description = [about, bullets('What you will do', duties), bullets('What we offer', offers)];
    const { id } = await newJob(recruiter, { ...columns, description: description.join('\n\n') });
    await sql(
      `update jobs set created_at = created_at - age, published_at = published_at - age
       from make_interval(days => $2) age where id = $1`,
      [id, daysOld],
    );
  }
}

export async function seed(testAccounts) {
  await Promise.all(Object.keys(EMPLOYERS).map((employerName) => postJobsOf(employerName, testAccounts)));
}
