import { mdiCloudOffOutline } from '@mdi/js';
import { Button } from '../../components/Button';
import { LinkButton } from '../../components/LinkButton';
import { Outcome } from '../../components/Outcome';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useSignIn } from '../../hooks/useSignIn';

export function AccountUnreadable({ query }) {
  const { signOut } = useSignIn();
  const footer = (
    <>
      <Button label="Retry" busy={query.isFetching} onPress={query.refetch} />
      <LinkButton label="Sign out" onPress={signOut} />
    </>
  );
  return (
    <Screen header={<TopBar />} footer={footer}>
      <Outcome icon={mdiCloudOffOutline} title="Your account did not load" message={query.error.message} />
    </Screen>
  );
}
