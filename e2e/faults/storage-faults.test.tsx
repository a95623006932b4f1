import { screen } from '@testing-library/react-native';

import { createMemorySqlite } from '@/dev/fakes/memory-sqlite';
import {
  createSecondDevice,
  listStoredMarks,
  loadAccount,
  seedHistory,
} from '@/e2e/support/account-data';
import { advanceTime, pressControl } from '@/e2e/support/interactions';
import { renderApp, renderGuestApp } from '@/e2e/support/render-app';
import { changeWord } from '@/e2e/support/study-data';
import { createSignedInDevice, syncDevice, type TestDevice } from '@/e2e/support/test-device';
import { readSession } from '@/services/auth/session-storage';
import { WRITE_RETRY_DELAY_MS } from '@/services/storage/device-database';
import type { Account } from '@/stores/account/account';

let device: TestDevice;

beforeEach(() => jest.useFakeTimers());

describe("a guest's full disk", () => {
  beforeEach(async () => {
    device = await renderGuestApp('/word/abate');
    device.sqlite.remainingCommitCount = 0;
    await pressControl('Favorite');
  });

  it('says that the change is not saved, and keeps it on screen', () => {
    expect(screen.getByText(/changes aren't saved yet/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Favorite')).toBeChecked();
  });

  it('saves the change and removes the message once there is space', async () => {
    device.sqlite.remainingCommitCount = Infinity;

    await advanceTime(WRITE_RETRY_DELAY_MS);

    expect(await listStoredMarks(device)).toEqual(['abate.favorite']);
    expect(screen.queryByText(/changes aren't saved yet/)).toBeNull();
  });
});

describe("a signed-in learner's full disk", () => {
  let account: Account;

  beforeEach(async () => {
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

describe('a database that cannot be opened', () => {
  beforeEach(async () => {
    device = await createSignedInDevice();
    await changeWord(device, 'abate', { mastered: true });
  });

  it('has all its data when a retry succeeds', async () => {
    jest.spyOn(device.sqlite, 'openDatabase').mockRejectedValueOnce(new Error('disk I/O error'));
    await renderApp(device);

    await pressControl('Try again');

    expect(screen.getByLabelText('Mastered: 1')).toBeOnTheScreen();
  });

  it('is not overwritten, and the session is kept', async () => {
    const damagedFile = (await device.sqlite.exportFile()).fill(0, 0, 'SQLite format 3'.length);
    device.sqlite = createMemorySqlite(damagedFile);

    await renderApp(device);
    await pressControl('Try again');

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(device.logger.entries.at(-1)?.cause).toMatchObject({
      message: 'file is not a database',
    });
    expect(device.sqlite.writtenByteCount).toBe(0);
    expect(await readSession(device.secureStorage)).toBeDefined();
  });
});
