import { EDUCATION_LABELS } from '../data/education';
import { formatExperience } from '../utils/experience';

export const NOT_GIVEN = 'Not given';

export const getProfileFacts = ({ experience_years: years, education_level: education, location }) => [
  { label: 'Experience', value: formatExperience(years) ?? NOT_GIVEN },
  { label: 'Education', value: education === 'none' ? NOT_GIVEN : EDUCATION_LABELS[education] },
  { label: 'Location', value: location || NOT_GIVEN },
];
