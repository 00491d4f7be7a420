import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Text } from '../../components/Text';
import { DAYS_TO_CANCEL_DELETION } from '../../domain/deletion';
import { useRequestDeletion } from '../../hooks/useAccount';

const AT_ONCE = {
  candidate:
    'Your profile, applications, videos and answers are hidden from recruiters at once, and you are signed out.',
  recruiter:
    'Your jobs and assessment links close at once, and you are signed out. Your assessment results go with your account.',
};

export function DeletionSheet({ account, onClose }) {
  const { mutate, isPending, error } = useRequestDeletion();
  return (
    <ConfirmSheet
      title="Delete your data?"
      message={AT_ONCE[account.role]}
      confirmLabel="Delete my data"
      busy={isPending}
      error={error}
      onConfirm={mutate}
      onClose={onClose}
    >
      <Text>{`Sign in within ${DAYS_TO_CANCEL_DELETION} days to change your mind. After that, everything is deleted for good.`}</Text>
    </ConfirmSheet>
  );
}
