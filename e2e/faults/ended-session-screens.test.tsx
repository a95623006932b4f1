import { screen } from '@testing-library/react-native';
import type { AxiosAdapter } from 'axios';

import { dumpStorage, loadAccount, seedHistory } from '@/e2e/support/account-data';
import { signInFromSettings, signOutFromSettings } from '@/e2e/support/account-interactions';
import { signOutDevice, syncInBackground } from '@/e2e/support/device-sync';
import {
  changeAppState,
  enterSearchText,
  openTab,
  pressControl,
  setOnline,
} from '@/e2e/support/interactions';
import { renderApp } from '@/e2e/support/render-app';
import { dropRequest, interceptRoute, respondWithError } from '@/e2e/support/server-faults';
import { listLearnerRows } from '@/e2e/support/stored-rows';
import { changeWord, runAfterLaunch } from '@/e2e/support/study-data';
import { createSignedInDevice, createTestDevice, type TestDevice } from '@/e2e/support/test-device';
import { fetchSessionToken } from '@/services/api/account-api';
import { createApiClient } from '@/services/api/api-client';
import { readSession } from '@/services/auth/session-storage';

const NOTE = 'A private note';
let device: TestDevice;
let server: AxiosAdapter;

beforeEach(async () => {
  jest.useFakeTimers();
  device = await createSignedInDevice();
  server = device.server;
  await changeWord(device, 'abate', { note: NOTE });
  await seedHistory(device, ['A private question']);
});

describe('sign-out', () => {
  it("shows the guest none of the account's unsent marks", async () => {
    await changeWord(device, 'abate', { mastered: true });
    device.network.setState({ isOnline: false });
    await renderApp(device);

    await signOutFromSettings();
    await setOnline(device, true);

    await openTab('Home');
    expect(screen.getByLabelText('Mastered: 0')).toBeOnTheScreen();
  });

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

  it('warns that the server still has the history that was cleared offline', async () => {
    await runAfterLaunch(device, ({ history }) => history.clearHistory());
    device.network.setState({ isOnline: false });
    await renderApp(device, '/settings');

    await pressControl('Sign out');

    expect(screen.getByText(/history that you cleared is still on our server/)).toBeOnTheScreen();
  });
});

describe('sign-out while offline', () => {
  let refreshToken: string;

  /** Uses the refresh token from another device, which is online. */
  function refreshSession(): Promise<string> {
    const { httpClient } = createTestDevice({ server });
    return fetchSessionToken(createApiClient(httpClient), refreshToken);
  }

  beforeEach(async () => {
    refreshToken = (await readSession(device.secureStorage))?.refreshToken ?? '';
    device.network.setState({ isOnline: false });
  });

  it('revokes the session on reconnect', async () => {
    await renderApp(device, '/settings');
    await signOutFromSettings();
    await expect(refreshSession()).resolves.toBeDefined();

    await setOnline(device, true);

    await expect(refreshSession()).rejects.toMatchObject({ failure: 'unauthorized' });
  });

  it('revokes the session on reconnect after a restart', async () => {
    await signOutDevice(device);
    await renderApp(device);

    await setOnline(device, true);

    await expect(refreshSession()).rejects.toMatchObject({ failure: 'unauthorized' });
  });
});

describe('a restart after the session has expired', () => {
  beforeEach(async () => {
    device.server = respondWithError('unauthorized');
    await syncInBackground(device);
    device.server = server;
    await renderApp(device);
  });

  it('offers to sign in again, and names the account', () => {
    expect(screen.getByLabelText('Sign in again')).toBeOnTheScreen();
    expect(screen.getByText(/safe in ada@example\.com/)).toBeOnTheScreen();
  });

  it("removes the account's synced data if the learner stays signed out", async () => {
    await pressControl('Stay signed out');

    expect(screen.queryByLabelText('Sign in again')).toBeNull();
    expect(await listLearnerRows(device)).toEqual([]);
  });
});

it('shows the next learner no sheet that was open when the session expired', async () => {
  await renderApp(device, '/words');
  await pressControl('Exam: GRE');
  expect(screen.getByLabelText(/^IELTS/)).toBeOnTheScreen();
  device.server = respondWithError('unauthorized');
  await changeAppState('active');
  device.server = server;

  await pressControl('Continue with Apple');

  expect(screen.getByLabelText('Search words')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^IELTS/)).toBeNull();
});

describe('Delete account', () => {
  /** The server deletes the account and its reply is lost. `laterServer` gets the requests after that. */
  function dropDeletionResponse(laterServer: AxiosAdapter): void {
    interceptRoute(device, '/account', async (request) => {
      await server(request);
      device.server = laterServer;
      return dropRequest(request);
    });
  }

  async function deleteAccountFromSettings(): Promise<void> {
    await renderApp(device, '/settings');
    await pressControl('Delete account');
    await pressControl('Delete for good');
  }

  it('leaves nothing of the account in the database or the query cache', async () => {
    const { user } = (await loadAccount(device)).session;

    await deleteAccountFromSettings();

    expect(await dumpStorage(device)).not.toContain(user.id);
  });

  it('says that the account is deleted if only the reply is lost', async () => {
    dropDeletionResponse(server);

    await deleteAccountFromSettings();

    expect(screen.getByText('Your account has been deleted.')).toBeOnTheScreen();
    expect(await listLearnerRows(device)).toEqual([]);
  });

  it('says so at the next sync if the connection is lost with the reply', async () => {
    dropDeletionResponse(dropRequest);
    await deleteAccountFromSettings();
    expect(screen.getByText(/can't tell yet whether your account was deleted/)).toBeOnTheScreen();

    device.server = server;
    await changeAppState('active');

    expect(screen.getByText('This account was deleted')).toBeOnTheScreen();
    expect(await listLearnerRows(device)).toEqual([]);
  });

  it('reports a failure if the request did not reach the server', async () => {
    interceptRoute(device, '/account', dropRequest);

    await deleteAccountFromSettings();

    expect(screen.getByText(/^Couldn't delete your account/)).toBeOnTheScreen();
    expect(await dumpStorage(device)).toContain(NOTE);
  });
});
