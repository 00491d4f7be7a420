import { mdiAlertCircle, mdiVideoOff } from '@mdi/js';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import { Outcome } from '../../components/Outcome';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { VideoPlayer } from '../../components/VideoPlayer';
import { takesLeft } from '../../domain/interviewTakes';
import { useKeptVideo } from '../../hooks/useKeptVideo';
import { formatSeconds } from '../../utils/time';
import { countOf } from '../../utils/words';
import { Prompt } from './Prompt';

// These buttons appear where Stop was, so a second tap must not be enough.
function AskingButton({ label, ...sheet }) {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button label={label} kind="quiet" onPress={() => setAsking(true)} />
      {isAsking && <ConfirmSheet kind="main" onClose={() => setAsking(false)} {...sheet} />}
    </>
  );
}

function NoTake({ header, question, onRetake }) {
  const left = takesLeft(question);
  const cause =
    question.finished > 0 ? 'Your earlier take is not on this device.' : 'Your take was interrupted.';
  const footer = left ? (
    <Button label="Record again" onPress={onRetake} />
  ) : (
    <AskingButton
      label="Skip this question"
      title="Go on without an answer?"
      message="If you recorded one on another device, send it from there instead."
      confirmLabel="Skip it"
      onConfirm={question.skip}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <Prompt text={question.prompt} />
      <Outcome
        icon={mdiVideoOff}
        title="No recording"
        message={`${cause} You have ${left ? countOf(left, 'take') : 'no takes'} left for this question.`}
      />
    </Screen>
  );
}

export function TakeReview({ header, question, onRetake }) {
  const { held } = question;
  const source = useKeptVideo(held);
  if (!held || source.error) return <NoTake header={header} question={question} onRetake={onRetake} />;
  const left = takesLeft(question);
  const choice = left ? `${countOf(left, 'retake')} left` : 'No retakes left';
  const footer = (
    <>
      <Text variant="caption" center>{`${formatSeconds(held.durationSec)} · ${choice}`}</Text>
      <Button label="Use this answer" onPress={question.send} />
      {left > 0 && (
        <AskingButton
          label="Retake"
          title="Replace this take?"
          message="Recording starts right away, and the new take becomes your answer."
          confirmLabel="Start retake"
          onConfirm={onRetake}
        />
      )}
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <Prompt text={question.prompt} />
      {held.wasCut && (
        <Notice
          tinted
          icon={mdiAlertCircle}
          title="This take was interrupted"
          message="This is what was recorded until then."
        />
      )}
      <VideoPlayer grow label="Your answer" source={source} />
    </Screen>
  );
}
