import { findHeadwordRanges } from '@/shared/catalog/headword-match';
import type { Word } from '@/shared/catalog/word-schema';

/** Returns the second example with a blank for the headword. An article before it becomes "a(n)". */
export function createBlankSentence({ examples: [, sentence = ''], headword }: Word): string {
  const [range] = findHeadwordRanges(sentence, headword);
  const textBefore = sentence.slice(0, range?.start).replace(/\b(a)n? $/i, '$1(n) ');
  return `${textBefore}_____${sentence.slice(range?.end)}`;
}
