import { useFormikContext } from 'formik';
import { useState } from 'react';
import { ChipGroup } from '../ChipGroup';
import { FormField } from '../FormField';
import { Labelled } from '../Labelled';
import { Row } from '../Row';

const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP'].map((code) => ({ value: code, label: code }));
const ANY = { value: '', label: 'Any' };
const OTHER = { value: 'other', label: 'Other' };

// The keyboard has letters, because people type "50k".
const AMOUNT = { grow: true, hideLabel: true, kind: 'verbatim', maxLength: 24 };

/** The enclosing Formik form's `salaryMin`, `salaryMax` and `currency`. */
export function SalaryFields({ label, hint, allowsAnyCurrency, children }) {
  const { values, setFieldValue } = useFormikContext();
  const { currency } = values;
  const [hasChosenOther, setChosenOther] = useState(false);
  const listed = allowsAnyCurrency ? [ANY, ...COMMON_CURRENCIES] : COMMON_CURRENCIES;
  const isOther = hasChosenOther || !listed.some(({ value }) => value === currency);

  function chooseCurrency(choice) {
    setChosenOther(choice === OTHER.value);
    setFieldValue('currency', choice === OTHER.value ? '' : choice);
  }

  return (
    <>
      <Labelled label={label} hint={hint}>
        <Row>
          <FormField name="salaryMin" label="Minimum salary" placeholder="Minimum" {...AMOUNT} />
          <FormField name="salaryMax" label="Maximum salary" placeholder="Maximum" {...AMOUNT} />
        </Row>
        {children}
      </Labelled>
      <Labelled label="Currency">
        <ChipGroup
          label="Currency"
          options={[...listed, OTHER]}
          value={isOther ? OTHER.value : currency}
          onChange={chooseCurrency}
        />
        {isOther && (
          <FormField
            hideLabel
            name="currency"
            label="Currency code"
            placeholder="Three letters, such as CAD"
            kind="verbatim"
            autoCapitalize="characters"
            maxLength={3}
          />
        )}
      </Labelled>
    </>
  );
}
