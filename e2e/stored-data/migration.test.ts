import { mapValues } from 'es-toolkit/object/mapValues';

import {
  dumpStorage,
  listStoredMarks,
  listStoredPrompts,
  seedHistory,
} from '@/e2e/support/account-data';
import { fillDiskAtEveryCommit, killAtEveryOperation, listOutcomes } from '@/e2e/support/app-kill';
import { readSyncedData, syncAllDevices } from '@/e2e/support/device-sync';
import { listLearnerRows } from '@/e2e/support/stored-rows';
import {
  answerWord,
  changeWord,
  readProgress,
  readReviewState,
  runAfterLaunch,
} from '@/e2e/support/study-data';
import { accessStoredData, type TestDevice } from '@/e2e/support/test-device';
import { createProgress } from '@/e2e/support/test-records';
import { connectToNewAccount, createUnsentShard, createV1Device } from '@/e2e/support/v1-device';
import { toTimestamp } from '@/shared/time/timestamp';
import { loadAppRuntime } from '@/stores/app-runtime';

import { USER_ID } from './v1/account-records';
import guestFixture from './v1/guest-device.json';
import signedInFixture from './v1/signed-in-device.json';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 8, 12) }));

/** Launches the app, and returns everything that it has stored. */
async function readAllData(device: TestDevice): Promise<object> {
  const learnerData = await accessStoredData(device, (learner) => ({
    collections: mapValues(learner.collections, (store) => ({
      records: store.getState().records.listValues(),
      unsentRecords: store.getState().unsentRecords.listValues(),
    })),
    syncState: learner.syncState.getState(),
    decks: [learner.flashcards.getState(), learner.searchFlashcards.getState()],
  }));
  const { installation, session } = await loadAppRuntime(device);
  return {
    ...learnerData,
    installation: installation.getState(),
    session: session.getState().account?.session,
    storageKeys: await device.storage.getAllKeys(),
  };
}

describe.each([
  ['a signed-in device', signedInFixture],
  ["a guest's device", guestFixture],
])('the migration of %s', (_name, fixture) => {
  const createDevice = (): TestDevice => createV1Device(fixture);

  it.each([
    ['the app is killed', killAtEveryOperation],
    ['the disk is full', fillDiskAtEveryCommit],
  ])('has the same result if %s at any point', async (_description, injectFault) => {
    const expectedData = await readAllData(createDevice());

    const devices = await injectFault({ createDevice, runActions: () => undefined });

    expect(devices.length).toBeGreaterThan(3);
    expect(await listOutcomes(devices, readAllData)).toEqual([expectedData]);
  });

  it('opens the app although the imported shards cannot be removed', async () => {
    const device = createDevice();
    jest.spyOn(device.storage, 'removeItem').mockRejectedValue(new Error('disk is full'));

    expect(await listStoredMarks(device)).toContain('candor.favorite');
  });
});

describe("a guest's mark from release 1.0.0", () => {
  it('uploads at sign-in', async () => {
    const device = createV1Device(guestFixture);
    device.network.setState({ isOnline: true });

    expect(await readSyncedData(device, listStoredMarks)).toEqual(['candor.favorite']);
  });

  it('is not imported twice from a shard that could not be removed', async () => {
    const device = createV1Device(guestFixture);
    device.network.setState({ isOnline: true });
    jest.spyOn(device.storage, 'removeItem').mockRejectedValue(new Error('disk is full'));
    await readSyncedData(device, listStoredMarks);

    await changeWord(device, 'candor', { favorite: false });

    expect(await readSyncedData(device, listStoredMarks)).toEqual([]);
  });
});

describe('a signed-in device after the migration', () => {
  let device: TestDevice;
  let tablet: TestDevice;

  beforeEach(async () => {
    device = createV1Device(signedInFixture);
    tablet = await connectToNewAccount(device);
  });

  it('uploads its unsent change and no other', async () => {
    await syncAllDevices(device, tablet);

    expect(await listStoredMarks(tablet)).toEqual(['candor.favorite']);
  });

  it('pulls the reviews that its released cursor had passed', async () => {
    await answerWord(tablet, 'laconic', 'miss');

    await syncAllDevices(tablet, device);

    expect(await readReviewState(device, 'laconic')).toMatchObject({ missCount: 1 });
  });

  it("joins an unsent note with another device's", async () => {
    const shard = createUnsentShard([createProgress('laconic', { note: 'From Laconia' })]);
    device.storage.values.set(`${USER_ID}/progress/1`, shard);
    await changeWord(tablet, 'laconic', { note: 'Few words' });

    await syncAllDevices(tablet, device);

    expect(await readProgress(tablet, 'laconic')).toMatchObject({
      note: 'Few words\n\nFrom Laconia',
    });
  });

  it('sends an unsent Clear history', async () => {
    await seedHistory(tablet, ['A private question']);
    jest.advanceTimersByTime(60_000);
    const shard = createUnsentShard([toTimestamp(Date.now())]);
    device.storage.values.set(`${USER_ID}/historyClearedAt/0`, shard);

    await syncAllDevices(device, tablet);

    expect(await listStoredPrompts(tablet)).toEqual([]);
  });

  it('completes a Clear history that a kill had interrupted', async () => {
    const shard = createUnsentShard([toTimestamp(Date.now())]);
    device.storage.values.set(`${USER_ID}/historyClearedAt/0`, shard);

    await loadAppRuntime(device);

    expect(await dumpStorage(device)).not.toContain('Define abate');
  });

  it('keeps a released due date through a sync and an undone answer', async () => {
    await runAfterLaunch(device, ({ recordReview }) => {
      const undoAnswer = recordReview('abate', true, 'plan');
      undoAnswer();
    });
    expect(await readReviewState(device, 'abate')).toMatchObject({ dueDate: '2027-01-08' });

    await changeWord(device, 'abate', { favorite: false });
    await syncAllDevices(device, tablet);

    expect(await readReviewState(device, 'abate')).toMatchObject({ dueDate: '2027-01-08' });
    expect(await readReviewState(tablet, 'abate')).toMatchObject({ dueDate: '2027-01-08' });
  });

  it('schedules the next answer from the released state', async () => {
    await answerWord(device, 'abate', 'recall');

    const state = await readReviewState(device, 'abate');
    expect(state).toMatchObject({ lastReviewDate: '2027-01-08', missCount: 1 });
    expect(state?.stability).toBeGreaterThan(3.2);
  });
});

it('keeps only the unsent records of an account that signed out in release 1.0.0', async () => {
  const device = createV1Device({ ...signedInFixture, keychain: {} });

  await (await loadAppRuntime(device)).database.flushWrites();

  expect(await listLearnerRows(device)).toEqual([
    { ownerId: USER_ID, collection: 'progress', id: 'candor' },
  ]);
});
