import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '../../styles/theme';
import { DeferredContent } from '../DeferredContent';
import { KeyboardCollapsible } from '../KeyboardCollapsible';
import { Rise } from '../Motion';
import { PullToRefresh } from '../PullToRefresh';
import { ScrollArea } from '../ScrollArea';

/**
 * A fixed header and footer around scrollable content. `onRefresh` enables pull-to-refresh.
 * With `scroll={false}`, `children` must provide their own list, styled with `screenContent`.
 */
export function Screen({ header, footer, scroll = true, scrollRef, onRefresh, children }) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const content = <DeferredContent>{children}</DeferredContent>;
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.window}>
      <Rise
        style={[
          styles.fill,
          { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right },
        ]}
      >
        {header ? <KeyboardCollapsible style={styles.column}>{header}</KeyboardCollapsible> : null}
        {scroll ? (
          <ScrollArea
            ref={scrollRef}
            refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
            contentContainerStyle={screenContent}
          >
            {content}
          </ScrollArea>
        ) : (
          <View style={styles.fill}>{content}</View>
        )}
        {footer ? (
          <KeyboardCollapsible style={[styles.column, styles.footer]}>{footer}</KeyboardCollapsible>
        ) : null}
      </Rise>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center', paddingHorizontal: space.edge },
  content: { flexGrow: 1, gap: space.gap, paddingTop: space.xs, paddingBottom: space.md },
  footer: { gap: space.gap, paddingTop: space.sm, paddingBottom: space.edge },
});

export const screenContent = [styles.column, styles.content];
