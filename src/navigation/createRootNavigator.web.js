import { createNavigatorFactory, StackRouter, useNavigationBuilder } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

/** A stack with no header support. native-stack's header would add Animated to the guest bundle. */
function HeaderlessStackNavigator(props) {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, props);
  return render(
    state.routes.map((route, index) => (
      <View key={route.key} style={[StyleSheet.absoluteFill, index !== state.index && styles.hidden]}>
        {descriptors[route.key].render()}
      </View>
    )),
  );
}

export const createRootNavigator = createNavigatorFactory(HeaderlessStackNavigator);

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});
