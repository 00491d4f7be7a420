import { findSkills, uniqueSkills } from '../../rules/skills/index.js';
import { namesAJob, withoutShouting } from '../jobTitles.js';
import { placesIn } from '../places.js';
import { MOST_MODEL_CHARS, shortened, wordsOf } from '../prose.js';
import { removeCareerBreaks } from './careerBreaks.js';
import { mergedSpans, monthNumber } from './dateRanges.js';
import { findHighestEducation } from './education.js';
import { listedSkillsIn } from './listedSkills.js';
import { EMAIL, hasPhone, isAboutWork, removePersonalDetails } from './personalDetails.js';
import { requireResume } from './requireResume.js';
import { rolesIn } from './roles.js';
import { withoutScreenerNotes } from './screenerNotes.js';
import { withSections } from './sections.js';
import { findStatements } from './statements.js';

const MOST_SKILLS = 100;
const MOST_YEARS = 60;
const LONGEST_HEADLINE_WORDS = 8;
const LONGEST_HEADLINE_CHARS = 120;
const COUNT_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const STATED_YEARS = new RegExp(
  `\\b(\\d{1,2}|${COUNT_WORDS.join('|')})\\+? (?:years?['’]?|yrs|jahren?) (?:of|in|as|experience|erfahrung|berufs)`,
  'i',
);

const textOf = (lines) => lines.map(({ text }) => text).join('\n');
const within = (lines, ...sections) => lines.filter(({ section }) => sections.includes(section));

function yearsOfWork(roles, lines) {
  const spans = mergedSpans(roles.flatMap(({ dates }) => dates ?? []));
  const months = spans.reduce((sum, { start, end }) => sum + end - start, 0);
  const datedYears = months ? Math.min(Math.round(months / 1.2) / 10, MOST_YEARS) : null;
  // A lone date spans one month, which is not the duration of its role.
  if (roles.some(({ dates }) => dates && dates.end - dates.start > 1)) return datedYears;
  const stated = STATED_YEARS.exec(
    textOf(within(lines, 'header', 'summary', 'experience')),
  )?.[1].toLowerCase();
  return stated ? Math.min(COUNT_WORDS.indexOf(stated) + 1 || Number(stated), MOST_YEARS) : datedYears;
}

function headlineOf(lines, roles) {
  const stated = within(lines, 'header')
    .flatMap(({ text }) => text.split(/\t| [|·•] /))
    .find((part) => namesAJob(part) && wordsOf(part).length <= LONGEST_HEADLINE_WORDS && !/\d{4}/.test(part));
  return shortened(withoutShouting(stated ?? roles[0]?.title ?? ''), LONGEST_HEADLINE_CHARS);
}

/** Parses a resume from its `lines`. `today` is a month such as "2024-03", which closes "to present". */
export function parseResume({ lines: written, today, ownerName }) {
  const now = monthNumber(today);
  const unswayed = written.map((line) => ({ ...line, text: withoutScreenerNotes(line.text) }));
  const all = withSections(unswayed.filter(({ text }) => /[\p{L}\d]/u.test(text)));
  const redacted = removePersonalDetails(all, ownerName ? [ownerName] : []);
  const { lines, breakDates } = removeCareerBreaks(redacted, now);
  const latestFirst = (a, b) => (b.dates?.end ?? 0) - (a.dates?.end ?? 0);
  const roles = rolesIn(lines, now).sort(latestFirst);
  const listedSkills = listedSkillsIn(lines);
  // An employer or a school can be named after a skill that the person never claimed.
  const employers = new Map(
    roles.flatMap(({ captions, employer }) => captions.map((line) => [line, employer])),
  );
  const claims = lines.filter(isAboutWork).map((line) => line.text.replace(employers.get(line) ?? '', ''));
  const resume = {
    now,
    lines,
    text: textOf(lines.filter(isAboutWork)),
    sections: new Set(all.map(({ section }) => section)),

    headline: headlineOf(lines, roles),
    location: placesIn(textOf(within(all, 'header', 'contact').slice(0, 12)))[0]?.[0] ?? '',
    hasEmail: textOf(all).search(EMAIL) >= 0,
    hasPhone: hasPhone(textOf(all)),
    roles,
    breakDates,
    experienceYears: yearsOfWork(roles, lines),
    education: findHighestEducation(lines, roles, now),
    certifications: within(lines, 'certifications').map(({ text }) => text),
    statements: findStatements(lines, roles),
    listedSkills: listedSkills.slice(0, MOST_SKILLS),
    skills: uniqueSkills([...listedSkills, ...findSkills(claims.join('\n'))]).slice(0, MOST_SKILLS),
  };
  requireResume(resume, all);
  return resume;
}

/** The facts that a profile and a ranking take from a resume. */
export const factsOf = ({ skills, experienceYears, education }) => ({
  skills,
  experienceYears,
  educationLevel: education?.level ?? null,
});

/** What an operator's model gets of a resume: no personal details. */
export const textForModel = (input) => shortened(parseResume(input).text, MOST_MODEL_CHARS);
