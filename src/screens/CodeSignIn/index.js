import { FormField } from '../../components/FormField';
import { PromptForm } from '../../components/PromptForm';
import { emailForm } from '../../domain/signInForms';
import { useGo } from '../../hooks/useGo';
import { useSignIn } from '../../hooks/useSignIn';
import { CodeStep } from './CodeStep';

const TITLES = {
  'sign-in': 'Sign in with a code',
  reset: 'Reset your password',
  confirm: 'Confirm your e-mail',
};

export function CodeSignIn({ route }) {
  const purpose = Object.keys(TITLES).find((known) => known === route.params.purpose) ?? 'sign-in';
  const go = useGo();
  const { sendCode, pendingEmail, sentCodePurpose, setPendingEmail } = useSignIn();

  async function requestCode({ email }) {
    await sendCode(purpose, email);
    setPendingEmail(email, purpose);
  }

  if (sentCodePurpose === purpose) {
    return <CodeStep purpose={purpose} email={pendingEmail} onBack={() => setPendingEmail(pendingEmail)} />;
  }
  return (
    <PromptForm
      title={TITLES[purpose]}
      subtitle="We will e-mail you six digits"
      onBack={go.back}
      schema={emailForm}
      initialValues={{ email: pendingEmail }}
      submitLabel="Send code"
      onSubmit={requestCode}
    >
      {({ submitForm }) => (
        <FormField name="email" label="E-mail" kind="email" onSubmitEditing={submitForm} />
      )}
    </PromptForm>
  );
}
