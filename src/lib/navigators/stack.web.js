import { createNavigatorFactory, StackRouter, useNavigationBuilder } from '@react-navigation/native';
import { useDeferredValue, useEffect } from 'react';
import { Scene } from './Scene';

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

/** Replaces native-stack's web fallback, which bundles Animated and discards the layout of unfocused screens. */
function StackNavigator(props) {
  const { state, descriptors, navigation, render } = useNavigationBuilder(StackRouter, props);
  usePopOnTabPress(navigation);
  // A popped screen is hidden at once, and unmounted in a background render.
  const previousDescriptors = useDeferredValue(descriptors);
  const focusedKey = state.routes[state.index].key;
  return render(
    Object.entries({ ...previousDescriptors, ...descriptors }).map(([key, descriptor]) => (
      <Scene key={key} descriptor={descriptor} isFocused={key === focusedKey} />
    )),
  );
}

export const createStackNavigator = createNavigatorFactory(StackNavigator);
