import { useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Rise } from '../components/Motion';
import { Text } from '../components/Text';
import { ToastContext } from '../context/ToastContext';
import { colors, radius, shadows, space } from '../styles/theme';

const SHOWN_MS = 3000;

export function ToastHost({ children }) {
  const [toast, setToast] = useState(null);
  const { top } = useSafeAreaInsets();
  const show = useCallback((message) => {
    setToast({ message });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);
  useEffect(() => {
    const timer = toast && setTimeout(() => setToast(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <ToastContext value={show}>
      {children}
      <View role="status" style={[styles.layer, { top: top + space.md }]}>
        {toast && (
          <Rise style={styles.toast}>
            <Text variant="value" tone="deep" center>
              {toast.message}
            </Text>
          </Rise>
        )}
      </View>
    </ToastContext>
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
