import { mdiTimerOutline, mdiViewGrid } from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { warningAt } from '../../domain/timeLeft';
import { textSize } from '../../styles/lettering';
import { radius, space } from '../../styles/theme';
import { formatSeconds } from '../../utils/time';
import { Badge } from '../Badge';
import { Column } from '../Column';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { StepBar } from '../StepBar';
import { Text } from '../Text';
import { Touch } from '../Touch';

// As a button its label never changes, or a screen reader resting on it would speak every second.
function Clock({ secondsLeft, onPress }) {
  const Frame = onPress ? Touch : View;
  const tone = warningAt(secondsLeft)?.tone;
  return (
    <Frame style={styles.clock} {...(onPress && { onPress, label: 'Say the time left' })}>
      <Icon path={mdiTimerOutline} tone={tone ?? 'gold'} />
      <Text variant="figure" tone={tone} role="timer" style={styles.digits}>
        {formatSeconds(secondsLeft).padStart(5, '0')}
      </Text>
    </Frame>
  );
}

/** The clock, where the answers are saved, and how far along the taker is. `badge` holds a Badge's props. */
export function RunnerHeader({ secondsLeft, badge, step, of, onClock, onOverview }) {
  return (
    <Column style={styles.header}>
      <Row gap="xs">
        <Row wrap gap="xs" style={styles.status}>
          <Clock secondsLeft={secondsLeft} onPress={onClock} />
          <View style={styles.badge}>
            <Badge {...badge} />
          </View>
        </Row>
        {onOverview && (
          <View style={styles.overview}>
            <IconButton icon={mdiViewGrid} label="All questions" onPress={onOverview} />
          </View>
        )}
      </Row>
      <StepBar noun="Question" step={step} of={of} />
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: space.edge, paddingBottom: space.sm },
  status: { flex: 1 },
  clock: { flexDirection: 'row', alignItems: 'center', gap: space.xs, borderRadius: radius.key },
  // The digits differ in width, and the badge must not shift with them.
  digits: { minWidth: textSize(78) },
  badge: { flexGrow: 1, flexShrink: 1, flexBasis: textSize(100), alignItems: 'center' },
  overview: { marginRight: -10 },
});
