import { CARDS_PER_NEW_WORD, getDailyCardCount } from './daily-plan';
import type { PlanContext } from './plan-context';

/** Estimates how many words the learner will have started after `daysLeft` more days. */
export function estimateCoverage(
  context: PlanContext,
  daysLeft: number,
  startedWordCount: number,
): number {
  const cardCount = daysLeft * getDailyCardCount(context);
  // Intervals grow geometrically, so a word's reviews grow with the logarithm of the time left.
  // The factor matches the words seen in bench/learning.bench.ts.
  const reviewsPerWord = 1.25 * Math.log2(Math.max(1, daysLeft));
  const cardsForStartedWords = (startedWordCount * reviewsPerWord) / 2;
  const newWordCount =
    Math.max(0, cardCount - cardsForStartedWords) / (CARDS_PER_NEW_WORD + reviewsPerWord);
  const examWordCount = context.catalog.listStudyOrder(context.settings.selectedExam).length;
  return Math.min(examWordCount, 10 * Math.round((startedWordCount + newWordCount) / 10));
}
