import { z } from 'zod';

import { bundledCatalog as catalog } from '@/shared/catalog/bundled-catalog';
import { bundledLoaders } from '@/shared/catalog/bundled-loaders';
import { EXAM_CODES } from '@/shared/catalog/exams';
import { TRANSLATION_LANGUAGES } from '@/shared/catalog/languages';
import { wordDetailsSchema, type WordDetails } from '@/shared/catalog/word-details-schema';
import { rootSchema, topicSchema } from '@/shared/catalog/word-group-schema';
import type { Word } from '@/shared/catalog/word-schema';

import { detailFiles } from './lazy-files';

const BRITISH_IPA_PATTERN = /^[ˈˌː abdefhijklmnprstuvwzæðŋɑɒɔəɜɡɪʃʊʌʒθx]+$/;
const SCRIPT_PATTERNS = { 'zh-Hans': /\p{sc=Han}/u, es: /\p{sc=Latin}/u, hi: /\p{sc=Devanagari}/u };

const letters = Object.keys(detailFiles);
const allDetails = letters.flatMap((letter) => bundledLoaders.listDetails(letter));
const priorityWords = EXAM_CODES.flatMap((exam) => catalog.listStudyOrder(exam).slice(0, 1000));

/** Returns the IDs of the `words` that fail `isValid`, so that a failed test names them. */
function findViolations(
  words: readonly Word[],
  isValid: (details: WordDetails, word: Word) => unknown,
): string[] {
  return words.filter((word) => !isValid(catalog.getDetails(word.id), word)).map((word) => word.id);
}

function findUnknownIds(wordIds: string[]): string[] {
  return wordIds.filter((wordId) => !catalog.getWord(wordId));
}

describe('word details', () => {
  const words = catalog.listWords(null);

  test('match the schema', () => {
    expect(z.array(wordDetailsSchema).safeParse(allDetails).error).toBeUndefined();
  });

  test('each belongs to a word', () => {
    expect(findUnknownIds(allDetails.map(({ id }) => id))).toEqual([]);
  });

  test("each is the only one of its word, in that word's file", () => {
    expect(allDetails.filter((details) => catalog.getDetails(details.id) !== details)).toEqual([]);
  });

  test('each priority word has a mnemonic', () => {
    expect(findViolations(priorityWords, ({ mnemonic }) => mnemonic)).toEqual([]);
  });

  test('no mnemonic is repeated', () => {
    const mnemonics = allDetails.flatMap(({ mnemonic }) => mnemonic ?? []);

    expect(new Set(mnemonics).size).toBe(mnemonics.length);
  });

  test('each priority word has collocations', () => {
    expect(findViolations(priorityWords, ({ collocations }) => collocations)).toEqual([]);
  });

  test("at least half of GRE's priority words have morphemes", () => {
    const greWords = catalog.listStudyOrder('GRE').slice(0, 1000);

    expect(findViolations(greWords, ({ morphemes }) => morphemes).length).toBeLessThanOrEqual(500);
  });

  test('each IELTS word has British IPA', () => {
    const hasBritishIpa = ({ britishPhonetic = '' }: WordDetails): boolean =>
      BRITISH_IPA_PATTERN.test(britishPhonetic);

    expect(findViolations(catalog.listWords('IELTS'), hasBritishIpa)).toEqual([]);
  });

  test('a word with a second-sense collocation has a second definition', () => {
    const hasSecondDefinition = (details: WordDetails, word: Word): boolean =>
      !details.secondSenseCollocation || word.definitions.length > 1;

    expect(findViolations(words, hasSecondDefinition)).toEqual([]);
  });

  test("a form is another entry's headword only if that entry's family has this word too", () => {
    const listRelatives = (wordId: string): Word[] =>
      (catalog.getDetails(wordId).wordForms ?? []).flatMap(
        ({ form }) => catalog.findWord(form) ?? [],
      );
    const hasOnlyMutualRelatives = (_details: WordDetails, word: Word): boolean =>
      listRelatives(word.id).every((relative) => listRelatives(relative.id).includes(word));

    expect(findViolations(words, hasOnlyMutualRelatives)).toEqual([]);
  });

  test('each distinction starts with its confusable word', () => {
    const startsWithWord = ({ confusables = [] }: WordDetails): boolean =>
      confusables.every(({ word, distinction }) => distinction.startsWith(word));

    expect(findViolations(words, startsWithWord)).toEqual([]);
  });
});

describe.each([
  { name: 'roots', groups: catalog.listRoots(), schema: rootSchema, minCount: 250 },
  { name: 'topics', groups: catalog.listTopics(), schema: topicSchema, minCount: 40 },
])('$name', ({ groups, schema, minCount }) => {
  test(`are at least ${minCount} and match the schema`, () => {
    expect(z.array(schema).min(minCount).safeParse(groups).error).toBeUndefined();
  });

  test('have unique IDs', () => {
    expect(new Set(groups.map(({ id }) => id)).size).toBe(groups.length);
  });

  test('list only core words', () => {
    const wordIds = groups.flatMap((group) => group.wordIds);

    expect(wordIds.filter((wordId) => catalog.getWord(wordId)?.isBonus !== false)).toEqual([]);
  });

  test('list each word once', () => {
    expect(groups.filter(({ wordIds }) => new Set(wordIds).size < wordIds.length)).toEqual([]);
  });
});

describe.each(TRANSLATION_LANGUAGES)('%s translations', (language) => {
  const translations = bundledLoaders.getTranslations(language);

  test('each belongs to a word', () => {
    expect(findUnknownIds(Object.keys(translations))).toEqual([]);
  });

  test('cover the priority, TOEFL and IELTS words', () => {
    const words = [...priorityWords, ...catalog.listWords('TOEFL'), ...catalog.listWords('IELTS')];

    expect(findViolations(words, ({ id }) => catalog.getTranslation(id, language))).toEqual([]);
  });

  test("are in the language's script", () => {
    expect(
      Object.values(translations).filter((text) => !SCRIPT_PATTERNS[language].test(text)),
    ).toEqual([]);
  });
});
