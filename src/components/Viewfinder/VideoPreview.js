import { CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';
import { VIDEO_BITS_PER_SEC } from '../../domain/recordings';

export function VideoPreview({ orientation, onView, onReady, onFailed }) {
  return (
    <CameraView
      key={orientation}
      ref={onView}
      mode="video"
      facing="front"
      videoQuality="480p"
      videoBitrate={VIDEO_BITS_PER_SEC}
      onCameraReady={onReady}
      onMountError={onFailed}
      style={StyleSheet.absoluteFill}
    />
  );
}
