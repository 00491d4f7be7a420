import { findSkills, skillField } from '../../rules/skills/index.js';
import { findEducationLevels } from '../degrees.js';
import { placesIn } from '../places.js';
import { sentencesOf, wordsOf } from '../prose.js';
import { plainText } from '../reading/plainText.js';
import { startsWithWorkVerb } from '../verbs.js';
import { findPay } from './pay.js';
import { ONLY_PREFERRED } from './postingFields.js';
import { findLocation, mentionsRemoteWork } from './workplace.js';

export const YOU_WILL = /^(you(['’]ll| will)|will|to) /i;
// These endings make a noun of the first word, as in "Driving licence essential" and "Training provided".
const NOUN_PHRASE =
  /^(?!\S+ (an?|the|our|all) ).*\b(experience|knowledge|skills|licen[cs]e|certificate|provided|given|budget|allowance|(?<!\b(as|when|if|where) )(required|essential|needed|necessary)|a must)$/i;
const REQUIREMENT =
  /\b(\d+\+? ?(years?|yrs?)|experienced?|must|required|essential|need(s|ed)?|understand(ing)?|knowledge|skills?|ability|able to|licen[cs]ed?|certifi\w+|regist(ered|ration)|fluent|proficient|familiar|comfortable|strong|excellent|qualified|reliable|punctual)\b/i;
const PERK =
  /\b(pension|401\(?k|health (cover|plan)|holidays?|vacation|pto|leave|days off|bonus|equity|stock options|commission|benefits|discounts?|(learning|training) (budget|given|and development)|(full|paid) training|provided|free|flexible|gym|relocation|sponsorship|company (car|van)|tips)\b/i;
// Not when the word qualifies another noun, as in "dental instruments" and "insurance claims".
const INSURANCE_PERK =
  /\b(dental|insurance)\b(?! (?!and|cover|plan|included|paid|for|from|after|with)[a-z])/i;
const TERMS =
  /\b(hybrid|on-?site|(full|part)[- ]time|shifts?|weekends?|permanent|temporary|start(s|ing)?)\b/i;
const CONJUNCTION = /\b(and|or) /;
const GERUND_ITEM = /^\S+ing( (and|or) \S+)?$/;

/** Returns the section that the wording of `point` indicates, or null if it indicates none. */
function findStatedSection(point) {
  if (ONLY_PREFERRED.test(point)) return 'preferred';
  if (findPay([point])) return 'offer';
  const isAboutWorkplace = mentionsRemoteWork(point) || findLocation([{ text: point }]);
  const isDuty = YOU_WILL.test(point) || (startsWithWorkVerb(point) && !NOUN_PHRASE.test(point));
  if (isDuty && !isAboutWorkplace) return 'duties';
  if (REQUIREMENT.test(point) || findEducationLevels(point).length) return 'required';
  if (PERK.test(point) || INSURANCE_PERK.test(point)) return 'offer';
  return isAboutWorkplace || TERMS.test(point) ? 'overview' : null;
}

/** Returns the section of the draft that `point` belongs in. */
export function classifyPoint(point) {
  if (skillField(point)) return 'required';
  return findStatedSection(point) ?? (findSkills(point).length ? 'required' : 'overview');
}

/** Whether `item` can be part of the preceding duty, because it is not a point by itself. */
function canContinueDuty(item) {
  if (!/^\p{Ll}/u.test(item) || PERK.test(item)) return false;
  return GERUND_ITEM.test(item) || !(findStatedSection(item) || item.split(' and ').every(skillField));
}

/** Returns how many leading `pieces` end a list, as "dressing and meals" does after "help with washing". */
function countListTail(pieces) {
  for (const [index, piece] of pieces.entries()) {
    if (!canContinueDuty(piece.replace(/^and /, ''))) return 0;
    if (CONJUNCTION.test(piece)) return index + 1;
  }
  return 0;
}

/** Splits `line` at its commas, except those inside a place, a number or a duty's own list. */
function splitAtCommas(line) {
  const placeCommas = placesIn(line).map(({ 0: place, index }) => index + place.indexOf(','));
  const pieces = line
    .replace(/,(?!\d{3})\s*/g, (comma, index) => (placeCommas.includes(index) ? comma : '\n'))
    .split('\n');
  const points = [];
  while (pieces.length) {
    const point = pieces.shift().replace(/^and /, '');
    const tailLength = classifyPoint(point) === 'duties' ? countListTail(pieces) : 0;
    points.push([point, ...pieces.splice(0, tailLength)].join(', '));
  }
  return points;
}

/** Splits `keyPoints` into one point a line. A single line, or a list of skills, is also split at commas. */
export function splitPoints(keyPoints) {
  const lines = keyPoints
    .split(/[\n;•]/)
    .map((line) => plainText(line.replace(/^\s*\d{1,2}[.)] /, '')))
    .filter(Boolean);
  return lines
    .flatMap(sentencesOf)
    .map((sentence) => sentence.replace(/\.$/, ''))
    .flatMap((sentence) => {
      const pieces = splitAtCommas(sentence).flatMap((piece) =>
        piece.split(' and ').every(skillField) ? piece.split(' and ') : piece,
      );
      const isSkillList =
        pieces.every((piece) => wordsOf(piece).length <= 3) &&
        pieces.some(skillField) &&
        classifyPoint(pieces[0]) !== 'duties' &&
        !ONLY_PREFERRED.test(sentence);
      return lines.length === 1 || isSkillList ? pieces : sentence;
    })
    .filter((point) => /[\p{L}\d]/u.test(point));
}
