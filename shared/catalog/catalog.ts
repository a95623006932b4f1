import { EXAM_CODES, type ExamCode, type ExamSelection } from './exams';
import type { PromptTemplate } from './prompt-schema';
import { toWordId } from './word-id';
import type { Word } from './word-schema';

export interface CatalogData {
  /** Sorted by ID. */
  words: readonly Word[];
  studyOrders: Record<ExamCode, readonly string[]>;
  prompts: readonly PromptTemplate[];
  /** The IDs of the common words, in bands from the most common. */
  frequencyBands: readonly string[][];
}

export interface Catalog extends Pick<CatalogData, 'prompts' | 'frequencyBands'> {
  getWord: (wordId: string) => Word | undefined;
  /** Finds the entry whose headword or British spelling is `term`, ignoring case and accents. */
  findWord: (term: string) => Word | undefined;
  /** Returns the core and bonus words of `exam`, from A to Z. */
  listWords: (exam: ExamSelection) => readonly Word[];
  /** Returns the core words of `exam`, most important first. */
  listStudyOrder: (exam: ExamSelection) => readonly Word[];
}

function memoizeByExam<Result>(compute: (exam: ExamSelection) => Result): typeof compute {
  const results = new Map<ExamSelection, Result>();
  return (exam) => {
    const result = results.get(exam) ?? compute(exam);
    results.set(exam, result);
    return result;
  };
}

/** Orders the words of all exams by their best rank in any exam. */
function interleaveStudyOrders(studyOrders: CatalogData['studyOrders']): string[] {
  const rankedIds = EXAM_CODES.flatMap((exam) =>
    studyOrders[exam].map((wordId, rank) => ({ wordId, rank })),
  ).sort((left, right) => left.rank - right.rank || (left.wordId < right.wordId ? -1 : 1));
  return [...new Set(rankedIds.map(({ wordId }) => wordId))];
}

export function createCatalog({
  words,
  studyOrders,
  prompts,
  frequencyBands,
}: CatalogData): Catalog {
  const wordsById = new Map<string, Word>();
  const wordsByVariantId = new Map<string, Word>();
  for (const word of words) {
    wordsById.set(word.id, word);
    word.spellingVariants?.forEach((variant) => wordsByVariantId.set(toWordId(variant), word));
  }

  return {
    prompts,
    frequencyBands,
    getWord: (wordId) => wordsById.get(wordId),
    findWord: (term) => {
      const termId = toWordId(term);
      return wordsById.get(termId) ?? wordsByVariantId.get(termId);
    },
    listWords: memoizeByExam((exam) =>
      exam ? words.filter((word) => word.exams.includes(exam)) : words,
    ),
    listStudyOrder: memoizeByExam((exam) => {
      const wordIds = exam ? studyOrders[exam] : interleaveStudyOrders(studyOrders);
      return wordIds.flatMap((wordId) => wordsById.get(wordId) ?? []);
    }),
  };
}
