import { findPatternRanges, type TextRange } from './headword-match';
import type { Morpheme } from './word-details-schema';
import type { Root } from './word-group-schema';

/** A run of capitals, except an abbreviation that is always written in capitals. */
const HOOK_PATTERN = /(?!\b(?:DJ|OK|TV)\b)[A-Z]{2,}/g;

/** Returns the ranges of `mnemonic` that sound or look like the headword. */
export function findHookRanges(mnemonic: string): TextRange[] {
  return findPatternRanges(mnemonic, HOOK_PATTERN);
}

/** Several roots share a spelling, so the root must also list `wordId`. */
export function findMorphemeRoot(
  roots: readonly Root[],
  wordId: string,
  { text }: Morpheme,
): Root | undefined {
  return roots.find(({ forms, wordIds }) => forms.includes(text) && wordIds.includes(wordId));
}
