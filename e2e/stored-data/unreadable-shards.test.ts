import {
  dumpStorage,
  listStoredMarks,
  listStoredPrompts,
  loadAccount,
  seedHistory,
} from '@/e2e/support/account-data';
import { killAtEveryOperation, listOutcomes } from '@/e2e/support/app-kill';
import { syncAllDevices } from '@/e2e/support/device-sync';
import {
  answerWord,
  changeWord,
  readProgress,
  readReviewState,
  runAfterLaunch,
} from '@/e2e/support/study-data';
import type { TestDevice } from '@/e2e/support/test-device';
import { createProgress } from '@/e2e/support/test-records';
import { connectToNewAccount, createUnsentShard, createV1Device } from '@/e2e/support/v1-device';
import { loadAppRuntime } from '@/stores/app-runtime';
import { getUnsentSingleton } from '@/stores/persistence/synced-collections';

import { SESSION, USER_ID } from './v1/account-records';
import guestFixture from './v1/guest-device.json';
import signedInFixture from './v1/signed-in-device.json';

const INTACT_SHARD = createUnsentShard([
  createProgress('laconic', {
    bookmarked: true,
    note: 'From Laconia',
    review: {
      stability: 3,
      difficulty: 5,
      lastReviewDate: '2027-01-05',
      dueDate: '2027-01-08',
      missCount: 2,
    },
  }),
]);
const TRUNCATED_SHARD = INTACT_SHARD.slice(0, -1);

let device: TestDevice;

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 8, 12) }));

describe("a guest's unreadable shard", () => {
  const SHARD_KEY = 'guest/progress/1';

  beforeEach(() => {
    device = createV1Device(guestFixture);
    device.storage.values.set(SHARD_KEY, TRUNCATED_SHARD);
  });

  it.each([
    ['truncated JSON', TRUNCATED_SHARD],
    ['a value that fails validation', '{"version":1,"data":[{"record":7}]}'],
    ['an unknown format version', '{"version":99,"data":[]}'],
  ])('with %s stays as it is, and the other shards are imported', async (_description, text) => {
    device.storage.values.set(SHARD_KEY, text);

    await changeWord(device, 'laconic', { favorite: true });

    expect(device.storage.values.get(SHARD_KEY)).toBe(text);
    expect((await loadAppRuntime(device)).unreadableShardKeys).toEqual([SHARD_KEY]);
    expect(await listStoredMarks(device)).toEqual(['candor.favorite', 'laconic.favorite']);
  });

  it('merges with later marks once it is readable', async () => {
    await changeWord(device, 'laconic', { favorite: true });

    device.storage.values.set(SHARD_KEY, INTACT_SHARD);

    expect(await readProgress(device, 'laconic')).toMatchObject({
      favorite: true,
      bookmarked: true,
    });
    expect(device.storage.values.has(SHARD_KEY)).toBe(false);
  });

  it('joins its note with a later one once it is readable', async () => {
    await changeWord(device, 'laconic', { note: 'Few words' });

    device.storage.values.set(SHARD_KEY, INTACT_SHARD);

    expect(await readProgress(device, 'laconic')).toMatchObject({
      note: 'From Laconia\n\nFew words',
    });
  });

  it('gives later answers their starting state once it is readable', async () => {
    await answerWord(device, 'laconic', 'miss');

    device.storage.values.set(SHARD_KEY, INTACT_SHARD);

    expect(await readReviewState(device, 'laconic')).toMatchObject({ missCount: 3 });
  });
});

describe("an account's unreadable progress shard", () => {
  const SHARD_KEY = `${USER_ID}/progress/0`;
  let tablet: TestDevice;

  beforeEach(async () => {
    device = createV1Device(signedInFixture);
    device.storage.values.set(SHARD_KEY, TRUNCATED_SHARD);
    tablet = await connectToNewAccount(device);
    await changeWord(tablet, 'laconic', { mastered: true, note: 'Few words' });
  });

  it('is restored from the server, and merges with a mark made before that', async () => {
    await changeWord(device, 'laconic', { favorite: true });

    await syncAllDevices(tablet, device);

    expect(await listStoredMarks(device)).toEqual(['laconic.favorite', 'laconic.mastered']);
    expect(await listStoredMarks(tablet)).toEqual(['laconic.favorite', 'laconic.mastered']);
  });

  it('uploads its unsent mark and note once it is readable', async () => {
    await syncAllDevices(tablet, device);
    device.storage.values.set(SHARD_KEY, INTACT_SHARD);

    await syncAllDevices(device, tablet);

    expect(await readProgress(tablet, 'laconic')).toMatchObject({
      bookmarked: true,
      mastered: true,
      note: 'Few words\n\nFrom Laconia',
    });
  });

  it('stays after sign-out, because it can hold unsent changes', async () => {
    await (await loadAppRuntime(device)).session.signOut();

    expect(device.storage.values.get(SHARD_KEY)).toBe(TRUNCATED_SHARD);
  });

  it('is removed by Delete account', async () => {
    await (await loadAppRuntime(device)).session.deleteAccount();

    expect(await device.storage.getAllKeys()).toEqual([]);
  });
});

describe('an unreadable history shard', () => {
  function createDevice(): TestDevice {
    const newDevice = createV1Device(signedInFixture);
    newDevice.storage.values.set(`${USER_ID}/aiQueries/0`, '{"prompt":"A private question');
    return newDevice;
  }

  it('is restored from the server', async () => {
    device = createDevice();
    const tablet = await connectToNewAccount(device);
    await seedHistory(tablet, ['A private question']);

    await syncAllDevices(device);

    expect(await listStoredPrompts(device)).toEqual(['A private question']);
  });

  it('leaves no text after Clear history, even if the app is killed', async () => {
    const devices = await killAtEveryOperation({
      createDevice,
      runActions: ({ session }) => session.getState().learner.history.clearHistory(),
    });

    const outcomes = await listOutcomes(devices, async (killedDevice) => ({
      isCleared: await runAfterLaunch(killedDevice, ({ collections }) =>
        Boolean(getUnsentSingleton(collections.historyClearedAt)),
      ),
      hasText: (await dumpStorage(killedDevice)).includes('A private question'),
    }));

    expect(outcomes.filter(({ isCleared }) => isCleared)).toEqual([
      { isCleared: true, hasText: false },
    ]);
  });
});

describe('an unreadable installation shard', () => {
  it('does not sign the learner out', async () => {
    device = createV1Device(signedInFixture);
    device.storage.values.set('installation/0', '{');

    expect((await loadAccount(device)).session).toEqual(SESSION);
  });
});
