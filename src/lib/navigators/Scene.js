import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

/** One route of a web navigator. An unfocused scene is hidden and leaves the tab order, but keeps its layout. */
export const Scene = memo(function Scene({ descriptor, isFocused }) {
  const { navigation, render } = descriptor;
  // A caret left in hidden content makes the browser search that content on every frame.
  useEffect(
    () => navigation.addListener('blur', () => window.getSelection().removeAllRanges()),
    [navigation],
  );
  return (
    <View aria-hidden={!isFocused} style={[StyleSheet.absoluteFill, !isFocused && styles.unfocused]}>
      {render()}
    </View>
  );
});

const styles = StyleSheet.create({
  unfocused: CSS.supports('content-visibility', 'hidden')
    ? { contentVisibility: 'hidden', zIndex: -1 }
    : { display: 'none' },
});
