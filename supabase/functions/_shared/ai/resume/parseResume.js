import { findSkills, uniqueSkills } from '../../rules/skills/index.js';
import { AppError } from '../../rules/appError.js';
import { byLevel, levelsIn } from '../degrees.js';
import { namesAJob, withoutShouting } from '../jobTitles.js';
import { placesIn } from '../places.js';
import { MOST_MODEL_CHARS, shortened, wordsOf } from '../prose.js';
import { mergedSpans, monthNumber } from './dateRanges.js';
import { listedSkillsIn } from './listedSkills.js';
import { EMAIL, hasPhone, isAboutWork, withoutPersonalDetails } from './personalDetails.js';
import { rolesIn } from './roles.js';
import { withoutScreenerNotes } from './screenerNotes.js';
import { withSections } from './sections.js';
import { statementsIn } from './statements.js';

const MOST_SKILLS = 100;
const MOST_YEARS = 60;
const LONGEST_HEADLINE_WORDS = 8;
const LONGEST_HEADLINE_CHARS = 120;
const COUNT_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const STATED_YEARS = new RegExp(
  `\\b(\\d{1,2}|${COUNT_WORDS.join('|')})\\+? (?:years?['’]?|yrs|jahren?) (?:of|in|as|experience|erfahrung|berufs)`,
  'i',
);
const UNFINISHED =
  /\b(expected|anticipated|in progress|candidate|incomplete|not completed|pursuing|coursework towards?)\b/i;

const textOf = (lines) => lines.map(({ text }) => text).join('\n');
const within = (lines, ...sections) => lines.filter(({ section }) => sections.includes(section));

function yearsOfWork(roles, lines) {
  const spans = mergedSpans(roles.flatMap(({ dates }) => dates ?? []));
  const months = spans.reduce((sum, { start, end }) => sum + end - start, 0);
  if (months) return Math.min(Math.round(months / 1.2) / 10, MOST_YEARS);
  const stated = STATED_YEARS.exec(
    textOf(within(lines, 'header', 'summary', 'experience')),
  )?.[1].toLowerCase();
  return stated ? Math.min(COUNT_WORDS.indexOf(stated) + 1 || Number(stated), MOST_YEARS) : null;
}

/** The highest finished qualification, as `{ level, text }`, or null. */
function highestEducation(lines, roles, now) {
  const headed = within(lines, 'education');
  const captions = new Set(roles.flatMap((role) => role.captions));
  const searched = headed.length
    ? headed
    : lines.filter((line) => !captions.has(line) && !(line.isBullet && line.section === 'experience'));
  const isUnfinished = (text) => {
    const lastYear = Math.max(...(text.match(/\b20\d\d\b/g) ?? []));
    return lastYear * 12 > now || (UNFINISHED.test(text) && !(lastYear > 0 && (lastYear + 1) * 12 <= now));
  };
  const found = searched
    .filter(({ text }) => !isUnfinished(text))
    .flatMap(({ text }) => levelsIn(text, headed.length > 0 || undefined).map((level) => ({ level, text })));
  return found.sort((a, b) => byLevel(b.level, a.level))[0] ?? null;
}

function headlineOf(lines, roles) {
  const stated = within(lines, 'header')
    .flatMap(({ text }) => text.split(/\t| [|·•] /))
    .find((part) => namesAJob(part) && wordsOf(part).length <= LONGEST_HEADLINE_WORDS && !/\d{4}/.test(part));
  return shortened(withoutShouting(stated ?? roles[0]?.title ?? ''), LONGEST_HEADLINE_CHARS);
}

function requireResume({ roles, education, skills, hasEmail, sections }) {
  const signs = [
    roles.length,
    education,
    skills.length > 1,
    hasEmail,
    ...['experience', 'education', 'skills'].map((kind) => sections.has(kind)),
  ];
  if (signs.filter(Boolean).length < 2 || !(roles.length || education || skills.length)) {
    throw new AppError(
      'not_a_resume',
      'This does not read like a resume: it shows no work history, education or skills.',
      422,
    );
  }
}

/** What a resume says, from its lines. `today` is a month such as "2024-03", which closes "to present". */
export function parseResume({ lines: written, today, ownerName }) {
  const now = monthNumber(today);
  const unswayed = written.map((line) => ({ ...line, text: withoutScreenerNotes(line.text) }));
  const all = withSections(unswayed.filter(({ text }) => /[\p{L}\d]/u.test(text)));
  const lines = withoutPersonalDetails(all, ownerName ? [ownerName] : []);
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
    experienceYears: yearsOfWork(roles, lines),
    education: highestEducation(lines, roles, now),
    certifications: within(lines, 'certifications').map(({ text }) => text),
    statements: statementsIn(lines, roles),
    listedSkills: listedSkills.slice(0, MOST_SKILLS),
    skills: uniqueSkills([...listedSkills, ...findSkills(claims.join('\n'))]).slice(0, MOST_SKILLS),
  };
  requireResume(resume);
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
