import { useState } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { TopBar } from '../../components/TopBar';
import { useGo } from '../../hooks/useGo';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { Capture } from './Capture';
import { Review } from './Review';

export function IntroRecorder({ route, navigation }) {
  const { jobId, title, employerName } = route.params ?? {};
  const go = useGo();
  const [{ isRolling, take, isDoubted }, setState] = useState({});
  const guard = useLeaveGuard(Boolean(isRolling || take));
  const header = <TopBar title="Intro video" onClose={go.back} />;
  const retakeQuestion = isDoubted && { onConfirm: () => setState({}), onClose: () => setState({ take }) };
  const question = guard.question || retakeQuestion;

  function leaveSaved() {
    guard.release();
    if (jobId) navigation.popTo('JobDetail', { jobId });
    else go.to('ProfileResume');
  }

  return (
    <>
      {take ? (
        <Review
          header={header}
          take={take}
          job={jobId && { id: jobId, title, employerName }}
          onRetake={() => setState({ take, isDoubted: true })}
          onSaved={leaveSaved}
        />
      ) : (
        <Capture
          header={header}
          isApplying={Boolean(jobId)}
          onStart={() => setState({ isRolling: true })}
          onRecorded={(recorded) => setState({ take: recorded })}
          onFailed={() => setState({})}
        />
      )}
      {question && (
        <ConfirmSheet
          title="Discard this take?"
          message="It has not been saved."
          confirmLabel="Discard"
          cancelLabel="Keep it"
          {...question}
        />
      )}
    </>
  );
}
