import { listStoredMarks, requireAccount } from '@/e2e/support/account-data';
import { signInAndSync, syncAllDevices } from '@/e2e/support/device-sync';
import { interceptRoute, respondWithError } from '@/e2e/support/server-faults';
import {
  advanceDays,
  answerWord,
  changeWord,
  listStoredReviews,
  readProgress,
  readReviewState,
  recallOnSchedule,
  resetReviewSchedule,
} from '@/e2e/support/study-data';
import {
  createGuestDevice,
  createSignedInDevice,
  syncDevice,
  type TestDevice,
} from '@/e2e/support/test-device';
import { replayReviews } from '@/shared/review/scheduler';
import type { Account } from '@/stores/account/account';
import { loadAppRuntime } from '@/stores/app-runtime';

/** A guest uses the phone, and the tablet is signed in. */
let phone: TestDevice;
let tablet: TestDevice;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 7, 12) });
  tablet = await createSignedInDevice();
  phone = await createGuestDevice({ server: tablet.server });
});

async function signInOnPhone(): Promise<void> {
  await syncDevice(tablet);
  await signInAndSync(phone);
  await syncAllDevices(phone, tablet);
}

describe('a guest with weeks of study signs in to an account with an older review and note', () => {
  beforeEach(async () => {
    await answerWord(tablet, 'abate', 'miss');
    await changeWord(tablet, 'abate', { note: 'Like rebate' });
    advanceDays(1);
    await recallOnSchedule(phone, 'abate', 3);
    await changeWord(phone, 'abate', { note: 'A storm abates' });
    await signInOnPhone();
  });

  it('keeps all the reviews', async () => {
    const ratings = (await listStoredReviews(tablet)).map((review) => review.rating);

    expect(ratings).toEqual(['miss', 'recall', 'recall', 'recall']);
  });

  it('schedules the word by all the reviews', async () => {
    const reviews = await listStoredReviews(tablet);
    const expectedState = { ...replayReviews(null, reviews), wordId: 'abate' };

    expect(await readReviewState(phone, 'abate')).toEqual(expectedState);
    expect(await readReviewState(tablet, 'abate')).toEqual(expectedState);
  });

  it('keeps both notes', async () => {
    expect(await readProgress(tablet, 'abate')).toMatchObject({
      note: 'Like rebate\n\nA storm abates',
    });
  });
});

describe('Reset review schedule before a guest signs in', () => {
  it("by the guest drops the guest's earlier reviews and none of the account's", async () => {
    await answerWord(tablet, 'abate', 'recall');
    await answerWord(phone, 'abate', 'miss');
    await resetReviewSchedule(phone);

    await signInOnPhone();

    expect(await readReviewState(phone, 'abate')).toMatchObject({ missCount: 0 });
  });

  it("in the account keeps the guest's earlier reviews", async () => {
    await answerWord(phone, 'abate', 'miss');
    await resetReviewSchedule(tablet);

    await signInOnPhone();

    expect(await readReviewState(tablet, 'abate')).toMatchObject({ missCount: 1 });
  });
});

it("drops the guest's reviews at a Reset review schedule after the sign-in", async () => {
  await answerWord(phone, 'abate', 'miss');
  await signInOnPhone();

  await resetReviewSchedule(tablet);
  await syncAllDevices(tablet, phone);

  expect(await readReviewState(phone, 'abate')).toBeNull();
});

it("leaves the guest's data as it was at a sign-out before the first pull has succeeded", async () => {
  await changeWord(phone, 'abate', { favorite: true });
  interceptRoute(phone, '/sync', respondWithError('service_unavailable'));
  await expect(signInAndSync(phone)).rejects.toMatchObject({ failure: 'server_failed' });

  await (await loadAppRuntime(phone)).session.signOut();

  expect(await listStoredMarks(phone)).toEqual(['abate.favorite']);
});

describe('a disk that fills during the guest merge', () => {
  let account: Account;

  beforeEach(async () => {
    await changeWord(phone, 'abate', { favorite: true, note: 'A storm abates' });
    const runtime = await loadAppRuntime(phone);
    await runtime.session.signIn('google');
    await runtime.database.flushWrites();
    account = requireAccount(runtime);
    // The pulled page is stored, and the merge is not.
    phone.sqlite.remainingCommitCount = 1;
    await expect(account.sync.runSync()).rejects.toThrow('disk is full');
  });

  it('shows the merged data and uploads none of it', async () => {
    await syncDevice(tablet);

    expect(account.learner.progress.getState().getProgress('abate').favorite).toBe(true);
    expect(await listStoredMarks(tablet)).toEqual([]);
  });

  it('does not bring back what the learner changes before there is space', async () => {
    const changes = { favorite: false, note: 'Rewritten' };
    account.learner.progress.changeProgress('abate', changes);
    phone.sqlite.remainingCommitCount = Infinity;

    await account.sync.runSync();
    await syncAllDevices(phone, tablet);

    expect(await readProgress(tablet, 'abate')).toMatchObject(changes);
  });

  it('keeps a note that another device writes before the app is restarted', async () => {
    // The app is killed, so it does not retry.
    jest.clearAllTimers();
    phone.sqlite.remainingCommitCount = Infinity;
    await changeWord(tablet, 'abate', { note: 'Like rebate' });

    await syncAllDevices(tablet, phone);

    expect(await readProgress(tablet, 'abate')).toMatchObject({
      note: 'Like rebate\n\nA storm abates',
    });
  });
});

describe('a keychain that is unreadable for one launch after the guest merge', () => {
  function failNextKeychainRead(): void {
    jest.spyOn(phone.secureStorage, 'getItemAsync').mockRejectedValueOnce(new Error('Locked'));
  }

  beforeEach(async () => {
    await changeWord(phone, 'abate', { favorite: true });
    await signInOnPhone();
  });

  it('adds the marks of that launch, and does not bring back a cleared one', async () => {
    await changeWord(phone, 'abate', { favorite: false });
    failNextKeychainRead();
    await changeWord(phone, 'candor', { bookmarked: true });

    await syncAllDevices(phone, tablet);

    expect(await listStoredMarks(tablet)).toEqual(['candor.bookmarked']);
  });

  it('does not overwrite a note that it has not pulled', async () => {
    await changeWord(tablet, 'abate', { note: 'Like rebate' });
    failNextKeychainRead();
    await changeWord(phone, 'abate', { note: 'A storm abates' });

    await syncAllDevices(tablet, phone);

    expect(await readProgress(tablet, 'abate')).toMatchObject({
      note: 'Like rebate\n\nA storm abates',
    });
  });
});
