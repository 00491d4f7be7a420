import { useEffect } from 'react';
import { Splash } from '../../components/Splash';
import { useGo } from '../../hooks/useGo';
import { useAttempt, useRunningAttempt } from '../../hooks/useRunningAttempt';
import { Confirmation } from './Confirmation';
import { ContinuedElsewhere, Unreached } from './interruptions';
import { Sitting } from './Sitting';

function BackToEntry({ token }) {
  const go = useGo();
  useEffect(() => go.replace('GuestEntry', { token }), [go, token]);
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

function Attempt({ run, token }) {
  const Stage = STAGES[useAttempt(run, stageOf)];
  return <Stage run={run} token={token} />;
}

export function AssessmentRunner({ route: { params } }) {
  const run = useRunningAttempt(params.token);
  if (run === undefined) return <Splash />;
  return run ? <Attempt run={run} token={params.token} /> : <BackToEntry token={params.token} />;
}
