import { TARGET_RECALL } from '@/shared/review/scheduler';
import { addDays, type LocalDate } from '@/shared/time/local-date';

import { estimateCoverage, FIRST_DAY_ANSWERS_PER_WORD } from './coverage';
import { getLevelNumber, LEVEL_SIZE } from './levels';
import { isUnstarted } from './new-words';
import { estimateBacklogDays, type PlanOverview } from './plan-overview';
import { sumExpectedRecall } from './statistics';
import { getDailyBudgetMs } from './study-pace';

/** The horizon of a plan that has no exam date. */
export const DEFAULT_GOAL_WEEKS = 8;

export interface Goal {
  date: LocalDate;
  /** The words that will have been started or marked as mastered by `date`. */
  wordCount: number;
  /** The level that the plan will have reached by `date`. */
  levelNumber: number;
}

function countGoalDays({ daysLeft }: PlanOverview): number {
  return daysLeft ?? 7 * DEFAULT_GOAL_WEEKS;
}

/** Counts the days of study before the goal's date, with the rest of today as a fraction. */
function countStudyDaysLeft(overview: PlanOverview): number {
  const todayShare = overview.remainingMs / getDailyBudgetMs(overview);
  return Math.max(0, countGoalDays(overview) - 1) + todayShare;
}

function estimateNewWordCount(overview: PlanOverview): number {
  const { pace, startedWords, daysLeft } = overview;
  // The day before the exam goes to the weakest words. Once it has come, they are in the backlog.
  const finalReviewDays = daysLeft !== null && daysLeft > 1 ? 1 : 0;
  const dayCount = countStudyDaysLeft(overview) - finalReviewDays - estimateBacklogDays(overview);
  const wordCount = estimateCoverage(pace, startedWords.length, Math.max(0, dayCount));
  // A distant goal is rounded to whole levels, so that small changes of pace do not move it.
  const step = wordCount - startedWords.length > 2 * LEVEL_SIZE ? LEVEL_SIZE : 1;
  return Math.max(0, step * Math.round(wordCount / step) - startedWords.length);
}

/** Returns the level of the next new word, or the last level once every word is started. */
export function getCurrentLevelNumber({ catalog, settings, nextWordIndex }: PlanOverview): number {
  const lastIndex = catalog.listStudyOrder(settings.selectedExam).length - 1;
  return getLevelNumber(nextWordIndex >= 0 ? nextWordIndex : lastIndex);
}

/** Estimates how far the learner's pace gets by exam day. Picked words precede the study order. */
export function estimateGoal(overview: PlanOverview): Goal {
  const { catalog, progressView, settings, today, startedWords, pickedWords, nextWordIndex } =
    overview;
  const maxNewCount = estimateNewWordCount(overview);
  const newWords = new Set(pickedWords.slice(0, maxNewCount));
  const laterWords =
    nextWordIndex >= 0 ? catalog.listStudyOrder(settings.selectedExam).slice(nextWordIndex) : [];
  let levelNumber = getCurrentLevelNumber(overview);
  for (const [offset, word] of laterWords.entries()) {
    if (newWords.size >= maxNewCount) break;
    if (isUnstarted(word, progressView)) newWords.add(word);
    levelNumber = getLevelNumber(nextWordIndex + offset);
  }
  return {
    date: addDays(today, countGoalDays(overview)),
    // A picked word can also be a marked one.
    wordCount: startedWords.length + new Set([...overview.markedWords, ...newWords]).size,
    levelNumber,
  };
}

/** Returns the expected number of words that the learner would recall today, the marked ones included. */
export function countReadyWords({ startedWords, markedWords, today }: PlanOverview): number {
  return markedWords.length + Math.round(sumExpectedRecall(startedWords, today));
}

/** A word that is reviewed on schedule is, on average, halfway between a review and its due date. */
const SCHEDULED_RECALL = (1 + TARGET_RECALL) / 2;

/** Returns the expected number of words recalled on `goal.date` if the learner keeps their pace. */
export function forecastReadyWords(overview: PlanOverview, goal: Goal): number {
  const { startedWords, markedWords, pace } = overview;
  const dueWords = startedWords.filter(({ review }) => review.dueDate <= goal.date);
  const answerCount = (countStudyDaysLeft(overview) * pace.dailyMs) / pace.answerMs;
  // An overdue word can take as many answers as a new one.
  const reviewableCount = answerCount / FIRST_DAY_ANSWERS_PER_WORD;
  const reviewedShare = Math.min(1, reviewableCount / Math.max(1, dueWords.length));
  const reviewGain = SCHEDULED_RECALL * dueWords.length - sumExpectedRecall(dueWords, goal.date);
  return Math.round(
    markedWords.length +
      sumExpectedRecall(startedWords, goal.date) +
      reviewedShare * reviewGain +
      SCHEDULED_RECALL * (goal.wordCount - startedWords.length - markedWords.length),
  );
}
