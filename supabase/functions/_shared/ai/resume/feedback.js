import { badReply } from '../failures.js';
import { integer, list, shape, text } from '../replySchema.js';
import { factsOf, parseResume, textForModel } from './parseResume.js';
import { finishingTouch, RUBRIC } from './rubric.js';

const MOST_STRENGTHS = 4;
const MOST_SUGGESTIONS = 7;
const MOST_REWRITES = 4;
const STANDINGS = [
  [85, 'Strong'],
  [60, 'Clear'],
  [0, 'A start'],
];

function verdictOn(score, weakest) {
  if (!weakest.lost) return 'Ready to send';
  const [, standing] = STANDINGS.find(([least]) => score >= least);
  return `${standing}, but ${weakest.flaw}`;
}

function builtIn(input) {
  const resume = parseResume(input);
  const parts = RUBRIC.map(({ judge, ...part }) => ({ ...part, ...judge(resume) }))
    .filter(({ earned }) => earned !== null)
    .map((part) => ({ ...part, lost: part.points * (1 - Math.min(part.earned, 1)) }));
  const total = (field) => parts.reduce((sum, part) => sum + part[field], 0);
  const score = Math.round(100 * (1 - total('lost') / total('points')));
  const weakestFirst = parts.toSorted((a, b) => b.lost - a.lost);
  const suggestions = weakestFirst.flatMap((part) => part.suggestions.filter(Boolean));
  return {
    score,
    verdict: verdictOn(score, weakestFirst[0]),
    strengths: parts.flatMap(({ strength }) => strength || []).slice(0, MOST_STRENGTHS),
    suggestions: suggestions.length ? suggestions.slice(0, MOST_SUGGESTIONS) : [finishingTouch(resume)],
    rewrites: [],
    profile: { ...factsOf(resume), headline: resume.headline, location: resume.location },
  };
}

const linesToRewrite = (input) =>
  parseResume(input)
    .statements.filter(({ opensWithAction, hasFigure }) => !opensWithAction || !hasFigure)
    .sort((a, b) => a.opensWithAction - b.opensWithAction)
    .slice(0, MOST_REWRITES)
    .map((line, place) => ({ id: place + 1, line: line.text }));

function checkedRewrites({ rewrites }, draft, input) {
  const lines = linesToRewrite(input);
  if (new Set(rewrites.map(({ id }) => id)).size < rewrites.length) throw badReply('rewrites a line twice');
  const pairs = rewrites.map(({ id, rewrite }) => ({ before: lines[id - 1].line, after: rewrite }));
  const known = new Set(textForModel(input).match(/\d+/g));
  if (pairs.some(({ after }) => after.match(/\d+/g)?.some((figure) => !known.has(figure)))) {
    throw badReply('adds a figure that the resume does not have');
  }
  return { ...draft, rewrites: pairs };
}

/** The rubric gives the score under either engine. A model adds rewrites of the weakest lines. */
export const resumeFeedback = {
  name: 'resume-feedback',
  version: 2,
  builtIn,
  model: {
    instructions: [
      'You help a job seeker to improve lines of their resume.',
      'Rewrite each line in its own language, in at most 30 words, so that it opens with a strong verb and shows an outcome.',
      'Keep to the facts in the line, and write its numbers as it does. Where a figure is missing, write [how many] or [how much] for the person to fill in. Never invent one.',
    ].join('\n'),
    data: (input, draft) => ({ role: draft.profile.headline, lines: linesToRewrite(input) }),
    reply(input) {
      const count = linesToRewrite(input).length;
      return shape({ rewrites: list(shape({ id: integer(1, count || 1), rewrite: text(300) }), 0, count) });
    },
    result: checkedRewrites,
  },
};
