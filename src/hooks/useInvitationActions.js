import { useUploads } from '../context/UploadsContext';
import { findUpload } from '../domain/uploads';
import { useGo } from './useGo';
import { useSlotActions } from './useSlotActions';

/** The `actions` of an InvitationList. */
export function useInvitationActions() {
  const go = useGo();
  const { entries } = useUploads();
  return {
    slot: useSlotActions(),
    submissionOf: ({ id }) => findUpload(entries, { kind: 'submission', requestId: id }),
    open: ({ kind, id, token }) =>
      kind === 'assessment' ? go.to('GuestEntry', { token }) : go.to('InterviewRecorder', { requestId: id }),
  };
}
