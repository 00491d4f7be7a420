import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useMemo } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { allTabs, tabScreens } from '../config/routes';
import { useAccount } from '../hooks/useAccount';
import { unfocusedSceneStyle } from '../styles/scenes';
import { PillTabBar } from './PillTabBar';
import { ScreenStack } from './ScreenStack';
import { screensInTabs } from './screensInTabs';

const Tabs = createBottomTabNavigator();

function TabStack({ route }) {
  const [, names] = allTabs.find(([tab]) => tab === route.name);
  const insets = useSafeAreaInsets();
  // The tab bar already keeps clear of the home bar.
  const aboveTabBar = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  return (
    <SafeAreaInsetsContext.Provider value={aboveTabBar}>
      <ScreenStack names={names} components={screensInTabs} />
    </SafeAreaInsetsContext.Provider>
  );
}

function getTabOptions({ navigation, route }) {
  const { routes, index } = navigation.getState();
  return {
    headerShown: false,
    sceneStyle: routes[index].key === route.key ? undefined : unfocusedSceneStyle,
  };
}

/** The candidate's tabs or the recruiter's. */
export function RoleTabs() {
  const { role } = useAccount();
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={getTabOptions}
      tabBar={(bar) => <PillTabBar {...bar} />}
    >
      {Object.keys(tabScreens[role]).map((tab) => (
        <Tabs.Screen key={tab} name={tab} component={TabStack} />
      ))}
    </Tabs.Navigator>
  );
}
