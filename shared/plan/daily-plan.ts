import type { Word } from '@/shared/catalog/word-schema';
import { getDecayRatio, isReviewDue } from '@/shared/review/scheduler';
import { countDaysBetween, type LocalDate } from '@/shared/time/local-date';

import { selectNewWords } from './new-words';
import { listStartedWords, type PlanContext, type StartedWord } from './plan-context';

/** Ten seconds a card. */
export const CARDS_PER_MINUTE = 6;
/** A new word is usually missed once, and then returns in the same session. */
export const CARDS_PER_NEW_WORD = 2;
/** About one review in five is missed. */
const CARDS_PER_REVIEW = 1.2;
/** In this many days before the exam, every started word comes before any new one. */
export const FINAL_REVIEW_DAYS = 3;

export interface DailyPlan {
  reviewWords: Word[];
  newWords: Word[];
  startedWordCount: number;
}

export function getDailyCardCount({ settings }: PlanContext): number {
  return settings.dailyMinutes * CARDS_PER_MINUTE;
}

/** Returns the days from today to the exam, or `null` if it has no date or the date has passed. */
export function countDaysLeft({
  settings: { examDate },
  today,
}: Pick<PlanContext, 'settings' | 'today'>): number | null {
  return examDate && examDate >= today ? countDaysBetween(today, examDate) : null;
}

/** Sorts by the predicted recall on `date`, highest first. */
function sortByRecall(startedWords: StartedWord[], date: LocalDate): Word[] {
  return startedWords
    .map(({ word, review }) => ({ word, decayRatio: getDecayRatio(review, date) }))
    .sort((left, right) => left.decayRatio - right.decayRatio)
    .map(({ word }) => word);
}

/** In the final days, returns the words that are not due, weakest on exam day first. */
function listFinalReviews(context: PlanContext, startedWords: StartedWord[]): Word[] {
  const { settings, today } = context;
  if (!settings.examDate || (countDaysLeft(context) ?? Infinity) > FINAL_REVIEW_DAYS) return [];
  const candidates = startedWords.filter(
    ({ review }) => review.dueDate > today && review.lastReviewDate < today,
  );
  return sortByRecall(candidates, settings.examDate).reverse();
}

/** Fills `cardCount` card views, with reviews before new words. */
export function planCards(context: PlanContext, cardCount: number): DailyPlan {
  const startedWords = listStartedWords(context);
  const dueWords = startedWords.filter(({ review }) => isReviewDue(review, context.today));
  // In a backlog, the words that are still remembered go first, because one view saves each of them.
  const reviewWords = sortByRecall(dueWords, context.today)
    .concat(listFinalReviews(context, startedWords))
    .slice(0, Math.max(0, cardCount));
  const spareCardCount =
    countDaysLeft(context) === 0 ? 0 : cardCount - reviewWords.length * CARDS_PER_REVIEW;
  const newWordCount = Math.floor(spareCardCount / CARDS_PER_NEW_WORD);
  return {
    reviewWords,
    newWords: selectNewWords(context, newWordCount),
    startedWordCount: startedWords.length,
  };
}

/** Plans what is left of today's minutes after `usedCardCount` cards. */
export function planRestOfDay(context: PlanContext, usedCardCount: number): DailyPlan {
  return planCards(context, getDailyCardCount(context) - usedCardCount);
}

export function listPlanWords({ reviewWords, newWords }: DailyPlan): Word[] {
  return [...reviewWords, ...newWords];
}
