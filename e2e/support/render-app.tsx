import { renderRouter } from 'expo-router/testing-library';

import { AppProvider } from '@/components/shell/app-provider';

import { advanceTime } from './interactions';
import { createGuestDevice, type TestDevice } from './test-device';

let unmountApp: (() => void) | undefined;

afterEach(() => {
  unmountApp = undefined;
});

/** Launches the app on `device` with its real routes. An app that is already running is closed first. */
export async function renderApp(device: TestDevice, initialUrl = '/'): Promise<void> {
  unmountApp?.();
  // renderRouter reinstalls the fake timers, which would reset the time.
  const currentTime = Date.now();
  const { unmount } = renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }: React.PropsWithChildren) => (
      <AppProvider services={device}>{children}</AppProvider>
    ),
  });
  unmountApp = unmount;
  jest.setSystemTime(currentTime);
  await advanceTime(0);
}

export async function renderGuestApp(initialUrl = '/'): Promise<TestDevice> {
  const device = await createGuestDevice();
  await renderApp(device, initialUrl);
  return device;
}
