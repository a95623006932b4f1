import {
  createSecondDevice,
  dumpStorage,
  listStoredMarks,
  loadAccount,
} from '@/e2e/support/account-data';
import { signInAndSync, signOutDevice, syncInBackground } from '@/e2e/support/device-sync';
import { setUpRealServer } from '@/e2e/support/real-server';
import { listLearnerRows } from '@/e2e/support/stored-rows';
import { advanceDays, changeWord, runAfterLaunch } from '@/e2e/support/study-data';
import {
  accessStoredData,
  createGuestDevice,
  createSignedInDevice,
  seedProgress,
  syncDevice,
  type TestDevice,
} from '@/e2e/support/test-device';
import { getTestWord, GRE_STUDY_ORDER } from '@/e2e/support/test-words';
import { MILLISECONDS_PER_DAY } from '@/shared/time/local-date';
import { loadAppRuntime } from '@/stores/app-runtime';
import { GUEST_OWNER_ID } from '@/stores/learner-stores';

const server = setUpRealServer();
let phone: TestDevice;
let tablet: TestDevice;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await createSignedInDevice({ server });
  tablet = await createSecondDevice(phone);
});

describe('a tablet offline for a month favorites a word that the phone has mastered', () => {
  it('leaves both marks on both devices', async () => {
    await changeWord(phone, 'abate', { mastered: true });
    await syncDevice(phone);
    advanceDays(30);
    await changeWord(tablet, 'abate', { favorite: true });

    await syncDevice(tablet);
    await syncDevice(phone);

    for (const device of [phone, tablet])
      expect(await listStoredMarks(device)).toEqual(['abate.favorite', 'abate.mastered']);
  });
});

describe('a guest resets mastered, masters 200 words and signs in to an account with 900 others', () => {
  let guest: TestDevice;

  beforeEach(async () => {
    await seedProgress(phone, GRE_STUDY_ORDER.slice(0, 900), { mastered: true });
    await accessStoredData(phone, ({ settings }) => settings.changeSettings({ theme: 'dark' }));
    await syncDevice(phone);
    guest = await createGuestDevice({ server });
    await accessStoredData(guest, ({ progress, settings }) => {
      progress.resetField('mastered');
      settings.changeSettings({ theme: 'light', voice: 2 });
    });
    await seedProgress(guest, GRE_STUDY_ORDER.slice(900, 1100), { mastered: true });
    await signInAndSync(guest);
  });

  it('has 1,100 mastered words on both devices', async () => {
    await syncDevice(phone);

    const expectedMarks = GRE_STUDY_ORDER.slice(0, 1100)
      .map(({ id }) => `${id}.mastered`)
      .sort();
    for (const device of [guest, phone])
      expect(await listStoredMarks(device)).toEqual(expectedMarks);
  });

  it("keeps the account's settings, and takes the guest's only where the account has none", async () => {
    expect(await runAfterLaunch(guest, ({ settings }) => settings.getState())).toMatchObject({
      theme: 'dark',
      voice: 2,
    });
  });

  it("empties the guest's storage", async () => {
    const rows = await listLearnerRows(guest);

    expect(rows.filter(({ ownerId }) => ownerId === GUEST_OWNER_ID)).toEqual([]);
  });
});

describe.each([
  ['a year ahead', 365],
  ['a day behind', -1],
])('a clock that has been %s since before the last sync', (_description, errorDays) => {
  /** Pulls, sets the mark and pushes it. */
  async function setFavorite(device: TestDevice, favorite: boolean): Promise<void> {
    await syncDevice(device);
    await seedProgress(device, [getTestWord('abate')], { favorite });
    await syncDevice(device);
  }

  beforeEach(async () => {
    const getCurrentTime = (): number => Date.now() + errorDays * MILLISECONDS_PER_DAY;
    tablet = await createSignedInDevice({ server, getCurrentTime });
  });

  it('loses to a later change on the other device', async () => {
    await setFavorite(tablet, true);
    await setFavorite(phone, false);

    await syncDevice(tablet);

    expect(await listStoredMarks(tablet)).toEqual([]);
  });

  it('wins with its own later change', async () => {
    await setFavorite(phone, true);
    await setFavorite(tablet, false);

    await syncDevice(phone);

    expect(await listStoredMarks(phone)).toEqual([]);
  });
});

describe('signing out with unsent changes, then signing in as someone else', () => {
  beforeEach(async () => {
    await changeWord(phone, 'abate', { mastered: true });
    await signOutDevice(phone);
    await (await loadAppRuntime(phone)).session.signIn('apple');
    await syncDevice(phone);
  });

  it('transfers nothing to the second account', async () => {
    expect((await loadAccount(phone)).session.user.email).toBe('ben@example.com');
    expect(await listStoredMarks(phone)).toEqual([]);
  });

  it("uploads the changes at the first account's next sign-in", async () => {
    await signOutDevice(phone);

    await signInAndSync(phone);

    await syncDevice(tablet);
    expect(await listStoredMarks(tablet)).toEqual(['abate.mastered']);
  });
});

describe('Delete account', () => {
  let userId: string;

  beforeEach(async () => {
    userId = (await loadAccount(phone)).session.user.id;
    await changeWord(tablet, 'abate', { mastered: true });
    await changeWord(phone, 'laconic', { mastered: true });
    await (await loadAppRuntime(phone)).session.deleteAccount();
  });

  it('leaves nothing of the account on the device', async () => {
    expect(await dumpStorage(phone)).not.toContain(userId);
  });

  it('leaves nothing of the account on the other device once it connects', async () => {
    await syncInBackground(tablet);

    expect(await dumpStorage(tablet)).not.toContain(userId);
  });

  it('is not undone by a new sign-in on the other device', async () => {
    await syncInBackground(tablet);

    await signInAndSync(tablet);

    expect(await listStoredMarks(tablet)).toEqual([]);
  });
});
