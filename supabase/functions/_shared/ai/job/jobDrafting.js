import { cleanText } from '../../rules/cleanText.js';
import { JOB_LIMITS } from '../../rules/jobLimits.js';
import { canonicalSkill, isCredential, skillField } from '../../rules/skills/index.js';
import { capitalised, listed } from '../prose.js';
import { list, shape, text } from '../replySchema.js';
import { classifyPoint, splitPoints, YOU_WILL } from './draftPoints.js';
import { findPay } from './pay.js';
import { extractPostingFields, withinJobLimits } from './postingFields.js';

const HEADINGS = {
  duties: 'What you will do',
  required: 'What you bring',
  preferred: 'Nice to have',
  offer: 'What we offer',
  overview: 'Good to know',
};

function laidOut(opening, sections) {
  const lists = Object.entries(HEADINGS)
    .filter(([section]) => sections[section]?.length)
    .map(([section, heading]) => [heading, ...sections[section].map((point) => `• ${point}`)].join('\n'));
  return [`About the role\n${opening}`, ...lists].join('\n\n');
}

function writeOpening({ title, location, remote, skills }) {
  const article = /^([AEIO]|U(?![XIKS]|ni|s|t)|[FHLMNRSX][A-Z]{1,2}\b)/.test(capitalised(title)) ? 'an' : 'a';
  const where = [location && `in ${location}`, remote && 'to work remotely'].filter(Boolean).join(' or ');
  const mainSkills = skills.filter((skill) => !isCredential(skill)).slice(0, 3);
  const focus = mainSkills.length ? ` The role calls on ${listed(mainSkills)}.` : '';
  return `We are hiring ${[article, title, where].join(' ').trim()}.${focus}`;
}

/** Sorts the recruiter's own points under headings. It adds no duty, requirement or perk of its own. */
function builtIn({ title, keyPoints }) {
  const points = [...new Set(splitPoints(cleanText(keyPoints).replaceAll('\ufffd', '')))].map((point) => ({
    text: point,
    section: classifyPoint(point),
  }));
  const { fields, notice } = extractPostingFields({
    title: cleanText(title),
    description: '',
    lines: points,
  });
  const sections = Object.fromEntries(Object.keys(HEADINGS).map((section) => [section, []]));
  const bareSkills = points.filter((point) => skillField(point.text));
  if (bareSkills.length)
    sections.required.push(`Skills in ${listed(bareSkills.map((point) => canonicalSkill(point.text)))}`);
  for (const point of points.filter(
    (other) => !bareSkills.includes(other) && other.text !== fields.location,
  )) {
    const words = point.text.replace(YOU_WILL, '').replace(/^nice[- ]to[- ]have:? /i, '');
    sections[point.section].push(
      /^\P{L}*\d/u.test(words) && findPay([words])
        ? `Pay: ${words}`
        : /^\p{Ll}\p{Lu}/u.test(words)
          ? words
          : capitalised(words),
    );
  }
  return { fields: { ...fields, description: laidOut(writeOpening(fields), sections) }, notice };
}

const points = list(text(240), 0, 12);

/** AI Draft. Pay, place and education come from the key points by rule under either engine. */
export const jobDrafting = {
  name: 'job-drafting',
  version: 2,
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
