import { mdiCircle, mdiVideoOff } from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../styles/theme';
import { formatSeconds } from '../../utils/time';
import { AccessDenied } from '../AccessDenied';
import { Badge } from '../Badge';
import { Column } from '../Column';
import { Ring } from '../Ring';
import { Row } from '../Row';
import { Text } from '../Text';
import { VideoPreview } from './VideoPreview';

const PROBLEMS = {
  denied: {
    title: 'Allow the camera and microphone',
    message: 'Foothold needs both to record your video, and uses them only while this screen is open.',
  },
  unavailable: {
    title: 'The camera did not start',
    message: 'Check that this device has a camera and a microphone, and that no other app is using them.',
  },
};

/** The picture of useVideoRecorder's camera, with `children` over its middle. `badge` holds a Badge's props. */
export function Viewfinder({
  recorder: { camera, settings, isRecording, seconds, maxSec },
  badge,
  children,
}) {
  const problem = PROBLEMS[camera.status];
  return (
    <View style={styles.frame}>
      {camera.preview && <VideoPreview {...camera.preview} />}
      {camera.status === 'ready' && children}
      {problem && <AccessDenied icon={mdiVideoOff} {...problem} settings={settings} onRetry={camera.retry} />}
      {!problem && camera.status !== 'ready' && (
        <Column center role="status">
          <Ring />
          <Text variant="caption">Starting the camera…</Text>
        </Column>
      )}
      {!problem && (
        <Row wrap spread style={styles.badges}>
          {isRecording && (
            <View role="timer">
              <Badge
                icon={mdiCircle}
                tone="bad"
                label={`Recording ${formatSeconds(seconds)} / ${formatSeconds(maxSec)}`}
                style={styles.badge}
              />
            </View>
          )}
          {badge && <Badge {...badge} style={styles.badge} />}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 232,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    padding: space.edge,
    borderRadius: radius.block,
    backgroundColor: colors.card,
  },
  badges: { position: 'absolute', top: space.gap, left: space.gap, right: space.gap },
  badge: { backgroundColor: colors.deep },
});
