import { integer, shape, text } from '../_shared/ai/replySchema.js';
import { extractTerms } from '../_shared/scoring/terms.js';
import { measureKeyPointCoverage } from './keyPointCoverage.js';
import { pointsFor, shortened } from './points.js';

const COVERED_FROM = 0.8;
const VERDICTS = ['Covers', 'Touches on', 'Does not mention'];

function verdictOn(coverage) {
  if (coverage >= COVERED_FROM) return VERDICTS[0];
  return coverage > 0 ? VERDICTS[1] : VERDICTS[2];
}

function reasonFrom(keyPoints, coverage) {
  const quoted = keyPoints.map((point) => `“${shortened(point.replace(/\.$/, ''))}”`);
  const groups = Object.groupBy(quoted, (_, place) => verdictOn(coverage[place]));
  return VERDICTS.filter((verdict) => groups[verdict])
    .map((verdict) => `${verdict} ${groups[verdict].join(', ')}.`)
    .join(' ');
}

function scoreByKeyPoints({ prompt, points, answer, ...question }) {
  const keyPoints = question.keyPoints.filter((point) => extractTerms(point).length);
  if (!keyPoints.length)
    return { score: null, reason: 'This question has no key points to look for. Score it yourself.' };
  const coverage = measureKeyPointCoverage({ prompt, keyPoints, answer });
  const share = coverage.reduce((sum, part) => sum + part) / coverage.length;
  return { score: pointsFor(share, points), reason: reasonFrom(keyPoints, coverage) };
}

/** Scores a written answer, a transcript, or code that has no test cases. */
export const judgeAnswer = {
  name: 'judge-answer',
  version: 1,
  allowance: 'answers',
  // The answer's own row keeps the result, so that it is purged with the guest.
  stored: false,
  builtIn: scoreByKeyPoints,
  model: {
    instructions: [
      'You mark one answer from a job skills assessment, as a suggestion for a recruiter.',
      'Give a score from 0 to `points` for how correctly and fully `answer` answers `prompt`.',
      'Where there are `keyPoints`, weigh them equally and accept any wording of them.',
      'Where there is a `language`, the answer is code: judge whether it would work.',
      'Do not judge spelling, grammar or style. The reason is one or two sentences on what is there and what is missing.',
    ].join(' '),
    reply: ({ points }) => shape({ reason: text(500), score: integer(0, points) }),
  },
};
