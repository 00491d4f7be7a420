import { useState } from 'react';
import { useToast } from '../../context/ToastContext';
import { useMoveStage } from '../../hooks/useApplicant';
import { useFormDraft } from '../../hooks/useFormDraft';
import { AssessmentSheet } from './AssessmentSheet';
import { InterviewRequestSheet } from './InterviewRequestSheet';
import { ReadyMessage } from './ReadyMessage';
import { StageSheet } from './StageSheet';

const hasNews = ({ interview, invite }) => Boolean(interview) || invite?.status === 'sent';

/** Choose the stage, confirm what comes with it, then take a ready message. */
export function MoveStageFlow({ applicant: latest, onClose }) {
  // The move starts from what the recruiter saw on opening it, whatever a refresh brings meanwhile.
  const [applicant] = useState(latest);
  const [step, setStep] = useState(null);
  const moving = useMoveStage(applicant.id);
  const draft = useFormDraft(`interview-questions/${applicant.id}`);
  const toast = useToast();

  function closeSaying(message) {
    onClose();
    toast(message);
  }

  /** Resolves to whether the move was made. A failure stays in the open sheet. */
  async function moveTo(to, choices) {
    try {
      const moved = await moving.mutateAsync({ from: applicant.stage, to, ...choices });
      if (!hasNews(moved)) closeSaying(`Moved to ${to}`);
      return true;
    } catch (error) {
      if (error.code === 'stale_stage') closeSaying(error.message);
      return false;
    }
  }

  const sheet = { applicant, saving: moving, onClose };
  if (moving.data && hasNews(moving.data)) {
    return <ReadyMessage applicant={applicant} about={moving.data} onClose={onClose} />;
  }
  if (step === 'Interviewing' && draft.stored !== undefined) {
    return (
      <InterviewRequestSheet
        {...sheet}
        draft={draft}
        onConfirm={(interview) => moveTo(step, { interview })}
      />
    );
  }
  if (step === 'Assessment') {
    return <AssessmentSheet {...sheet} isMove onConfirm={(assessmentId) => moveTo(step, { assessmentId })} />;
  }
  return (
    <StageSheet
      {...sheet}
      onMove={moveTo}
      onContinue={(stage) => {
        moving.reset();
        setStep(stage);
      }}
    />
  );
}
