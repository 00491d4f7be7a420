import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Splash } from '../components/Splash';
import { SessionProvider, useSession } from '../context/SessionContext';
import { UploadsProvider } from '../context/UploadsContext';
import { useAccountQuery } from '../hooks/useAccount';
import { AccountUnreadable } from '../screens/AccountUnreadable';
import { stackFor } from './stackFor';
import { stackScreens } from './stackScreens';

const Stack = createNativeStackNavigator();

function AccountStack() {
  const query = useAccountQuery();
  const { userId, signInProgress } = useSession();
  const names = stackFor({ userId, isRecovery: signInProgress.isRecovery, account: query.data });
  if (!names) return query.error ? <AccountUnreadable query={query} /> : <Splash />;
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {names.map((name) => (
        <Stack.Screen key={name} name={name} component={stackScreens[name]} />
      ))}
    </Stack.Navigator>
  );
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
