import { getSortKey, type Word } from '@/shared/catalog/word-schema';

export const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ'.split('');
/** Stands for every initial outside `ALPHABET`. */
export const OTHER_INITIAL = '#';

export function getInitialLetter(word: Word): string {
  const initial = getSortKey(word).charAt(0);
  return initial >= 'a' && initial <= 'z' ? initial.toUpperCase() : OTHER_INITIAL;
}

/**
 * Maps each initial letter in `sortedWords` to the index of its first word. Digits sort before A and
 * other scripts after Z; with both, `OTHER_INITIAL` maps to the other scripts.
 */
export function indexByInitialLetter(sortedWords: readonly Word[]): Map<string, number> {
  const firstIndexes = new Map<string, number>();
  let previousLetter = '';
  sortedWords.forEach((word, index) => {
    const letter = getInitialLetter(word);
    if (letter !== previousLetter) firstIndexes.set(letter, index);
    previousLetter = letter;
  });
  return firstIndexes;
}
