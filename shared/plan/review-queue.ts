import type { Word } from '@/shared/catalog/word-schema';
import { getDecayRatio, isReviewDue } from '@/shared/review/scheduler';
import { compareStrings } from '@/shared/sync/compare-values';
import { countDaysBetween, type LocalDate } from '@/shared/time/local-date';

import { isWordDue, listStartedWords, type PlanContext, type StartedWord } from './plan-context';
import { DAILY_PICKED_WORD_COUNT } from './select-exercise';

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

/** Returns the requested words that can be asked on `date`, the latest request first. */
function listRequestedWords(startedWords: StartedWord[], date: LocalDate): Word[] {
  return startedWords
    .filter((startedWord) => startedWord.requestedAt && isWordDue(startedWord, date))
    .sort((left, right) => compareStrings(right.requestedAt ?? '', left.requestedAt ?? ''))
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
  const requestedWords = listRequestedWords(startedWords, today);
  const queue = [
    ...new Set([
      ...requestedWords.slice(0, DAILY_PICKED_WORD_COUNT),
      ...dueWords,
      ...requestedWords,
    ]),
  ];
  if (!isFinalReview(context)) return queue;

  const otherWords = startedWords.filter(
    (startedWord) => !isWordDue(startedWord, today) && startedWord.review.lastReviewDate < today,
  );
  return queue.concat(sortByRecall(otherWords, settings.examDate ?? today).reverse());
}
