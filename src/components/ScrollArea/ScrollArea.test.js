import { renderHook } from '@testing-library/react-native';
import { createRef, use } from 'react';
import { space } from '../../styles/theme';
import { ScrollArea, ScrollIntoViewContext } from '.';

const SCROLL_TOP = 1000;

const createView = (top, height) => ({ measureInWindow: (callback) => callback(0, top, 320, height) });

/** Returns the distances scrolled to reveal `view` in a viewport that spans 100 to 500. */
async function getScrollDistances(view) {
  const ref = createRef();
  const wrapper = ({ children }) => <ScrollArea ref={ref}>{children}</ScrollArea>;
  const { result } = renderHook(() => use(ScrollIntoViewContext), { wrapper });
  ref.current.getNativeScrollRef = () => ({ ...createView(100, 400), scrollTop: SCROLL_TOP });
  ref.current.scrollTo = jest.fn();
  await result.current(view);
  return ref.current.scrollTo.mock.calls.map(([{ y }]) => y - SCROLL_TOP);
}

test('a visible view is not scrolled to', async () => {
  expect(await getScrollDistances(createView(200, 80))).toEqual([]);
});

test('a view above the viewport is aligned with its top', async () => {
  expect(await getScrollDistances(createView(-50, 80))).toEqual([-150]);
});

test('a view below the viewport is aligned with its bottom', async () => {
  expect(await getScrollDistances(createView(600, 80))).toEqual([180 + space.sm]);
});

test('a view taller than the viewport shows its bottom edge', async () => {
  expect(await getScrollDistances(createView(-900, 600))).toEqual([-800 + space.sm]);
});
