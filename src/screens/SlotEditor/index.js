import { useState } from 'react';
import { MessageSheet } from '../../components/MessageSheet';
import { ReadStatus } from '../../components/ReadStatus';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useToast } from '../../context/ToastContext';
import { slotMessage } from '../../domain/slots';
import { useAccount } from '../../hooks/useAccount';
import { useSlot, useSlotApplicant } from '../../hooks/useCalendar';
import { useGo } from '../../hooks/useGo';
import { useShare } from '../../hooks/useShare';
import { getFirstName } from '../../utils/words';
import { SlotDetails } from './SlotDetails';
import { SlotForm } from './SlotForm';

export function SlotEditor({ route, navigation }) {
  const { slotId, applicationId, editing, ...when } = route.params ?? {};
  const go = useGo();
  const toast = useToast();
  const account = useAccount();
  const sharing = useShare();
  const slot = useSlot(slotId);
  const applicant = useSlotApplicant(applicationId);
  const [isTelling, setTelling] = useState(false);
  const requiredQuery = slotId ? slot : applicationId && applicant;
  const showDetails = (id) => navigation.replaceParams({ slotId: id });

  function showSaved(saved) {
    showDetails(saved.id);
    // The revision stays the same when nothing changed that the candidate can see.
    if (saved.revision === slot.data?.revision) toast('Interview saved');
    else setTelling(true);
  }

  if (requiredQuery && !requiredQuery.data) {
    return (
      <Screen header={<TopBar title="Interview" onBack={go.back} />}>
        <ReadStatus query={requiredQuery} onBack={go.back} />
      </Screen>
    );
  }
  if (!slotId || editing) {
    return (
      <SlotForm
        slot={slot.data}
        applicant={applicant.data}
        when={when}
        onSaved={showSaved}
        onBack={slotId ? () => showDetails(slotId) : go.back}
      />
    );
  }
  return (
    <>
      <SlotDetails
        query={slot}
        onEdit={() => navigation.setParams({ editing: '1' })}
        onTell={() => setTelling(true)}
      />
      {isTelling && (
        <MessageSheet
          title={`Tell ${getFirstName(slot.data.candidateName)}`}
          message={slotMessage(slot.data, account)}
          sharing={sharing}
          onClose={() => setTelling(false)}
        />
      )}
    </>
  );
}
