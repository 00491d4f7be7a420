import { useFormikContext } from 'formik';
import { StyleSheet } from 'react-native';
import { Choice } from '../../components/Choice';
import { FormChips } from '../../components/FormChips';
import { FormField } from '../../components/FormField';
import { FormSkills } from '../../components/FormSkills';
import { SalaryFields } from '../../components/SalaryFields';
import { EDUCATION_ASKED } from '../../data/education';
import { PERIOD_WORDS } from '../../domain/salary';

const LEVELS = Object.entries(EDUCATION_ASKED).map(([value, label]) => ({ value, label }));
const PERIODS = [
  { value: 'year', label: 'Yearly' },
  { value: 'month', label: 'Monthly' },
  { value: 'hour', label: 'Hourly' },
];

export const TitleField = () => <FormField name="title" label="Title" autoCapitalize="words" />;

export function JobFields() {
  const { values, setFieldValue } = useFormikContext();
  return (
    <>
      <FormField name="location" label="Location" autoCorrect={false} />
      <Choice
        role="checkbox"
        title="Can be done remotely"
        selected={values.remote}
        onPress={() => setFieldValue('remote', !values.remote)}
      />
      <FormSkills />
      <SalaryFields label={`Salary ${PERIOD_WORDS[values.salaryPeriod]}`}>
        <FormChips hideLabel name="salaryPeriod" label="Pay period" options={PERIODS} />
      </SalaryFields>
      <FormChips name="educationLevel" label="Education" options={LEVELS} />
      <FormField
        multiline
        name="description"
        label="Description"
        hint="Start a line with a dash to make a list."
        style={styles.description}
      />
    </>
  );
}

const styles = StyleSheet.create({
  description: { minHeight: 220 },
});
