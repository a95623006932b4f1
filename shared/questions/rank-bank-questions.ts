import { partition } from 'es-toolkit/array/partition';
import { sortBy } from 'es-toolkit/array/sortBy';

import type { ProgressView } from '@/shared/progress/progress-view';
import { shuffleItems, type RandomGenerator } from '@/shared/random/shuffle';

import type { Question } from './question';
import type { QuestionResult } from './question-result';

export interface RankingContext {
  progressView: ProgressView;
  getResult: (questionId: string) => QuestionResult | undefined;
  random: RandomGenerator;
}

/**
 * Returns unseen questions on started words, then other unseen ones, each in random order; then
 * missed questions and then the rest, each with the oldest answer first.
 */
export function rankBankQuestions(
  questions: readonly Question[],
  { progressView, getResult, random }: RankingContext,
): Question[] {
  const isStarted = (wordId: string): boolean =>
    Boolean(progressView.getReviewState(wordId) ?? progressView.getProgress(wordId).seenAt);
  const [unseen, answered] = partition(questions, ({ id }) => !getResult(id));
  const [onStartedWords, onNewWords] = partition(shuffleItems(unseen, random), ({ wordIds }) =>
    wordIds.some(isStarted),
  );
  const [missed, correct] = partition(
    sortBy(answered, [({ id }) => getResult(id)?.answeredAt]),
    ({ id }) => !getResult(id)?.isCorrect,
  );
  return [...onStartedWords, ...onNewWords, ...missed, ...correct];
}
