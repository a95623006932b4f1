import {
  createSecondDevice,
  listStoredMarks,
  loadAccount,
  seedHistory,
} from '@/e2e/support/account-data';
import { createSignedInDevice, syncDevice, type TestDevice } from '@/e2e/support/test-device';
import type { Account } from '@/stores/account/account';

describe("a signed-in learner's full disk", () => {
  let device: TestDevice;
  let account: Account;

  beforeEach(async () => {
    jest.useFakeTimers();
    device = await createSignedInDevice();
    await seedHistory(device, ['A private question']);
    account = await loadAccount(device);
    device.sqlite.remainingCommitCount = 0;
    account.learner.progress.changeProgress('candor', { favorite: true });
  });

  it('does not prevent the upload of a mark', async () => {
    await account.sync.runSync();

    expect(await listStoredMarks(await createSecondDevice(device))).toEqual(['candor.favorite']);
  });

  it('gets the unsaved mark from the server after a restart', async () => {
    await account.sync.runSync();
    // This pull returns the mark, and must not move the stored cursor past it.
    await account.sync.runSync();
    await jest.advanceTimersByTimeAsync(0);
    device.sqlite.remainingCommitCount = Infinity;
    expect(await listStoredMarks(device)).toEqual([]);

    await syncDevice(device);

    expect(await listStoredMarks(device)).toEqual(['candor.favorite']);
  });

  it('does not show cleared history whose deletion is not stored yet', async () => {
    const { history } = account.learner;
    history.clearHistory();

    await history.loadHistory();

    expect(history.getState().listQueries()).toEqual([]);
  });
});
