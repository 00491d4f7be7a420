import { mdiChevronLeft, mdiChevronRight } from '@mdi/js';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { isSameDay } from 'date-fns/isSameDay';
import { isToday } from 'date-fns/isToday';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Announcement } from '../../components/Announcement';
import { Block } from '../../components/Block';
import { IconButton } from '../../components/IconButton';
import { LinkButton } from '../../components/LinkButton';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touch } from '../../components/Touch';
import { useOptimisticSelection } from '../../components/Touch/useOptimisticSelection';
import { WarmFill } from '../../components/WarmFill';
import { weeksOfMonth } from '../../domain/calendar';
import { textSize } from '../../styles/lettering';
import { colors, radius, space } from '../../styles/theme';
import { formatMonth, formatWholeDay } from './dayNames';

const WEEKDAY_LETTERS = [...'MTWTFSS'];
const STEPS = { month: { noun: 'month', add: addMonths }, week: { noun: 'day', add: addDays } };

const DayCell = memo(function DayCell({ timestamp, isChosen, isBusy, onSelect }) {
  const day = new Date(timestamp);
  const Circle = isChosen ? WarmFill : View;
  const ownTone = isToday(day) ? 'gold' : 'text';
  return (
    <Touch
      role="radio"
      label={`${formatWholeDay(day)}${isBusy ? ', has interviews' : ''}`}
      aria-checked={isChosen}
      onPress={() => onSelect(day)}
      style={styles.cell}
    >
      <Circle style={[styles.circle, isToday(day) && !isChosen && styles.today]}>
        <Text
          variant="value"
          tone={isChosen ? 'deep' : ownTone}
          maxFontSizeMultiplier={2}
          style={styles.number}
        >
          {day.getDate()}
        </Text>
        {isBusy && <View style={[styles.dot, isChosen && styles.dotOnWarm]} />}
      </Circle>
    </Touch>
  );
});

/** The month around `value`, or with the `span` 'week' only its week. */
export function DayPicker({ value, span, busyDays = [], onChange }) {
  const [day, selectDay] = useOptimisticSelection(value, onChange);
  const { noun, add } = STEPS[span];
  // The grid follows `value`, so that the heading responds before another month is rendered.
  const weeks = weeksOfMonth(value).filter((week) => span === 'month' || week.some((cell) => isSameDay(cell, value)));
  return (
    <Block style={styles.picker}>
      <Row>
        <IconButton
          icon={mdiChevronLeft}
          label={`Previous ${noun}`}
          onPress={() => selectDay(add(day, -1))}
        />
        <Text variant="heading" aria-live="polite" center grow>
          {formatMonth(day)}
        </Text>
        <IconButton icon={mdiChevronRight} label={`Next ${noun}`} onPress={() => selectDay(add(day, 1))} />
      </Row>
      <Announcement message={formatMonth(day)} />
      <View aria-hidden style={styles.week}>
        {WEEKDAY_LETTERS.map((letter, index) => (
          <Text key={index} variant="label" center grow>
            {letter}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label="Day">
        {weeks.map((week, row) => (
          <View key={row} style={styles.week}>
            {week.map((cell, column) =>
              cell ? (
                <DayCell
                  key={column}
                  timestamp={cell.getTime()}
                  isChosen={isSameDay(cell, day)}
                  isBusy={busyDays.includes(cell.getDate())}
                  onSelect={selectDay}
                />
              ) : (
                <View key={column} style={styles.cell} />
              ),
            )}
          </View>
        ))}
      </View>
      {!weeks.flat().some((cell) => isToday(cell)) && (
        <LinkButton label="Back to today" onPress={() => selectDay(new Date())} />
      )}
    </Block>
  );
}

const styles = StyleSheet.create({
  picker: { gap: space.xs, paddingHorizontal: space.sm, paddingVertical: space.sm },
  week: { flexDirection: 'row' },
  cell: { flex: 1, minWidth: 0, alignItems: 'center', borderRadius: radius.key },
  circle: {
    minWidth: 37,
    minHeight: 37,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  // Two digits must fit a seventh of a small phone at twice this size.
  number: { fontSize: textSize(14), letterSpacing: -0.5 },
  today: { backgroundColor: colors.raised },
  dot: {
    position: 'absolute',
    bottom: 3,
    width: 5,
    height: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.gold,
  },
  dotOnWarm: { backgroundColor: colors.deep },
});
