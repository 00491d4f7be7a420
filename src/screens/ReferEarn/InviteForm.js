import { FormikProvider, useFormik } from 'formik';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormField } from '../../components/FormField';
import { emailForm } from '../../domain/signInForms';
import { useInviteReferral } from '../../hooks/useReferrals';

export function InviteForm({ onInvited }) {
  const inviting = useInviteReferral();
  const form = useFormik({
    initialValues: { email: '' },
    validationSchema: emailForm,
    onSubmit: ({ email }, { resetForm }) =>
      inviting.mutate(email, {
        onSuccess() {
          resetForm();
          onInvited();
        },
      }),
  });
  return (
    <FormikProvider value={form}>
      <FormField
        name="email"
        label="Their e-mail"
        kind="email"
        autoComplete="off"
        onSubmitEditing={form.submitForm}
      />
      <ErrorNotice error={inviting.error} />
      <Button kind="quiet" label="Invite and share" busy={inviting.isPending} onPress={form.submitForm} />
    </FormikProvider>
  );
}
