import { mdiMicrophone, mdiMicrophoneOff } from '@mdi/js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../styles/theme';
import { AccessDenied } from '../AccessDenied';
import { Announcement } from '../Announcement';
import { AudioPlayer } from '../AudioPlayer';
import { Button } from '../Button';
import { Column } from '../Column';
import { ConfirmSheet } from '../ConfirmSheet';
import { ErrorNotice } from '../ErrorNotice';
import { Text } from '../Text';
import { Dial, LiveDial } from './Dial';

function getInterruptionNote({ recording, wasTakeDiscarded }) {
  if (wasTakeDiscarded) return 'The new recording was interrupted, so your earlier one is kept.';
  return recording.wasInterrupted ? 'The recording was interrupted. What you had said is kept.' : null;
}

function Recorded({ speech, locked }) {
  const interruptionNote = getInterruptionNote(speech);
  const [isAsking, setAsking] = useState(false);
  function replaceRecording() {
    setAsking(false);
    speech.start();
  }
  return (
    <>
      <Dial seconds={speech.recording.durationSec} caption="Recorded" />
      {interruptionNote && (
        <Text variant="caption" tone="gold" role="status" center>
          {interruptionNote}
        </Text>
      )}
      <Announcement message={interruptionNote} />
      <AudioPlayer {...speech.recording} label="your recording" />
      <Button
        compact
        kind="quiet"
        icon={mdiMicrophone}
        label="Record again"
        busy={speech.isBusy}
        disabled={locked}
        onPress={() => setAsking(true)}
      />
      {isAsking && !locked && (
        <ConfirmSheet
          title="Record again?"
          message="The new recording takes the place of this one."
          confirmLabel="Replace it"
          cancelLabel="Keep this one"
          kind="main"
          onConfirm={replaceRecording}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

function Take({ speech, locked }) {
  if (speech.isRecording) return <LiveDial readStatus={speech.readStatus} />;
  if (speech.recording) return <Recorded speech={speech} locked={locked} />;
  if (speech.problem) return null;
  return (
    <>
      <Dial seconds={0} caption="Ready when you are" />
      <Button
        kind="second"
        icon={mdiMicrophone}
        label="Start recording"
        busy={speech.isBusy}
        disabled={locked}
        onPress={speech.start}
      />
    </>
  );
}

/** Records speech and plays it back. `speech` is what useSpeech returns. */
export function SpokenAnswer({ speech, locked }) {
  return (
    <Column grow center gap="edge" style={styles.answer}>
      <Take speech={speech} locked={locked} />
      {(speech.problem || speech.error) && (
        <Column style={styles.trouble}>
          <ErrorNotice error={speech.error} />
          {speech.problem && (
            <AccessDenied
              icon={mdiMicrophoneOff}
              {...speech.problem}
              settings={speech.settings}
              onRetry={speech.start}
            />
          )}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  answer: { paddingBottom: space.md },
  trouble: { alignSelf: 'stretch' },
});
