import { FormField } from '../../components/FormField';
import { LinkButton } from '../../components/LinkButton';
import { PromptForm } from '../../components/PromptForm';
import { Row } from '../../components/Row';
import { signInForm } from '../../domain/signInForms';
import { useGo } from '../../hooks/useGo';
import { useSignIn } from '../../hooks/useSignIn';

export function SignIn() {
  const go = useGo();
  const { signInWithPassword, setPendingEmail } = useSignIn();
  function askForCode(purpose, email) {
    setPendingEmail(email);
    go.to('CodeSignIn', { purpose });
  }

  async function submitLogin(login) {
    try {
      await signInWithPassword(login);
    } catch (error) {
      if (error.code !== 'email_not_confirmed') throw error;
      askForCode('confirm', login.email);
    }
  }

  return (
    <PromptForm
      title="Welcome back"
      subtitle="Pick up where you left off"
      onBack={go.back}
      schema={signInForm}
      initialValues={{ email: '', password: '' }}
      submitLabel="Sign in"
      onSubmit={submitLogin}
      below={<LinkButton label="New here? Create an account" onPress={() => go.replace('SignUp')} />}
    >
      {({ values, submitForm }) => (
        <>
          <FormField name="email" label="E-mail" kind="email" />
          <FormField name="password" label="Password" kind="password" onSubmitEditing={submitForm} />
          <Row wrap center gap="md">
            <LinkButton
              label="E-mail me a code instead"
              onPress={() => askForCode('sign-in', values.email)}
            />
            <LinkButton label="Forgot password?" onPress={() => askForCode('reset', values.email)} />
          </Row>
        </>
      )}
    </PromptForm>
  );
}
