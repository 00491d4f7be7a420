import { useField } from 'formik';
import { ChipGroup } from '../ChipGroup';
import { Column } from '../Column';
import { FormField } from '../FormField';

/** A FormField with its usual values one tap away. `unit` follows each of the `presets` on its chip. */
export function PresetField({ presets, unit = '', ...field }) {
  const [{ value }, , { setValue }] = useField(field.name);
  const options = presets.map((preset) => ({ value: String(preset), label: `${preset} ${unit}`.trim() }));
  const chosen = options.find((option) => option.value.toLowerCase() === value.trim().toLowerCase());
  return (
    <Column gap="xs">
      <FormField {...field} />
      <ChipGroup
        label={`${field.label}: usual choices`}
        options={options}
        value={chosen?.value}
        onChange={setValue}
      />
    </Column>
  );
}
