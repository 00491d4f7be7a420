import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { Fact } from '../../components/Fact';
import { LinkButton } from '../../components/LinkButton';
import { Mark } from '../../components/Mark';
import { PageStart } from '../../components/PageStart';
import { ResultCard } from '../../components/ResultCard';
import { Rule } from '../../components/Rule';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TopBar } from '../../components/TopBar';
import { WarmText } from '../../components/WarmText';
import { refusedRecordingOf, waitingCountOf } from '../../domain/attemptProgress';
import { receiptFacts, receiptText } from '../../domain/receipt';
import { useGo } from '../../hooks/useGo';
import { useAttempt } from '../../hooks/useRunningAttempt';
import { useShare } from '../../hooks/useShare';
import { useUnloadWarning } from '../../hooks/useUnloadWarning';
import { space } from '../../styles/theme';
import { countOf, getFirstName } from '../../utils/words';
import { Banner } from './Banner';
import { DeletionRequested, DeletionSheet } from './deletion';

function headlineOf({ timedOut, answeredCount, uploadingCount }) {
  if (!answeredCount && !uploadingCount) return timedOut ? 'Time is up' : 'Your attempt is over';
  return timedOut ? 'Time is up, and your answers are in' : 'Your answers are in';
}

function StillWaiting({ state }) {
  const refusal = refusedRecordingOf(state);
  if (refusal) return <Banner lead="A recording could not be sent." advice={refusal} />;
  const answers = waitingCountOf(state);
  const photos = state.uploads.filter((upload) => upload.kind && !upload.refusal).length;
  const things = [answers && countOf(answers, 'answer'), photos && countOf(photos, 'photo')].filter(Boolean);
  if (!things.length) return null;
  return (
    <Banner
      lead={`Still on this phone: ${things.join(' and ')}.`}
      advice={state.fault ? 'Reconnect, and keep this open.' : 'Uploading… Keep this open.'}
    />
  );
}

export function Confirmation({ run }) {
  const state = useAttempt(run, (whole) => whole);
  const [isAskingDeletion, setAskingDeletion] = useState(false);
  const { copy } = useShare();
  const go = useGo();
  const { receipt } = state;
  const isAllSent = !state.unsent.length && !state.uploads.length;
  useUnloadWarning(!isAllSent);
  if (receipt.deletionRequestedAt) return <DeletionRequested receipt={receipt} />;

  const footer = (
    <Column gap="xs">
      <Button
        kind="second"
        label="Copy receipt"
        onPress={() => copy(receiptText(receipt), 'Receipt copied')}
      />
      <LinkButton label="Delete my data" onPress={() => setAskingDeletion(true)} />
    </Column>
  );
  return (
    <Screen header={<TopBar onClose={go.home} />} footer={footer}>
      <StillWaiting state={state} />
      <Column grow style={styles.middle}>
        <Column center>
          <Mark />
        </Column>
        <ResultCard tag="Submitted">
          <PageStart style={styles.heading}>
            <Text variant="title" center>
              {headlineOf(receipt)}
            </Text>
            <WarmText center>{`Thank you, ${getFirstName(receipt.name)}`}</WarmText>
          </PageStart>
          <Rule />
          {receiptFacts(receipt).map((fact) => (
            <Fact key={fact.label} {...fact} />
          ))}
          <Rule />
          <Text variant="caption" center>
            {receipt.lateCount > 0 && 'A late answer counts only if the recruiter accepts it. '}
            {`A person at ${receipt.employerName} reviews every result.`}
            {isAllSent && ' You can close this page.'}
          </Text>
        </ResultCard>
      </Column>
      {isAskingDeletion && <DeletionSheet receipt={receipt} onClose={() => setAskingDeletion(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  middle: { justifyContent: 'center' },
  heading: { gap: space.sm, marginHorizontal: -space.gap },
});
