import { FormField } from '../../components/FormField';
import { LinkButton } from '../../components/LinkButton';
import { PromptForm } from '../../components/PromptForm';
import { useToast } from '../../context/ToastContext';
import { codeForm } from '../../domain/signInForms';
import { useSignIn } from '../../hooks/useSignIn';

export function CodeStep({ purpose, email, onBack }) {
  const { sendCode, enterCode } = useSignIn();
  const toast = useToast();
  const sendAgain = (showError) =>
    sendCode(purpose, email).then(() => toast('A new code is on its way'), showError);
  return (
    <PromptForm
      title="Check your mail"
      subtitle={`We sent a code to ${email}`}
      onBack={onBack}
      schema={codeForm}
      initialValues={{ code: '' }}
      submitLabel="Continue"
      onSubmit={({ code }) => enterCode(purpose, email, code)}
    >
      {({ submitForm, setStatus }) => (
        <>
          <FormField
            name="code"
            label="Six-digit code"
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            onSubmitEditing={submitForm}
          />
          <LinkButton label="Send a new code" onPress={() => sendAgain(setStatus)} />
        </>
      )}
    </PromptForm>
  );
}
