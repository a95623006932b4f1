import { dictionary } from 'cmu-pronouncing-dictionary';

import type { PartOfSpeech } from '@/shared/catalog/word-schema';

import { convertArpabetToIpa, listVowels } from './arpabet';

const VARIANT_KEY_SUFFIXES = ['', '(1)', '(2)', '(3)', '(4)'];
const FULL_ATE_ENDING = /EY\d T$/;

function listVariants(headword: string): string[] {
  return VARIANT_KEY_SUFFIXES.map((suffix) => headword.toLowerCase() + suffix)
    .filter((key) => Object.hasOwn(dictionary, key))
    .flatMap((key) => dictionary[key]?.replace(/ #.*/, '') ?? []);
}

function findPrimaryStressIndex(arpabet: string): number {
  return listVowels(arpabet).findIndex((vowel) => vowel.endsWith('1'));
}

function hasOnePrimaryStress(arpabet: string): boolean {
  return listVowels(arpabet).filter((vowel) => vowel.endsWith('1')).length === 1;
}

/** In a word of three or more syllables, -ate is /eɪt/ in a verb and usually /ət/ otherwise. */
function matchesAteEnding(arpabet: string, partOfSpeech: PartOfSpeech): boolean {
  if (partOfSpeech === 'verb') return FULL_ATE_ENDING.test(arpabet);
  return listVowels(arpabet).length < 3 || !FULL_ATE_ENDING.test(arpabet);
}

/** Of a two-syllable pair such as "conduct", the noun stresses the first syllable, the verb the second. */
function matchesStressShift(arpabet: string, partOfSpeech: PartOfSpeech): boolean {
  if (listVowels(arpabet).length !== 2) return false;
  return partOfSpeech === (findPrimaryStressIndex(arpabet) === 0 ? 'noun' : 'verb');
}

/** Detects pairs whose sound depends on the sense: "sow" by its vowel, "abuse" by its final s or z. */
function areHeteronyms(variants: string[]): boolean {
  const monosyllableVowels = variants.map(listVowels).filter((vowels) => vowels.length === 1);
  const hasEnding = (ending: string): boolean =>
    variants.some((variant) => variant.endsWith(ending));
  return new Set(monosyllableVowels.flat()).size > 1 || (hasEnding(' S') && hasEnding(' Z'));
}

function selectVariant(headword: string, partOfSpeech: PartOfSpeech): string | undefined {
  const variants = listVariants(headword)
    .filter(hasOnePrimaryStress)
    .filter((variant) => !headword.endsWith('ate') || matchesAteEnding(variant, partOfSpeech));

  if (new Set(variants.map(findPrimaryStressIndex)).size > 1) {
    return variants.find((variant) => matchesStressShift(variant, partOfSpeech));
  }
  return areHeteronyms(variants) ? undefined : variants[0];
}

/**
 * Returns the CMU Pronouncing Dictionary's pronunciation of `headword` in IPA, or `undefined` if
 * the word is missing or no rule selects a variant for `partOfSpeech`.
 */
export function findPhonetic(headword: string, partOfSpeech: PartOfSpeech): string | undefined {
  const variant = selectVariant(headword, partOfSpeech);
  return variant === undefined ? undefined : convertArpabetToIpa(variant);
}
