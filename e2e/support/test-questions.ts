import { randomUUID } from 'node:crypto';

import type { Answer, Question } from '@/shared/questions/question';
import { listBankQuestions } from '@/shared/questions/question-bank';
import type { ExamFormat } from '@/shared/questions/question-formats';
import type { PracticeMode, PracticeSession } from '@/shared/quiz/practice-session';
import { createPracticeSession } from '@/shared/quiz/practice-transitions';

import { createTimestamp } from './test-records';

export type AnswerOutcome = 'correct' | 'incorrect';

export function findTestQuestion(
  format: ExamFormat,
  predicate: (question: Question) => boolean = () => true,
): Question {
  const question = listBankQuestions(format).find(predicate);
  if (!question) throw new Error(`No ${format} question matches ${predicate.toString()}`);
  return question;
}

/** Returns an answer in which every part has `outcome`. */
export function createAnswer({ parts }: Question, outcome: AnswerOutcome): Answer {
  return parts.map(({ options, correctAnswers }) => {
    if (!options) return outcome === 'correct' ? correctAnswers.slice(0, 1) : ['q'];
    return options
      .filter((option) => correctAnswers.includes(option) === (outcome === 'correct'))
      .slice(0, correctAnswers.length);
  });
}

export function createTestSession(mode: PracticeMode, questions: Question[]): PracticeSession {
  const identity = { id: randomUUID(), mode, createdAt: createTimestamp(0) };
  // With a constant 0, a shuffle keeps the order of up to two items.
  return createPracticeSession(identity, questions, () => 0);
}
