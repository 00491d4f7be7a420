import { useField } from 'formik';
import { ChipGroup } from '../ChipGroup';
import { Labelled } from '../Labelled';

/** A ChipGroup bound to the enclosing Formik form. */
export function FormChips({ name, label, hideLabel, hint, options }) {
  const [{ value }, , { setValue }] = useField(name);
  return (
    <Labelled label={hideLabel ? null : label} hint={hint}>
      <ChipGroup label={label} options={options} value={value} onChange={setValue} />
    </Labelled>
  );
}
