import { randomUUID } from 'node:crypto';

import {
  createEmptyProgress,
  type ProgressFields,
  type WordProgress,
} from '@/shared/progress/word-progress';
import type { QuizSession } from '@/shared/quiz/quiz-session';
import type { Review, ReviewRating } from '@/shared/review/review';
import { changeFields } from '@/shared/sync/field-merge';
import { toTimestamp, type Timestamp } from '@/shared/time/timestamp';

/** Returns midnight UTC of `day` in January 2025. */
export function createTimestamp(day: number): Timestamp {
  return toTimestamp(Date.UTC(2025, 0, day));
}

export function createProgress(
  wordId: string,
  changes: Partial<ProgressFields>,
  changedAt = createTimestamp(1),
): WordProgress {
  return changeFields(createEmptyProgress(wordId), changes, changedAt);
}

/** Creates a review of "abate" at noon UTC on `localDate`. */
export function createReview(
  rating: ReviewRating,
  localDate: string,
  overrides: Partial<Review> = {},
): Review {
  const reviewedAt = `${localDate}T12:00:00.000Z`;
  return {
    id: randomUUID(),
    wordId: 'abate',
    reviewedAt,
    localDate,
    rating,
    isUndone: false,
    ...overrides,
  };
}

export function createManyProgressRecords(count: number, firstIndex = 0): WordProgress[] {
  return Array.from({ length: count }, (_, index) =>
    createProgress(`word-${firstIndex + index}`, { mastered: true, seenAt: createTimestamp(1) }),
  );
}

/** Creates a session of five questions whose first `answerCount` are answered correctly. */
export function createQuizSession(
  answerCount: number,
  answeredAt = createTimestamp(1),
  id: string = randomUUID(),
): QuizSession {
  const options = ['abate', 'alleviate', 'candor', 'laconic'];
  const questions = [0, 1, 2, 3, 0].map((correctIndex, index) => ({
    sessionId: id,
    index,
    wordId: options[correctIndex] ?? '',
    stem: `Stem ${index}`,
    options,
    correctIndex,
    explanation: `Explanation ${index}`,
    chosenIndex: index < answerCount ? correctIndex : null,
    answeredAt: index < answerCount ? answeredAt : null,
  }));
  const isCompleted = answerCount === questions.length;
  return {
    id,
    provider: 'A',
    source: 'all',
    questionCount: questions.length,
    status: isCompleted ? 'completed' : 'in_progress',
    score: answerCount,
    createdAt: createTimestamp(1),
    completedAt: isCompleted ? answeredAt : null,
    wordIds: questions.map((question) => question.wordId),
    questions,
  };
}
