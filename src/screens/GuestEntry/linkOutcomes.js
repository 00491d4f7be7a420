import {
  mdiCheckDecagram,
  mdiCloudOffOutline,
  mdiLinkVariantOff,
  mdiTimerOutline,
  mdiTimerSandComplete,
} from '@mdi/js';
import { Button } from '../../components/Button';
import { OutcomeScreen } from '../../components/OutcomeScreen';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { TopBar } from '../../components/TopBar';
import { useGo } from '../../hooks/useGo';
import { useTask } from '../../hooks/useTask';
import { formatDay, formatZonedClock } from '../../utils/time';

const onDayAt = (moment) => `on ${formatDay(moment)} at ${formatZonedClock(moment)}`;

const HomeButton = () => <Button kind="quiet" label="Go to Foothold" onPress={useGo().home} />;

export function Opening({ error, onRetry, onBack }) {
  if (!error) {
    return (
      <Screen header={<TopBar onBack={onBack} />}>
        <Skeleton />
      </Screen>
    );
  }
  return (
    <OutcomeScreen
      icon={mdiCloudOffOutline}
      title="The link did not open"
      message={error.message}
      onBack={onBack}
    >
      <Button label="Retry" onPress={onRetry} />
    </OutcomeScreen>
  );
}

export const UnknownLink = () => (
  <OutcomeScreen
    icon={mdiLinkVariantOff}
    title="We can't find this link"
    message="Check that you have all of it, or ask whoever sent it for a new one."
  >
    <HomeButton />
  </OutcomeScreen>
);

function causeOfClosing({ state, closesAt, serverTime }) {
  const hasExpired = state === 'closed' && new Date(closesAt) <= new Date(serverTime);
  return hasExpired ? `It closed ${onDayAt(closesAt)}.` : 'This link was withdrawn.';
}

export const ClosedLink = (link) => (
  <OutcomeScreen
    icon={mdiTimerSandComplete}
    title="This assessment has closed"
    message={`${causeOfClosing(link)} Ask ${link.employerName ?? 'whoever sent it'} for a new link.`}
  >
    <HomeButton />
  </OutcomeScreen>
);

export function AlreadySubmitted({ employerName, submittedAt, deletionRequestedAt, onReceipt }) {
  const opening = useTask(onReceipt);
  const when = submittedAt ? ` ${onDayAt(submittedAt)}` : '';
  return (
    <OutcomeScreen
      icon={mdiCheckDecagram}
      title="Already submitted"
      message={`The answers went to ${employerName}${when}. This link is for one attempt.`}
      error={opening.error}
    >
      {onReceipt && (
        <Button
          kind="second"
          label={deletionRequestedAt ? 'See your deletion request' : 'See your receipt'}
          busy={opening.busy}
          onPress={opening.run}
        />
      )}
      <HomeButton />
    </OutcomeScreen>
  );
}

export function AlreadyStarted({ title, onBack, onContinue }) {
  const continuing = useTask(onContinue);
  return (
    <OutcomeScreen
      icon={mdiTimerOutline}
      title="Your clock is running"
      message={`You have started “${title}”. Your saved answers come with you, and any other tab or device stops.`}
      error={continuing.error}
      onBack={onBack}
    >
      <Button label="Continue here" busy={continuing.busy} onPress={continuing.run} />
    </OutcomeScreen>
  );
}
