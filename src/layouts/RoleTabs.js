import { useMemo } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { allTabs, tabScreens } from '../config/routes';
import { useAccount } from '../hooks/useAccount';
import { createTabNavigator } from '../lib/navigators/tabs';
import { PillTabBar } from './PillTabBar';
import { ScreenStack } from './ScreenStack';
import { screensInTabs } from './screensInTabs';

const Tabs = createTabNavigator();
const TAB_OPTIONS = { headerShown: false };

function TabStack({ route }) {
  const [, names] = allTabs.find(([tab]) => tab === route.name);
  const insets = useSafeAreaInsets();
  // The tab bar already keeps clear of the home bar.
  const aboveTabBar = useMemo(() => ({ ...insets, bottom: 0, windowBottom: insets.bottom }), [insets]);
  return (
    <SafeAreaInsetsContext.Provider value={aboveTabBar}>
      <ScreenStack names={names} components={screensInTabs} />
    </SafeAreaInsetsContext.Provider>
  );
}

/** The candidate's tabs or the recruiter's. */
export function RoleTabs() {
  const { role } = useAccount();
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={TAB_OPTIONS}
      tabBar={(bar) => <PillTabBar {...bar} />}
    >
      {Object.keys(tabScreens[role]).map((tab) => (
        <Tabs.Screen key={tab} name={tab} component={TabStack} />
      ))}
    </Tabs.Navigator>
  );
}
