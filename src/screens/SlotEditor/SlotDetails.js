import { mdiCalendarRemove, mdiCheckCircleOutline, mdiEmailOutline, mdiNoteEditOutline } from '@mdi/js';
import { useState } from 'react';
import { ActionList } from '../../components/ActionList';
import { Block } from '../../components/Block';
import { Button } from '../../components/Button';
import { Disc } from '../../components/Disc';
import { ListRow } from '../../components/ListRow';
import { ReadStatus } from '../../components/ReadStatus';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SlotCard } from '../../components/SlotCard';
import { Text } from '../../components/Text';
import { TopBar } from '../../components/TopBar';
import { useGo } from '../../hooks/useGo';
import { useSlotActions } from '../../hooks/useSlotActions';
import { getFirstName, getInitials } from '../../utils/words';
import { EndSheet } from './EndSheet';

export function SlotDetails({ query, onEdit, onTell }) {
  const slot = query.data;
  const { applicationId, candidateName, notes, status } = slot;
  const go = useGo();
  const slotActions = useSlotActions();
  const [ending, setEnding] = useState(null);
  const isScheduled = status === 'scheduled';

  function finishEnding() {
    if (ending === 'cancelled') onTell();
    setEnding(null);
  }

  const actions = [
    { icon: mdiEmailOutline, title: `Message ${getFirstName(candidateName)}`, onPress: onTell },
    isScheduled && { icon: mdiNoteEditOutline, title: 'Edit notes or place', onPress: onEdit },
    isScheduled && { icon: mdiCheckCircleOutline, title: 'Mark as done', onPress: () => setEnding('done') },
    isScheduled && {
      icon: mdiCalendarRemove,
      title: 'Cancel interview',
      tone: 'bad',
      onPress: () => setEnding('cancelled'),
    },
  ];
  const footer = isScheduled ? (
    <Button label="Reschedule" onPress={onEdit} />
  ) : (
    slot.stage !== 'Rejected' && (
      <Button label="Schedule another" onPress={() => go.replace('SlotEditor', { applicationId })} />
    )
  );

  return (
    <Screen header={<TopBar title="Interview" onBack={go.back} />} footer={footer}>
      <ReadStatus query={query} noun="this interview" />
      <Block>
        <ListRow
          leading={<Disc plain text={getInitials(candidateName)} />}
          title={candidateName}
          subtitle={slot.candidateEmail}
          onPress={() => go.to('CandidateDetail', { applicationId })}
        />
      </Block>
      <SlotCard slot={slot} actions={slotActions} />
      {notes ? (
        <Section title="Your notes">
          <Block>
            <Text selectable>{notes}</Text>
          </Block>
        </Section>
      ) : null}
      {status !== 'done' && <ActionList actions={actions} />}
      {ending && (
        <EndSheet slot={slot} status={ending} onEnded={finishEnding} onClose={() => setEnding(null)} />
      )}
    </Screen>
  );
}
