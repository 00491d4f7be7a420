import { createContext, useCallback, useImperativeHandle, useRef } from 'react';
import { ScrollView } from 'react-native';
import { space } from '../../styles/theme';

/** Provides `scrollIntoView(view)` for the nearest ScrollArea. It is null outside one. */
export const ScrollIntoViewContext = createContext(null);

const measureEdges = (view) =>
  new Promise((resolve) =>
    view.measureInWindow((_x, top, _width, height) => resolve({ top, bottom: top + height })),
  );

/** The shortest scroll that reveals `target`. A target taller than `viewport` shows its bottom edge. */
function getScrollDistance(target, viewport) {
  const distanceToBottom = target.bottom + space.sm - viewport.bottom;
  const distanceToTop = target.top - viewport.top;
  return Math.max(distanceToBottom, Math.min(0, distanceToTop));
}

/** The vertical ScrollView of a screen or a sheet. */
export function ScrollArea({ ref, ...props }) {
  const scrollViewRef = useRef(null);
  const isMeasuring = useRef(false);
  useImperativeHandle(ref, () => scrollViewRef.current);

  const scrollIntoView = useCallback(async (view) => {
    // Of several calls in one render, the first wins.
    if (isMeasuring.current) return;
    isMeasuring.current = true;
    const viewEdges = await measureEdges(view);
    isMeasuring.current = false;
    const viewport = scrollViewRef.current?.getNativeScrollRef();
    if (!viewport) return;
    const distance = getScrollDistance(viewEdges, await measureEdges(viewport));
    if (distance) scrollViewRef.current?.scrollTo({ y: viewport.scrollTop + distance });
  }, []);

  return (
    <ScrollIntoViewContext value={scrollIntoView}>
      <ScrollView ref={scrollViewRef} tabIndex={0} keyboardShouldPersistTaps="handled" {...props} />
    </ScrollIntoViewContext>
  );
}
