import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { analyseJob } from './documents.js';
import { analyseFolder, outOf } from './samples.js';

const WANTED_SHARE = 5 / 6;

const wordsIn = (text) => text.toLowerCase().match(/[\p{L}\d]+/gu) ?? [];

/** A label may leave out one word of the printed title, such as its grade. */
function hasTitle(job, truth) {
  const [found, wanted] = [wordsIn(job.title), wordsIn(truth.title)];
  return wanted.every((word) => found.includes(word)) && found.length <= wanted.length + 1;
}

function hasPay({ salaryMin, salaryMax }, { salary }) {
  const wanted = (salary?.match(/\d[\d,]*(\.\d+)?/g) ?? [])
    .slice(0, 2)
    .map((amount) => Number(amount.replaceAll(',', '')));
  const found = [...new Set([salaryMin, salaryMax])].filter((amount) => amount !== null);
  return found.join() === wanted.join();
}

function hasPeriod({ salaryPeriod }, { salary }) {
  if (!/\d/.test(salary)) return salaryPeriod === null;
  return salaryPeriod === (/hour|\bhr\b/i.test(salary) ? 'hour' : /month/i.test(salary) ? 'month' : 'year');
}

export async function evaluateJobs(samples) {
  const folder = join(samples, 'jobs');
  const { read, row } = await analyseFolder(folder, analyseJob);
  const truths = JSON.parse(readFileSync(join(folder, 'truth.json'), 'utf8'));
  const jobOf = (truth) => read.find(({ file }) => file === truth.file)?.result;
  const passing = (...checks) =>
    truths.filter((truth) => jobOf(truth) && checks.every((check) => check(jobOf(truth), truth)));
  const right = passing(hasTitle, hasPay, hasPeriod);
  const misses = truths
    .filter((truth) => jobOf(truth) && !right.includes(truth))
    .map((truth) => {
      const { title, salaryMin, salaryMax, salaryPeriod, notice } = jobOf(truth);
      return `${truth.file}: read "${title}", ${salaryMin}–${salaryMax} per ${salaryPeriod}. ${notice ?? ''}`;
    });
  const tally = (name, check) => ({ name, figure: outOf(passing(check).length, truths.length) });
  return [
    row,
    {
      name: 'Title, pay and pay period all right',
      figure: outOf(right.length, truths.length),
      target: '5 in 6',
      met: right.length >= truths.length * WANTED_SHARE,
      misses,
    },
    tally('Title, with at most one word more than its label', hasTitle),
    tally('Title, word for word', (job, truth) => wordsIn(job.title).join() === wordsIn(truth.title).join()),
    tally('Pay', hasPay),
    tally('Pay period', hasPeriod),
  ];
}
