import { createSecondDevice } from '@/e2e/support/account-data';
import { syncAllDevices } from '@/e2e/support/device-sync';
import { interceptRoute } from '@/e2e/support/server-faults';
import {
  answerWord,
  changeWord,
  listStoredReviews,
  readIntervalDays,
  readProgress,
  readReviewState,
  recallOnSchedule,
  resetReviewSchedule,
  runAfterLaunch,
} from '@/e2e/support/study-data';
import { createSignedInDevice, syncDevice, type TestDevice } from '@/e2e/support/test-device';

let phone: TestDevice;
let tablet: TestDevice;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 7, 12) });
  phone = await createSignedInDevice();
  tablet = await createSecondDevice(phone);
});

describe('a word reviewed four times on a phone and then once on an unsynced tablet', () => {
  beforeEach(async () => {
    // Four recalls would reach the maximum interval, which a fifth review cannot extend.
    await answerWord(phone, 'abate', 'miss');
    await recallOnSchedule(phone, 'abate', 3);
    await answerWord(tablet, 'abate', 'recall');
  });

  it('has five reviews on both devices', async () => {
    await syncAllDevices(phone, tablet);

    expect(await listStoredReviews(phone)).toHaveLength(5);
    expect(await listStoredReviews(tablet)).toEqual(await listStoredReviews(phone));
  });

  it('has a longer interval on both devices than after the fourth review', async () => {
    const previousIntervalDays = await readIntervalDays(phone, 'abate');

    await syncAllDevices(phone, tablet);

    expect(await readIntervalDays(phone, 'abate')).toBeGreaterThan(previousIntervalDays);
    expect(await readReviewState(tablet, 'abate')).toEqual(await readReviewState(phone, 'abate'));
  });
});

describe('a word missed on a phone and recalled a minute later on a tablet', () => {
  beforeEach(async () => {
    await recallOnSchedule(phone, 'abate', 2);
    await syncAllDevices(phone, tablet);
    await answerWord(phone, 'abate', 'miss');
  });

  it('has the miss and a short interval on both devices', async () => {
    await answerWord(tablet, 'abate', 'recall');

    await syncAllDevices(phone, tablet);

    expect(await readReviewState(tablet, 'abate')).toMatchObject({ missCount: 1 });
    expect(await readIntervalDays(tablet, 'abate')).toBeLessThan(7);
    expect(await readReviewState(phone, 'abate')).toEqual(await readReviewState(tablet, 'abate'));
  });

  it.each([
    ['phone', () => syncAllDevices(phone, tablet)],
    ['tablet', () => syncAllDevices(tablet, phone)],
  ])('is not mastered by that recall if the %s syncs first', async (_name, syncBothDevices) => {
    await answerWord(tablet, 'abate', 'recall');
    expect(await readProgress(tablet, 'abate')).toMatchObject({ mastered: true });

    await syncBothDevices();

    expect(await readProgress(tablet, 'abate')).toMatchObject({ mastered: false });
    expect(await readProgress(phone, 'abate')).toMatchObject({ mastered: false });
  });

  it.each([0, 3_600_000])(
    'stays mastered if that was a swipe, with the clock %d ms ahead',
    async (errorMs) => {
      tablet.getCurrentTime = () => Date.now() + errorMs;
      jest.advanceTimersByTime(60_000);
      await runAfterLaunch(tablet, ({ recordReview }) => recordReview('abate', true, 'flashcards'));

      await syncAllDevices(phone, tablet);

      expect(await readProgress(tablet, 'abate')).toMatchObject({ mastered: true });
    },
  );
});

describe('notes on one word', () => {
  it('are both kept if two offline devices wrote them', async () => {
    await changeWord(phone, 'abate', { note: 'Like rebate' });
    await changeWord(tablet, 'abate', { note: 'A storm abates' });

    await syncAllDevices(phone, tablet);

    const expected = { note: 'Like rebate\n\nA storm abates' };
    expect(await readProgress(phone, 'abate')).toMatchObject(expected);
    expect(await readProgress(tablet, 'abate')).toMatchObject(expected);
  });

  it("are both kept if one arrives between the other device's pull and push", async () => {
    await changeWord(phone, 'abate', { note: 'Like rebate' });
    await changeWord(tablet, 'abate', { note: 'A storm abates' });
    tablet.server = async (request) => {
      if (request.method === 'put') await syncDevice(phone);
      return phone.server(request);
    };

    await syncAllDevices(tablet, phone);

    const expected = { note: 'Like rebate\n\nA storm abates' };
    expect(await readProgress(phone, 'abate')).toMatchObject(expected);
    expect(await readProgress(tablet, 'abate')).toMatchObject(expected);
  });

  it('are both kept if a device types on after an upload whose reply was lost', async () => {
    await changeWord(phone, 'abate', { note: 'Like' });
    await changeWord(tablet, 'abate', { note: '' });
    await changeWord(phone, 'abate', { note: 'Like rebate' });
    const restoreRoute = interceptRoute(tablet, '/sync', async (request) => {
      const response = await phone.server(request);
      if (request.method === 'put') throw new Error('Network Error');
      return response;
    });
    await expect(syncDevice(tablet)).rejects.toMatchObject({ failure: 'unreachable' });
    restoreRoute();
    await changeWord(tablet, 'abate', { note: 'A storm abates' });

    await syncAllDevices(phone, tablet);

    expect(await readProgress(phone, 'abate')).toMatchObject({
      note: 'Like rebate\n\nA storm abates',
    });
  });

  it('keep a new text although another device has failed to upload a deletion', async () => {
    await changeWord(phone, 'abate', { note: 'Like' });
    await syncDevice(phone);
    await changeWord(phone, 'abate', { note: 'Like rebate' });
    await changeWord(tablet, 'abate', { note: '' });
    const restoreRoute = interceptRoute(tablet, '/sync', (request) =>
      request.method === 'put' ? Promise.reject(new Error('Network Error')) : phone.server(request),
    );
    await expect(syncDevice(tablet)).rejects.toMatchObject({ failure: 'unreachable' });
    restoreRoute();

    await syncAllDevices(phone, tablet);

    expect(await readProgress(phone, 'abate')).toMatchObject({ note: 'Like rebate' });
  });

  it('are not joined if the second device had shown the first note', async () => {
    await changeWord(phone, 'abate', { note: 'Like rebate' });
    await syncAllDevices(phone, tablet);
    await changeWord(tablet, 'abate', { note: 'A storm abates' });

    await syncAllDevices(phone, tablet);

    expect(await readProgress(phone, 'abate')).toMatchObject({ note: 'A storm abates' });
  });
});

describe('Reset review schedule on a phone', () => {
  it("drops a tablet's synced reviews", async () => {
    await answerWord(tablet, 'abate', 'miss');
    await syncAllDevices(tablet, phone);

    await resetReviewSchedule(phone);
    await syncAllDevices(phone, tablet);

    expect(await readReviewState(phone, 'abate')).toBeNull();
    expect(await readReviewState(tablet, 'abate')).toBeNull();
  });

  it("drops an offline tablet's earlier review and keeps its later one", async () => {
    await answerWord(tablet, 'abate', 'miss');
    await resetReviewSchedule(phone);
    await answerWord(tablet, 'abate', 'recall');

    await syncAllDevices(phone, tablet);

    expect(await readReviewState(phone, 'abate')).toMatchObject({ missCount: 0 });
    expect(await readReviewState(tablet, 'abate')).toEqual(await readReviewState(phone, 'abate'));
  });
});
