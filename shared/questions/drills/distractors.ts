import type { Catalog } from '@/shared/catalog/catalog';
import { areCloseInMeaning } from '@/shared/catalog/synonyms';
import type { PartOfSpeech, Word } from '@/shared/catalog/word-schema';
import { iterateShuffled } from '@/shared/random/shuffle';

import type { DrillContext } from './drill-context';
import {
  createWordProfile,
  findWords,
  haveSameRoot,
  mayShareMeaning,
  type WordProfile,
} from './word-profile';

const DISTRACTOR_COUNT = 3;
/** Words within this distance in the study order count as the same level. */
const MAX_RANK_DISTANCE = 150;

type CandidateSource = Pick<DrillContext, 'catalog' | 'exam' | 'random'>;

interface DistractorRules {
  /** Defaults to that of the tested word. */
  partOfSpeech?: PartOfSpeech;
  /** Tempting distractors that the caller has checked. They come first. */
  preferredWords?: Word[];
  /** Filters candidates before their profiles are built. */
  isEligible?: (candidate: Word) => boolean;
  /** Rejects a candidate in addition to those that may share a meaning with the tested word. */
  isUnsafe?: (candidate: WordProfile) => boolean;
}

/** Adverbs, prepositions and conjunctions are few, so they are distractors for each other. */
export function isFunctionWord(partOfSpeech: PartOfSpeech | undefined): boolean {
  return (
    partOfSpeech === 'adverb' || partOfSpeech === 'preposition' || partOfSpeech === 'conjunction'
  );
}

/** Excludes bonus words, which may be locked, and custom words, whose relatives are unknown. */
export function canBeOption(candidate: Word, partOfSpeech: PartOfSpeech | undefined): boolean {
  const hasMatchingClass =
    !partOfSpeech ||
    candidate.partOfSpeech === partOfSpeech ||
    (isFunctionWord(candidate.partOfSpeech) && isFunctionWord(partOfSpeech));
  return hasMatchingClass && !candidate.isBonus && !candidate.isCustom;
}

export function listAntonymOptions(catalog: Catalog, word: Word): Word[] {
  return findWords(catalog, word.antonyms).filter(
    (antonym) => canBeOption(antonym, word.partOfSpeech) && !areCloseInMeaning(word, antonym),
  );
}

/** Returns the words of the same level, those of the exam, and all words. */
function listCandidatePools(word: Word, { catalog, exam }: CandidateSource): (readonly Word[])[] {
  // The order of all exams is slow to compute, so one of the word's own exams stands in for it.
  const levelExam = exam ?? word.exams[0];
  const studyOrder = levelExam ? catalog.listStudyOrder(levelExam) : [];
  const rank = word.isBonus ? studyOrder.length : studyOrder.indexOf(word);
  const neighbors =
    rank < 0
      ? []
      : studyOrder.slice(Math.max(0, rank - MAX_RANK_DISTANCE), rank + MAX_RANK_DISTANCE);
  return [neighbors, studyOrder, catalog.listWords(null)];
}

/** Returns three distractors, or `undefined` if the catalog has fewer. */
export function selectDistractors(
  tested: WordProfile,
  source: CandidateSource,
  {
    partOfSpeech = tested.word.partOfSpeech,
    preferredWords = [],
    isEligible = () => true,
    isUnsafe,
  }: DistractorRules = {},
): Word[] | undefined {
  const distractors = [...new Set(preferredWords)];
  const isDuplicate = (candidate: Word): boolean =>
    [tested.word, ...distractors].some(
      (option) =>
        haveSameRoot(option, candidate) ||
        option.definitions[0] === candidate.definitions[0] ||
        option.synonyms.includes(candidate.headword),
    );

  for (const pool of listCandidatePools(tested.word, source)) {
    for (const candidate of iterateShuffled(pool, source.random)) {
      if (!canBeOption(candidate, partOfSpeech) || !isEligible(candidate) || isDuplicate(candidate))
        continue;
      const profile = createWordProfile(source.catalog, candidate);
      if (mayShareMeaning(tested, profile) || isUnsafe?.(profile)) continue;
      distractors.push(candidate);
      if (distractors.length === DISTRACTOR_COUNT) return distractors;
    }
  }
  return undefined;
}
