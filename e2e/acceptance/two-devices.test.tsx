import { screen } from '@testing-library/react-native';

import { dumpStorage } from '@/e2e/support/account-data';
import {
  signInFromSettings,
  signOutFromSettings,
  toggleMark,
  waitForSync,
} from '@/e2e/support/account-interactions';
import { advanceTime, openTab, pressControl, setOnline } from '@/e2e/support/interactions';
import { setUpRealServer } from '@/e2e/support/real-server';
import { renderApp } from '@/e2e/support/render-app';
import { listLearnerRows } from '@/e2e/support/stored-rows';
import {
  accessStoredData,
  createGuestDevice,
  createSignedInDevice,
  createTestDevice,
  seedProgress,
  syncDevice,
  type TestDevice,
} from '@/e2e/support/test-device';
import { getTestWord, GRE_STUDY_ORDER } from '@/e2e/support/test-words';
import { MILLISECONDS_PER_DAY } from '@/shared/time/local-date';
import { GUEST_OWNER_ID } from '@/stores/learner-stores';

const server = setUpRealServer();
let phone: TestDevice;
let tablet: TestDevice;

beforeEach(async () => {
  phone = await createSignedInDevice({ server });
  tablet = await createSignedInDevice({ server });
});

describe('acceptance check 11: a mark appears on a second device', () => {
  it('shows a word mastered on device A after sign-in on device B', async () => {
    await toggleMark(phone, 'abate', 'Mastered');

    await renderApp(createTestDevice({ server }));
    await pressControl('Continue with Google');

    await openTab('Words');
    expect(screen.getByLabelText('abate, verb, mastered')).toBeOnTheScreen();
  });
});

describe('acceptance check 12, across two devices: Reset mastered syncs', () => {
  it('clears mastered and keeps the favorite on the other device', async () => {
    await seedProgress(tablet, [getTestWord('abate')], { mastered: true, favorite: true });
    await syncDevice(tablet);
    await renderApp(phone, '/settings');

    await pressControl('Reset mastered');
    await pressControl('Reset');
    await waitForSync();

    await renderApp(tablet);
    expect(screen.getByLabelText('Mastered: 0')).toBeOnTheScreen();
    await openTab('Words');
    expect(screen.getByLabelText('abate, verb, favorite')).toBeOnTheScreen();
  });
});

describe('a tablet offline for a month favorites a word that the phone has mastered', () => {
  it('shows both marks on both devices', async () => {
    tablet.network.setState({ isOnline: false });
    await toggleMark(phone, 'abate', 'Mastered');
    jest.setSystemTime(Date.now() + 30 * MILLISECONDS_PER_DAY);
    await toggleMark(tablet, 'abate', 'Favorite');

    await setOnline(tablet, true);

    for (const device of [phone, tablet]) {
      await renderApp(device, '/words');
      expect(screen.getByLabelText('abate, verb, favorite, mastered')).toBeOnTheScreen();
    }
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
    await renderApp(guest);
    await signInFromSettings();
  });

  it('has 1,100 mastered words on both devices', async () => {
    for (const device of [guest, phone]) {
      await renderApp(device);
      expect(screen.getByLabelText('Mastered: 1,100')).toBeOnTheScreen();
    }
  });

  it("keeps the account's settings, and takes the guest's only where the account has none", () => {
    expect(screen.getByLabelText('Dark')).toBeChecked();
    expect(screen.getByLabelText('Voice 2')).toBeChecked();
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
  beforeEach(async () => {
    const getCurrentTime = (): number => Date.now() + errorDays * MILLISECONDS_PER_DAY;
    tablet = await createSignedInDevice({ server, getCurrentTime });
  });

  it('loses to a later change on the other device', async () => {
    await toggleMark(tablet, 'abate', 'Favorite');
    await toggleMark(phone, 'abate', 'Favorite');

    await renderApp(tablet, '/word/abate');

    expect(screen.getByLabelText('Favorite')).not.toBeChecked();
  });

  it('wins with its own later change', async () => {
    await toggleMark(phone, 'abate', 'Favorite');
    await toggleMark(tablet, 'abate', 'Favorite');

    await renderApp(phone, '/word/abate');

    expect(screen.getByLabelText('Favorite')).not.toBeChecked();
  });
});

describe('a mark made while an earlier change to the word is uploading', () => {
  it('is uploaded too', async () => {
    let resumeUpload = (): void => undefined;
    const uploadResumption = new Promise<void>((resolve) => (resumeUpload = resolve));
    phone.server = async (request) => {
      if (request.method === 'put') await uploadResumption;
      return server(request);
    };
    await toggleMark(phone, 'abate', 'Favorite');

    await pressControl('Mastered');
    resumeUpload();
    await advanceTime(0);
    await waitForSync();

    await renderApp(tablet, '/words');
    expect(screen.getByLabelText('abate, verb, favorite, mastered')).toBeOnTheScreen();
  });
});

describe('signing out with unsent changes, then signing in as someone else', () => {
  beforeEach(async () => {
    await seedProgress(phone, [getTestWord('abate')], { mastered: true });
    phone.network.setState({ isOnline: false });
    await renderApp(phone);
    await signOutFromSettings();
    await setOnline(phone, true);
  });

  it('shows nothing of the account to the guest', async () => {
    await openTab('Home');

    expect(screen.getByLabelText('Mastered: 0')).toBeOnTheScreen();
  });

  it('transfers nothing to the second account', async () => {
    await signInFromSettings('Apple');
    expect(screen.getByText('ben@example.com')).toBeOnTheScreen();

    await openTab('Home');

    expect(screen.getByLabelText('Mastered: 0')).toBeOnTheScreen();
  });

  it("uploads the changes at the first account's next sign-in", async () => {
    await signInFromSettings('Apple');
    await signOutFromSettings();

    await signInFromSettings('Google');
    await waitForSync();

    await renderApp(tablet);
    expect(screen.getByLabelText('Mastered: 1')).toBeOnTheScreen();
  });
});

describe('Delete account', () => {
  let userId: string;

  beforeEach(async () => {
    userId = await accessStoredData(phone, ({ ownerId }) => ownerId);
    await seedProgress(tablet, [getTestWord('abate')], { mastered: true });
    await seedProgress(phone, [getTestWord('laconic')], { mastered: true });
    await renderApp(phone, '/settings');
    await pressControl('Delete account');
    await pressControl('Delete for good');
  });

  it('leaves nothing of the account on the device', async () => {
    expect(await dumpStorage(phone)).not.toContain(userId);
  });

  it('leaves nothing of the account on the other device once it connects', async () => {
    await renderApp(tablet);

    expect(await dumpStorage(tablet)).not.toContain(userId);
  });

  it('returns the other device to sign-in, from which it cannot bring the data back', async () => {
    await renderApp(tablet);
    expect(screen.getByText('This account was deleted')).toBeOnTheScreen();

    await pressControl('Continue with Google');

    expect(screen.getByLabelText('Mastered: 0')).toBeOnTheScreen();
  });
});
