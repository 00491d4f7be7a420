const DOUBLE_TAP_INTERVAL_MS = 350;
const DOUBLE_TAP_RADIUS = 16;

let previousTap = { timestamp: -Infinity };

/**
 * Records `tap`, `{ x, y, timestamp, controlKey }`, and returns whether to act on it. The second half of a
 * double tap is rejected if the first has put another control under the finger.
 */
export function acceptTap(tap) {
  const isDoubleTap =
    tap.timestamp - previousTap.timestamp < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(tap.x - previousTap.x, tap.y - previousTap.y) < DOUBLE_TAP_RADIUS;
  if (isDoubleTap && tap.controlKey !== previousTap.controlKey) return false;
  previousTap = tap;
  return true;
}
