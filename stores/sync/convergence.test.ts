import { keyBy } from 'es-toolkit/array/keyBy';
import fc from 'fast-check';

import { createSecondDevice, listStoredMarks, loadAccount } from '@/e2e/support/account-data';
import { runAfterLaunch } from '@/e2e/support/study-data';
import {
  NETWORK_FAULTS,
  simulateDevices,
  type Action,
  type Edit,
  type ExpectedData,
} from '@/e2e/support/sync-simulation';
import { accessStoredData, createSignedInDevice, syncDevice } from '@/e2e/support/test-device';
import { isReviewActive, type Review } from '@/shared/review/review';
import { replayReviews } from '@/shared/review/scheduler';
import { MILLISECONDS_PER_DAY } from '@/shared/time/local-date';
import type { LearnerStores } from '@/stores/learner-stores';
import { listRecords } from '@/stores/persistence/record-store';
import { getSingleton } from '@/stores/persistence/synced-collections';

const WORD_IDS = ['abate', 'candor'];
const MARK_FIELDS = ['favorite', 'bookmarked'] as const;
const PROPERTY_OPTIONS = { seed: 20_270_107, numRuns: 25 };

const wordId = fc.constantFrom(...WORD_IDS);
const field = fc.constantFrom(...MARK_FIELDS);
const clockErrorMs = fc.constantFrom(0, 365 * MILLISECONDS_PER_DAY, -MILLISECONDS_PER_DAY);

const markEdits: fc.Arbitrary<Edit> = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({ type: fc.constant('mark'), wordId, field, value: fc.boolean() }),
  },
  fc.record({ type: fc.constant('reset'), field }),
);
const answerEdits: fc.Arbitrary<Edit> = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({ type: fc.constant('answer'), wordId, isCorrect: fc.boolean() }),
  },
  fc.constant({ type: 'undo' }),
);
const reviewEdits: fc.Arbitrary<Edit> = fc.oneof(
  { weight: 10, arbitrary: answerEdits },
  fc.constant({ type: 'reset', field: 'review' }),
);
const noteEdits: fc.Arbitrary<Edit> = fc.record({
  type: fc.constant('note'),
  // On one word, edits conflict more often.
  wordId: fc.constant('abate'),
  mode: fc.constantFrom('append', 'replace', 'delete'),
});

/** Checks `assertResult` after random `edits`, faulty syncs and restarts on three devices with wrong clocks. */
function checkSimulations(
  { edits, hasClockJumps }: { edits: fc.Arbitrary<Edit>; hasClockJumps: boolean },
  assertResult: (learners: LearnerStores[], expected: ExpectedData) => void,
): Promise<void> {
  const syncs = fc.record({
    type: fc.constant('sync'),
    fault: fc.constantFrom(...NETWORK_FAULTS),
    editDuringPush: fc.option(edits, { nil: undefined, freq: 2 }),
  });
  const clockJumps = fc.record({ type: fc.constant('clock_jump'), clockErrorMs });
  const actions: fc.Arbitrary<Action> = fc.oneof(
    { weight: 6, arbitrary: edits },
    { weight: 4, arbitrary: syncs },
    { weight: 2, arbitrary: fc.constantFrom({ type: 'restart' }, { type: 'next_day' }) },
    { weight: hasClockJumps ? 2 : 0, arbitrary: clockJumps },
  );
  const property = fc.asyncProperty(
    fc.tuple(clockErrorMs, clockErrorMs, clockErrorMs),
    fc.array(fc.tuple(fc.nat(2), actions), { minLength: 20, maxLength: 50 }),
    async (clockErrors, steps) => {
      const { devices, expected } = await simulateDevices(clockErrors, steps);
      const learners = devices.map((device) => accessStoredData(device, (learner) => learner));
      assertResult(await Promise.all(learners), expected);
    },
  );
  return fc.assert(property, PROPERTY_OPTIONS);
}

function listMarks({ progress }: LearnerStores): string[] {
  const { getProgress } = progress.getState();
  return WORD_IDS.flatMap((id) =>
    MARK_FIELDS.filter((name) => getProgress(id)[name]).map((name) => `${id}.${name}`),
  );
}

function listNotes({ progress }: LearnerStores): string[] {
  return WORD_IDS.map((id) => progress.getState().getProgress(id).note);
}

function listActiveReviews({ collections }: LearnerStores): Review[] {
  const resetAt = getSingleton(collections.resets)?.review;
  return listRecords(collections.reviews).filter((review) => isReviewActive(review, resetAt));
}

function expectActiveReviews(learners: LearnerStores[], expected: ExpectedData): void {
  for (const learner of learners) {
    const reviewIds = listActiveReviews(learner).map((review) => review.id);
    expect(new Set(reviewIds)).toEqual(expected.activeReviewIds);
  }
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 7, 12) }));

describe('three devices with constant clock errors', () => {
  it('end with the latest change to every mark', () =>
    checkSimulations({ edits: markEdits, hasClockJumps: false }, (learners, expected) => {
      for (const learner of learners) expect(new Set(listMarks(learner))).toEqual(expected.marks);
    }));

  it('end with exactly the reviews that came after the last reset and were not undone', () =>
    checkSimulations({ edits: reviewEdits, hasClockJumps: false }, expectActiveReviews));
});

describe('three devices whose clocks jump', () => {
  it('end with the same marks, notes, review log and review states', () => {
    const edits = fc.oneof(markEdits, reviewEdits, noteEdits);
    return checkSimulations({ edits, hasClockJumps: true }, (learners) => {
      const [firstData, ...otherData] = learners.map((learner) => ({
        marks: listMarks(learner),
        notes: listNotes(learner),
        log: keyBy(listRecords(learner.collections.reviews), (review) => review.id),
        states: WORD_IDS.map(learner.progress.getState().getReviewState),
      }));
      expect(otherData).toEqual([firstData, firstData]);
    });
  });

  it('end with the review states that a replay of the log gives', () =>
    checkSimulations({ edits: reviewEdits, hasClockJumps: true }, (learners) => {
      for (const learner of learners) {
        const expectedStates = WORD_IDS.map((id) => {
          const log = listActiveReviews(learner).filter((review) => review.wordId === id);
          return log.length > 0 ? { ...replayReviews(null, log), wordId: id } : null;
        });
        expect(WORD_IDS.map(learner.progress.getState().getReviewState)).toEqual(expectedStates);
      }
    }));

  it('lose no review that was not undone', () =>
    checkSimulations({ edits: answerEdits, hasClockJumps: true }, expectActiveReviews));

  it('lose no note text unless a device that showed it has replaced it', () => {
    // A mark uploads the word's note too, however old that is.
    const edits = fc.oneof({ weight: 3, arbitrary: noteEdits }, markEdits);
    return checkSimulations({ edits, hasClockJumps: true }, (learners, expected) => {
      for (const learner of learners) {
        const notes = listNotes(learner).join();
        expect([...expected.noteTexts].filter((text) => !notes.includes(text))).toEqual([]);
      }
    });
  });
});

it("keeps a mark made during a pull, after another device's reset", async () => {
  const phone = await createSignedInDevice();
  const tablet = await createSecondDevice(phone);
  const { learner, sync, database } = await loadAccount(phone);
  phone.server = async (request) => {
    phone.server = tablet.server;
    const response = await tablet.server(request);
    await runAfterLaunch(tablet, ({ progress }) => progress.resetField('mastered'));
    await syncDevice(tablet);
    jest.advanceTimersByTime(5000);
    learner.progress.changeProgress('abate', { mastered: true });
    return response;
  };

  await sync.runSync();
  await sync.runSync();
  await database.flushWrites();

  expect(await listStoredMarks(phone)).toEqual(['abate.mastered']);
});
