import { mdiCellphoneLink, mdiCloudOffOutline } from '@mdi/js';
import { Button } from '../../components/Button';
import { OutcomeScreen } from '../../components/OutcomeScreen';
import { useAttempt } from '../../hooks/useRunningAttempt';
import { useTask } from '../../hooks/useTask';

/** Returns through Guest Entry, which checks the e-mail and reloads what another tab has stored. */
export function ContinuedElsewhere({ onOpenEntry }) {
  return (
    <OutcomeScreen
      icon={mdiCellphoneLink}
      title="Continued somewhere else"
      message="Another tab or device has taken over, so this one has stopped. Anything typed here since then is kept apart for the recruiter to see."
      onBack={onOpenEntry}
    >
      <Button label="Switch back to this one" onPress={onOpenEntry} />
    </OutcomeScreen>
  );
}

export function Unreached({ run, onOpenEntry }) {
  const cause = useAttempt(run, ({ fault }) => fault?.message);
  const retrying = useTask(run.sync);
  return (
    <OutcomeScreen
      icon={mdiCloudOffOutline}
      title="Your answers did not load"
      message={cause}
      onBack={onOpenEntry}
    >
      <Button label="Retry" busy={retrying.busy} onPress={retrying.run} />
    </OutcomeScreen>
  );
}
