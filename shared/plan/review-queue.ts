import type { Word } from '@/shared/catalog/word-schema';
import { getDecayRatio, isReviewDue } from '@/shared/review/scheduler';
import { countDaysBetween, type LocalDate } from '@/shared/time/local-date';

import { listStartedWords, type PlanContext, type StartedWord } from './plan-context';

/** Returns the days from today to the exam, or `null` if it has no date or the date has passed. */
export function countDaysLeft({
  settings: { examDate },
  today,
}: Pick<PlanContext, 'settings' | 'today'>): number | null {
  return examDate && examDate >= today ? countDaysBetween(today, examDate) : null;
}

/** True on the day before the exam and on exam day, which go to the weakest words. */
export function isFinalReview(context: Pick<PlanContext, 'settings' | 'today'>): boolean {
  return (countDaysLeft(context) ?? Infinity) <= 1;
}

/** Sorts by the predicted recall on `date`, highest first. */
function sortByRecall(startedWords: StartedWord[], date: LocalDate): Word[] {
  return startedWords
    .map(({ word, review }) => ({ word, decayRatio: getDecayRatio(review, date) }))
    .sort((left, right) => left.decayRatio - right.decayRatio)
    .map(({ word }) => word);
}

/** Returns the words to review today, in order. It reads every started word, so a session calls it once. */
export function buildReviewQueue(
  context: PlanContext,
  startedWords = listStartedWords(context),
): Word[] {
  const { settings, today } = context;
  // In a backlog, the words that are still remembered go first, because one answer saves each of them.
  const dueWords = sortByRecall(
    startedWords.filter(({ review }) => isReviewDue(review, today)),
    today,
  );
  if (!isFinalReview(context)) return dueWords;

  const otherWords = startedWords.filter(
    ({ review }) => !isReviewDue(review, today) && review.lastReviewDate < today,
  );
  return dueWords.concat(sortByRecall(otherWords, settings.examDate ?? today).reverse());
}
