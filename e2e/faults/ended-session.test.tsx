import { screen } from '@testing-library/react-native';
import type { AxiosAdapter } from 'axios';

import { dumpStorage, listStoredPrompts, seedHistory } from '@/e2e/support/account-data';
import { changeAppState, pressControl } from '@/e2e/support/interactions';
import { renderApp } from '@/e2e/support/render-app';
import { dropRequest, interceptRoute, respondWithError } from '@/e2e/support/server-faults';
import { listLearnerRows } from '@/e2e/support/stored-rows';
import { changeWord } from '@/e2e/support/study-data';
import { createSignedInDevice, type TestDevice } from '@/e2e/support/test-device';
import { loadAppRuntime } from '@/stores/app-runtime';

const NOTE = 'A private note';
const PROMPT = 'A private question';
let device: TestDevice;
let server: AxiosAdapter;

beforeEach(async () => {
  jest.useFakeTimers();
  device = await createSignedInDevice();
  server = device.server;
  await changeWord(device, 'abate', { note: NOTE });
  await seedHistory(device, [PROMPT]);
});

describe('a restart after the session has expired', () => {
  beforeEach(async () => {
    device.server = respondWithError('unauthorized');
    await renderApp(device);
    device.server = server;
    await renderApp(device);
  });

  it('offers to sign in again, and names the account', () => {
    expect(screen.getByLabelText('Sign in again')).toBeOnTheScreen();
    expect(screen.getByText(/safe in ada@example\.com/)).toBeOnTheScreen();
  });

  it('has removed the history and kept the progress', async () => {
    const storedText = await dumpStorage(device);

    expect(storedText).not.toContain(PROMPT);
    expect(storedText).toContain(NOTE);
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

describe('a keychain that is unreadable for one launch', () => {
  beforeEach(() => {
    jest.spyOn(device.secureStorage, 'getItemAsync').mockRejectedValueOnce(new Error('Locked'));
  });

  it('hides the history for that launch only', async () => {
    expect(await listStoredPrompts(device)).toEqual([]);

    expect(await listStoredPrompts(device)).toEqual([PROMPT]);
  });

  it('does not sign in again a learner who chose to stay signed out', async () => {
    await (await loadAppRuntime(device)).session.forgetExpiredUser();

    const { session } = await loadAppRuntime(device);

    expect(session.getState().account?.session.user).toBeUndefined();
  });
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

  it('says that the account is deleted if only the reply is lost', async () => {
    dropDeletionResponse(server);

    await deleteAccountFromSettings();

    expect(screen.getByText('Your account has been deleted.')).toBeOnTheScreen();
    expect(await listLearnerRows(device)).toEqual([]);
  });

  it.each([
    ['the connection is lost', dropRequest],
    ['the server goes down', respondWithError('service_unavailable')],
  ])('says so at the next sync if %s with the reply', async (_description, laterServer) => {
    dropDeletionResponse(laterServer);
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
