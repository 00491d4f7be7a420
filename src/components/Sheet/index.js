import { mdiClose } from '@mdi/js';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, size, space } from '../../styles/theme';
import { DeferredContent } from '../DeferredContent';
import { IconButton } from '../IconButton';
import { KeyboardCollapsible } from '../KeyboardCollapsible';
import { Rise } from '../Motion';
import { PageStart } from '../PageStart';
import { ScrollArea } from '../ScrollArea';
import { Text } from '../Text';
import { ToastLayer } from '../ToastLayer';
import { useModalVisibility } from './useModalVisibility';

/** A bottom sheet that is open while mounted, and cannot be closed while `busy`. It traps keyboard focus. */
export function Sheet({ title, busy, onClose, footer, children }) {
  // A sheet covers the tab bar, so it needs the window's inset and not the tab's.
  const { top, bottom, windowBottom = bottom } = useSafeAreaInsets();
  const requestClose = () => busy || onClose();
  const isVisible = useModalVisibility();
  return (
    <Modal
      visible={isVisible}
      supportedOrientations={['portrait', 'landscape']}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={requestClose}
    >
      <View
        style={[StyleSheet.absoluteFill, styles.scrim]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={requestClose}
      />
      <DeferredContent>
        <KeyboardAvoidingView behavior="padding" style={[styles.window, { paddingTop: top + space.lg }]}>
          <Rise style={[styles.sheet, { paddingBottom: windowBottom + space.edge }]}>
            <KeyboardCollapsible style={styles.heading}>
              <PageStart style={styles.title}>
                <Text variant="section">{title}</Text>
              </PageStart>
              <IconButton icon={mdiClose} label="Close" disabled={busy} onPress={onClose} />
            </KeyboardCollapsible>
            <ScrollArea contentContainerStyle={styles.content}>{children}</ScrollArea>
            {footer ? <KeyboardCollapsible style={styles.footer}>{footer}</KeyboardCollapsible> : null}
          </Rise>
        </KeyboardAvoidingView>
        <ToastLayer />
      </DeferredContent>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  window: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    borderTopLeftRadius: radius.block,
    borderTopRightRadius: radius.block,
    backgroundColor: colors.canvas,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.gap,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
  title: { flex: 1 },
  content: { gap: space.gap, paddingHorizontal: space.edge, paddingVertical: space.xs },
  footer: { gap: space.gap, paddingHorizontal: space.edge, paddingTop: space.md },
});
