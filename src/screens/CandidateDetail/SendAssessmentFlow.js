import { useSendAssessment } from '../../hooks/useApplicant';
import { AssessmentSheet } from './AssessmentSheet';
import { ReadyMessage } from './ReadyMessage';

export function SendAssessmentFlow({ applicant, onClose }) {
  const sending = useSendAssessment(applicant.id);
  if (sending.data) return <ReadyMessage applicant={applicant} about={sending.data} onClose={onClose} />;
  return (
    <AssessmentSheet applicant={applicant} saving={sending} onConfirm={sending.mutate} onClose={onClose} />
  );
}
