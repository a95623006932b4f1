import { sortBy } from 'es-toolkit/array/sortBy';
import { useMemo } from 'react';

import type { RecordFilter } from '@/services/storage/record-queries';
import type { Quiz } from '@/shared/quiz/quiz';
import { getScorePercentage } from '@/shared/quiz/quiz-results';

import { useQuizzes } from './use-quizzes';

const EARLIER_SCORE_COUNT = 9;

/** Returns the percentages of the last quizzes that were completed before `quiz`, oldest first. */
export function useEarlierScores(quiz: Quiz): number[] {
  const maxCompletedAt = quiz.completedAt ?? quiz.createdAt;
  // The filter also matches `quiz`.
  const filter = useMemo<RecordFilter>(
    () => ({ type: 'latest_completed', count: EARLIER_SCORE_COUNT + 1, maxCompletedAt }),
    [maxCompletedAt],
  );
  const earlierQuizzes = useQuizzes(filter).quizzes.filter(
    ({ id, completedAt }) => id !== quiz.id && completedAt && completedAt <= maxCompletedAt,
  );
  return sortBy(earlierQuizzes, ['completedAt'])
    .slice(-EARLIER_SCORE_COUNT)
    .map(getScorePercentage);
}
