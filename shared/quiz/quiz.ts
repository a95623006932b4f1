import type { Provider } from '@/shared/assistant/providers';

import type { PracticeSession, QuizItem } from './practice-session';
import { computeScore, type QuizMode } from './quiz-results';
import type { QuizQuestion, QuizSession } from './quiz-session';

/** What screens see of a session, whichever collection stores it. */
export interface Quiz extends Omit<PracticeSession, 'mode'> {
  mode: QuizMode;
  /** `null` unless `mode` is `ai`. */
  provider: Provider | null;
  status: QuizSession['status'];
  /** An AI quiz has this count before it has `items`. */
  questionCount: number;
  score: number;
}

function convertQuizQuestion(stored: QuizQuestion): QuizItem {
  const { options, correctIndex, chosenIndex } = stored;
  const selectOption = (index: number): string[] => options.slice(index, index + 1);
  return {
    question: {
      id: `${stored.sessionId}:${stored.index}`,
      format: 'multiple-choice',
      text: stored.stem,
      wordIds: [stored.wordId],
      parts: [{ options, correctAnswers: selectOption(correctIndex) }],
      explanation: stored.explanation,
    },
    answer: chosenIndex === null ? null : [selectOption(chosenIndex)],
    answeredAt: stored.answeredAt,
    elapsedMs: 0,
  };
}

/** Converts an AI quiz, or a practice that version 1.0 stored. Neither records elapsed time. */
export function convertQuizSession(session: QuizSession): Quiz {
  const { id, provider, status, questionCount, score, createdAt, completedAt } = session;
  return {
    id,
    mode: provider ? 'ai' : 'drill',
    provider,
    status,
    questionCount,
    score,
    timeLimitMs: null,
    createdAt,
    completedAt,
    items: session.questions.map(convertQuizQuestion),
  };
}

export function countAnsweredItems({ items }: Pick<Quiz, 'items'>): number {
  return items.filter(({ answer }) => answer !== null).length;
}

/** Returns the indexes of the questions in which a choice or a typed text is missing. */
export function listIncompleteIndexes({ items }: Quiz): number[] {
  const isComplete = ({ question, answer }: QuizItem): boolean =>
    question.parts.every(
      ({ options, correctAnswers }, partIndex) =>
        answer?.[partIndex]?.length === (options ? correctAnswers.length : 1),
    );
  return items.flatMap((item, index) => (isComplete(item) ? [] : [index]));
}

function getPracticeStatus(session: PracticeSession): Quiz['status'] {
  if (session.completedAt) return 'completed';
  return countAnsweredItems(session) > 0 ? 'in_progress' : 'ready';
}

export function convertPracticeSession(session: PracticeSession): Quiz {
  return {
    ...session,
    provider: null,
    status: getPracticeStatus(session),
    questionCount: session.items.length,
    score: computeScore(session.items),
  };
}
