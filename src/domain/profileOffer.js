import { EDUCATION_LABELS } from '../data/education';
import { countOf } from '../utils/words';
import { MAX_PROFILE_SKILLS } from './profileForm';
import { skillKey } from './skills';

const sameWords = (a, b) => a.toLowerCase() === b.toLowerCase();

/**
 * What a resume could change in a profile, each `{ column, label, value, shown, replaces }`.
 * `replaces` is what the person has already entered there, in words. Skills are only ever added.
 */
export function profileChanges(profile, found) {
  const owned = new Set(profile.skills.map(skillKey));
  const newSkills = found.skills
    .filter((skill) => !owned.has(skillKey(skill)))
    .slice(0, MAX_PROFILE_SKILLS - profile.skills.length);
  const years = Math.round(found.experienceYears);
  const text = (column, label) =>
    found[column] &&
    !sameWords(found[column], profile[column]) && {
      column,
      label,
      value: found[column],
      shown: found[column],
      replaces: profile[column],
    };
  return [
    text('headline', 'Headline'),
    newSkills.length && {
      column: 'skills',
      label: countOf(newSkills.length, 'new skill'),
      value: [...profile.skills, ...newSkills],
      shown: newSkills.join(', '),
      replaces: '',
    },
    years &&
      years !== Math.round(profile.experience_years) && {
        column: 'experience_years',
        label: 'Experience',
        value: years,
        shown: countOf(years, 'year'),
        replaces: profile.experience_years ? countOf(profile.experience_years, 'year') : '',
      },
    found.educationLevel &&
      found.educationLevel !== profile.education_level && {
        column: 'education_level',
        label: 'Education',
        value: found.educationLevel,
        shown: EDUCATION_LABELS[found.educationLevel],
        replaces: profile.education_level === 'none' ? '' : EDUCATION_LABELS[profile.education_level],
      },
    text('location', 'Location'),
  ].filter(Boolean);
}
