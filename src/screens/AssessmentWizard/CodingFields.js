import { mdiClose, mdiPlus } from '@mdi/js';
import { StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { Column } from '../../components/Column';
import { FormField } from '../../components/FormField';
import { IconButton } from '../../components/IconButton';
import { PresetField } from '../../components/PresetField';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { QUESTION_LIMITS, takesTestCases, USUAL_LANGUAGES } from '../../domain/questionForm';
import { type } from '../../styles/theme';

const CodeField = (field) => (
  <FormField kind="verbatim" keyboardType="ascii-capable" style={styles.code} {...field} />
);

function TestCases({ testCases, onChange }) {
  return (
    <Section title="Test cases">
      <Text variant="caption">Each answer is run against these. The first is shown as an example.</Text>
      <CodeField name="editing.functionName" label="Function name" />
      {testCases.map((testCase, index) => (
        <Row key={index} gap="xs">
          <Column grow gap="sm">
            <CodeField
              name={`editing.testCases.${index}.args`}
              label={`Case ${index + 1}: arguments`}
              placeholder={'[1, 2], "text"'}
            />
            <CodeField name={`editing.testCases.${index}.expected`} label={`Case ${index + 1}: result`} />
          </Column>
          <IconButton
            icon={mdiClose}
            tone="muted"
            label={`Remove case ${index + 1}`}
            onPress={() => onChange(testCases.filter((other) => other !== testCase))}
          />
        </Row>
      ))}
      {testCases.length < QUESTION_LIMITS.testCases && (
        <Row>
          <Chip
            label="Add a test case"
            tone="info"
            icon={mdiPlus}
            onPress={() => onChange([...testCases, { args: '', expected: '' }])}
          />
        </Row>
      )}
    </Section>
  );
}

export function CodingFields({ form: { values, setFieldValue } }) {
  const { language, testCases } = values.editing;
  const isRun = takesTestCases(language);
  return (
    <>
      <PresetField
        name="editing.language"
        label="Language"
        kind="verbatim"
        presets={USUAL_LANGUAGES}
        hint={isRun ? undefined : 'Only JavaScript is run. Other languages are scored on key points.'}
      />
      <CodeField name="editing.starterCode" label="Starter code" multiline />
      {isRun && (
        <TestCases testCases={testCases} onChange={(next) => setFieldValue('editing.testCases', next)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: type.code.fontFamily },
});
