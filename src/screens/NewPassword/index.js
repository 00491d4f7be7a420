import { FormField } from '../../components/FormField';
import { LinkButton } from '../../components/LinkButton';
import { PromptForm } from '../../components/PromptForm';
import { useToast } from '../../context/ToastContext';
import { MIN_PASSWORD_CHARS, newPasswordForm } from '../../domain/signInForms';
import { useSignIn } from '../../hooks/useSignIn';

export function NewPassword() {
  const { choosePassword, endRecovery } = useSignIn();
  const toast = useToast();
  async function savePassword({ password }) {
    await choosePassword(password);
    toast('Password changed');
    endRecovery();
  }
  return (
    <PromptForm
      title="Choose a new password"
      subtitle="You are signed in"
      schema={newPasswordForm}
      initialValues={{ password: '' }}
      submitLabel="Save password"
      onSubmit={savePassword}
      below={<LinkButton label="Keep my old one" onPress={endRecovery} />}
    >
      {({ submitForm }) => (
        <FormField
          name="password"
          label="New password"
          kind="password"
          autoComplete="new-password"
          hint={`At least ${MIN_PASSWORD_CHARS} characters`}
          onSubmitEditing={submitForm}
        />
      )}
    </PromptForm>
  );
}
