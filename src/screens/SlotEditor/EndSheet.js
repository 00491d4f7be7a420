import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useEndSlot } from '../../hooks/useCalendar';

const QUESTIONS = {
  done: { title: 'Mark as done?', confirmLabel: 'Yes, it is done', kind: 'main' },
  cancelled: { title: 'Cancel this interview?', confirmLabel: 'Yes, cancel it', cancelLabel: 'Keep it' },
};

export function EndSheet({ slot, status, onEnded, onClose }) {
  const { mutate, isPending, error } = useEndSlot();
  return (
    <ConfirmSheet
      {...QUESTIONS[status]}
      message={`It leaves ${slot.candidateName}'s invitations and can no longer be rescheduled. Their stage stays the same.`}
      busy={isPending}
      error={error}
      onConfirm={() => mutate({ id: slot.id, status }, { onSuccess: onEnded })}
      onClose={onClose}
    />
  );
}
