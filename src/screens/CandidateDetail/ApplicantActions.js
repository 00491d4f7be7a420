import { mdiCalendarPlus, mdiTimerOutline } from '@mdi/js';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { useGo } from '../../hooks/useGo';
import { MoveStageFlow } from './MoveStageFlow';
import { SendAssessmentFlow } from './SendAssessmentFlow';

export function ApplicantActions({ applicant }) {
  const go = useGo();
  const [flow, setFlow] = useState(null);
  const close = () => setFlow(null);
  return (
    <Row>
      {applicant.stage !== 'Rejected' && (
        <>
          <IconButton
            filled
            icon={mdiCalendarPlus}
            label="Schedule an interview"
            onPress={() => go.to('SlotEditor', { applicationId: applicant.id })}
          />
          <IconButton
            filled
            icon={mdiTimerOutline}
            label="Send an assessment"
            onPress={() => setFlow('send')}
          />
        </>
      )}
      <Button grow label="Move stage" onPress={() => setFlow('move')} />
      {flow === 'move' && <MoveStageFlow applicant={applicant} onClose={close} />}
      {flow === 'send' && <SendAssessmentFlow applicant={applicant} onClose={close} />}
    </Row>
  );
}
