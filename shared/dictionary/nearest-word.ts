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

/** Returns the word that `term` is a near misspelling of. Of equally near words, the first from A to Z wins. */
export function findNearestWord(catalog: Catalog, term: string): Word | undefined {
  const termId = toWordId(term);
  let maxDistance = getMaxDistance(termId.length);
  let nearestWord: Word | undefined;
  for (const word of catalog.listWords(null)) {
    const sortKey = getSortKey(word);
    if (Math.abs(sortKey.length - termId.length) > maxDistance) continue;
    // A misspelling rarely differs at both ends, and this check is much faster than `distance`.
    if (sortKey[0] !== termId[0] && !sortKey.endsWith(termId.slice(-2))) continue;
    const editCount = distance(termId, sortKey);
    const wordDistance =
      editCount === 2 && listTranspositions(termId).includes(sortKey) ? 1 : editCount;
    if (wordDistance > maxDistance) continue;
    nearestWord = word;
    maxDistance = wordDistance - 1;
  }
  return nearestWord;
}
