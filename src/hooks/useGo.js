import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { Platform } from 'react-native';
import { allTabs, parentScreens } from '../config/routes';
import { waitForPaint } from '../utils/waitForPaint';

const findTab = (screen) => allTabs.find(([, screens]) => screens.includes(screen));

function navigateInTabs(navigation, screen, params) {
  // Navigating through the parent stack re-renders every mounted tab, so it is avoided within the current tab.
  if (navigation.getState().routeNames.includes(screen)) {
    navigation.navigate(screen, params, { pop: true });
    return;
  }
  const [tab, screens] = findTab(screen);
  const tabParams = { screen, params, pop: true, initial: screen === screens[0] };
  navigation.dispatch(StackActions.popTo('Tabs', { screen: tab, params: tabParams }));
}

function createNavigationActions(navigation) {
  return {
    to(screen, params) {
      if (findTab(screen)) navigateInTabs(navigation, screen, params);
      else navigation.navigate(screen, params);
    },
    replace(screen, params) {
      if (findTab(screen)) navigateInTabs(navigation, screen, params);
      else navigation.replace(screen, params);
    },
    push: (screen, params) => navigation.push(screen, params),
    /** Navigation state renders synchronously, so the tapped control is allowed to paint first. */
    async setParamsAfterPaint(params) {
      await waitForPaint();
      navigation.setParams(params);
    },
    /** From a guest screen to Welcome, or to the signed-in user's last screen. */
    home: () => navigation.popTo('Account'),
    /** Like `home`, but on the web it keeps the guest screen beneath, because the app's code may fail to download. */
    openApp() {
      if (Platform.OS === 'web') navigation.navigate('Account', undefined, { pop: true });
      else navigation.popTo('Account');
    },
    back() {
      const { index, routes, routeNames } = navigation.getState();
      const parentScreen = parentScreens[routes[index].name];
      if (index > 0) navigation.goBack();
      else if (parentScreen) navigateInTabs(navigation, parentScreen);
      else navigation.replace(routeNames[0]);
    },
  };
}

/** Navigates by screen name, wherever the screen is nested. */
export function useGo() {
  const navigation = useNavigation();
  return useMemo(() => createNavigationActions(navigation), [navigation]);
}
