import { mdiClose } from '@mdi/js';
import { use } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { initialWindowMetrics, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { colors, radius, size, space } from '../../styles/theme';
import { Column } from '../Column';
import { DeferredContent } from '../DeferredContent';
import { IconButton } from '../IconButton';
import { Rise } from '../Motion';
import { Row } from '../Row';
import { Text } from '../Text';
import { ToastLayer } from '../ToastLayer';
import { useModalVisibility } from './useModalVisibility';

/** A bottom sheet that is open while mounted. Unlike Paper's Dialog, it traps keyboard focus. */
export function Sheet({ title, onClose, footer, children }) {
  const { top } = use(SafeAreaInsetsContext);
  // A sheet covers the tab bar, so it needs the window's inset and not the screen's.
  const bottom = initialWindowMetrics?.insets.bottom ?? 0;
  const isVisible = useModalVisibility();
  return (
    <Modal
      visible={isVisible}
      supportedOrientations={['portrait', 'landscape']}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: top + space.lg }]}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <Rise style={[styles.sheet, { paddingBottom: bottom + space.edge }]}>
          <Row style={styles.heading}>
            <Text variant="section" grow>
              {title}
            </Text>
            <IconButton icon={mdiClose} label="Close" onPress={onClose} />
          </Row>
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <DeferredContent>{children}</DeferredContent>
          </ScrollView>
          {footer ? <Column style={styles.footer}>{footer}</Column> : null}
        </Rise>
      </KeyboardAvoidingView>
      <ToastLayer />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    borderTopLeftRadius: radius.block,
    borderTopRightRadius: radius.block,
    backgroundColor: colors.canvas,
  },
  heading: { paddingLeft: space.lg, paddingRight: space.gap, paddingTop: space.md, paddingBottom: space.xs },
  content: { gap: space.gap, paddingHorizontal: space.edge, paddingVertical: space.xs },
  footer: { paddingHorizontal: space.edge, paddingTop: space.md },
});
