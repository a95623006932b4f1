import type { Catalog } from '@/shared/catalog/catalog';
import type { Word } from '@/shared/catalog/word-schema';
import type { ProgressView } from '@/shared/progress/progress-view';
import type { ReviewState } from '@/shared/review/review-state';
import type { LocalDate } from '@/shared/time/local-date';

import type { PlanSettings } from './plan-settings';

export interface PlanContext {
  catalog: Catalog;
  progressView: ProgressView;
  settings: PlanSettings;
  today: LocalDate;
}

export interface StartedWord {
  word: Word;
  review: ReviewState;
}

/** Returns the reviewed words that the plan covers: those of the exam, and any that is bookmarked or listed. */
export function listStartedWords({ catalog, progressView, settings }: PlanContext): StartedWord[] {
  const exam = settings.selectedExam;
  const listedIds = new Set(
    catalog.listWordLists().flatMap(({ entries }) => entries.map(({ word }) => word.id)),
  );
  const startedWords: StartedWord[] = [];
  for (const review of progressView.listReviewStates()) {
    const word = catalog.getWord(review.wordId);
    if (!word || progressView.isLocked(word)) continue;
    const isInPlan =
      !exam ||
      word.exams.includes(exam) ||
      listedIds.has(word.id) ||
      progressView.getProgress(word.id).bookmarked;
    if (isInPlan) startedWords.push({ word, review });
  }
  return startedWords;
}
