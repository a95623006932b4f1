import { useEffect, type RefObject } from 'react';
import { TextInput, type ScrollView } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { SPACING } from '@/constants/theme';

export const INPUT_BOTTOM_MARGIN = SPACING.xxl;

function scrollToFocusedInput(scrollView: ScrollView): void {
  const viewport = scrollView.getNativeScrollRef();
  const input = TextInput.State.currentlyFocusedInput();
  if (!input || !viewport?.contains(input)) return;

  const inputBottom = input.getBoundingClientRect().bottom + INPUT_BOTTOM_MARGIN;
  const hiddenHeight = inputBottom - viewport.getBoundingClientRect().bottom;
  if (hiddenHeight > 0) scrollView.scrollTo({ y: viewport.scrollTop + hiddenHeight });
}

/**
 * Scrolls the focused input back into view after the keyboard has shrunk the scroll view.
 * `KeyboardAwareScrollView` would reserve the keyboard's height again, and ignore a `Footer`.
 */
export function useFocusedInputScroll(scrollViewRef: RefObject<ScrollView | null>): void {
  useEffect(() => {
    // The library emits this event at the end of the animation, when the layout is final.
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      if (scrollViewRef.current) scrollToFocusedInput(scrollViewRef.current);
    });
    return () => subscription.remove();
  }, [scrollViewRef]);
}
