import { screen } from '@testing-library/react-native';

import {
  createSecondDevice,
  dumpStorage,
  listStoredPrompts,
  seedHistory,
} from '@/e2e/support/account-data';
import { signInFromSettings, signOutFromSettings } from '@/e2e/support/account-interactions';
import { readSyncedData } from '@/e2e/support/device-sync';
import { enterSearchText, openTab, pressControl, setOnline } from '@/e2e/support/interactions';
import { renderApp } from '@/e2e/support/render-app';
import { listLearnerRows } from '@/e2e/support/stored-rows';
import { answerWord, changeWord, readReviewState, runAfterLaunch } from '@/e2e/support/study-data';
import {
  createSignedInDevice,
  createTestDevice,
  syncDevice,
  type TestDevice,
} from '@/e2e/support/test-device';
import { fetchSessionToken } from '@/services/api/account-api';
import { createApiClient } from '@/services/api/api-client';
import { readSession } from '@/services/auth/session-storage';
import { loadAppRuntime } from '@/stores/app-runtime';

const NOTE = 'A private note';
const PROMPT = 'A private question';
let device: TestDevice;

beforeEach(async () => {
  jest.useFakeTimers();
  device = await createSignedInDevice();
});

async function signOutWithoutScreen(): Promise<void> {
  const { session } = await loadAppRuntime(device);
  await session.signOut();
  await jest.advanceTimersByTimeAsync(0);
}

it("shows the next learner nothing of the first learner's search or filter", async () => {
  await renderApp(device, '/words');
  await enterSearchText('aba');
  await pressControl('Favorites');
  expect(screen.getByLabelText('Favorites')).toBeChecked();

  await signOutFromSettings();
  await signInFromSettings('Apple');
  await openTab('Words');

  expect(screen.getByLabelText('Search words')).toHaveDisplayValue('');
  expect(screen.getByLabelText('Favorites')).not.toBeChecked();
});

describe('sign-out on a device with synced data', () => {
  beforeEach(async () => {
    await answerWord(device, 'abate', 'miss');
    await changeWord(device, 'laconic', { note: NOTE });
    await runAfterLaunch(device, async ({ flashcards, quizzes, settings }) => {
      flashcards.startDeck({ exam: 'GRE' });
      await quizzes.createPractice({ mode: 'drill', exam: 'GRE', filter: 'all', questionCount: 5 });
      settings.changeSettings({ theme: 'dark' });
    });
    await seedHistory(device, [PROMPT]);
  });

  it('leaves no record that could outlive a deletion of the account elsewhere', async () => {
    await signOutWithoutScreen();

    expect(await listLearnerRows(device)).toEqual([]);
    expect(await dumpStorage(device)).not.toMatch(/A private|ada@example\.com/);
  });

  it('leaves only the unsent records', async () => {
    await changeWord(device, 'candor', { favorite: true });

    await signOutWithoutScreen();

    expect(await listLearnerRows(device)).toMatchObject([{ collection: 'progress', id: 'candor' }]);
  });

  it('adds an unsent review to the synced ones at the next sign-in', async () => {
    await answerWord(device, 'abate', 'miss');

    await signOutWithoutScreen();

    const state = await readSyncedData(device, (each) => readReviewState(each, 'abate'));
    expect(state).toMatchObject({ missCount: 2 });
  });
});

describe('sign-out after an offline Clear history', () => {
  beforeEach(async () => {
    await seedHistory(device, [PROMPT]);
    await runAfterLaunch(device, ({ history }) => history.clearHistory());
  });

  it('warns that the server still has the history', async () => {
    device.network.setState({ isOnline: false });
    await renderApp(device, '/settings');

    await pressControl('Sign out');

    expect(screen.getByText(/history that you cleared is still on our server/)).toBeOnTheScreen();
  });

  it('clears it on the server at the next sign-in', async () => {
    const tablet = await createSecondDevice(device);
    await signOutWithoutScreen();

    await (await loadAppRuntime(device)).session.signIn('google');
    await syncDevice(device);
    await syncDevice(tablet);

    expect(await listStoredPrompts(tablet)).toEqual([]);
  });
});

describe('sign-out while offline', () => {
  let refreshToken: string;

  /** Uses the refresh token from another device, which is online. */
  function refreshSession(): Promise<string> {
    const { httpClient } = createTestDevice({ server: device.server });
    return fetchSessionToken(createApiClient(httpClient), refreshToken);
  }

  beforeEach(async () => {
    refreshToken = (await readSession(device.secureStorage))?.refreshToken ?? '';
    device.network.setState({ isOnline: false });
    await renderApp(device);
    await signOutFromSettings();
  });

  it('revokes the session on reconnect', async () => {
    await expect(refreshSession()).resolves.toBeDefined();

    await setOnline(device, true);

    await expect(refreshSession()).rejects.toMatchObject({ failure: 'unauthorized' });
  });

  it('revokes the session on reconnect after a restart', async () => {
    await renderApp(device);

    await setOnline(device, true);

    await expect(refreshSession()).rejects.toMatchObject({ failure: 'unauthorized' });
  });
});
