import { Splash } from '../components/Splash';
import { SessionProvider, useSession } from '../context/SessionContext';
import { UploadsProvider } from '../context/UploadsContext';
import { useAccountQuery } from '../hooks/useAccount';
import { ScreenStack } from '../layouts/ScreenStack';
import { AccountUnreadable } from '../screens/AccountUnreadable';
import { stackFor } from './stackFor';
import { stackScreens } from './stackScreens';

function AccountStack() {
  const query = useAccountQuery();
  const { userId, signInProgress } = useSession();
  const names = stackFor({ userId, isRecovery: signInProgress.isRecovery, account: query.data });
  if (!names) return query.error ? <AccountUnreadable query={query} /> : <Splash />;
  return <ScreenStack names={names} components={stackScreens} />;
}

export default function AccountArea() {
  return (
    <SessionProvider fallback={<Splash />}>
      <UploadsProvider>
        <AccountStack />
      </UploadsProvider>
    </SessionProvider>
  );
}
