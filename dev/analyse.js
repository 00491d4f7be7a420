import { analyseAnswers } from './analysis/answers.js';
import { analyseJob, analyseResume } from './analysis/documents.js';

const KINDS = { resume: analyseResume, job: analyseJob, answers: analyseAnswers };
const [kind, file] = process.argv.slice(2);

try {
  if (!Object.hasOwn(KINDS, kind) || !file) {
    throw new Error(`Usage: node dev/analyse.js ${Object.keys(KINDS).join('|')} FILE`);
  }
  console.log(JSON.stringify(await KINDS[kind](file), null, 2));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
