import { useState } from 'react';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { RecordButton } from '../../components/RecordButton';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { VideoPlayer } from '../../components/VideoPlayer';
import { Viewfinder } from '../../components/Viewfinder';
import { useVideoRecorder } from '../../hooks/useVideoRecorder';

const TEST_SEC = 10;

function Page({ header, question, canBegin, onBegin, children }) {
  const number = question.index + 1;
  const wasShown = question.shownAt !== null;
  const footer = (
    <>
      <Text variant="caption" center>
        {wasShown
          ? `You have already seen question ${number}, so its thinking time does not start again.`
          : `Your thinking time starts when question ${number} appears.`}
      </Text>
      <Button
        label={wasShown || number > 1 ? 'Continue interview' : 'Start interview'}
        disabled={!canBegin}
        onPress={onBegin}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <Text variant="question" center>
        Check your picture and sound
      </Text>
      <Text variant="caption" center>
        Face the light, somewhere quiet. A test is never sent.
      </Text>
      {children}
    </Screen>
  );
}

function LivePicture({ onRecorded, ...page }) {
  const recorder = useVideoRecorder({ maxSec: TEST_SEC, onRecorded });
  return (
    <Page {...page} canBegin={recorder.isReady && !recorder.isRecording}>
      <Viewfinder recorder={recorder} />
      <ErrorNotice error={recorder.error} />
      <RecordButton compact kind="quiet" label="Record a test" recorder={recorder} />
    </Page>
  );
}

export function CameraCheck(page) {
  const [test, setTest] = useState(null);
  if (!test) return <LivePicture {...page} onRecorded={setTest} />;
  return (
    <Page {...page} canBegin>
      <VideoPlayer grow label="Your test" source={{ url: test.uri }} />
      <Button compact kind="quiet" label="Test again" onPress={() => setTest(null)} />
    </Page>
  );
}
