export { findSkills } from './findSkills.js';
export {
  canonicalSkill,
  isCredential,
  skillField,
  skillKey,
  suggestSkills,
  uniqueSkills,
} from './skillNames.js';
