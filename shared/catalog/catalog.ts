import { compact } from 'es-toolkit/array/compact';
import { zip } from 'es-toolkit/array/zip';
import { memoize } from 'es-toolkit/function/memoize';
import { once } from 'es-toolkit/function/once';

import type { WordList } from '@/shared/my-words/word-list';

import { EXAM_CODES, type ExamCode, type ExamSelection } from './exams';
import type { TranslationLanguage } from './languages';
import type { PromptTemplate } from './prompt-schema';
import type { WordDetails, WordForm } from './word-details-schema';
import type { Root, Topic } from './word-group-schema';
import { toWordId } from './word-id';
import type { Word } from './word-schema';

export interface CatalogData {
  /** Sorted by ID. */
  words: readonly Word[];
  studyOrders: Record<ExamCode, readonly string[]>;
  prompts: readonly PromptTemplate[];
}

/** Each loads its data on first use, so launch must not call one. */
export interface CatalogLoaders {
  /** Returns the details of the words whose ID starts with `letter`. */
  listDetails: (letter: string) => readonly WordDetails[];
  getTranslations: (language: TranslationLanguage) => Readonly<Record<string, string>>;
  listRoots: () => readonly Root[];
  listTopics: () => readonly Topic[];
}

export interface FamilyMember {
  word: Word;
  wordForm: WordForm;
}

export interface Catalog
  extends Pick<CatalogData, 'prompts'>, Pick<CatalogLoaders, 'listRoots' | 'listTopics'> {
  getWord: (wordId: string) => Word | undefined;
  /** Finds the entry whose headword or British spelling is `term`, ignoring case and accents. */
  findWord: (term: string) => Word | undefined;
  /** Finds the entry whose word family has the form `term`. It loads the details of every word. */
  findFamilyMember: (term: string) => FamilyMember | undefined;
  /** Returns the core, bonus and custom words of `exam`, from A to Z. */
  listWords: (exam: ExamSelection) => readonly Word[];
  /** Returns the core words of `exam`, most important first. */
  listStudyOrder: (exam: ExamSelection) => readonly Word[];
  /** Returns the learner's custom words, from A to Z. Only `createWordSource` adds any. */
  listCustomWords: () => readonly Word[];
  /** Returns the learner's lists, "My words" first. Only `createWordSource` adds any. */
  listWordLists: () => readonly WordList[];
  /** A word without details gets only its `id`. */
  getDetails: (wordId: string) => WordDetails;
  getTranslation: (wordId: string, language: TranslationLanguage) => string | undefined;
}

/** Orders the words of all exams by their best rank in any exam. */
function interleaveStudyOrders(studyOrders: CatalogData['studyOrders']): string[] {
  const wordIdsByRank = zip(...EXAM_CODES.map((exam) => studyOrders[exam]));
  return [...new Set(wordIdsByRank.flatMap((wordIds) => compact(wordIds).sort()))];
}

/** Of several entries that list one form, an inflection's own comes first, and then the shortest headword. */
function isCloserRelative(candidate: FamilyMember, current: FamilyMember | undefined): boolean {
  if (!current || candidate.wordForm.inflection) return true;
  return !current.wordForm.inflection && candidate.word.id.length < current.word.id.length;
}

export function createCatalog(
  { words, studyOrders, prompts }: CatalogData,
  { listDetails, getTranslations, listRoots, listTopics }: CatalogLoaders,
): Catalog {
  const wordsById = new Map<string, Word>();
  for (const word of words) wordsById.set(word.id, word);

  const indexVariants = once(() => {
    const wordsByVariantId = new Map<string, Word>();
    for (const word of words)
      word.spellingVariants?.forEach((variant) => wordsByVariantId.set(toWordId(variant), word));
    return wordsByVariantId;
  });

  const indexDetails = memoize(
    (letter: string) => new Map(listDetails(letter).map((details) => [details.id, details])),
  );
  const getDetails = (wordId: string): WordDetails =>
    indexDetails(wordId.charAt(0)).get(wordId) ?? { id: wordId };

  const indexFamilyMembers = once(() => {
    const membersByFormId = new Map<string, FamilyMember>();
    for (const word of words) {
      for (const wordForm of getDetails(word.id).wordForms ?? []) {
        const formId = toWordId(wordForm.form);
        const member = { word, wordForm };
        if (isCloserRelative(member, membersByFormId.get(formId)))
          membersByFormId.set(formId, member);
      }
    }
    return membersByFormId;
  });

  return {
    prompts,
    listRoots,
    listTopics,
    getDetails,
    listCustomWords: () => [],
    listWordLists: () => [],
    getWord: (wordId) => wordsById.get(wordId),
    findWord(term) {
      const termId = toWordId(term);
      return wordsById.get(termId) ?? indexVariants().get(termId);
    },
    findFamilyMember: (term) => indexFamilyMembers().get(toWordId(term)),
    listWords: memoize((exam: ExamSelection) =>
      exam ? words.filter((word) => word.exams.includes(exam)) : words,
    ),
    listStudyOrder: memoize((exam: ExamSelection) => {
      const wordIds = exam ? studyOrders[exam] : interleaveStudyOrders(studyOrders);
      return wordIds.flatMap((wordId) => wordsById.get(wordId) ?? []);
    }),
    getTranslation(wordId, language) {
      const translations = getTranslations(language);
      return Object.hasOwn(translations, wordId) ? translations[wordId] : undefined;
    },
  };
}
