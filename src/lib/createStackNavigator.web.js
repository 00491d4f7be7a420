import { createNavigatorFactory, StackRouter, useNavigationBuilder } from '@react-navigation/native';
import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { unfocusedSceneStyle } from '../styles/scenes';

const Scene = memo(function Scene({ descriptor, isFocused }) {
  return (
    <View aria-hidden={!isFocused} style={[StyleSheet.absoluteFill, !isFocused && unfocusedSceneStyle]}>
      {descriptor.render()}
    </View>
  );
});

function usePopOnTabPress(navigation) {
  useEffect(() => {
    function popToInitialScreen() {
      const { routes, routeNames } = navigation.getState();
      if (navigation.isFocused() && routes.at(-1).name !== routeNames[0]) navigation.popTo(routeNames[0]);
    }
    // The root navigator has no parent to listen to.
    return navigation.addListener?.('tabPress', popToInitialScreen);
  }, [navigation]);
}

/**
 * Replaces native-stack's web fallback, whose header adds Animated to the guest bundle and which discards
 * the layout of unfocused screens.
 */
function HeaderlessStackNavigator(props) {
  const { state, descriptors, navigation, render } = useNavigationBuilder(StackRouter, props);
  usePopOnTabPress(navigation);
  return render(
    state.routes.map(({ key }, index) => (
      <Scene key={key} descriptor={descriptors[key]} isFocused={index === state.index} />
    )),
  );
}

export const createStackNavigator = createNavigatorFactory(HeaderlessStackNavigator);
