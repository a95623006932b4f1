import { useId, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { isDoubleTap, type Tap } from './double-tap';

let lastAccepted: { tap: Tap; controlId: string } | null = null;

function acceptTap(tap: Tap, controlId: string): boolean {
  if (lastAccepted && lastAccepted.controlId !== controlId && isDoubleTap(lastAccepted.tap, tap))
    return false;
  lastAccepted = { tap, controlId };
  return true;
}

interface PressHandlers<Args extends unknown[]> {
  onPressIn: (event: GestureResponderEvent) => void;
  onPress: (...args: Args) => void;
}

/**
 * Returns handlers that call `onPress`, except for the second tap of a double tap that began on
 * another control. A change of `label` counts as another control. A press without a touch, as from
 * a keyboard, always passes.
 */
export function useDoubleTapGuard<Args extends unknown[]>(
  onPress: (...args: Args) => void,
  label = '',
): PressHandlers<Args> {
  const controlId = `${useId()}${label}`;
  const tapRef = useRef<Tap | null>(null);

  return {
    // The event's timestamp, unlike the clock, does not depend on how long the last render took.
    onPressIn({ nativeEvent: { pageX, pageY, timestamp } }) {
      tapRef.current = { pageX, pageY, timestamp };
    },
    onPress(...args) {
      const tap = tapRef.current;
      tapRef.current = null;
      if (!tap || acceptTap(tap, controlId)) onPress(...args);
    },
  };
}
