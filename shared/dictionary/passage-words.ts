import { partition } from 'es-toolkit/array/partition';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { Catalog } from '@/shared/catalog/catalog';
import type { ExamSelection } from '@/shared/catalog/exams';
import type { Word } from '@/shared/catalog/word-schema';
import type { ProgressView } from '@/shared/progress/progress-view';

import { extractSentence, findTermMatches, findWordRanges } from './text-terms';

export const MAX_PASSAGE_LENGTH = 10_000;
/** The words that an excerpt keeps on each side of its term. */
const EXCERPT_WORD_COUNT = 2;

export interface PassageWord {
  /** The ID of `word`. */
  id: string;
  word: Word;
  /** The word as the passage spells it. */
  term: string;
  /** The first sentence of the passage that has the word. */
  sentence: string;
}

/** Returns the entries that `passage` uses, in reading order. */
export function findPassageWords(catalog: Catalog, passage: string): PassageWord[] {
  return uniqBy(findTermMatches(catalog, passage), ({ word }) => word.id).map((match) => ({
    id: match.word.id,
    word: match.word,
    term: passage.slice(match.start, match.end).replace(/\s+/g, ' '),
    sentence: extractSentence(passage, match),
  }));
}

/** Returns the text that is shown before and after `term`. An ellipsis marks a cut. */
export function extractExcerpt({ term, sentence }: PassageWord): { before: string; after: string } {
  // An earlier, longer word can contain `term`.
  const wordRanges = findWordRanges(sentence);
  const isTermStart = (index: number): boolean =>
    sentence.startsWith(term, index) && wordRanges.some(({ end }) => end === index + term.length);
  const start = wordRanges.map((range) => range.start).find(isTermStart) ?? sentence.indexOf(term);

  // The piece next to the term is its punctuation, or empty.
  const pieceCount = EXCERPT_WORD_COUNT + 1;
  const before = sentence.slice(0, start).split(' ');
  const after = sentence.slice(start + term.length).split(' ');
  return {
    before: (before.length > pieceCount ? '…' : '') + before.slice(-pieceCount).join(' '),
    after: after.slice(0, pieceCount).join(' ') + (after.length > pieceCount ? '…' : ''),
  };
}

/** Keeps the words of `exam`, and splits them by their mastered mark. */
export function groupByMastery(
  passageWords: PassageWord[],
  exam: ExamSelection,
  progressView: ProgressView,
): Record<'mastered' | 'unmastered', PassageWord[]> {
  const [mastered, unmastered] = partition(
    passageWords.filter(({ word }) => exam === null || word.exams.includes(exam)),
    ({ word }) => progressView.getProgress(word.id).mastered,
  );
  return { mastered, unmastered };
}
