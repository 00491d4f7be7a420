import { useState } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { RecordButton } from '../../components/RecordButton';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Viewfinder } from '../../components/Viewfinder';
import { getUploadBadge } from '../../data/uploadBadges';
import { MAX_ANSWER_SEC, takesLeft } from '../../domain/interviewTakes';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useVideoRecorder } from '../../hooks/useVideoRecorder';
import { countOf } from '../../utils/words';
import { Countdown } from './Countdown';
import { Prompt } from './Prompt';

function badgeFor({ index, upload }) {
  const badge = getUploadBadge(upload);
  return { ...badge, label: `Answer ${index + 1}: ${badge.label}` };
}

/** The question on camera: thinking time, then one take. `sending` is an earlier answer still on its way. */
export function Take({ header, question, sending, onOver }) {
  const [retakes] = useState(takesLeft(question) - 1);
  const recorder = useVideoRecorder({
    maxSec: MAX_ANSWER_SEC,
    onStart: question.startTake,
    onRecorded: (take) => question.endTake(take).then(onOver),
    onFailed: onOver,
  });
  const isShown = question.shownAt !== null;
  const guard = useLeaveGuard(isShown);
  const footer = (
    <>
      <Text variant="caption" center>
        {`Up to ${MAX_ANSWER_SEC / 60} min · ${retakes > 0 ? `${countOf(retakes, 'retake')} left` : 'Last take'}`}
      </Text>
      <RecordButton recorder={recorder} />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <Prompt text={isShown ? question.prompt : 'Your question appears when the camera is ready.'} />
      <Viewfinder recorder={recorder} badge={sending && badgeFor(sending)}>
        {recorder.isReady && !recorder.isRecording && (
          <Countdown question={question} onZero={recorder.start} />
        )}
      </Viewfinder>
      {guard.question && (
        <ConfirmSheet
          title="Leave the interview?"
          message={
            recorder.isRecording
              ? 'You are being recorded. If you leave, this take counts as interrupted.'
              : 'Your earlier answers are kept, but the thinking time for this question runs on.'
          }
          confirmLabel="Leave"
          cancelLabel="Stay"
          {...guard.question}
        />
      )}
    </Screen>
  );
}
