import { BLANK_JOB, PARTS, partsWhere } from './jobForm';
import { JOB_LIMITS } from './jobLimits';
import { formatSalaryFields } from './salary';
import { uniqueSkills } from './skills';

const PRESET_FIELDS = ['salaryPeriod', 'currency'];

const partsThatDiffer = (one, other) =>
  partsWhere(
    (field) => !PRESET_FIELDS.includes(field) && `${one[field]}`.trim() !== `${other[field]}`.trim(),
  );

const fieldsOf = (values, parts) =>
  Object.fromEntries(parts.flatMap((part) => PARTS[part]).map((field) => [field, values[field]]));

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
  const allSkills = uniqueSkills([...values.skills, ...fill.skills]).slice(0, JOB_LIMITS.maxSkills);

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
