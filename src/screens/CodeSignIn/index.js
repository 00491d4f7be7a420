import { useState } from 'react';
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
  const { sendCode, carriedEmail, carryEmail } = useSignIn();
  // Signing up has already sent its code.
  const [isSent, setSent] = useState(purpose === 'confirm' && Boolean(carriedEmail));

  async function requestCode({ email }) {
    await sendCode(purpose, email);
    carryEmail(email);
    setSent(true);
  }

  if (isSent) return <CodeStep purpose={purpose} email={carriedEmail} onBack={() => setSent(false)} />;
  return (
    <PromptForm
      title={TITLES[purpose]}
      subtitle="We will e-mail you six digits"
      onBack={go.back}
      schema={emailForm}
      initialValues={{ email: carriedEmail }}
      submitLabel="Send code"
      onSubmit={requestCode}
    >
      {({ submitForm }) => (
        <FormField name="email" label="E-mail" kind="email" onSubmitEditing={submitForm} />
      )}
    </PromptForm>
  );
}
