import { mdiAlertCircle, mdiVideoOff } from '@mdi/js';
import { Button } from '../../components/Button';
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

function NoTake({ header, question, onRetake }) {
  const left = takesLeft(question);
  const cause =
    question.finished > 0 ? 'Your earlier take is not on this device.' : 'Your take was interrupted.';
  const footer = left ? (
    <Button label="Record again" onPress={onRetake} />
  ) : (
    <Button label="Skip this question" onPress={question.skip} />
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
  const choice = left ? `${countOf(left, 'retake')} left, to replace this take` : 'No retakes left';
  const footer = (
    <>
      <Text variant="caption" center>{`${formatSeconds(held.durationSec)} · ${choice}`}</Text>
      <Button label="Use this answer" onPress={question.send} />
      {left > 0 && <Button label="Retake" kind="quiet" onPress={onRetake} />}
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
