import { mdiPlus } from '@mdi/js';
import { useCallback } from 'react';
import { Block } from '../../components/Block';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/ChipGroup';
import { Empty } from '../../components/Empty';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SlotRow } from '../../components/SlotRow';
import { Text } from '../../components/Text';
import { TopBar } from '../../components/TopBar';
import { dayFrom, dayKey } from '../../domain/calendar';
import { useBusyDays, useCalendarDay } from '../../hooks/useCalendar';
import { useGo } from '../../hooks/useGo';
import { formatZone } from '../../utils/time';
import { DayHours } from './DayHours';
import { DayPicker } from './DayPicker';
import { formatDayOfMonth } from './dayNames';

const VIEWS = [
  { value: 'month', label: 'Month' },
  { value: 'day', label: 'Day' },
];

const zonesOf = (slots) => [...new Set(slots.map(({ startsAt }) => formatZone(startsAt)))].join(', then ');

export function Calendar({ route }) {
  const day = dayFrom(route.params?.day);
  const view = route.params?.view === 'day' ? 'day' : 'month';
  const go = useGo();
  const slots = useCalendarDay(day);
  const busyDays = useBusyDays(day);
  const refetchAll = () => Promise.all([slots.refetch(), busyDays.refetch()]);
  const selectDay = useCallback((chosen) => go.setParamsAfterPaint({ day: dayKey(chosen) }), [go]);
  const openSlot = ({ id }) => go.to('SlotEditor', { slotId: id });
  const schedule = (time) => go.to('SlotEditor', { day: dayKey(day), ...time });
  const scheduling = { label: 'Schedule interview', onPress: schedule };

  function listSlots(daySlots) {
    if (view === 'day')
      return <DayHours day={day} slots={daySlots} onOpen={openSlot} onSchedule={schedule} />;
    if (!daySlots.length) return <Empty message="No interviews on this day." action={scheduling} />;
    return (
      <>
        {daySlots.map((slot) => (
          <Block key={slot.id}>
            <SlotRow slot={slot} onPress={() => openSlot(slot)} />
          </Block>
        ))}
        <Text variant="small" center>{`Times are in ${zonesOf(daySlots)}`}</Text>
        <Button {...scheduling} />
      </>
    );
  }

  return (
    <Screen
      onRefresh={refetchAll}
      header={
        <TopBar title="Calendar" action={{ icon: mdiPlus, label: 'New interview', onPress: schedule }} />
      }
    >
      <DayPicker
        value={day}
        span={view === 'day' ? 'week' : 'month'}
        busyDays={busyDays.data}
        onChange={selectDay}
      />
      {!slots.error && <ErrorNotice error={busyDays.error} onRetry={busyDays.refetch} />}
      <Section
        title={formatDayOfMonth(day)}
        aside={
          <ChipGroup
            label="View"
            options={VIEWS}
            value={view}
            onChange={(chosen) => go.setParamsAfterPaint({ view: chosen })}
          />
        }
      >
        <Loaded query={slots.error ? { ...slots, refetch: refetchAll } : slots} noun="interviews" rows={2}>
          {listSlots}
        </Loaded>
      </Section>
    </Screen>
  );
}
