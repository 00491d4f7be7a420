import { object, string } from 'yup';
import { keysShowing } from './impliedSkills';
import { salaryFields } from './salary';
import { canonicalSkill, skillField, skillKey, uniqueSkills } from './skills';

const MAX_SKILL_WORDS = 4;
const QUOTED = /["“”„«»]([^"“”„«»]*)["“”„«»]/;
const FILLER = /^(and|in|at|jobs?)$/i;
const SPLIT_COMPOUND = /\b(front|back|full) (end|stack)\b/gi;

export const NO_FILTERS = {
  skills: [],
  location: '',
  remote: false,
  educationLevel: null,
  salaryMin: null,
  salaryMax: null,
  currency: '',
};

export const filterSchema = object({ location: string().trim(), ...salaryFields });

export const hasFilters = (search) =>
  Object.keys(NO_FILTERS).some((name) => String(search[name]) !== String(NO_FILTERS[name]));

// A skill is matched whole, so that "Java" does not find JavaScript. Any other word may be half typed.
function termFor(text, isQuoted) {
  const spellings = [...new Set([text, canonicalSkill(text), text.replace(/(\w)[-.]/g, '$1')])];
  return { spellings, whole: isQuoted || skillField(text) !== null };
}

const nameASkill = (words) => !words.includes('%') && skillField(words.join(' '));

// Words that together name a skill, such as "amazon web services", make one term.
function looseTerms(text) {
  const words = text.replace(SPLIT_COMPOUND, '$1-$2').match(/[^\s,;"“”„]+/g) ?? [];
  const terms = [];
  while (words.length) {
    let size = Math.min(MAX_SKILL_WORDS, words.length);
    while (size > 1 && !nameASkill(words.slice(0, size))) size -= 1;
    terms.push(termFor(words.splice(0, size).join(' '), false));
  }
  return terms.filter(({ spellings }) => terms.length === 1 || !FILLER.test(spellings[0]));
}

/** A search as the database takes it. */
export function searchFilters({ keyword, skills, ...filters }) {
  const terms = keyword
    .split(QUOTED)
    .flatMap((part, index) => (index % 2 ? termFor(part, true) : looseTerms(part)));
  return { ...filters, terms, skills: uniqueSkills(skills) };
}

/** A job's skills, parted into those that the candidate has and the others. */
export function splitSkills(skills, ownSkills) {
  const ownKeys = new Set(ownSkills.map(skillKey));
  const owned = skills.filter((skill) => keysShowing(skill).some((key) => ownKeys.has(key)));
  return { owned, others: skills.filter((skill) => !owned.includes(skill)) };
}
