import {
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
} from 'expo-audio';
import { useMemo } from 'react';
import { SPEECH_BITS_PER_SEC } from '../config/speech';

// AAC in ADTS, because a truncated ADTS file is playable and a truncated MP4 is not.
const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  extension: '.aac',
  android: { outputFormat: 'aac_adts', audioEncoder: 'aac' },
  numberOfChannels: 1,
  bitRate: SPEECH_BITS_PER_SEC,
  isMeteringEnabled: true,
};

function getCurrentTake(recorder) {
  return {
    uri: recorder.uri,
    durationSec: recorder.getStatus().durationMillis / 1000,
    mimeType: 'audio/aac',
  };
}

const createMicrophone = (recorder) => ({
  /** 'denied' or 'missing' if that is known without asking the person; otherwise null. */
  async knownProblem() {
    // Android also reports an expired one-time grant as denied, and can then ask again.
    const { status, canAskAgain } = await getRecordingPermissionsAsync();
    return status === 'denied' && !canAskAgain ? 'denied' : null;
  },

  /** Asks for access. Resolves to 'denied', 'missing' or null. */
  requestAccess: async () => ((await requestRecordingPermissionsAsync()).granted ? null : 'denied'),

  async start() {
    await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
    // With no options here, iOS would record over the last take's file.
    await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
    recorder.record();
  },

  readStatus() {
    const { isRecording, durationMillis, metering } = recorder.getStatus();
    return { isRecording, durationSec: durationMillis / 1000, decibels: metering };
  },

  getPartialTake: () => getCurrentTake(recorder),

  async stop() {
    const take = getCurrentTake(recorder);
    await recorder.stop();
    await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
    return take;
  },
});

export function useMicrophone() {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  return useMemo(() => createMicrophone(recorder), [recorder]);
}
