import { screen } from '@testing-library/react-native';

import { createMemorySqlite } from '@/dev/fakes/memory-sqlite';
import guestFixture from '@/e2e/stored-data/v1/guest-device.json';
import signedInFixture from '@/e2e/stored-data/v1/signed-in-device.json';
import { listStoredMarks } from '@/e2e/support/account-data';
import { advanceTime, pressControl } from '@/e2e/support/interactions';
import { renderApp, renderGuestApp } from '@/e2e/support/render-app';
import { changeWord } from '@/e2e/support/study-data';
import { createSignedInDevice, type TestDevice } from '@/e2e/support/test-device';
import { createV1Device } from '@/e2e/support/v1-device';
import { readSession } from '@/services/auth/session-storage';
import { WRITE_RETRY_DELAY_MS } from '@/services/storage/device-database';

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

describe('the shards of release 1.0.0', () => {
  it('are imported before the first screen shows', async () => {
    await renderApp(createV1Device(signedInFixture), '/word/abate');

    expect(screen.getByLabelText('Mastered')).toBeChecked();
  });

  it('are reported once if one is unreadable', async () => {
    device = createV1Device(guestFixture);
    device.storage.values.set('guest/progress/1', '{"version":1,"data":[');
    await renderApp(device);
    expect(screen.getByText(/couldn't be read/)).toBeOnTheScreen();
    await pressControl('OK');

    await renderApp(device);

    expect(screen.queryByText(/couldn't be read/)).toBeNull();
  });
});
