/** Measured from the start of one touch to the start of the next. */
export const DOUBLE_TAP_TIMEOUT_MS = 350;
/** Less than half a touch target, so that taps on two adjacent controls are not a double tap. */
const DOUBLE_TAP_RADIUS = 20;

export interface Tap {
  pageX: number;
  pageY: number;
  timestamp: number;
}

export function isDoubleTap(first: Tap, second: Tap): boolean {
  const distance = Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY);
  const intervalMs = Math.abs(second.timestamp - first.timestamp);
  return distance < DOUBLE_TAP_RADIUS && intervalMs < DOUBLE_TAP_TIMEOUT_MS;
}
