import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { Catalog } from '@/shared/catalog/catalog';
import type { ExamSelection } from '@/shared/catalog/exams';
import type { Word } from '@/shared/catalog/word-schema';
import type { ProgressView } from '@/shared/progress/progress-view';

import { extractSentence, findTermMatches } from './text-terms';

export const MAX_PASSAGE_LENGTH = 10_000;

export interface PassageWord {
  /** The ID of `word`. */
  id: string;
  word: Word;
  /** The first sentence of the passage that has the word. */
  sentence: string;
}

/** Returns the entries that `passage` uses, in reading order. */
export function findPassageWords(catalog: Catalog, passage: string): PassageWord[] {
  return uniqBy(findTermMatches(catalog, passage), ({ word }) => word.id).map((match) => ({
    id: match.word.id,
    word: match.word,
    sentence: extractSentence(passage, match),
  }));
}

export function selectUnmasteredWords(
  passageWords: PassageWord[],
  exam: ExamSelection,
  progressView: ProgressView,
): PassageWord[] {
  return passageWords.filter(
    ({ word }) =>
      (exam === null || word.exams.includes(exam)) && !progressView.getProgress(word.id).mastered,
  );
}
