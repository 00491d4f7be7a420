import { fold } from '../_shared/rules/fold.js';
import { findSkills, skillField, skillKey, uniqueSkills } from '../_shared/rules/skills/index.js';
import { AREAS } from './bank/index.js';

const WEIGHTS = { title: 4, skill: 3, field: 1 };
// Titles that contain the keyword of an unrelated area.
const UNCOVERED_TITLE =
  /\b(?:(?:vet(?:erinary)?|dental|nursery).nurs(?:e|ing)|(?:animal|pet|lawn|tree|skin|car).care\w*|(?:driving|fitness|gym|flight).instructor)\b/gi;
const CUSTOMER_ACCOUNTS = /\b(key|national|major|strategic|global|enterprise|sales).accounts\b/gi;

const normaliseTitle = (title) => title.replace(UNCOVERED_TITLE, '').replace(CUSTOMER_ACCOUNTS, '$1 account');

const lists = (area, skill) => area.skills.some((own) => skillKey(own) === skillKey(skill));

/**
 * Returns the areas that match `roleTitle` or `skills`, each with a `weight`.
 * `isDirectMatch` is false for an area that only shares a field of work with a skill.
 */
export function findAreas({ roleTitle, skills }) {
  const title = normaliseTitle(roleTitle);
  const roleSkills = uniqueSkills([...skills, ...findSkills(title)]);
  const otherFields = roleSkills.filter((skill) => !AREAS.some((area) => lists(area, skill))).map(skillField);
  return AREAS.map((area) => {
    const directWeight =
      WEIGHTS.title * area.titles.test(fold(title)) +
      WEIGHTS.skill * roleSkills.filter((skill) => lists(area, skill)).length;
    const fieldWeight = WEIGHTS.field * otherFields.includes(area.field);
    return { ...area, weight: directWeight + fieldWeight, isDirectMatch: directWeight > 0 };
  }).filter(({ weight }) => weight > 0);
}
