import { CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';

export function CameraPreview(props) {
  return <CameraView style={StyleSheet.absoluteFill} {...props} />;
}
