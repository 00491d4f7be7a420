import { mdiCellphoneLink, mdiCloudOffOutline } from '@mdi/js';
import { Button } from '../../components/Button';
import { OutcomeScreen } from '../../components/OutcomeScreen';
import { useGo } from '../../hooks/useGo';
import { useAttempt } from '../../hooks/useRunningAttempt';
import { useTask } from '../../hooks/useTask';

export function ContinuedElsewhere({ run }) {
  const go = useGo();
  const takingOver = useTask(run.takeOver);
  return (
    <OutcomeScreen
      icon={mdiCellphoneLink}
      title="Continued somewhere else"
      message="Another tab or device has taken over, so this one has stopped. Anything typed here since then is kept apart for the recruiter to see."
      error={takingOver.error}
      onBack={go.home}
    >
      <Button label="Continue here" busy={takingOver.busy} onPress={takingOver.run} />
    </OutcomeScreen>
  );
}

export function Unreached({ run }) {
  const go = useGo();
  const cause = useAttempt(run, ({ fault }) => fault?.message);
  const retrying = useTask(run.sync);
  return (
    <OutcomeScreen
      icon={mdiCloudOffOutline}
      title="Your answers did not load"
      message={cause}
      onBack={go.home}
    >
      <Button label="Retry" busy={retrying.busy} onPress={retrying.run} />
    </OutcomeScreen>
  );
}
