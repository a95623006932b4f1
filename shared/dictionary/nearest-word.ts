import { minBy } from 'es-toolkit/array/minBy';
import { distance } from 'fastest-levenshtein';

import type { Catalog } from '@/shared/catalog/catalog';
import { toWordId } from '@/shared/catalog/word-id';
import { getSortKey, type Word } from '@/shared/catalog/word-schema';

function getMaxDistance(termLength: number): number {
  if (termLength < 4) return 0;
  return termLength < 7 ? 1 : 2;
}

/** Levenshtein distance counts two swapped letters as two edits, although they are one typing error. */
function listTranspositions(termId: string): string[] {
  return Array.from(
    { length: termId.length - 1 },
    (_, index) =>
      termId.slice(0, index) +
      termId.charAt(index + 1) +
      termId.charAt(index) +
      termId.slice(index + 2),
  );
}

export function countTypingErrors(termId: string, spelling: string): number {
  const editCount = distance(termId, spelling);
  return editCount === 2 && listTranspositions(termId).includes(spelling) ? 1 : editCount;
}

function listNearestWords(catalog: Catalog, termId: string): Word[] {
  let maxDistance = getMaxDistance(termId.length);
  let nearestWords: Word[] = [];
  for (const word of catalog.listWords(null)) {
    const sortKey = getSortKey(word);
    if (Math.abs(sortKey.length - termId.length) > maxDistance) continue;
    // A misspelling rarely differs at both ends, and this check is much faster than `distance`.
    if (sortKey[0] !== termId[0] && !sortKey.endsWith(termId.slice(-2))) continue;
    const wordDistance = countTypingErrors(termId, sortKey);
    if (wordDistance > maxDistance) continue;
    nearestWords = wordDistance < maxDistance ? [word] : [...nearestWords, word];
    maxDistance = wordDistance;
  }
  return nearestWords;
}

/** A custom word is not in the study order, so its index of -1 puts it first. */
function getStudyRank(catalog: Catalog, word: Word): number {
  return word.isBonus ? Number.MAX_SAFE_INTEGER : catalog.listStudyOrder(null).indexOf(word);
}

/** Returns the word that `term` is a near misspelling of. Of equally near words, the first in study order wins. */
export function findNearestWord(catalog: Catalog, term: string): Word | undefined {
  const words = listNearestWords(catalog, toWordId(term));
  return words.length > 1 ? minBy(words, (word) => getStudyRank(catalog, word)) : words[0];
}
