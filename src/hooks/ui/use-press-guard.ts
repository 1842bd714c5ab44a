import { useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { DOUBLE_TAP_INTERVAL_MS, DOUBLE_TAP_RADIUS } from '@/constants/config';

interface Tap {
  x: number;
  y: number;
  timeMs: number;
}

/** Shared by every control, because the first tap may have put another control under the finger. */
let previousTap: Tap | null = null;

function isSecondTap({ x, y, timeMs }: Tap): boolean {
  return (
    previousTap !== null &&
    timeMs - previousTap.timeMs < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(x - previousTap.x, y - previousTap.y) < DOUBLE_TAP_RADIUS
  );
}

/**
 * Returns a Pressable's handlers, which ignore the second tap of a double tap unless `isRepeatable`.
 * A screen reader's activation has no touch, so it is never ignored.
 */
export function usePressGuard(
  onPress: ((event: GestureResponderEvent) => void) | null | undefined,
  isRepeatable = false,
) {
  const tapRef = useRef<Tap | null>(null);
  return {
    onPressIn({ nativeEvent }: GestureResponderEvent) {
      tapRef.current = { x: nativeEvent.pageX, y: nativeEvent.pageY, timeMs: performance.now() };
    },
    onPress(event: GestureResponderEvent) {
      const tap = tapRef.current;
      const isIgnored = tap !== null && !isRepeatable && isSecondTap(tap);
      tapRef.current = null;
      previousTap = tap;
      if (!isIgnored) onPress?.(event);
    },
  };
}
