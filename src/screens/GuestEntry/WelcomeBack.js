import { useFormikContext } from 'formik';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { FormField } from '../../components/FormField';
import { PromptForm } from '../../components/PromptForm';
import { Text } from '../../components/Text';
import { returningSchema } from '../../domain/guestForms';

function SomeoneElseButton({ onPress }) {
  const { isSubmitting } = useFormikContext();
  return <Button kind="quiet" label="Someone else" disabled={isSubmitting} onPress={onPress} />;
}

/** A shared link on a device that has used it. It shows nothing of who that was. */
export function WelcomeBack({ seats, link, onBack, onContinue, onSomeoneElse }) {
  return (
    <PromptForm
      title="Is this you again?"
      subtitle={link?.title ?? 'Your assessment'}
      onBack={onBack}
      schema={returningSchema(seats.map((seat) => seat.email))}
      initialValues={{ email: '' }}
      submitLabel="Continue"
      onSubmit={({ email }) => onContinue(seats.find((seat) => seat.email === email))}
      below={<SomeoneElseButton onPress={onSomeoneElse} />}
    >
      {(form) => (
        <Column gap="lg">
          <Text tone="muted" center>
            This link was started on this device. Enter the e-mail you used to get back to your answers or
            your receipt.
          </Text>
          <FormField name="email" label="E-mail" kind="email" onSubmitEditing={form.submitForm} />
        </Column>
      )}
    </PromptForm>
  );
}
