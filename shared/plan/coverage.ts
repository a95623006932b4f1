import type { StudyPace } from './study-pace';

// These are fitted to the words that the DHP learner sees in bench/learning.bench.ts.
const ANSWERS_PER_KNOWN_WORD = 1.25;
export const FIRST_DAY_ANSWERS_PER_WORD = 2.15;
/** Reviews accumulate, so the mean answers per unknown word grow as this power of the days studied. */
const REVIEW_GROWTH_EXPONENT = 0.315;
/** Each iteration cuts the error to less than a third. */
const ITERATION_COUNT = 10;

function estimateAnswersPerWord({ knownShare }: StudyPace, dayCount: number): number {
  const unknownWordAnswers =
    FIRST_DAY_ANSWERS_PER_WORD * Math.max(1, dayCount) ** REVIEW_GROWTH_EXPONENT;
  return knownShare * ANSWERS_PER_KNOWN_WORD + (1 - knownShare) * unknownWordAnswers;
}

/** Estimates the words that a new learner starts in `dayCount` days. */
function estimateWordCount(pace: StudyPace, dayCount: number): number {
  return (dayCount * pace.dailyMs) / pace.answerMs / estimateAnswersPerWord(pace, dayCount);
}

/** Inverts `estimateWordCount` by fixed-point iteration. */
function estimateDayCount(pace: StudyPace, wordCount: number): number {
  let dayCount = 1;
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration += 1)
    dayCount = (wordCount * estimateAnswersPerWord(pace, dayCount) * pace.answerMs) / pace.dailyMs;
  return dayCount;
}

/** Estimates how many words a learner with `startedCount` will have started after `dayCount` more days. */
export function estimateCoverage(pace: StudyPace, startedCount: number, dayCount: number): number {
  return estimateWordCount(pace, estimateDayCount(pace, startedCount) + dayCount);
}

/** Estimates the days in which a learner with `startedCount` words starts `newCount` more. */
export function estimateDaysToStart(
  pace: StudyPace,
  startedCount: number,
  newCount: number,
): number {
  return estimateDayCount(pace, startedCount + newCount) - estimateDayCount(pace, startedCount);
}
