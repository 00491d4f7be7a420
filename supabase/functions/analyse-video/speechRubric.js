import { findSkills } from '../_shared/rules/skills/index.js';
import { likenessAmong, extractTerms } from '../_shared/scoring/terms.js';

const TERMS_IN_A_FULL_ANSWER = 60;
const MET_FROM = 0.6;

const ASKING_TERMS = new Set(
  extractTerms('tell describe explain give example time walk talk share situation yourself'),
);
const OWN_ACTIONS =
  /\b(?:I|we)(?:['’](?:d|ve|ll))? (?:(?:then|also|first|have|had) )?(\w+ed|built|led|ran|made|took|wrote|found|set|spoke|taught|sold|met|chose|began|brought|kept|went|told|gave|put|sat|won|cut|grew|(?:would|usually|always) \w+)\b/gi;
const FIGURES =
  /\b(\d[\d,.]*\d|\d|two|three|four|five|six|seven|eight|nine|ten|twelve|\w+teen|twenty|thirty|forty|fifty|hundred|thousand|million|half|double)\b/gi;
const OUTCOMES =
  /\b(because|so that|result\w*|outcome|in the end|led to|which meant|since then|learn(?:ed|t)|improved|reduced|increased|saved|achieved|delivered)\b/gi;
const BACKGROUND =
  /\b(years?|work(?:ed|ing)?|experience|background|studied|degree|graduated|trained|qualified|currently)\b/gi;
const AIMS =
  /\b(looking for|want to|hope to|love to|keen to|next (?:role|step|job)|goal|interested in|excited)\b/gi;

const differentMatches = (speech, pattern) =>
  new Set([...speech.matchAll(pattern)].map((match) => match[1].toLowerCase())).size;

function topicShare({ question, speech }) {
  const topic = extractTerms(question).filter((term) => !ASKING_TERMS.has(term));
  const found = topic.filter(likenessAmong(extractTerms(speech)));
  return topic.length ? found.length / Math.min(Math.ceil(topic.length / 2), 3) : 1;
}

const mentions =
  (pattern, enough) =>
  ({ speech }) =>
    differentMatches(speech, pattern) / enough;
const detail = ({ speech }) => extractTerms(speech).length / TERMS_IN_A_FULL_ANSWER;

const FOR_AN_ANSWER = [
  { name: 'the question’s topic', points: 30, share: topicShare },
  { name: 'detail', points: 25, share: detail },
  { name: 'their own actions', points: 20, share: mentions(OWN_ACTIONS, 4) },
  { name: 'outcomes', points: 15, share: mentions(OUTCOMES, 3) },
  { name: 'figures', points: 10, share: mentions(FIGURES, 1) },
];

const FOR_AN_INTRO = [
  { name: 'their background', points: 25, share: mentions(BACKGROUND, 2) },
  { name: 'named skills', points: 25, share: ({ speech }) => findSkills(speech).length / 3 },
  { name: 'detail', points: 20, share: detail },
  { name: 'things they have done', points: 15, share: mentions(OWN_ACTIONS, 2) },
  { name: 'what they want next', points: 15, share: mentions(AIMS, 1) },
];

const sentence = (opening, parts) =>
  parts.length ? `${opening} ${new Intl.ListFormat('en-GB').format(parts.map(({ name }) => name))}.` : '';

/** Scores what was said from 0 to 100. An interview question has no key points, so this looks at how full it is. */
export function speechRubric(input) {
  const parts = (input.question ? FOR_AN_ANSWER : FOR_AN_INTRO).map((part) => ({
    ...part,
    share: Math.min(1, part.share(input)),
  }));
  const { met = [], thin = [] } = Object.groupBy(parts, ({ share }) => (share >= MET_FROM ? 'met' : 'thin'));
  return {
    score: Math.round(parts.reduce((sum, { points, share }) => sum + points * share, 0)),
    reason: `${sentence('Includes', met)} ${sentence('Short on', thin)}`.trim(),
  };
}
