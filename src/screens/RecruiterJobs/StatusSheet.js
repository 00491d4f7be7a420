import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Text } from '../../components/Text';
import { useToast } from '../../context/ToastContext';
import { useDeleteDraftJob, useSetJobStatus } from '../../hooks/useRecruiterJobs';
import { STATUS_CHANGES } from './statusChanges';

export function StatusSheet({ job, onClose }) {
  const { verb, to, kind, effect, done } = STATUS_CHANGES[job.status];
  const toast = useToast();
  const setting = useSetJobStatus();
  const deleting = useDeleteDraftJob();
  const { mutate, isPending, error } = to ? setting : deleting;

  function onSuccess() {
    toast(done);
    onClose();
  }

  return (
    <ConfirmSheet
      title={`${verb} this job?`}
      confirmLabel={`${verb} job`}
      kind={kind}
      busy={isPending}
      error={error}
      onConfirm={() => mutate(to ? { id: job.id, status: to } : job.id, { onSuccess })}
      onClose={onClose}
    >
      <Text variant="value">{job.title}</Text>
      <Text>{effect}</Text>
    </ConfirmSheet>
  );
}
