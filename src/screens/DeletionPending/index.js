import { mdiDeleteClockOutline } from '@mdi/js';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Outcome } from '../../components/Outcome';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { purgeTimeOf } from '../../domain/deletion';
import { useAccount, useCancelDeletion } from '../../hooks/useAccount';
import { useSignIn } from '../../hooks/useSignIn';
import { formatMoment } from '../../utils/time';

export function DeletionPending() {
  const purgeAt = purgeTimeOf(useAccount().deletion_requested_at);
  const cancelling = useCancelDeletion();
  const { signOut } = useSignIn();
  const footer = (
    <>
      <ErrorNotice error={cancelling.error} />
      <Button label="Keep my account" busy={cancelling.isPending} onPress={cancelling.mutate} />
      <Button label="Sign out" kind="quiet" onPress={signOut} />
    </>
  );
  return (
    <Screen header={<TopBar />} footer={footer}>
      <Outcome
        icon={mdiDeleteClockOutline}
        title="You asked us to delete your data"
        message={`It is hidden from everyone. You can keep it until ${formatMoment(purgeAt)}, when it is deleted for good.`}
      />
    </Screen>
  );
}
