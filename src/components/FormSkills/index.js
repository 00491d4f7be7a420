import { useField } from 'formik';
import { SkillsInput } from '../SkillsInput';

/** A SkillsInput bound to the enclosing Formik form's `skills`. */
export function FormSkills(input) {
  const [{ value }, { error, touched }, { setValue }] = useField('skills');
  return <SkillsInput value={value} onChange={setValue} error={touched ? error : undefined} {...input} />;
}
