import { FormikProvider, useFormik } from 'formik';
import { AccountFields } from '../../components/AccountFields';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Sheet } from '../../components/Sheet';
import { accountForm } from '../../domain/signInForms';
import { useRenameAccount } from '../../hooks/useAccount';

export function DetailsSheet({ account, onClose }) {
  const renaming = useRenameAccount();
  const form = useFormik({
    initialValues: { role: account.role, name: account.name, employerName: account.employer_name ?? '' },
    validationSchema: accountForm,
    onSubmit: (values) => renaming.mutate(accountForm.cast(values), { onSuccess: onClose }),
  });
  return (
    <Sheet
      title="Your details"
      onClose={onClose}
      footer={<Button label="Save" busy={renaming.isPending} onPress={form.submitForm} />}
    >
      <FormikProvider value={form}>
        <AccountFields role={account.role} />
      </FormikProvider>
      <ErrorNotice error={renaming.error} />
    </Sheet>
  );
}
