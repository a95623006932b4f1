import { listStoredMarks, requireAccount } from '@/e2e/support/account-data';
import { createV1Device } from '@/e2e/support/v1-device';
import { loadSnapshot } from '@/services/widgets/stored-snapshots';
import { loadAppRuntime, type AppRuntime } from '@/stores/app-runtime';
import type { LearnerStores } from '@/stores/learner-stores';
import { listRecords, listUnsentRecords } from '@/stores/persistence/record-store';
import { getRecordStore } from '@/stores/persistence/synced-collections';

import { ACCOUNT_RECORDS, SESSION, USER_ID } from './v1/account-records';
import guestFixture from './v1/guest-device.json';
import signedInFixture from './v1/signed-in-device.json';

const COLLECTION_NAMES = Object.keys(ACCOUNT_RECORDS) as (keyof typeof ACCOUNT_RECORDS)[];
/** A setting that release 1.0.0 lacks gets its default. */
const EXPECTED_RECORDS = {
  ...ACCOUNT_RECORDS,
  settings: [
    {
      ...(ACCOUNT_RECORDS.settings[0] as object),
      translationLanguage: null,
      isCardsOnly: false,
      isSoundEnabled: true,
    },
  ],
};

describe('a signed-in device of release 1.0.0', () => {
  let runtime: AppRuntime;
  let learner: LearnerStores;

  beforeEach(async () => {
    runtime = await loadAppRuntime(createV1Device(signedInFixture));
    learner = runtime.session.getState().learner;
  });

  it('has no unreadable value', () => {
    expect(runtime.unreadableShardKeys).toEqual([]);
  });

  it('has no shard left in AsyncStorage', async () => {
    expect(await runtime.services.storage.getAllKeys()).toEqual([`${USER_ID}/queryCache`]);
  });

  it('is still signed in', () => {
    expect(requireAccount(runtime).session).toMatchObject(SESSION);
  });

  it.each(COLLECTION_NAMES)('has every field of its %s', async (name) => {
    const store = getRecordStore(learner.collections, name);

    await store.loadRecords({ type: 'all' });

    expect(listRecords(store)).toHaveLength(ACCOUNT_RECORDS[name].length);
    expect(listRecords(store)).toEqual(expect.arrayContaining(EXPECTED_RECORDS[name]));
  });

  it('still has its unsent change queued', () => {
    expect(listUnsentRecords(learner.collections.progress)).toMatchObject([{ wordId: 'candor' }]);
  });

  it('has its clock offset and the time of its last sync', () => {
    const { serverOffsetMs, lastServerTime, lastSyncedAt } =
      signedInFixture.storage[`${USER_ID}/syncState/0`].data;

    expect(learner.syncState.getState()).toMatchObject({
      serverOffsetMs,
      lastServerTime,
      lastSyncedAt,
    });
  });

  it('shows its plan without waiting for a restore', () => {
    expect(requireAccount(runtime).sync.getState().isRestoring).toBe(false);
  });

  it('has its onboarding and reminder state', () => {
    expect(runtime.installation.getState()).toMatchObject(
      signedInFixture.storage['installation/0'].data,
    );
  });

  it('resumes its deck', () => {
    expect(learner.flashcards.getState()).toMatchObject({
      ...signedInFixture.storage[`${USER_ID}/deck/0`].data,
      cardIndex: 2,
      masteredCount: 1,
    });
  });

  it('resumes its search deck', () => {
    expect(learner.searchFlashcards.getState()).toMatchObject({
      ...signedInFixture.storage[`${USER_ID}/searchDeck/0`].data,
      cardIndex: 1,
    });
  });

  it('knows its upgrades', () => {
    expect(learner.ownership.getState()).toMatchObject({ ai_plus: true, ad_free: false });
  });

  it.each(['WordOfTheDay', 'Study'] as const)('has the snapshot of its %s widget', async (name) => {
    const { services } = runtime;
    const snapshot = signedInFixture.widgets[name];
    jest.spyOn(services.widgets, 'readSnapshotJson').mockResolvedValue(JSON.stringify(snapshot));

    expect(await loadSnapshot(services, name)).toMatchObject(snapshot);
  });
});

describe("a guest's device of release 1.0.0", () => {
  it('has its mark', async () => {
    expect(await listStoredMarks(createV1Device(guestFixture))).toEqual(['candor.favorite']);
  });
});
