import type { Word } from '@/shared/catalog/word-schema';
import type { ProgressView } from '@/shared/progress/progress-view';
import { wasLastMissed } from '@/shared/review/scheduler';

export const WORD_STAGES = ['mastered', 'strong', 'learning', 'new'] as const;
export type WordStage = (typeof WORD_STAGES)[number];
export type StageCounts = Record<WordStage, number>;

/** In days. A word with this stability next comes due in about a week. */
const MIN_STRONG_STABILITY = 4;

/** The mark alone decides `mastered`, as it does in every count and filter. */
export function getWordStage({ id }: Word, progressView: ProgressView): WordStage {
  if (progressView.getProgress(id).mastered) return 'mastered';
  const review = progressView.getReviewState(id);
  if (!review) return 'new';
  if (wasLastMissed(review)) return 'learning';
  return review.stability >= MIN_STRONG_STABILITY ? 'strong' : 'learning';
}

export function countStages(words: readonly Word[], progressView: ProgressView): StageCounts {
  const counts = { mastered: 0, strong: 0, learning: 0, new: 0 };
  for (const word of words) counts[getWordStage(word, progressView)] += 1;
  return counts;
}
