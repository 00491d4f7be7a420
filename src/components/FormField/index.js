import { useField } from 'formik';
import { Field } from '../Field';

/**
 * A Field bound to the enclosing Formik form. Its error shows once a submit has touched it:
 * showing it on blur would move the next control from under the finger.
 */
export function FormField({ name, ...field }) {
  const [{ value }, { error, touched }, { setValue }] = useField(name);
  return <Field value={value} onChangeText={setValue} error={touched ? error : undefined} {...field} />;
}
