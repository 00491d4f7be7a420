import { FormField } from '../../components/FormField';
import { LinkButton } from '../../components/LinkButton';
import { PromptForm } from '../../components/PromptForm';
import { MIN_PASSWORD_CHARS, signUpForm } from '../../domain/signInForms';
import { useGo } from '../../hooks/useGo';
import { useSignIn } from '../../hooks/useSignIn';

export function SignUp() {
  const go = useGo();
  const { signUp, setPendingEmail } = useSignIn();
  async function createLogin(login) {
    if (await signUp(login)) return;
    setPendingEmail(login.email, 'confirm');
    go.to('CodeSignIn', { purpose: 'confirm' });
  }
  return (
    <PromptForm
      title="Create your account"
      subtitle="To find work, or to hire"
      onBack={go.back}
      schema={signUpForm}
      initialValues={{ email: '', password: '' }}
      submitLabel="Create account"
      onSubmit={createLogin}
      below={<LinkButton label="Have an account? Sign in" onPress={() => go.replace('SignIn')} />}
    >
      {({ submitForm }) => (
        <>
          <FormField name="email" label="E-mail" kind="email" />
          <FormField
            name="password"
            label="Password"
            kind="password"
            autoComplete="new-password"
            hint={`At least ${MIN_PASSWORD_CHARS} characters`}
            onSubmitEditing={submitForm}
          />
          <LinkButton label="How your data is used" onPress={() => go.to('Privacy')} />
        </>
      )}
    </PromptForm>
  );
}
