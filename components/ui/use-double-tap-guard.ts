import { NavigationContext } from '@react-navigation/native';
import { use, useId, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { isDoubleTap, type Tap } from './double-tap';

let lastAccepted: { tap: Tap; controlId: string } | null = null;

function acceptTap(tap: Tap, controlId: string, isScreenFocused: boolean): boolean {
  const canRepeat = isScreenFocused && controlId === lastAccepted?.controlId;
  if (lastAccepted && isDoubleTap(lastAccepted.tap, tap) && !canRepeat) return false;
  lastAccepted = { tap, controlId };
  return true;
}

interface PressHandlers<Args extends unknown[]> {
  onPressIn: (event: GestureResponderEvent) => void;
  onPress: (...args: Args) => void;
}

/**
 * Returns handlers that call `onPress`, except for the second tap of a double tap that began on
 * another control or has left the screen. A change of `label` counts as another control. A press
 * without a touch, as from a keyboard, always passes.
 */
export function useDoubleTapGuard<Args extends unknown[]>(
  onPress: (...args: Args) => void,
  label = '',
): PressHandlers<Args> {
  const controlId = `${useId()}${label}`;
  // `useNavigation` would throw on the error screen, which can be outside the navigator.
  const navigation = use(NavigationContext);
  const tapRef = useRef<Tap | null>(null);

  return {
    // The event's timestamp, unlike the clock, does not depend on how long the last render took.
    onPressIn({ nativeEvent: { pageX, pageY, timestamp } }) {
      tapRef.current = { pageX, pageY, timestamp };
    },
    onPress(...args) {
      const tap = tapRef.current;
      tapRef.current = null;
      if (!tap || acceptTap(tap, controlId, navigation?.isFocused() ?? true)) onPress(...args);
    },
  };
}
