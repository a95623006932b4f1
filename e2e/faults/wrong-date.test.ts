import { signInAndSync } from '@/e2e/support/device-sync';
import {
  advanceDays,
  answerWord,
  answerWords,
  readIntervalDays,
  readReviewState,
  recallOnSchedule,
  runAfterLaunch,
} from '@/e2e/support/study-data';
import {
  createGuestDevice,
  createSignedInDevice,
  syncDevice,
  type TestDevice,
} from '@/e2e/support/test-device';
import { getGreWord, GRE_STUDY_ORDER } from '@/e2e/support/test-words';
import { buildReviewQueue } from '@/shared/plan/review-queue';
import { countStreakDays } from '@/shared/plan/streak';
import { getUtcOffsetMinutes, MILLISECONDS_PER_DAY } from '@/shared/time/local-date';
import { readPlanContext } from '@/stores/plan/plan-context';

const YEAR_MS = 365 * MILLISECONDS_PER_DAY;
const MISSED_WORD_IDS = GRE_STUDY_ORDER.slice(0, 45).map((word) => word.id);
const DAILY_WORD_ID = getGreWord(100).id;
const NEW_WORD_ID = getGreWord(101).id;

let device: TestDevice;
let clockErrorMs: number;
const getCurrentTime = (): number => Date.now() + clockErrorMs;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 7, 12) });
  clockErrorMs = 0;
});

function listDueWordIds(): Promise<string[]> {
  return runAfterLaunch(device, (learner) =>
    buildReviewQueue(readPlanContext(learner)).map((word) => word.id),
  );
}

function readStreakDays(): Promise<number> {
  return runAfterLaunch(device, ({ studyDays, clock }) =>
    countStreakDays(studyDays.getState().listStudyDays(), {
      date: clock.getToday(),
      utcOffsetMinutes: getUtcOffsetMinutes(clock.getTime()),
    }),
  );
}

describe.each([
  { name: 'a guest', createDevice: createGuestDevice, isOnline: false },
  {
    name: 'a signed-in learner who is offline',
    createDevice: createSignedInDevice,
    isOnline: false,
  },
  { name: 'a signed-in learner who is online', createDevice: createSignedInDevice, isOnline: true },
])('$name', ({ createDevice, isOnline }) => {
  /** Answers `wordIds` with the clock wrong by `errorMs`, and then corrects the clock. */
  async function studyWords(
    wordIds: string[],
    rating: 'recall' | 'miss',
    errorMs = 0,
  ): Promise<void> {
    clockErrorMs = errorMs;
    if (isOnline) await syncDevice(device);
    await answerWords(device, wordIds, rating);
    if (isOnline) await syncDevice(device);
    clockErrorMs = 0;
  }

  // The learner studied yesterday.
  beforeEach(async () => {
    device = await createDevice({ getCurrentTime });
    await studyWords([DAILY_WORD_ID], 'recall');
    advanceDays(1);
  });

  describe('who studies once with the date a year ahead', () => {
    beforeEach(() => studyWords(MISSED_WORD_IDS, 'miss', YEAR_MS));

    it('has the missed words in the plan', async () => {
      expect(new Set(await listDueWordIds())).toEqual(new Set(MISSED_WORD_IDS));
    });

    it('still has them in the plan once the account has their reviews', async () => {
      await signInAndSync(device);
      await syncDevice(device);

      expect(new Set(await listDueWordIds())).toEqual(new Set(MISSED_WORD_IDS));
    });

    it('has none of them in the plan after recalling them', async () => {
      await studyWords(MISSED_WORD_IDS, 'recall');

      expect(await listDueWordIds()).toEqual([]);
    });

    it('does not get the recalled words back once the account has their reviews', async () => {
      await studyWords(MISSED_WORD_IDS, 'recall');

      await signInAndSync(device);
      await syncDevice(device);

      expect(await listDueWordIds()).toEqual([]);
    });

    it('continues the streak', async () => {
      await studyWords([DAILY_WORD_ID], 'recall');
      advanceDays(1);
      await studyWords([DAILY_WORD_ID], 'recall');

      expect(await readStreakDays()).toBe(3);
    });
  });

  describe.each([
    ['back', -YEAR_MS],
    ['ahead', YEAR_MS],
  ])(
    'who recalls a new word three times in a day, once with the date a year %s',
    (_name, errorMs) => {
      it.each([
        ['first', [errorMs, 0, 0]],
        ['second', [0, errorMs, 0]],
        ['last', [0, 0, errorMs]],
      ])('gets a short interval if that answer is the %s', async (_position, clockErrors) => {
        for (const error of clockErrors) await studyWords([NEW_WORD_ID], 'recall', error);
        await syncDevice(device);
        // A word whose last answer has a wrong date is due, and the next answer sets its interval.
        if ((await listDueWordIds()).includes(NEW_WORD_ID))
          await studyWords([NEW_WORD_ID], 'recall');

        expect(await readIntervalDays(device, NEW_WORD_ID)).toBeLessThanOrEqual(7);
      });
    },
  );
});

it('counts the days of a learner who syncs with the date a year ahead and corrects it offline', async () => {
  clockErrorMs = YEAR_MS;
  device = await createSignedInDevice({ getCurrentTime });
  await answerWord(device, DAILY_WORD_ID, 'recall');
  clockErrorMs = 0;

  advanceDays(1);
  await answerWord(device, DAILY_WORD_ID, 'recall');

  expect(await readStreakDays()).toBe(2);
});

it('keeps the schedule of a guest who signs in weeks after studying with the date a year ahead', async () => {
  device = await createGuestDevice({ getCurrentTime });
  clockErrorMs = YEAR_MS;
  await answerWord(device, NEW_WORD_ID, 'miss');
  clockErrorMs = 0;
  await recallOnSchedule(device, NEW_WORD_ID, 4);
  const guestState = await readReviewState(device, NEW_WORD_ID);

  await signInAndSync(device);
  await syncDevice(device);

  expect(await readReviewState(device, NEW_WORD_ID)).toEqual({
    ...guestState,
    lastReviewedAt: expect.any(String),
  });
});
