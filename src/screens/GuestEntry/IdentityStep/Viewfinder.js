import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { Path, Svg } from '../../../components/Svg';
import { colors, radius } from '../../../styles/theme';
import { CameraPreview } from './CameraPreview';

const MAX_SIDE = 400;
// In a 100 × 100 box: a card of the usual proportions, and a head.
const OUTLINES = {
  id: 'M11 23h78a4 4 0 0 1 4 4v46a4 4 0 0 1-4 4H11a4 4 0 0 1-4-4V27a4 4 0 0 1 4-4z',
  selfie: 'M50 12a29 38 0 0 1 0 76a29 38 0 0 1 0-76z',
};

/** The live camera under a framing guide. A photo covers both, so that a retake is instant. */
export function Viewfinder({ kind, camera, photo }) {
  return (
    <View style={styles.frame}>
      {camera.preview && <CameraPreview {...camera.preview} />}
      <Svg aria-hidden viewBox="0 0 100 100" width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Path d={`M0 0h100v100H0z${OUTLINES[kind]}`} fill={colors.scrim} fillRule="evenodd" />
        <Path d={OUTLINES[kind]} fill="none" stroke={colors.gold} strokeWidth={0.8} />
      </Svg>
      {camera.status === 'starting' && (
        <ActivityIndicator size="large" color={colors.gold} aria-label="Starting the camera" />
      )}
      {photo && (
        <Image
          accessible
          source={{ uri: photo.uri }}
          aria-label={photo.label}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: MAX_SIDE,
    aspectRatio: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.block,
    backgroundColor: colors.card,
  },
});
