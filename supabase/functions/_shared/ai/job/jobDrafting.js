import { cleanText } from '../../rules/cleanText.js';
import { JOB_LIMITS } from '../../rules/jobLimits.js';
import { canonicalSkill, findSkills, skillField } from '../../rules/skills/index.js';
import { levelsIn } from '../degrees.js';
import { placesIn } from '../places.js';
import { capitalised, listed, sentencesOf, wordsOf } from '../prose.js';
import { plainText } from '../reading/plainText.js';
import { list, shape, text } from '../replySchema.js';
import { payIn } from './pay.js';
import { ONLY_PREFERRED, postingFields, withinJobLimits } from './postingFields.js';
import { isRemote, locationIn } from './workplace.js';

const HEADINGS = {
  duties: 'What you will do',
  required: 'What you bring',
  preferred: 'Nice to have',
  offer: 'What we offer',
  overview: 'Good to know',
};
const YOU_WILL = /^(you(['’]ll| will)|will|to) /i;
const DUTY =
  /^(responsible for|(own|lead|build|run|runn|manag|develop|design|creat|deliver|maintain|provid|coordinat|overse|train|teach|prepar|supervis|install|repair|plan|plann|handl|process|administer|monitor|perform|conduct|support|mentor|coach|writ|analy[sz]|ensur|operat|serv|assess|resolv|work|help|driv|grow|improv|review|test|ship|sell|answer|car|clean|cook|keep|report|collaborat|partner|organi[sz]|greet|clos|negotiat|reconcil|fix|implement|defin|hir|schedul|assist|load|pick|pack|inspect|migrat|automat|mak|tak|set|look|liais|research|present|track|updat)(e|es|s|ing)?) /i;
const REQUIREMENT =
  /\b(\d+\+? ?(years?|yrs?)|experienced?|must|required|needs?|knowledge|skills?|ability|able to|licen[cs]ed?|certifi\w+|regist(ered|ration)|fluent|proficient|familiar|comfortable|strong|excellent|qualified)\b/i;
const PERK =
  /\b(pension|401\(?k|insurance|health (cover|plan)|dental|holidays?|vacation|pto|leave|days off|bonus|equity|stock options|commission|benefits|discounts?|(learning|training) budget|provided|free|flexible|gym|relocation|sponsorship|company (car|van)|tips)\b/i;
const TERMS =
  /\b(hybrid|on-?site|(full|part)[- ]time|shifts?|weekends?|permanent|temporary|start(s|ing)?)\b/i;

/** One point a line. A single line is cut at its commas, except those inside a place or a number. */
function pointsIn(keyPoints) {
  const lines = keyPoints
    .split(/[\n;•]/)
    .map((line) => plainText(line.replace(/^\s*\d{1,2}[.)] /, '')))
    .filter(Boolean);
  const byCommas = (line) => {
    const places = placesIn(line).map(({ 0: place, index }) => index + place.indexOf(','));
    return line
      .replace(/,(?!\d{3})\s*(and )?/g, (comma, _, at) => (places.includes(at) ? comma : '\n'))
      .split('\n');
  };
  return lines
    .flatMap(sentencesOf)
    .flatMap((line) => {
      const pieces = byCommas(line.replace(/\.$/, '')).flatMap((piece) =>
        piece.split(' and ').every(skillField) ? piece.split(' and ') : piece,
      );
      const isList =
        pieces.every((piece) => wordsOf(piece).length <= 3) &&
        pieces.some(skillField) &&
        !DUTY.test(line) &&
        !ONLY_PREFERRED.test(line);
      return lines.length === 1 || isList ? pieces : line.replace(/\.$/, '');
    })
    .filter((point) => /[\p{L}\d]/u.test(point));
}

function sectionOf(point) {
  if (skillField(point)) return 'required';
  if (ONLY_PREFERRED.test(point)) return 'preferred';
  if (payIn([point])) return 'offer';
  const isAboutPlace = isRemote([{ text: point }]) || locationIn([{ text: point }]);
  if (
    !isAboutPlace &&
    (YOU_WILL.test(point) ||
      (DUTY.test(point) && !/\b(experience|skills|licen[cs]e|provided|budget|required)$/i.test(point)))
  )
    return 'duties';
  if (REQUIREMENT.test(point) || levelsIn(point).length) return 'required';
  if (PERK.test(point)) return 'offer';
  return isAboutPlace || TERMS.test(point) || !findSkills(point).length ? 'overview' : 'required';
}

function laidOut(opening, sections) {
  const lists = Object.entries(HEADINGS)
    .filter(([section]) => sections[section]?.length)
    .map(([section, heading]) => [heading, ...sections[section].map((point) => `• ${point}`)].join('\n'));
  return [`About the role\n${opening}`, ...lists].join('\n\n');
}

function openingFor({ title, location, remote, skills }) {
  const article = /^([AEIO]|U(?![XIKS]|ni|s|t)|[FHLMNRSX][A-Z]{1,2}\b)/.test(capitalised(title)) ? 'an' : 'a';
  const where = [location && `in ${location}`, remote && 'to work remotely'].filter(Boolean).join(' or ');
  const focus = skills.length ? ` The role calls on ${listed(skills.slice(0, 3))}.` : '';
  return `We are hiring ${[article, title, where].join(' ').trim()}.${focus}`;
}

/** Sorts the recruiter's own points under headings. It adds no duty, requirement or perk of its own. */
function builtIn({ title, keyPoints }) {
  const points = [...new Set(pointsIn(cleanText(keyPoints).replaceAll('\ufffd', '')))].map((point) => ({
    text: point,
    section: sectionOf(point),
  }));
  const { fields, notice } = postingFields({ title: cleanText(title), description: '', lines: points });
  const sections = Object.fromEntries(Object.keys(HEADINGS).map((section) => [section, []]));
  const bareSkills = points.filter((point) => skillField(point.text));
  if (bareSkills.length)
    sections.required.push(`Skills in ${listed(bareSkills.map((point) => canonicalSkill(point.text)))}`);
  for (const point of points.filter(
    (other) => !bareSkills.includes(other) && other.text !== fields.location,
  )) {
    const words = point.text.replace(YOU_WILL, '').replace(/^nice[- ]to[- ]have:? /i, '');
    sections[point.section].push(
      /^\P{L}*\d/u.test(words) && payIn([words])
        ? `Pay: ${words}`
        : /^\p{Ll}\p{Lu}/u.test(words)
          ? words
          : capitalised(words),
    );
  }
  return { fields: { ...fields, description: laidOut(openingFor(fields), sections) }, notice };
}

const points = list(text(240), 0, 12);

/** AI Draft. Pay, place and education come from the key points by rule under either engine. */
export const jobDrafting = {
  name: 'job-drafting',
  version: 1,
  builtIn,
  model: {
    instructions: [
      'Write a job posting from a recruiter’s title and key points, in their language, in a warm and plain voice that says “you”.',
      'Give an opening of two or three sentences, then short points: duties, required, preferred, and offer (pay, perks and working terms). Cover every key point.',
      'You may spell out duties that the title plainly implies. Never invent pay, perks, places, requirements or facts about the employer; leave a list empty instead.',
      'Use no wording that favours an age, gender or origin. In skills, give short names of the skills that the job needs.',
    ].join('\n'),
    reply: () =>
      shape({
        opening: text(800),
        duties: points,
        required: points,
        preferred: points,
        offer: points,
        skills: list(text(JOB_LIMITS.maxSkillChars), 0, 15),
      }),
    result: ({ opening, skills, ...sections }, { fields, notice }) => ({
      fields: withinJobLimits({
        ...fields,
        description: laidOut(opening, sections),
        skills: [...fields.skills, ...skills],
      }),
      notice,
    }),
  },
};
