import { useFormikContext } from 'formik';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { detectCurrency } from '../../domain/salary';
import { textSize } from '../../styles/lettering';
import { ChipGroup } from '../ChipGroup';
import { FormField } from '../FormField';
import { Labelled } from '../Labelled';
import { Row } from '../Row';

const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP'].map((code) => ({ value: code, label: code }));
const ANY = { value: '', label: 'Any' };
const OTHER = { value: 'other', label: 'Other' };

// Uses the text keyboard, because amounts such as "50k" and "€50,000" are valid.
function AmountField({ name, bound }) {
  const { setValues } = useFormikContext();
  const updateAmount = (text) =>
    setValues((values) => ({ ...values, [name]: text, currency: detectCurrency(text, values.currency) }));
  return (
    <View style={styles.amount}>
      <FormField
        hideLabel
        name={name}
        label={`${bound} salary`}
        placeholder={bound}
        kind="verbatim"
        maxLength={24}
        onChangeText={updateAmount}
      />
    </View>
  );
}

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
        <Row wrap>
          <AmountField name="salaryMin" bound="Minimum" />
          <AmountField name="salaryMax" bound="Maximum" />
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

const styles = StyleSheet.create({
  amount: { flexGrow: 1, flexShrink: 1, flexBasis: textSize(120), alignSelf: 'flex-start' },
});
