import type { GestureResponderEvent } from 'react-native';

/** From one release to the next: 300 ms between the taps, and the second tap's own duration. */
const DOUBLE_TAP_INTERVAL_MS = 400;
/** In points. Smaller than the distance between the centres of two controls. */
const DOUBLE_TAP_RADIUS = 24;

interface Tap {
  x: number;
  y: number;
  timeMs: number;
}

/** Null for a keyboard or a screen reader, which activate a control without a position. */
function toTap(event: GestureResponderEvent | undefined): Tap | null {
  if (!event?.nativeEvent.pageX && !event?.nativeEvent.pageY) return null;
  const { pageX, pageY, timestamp } = event.nativeEvent;
  // The touch's own time, since rendering the next screen delays the second handler.
  return { x: pageX, y: pageY, timeMs: timestamp ?? event.timeStamp };
}

function isDoubleTap(previous: Tap, tap: Tap): boolean {
  return (
    Math.abs(tap.timeMs - previous.timeMs) < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(tap.x - previous.x, tap.y - previous.y) < DOUBLE_TAP_RADIUS
  );
}

/** Shared by all controls: the second tap lands on whatever has replaced the first one. */
let previousTap: Tap | null = null;

/** Wraps a press handler so that it ignores the second tap of a double tap. A repeatable tap starts none. */
export function guardDoubleTap(
  onPress: ((event: GestureResponderEvent) => void) | null | undefined,
  { isRepeatable = false } = {},
): (event: GestureResponderEvent) => void {
  return (event) => {
    const tap = toTap(event);
    if (tap && previousTap && isDoubleTap(previousTap, tap)) return;
    previousTap = isRepeatable ? null : tap;
    onPress?.(event);
  };
}
