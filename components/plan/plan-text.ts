import type { Word } from '@/shared/catalog/word-schema';
import {
  countReadyWords,
  DEFAULT_GOAL_WEEKS,
  estimateGoal,
  getCurrentLevelNumber,
  type Goal,
} from '@/shared/plan/goal';
import type { PickedWordForecast } from '@/shared/plan/picked-word-forecast';
import { estimateSpareMs, type PlanOverview } from '@/shared/plan/plan-overview';
import { isFinalReview } from '@/shared/plan/review-queue';
import { getDailyBudgetMs, MILLISECONDS_PER_MINUTE } from '@/shared/plan/study-pace';
import { formatCount, formatNumber } from '@/shared/text/format-count';
import { formatLocalDate } from '@/shared/time/format-date';
import { addDays, type LocalDate } from '@/shared/time/local-date';

export function describeDaysLeft({ daysLeft, settings }: PlanOverview): string {
  const exam = settings.selectedExam ?? 'exam';
  if (daysLeft === null) return settings.examDate ? 'Exam date has passed' : 'Set exam date';
  if (daysLeft === 0) return `Your ${exam} is today`;
  return daysLeft === 1 ? `Your ${exam} is tomorrow` : `${daysLeft} days to your ${exam}`;
}

export function describeTimeLeft(overview: PlanOverview): string {
  const { remainingMs, usedMs, reviewCount, hasNewWords } = overview;
  if (remainingMs === 0) return "Today's plan is done";
  if (reviewCount === 0 && !hasNewWords) return 'All caught up';
  const minutes = formatCount(Math.ceil(remainingMs / MILLISECONDS_PER_MINUTE), 'minute');
  return `${minutes} ${usedMs > 0 ? 'left' : 'today'}`;
}

export function describeToday(overview: PlanOverview): string {
  const { remainingMs, reviewCount, hasNewWords, daysLeft, startedWords } = overview;
  if (reviewCount === 0 && !hasNewWords) return "You've started every word, and none is due";
  if (remainingMs === 0) return daysLeft === 0 ? 'Good luck in your exam!' : 'See you tomorrow';
  if (startedWords.length === 0)
    return overview.pickedWords.length > 0
      ? 'Start with the words you picked'
      : 'Start with the most important words';
  if (reviewCount === 0) return 'New words, with nothing to review';
  if (isFinalReview(overview)) return 'A last look at your weakest words';

  const reviews = `${formatNumber(reviewCount)} to review`;
  if (estimateSpareMs(overview) <= 0) return `${reviews}. What doesn't fit can wait`;
  return hasNewWords ? `${reviews}, then new words` : `${reviews}. You've started every word`;
}

export function describeGoalDate({ daysLeft }: PlanOverview): string {
  return daysLeft === null ? `in ${DEFAULT_GOAL_WEEKS} weeks` : 'by exam day';
}

export function describeGoalLevel(overview: PlanOverview, goal: Goal): string {
  const levelNumber = getCurrentLevelNumber(overview);
  if (goal.levelNumber > levelNumber)
    return `Level ${levelNumber} now, level ${goal.levelNumber} ${describeGoalDate(overview)}`;
  return overview.pickedWords.length > 0
    ? `Level ${levelNumber}, after the words you picked`
    : `Level ${levelNumber} now`;
}

export function describeGoalWords(overview: PlanOverview, { wordCount }: Goal): string {
  if (wordCount === 0) return 'Browse the most important words.';
  const readyCount = countReadyWords(overview);
  if (readyCount === 0) return `At this pace you'll cover about ${formatCount(wordCount, 'word')}.`;
  return `About ${formatCount(readyCount, 'word')} ready today. On pace to cover ${formatNumber(wordCount)}.`;
}

/** Names the words that the goal counts. */
export function describePlanWords({
  settings,
  startedWords,
  markedWords,
  pickedWords,
}: PlanOverview): string {
  const exam = settings.selectedExam;
  if (!exam) return 'All exams';
  const isExamWord = ({ isCustom, exams }: Word): boolean => !isCustom && exams.includes(exam);
  const words = startedWords.map(({ word }) => word).concat(markedWords, pickedWords);
  return words.every(isExamWord) ? `Your ${exam} words` : `${exam} and your own words`;
}

/** Describes the goal of a learner who studies the chosen minutes every day. */
export function describePace(overview: PlanOverview): string {
  if (isFinalReview(overview)) return 'The last day goes to your weakest words. Good luck!';
  const pace = { ...overview.pace, dailyMs: getDailyBudgetMs(overview) };
  const words = formatCount(estimateGoal({ ...overview, pace }).wordCount, 'word');
  return `Study this long every day to cover about ${words} ${describeGoalDate(overview)}.`;
}

export function describePickedWords(
  { wordCount, startDate, endDate }: PickedWordForecast,
  { today, daysLeft }: PlanOverview,
): string {
  function describeDate(date: LocalDate): string {
    if (date === today) return 'today';
    return date === addDays(today, 1) ? 'tomorrow' : `around ${formatLocalDate(date, 'MMM d')}`;
  }

  const words = formatCount(wordCount, 'new word');
  const isAfterExam = daysLeft !== null && endDate > addDays(today, daysLeft);
  const end = describeDate(endDate) + (isAfterExam ? ', after your exam' : '');
  return startDate === endDate
    ? `${words}, coming ${end}`
    : `${words}: the first ${describeDate(startDate)}, the last ${end}`;
}
