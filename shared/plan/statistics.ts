import { countBy } from 'es-toolkit/array/countBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { Word } from '@/shared/catalog/word-schema';
import { QUESTION_FORMATS, type QuestionFormat } from '@/shared/questions/question-formats';
import { predictRecall } from '@/shared/review/scheduler';
import { addDays, type LocalDate } from '@/shared/time/local-date';

import { isWordDue, type StartedWord } from './plan-context';
import type { PlanOverview } from './plan-overview';
import type { StudyDay } from './study-day';

const FORECAST_DAY_COUNT = 7;
const MOST_MISSED_WORD_COUNT = 10;

/** Returns the expected number of `startedWords` that the learner would recall on `date`. */
export function sumExpectedRecall(startedWords: StartedWord[], date: LocalDate): number {
  return sumBy(startedWords, ({ review }) => predictRecall(review, date));
}

/** Counts the words that come due on each of the next days. Today's count includes overdue words. */
export function forecastReviews(
  startedWords: StartedWord[],
  today: LocalDate,
): { date: LocalDate; dueCount: number }[] {
  const tomorrow = addDays(today, 1);
  const dueDates = startedWords.map((startedWord) => {
    if (isWordDue(startedWord, today)) return today;
    return startedWord.requestedAt ? tomorrow : startedWord.review.dueDate;
  });
  return Array.from({ length: FORECAST_DAY_COUNT }, (_, dayIndex) => {
    const date = addDays(today, dayIndex);
    return { date, dueCount: dueDates.filter((dueDate) => dueDate === date).length };
  });
}

export interface CurvePoint {
  date: LocalDate;
  wordCount: number;
}

/** Counts the words that are marked as mastered and have never been recalled. */
export function countUnrecalledMastered({
  startedWords,
  markedWords,
  progressView,
}: PlanOverview): number {
  const missedWords = startedWords.filter(
    ({ word, review }) =>
      review.firstRecallDate === null && progressView.getProgress(word.id).mastered,
  );
  return markedWords.length + missedWords.length;
}

/**
 * Returns the cumulative count of words recalled at least once, from the day before the first until
 * today. The first point counts `undatedCount` and the words recalled in version 1.0, which kept no date.
 */
export function buildLearningCurve(
  startedWords: StartedWord[],
  today: LocalDate,
  undatedCount = 0,
): CurvePoint[] {
  const recallDates = startedWords.map(({ review }) => review.firstRecallDate);
  const countsByDate = countBy(
    recallDates.filter((date) => typeof date === 'string'),
    (date) => (date < today ? date : today),
  );
  const dates = Object.keys({ ...countsByDate, [today]: 0 }).sort();
  let wordCount = undatedCount + recallDates.filter((date) => date === undefined).length;
  return [addDays(dates[0] ?? today, -1), ...dates].map((date) => {
    wordCount += countsByDate[date] ?? 0;
    return { date, wordCount };
  });
}

export interface FormatAccuracy {
  format: QuestionFormat;
  answerCount: number;
  percentage: number;
}

/** Covers the formats that have an answer. */
export function computeFormatAccuracies(studyDays: StudyDay[]): FormatAccuracy[] {
  return QUESTION_FORMATS.flatMap((format) => {
    const dailyCounts = studyDays.flatMap((day) => day.formatCounts?.[format] ?? []);
    const answerCount = sumBy(dailyCounts, (counts) => counts.answerCount);
    if (answerCount === 0) return [];
    const credit = sumBy(dailyCounts, (counts) => counts.credit);
    return { format, answerCount, percentage: Math.round((100 * credit) / answerCount) };
  });
}

export function listMostMissedWords(startedWords: StartedWord[]): Word[] {
  return startedWords
    .filter(({ review }) => review.missCount > 0)
    .sort(
      (left, right) =>
        right.review.missCount - left.review.missCount ||
        left.review.stability - right.review.stability,
    )
    .slice(0, MOST_MISSED_WORD_COUNT)
    .map(({ word }) => word);
}
