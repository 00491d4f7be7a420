import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

// A header, a footer and three lines of text need about this much.
const MIN_HEIGHT_ABOVE_KEYBOARD = 300;

/** A header or footer that is hidden while the keyboard leaves no room for a field, as on a phone in landscape. */
export function KeyboardCollapsible({ style, children }) {
  const [isCollapsed, setCollapsed] = useState(false);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', ({ endCoordinates: { screenY } }) =>
        // iOS reports a screenY of 0 under "Prefer Cross-Fade Transitions".
        setCollapsed(screenY > 0 && screenY < MIN_HEIGHT_ABOVE_KEYBOARD),
      ),
      Keyboard.addListener('keyboardDidHide', () => setCollapsed(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return <View style={[style, isCollapsed && styles.collapsed]}>{children}</View>;
}

const styles = StyleSheet.create({
  // Not `display: 'none'`, which on iOS would dismiss a sheet that a footer button has opened.
  collapsed: { height: 0, paddingTop: 0, paddingBottom: 0, overflow: 'hidden' },
});
