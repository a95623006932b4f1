import { shuffleItems, type RandomGenerator } from '@/shared/random/shuffle';
import type { Timestamp } from '@/shared/time/timestamp';

import type { QuestionContent, QuizQuestion, QuizSession } from './quiz-session';

export type SessionIdentity = Pick<QuizSession, 'id' | 'provider' | 'source' | 'createdAt'>;

export function createGeneratingSession(identity: SessionIdentity, wordIds: string[]): QuizSession {
  const { id, provider, source, createdAt } = identity;
  return {
    id,
    provider,
    source,
    questionCount: wordIds.length,
    status: 'generating',
    score: 0,
    createdAt,
    completedAt: null,
    wordIds,
    questions: [],
  };
}

function shuffleOptions(question: QuestionContent, random: RandomGenerator): QuestionContent {
  const entries = shuffleItems([...question.options.entries()], random);
  return {
    ...question,
    options: entries.map(([, option]) => option),
    correctIndex: entries.findIndex(([index]) => index === question.correctIndex),
  };
}

/** Creates an unanswered session. It shuffles the options, because models favour one index. */
export function createReadySession(
  identity: SessionIdentity,
  contents: QuestionContent[],
  random: RandomGenerator,
): QuizSession {
  const questions = contents.map((content, index) => ({
    ...shuffleOptions(content, random),
    sessionId: identity.id,
    index,
    chosenIndex: null,
    answeredAt: null,
  }));
  const wordIds = questions.map((question) => question.wordId);
  return { ...createGeneratingSession(identity, wordIds), status: 'ready', questions };
}

function isAnsweredCorrectly(question: QuizQuestion): boolean {
  return question.chosenIndex === question.correctIndex;
}

export function recordAnswer(
  session: QuizSession,
  questionIndex: number,
  chosenIndex: number,
  answeredAt: Timestamp,
): QuizSession {
  const questions = session.questions.map((question, index) =>
    index === questionIndex ? { ...question, chosenIndex, answeredAt } : question,
  );
  const isCompleted = questions.every((question) => question.chosenIndex !== null);
  return {
    ...session,
    questions,
    score: questions.filter(isAnsweredCorrectly).length,
    status: isCompleted ? 'completed' : 'in_progress',
    completedAt: isCompleted ? answeredAt : null,
  };
}
