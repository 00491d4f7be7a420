import { FormikProvider, useFormik } from 'formik';
import { StyleSheet } from 'react-native';
import { space } from '../../styles/theme';
import { Column } from '../Column';
import { ErrorNotice } from '../ErrorNotice';
import { Screen } from '../Screen';
import { SubmitButton } from '../SubmitButton';
import { Text } from '../Text';
import { TopBar } from '../TopBar';
import { WarmText } from '../WarmText';

/**
 * A screen that asks for a few things: capital title, gradient subtitle, fields and one big button.
 * `children` gets the Formik form. `onSubmit` gets the schema's cleaned values; what it throws is shown.
 */
export function PromptForm({
  title,
  subtitle,
  onBack,
  schema,
  initialValues,
  submitLabel,
  onSubmit,
  below,
  children,
}) {
  const form = useFormik({
    initialValues,
    validationSchema: schema,
    async onSubmit(values, { setStatus }) {
      setStatus(null);
      try {
        await onSubmit(schema.cast(values));
      } catch (error) {
        setStatus(error);
      }
    },
  });
  const footer = (
    <>
      <ErrorNotice error={form.status} />
      <SubmitButton label={submitLabel} />
      {below}
    </>
  );
  return (
    <FormikProvider value={form}>
      <Screen header={<TopBar onBack={onBack} />} footer={footer}>
        <Column gap="sm" style={styles.heading}>
          <Text variant="title" center>
            {title}
          </Text>
          <WarmText center>{subtitle}</WarmText>
        </Column>
        {children(form)}
      </Screen>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: space.md },
});
