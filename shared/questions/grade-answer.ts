import { expandPhrase, listPhraseReadings } from '@/shared/catalog/phrase-notation';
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

const PUNCTUATION = /[.,;:!?"“”]/g;

/** Expands a phrase's notation, drops case, accents and punctuation, and treats a hyphen as a space. */
export function normalizeSpelling(text: string): string {
  const letters = expandPhrase(text).replace(PUNCTUATION, '');
  // A headword of punctuation alone must not equal an empty answer.
  return (toWordId(letters) || text.trim()).replaceAll('-', ' ');
}

export function isSameSpelling(left: string, right: string): boolean {
  return normalizeSpelling(left) === normalizeSpelling(right);
}

function gradePart({ options, correctAnswers }: QuestionPart, given: string[]): boolean {
  if (!options) {
    const readings = correctAnswers.flatMap((text) => [text, ...listPhraseReadings(text)]);
    return readings.some((reading) => isSameSpelling(reading, given[0] ?? ''));
  }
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
