import { memoize } from 'es-toolkit/function/memoize';

import type { Catalog } from '@/shared/catalog/catalog';
import { findPatternRanges, type TextRange } from '@/shared/catalog/headword-match';
import { resolveTerm } from '@/shared/catalog/resolve-term';
import type { Word } from '@/shared/catalog/word-schema';

const MAX_PHRASE_WORD_COUNT = 4;
/** A sentence is truncated to this many characters on each side of its term. */
const MAX_CONTEXT_LENGTH = 300;

const WORD_PATTERN = /[a-zà-öø-ÿœ\u0300-\u036f]+(?:['’][a-z]+)*/gi;
const PHRASE_SEPARATOR_PATTERN = /^(\s+|-)$/;
/** A single line break ends no sentence, because text copied from a PDF has one after each line. */
const SENTENCE_END_PATTERN = /[.!?]["'”’)]*\s+(?![a-z\s])|\n\s*\n/g;
const ABBREVIATION_PATTERN = /\b(Mrs?|Ms|Dr|Prof|St|vs|e\.g|i\.e|[A-Z])$/;

/** A word or phrase, and the sentence in which the learner met it, which can be empty. */
export interface TermInContext {
  term: string;
  sentence: string;
}

export interface TermMatch extends TextRange {
  word: Word;
}

export function findWordRanges(text: string): TextRange[] {
  return findPatternRanges(text, WORD_PATTERN);
}

/** Returns false for a sentence, and for text that is too long to have an entry. */
export function isWordOrPhrase(text: string): boolean {
  const wordCount = findWordRanges(text).length;
  return wordCount > 0 && wordCount <= MAX_PHRASE_WORD_COUNT && !/[.,;!?]/.test(text);
}

/** Returns the sentence of `text` that contains `range`, on one line. */
export function extractSentence(text: string, range: TextRange): string {
  const contextStart = Math.max(0, range.start - MAX_CONTEXT_LENGTH);
  const contextEnd = range.end + MAX_CONTEXT_LENGTH;
  const context = text.slice(contextStart, contextEnd);
  const boundaries = Array.from(context.matchAll(SENTENCE_END_PATTERN))
    .filter((match) => !ABBREVIATION_PATTERN.test(context.slice(0, match.index)))
    .map((match) => contextStart + match.index + match[0].length);
  const start = boundaries.filter((boundary) => boundary <= range.start).pop();
  const end = boundaries.find((boundary) => boundary >= range.end);

  let before = text.slice(start ?? contextStart, range.start);
  let after = text.slice(range.end, end ?? contextEnd);
  if (start === undefined && contextStart > 0) before = before.replace(/^\S*/, '…');
  if (end === undefined && contextEnd < text.length) after = after.replace(/\S*$/, '…');
  return (before + text.slice(range.start, range.end) + after).replace(/\s+/g, ' ').trim();
}

/** Returns the ranges of the phrases that start with the first of `wordRanges`, the longest first. */
function listPhraseRanges(text: string, wordRanges: TextRange[]): TextRange[] {
  const phraseRanges: TextRange[] = [];
  for (const { start, end } of wordRanges) {
    const [previous] = phraseRanges;
    if (previous && !PHRASE_SEPARATOR_PATTERN.test(text.slice(previous.end, start))) break;
    phraseRanges.unshift({ start: previous?.start ?? start, end });
  }
  return phraseRanges;
}

/** Returns each word or phrase of `text` that resolves to an entry. A phrase hides its own words. */
export function findTermMatches(catalog: Catalog, text: string): TermMatch[] {
  const findWord = memoize((term: string) => resolveTerm(catalog, term));
  const wordRanges = findWordRanges(text);
  const matches: TermMatch[] = [];
  for (const [index, { start }] of wordRanges.entries()) {
    if (start < (matches.at(-1)?.end ?? 0)) continue;
    for (const range of listPhraseRanges(
      text,
      wordRanges.slice(index, index + MAX_PHRASE_WORD_COUNT),
    )) {
      const word = findWord(text.slice(range.start, range.end));
      if (!word) continue;
      matches.push({ ...range, word });
      break;
    }
  }
  return matches;
}

/** Returns the catalog phrase, or else the whole word, that contains `pressedRange`. */
export function extractTerm(
  catalog: Catalog,
  text: string,
  pressedRange: TextRange,
): TermInContext {
  const range =
    [...findTermMatches(catalog, text), ...findWordRanges(text)].find(
      ({ start, end }) => start <= pressedRange.start && pressedRange.end <= end,
    ) ?? pressedRange;
  return { term: text.slice(range.start, range.end), sentence: extractSentence(text, range) };
}
