import { array, number, object, string } from 'yup';

export const MAX_PROFILE_SKILLS = 30;
const MAX_LINE_CHARS = 120;
const MAX_YEARS = 60;
const MONTHS_IN_YEAR = 12;
const YEARS_HELP = `Enter a number from 0 to ${MAX_YEARS}, such as 4 or 2.5.`;
const TYPED_EXPERIENCE = /^(\d{1,3}|\d{0,3}[.,]\d{1,4})\s*\+?\s*(?:y|yrs?|years?|(mo|months?))?$/i;

/** "4", "2,5", "10+ years" or "18 months" in years; nothing is 0, and anything else NaN. */
function yearsIn(typed) {
  const [, amount, inMonths] = TYPED_EXPERIENCE.exec(String(typed).trim() || '0') ?? [];
  const years = Number(amount?.replace(',', '.')) / (inMonths ? MONTHS_IN_YEAR : 1);
  return Math.round(years * 100) / 100;
}

const line = () =>
  string()
    .transform((value) => value.replace(/[\s\p{Cc}]+/gu, ' ').trim())
    .default('')
    .max(MAX_LINE_CHARS, `Use at most ${MAX_LINE_CHARS} characters.`);

/** Casts the form's values to the profile's columns. */
export const profileSchema = object({
  headline: line(),
  location: line(),
  skills: array().max(MAX_PROFILE_SKILLS, `Choose at most ${MAX_PROFILE_SKILLS} skills.`),
  experience_years: number()
    .transform((_, typed) => yearsIn(typed))
    .default(0)
    .typeError(YEARS_HELP)
    .max(MAX_YEARS, YEARS_HELP),
  education_level: string().required(),
});

export const profileValues = ({ headline, location, skills, experience_years, education_level }) => ({
  headline,
  location,
  skills,
  experience_years: String(experience_years || ''),
  education_level,
});
