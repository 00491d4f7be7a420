import { createContext, use, useEffect, useId, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, shadows, size, space } from '../../styles/theme';
import { Rise } from '../Motion';
import { Text } from '../Text';

// The toast is placed below the header, so that it does not cover the runner's clock.
const HEADER_HEIGHT = space.edge + size.target;

export const ToastLayerContext = createContext(null);

/** Renders the current toast if this is the most recently mounted layer. Each Modal needs its own layer. */
export function ToastLayer() {
  const { subscribe, getLayerMessage, registerLayer } = use(ToastLayerContext);
  const { top } = useSafeAreaInsets();
  const layerId = useId();
  const message = useSyncExternalStore(subscribe, () => getLayerMessage(layerId));
  useEffect(() => registerLayer(layerId), [registerLayer, layerId]);
  return (
    <View role="status" style={[styles.layer, { top: top + HEADER_HEIGHT }]}>
      {message ? (
        <Rise style={styles.toast}>
          <Text variant="value" tone="deep" center>
            {message}
          </Text>
        </Rise>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: space.edge,
    right: space.edge,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.gap,
    borderRadius: radius.block,
    backgroundColor: colors.gold,
    boxShadow: shadows.float,
  },
});
