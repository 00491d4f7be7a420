import { createNavigatorFactory, TabRouter, useNavigationBuilder } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Scene } from './Scene';

/** Replaces bottom-tabs' web view, which restyles every element of both tabs on each switch. */
function TabNavigator({ tabBar, ...options }) {
  // The browser's history has an entry for every visit to a tab, repeated visits included.
  const { state, descriptors, navigation, render } = useNavigationBuilder(TabRouter, {
    ...options,
    backBehavior: 'fullHistory',
  });
  const insets = useSafeAreaInsets();
  const focusedKey = state.routes[state.index].key;
  const [visitedKeys, setVisitedKeys] = useState([focusedKey]);
  if (!visitedKeys.includes(focusedKey)) setVisitedKeys([...visitedKeys, focusedKey]);

  return render(
    <>
      <View style={styles.scenes}>
        {state.routes
          .filter(({ key }) => visitedKeys.includes(key))
          .map(({ key }) => (
            <Scene key={key} descriptor={descriptors[key]} isFocused={key === focusedKey} />
          ))}
      </View>
      {tabBar({ state, navigation, insets })}
    </>,
  );
}

export const createTabNavigator = createNavigatorFactory(TabNavigator);

const styles = StyleSheet.create({
  scenes: { flex: 1 },
});
