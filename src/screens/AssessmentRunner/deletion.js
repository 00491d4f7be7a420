import { mdiDeleteClockOutline } from '@mdi/js';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { OutcomeScreen } from '../../components/OutcomeScreen';
import { DAYS_TO_CANCEL_DELETION, purgeTimeOf } from '../../domain/deletion';
import { useGo } from '../../hooks/useGo';
import { useCancelGuestDeletion, useRequestGuestDeletion } from '../../hooks/useGuestDeletion';
import { formatMoment } from '../../utils/time';

export function DeletionSheet({ receipt, onClose }) {
  const requesting = useRequestGuestDeletion(onClose);
  return (
    <ConfirmSheet
      title="Delete your data?"
      message={`${receipt.employerName} stops seeing your name, answers and any photos at once, so this attempt no longer counts. All of it is erased after ${DAYS_TO_CANCEL_DELETION} days. Until then you can cancel here.`}
      confirmLabel="Request deletion"
      cancelLabel="Keep my data"
      busy={requesting.busy}
      error={requesting.error}
      onConfirm={requesting.run}
      onClose={onClose}
    />
  );
}

export function DeletionRequested({ receipt }) {
  const cancelling = useCancelGuestDeletion();
  const go = useGo();
  return (
    <OutcomeScreen
      icon={mdiDeleteClockOutline}
      title="Your data will be deleted"
      message={`${receipt.employerName} can no longer see it. To change your mind, open your link on this device before ${formatMoment(purgeTimeOf(receipt.deletionRequestedAt))}.`}
      error={cancelling.error}
    >
      <Button kind="second" label="Cancel deletion" busy={cancelling.busy} onPress={cancelling.run} />
      <Button kind="quiet" label="Go to Foothold" onPress={go.home} />
    </OutcomeScreen>
  );
}
