import { array, object, string } from 'yup';
import { JOB_LIMITS, TITLE_LENGTH_MESSAGE } from './jobLimits';
import { salaryFields, formatSalaryFields } from './salary';
import { uniqueSkills } from './skills';

const { minTitleChars, maxTitleChars, maxDescriptionChars, maxLocationChars, maxSkills } = JOB_LIMITS;

// Text pasted from a PDF can hold NUL, which the database refuses.
const pastedText = string()
  .transform((text) => text.replaceAll('\0', ''))
  .trim();

export const textUpTo = (chars) =>
  pastedText.max(chars, `Use at most ${chars.toLocaleString('en')} characters.`);

const jobTitleField = pastedText.test('length', TITLE_LENGTH_MESSAGE, (title = '') => {
  const { length } = [...title.replace(/\s+/g, ' ')];
  return length >= minTitleChars && length <= maxTitleChars;
});

export const jobSchema = object({
  title: jobTitleField,
  location: textUpTo(maxLocationChars),
  skills: array().when('status', {
    is: 'draft',
    otherwise: (skills) => skills.min(1, 'Add at least 1 skill to publish.'),
  }),
  ...salaryFields,
  currency: salaryFields.currency.required('Enter the currency.'),
  description: textUpTo(maxDescriptionChars),
});

export const BLANK_JOB = {
  title: '',
  location: '',
  remote: false,
  skills: [],
  salaryMin: '',
  salaryMax: '',
  salaryPeriod: 'year',
  currency: 'USD',
  educationLevel: 'none',
  description: '',
  status: 'draft',
  source: 'manual',
  keyPoints: '',
};

/** The form's fields, under the names that a recruiter knows them by. */
const PARTS = {
  title: ['title'],
  location: ['location'],
  'remote setting': ['remote'],
  skills: ['skills'],
  salary: ['salaryMin', 'salaryMax', 'salaryPeriod', 'currency'],
  education: ['educationLevel'],
  description: ['description'],
};
const PRESET_FIELDS = ['salaryPeriod', 'currency'];

const partsWhere = (isSo) => Object.keys(PARTS).filter((part) => PARTS[part].some(isSo));
const partsThatDiffer = (one, other) =>
  partsWhere(
    (field) => !PRESET_FIELDS.includes(field) && `${one[field]}`.trim() !== `${other[field]}`.trim(),
  );

const fieldsOf = (values, parts) =>
  Object.fromEntries(parts.flatMap((part) => PARTS[part]).map((field) => [field, values[field]]));

export const wrongParts = (errors) => partsWhere((field) => errors[field]);

/**
 * How the `fields` of an upload or a draft go into the form. `typedOver` names the parts where they would
 * replace the recruiter's own words: `replacing` does so and `keeping` does not. What the `lastFill` left
 * untouched is not their own, and makes way.
 */
export function planFill(values, fields, lastFill = BLANK_JOB) {
  const stated = Object.entries(formatSalaryFields(fields)).filter(([, value]) => value !== null);
  const fill = { ...BLANK_JOB, currency: values.currency, ...Object.fromEntries(stated) };
  const filled = partsThatDiffer(fill, BLANK_JOB);
  const typed = partsThatDiffer(values, BLANK_JOB).filter((part) =>
    partsThatDiffer(values, lastFill).includes(part),
  );
  const allSkills = uniqueSkills([...values.skills, ...fill.skills]).slice(0, maxSkills);

  const fillExcept = (keptParts) => ({
    ...values,
    ...fieldsOf(fill, Object.keys(PARTS)),
    ...fieldsOf(values, keptParts),
    skills: typed.includes('skills') ? allSkills : fill.skills,
  });

  const typedOver = partsThatDiffer(values, fill).filter(
    (part) => part !== 'skills' && typed.includes(part) && filled.includes(part),
  );
  // What was typed stays the recruiter's own, even where the fill says the same.
  const untouched = typed.filter((part) => !typedOver.includes(part));
  return {
    fill: { ...fill, ...fieldsOf(BLANK_JOB, untouched) },
    typedOver,
    replacing: { values: fillExcept(typed.filter((part) => !filled.includes(part))), count: filled.length },
    keeping: { values: fillExcept(typed), count: filled.length - typedOver.length },
  };
}
