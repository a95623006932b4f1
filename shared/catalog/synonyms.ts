import { toWordId } from './word-id';
import type { Word } from './word-schema';

export function hasSynonym(word: Word, term: string): boolean {
  const termId = toWordId(term);
  return word.synonyms.some((synonym) => toWordId(synonym) === termId);
}

/** True if either word lists the other as a synonym, or they share a synonym or a definition. */
export function areCloseInMeaning(left: Word, right: Word): boolean {
  return (
    left.definitions[0] === right.definitions[0] ||
    hasSynonym(right, left.headword) ||
    [right.headword, ...right.synonyms].some((term) => hasSynonym(left, term))
  );
}
