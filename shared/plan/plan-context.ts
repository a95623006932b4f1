import type { Catalog } from '@/shared/catalog/catalog';
import type { Word } from '@/shared/catalog/word-schema';
import type { ProgressView } from '@/shared/progress/progress-view';
import type { ReviewState } from '@/shared/review/review-state';
import { isReviewDue } from '@/shared/review/scheduler';
import type { LocalDate } from '@/shared/time/local-date';
import type { Timestamp } from '@/shared/time/timestamp';

import type { PlanSettings } from './plan-settings';
import { findReviewRequests } from './word-picks';

export interface PlanContext {
  catalog: Catalog;
  progressView: ProgressView;
  settings: PlanSettings;
  today: LocalDate;
}

export interface StartedWord {
  word: Word;
  review: ReviewState;
  /** Set if the learner has asked for the word since its last review. */
  requestedAt?: Timestamp;
}

/** The plan covers the unlocked words of the exam, and any that is bookmarked or listed. */
function createPlanFilter({
  catalog,
  progressView,
  settings,
}: PlanContext): (word: Word) => boolean {
  const exam = settings.selectedExam;
  const listedIds = new Set(
    catalog.listWordLists().flatMap(({ entries }) => entries.map(({ word }) => word.id)),
  );
  return (word) =>
    !progressView.isLocked(word) &&
    (!exam ||
      word.exams.includes(exam) ||
      listedIds.has(word.id) ||
      progressView.getProgress(word.id).bookmarked);
}

/** Returns the reviewed words that the plan covers. */
export function listStartedWords(context: PlanContext): StartedWord[] {
  const requests = findReviewRequests(context);
  const isInPlan = createPlanFilter(context);
  const startedWords: StartedWord[] = [];
  for (const review of context.progressView.listReviewStates()) {
    const word = context.catalog.getWord(review.wordId);
    if (word && isInPlan(word))
      startedWords.push({ word, review, requestedAt: requests.get(word.id) });
  }
  return startedWords;
}

/** Returns the words of the plan that are marked as mastered and have no review. */
export function listMarkedWords(context: PlanContext): Word[] {
  const { catalog, progressView } = context;
  return progressView
    .listProgress()
    .filter(({ wordId, mastered }) => mastered && !progressView.getReviewState(wordId))
    .flatMap(({ wordId }) => catalog.getWord(wordId) ?? [])
    .filter(createPlanFilter(context));
}

/** A requested word is due from the day after its last review, since a repeat on one day proves nothing. */
export function isWordDue({ review, requestedAt }: StartedWord, date: LocalDate): boolean {
  return isReviewDue(review, date) || (requestedAt !== undefined && review.lastReviewDate < date);
}
