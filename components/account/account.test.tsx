import { screen } from '@testing-library/react-native';

import { createMemorySqlite } from '@/dev/fakes/memory-sqlite';
import { advanceTime, changeAppState, pressControl, setOnline } from '@/e2e/support/interactions';
import { renderApp } from '@/e2e/support/render-app';
import { dropRequest, interceptRoute, respondWithError } from '@/e2e/support/server-faults';
import {
  createSignedInDevice,
  createTestDevice,
  seedProgress,
  type TestDevice,
} from '@/e2e/support/test-device';
import { getTestWord, GRE_STUDY_ORDER } from '@/e2e/support/test-words';
import { readSession } from '@/services/auth/session-storage';

describe('sign-in', () => {
  it('leads from onboarding to Home', async () => {
    await renderApp(createTestDevice());

    await pressControl('Continue with Apple');

    expect(screen.getByLabelText(/^Word of the day/)).toBeOnTheScreen();
  });

  it('stays on the screen with no message when it is cancelled', async () => {
    await renderApp(createTestDevice({ identity: { requestCredentials: async () => null } }));

    await pressControl('Continue with Google');

    expect(screen.getByLabelText('Continue with Google')).toBeEnabled();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('does not resume a session that the keychain kept through a reinstall', async () => {
    const device = await createSignedInDevice();
    device.sqlite = createMemorySqlite();

    await renderApp(device);

    expect(screen.getByLabelText('Continue as guest')).toBeOnTheScreen();
    expect(await readSession(device.secureStorage)).toBeUndefined();
  });
});

describe('a 401 that a refresh cannot resolve', () => {
  it('leads to sign-in, after which the unsent change is still there', async () => {
    const device = await createSignedInDevice();
    await seedProgress(device, [getTestWord('abate')], { mastered: true });
    const { server } = device;
    device.server = respondWithError('unauthorized');
    await renderApp(device);
    expect(screen.getByText('Please sign in again')).toBeOnTheScreen();
    device.server = server;

    await pressControl('Continue with Google');

    expect(screen.getByLabelText('Mastered: 1')).toBeOnTheScreen();
  });
});

describe('the sync status in Settings', () => {
  let device: TestDevice;

  beforeEach(async () => {
    device = await createSignedInDevice();
  });

  describe('after an offline launch with three unsent changes', () => {
    beforeEach(async () => {
      await seedProgress(device, GRE_STUDY_ORDER.slice(0, 3), { favorite: true });
      device.network.setState({ isOnline: false });
      await renderApp(device, '/settings');
    });

    it('counts them', () => {
      expect(screen.getByText('3 changes waiting')).toBeOnTheScreen();
    });

    it('sends them on reconnect', async () => {
      await setOnline(device, true);

      expect(screen.getByText('No changes waiting')).toBeOnTheScreen();
    });
  });

  it.each([
    ['Sync now is pressed', () => pressControl('Sync now')],
    ['the app moves to the background', () => changeAppState('background')],
  ])('sends a change at once when %s', async (_description, triggerSync) => {
    await renderApp(device, '/settings');
    await pressControl('Sage');
    expect(screen.getByText('1 change waiting')).toBeOnTheScreen();

    await triggerSync();

    expect(screen.getByText('No changes waiting')).toBeOnTheScreen();
  });

  it('retries a failed sync after 4, 8 and 16 seconds', async () => {
    const syncRoute = jest.fn(dropRequest);
    interceptRoute(device, '/sync', syncRoute);
    await renderApp(device, '/settings');

    for (const expectedDelayMs of [4000, 8000, 16_000]) {
      syncRoute.mockClear();
      await advanceTime(expectedDelayMs - 1);
      expect(syncRoute).not.toHaveBeenCalled();
      await advanceTime(1);
      expect(syncRoute).toHaveBeenCalledTimes(1);
    }
  });
});
