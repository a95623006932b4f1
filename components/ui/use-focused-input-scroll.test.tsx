import { renderHook } from '@testing-library/react-native';
import { TextInput, type HostInstance, type ScrollView } from 'react-native';
import { KeyboardController, KeyboardEvents } from 'react-native-keyboard-controller';

import { INPUT_BOTTOM_MARGIN, useFocusedInputScroll } from './use-focused-input-scroll';

const VIEWPORT_BOTTOM = 400;
const SCROLL_OFFSET = 50;

/** Opens the keyboard over a stub scroll view, and returns the mock of its `scrollTo`. */
function openKeyboard(inputBottom: number, { containsInput = true } = {}): jest.Mock {
  const input = { getBoundingClientRect: () => ({ bottom: inputBottom }) };
  const viewport = {
    scrollTop: SCROLL_OFFSET,
    contains: () => containsInput,
    getBoundingClientRect: () => ({ bottom: VIEWPORT_BOTTOM }),
  };
  const scrollView = { getNativeScrollRef: () => viewport, scrollTo: jest.fn() };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input as HostInstance);
  const addListener = jest.spyOn(KeyboardEvents, 'addListener');
  renderHook(() => useFocusedInputScroll({ current: scrollView as unknown as ScrollView }));

  addListener.mock.lastCall?.[1](KeyboardController.state());
  return scrollView.scrollTo;
}

it('scrolls a covered input above the keyboard', () => {
  const scrollTo = openKeyboard(VIEWPORT_BOTTOM + 100);

  expect(scrollTo).toHaveBeenCalledWith({ y: SCROLL_OFFSET + 100 + INPUT_BOTTOM_MARGIN });
});

it('does not scroll for a visible input', () => {
  expect(openKeyboard(VIEWPORT_BOTTOM - INPUT_BOTTOM_MARGIN)).not.toHaveBeenCalled();
});

it('does not scroll for an input outside the scroll view', () => {
  expect(openKeyboard(VIEWPORT_BOTTOM + 100, { containsInput: false })).not.toHaveBeenCalled();
});
