import { mdiRecord, mdiStop } from '@mdi/js';
import { Button } from '../Button';

/** Starts and stops useVideoRecorder's take. */
export function RecordButton({ recorder, label = 'Record now', ...button }) {
  return recorder.isRecording ? (
    <Button
      {...button}
      label="Stop"
      kind="danger"
      icon={mdiStop}
      disabled={!recorder.canStop}
      onPress={recorder.stop}
    />
  ) : (
    <Button
      {...button}
      label={label}
      icon={mdiRecord}
      disabled={!recorder.isReady}
      onPress={recorder.start}
    />
  );
}
