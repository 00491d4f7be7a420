import { ErrorNotice } from '../../components/ErrorNotice';
import { refusedRecordingOf, waitingCountOf } from '../../domain/attemptProgress';
import { useAttempt } from '../../hooks/useRunningAttempt';
import { countOf } from '../../utils/words';
import { Banner } from './Banner';

function adviceWhenCutOff(state) {
  const waiting = waitingCountOf(state);
  if (state.isSubmitting) return 'Keep this open. We submit as soon as the connection is back.';
  const advice = waiting
    ? `Keep going, and reconnect before time runs out to send ${countOf(waiting, 'answer')}.`
    : 'Keep going. Everything so far has been sent.';
  return [
    advice,
    state.isSubmitUnconfirmed &&
      'If your Submit did reach us, changes count only if the recruiter accepts them.',
    state.isGuess && 'The time left is an estimate.',
  ]
    .filter(Boolean)
    .join(' ');
}

function adviceAtZero(state) {
  const waiting = waitingCountOf(state);
  if (!state.fault) return 'We are submitting your answers.';
  return waiting
    ? `What reached us is submitted. Reconnect to send ${countOf(waiting, 'more answer')}, which the recruiter may accept.`
    : 'Your answers are with us. Reconnect to get your receipt.';
}

function leadOf({ isTimeUp, fault }) {
  if (isTimeUp) return 'Time is up.';
  if (!fault) return null;
  return fault.code === 'offline' ? 'You are offline.' : 'The server is not answering.';
}

const adviceOf = (state) => leadOf(state) && (state.isTimeUp ? adviceAtZero : adviceWhenCutOff)(state);

export function SavingNotices({ run }) {
  const lead = useAttempt(run, leadOf);
  const advice = useAttempt(run, adviceOf);
  const hasLocalCopy = useAttempt(run, (state) => state.hasLocalCopy);
  const refusal = useAttempt(run, refusedRecordingOf);
  return (
    <>
      {lead && <Banner lead={lead} advice={advice} />}
      {!hasLocalCopy && (
        <Banner
          lead="There is no copy on this phone."
          advice="Its storage is full or blocked. Answers still save to the server, so stay online and keep this open."
        />
      )}
      <ErrorNotice error={refusal && { message: refusal }} message="Record that spoken answer again." />
    </>
  );
}
