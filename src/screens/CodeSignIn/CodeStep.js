import { ErrorNotice } from '../../components/ErrorNotice';
import { FormField } from '../../components/FormField';
import { LinkButton } from '../../components/LinkButton';
import { PromptForm } from '../../components/PromptForm';
import { useToast } from '../../context/ToastContext';
import { codeForm } from '../../domain/signInForms';
import { useGo } from '../../hooks/useGo';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useSignIn } from '../../hooks/useSignIn';
import { useTask } from '../../hooks/useTask';

export function CodeStep({ purpose, email, onBack }) {
  const { sendCode, enterCode } = useSignIn();
  const toast = useToast();
  const go = useGo();
  const resending = useTask(async () => {
    await sendCode(purpose, email);
    toast('A new code is on its way');
  });
  useHardwareBack(onBack);
  // With confirmations enabled, signUp for a registered address reports success and sends no code.
  const signInLink = purpose === 'confirm' && (
    <LinkButton label="No code? You may have an account. Sign in" onPress={() => go.replace('SignIn')} />
  );
  return (
    <PromptForm
      title="Check your mail"
      subtitle={`We sent a code to ${email}`}
      onBack={onBack}
      schema={codeForm}
      initialValues={{ code: '' }}
      submitLabel="Continue"
      onSubmit={({ code }) => enterCode(purpose, email, code)}
      below={signInLink}
    >
      {({ submitForm }) => (
        <>
          <FormField
            name="code"
            label="Six-digit code"
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            onSubmitEditing={submitForm}
          />
          <LinkButton label="Send a new code" busy={resending.busy} onPress={resending.run} />
          <ErrorNotice error={resending.error} />
        </>
      )}
    </PromptForm>
  );
}
