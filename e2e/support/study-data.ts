import { sumBy } from 'es-toolkit/math/sumBy';

import type { ProgressFields } from '@/shared/progress/word-progress';
import type { Review } from '@/shared/review/review';
import type { ReviewState } from '@/shared/review/review-state';
import { compareStrings } from '@/shared/sync/compare-values';
import { countDaysBetween, MILLISECONDS_PER_DAY } from '@/shared/time/local-date';
import { loadAppRuntime } from '@/stores/app-runtime';
import type { LearnerStores } from '@/stores/learner-stores';
import { listRecords } from '@/stores/persistence/record-store';

import { accessStoredData, type TestDevice } from './test-device';

/** Like `accessStoredData`, but `action` sees only what a launch reads. */
export async function runAfterLaunch<Result>(
  device: TestDevice,
  action: (learner: LearnerStores) => Result | Promise<Result>,
): Promise<Result> {
  const { session, database } = await loadAppRuntime(device);
  const result = await action(session.getState().learner);
  await database.flushWrites();
  return result;
}

export function advanceDays(dayCount: number): void {
  jest.setSystemTime(Date.now() + dayCount * MILLISECONDS_PER_DAY);
}

/** Answers cards of the plan in one launch, each a minute after whatever came before. */
export function answerWords(
  device: TestDevice,
  wordIds: string[],
  rating: 'recall' | 'miss',
): Promise<void> {
  return runAfterLaunch(device, ({ recordReview }) => {
    for (const wordId of wordIds) {
      jest.advanceTimersByTime(60_000);
      recordReview(wordId, rating === 'recall', 'plan');
    }
  });
}

export function answerWord(
  device: TestDevice,
  wordId: string,
  rating: 'recall' | 'miss',
): Promise<void> {
  return answerWords(device, [wordId], rating);
}

/** Recalls a word `reviewCount` times, and moves the date to its due date after each. */
export async function recallOnSchedule(
  device: TestDevice,
  wordId: string,
  reviewCount: number,
): Promise<void> {
  for (let index = 0; index < reviewCount; index += 1) {
    await answerWord(device, wordId, 'recall');
    advanceDays(await readIntervalDays(device, wordId));
  }
}

export function changeWord(
  device: TestDevice,
  wordId: string,
  changes: Partial<ProgressFields>,
): Promise<void> {
  jest.advanceTimersByTime(60_000);
  return runAfterLaunch(device, ({ progress }) => progress.changeProgress(wordId, changes));
}

export function resetReviewSchedule(device: TestDevice): Promise<void> {
  jest.advanceTimersByTime(60_000);
  return runAfterLaunch(device, ({ progress }) => progress.resetField('review'));
}

export function readProgress(device: TestDevice, wordId: string): Promise<ProgressFields> {
  return runAfterLaunch(device, ({ progress }) => progress.getState().getProgress(wordId));
}

export function readReviewState(device: TestDevice, wordId: string): Promise<ReviewState | null> {
  return runAfterLaunch(device, ({ progress }) => progress.getState().getReviewState(wordId));
}

export async function readIntervalDays(device: TestDevice, wordId: string): Promise<number> {
  const state = await readReviewState(device, wordId);
  if (!state) throw new Error(`The word ${wordId} has no review state`);
  return countDaysBetween(state.lastReviewDate, state.dueDate);
}

/** Returns the review log, oldest first. */
export function listStoredReviews(device: TestDevice): Promise<Review[]> {
  return accessStoredData(device, ({ collections }) =>
    listRecords(collections.reviews).sort((left, right) =>
      compareStrings(left.reviewedAt, right.reviewedAt),
    ),
  );
}

export function countStudyAnswers({ studyDays }: LearnerStores): number {
  return sumBy(studyDays.getState().listStudyDays(), (day) => day.answerCount);
}
