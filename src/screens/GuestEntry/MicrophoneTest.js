import { mdiStop } from '@mdi/js';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { SpokenAnswer } from '../../components/SpokenAnswer';
import { Text } from '../../components/Text';
import { useSpeech } from '../../hooks/useSpeech';

export function MicrophoneTest({ onClose }) {
  const [recording, setRecording] = useState();
  const speech = useSpeech({ recording, onRecorded: setRecording });
  const footer = speech.isRecording ? (
    <Button label="Stop and listen" icon={mdiStop} onPress={speech.stop} />
  ) : (
    <Button label="Done" kind={recording ? 'main' : 'quiet'} onPress={onClose} />
  );
  return (
    <Sheet title="Test your microphone" onClose={onClose} footer={footer}>
      <Text tone="muted" center>
        Say a sentence, then play it back. This is not sent to anyone.
      </Text>
      <SpokenAnswer speech={speech} />
    </Sheet>
  );
}
