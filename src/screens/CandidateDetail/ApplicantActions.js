import { mdiCalendarPlus, mdiTimerOutline } from '@mdi/js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { useGo } from '../../hooks/useGo';
import { textSize } from '../../styles/lettering';
import { MoveStageFlow } from './MoveStageFlow';
import { SendAssessmentFlow } from './SendAssessmentFlow';

export function ApplicantActions({ applicant }) {
  const go = useGo();
  const [flow, setFlow] = useState(null);
  const close = () => setFlow(null);
  return (
    <Row wrap>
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
      <View style={styles.main}>
        <Button label="Move stage" onPress={() => setFlow('move')} />
      </View>
      {flow === 'move' && <MoveStageFlow applicant={applicant} onClose={close} />}
      {flow === 'send' && <SendAssessmentFlow applicant={applicant} onClose={close} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  main: { flexGrow: 1, flexShrink: 1, flexBasis: textSize(120) },
});
