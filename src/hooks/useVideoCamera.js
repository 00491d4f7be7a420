import { Camera } from 'expo-camera';
import { useEffect, useState } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { extensionOf } from '../domain/recordings';
import { watchForeground } from '../lib/foreground';

async function ask() {
  const camera = await Camera.requestCameraPermissionsAsync();
  const microphone = await Camera.requestMicrophonePermissionsAsync();
  return camera.granted && microphone.granted ? 'starting' : 'denied';
}

async function isAllowed() {
  const both = await Promise.all([
    Camera.getCameraPermissionsAsync(),
    Camera.getMicrophonePermissionsAsync(),
  ]);
  return both.every(({ granted }) => granted);
}

/**
 * The front camera and the microphone. `status` is 'asking', 'starting', 'ready', 'denied' or 'unavailable',
 * and `preview` holds VideoPreview's props. `record(maxSec)` resolves to `{ uri, extension }` when it ends.
 */
export function useVideoCamera() {
  const [status, setStatus] = useState('asking');
  const [view, setView] = useState(null);
  const [isRecording, setRecording] = useState(false);
  const { width, height } = useWindowDimensions();
  const windowOrientation = width > height ? 'landscape' : 'portrait';
  const [orientation, setOrientation] = useState(windowOrientation);

  // Android fixes a video's rotation when the camera mounts, so it is remounted after a rotation between takes.
  if (Platform.OS === 'android' && status === 'ready' && !isRecording && orientation !== windowOrientation) {
    setOrientation(windowOrientation);
    setStatus('starting');
  }

  useEffect(() => {
    if (status === 'asking') ask().then(setStatus, () => setStatus('unavailable'));
    if (status !== 'denied') return undefined;
    // Back from the settings it only looks: on Android, asking takes the app out of the foreground again.
    return watchForeground(async (isInFront) => isInFront && (await isAllowed()) && setStatus('starting'));
  }, [status]);

  const preview = {
    orientation,
    onView: setView,
    onReady: () => setStatus('ready'),
    onFailed: () => setStatus('unavailable'),
  };
  return {
    status,
    preview: status === 'starting' || status === 'ready' ? preview : null,
    retry: () => setStatus('asking'),
    stop: () => view?.stopRecording(),
    async record(maxSec) {
      setRecording(true);
      // iOS heeds the bit rate only with a codec named, and its default, HEVC, does not play in every browser.
      const { uri } = await view
        .recordAsync({ maxDuration: maxSec, codec: 'avc1' })
        .finally(() => setRecording(false));
      return { uri, extension: extensionOf(uri) };
    },
  };
}
