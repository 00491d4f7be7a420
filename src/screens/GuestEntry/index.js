import { useState } from 'react';
import { useGo } from '../../hooks/useGo';
import { useGuestEntry } from '../../hooks/useGuestEntry';
import { EntryForm } from './EntryForm';
import { AlreadyStarted, AlreadySubmitted, ClosedLink, Opening, UnknownLink } from './linkOutcomes';
import { WelcomeBack } from './WelcomeBack';

// Each of these says that the link is no longer what was read.
const CHANGED_LINK = new Set(['link_closed', 'link_revoked', 'already_started', 'already_submitted']);

export function GuestEntry({ route: { params }, navigation }) {
  const { token } = params;
  const go = useGo();
  const { link, error, earlier, start, carryOn, reload } = useGuestEntry(token);
  const [isSomeoneElse, setSomeoneElse] = useState(false);
  const onBack = navigation.canGoBack() ? navigation.goBack : undefined;
  const onExit = onBack ?? go.openApp;

  const enterAfter = (work) =>
    work.then(
      () => navigation.isFocused() && navigation.popTo('AssessmentRunner', { token }),
      (failure) => (CHANGED_LINK.has(failure.code) ? reload() : Promise.reject(failure)),
    );
  const continueIn = (seat) => enterAfter(carryOn(seat));

  if (!earlier) return <Opening onBack={onBack} />;
  if (earlier[0]?.email && !isSomeoneElse) {
    return (
      <WelcomeBack
        seats={earlier}
        link={link}
        onBack={onExit}
        onContinue={continueIn}
        onSomeoneElse={() => setSomeoneElse(true)}
      />
    );
  }

  const ownSeat = earlier.find((seat) => !seat.email);
  const { attempt, receipt } = ownSeat?.run.getSnapshot() ?? {};
  const continueHere = () => continueIn(ownSeat);
  if (receipt || link?.state === 'submitted') {
    return <AlreadySubmitted {...(receipt ?? link)} onReceipt={ownSeat && continueHere} />;
  }
  if (attempt || link?.state === 'started') {
    return <AlreadyStarted {...(attempt ?? link)} onBack={onExit} onContinue={continueHere} />;
  }
  if (error && !error.isRetryable) return <UnknownLink />;
  if (!link) return <Opening error={error} onRetry={reload} onBack={error ? onExit : onBack} />;
  if (link.state !== 'ready') return <ClosedLink {...link} />;
  return (
    <EntryForm
      link={link}
      onBack={isSomeoneElse ? () => setSomeoneElse(false) : onBack}
      onStart={(details) => enterAfter(start(details))}
    />
  );
}
