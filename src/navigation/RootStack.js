import { NavigationContainer } from '@react-navigation/native';
import { lazy, Suspense } from 'react';
import { Splash } from '../components/Splash';
import { CrashBoundary } from '../layouts/CrashBoundary';
import { createStackNavigator } from '../lib/navigators/stack';
import { AssessmentRunner } from '../screens/AssessmentRunner';
import { GuestEntry } from '../screens/GuestEntry';
import { navigationTheme } from '../styles/theme';
import { linking } from './linking';

const Stack = createStackNavigator();

// The one lazy boundary: a guest downloads nothing behind it.
const AccountArea = lazy(() => import('./AccountArea'));

const Account = ({ navigation }) => (
  <CrashBoundary onBack={navigation.getState().routes[0].name === 'Account' ? undefined : navigation.goBack}>
    <Suspense fallback={<Splash />}>
      <AccountArea />
    </Suspense>
  </CrashBoundary>
);

const byToken = ({ params }) => params.token;

export function RootStack() {
  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={linking}
      fallback={<Splash />}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Account" component={Account} />
        <Stack.Screen name="GuestEntry" component={GuestEntry} getId={byToken} />
        <Stack.Screen name="AssessmentRunner" component={AssessmentRunner} getId={byToken} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
