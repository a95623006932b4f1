import { screen } from '@testing-library/react-native';

import { createFakeSecureStorage } from '@/dev/fakes/fake-secure-storage';
import { createMemoryStorage, type MemoryStorage } from '@/dev/fakes/memory-storage';
import { listStoredMarks, requireAccount } from '@/e2e/support/account-data';
import { renderApp } from '@/e2e/support/render-app';
import { createTestDevice, type TestDevice } from '@/e2e/support/test-device';
import { loadSnapshot } from '@/services/widgets/stored-snapshots';
import { loadAppRuntime, type AppRuntime } from '@/stores/app-runtime';
import type { LearnerStores } from '@/stores/learner-stores';

import { ACCOUNT_RECORDS, SESSION, USER_ID } from './v1/account-records';
import guestFixture from './v1/guest-device.json';
import signedInFixture from './v1/signed-in-device.json';

const COLLECTION_NAMES = Object.keys(ACCOUNT_RECORDS) as (keyof typeof ACCOUNT_RECORDS)[];

function createFixtureStorage(values: object): MemoryStorage {
  return createMemoryStorage(
    Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]),
  );
}

/** The device is offline, so that no server can supply what it fails to read. */
function createFixtureDevice(fixture: { storage: object; keychain: object }): TestDevice {
  const device = createTestDevice({
    storage: createFixtureStorage(fixture.storage),
    secureStorage: createFakeSecureStorage(createFixtureStorage(fixture.keychain)),
  });
  device.network.setState({ isOnline: false });
  return device;
}

describe('a signed-in device of release 1.0.0', () => {
  let runtime: AppRuntime;
  let learner: LearnerStores;

  beforeEach(async () => {
    runtime = await loadAppRuntime(createFixtureDevice(signedInFixture));
    learner = runtime.session.getState().learner;
  });

  it('has no unreadable value', () => {
    expect(runtime.database.status.getState().unreadableKeys).toEqual([]);
  });

  it('is still signed in', () => {
    expect(requireAccount(runtime).session).toMatchObject(SESSION);
  });

  it.each(COLLECTION_NAMES)('has every field of its %s', (name) => {
    expect(learner.collections[name].getState().listRecords()).toMatchObject(ACCOUNT_RECORDS[name]);
  });

  it('still has its unsent change queued', () => {
    expect(learner.collections.progress.listUnsentRecords()).toMatchObject([{ wordId: 'candor' }]);
  });

  it('has its sync cursor and clock offset', () => {
    expect(learner.syncState.getState()).toMatchObject(
      signedInFixture.storage[`${USER_ID}/syncState/0`].data,
    );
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

  it('shows a mark on screen', async () => {
    await renderApp(createFixtureDevice(signedInFixture), '/word/abate');

    expect(screen.getByLabelText('Mastered')).toBeChecked();
  });
});

describe("a guest's device of release 1.0.0", () => {
  it('has its mark', async () => {
    expect(await listStoredMarks(createFixtureDevice(guestFixture))).toEqual(['candor.favorite']);
  });
});
