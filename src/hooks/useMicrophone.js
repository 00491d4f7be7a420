import {
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
} from 'expo-audio';
import { useMemo } from 'react';
import { SPEECH_BITS_PER_SEC } from '../config/speech';

const SPEECH = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: SPEECH_BITS_PER_SEC,
  isMeteringEnabled: true,
};

const microphoneFor = (recorder) => ({
  /** 'denied' or 'missing' if that is known without asking the person; otherwise null. */
  knownProblem: async () => ((await getRecordingPermissionsAsync()).status === 'denied' ? 'denied' : null),

  /** Asks for access. Resolves to 'denied', 'missing' or null. */
  requestAccess: async () => ((await requestRecordingPermissionsAsync()).granted ? null : 'denied'),

  async start() {
    await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
    // With no options here, iOS would record over the last take's file.
    await recorder.prepareToRecordAsync(SPEECH);
    recorder.record();
  },

  readStatus() {
    const { isRecording, durationMillis, metering } = recorder.getStatus();
    return { isRecording, durationSec: durationMillis / 1000, decibels: metering };
  },

  async stop() {
    const take = { uri: recorder.uri, durationSec: recorder.getStatus().durationMillis / 1000 };
    await recorder.stop();
    await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
    return { ...take, mimeType: 'audio/mp4' };
  },
});

export function useMicrophone() {
  const recorder = useAudioRecorder(SPEECH);
  return useMemo(() => microphoneFor(recorder), [recorder]);
}
