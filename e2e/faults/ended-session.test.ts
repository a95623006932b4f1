import {
  createSecondDevice,
  dumpStorage,
  listStoredPrompts,
  requireAccount,
  seedHistory,
} from '@/e2e/support/account-data';
import { readSyncedData, signOutDevice, syncInBackground } from '@/e2e/support/device-sync';
import { dropRequest, interceptRoute, respondWithError } from '@/e2e/support/server-faults';
import { listLearnerRows } from '@/e2e/support/stored-rows';
import { answerWord, changeWord, readReviewState, runAfterLaunch } from '@/e2e/support/study-data';
import { createSignedInDevice, syncDevice, type TestDevice } from '@/e2e/support/test-device';
import { loadAppRuntime } from '@/stores/app-runtime';

const NOTE = 'A private note';
const PROMPT = 'A private question';
let device: TestDevice;

beforeEach(async () => {
  jest.useFakeTimers();
  device = await createSignedInDevice();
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
    await signOutDevice(device);

    expect(await listLearnerRows(device)).toEqual([]);
    expect(await dumpStorage(device)).not.toMatch(/A private|ada@example\.com/);
  });

  it('leaves only the unsent records', async () => {
    await changeWord(device, 'candor', { favorite: true });

    await signOutDevice(device);

    expect(await listLearnerRows(device)).toMatchObject([{ collection: 'progress', id: 'candor' }]);
  });

  it('adds an unsent review to the synced ones at the next sign-in', async () => {
    await answerWord(device, 'abate', 'miss');

    await signOutDevice(device);

    const state = await readSyncedData(device, (each) => readReviewState(each, 'abate'));
    expect(state).toMatchObject({ missCount: 2 });
  });
});

describe('sign-out after an offline Clear history', () => {
  beforeEach(async () => {
    await seedHistory(device, [PROMPT]);
    await runAfterLaunch(device, ({ history }) => history.clearHistory());
  });

  it('clears it on the server at the next sign-in', async () => {
    const tablet = await createSecondDevice(device);
    await signOutDevice(device);

    await (await loadAppRuntime(device)).session.signIn('google');
    await syncDevice(device);
    await syncDevice(tablet);

    expect(await listStoredPrompts(tablet)).toEqual([]);
  });
});

it('removes the history and keeps the progress when the session expires', async () => {
  await changeWord(device, 'abate', { note: NOTE });
  await seedHistory(device, [PROMPT]);
  device.server = respondWithError('unauthorized');

  await syncInBackground(device);
  // A launch must not take the expiry for a sign-out, which removes the progress too.
  await (await loadAppRuntime(device)).database.flushWrites();

  const storedText = await dumpStorage(device);
  expect(storedText).not.toContain(PROMPT);
  expect(storedText).toContain(NOTE);
});

describe('a keychain that is unreadable for one launch', () => {
  beforeEach(async () => {
    await seedHistory(device, [PROMPT]);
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

it('completes Delete account at the next sync if the server goes down with its reply', async () => {
  await seedHistory(device, [PROMPT]);
  const { server } = device;
  interceptRoute(device, '/account', async (request) => {
    await server(request);
    device.server = respondWithError('service_unavailable');
    return dropRequest(request);
  });
  const runtime = await loadAppRuntime(device);
  expect(await runtime.session.deleteAccount()).toBe('unconfirmed');

  device.server = server;
  requireAccount(runtime).sync.syncInBackground();
  await jest.advanceTimersByTimeAsync(0);

  expect(runtime.session.getState().expiryReason).toBe('account_deleted');
  expect(await listLearnerRows(device)).toEqual([]);
});
