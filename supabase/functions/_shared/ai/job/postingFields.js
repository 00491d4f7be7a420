import { JOB_LIMITS } from '../../rules/jobLimits.js';
import { findSkills, skillField, uniqueSkills } from '../../rules/skills/index.js';
import { findEducationLevels } from '../degrees.js';
import { sentencesOf, shortened, wordsOf } from '../prose.js';
import { describeMissingCurrency } from './currencies.js';
import { NO_PAY, findPay } from './pay.js';
import { valuesLabelled } from './postingSections.js';
import { isRemote, findLocation } from './workplace.js';

export const ONLY_PREFERRED =
  /\b(preferred|desirable|desired|a plus|an? (asset|advantage|bonus)|advantageous|nice[- ]to[- ]have)\b/i;
const PREFERENCE_PHRASE = /\b(preferably|ideally)\b.*/i;
const OTHER_PEOPLE =
  /(?<!\S)\S+( school)? (students?|programs?|programmes?|teachers?|pupils|holders|researchers|scientists)\b|, Ph\.?D\.?(?=[,)]|$)/gi;
const SKILLS_LABEL = /^((key|required|technical|core) )?(skills( required)?|tech stack|technologies|tools)$/i;
const SECTION_ORDER = ['required', 'duties', 'overview', 'preferred'];

const bySection = (lines, sections) =>
  sections.flatMap((wanted) => lines.filter(({ section, isHeading }) => section === wanted && !isHeading));

/** The least education that the posting accepts. What it only prefers is not asked for. */
function educationIn(lines) {
  const clauses = bySection(lines, ['required', 'overview', 'duties'])
    .flatMap(({ text }) => sentencesOf(text.replace(OTHER_PEOPLE, '')))
    .flatMap((sentence) =>
      sentence.split(/;|(?<=required),|\((?=[^)]{0,80}preferred)|,(?= \S+( degree)? (?:is )?preferred)/i),
    );
  return (
    clauses
      .filter((clause) => clause && !ONLY_PREFERRED.test(clause))
      .flatMap((clause) => findEducationLevels(clause.replace(PREFERENCE_PHRASE, '')))[0] ?? null
  );
}

/** What the posting asks for comes before what it only mentions, and soft skills come last. */
function skillsIn(title, lines) {
  const labelled = valuesLabelled(lines, SKILLS_LABEL)
    .map((value) => value.replace(/\.$/, '').split(/[,;•·] ?(?:and )?/))
    .filter((items) => items.length > 1 && items.every((item) => wordsOf(item).length <= 3))
    .flatMap((items) => items.flatMap((item) => (skillField(item) ? item : item.split(' and '))));
  const mentioned = findSkills(
    bySection(lines, SECTION_ORDER)
      .map(({ text }) => text)
      .join('\n'),
  );
  const isSoft = (skill) => skillField(skill) === 'general';
  // In a title, even an ordinary word such as Sales is meant as the skill.
  const titled = [
    ...findSkills(title),
    ...wordsOf(title).filter((word) => word.length > 1 && skillField(word)),
  ];
  return [...labelled, ...mentioned, ...titled.slice(0, 1)].sort((a, b) => isSoft(a) - isSoft(b));
}

/** Holds fields from either engine to what the Job Editor accepts. */
export const withinJobLimits = (fields) => ({
  ...fields,
  title: shortened(fields.title, JOB_LIMITS.maxTitleChars),
  description: shortened(fields.description, JOB_LIMITS.maxDescriptionChars),
  location: shortened(fields.location, JOB_LIMITS.maxLocationChars),
  skills: uniqueSkills(fields.skills)
    .filter((skill) => skill.length <= JOB_LIMITS.maxSkillChars)
    .slice(0, JOB_LIMITS.maxSkills),
});

/** Returns the Job Editor's `fields` and a `notice` from sectioned `lines`. An absent field stays empty. */
export function extractPostingFields({ title, description, lines }) {
  const location = findLocation(lines);
  const pay = findPay(
    lines.map(({ text }) => text),
    location,
  );
  const fields = {
    title,
    description,
    skills: skillsIn(title, lines),
    location,
    remote: isRemote(lines),
    educationLevel: educationIn(lines),
    ...(pay?.fields ?? NO_PAY),
  };
  const isCut = description.length > JOB_LIMITS.maxDescriptionChars;
  const notices = [
    pay?.notice,
    describeMissingCurrency(fields),
    isCut && 'The description was too long, so its end is left out.',
  ];
  return { fields: withinJobLimits(fields), notice: notices.filter(Boolean).join(' ') || null };
}
