import { mdiAlert, mdiPlus } from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Block } from '../../components/Block';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touch } from '../../components/Touch';
import { slotBadge } from '../../data/slotLabels';
import { hasClash, hoursOfDay } from '../../domain/calendar';
import { formatSlotHours } from '../../domain/slots';
import { textSize } from '../../styles/lettering';
import { colors, radius, size, space } from '../../styles/theme';
import { formatClock, formatZonedClock } from '../../utils/time';
import { countOf } from '../../utils/words';

function Appointment({ slot, clashes, onPress }) {
  const isAhead = slot.status === 'scheduled';
  return (
    <Block onPress={onPress} style={styles.appointment}>
      <Row spread wrap gap="xs">
        <Text variant="chip" tone={isAhead ? 'gold' : 'muted'}>
          {formatSlotHours(slot)}
        </Text>
        {clashes ? <Badge tone="bad" icon={mdiAlert} label="Clash" /> : <Badge {...slotBadge(slot)} />}
      </Row>
      <Text variant="value" tone={isAhead ? 'text' : 'muted'}>
        {slot.candidateName}
      </Text>
      <Text variant="caption">{slot.jobTitle}</Text>
    </Block>
  );
}

/** A day hour by hour. Pressing a free hour schedules an interview in it. */
export function DayHours({ day, slots, onOpen, onSchedule }) {
  return (
    <View>
      {slots.length > 0 && (
        <Text variant="caption" style={styles.summary}>
          {`${countOf(slots.length, 'interview')}, from ${formatZonedClock(slots[0].startsAt)}`}
        </Text>
      )}
      {hoursOfDay(day, slots).map(({ start, slots: starting, isFree }) => (
        <View key={start.getTime()} style={styles.hour}>
          <Text variant="label" style={styles.clock}>
            {formatClock(start)}
          </Text>
          <View style={styles.contents}>
            {starting.map((slot) => (
              <Appointment
                key={slot.id}
                slot={slot}
                clashes={hasClash(slot, slots)}
                onPress={() => onOpen(slot)}
              />
            ))}
            {isFree && (
              <Touch
                label={`Schedule at ${formatZonedClock(start)}`}
                onPress={() => onSchedule({ hour: String(start.getHours()) })}
                style={styles.free}
              >
                <Icon path={mdiPlus} size={18} tone="muted" />
              </Touch>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: space.sm, paddingBottom: space.sm },
  hour: { minHeight: size.target, flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.line },
  clock: { flexShrink: 0, minWidth: textSize(56), paddingTop: 14, paddingHorizontal: space.sm },
  contents: { flex: 1 },
  appointment: {
    gap: 0,
    marginVertical: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: radius.area,
  },
  free: { alignItems: 'flex-end', paddingHorizontal: space.md, borderRadius: radius.key },
});
