import type { Word } from '@/shared/catalog/word-schema';

import { isUnstarted, listPickedWords } from './new-words';
import {
  listMarkedWords,
  listStartedWords,
  type PlanContext,
  type StartedWord,
} from './plan-context';
import { buildReviewQueue, countDaysLeft } from './review-queue';
import type { StudyDay } from './study-day';
import { getDailyBudgetMs, measurePace, type StudyPace } from './study-pace';

/** The state of the plan, read once for everything that a screen says about it. */
export interface PlanOverview extends PlanContext {
  startedWords: StartedWord[];
  /** Marked as mastered, and never reviewed. */
  markedWords: Word[];
  pickedWords: Word[];
  /** The index of the first unstarted word in the study order, or -1. */
  nextWordIndex: number;
  hasNewWords: boolean;
  reviewQueue: Word[];
  reviewCount: number;
  /** `null` without an exam date, or after it. */
  daysLeft: number | null;
  /** Today's active time. */
  usedMs: number;
  remainingMs: number;
  pace: StudyPace;
}

export function createPlanOverview(
  context: PlanContext,
  studyDays: StudyDay[],
  usedMs: number,
): PlanOverview {
  const { catalog, progressView, settings } = context;
  const startedWords = listStartedWords(context);
  const reviewQueue = buildReviewQueue(context, startedWords);
  const pickedWords = listPickedWords(context);
  const nextWordIndex = catalog
    .listStudyOrder(settings.selectedExam)
    .findIndex((word) => isUnstarted(word, progressView));
  return {
    ...context,
    startedWords,
    markedWords: listMarkedWords(context),
    pickedWords,
    nextWordIndex,
    hasNewWords: nextWordIndex >= 0 || pickedWords.length > 0,
    reviewQueue,
    reviewCount: reviewQueue.length,
    daysLeft: countDaysLeft(context),
    usedMs,
    remainingMs: Math.max(0, getDailyBudgetMs(context) - usedMs),
    pace: measurePace(context, startedWords, studyDays),
  };
}

/** Estimates the time that today's reviews leave for new words. It is negative in a backlog. */
export function estimateSpareMs({ remainingMs, reviewCount, pace }: PlanOverview): number {
  return remainingMs - reviewCount * pace.answerMs;
}

/** Estimates the days after today that go to the reviews which are already due. */
export function estimateBacklogDays(overview: PlanOverview): number {
  return Math.max(0, -estimateSpareMs(overview)) / overview.pace.dailyMs;
}
