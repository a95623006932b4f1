import { toWordId } from './word-id';
import type { Word } from './word-schema';

export function hasSynonym(word: Word, term: string): boolean {
  const termId = toWordId(term);
  return word.synonyms.some((synonym) => toWordId(synonym) === termId);
}
