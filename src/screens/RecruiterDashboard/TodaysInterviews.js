import { mdiCalendarPlus } from '@mdi/js';
import { Disc } from '../../components/Disc';
import { ListBlock } from '../../components/ListBlock';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { SlotRow } from '../../components/SlotRow';
import { Text } from '../../components/Text';
import { useGo } from '../../hooks/useGo';
import { shortened } from '../../utils/shortened';
import { formatZone } from '../../utils/time';

const MAX_TITLE_CHARS = 40;

export function TodaysInterviews({ slots }) {
  const go = useGo();
  const zone = slots.length > 0 && (
    <Text variant="small">{`Times in ${formatZone(slots.at(-1).startsAt)}`}</Text>
  );
  return (
    <Section title="Today" aside={zone}>
      <ListBlock>
        {slots.map((slot) => (
          <SlotRow
            key={slot.id}
            slot={{ ...slot, jobTitle: shortened(slot.jobTitle, MAX_TITLE_CHARS) }}
            onPress={() => go.to('SlotEditor', { slotId: slot.id })}
          />
        ))}
        {slots.length === 0 && (
          <ListRow
            leading={<Disc plain icon={mdiCalendarPlus} />}
            title="No interviews today"
            subtitle="See what is coming up"
            onPress={() => go.to('Calendar')}
          />
        )}
      </ListBlock>
    </Section>
  );
}
