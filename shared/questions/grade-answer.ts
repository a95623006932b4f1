import { toWordId } from '@/shared/catalog/word-id';

import type { Answer, Question, QuestionPart } from './question';

export interface Grade {
  /** True if every part is correct. */
  isCorrect: boolean;
  partResults: boolean[];
  /** From 0 to 1. Only typed gaps earn partial credit. */
  credit: number;
  /** Whether the learner showed that they know each tested word. */
  wordResults: { wordId: string; isCorrect: boolean }[];
}

/** Ignores case, accents, apostrophes and surrounding spaces, and treats a hyphen as a space. */
export function isSameSpelling(left: string, right: string): boolean {
  return toWordId(left) === toWordId(right);
}

function gradePart({ options, correctAnswers }: QuestionPart, given: string[]): boolean {
  if (!options) return correctAnswers.some((correct) => isSameSpelling(correct, given[0] ?? ''));
  return (
    given.length === correctAnswers.length &&
    correctAnswers.every((correct) => given.includes(correct))
  );
}

export function gradeAnswer({ parts, wordIds }: Question, answer: Answer): Grade {
  const partResults = parts.map((part, index) => gradePart(part, answer[index] ?? []));
  const isCorrect = partResults.every(Boolean);
  const isTyped = parts.every((part) => !part.options);
  return {
    isCorrect,
    partResults,
    credit: isTyped ? partResults.filter(Boolean).length / parts.length : Number(isCorrect),
    wordResults: wordIds.map((wordId) => ({
      wordId,
      isCorrect: parts.every(
        (part, index) => partResults[index] || !(part.wordIds ?? wordIds).includes(wordId),
      ),
    })),
  };
}
