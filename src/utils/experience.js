import { countOf } from './words';

/** "6 years", "Under a year", or null when none is given. */
export function formatExperience(years) {
  if (!years) return null;
  return years < 1 ? 'Under a year' : countOf(Math.floor(years), 'year').replace(' ', '\u00a0');
}
