import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { tabScreens } from '../config/routes';
import { useAccount } from '../hooks/useAccount';
import { PillTabBar } from './PillTabBar';
import { screensInTabs } from './screensInTabs';

const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator();
const NO_HEADER = { headerShown: false };

function TabStack({ names }) {
  const insets = useSafeAreaInsets();
  // The tab bar already keeps clear of the home bar.
  const aboveTabBar = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  return (
    <SafeAreaInsetsContext.Provider value={aboveTabBar}>
      <Stack.Navigator screenOptions={NO_HEADER}>
        {names.map((name) => (
          <Stack.Screen key={name} name={name} component={screensInTabs[name]} />
        ))}
      </Stack.Navigator>
    </SafeAreaInsetsContext.Provider>
  );
}

// A tab that is only covered would still take the keyboard focus on the web.
function tabOptions({ navigation, route }) {
  const { routes, index } = navigation.getState();
  return { ...NO_HEADER, sceneStyle: { display: routes[index].key === route.key ? 'flex' : 'none' } };
}

/** The candidate's tabs or the recruiter's. */
export function RoleTabs() {
  const { role } = useAccount();
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={tabOptions}
      tabBar={(bar) => <PillTabBar {...bar} />}
    >
      {Object.entries(tabScreens[role]).map(([tab, names]) => (
        <Tabs.Screen key={tab} name={tab}>
          {() => <TabStack names={names} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
