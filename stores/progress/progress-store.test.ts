import { createSecondDevice, loadAccount } from '@/e2e/support/account-data';
import { signInAndSync } from '@/e2e/support/device-sync';
import {
  advanceDays,
  answerWord,
  changeWord,
  readProgress,
  runAfterLaunch,
} from '@/e2e/support/study-data';
import { createGuestDevice, createSignedInDevice, syncDevice } from '@/e2e/support/test-device';

beforeEach(() => void jest.useFakeTimers({ now: new Date(2027, 0, 7, 12) }));

it('keeps a mark made after a reset, even if the clock has moved back', async () => {
  const device = await createGuestDevice();
  await runAfterLaunch(device, ({ progress }) => progress.resetField('mastered'));
  jest.setSystemTime(Date.now() - 3_600_000);

  await changeWord(device, 'abate', { mastered: true });

  expect(await readProgress(device, 'abate')).toMatchObject({ mastered: true });
});

it.each([{ unlocked: true }, { note: 'Equal voices 🐦' }])(
  'syncs %j to a second device',
  async (changes) => {
    const device = await createSignedInDevice();
    await changeWord(device, 'petrichor', changes);

    await syncDevice(device);

    expect(await readProgress(await createSecondDevice(device), 'petrichor')).toMatchObject(
      changes,
    );
  },
);

describe("a guest's sign-in", () => {
  it('keeps the note of a word for which the account has none', async () => {
    const device = await createGuestDevice();
    await changeWord(device, 'abate', { note: 'Guest note' });

    await signInAndSync(device);

    expect(await readProgress(device, 'abate')).toMatchObject({ note: 'Guest note' });
  });

  it('syncs the study days and their words to a second device', async () => {
    const device = await createGuestDevice();
    await answerWord(device, 'abate', 'recall');
    advanceDays(1);
    await answerWord(device, 'candor', 'miss');

    await signInAndSync(device);

    const { learner } = await loadAccount(await createSecondDevice(device));
    const dates = learner.studyDays
      .getState()
      .listStudyDays()
      .map((day) => day.date);
    expect(dates.sort()).toEqual(['2027-01-07', '2027-01-08']);
    expect(learner.progress.getState().listReviewStates()).toHaveLength(2);
  });
});
