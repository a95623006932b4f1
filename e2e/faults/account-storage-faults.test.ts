import {
  createSecondDevice,
  dumpStorage,
  listStoredMarks,
  listStoredPrompts,
  loadAccount,
  seedHistory,
} from '@/e2e/support/account-data';
import {
  accessStoredData,
  createSignedInDevice,
  seedProgress,
  syncDevice,
  type TestDevice,
} from '@/e2e/support/test-device';
import { getTestWord } from '@/e2e/support/test-words';
import { loadAppRuntime } from '@/stores/app-runtime';

const PROMPT = 'A private question';
let device: TestDevice;

beforeEach(async () => {
  jest.useFakeTimers();
  device = await createSignedInDevice();
  await seedProgress(device, [getTestWord('abate')], { mastered: true });
  await seedHistory(device, [PROMPT]);
  // The second sync moves the cursor past the records that the first one pushed.
  await syncDevice(device);
});

/** Removes the last character of the collection's first shard. */
async function corruptShard(collectionName: string): Promise<void> {
  const key = await accessStoredData(device, ({ ownerId }) => `${ownerId}/${collectionName}/0`);
  const value = device.storage.values.get(key);
  if (!value) throw new Error(`No shard has the key ${key}`);
  device.storage.values.set(key, value.slice(0, -1));
}

describe("a signed-in learner's full disk", () => {
  beforeEach(async () => {
    const { learner, sync } = await loadAccount(device);
    device.sqlite.remainingCommitCount = 0;
    learner.progress.changeProgress('candor', { favorite: true });
    await sync.runSync();
    // This pull returns the mark, and must not move the stored cursor past it.
    await sync.runSync();
  });

  it('does not prevent the upload of a mark', async () => {
    const tablet = await createSecondDevice(device);

    expect(await listStoredMarks(tablet)).toEqual(['abate.mastered', 'candor.favorite']);
  });

  it('gets the unsaved mark from the server after a restart', async () => {
    device.sqlite.remainingCommitCount = Infinity;
    expect(await listStoredMarks(device)).toEqual(['abate.mastered']);

    await syncDevice(device);

    expect(await listStoredMarks(device)).toEqual(['abate.mastered', 'candor.favorite']);
  });
});

describe("a signed-in learner's corrupt progress shard", () => {
  beforeEach(() => corruptShard('progress'));

  it('is restored from the server', async () => {
    expect(await listStoredMarks(device)).toEqual([]);

    await syncDevice(device);

    expect(await listStoredMarks(device)).toEqual(['abate.mastered']);
  });

  it('merges with a mark made before it is restored', async () => {
    await seedProgress(device, [getTestWord('abate')], { favorite: true });

    await syncDevice(device);

    const tablet = await createSecondDevice(device);
    expect(await listStoredMarks(tablet)).toEqual(['abate.favorite', 'abate.mastered']);
  });
});

describe('a keychain that is unreadable at one launch', () => {
  it('loses no history', async () => {
    jest.spyOn(device.secureStorage, 'getItemAsync').mockRejectedValueOnce(new Error('Locked'));
    expect(await listStoredPrompts(device)).toEqual([]);

    await syncDevice(device);

    expect(await listStoredPrompts(device)).toEqual([PROMPT]);
  });
});

describe('a corrupt history shard', () => {
  beforeEach(() => corruptShard('aiQueries'));

  it('is restored from the server', async () => {
    await syncDevice(device);

    expect(await listStoredPrompts(device)).toEqual([PROMPT]);
  });

  it('is restored again if its key is reused and then corrupted', async () => {
    await syncDevice(device);
    const { session } = await loadAppRuntime(device);
    await session.signOut();
    await session.signIn('google');
    await corruptShard('aiQueries');

    await syncDevice(device);

    expect(await listStoredPrompts(device)).toEqual([PROMPT]);
  });

  it('is deleted by Clear history, without a sync', async () => {
    await accessStoredData(device, ({ history }) => history.clearHistory());

    expect(await dumpStorage(device)).not.toContain(PROMPT);
  });

  it('is deleted by Clear history on another device', async () => {
    const tablet = await createSecondDevice(device);
    await accessStoredData(tablet, ({ history }) => history.clearHistory());
    await syncDevice(tablet);

    await syncDevice(device);

    expect(await dumpStorage(device)).not.toContain(PROMPT);
  });

  it('is deleted at the next launch if the app is killed during Clear history', async () => {
    await syncDevice(device);
    const { learner, database } = await loadAccount(device);
    device.sqlite.remainingCommitCount = 1;
    learner.history.clearHistory();
    await database.tryFlushWrites();
    device.sqlite.remainingCommitCount = Infinity;

    await (await loadAccount(device)).database.flushWrites();

    expect(await dumpStorage(device)).not.toContain(PROMPT);
  });
});
