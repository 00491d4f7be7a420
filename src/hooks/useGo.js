import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { allTabs } from '../config/routes';

function movesFrom(navigation) {
  const moveWith = (move) => (screen, params) => {
    const [tab, screens] = allTabs.find(([, names]) => names.includes(screen)) ?? [];
    if (!tab) return move(screen, params);
    const inTab = { screen, params, pop: true, initial: screen === screens[0] };
    return navigation.dispatch(StackActions.popTo('Tabs', { screen: tab, params: inTab }));
  };
  return {
    to: moveWith(navigation.navigate),
    replace: moveWith(navigation.replace),
    /** From a guest screen to Welcome, or to where a signed-in person was. */
    home: () => navigation.popTo('Account'),
    // After a reload there is nothing behind a screen, so Back goes to the start of its stack.
    back() {
      const { index, routeNames } = navigation.getState();
      return index > 0 ? navigation.goBack() : navigation.replace(routeNames[0]);
    },
  };
}

/** Moves between screens by name alone, wherever they are nested. */
export function useGo() {
  const navigation = useNavigation();
  return useMemo(() => movesFrom(navigation), [navigation]);
}
