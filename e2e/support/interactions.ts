import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, type AppStateStatus } from 'react-native';

import { SEARCH_DEBOUNCE_MS } from '@/hooks/words/use-search-input';

import { waitForHttpRequests } from './http-requests';
import type { TestDevice } from './test-device';

/** Advances the fake clock, and waits for the promises and renders that this starts. */
export async function advanceTime(milliseconds: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
  // A response can cause a render whose effect sends another request.
  await act(waitForHttpRequests);
  await act(waitForHttpRequests);
}

/** Presses the control whose accessible name is `label`. */
export async function pressControl(label: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByLabelText(label));
  await advanceTime(0);
}

export async function openTab(title: string): Promise<void> {
  fireEvent.press(screen.getByTestId(`tab-${title}`));
  await advanceTime(0);
}

export async function enterText(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

export async function enterSearchText(text: string): Promise<void> {
  await enterText('Search words', text);
  await advanceTime(SEARCH_DEBOUNCE_MS);
}

export async function pressAndroidBack(): Promise<void> {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime(0);
}

export async function changeAppState(state: AppStateStatus): Promise<void> {
  const { calls, results } = jest.mocked(AppState).addEventListener.mock;
  act(() => {
    calls.forEach(([, listener], index) => {
      const subscription = results[index]?.value as { remove: jest.Mock };
      if (subscription.remove.mock.calls.length === 0) listener(state);
    });
  });
  await advanceTime(0);
}

export async function setOnline(device: TestDevice, isOnline: boolean): Promise<void> {
  act(() => device.network.setState({ isOnline }));
  await advanceTime(0);
}

/** Chooses `value` in the open date or time picker. */
export async function pickDateTime(device: TestDevice, value: Date): Promise<void> {
  fireEvent(screen.UNSAFE_getByType(device.DateTimePicker), 'change', value);
  await advanceTime(0);
}
