import { DeferredContent } from '../components/DeferredContent';
import { createStackNavigator } from '../lib/navigators/stack';

const Stack = createStackNavigator();
const SCREEN_OPTIONS = { headerShown: false };

// Navigation renders synchronously, so mounting the screen in the same pass would delay the transition.
const renderDeferredScreen = ({ children }) => <DeferredContent>{children}</DeferredContent>;

/** A stack of the screens in `names`, the initial one first. `components` maps each name to its screen. */
export function ScreenStack({ names, components }) {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderDeferredScreen}>
      {names.map((name) => (
        <Stack.Screen key={name} name={name} component={components[name]} />
      ))}
    </Stack.Navigator>
  );
}
