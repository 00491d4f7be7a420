import { fold } from '../_shared/rules/fold.js';
import { findSkills, skillField, skillKey, uniqueSkills } from '../_shared/rules/skills/index.js';
import { AREAS } from './bank/index.js';

const WEIGHTS = { title: 4, skill: 3, field: 1 };

const lists = (area, skill) => area.skills.some((own) => skillKey(own) === skillKey(skill));

/** The bank's areas that suit a role, each with a `weight` for how well. */
export function areasFor({ roleTitle, skills }) {
  const wanted = uniqueSkills([...skills, ...findSkills(roleTitle)]);
  const otherFields = wanted.filter((skill) => !AREAS.some((area) => lists(area, skill))).map(skillField);
  return AREAS.map((area) => ({
    ...area,
    weight:
      WEIGHTS.title * area.titles.test(fold(roleTitle)) +
      WEIGHTS.skill * wanted.filter((skill) => lists(area, skill)).length +
      WEIGHTS.field * otherFields.includes(area.field),
  })).filter(({ weight }) => weight > 0);
}
