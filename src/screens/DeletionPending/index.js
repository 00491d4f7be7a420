import { mdiDeleteClockOutline } from '@mdi/js';
import { Button } from '../../components/Button';
import { OutcomeScreen } from '../../components/OutcomeScreen';
import { purgeTimeOf } from '../../domain/deletion';
import { useAccount, useCancelDeletion } from '../../hooks/useAccount';
import { useSignOut } from '../../hooks/useSignIn';
import { formatMoment } from '../../utils/time';

export function DeletionPending() {
  const purgeAt = purgeTimeOf(useAccount().deletion_requested_at);
  const cancelling = useCancelDeletion();
  const signingOut = useSignOut();
  return (
    <OutcomeScreen
      icon={mdiDeleteClockOutline}
      title="You asked us to delete your data"
      message={`It is hidden from everyone. You can keep it until ${formatMoment(purgeAt)}, when it is deleted for good.`}
      error={cancelling.error}
    >
      <Button label="Keep my account" busy={cancelling.isPending} onPress={cancelling.mutate} />
      <Button label="Sign out" kind="quiet" busy={signingOut.isPending} onPress={signingOut.mutate} />
    </OutcomeScreen>
  );
}
