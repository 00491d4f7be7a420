import { memo, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

/** Returns a key handler. The control that last received a key gets the focus back when its screen does. */
function useKeyboardFocusRestoration(navigation) {
  const lastControl = useRef(null);

  useEffect(() => {
    function restoreFocus() {
      const { activeElement, body } = document;
      const isFocusLost = activeElement === body || activeElement.closest('[aria-hidden=true]');
      if (isFocusLost) lastControl.current?.focus({ preventScroll: true });
    }
    return navigation.addListener('focus', restoreFocus);
  }, [navigation]);

  return ({ target }) => {
    lastControl.current = target.closest('[data-pressable]');
  };
}

/** One route of a web navigator. An unfocused scene is hidden and leaves the tab order, but keeps its layout. */
export const Scene = memo(function Scene({ descriptor, isFocused }) {
  const { navigation, render } = descriptor;
  const handleKeyDown = useKeyboardFocusRestoration(navigation);
  // A caret left in hidden content makes the browser search that content on every frame.
  useEffect(
    () => navigation.addListener('blur', () => window.getSelection().removeAllRanges()),
    [navigation],
  );
  return (
    <View
      aria-hidden={!isFocused}
      onKeyDown={handleKeyDown}
      style={[StyleSheet.absoluteFill, !isFocused && styles.unfocused]}
    >
      {render()}
    </View>
  );
});

const styles = StyleSheet.create({
  unfocused: CSS.supports('content-visibility', 'hidden')
    ? { contentVisibility: 'hidden', zIndex: -1 }
    : { display: 'none' },
});
