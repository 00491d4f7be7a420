import { mdiCloudOffOutline } from '@mdi/js';
import { Button } from '../../components/Button';
import { LinkButton } from '../../components/LinkButton';
import { OutcomeScreen } from '../../components/OutcomeScreen';
import { useSignOut } from '../../hooks/useSignIn';

export function AccountUnreadable({ query }) {
  const signingOut = useSignOut();
  return (
    <OutcomeScreen icon={mdiCloudOffOutline} title="Your account did not load" message={query.error.message}>
      <Button label="Retry" busy={query.isFetching} onPress={query.refetch} />
      <LinkButton label="Sign out" busy={signingOut.isPending} onPress={signingOut.mutate} />
    </OutcomeScreen>
  );
}
