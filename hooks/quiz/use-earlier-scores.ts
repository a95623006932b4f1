import { sortBy } from 'es-toolkit/array/sortBy';
import { useMemo } from 'react';

import type { RecordFilter } from '@/services/storage/record-queries';
import type { QuizSession } from '@/shared/quiz/quiz-session';
import { getScorePercentage } from '@/shared/quiz/quiz-transitions';

import { useQuizSessions } from './use-quiz-sessions';

const EARLIER_SCORE_COUNT = 9;

/** Returns the percentages of the last sessions that were completed before `session`, oldest first. */
export function useEarlierScores(session: QuizSession): number[] {
  const maxCompletedAt = session.completedAt ?? session.createdAt;
  // The filter also matches `session`.
  const filter = useMemo<RecordFilter>(
    () => ({ type: 'latest_completed', count: EARLIER_SCORE_COUNT + 1, maxCompletedAt }),
    [maxCompletedAt],
  );
  const earlierSessions = useQuizSessions(filter).sessions.filter(
    ({ id, completedAt }) => id !== session.id && completedAt && completedAt <= maxCompletedAt,
  );
  return sortBy(earlierSessions, ['completedAt'])
    .slice(-EARLIER_SCORE_COUNT)
    .map(getScorePercentage);
}
