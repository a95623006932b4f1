import type { Word } from '@/shared/catalog/word-schema';

export const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ'.split('');

export function getInitialLetter(word: Word): string {
  return word.id.charAt(0).toUpperCase();
}

/** Maps each initial letter in `sortedWords` to the index of its first word, from A to Z. */
export function indexByInitialLetter(sortedWords: readonly Word[]): Map<string, number> {
  const firstIndexes = new Map<string, number>();
  let previousInitial = '';
  sortedWords.forEach((word, index) => {
    if (word.id[0] === previousInitial) return;
    previousInitial = word.id.charAt(0);
    firstIndexes.set(getInitialLetter(word), index);
  });
  return firstIndexes;
}
