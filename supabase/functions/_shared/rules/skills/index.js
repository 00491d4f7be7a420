export { findSkills } from './findSkills.js';
export { canonicalSkill, skillField, skillKey, suggestSkills, uniqueSkills } from './skillNames.js';
