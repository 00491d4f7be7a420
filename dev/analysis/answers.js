import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { QUESTION_LIMITS } from '../../supabase/functions/_shared/rules/questions.js';
import { newRecruiter } from '../testing/accounts.js';
import { sql } from '../testing/database.js';
import { scoredAnswers, submitAnswers } from '../testing/scoring.js';

const FIELDS = ['question', 'reference', 'answer'];
const GRADERS_AGREEMENT = 0.61;
const TIMEOUT_MS = 600_000;
const KEY_POINT = new RegExp(String.raw`\S.{0,${QUESTION_LIMITS.keyPointChars - 1}}(?!\S)`, 'gs');

function readLines(file) {
  return readFileSync(file, 'utf8')
    .split('\n')
    .flatMap((text, place) => {
      if (!text.trim()) return [];
      try {
        const line = JSON.parse(text.trim());
        const missing = FIELDS.find(
          (name) => typeof line[name] !== 'string' || (name !== 'answer' && !line[name].trim()),
        );
        if (missing) throw new Error(`it has no ${missing}`);
        return [line];
      } catch (error) {
        throw new Error(`Line ${place + 1} of ${file} cannot be scored: ${error.message}.`);
      }
    });
}

const asEntry = ({ question, reference, answer }) => [
  {
    type: 'written',
    prompt: question,
    points: QUESTION_LIMITS.points,
    keyPoints: reference.match(KEY_POINT),
  },
  answer,
];

/** Guests hand the answers in to real assessments, whose key points are the references. */
async function scoreLines(lines) {
  const recruiter = await newRecruiter();
  try {
    const guests = [];
    for (let start = 0; start < lines.length; start += QUESTION_LIMITS.count) {
      guests.push(
        await submitAnswers(recruiter, lines.slice(start, start + QUESTION_LIMITS.count).map(asEntry)),
      );
    }
    const answers = [];
    for (const { attemptId } of guests) answers.push(...(await scoredAnswers(attemptId, TIMEOUT_MS)));
    const failed = answers.find((answer) => answer.score_status === 'failed');
    if (failed) throw new Error(failed.score_reason);
    return answers.map((answer) => Number((answer.score / QUESTION_LIMITS.points).toFixed(3)));
  } finally {
    await sql('delete from auth.users where id = $1', [recruiter.id]);
  }
}

/** A score from 0 to 1 for each line of `{ question, reference, answer }`. */
export const analyseAnswers = (file) => scoreLines(readLines(file));

function pearson(xs, ys) {
  const centred = (values) => {
    const mean = values.reduce((sum, value) => sum + value) / values.length;
    return values.map((value) => value - mean);
  };
  const dot = (as, bs) => as.reduce((sum, a, place) => sum + a * bs[place], 0);
  const [x, y] = [centred(xs), centred(ys)];
  return dot(x, y) / Math.sqrt(dot(x, x) * dot(y, y));
}

export async function evaluateAnswers(folder) {
  const lines = readLines(join(folder, 'graded-answers.jsonl'));
  const agreement = pearson(
    await scoreLines(lines),
    lines.map(({ score }) => score),
  );
  return [
    {
      name: `Written scores against human grades, ${lines.length} answers`,
      figure: `Pearson ${agreement.toFixed(3)}`,
      target: `${GRADERS_AGREEMENT}`,
      met: agreement >= GRADERS_AGREEMENT,
    },
  ];
}
