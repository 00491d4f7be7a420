import { ErrorNotice } from '../../components/ErrorNotice';
import { RecordButton } from '../../components/RecordButton';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Viewfinder } from '../../components/Viewfinder';
import { VIDEO_ANALYSIS_NOTICE } from '../../data/videoAnalysisNotice';
import { MAX_INTRO_SEC } from '../../domain/recordings';
import { useVideoRecorder } from '../../hooks/useVideoRecorder';

export function Capture({ header, isApplying, ...events }) {
  const recorder = useVideoRecorder({ maxSec: MAX_INTRO_SEC, ...events });
  const footer = (
    <>
      <ErrorNotice error={recorder.error} />
      <Text variant="caption" center>{`Up to ${MAX_INTRO_SEC} s · As many tries as you like`}</Text>
      <RecordButton recorder={recorder} />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <Text variant="question" center>
        {isApplying ? 'Record an intro to apply' : 'Introduce yourself'}
      </Text>
      <Text variant="caption" center>
        Say who you are, what you do best and what you want next. It goes with every application.
      </Text>
      <Text variant="small" center>
        {VIDEO_ANALYSIS_NOTICE}
      </Text>
      <Viewfinder recorder={recorder} />
    </Screen>
  );
}
