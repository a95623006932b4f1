import { clamp } from 'es-toolkit/math/clamp';
import { sumBy } from 'es-toolkit/math/sumBy';

import { shuffleOptions } from '@/shared/questions/drills/shuffle-options';
import type { Answer, Question } from '@/shared/questions/question';
import { shuffleItems, type RandomGenerator } from '@/shared/random/shuffle';
import type { Timestamp } from '@/shared/time/timestamp';

import { computeTimeLimitMs } from './exam-pace';
import { replaceItems, type PracticeSession, type QuizItem } from './practice-session';

/** Creates an unanswered session, with the questions and their options shuffled. */
export function createPracticeSession(
  identity: Pick<PracticeSession, 'id' | 'mode' | 'createdAt'>,
  questions: readonly Question[],
  random: RandomGenerator,
): PracticeSession {
  return {
    ...identity,
    timeLimitMs: identity.mode === 'timed' ? computeTimeLimitMs(questions) : null,
    completedAt: null,
    items: shuffleItems(questions, random).map((question) => ({
      question: shuffleOptions(question, random),
      answer: null,
      answeredAt: null,
      elapsedMs: 0,
    })),
  };
}

/** True if the question accepts an answer. One in a timed set does until the set ends. */
export function isQuestionOpen(session: PracticeSession, questionIndex: number): boolean {
  const item = session.items[questionIndex];
  if (!item || session.completedAt) return false;
  return session.mode === 'timed' || item.answer === null;
}

/** Returns `Infinity` for an untimed session. */
export function getRemainingMs({
  timeLimitMs,
  items,
}: Pick<PracticeSession, 'timeLimitMs' | 'items'>): number {
  return Math.max(0, (timeLimitMs ?? Infinity) - sumBy(items, (item) => item.elapsedMs));
}

function updateItem(
  session: PracticeSession,
  questionIndex: number,
  mapItem: (item: QuizItem) => QuizItem,
): PracticeSession {
  return replaceItems(
    session,
    session.items.map((item, index) => (index === questionIndex ? mapItem(item) : item)),
  );
}

function hasInput(partAnswer: string[] = []): boolean {
  return partAnswer.some((text) => text.trim() !== '');
}

/** An empty `answer` leaves a question of a timed set unanswered. Elsewhere it is a miss. */
export function setAnswer(
  session: PracticeSession,
  questionIndex: number,
  answer: Answer,
  answeredAt: Timestamp,
): PracticeSession {
  const isCleared = session.mode === 'timed' && !answer.some(hasInput);
  return updateItem(session, questionIndex, (item) => ({
    ...item,
    answer: isCleared ? null : answer,
    answeredAt,
  }));
}

/** Adds at most the time that remains. */
export function addElapsedTime(
  session: PracticeSession,
  questionIndex: number,
  durationMs: number,
): PracticeSession {
  return updateItem(session, questionIndex, (item) => ({
    ...item,
    elapsedMs: item.elapsedMs + clamp(Math.round(durationMs), 0, getRemainingMs(session)),
  }));
}

/** Returns the tested words for which `answer` fills in at least one part. */
export function listAttemptedWordIds({ wordIds, parts }: Question, answer: Answer): string[] {
  const attemptedParts = parts.filter((_, index) => hasInput(answer[index]));
  return wordIds.filter((wordId) =>
    attemptedParts.some((part) => (part.wordIds ?? wordIds).includes(wordId)),
  );
}

/** Replaces each unanswered dictation. */
export function replaceDictations(
  session: PracticeSession,
  buildReplacement: (dictation: Question) => Question,
): PracticeSession {
  return replaceItems(
    session,
    session.items.map((item) =>
      item.question.format === 'dictation' && item.answer === null
        ? { ...item, question: buildReplacement(item.question) }
        : item,
    ),
  );
}
