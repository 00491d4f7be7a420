import { useCallback, useEffect } from 'react';
import { Splash } from '../../components/Splash';
import { useGo } from '../../hooks/useGo';
import { useAttempt, useRunningAttempt } from '../../hooks/useRunningAttempt';
import { Confirmation } from './Confirmation';
import { ContinuedElsewhere, Unreached } from './interruptions';
import { Sitting } from './Sitting';

function BackToEntry({ onOpenEntry }) {
  useEffect(onOpenEntry, [onOpenEntry]);
  return <Splash />;
}

function stageOf({ attempt, receipt, isWriter, fault }) {
  if (receipt) return 'submitted';
  if (attempt) return isWriter ? 'running' : 'elsewhere';
  if (!fault) return 'opening';
  return fault.isRetryable ? 'unreached' : 'gone';
}

const STAGES = {
  opening: Splash,
  unreached: Unreached,
  gone: BackToEntry,
  running: Sitting,
  elsewhere: ContinuedElsewhere,
  submitted: Confirmation,
};

function Attempt(props) {
  const Stage = STAGES[useAttempt(props.run, stageOf)];
  return <Stage {...props} />;
}

export function AssessmentRunner({ route }) {
  const { token } = route.params;
  const go = useGo();
  const run = useRunningAttempt(token);
  const openEntry = useCallback(() => go.replace('GuestEntry', { token }), [go, token]);
  if (run === undefined) return <Splash />;
  return run ? (
    <Attempt run={run} token={token} onOpenEntry={openEntry} />
  ) : (
    <BackToEntry onOpenEntry={openEntry} />
  );
}
