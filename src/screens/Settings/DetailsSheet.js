import { AccountFields } from '../../components/AccountFields';
import { FormSheet } from '../../components/FormSheet';
import { accountForm } from '../../domain/accountForm';
import { useRenameAccount } from '../../hooks/useAccount';

export function DetailsSheet({ account, onClose }) {
  const renaming = useRenameAccount();
  return (
    <FormSheet
      title="Your details"
      schema={accountForm}
      initialValues={{ role: account.role, name: account.name, employerName: account.employer_name ?? '' }}
      submitLabel="Save"
      saving={renaming}
      onSubmit={(details) => renaming.mutate(details, { onSuccess: onClose })}
      onClose={onClose}
    >
      {() => <AccountFields role={account.role} />}
    </FormSheet>
  );
}
