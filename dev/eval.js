import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { evaluateAnswers } from './analysis/answers.js';
import { evaluateJobs } from './analysis/jobFigures.js';
import { evaluateResumes } from './analysis/resumeFigures.js';
import { evaluateSkillSpans } from './analysis/skillSpanFigures.js';

const PARTS = {
  resumes: evaluateResumes,
  jobs: evaluateJobs,
  'skill-spans.jsonl': evaluateSkillSpans,
  'graded-answers.jsonl': evaluateAnswers,
};

const [folder] = process.argv.slice(2);
const present = Object.keys(PARTS).filter((name) => folder && existsSync(join(folder, name)));
if (!present.length) {
  console.error(`Usage: npm run eval -- FOLDER, which holds any of ${Object.keys(PARTS).join(', ')}`);
  process.exitCode = 1;
}

for (const part of present) {
  console.log(`\n${part}`);
  for (const { name, figure, target, met, misses = [] } of await PARTS[part](folder)) {
    const outcome = target ? (met ? 'met' : 'MISSED') : '';
    console.log(
      `  ${outcome.padEnd(7)} ${name.padEnd(58)} ${figure.padEnd(24)} ${target ? `target ${target}` : ''}`,
    );
    for (const miss of misses) console.log(`            ${miss}`);
    if (outcome === 'MISSED') process.exitCode = 1;
  }
}
