export const receivesFocus = { tabIndex: -1 };

export function moveFocusTo(element) {
  // It is not a control, so it shows no focus ring.
  element.style.outline = 'none';
  element.focus({ preventScroll: true });
}
