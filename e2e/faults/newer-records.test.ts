import { createSecondDevice, listStoredMarks, loadAccount } from '@/e2e/support/account-data';
import { syncAllDevices } from '@/e2e/support/device-sync';
import { changeWord, runAfterLaunch } from '@/e2e/support/study-data';
import { createSignedInDevice, syncDevice, type TestDevice } from '@/e2e/support/test-device';
import type { Settings } from '@/shared/settings/settings';
import type { PullResponse } from '@/shared/sync/sync-protocol';

/** The phone has the older app. */
let phone: TestDevice;
let tablet: TestDevice;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await createSignedInDevice();
  tablet = await createSecondDevice(phone);
});

/** Replaces fields of every page that the phone pulls, until its app is updated. */
function alterPulledPages(getChanges: (page: PullResponse) => object): void {
  phone.server = async (request) => {
    const response = await tablet.server(request);
    if (request.method !== 'get') return response;
    const page = response.data as PullResponse;
    return { ...response, data: { ...page, ...getChanges(page) } };
  };
}

function updatePhoneApp(): void {
  phone.server = tablet.server;
  phone.config = { ...phone.config, appVersion: '99.0.0' };
}

describe('a pulled record of an unknown shape', () => {
  beforeEach(async () => {
    alterPulledPages(({ progress }) => ({
      progress: progress.map((record) =>
        record.wordId === 'abate' ? { ...record, mastered: { level: 3 } } : record,
      ),
    }));
    await changeWord(tablet, 'abate', { mastered: true });
    await changeWord(tablet, 'candor', { mastered: true });
    await syncAllDevices(tablet, phone);
  });

  it('does not keep the rest of its page from being stored', async () => {
    expect(await listStoredMarks(phone)).toEqual(['candor.mastered']);
  });

  it('holds back only the change to that record', async () => {
    await changeWord(phone, 'abate', { favorite: true });
    await changeWord(phone, 'laconic', { favorite: true });

    await syncAllDevices(phone, tablet);

    expect(await listStoredMarks(tablet)).toEqual([
      'abate.mastered',
      'candor.mastered',
      'laconic.favorite',
    ]);
    expect((await loadAccount(phone)).sync.getState()).toMatchObject({
      unsentCount: 1,
      heldCount: 1,
      needsAppUpdate: true,
    });
  });

  it('is pulled again after an app update', async () => {
    updatePhoneApp();

    await syncDevice(phone);

    expect(await listStoredMarks(phone)).toEqual(['abate.mastered', 'candor.mastered']);
  });

  it('gets the held change after an app update', async () => {
    await changeWord(phone, 'abate', { favorite: true });
    await syncDevice(phone);
    updatePhoneApp();

    await syncAllDevices(phone, tablet);

    expect(await listStoredMarks(tablet)).toEqual([
      'abate.favorite',
      'abate.mastered',
      'candor.mastered',
    ]);
  });
});

it('stops asking for an update after one, although the unreadable record had no known ID', async () => {
  alterPulledPages(() => ({ progress: [{ key: 'abate' }] }));
  await syncDevice(phone);
  updatePhoneApp();

  await syncDevice(phone);

  expect((await loadAccount(phone)).sync.getState().needsAppUpdate).toBe(false);
});

it('ignores a collection that it does not know', async () => {
  alterPulledPages(() => ({ mnemonics: [{ id: 1 }] }));
  await changeWord(phone, 'abate', { favorite: true });

  await syncAllDevices(phone, tablet);

  expect(await listStoredMarks(tablet)).toEqual(['abate.favorite']);
});

it('holds back a change to settings that it cannot read, until an app update', async () => {
  const readTabletSettings = (): Promise<Settings> =>
    runAfterLaunch(tablet, ({ settings }) => settings.getState());
  alterPulledPages(() => ({ settings: { theme: 'sepia' } }));
  await runAfterLaunch(phone, ({ settings }) => settings.changeSettings({ dailyMinutes: 5 }));
  await syncAllDevices(phone, tablet);
  expect(await readTabletSettings()).toMatchObject({ dailyMinutes: 15 });
  updatePhoneApp();

  await syncAllDevices(phone, tablet);

  expect(await readTabletSettings()).toMatchObject({ dailyMinutes: 5 });
});
