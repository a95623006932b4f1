import type { Catalog } from '@/shared/catalog/catalog';
import type { Topic } from '@/shared/catalog/word-group-schema';
import type { Word } from '@/shared/catalog/word-schema';

const ROOT_LENGTH = 5;
const STEM_LENGTH = 4;

/** The stems of words that definitions use whatever their subject. */
const IGNORED_STEMS = new Set(
  (
    'the and for not you your its who that with from into onto than what when whic some very way ' +
    'espe ofte usua havi bein make maki thin pers peop othe anot one are has can abou rela show ' +
    'noun verb adje adve'
  ).split(' '),
);

/** Subject topics whose words are as interchangeable as those of a meaning group. */
const MEANING_LIKE_TOPIC_IDS = ['linking-ideas', 'describing-trends'];

/** What the catalog says about a word's meaning, in a form that is quick to compare. */
export interface WordProfile {
  word: Word;
  /** The headword, its synonyms and their synonyms. */
  synonyms: string[];
  /** The antonyms of the word and of its synonyms. */
  antonyms: string[];
  /** The keyword stems of the headword, all its definitions and its synonyms. */
  stems: string[];
  /** The topics and meaning groups of the word and of its synonyms. */
  topics: Topic[];
}

export function listKeywordStems(text: string): string[] {
  return (text.toLowerCase().match(/[a-z]{3,}/g) ?? [])
    .map((keyword) => keyword.slice(0, STEM_LENGTH))
    .filter((stem) => !IGNORED_STEMS.has(stem));
}

export function findWords(catalog: Catalog, terms: string[]): Word[] {
  return terms.flatMap((term) => catalog.findWord(term) ?? []);
}

export function createWordProfile(catalog: Catalog, word: Word): WordProfile {
  const relatives = [word, ...findWords(catalog, word.synonyms)];
  return {
    word,
    synonyms: [word.headword, ...relatives.flatMap(({ synonyms }) => synonyms)],
    antonyms: relatives.flatMap(({ antonyms }) => antonyms),
    stems: listKeywordStems([word.headword, ...word.definitions, ...word.synonyms].join(' ')),
    topics: relatives.flatMap(({ id }) =>
      catalog.listTopics().filter(({ wordIds }) => wordIds.includes(id)),
    ),
  };
}

export function haveCommonItem<Item>(left: readonly Item[], right: readonly Item[]): boolean {
  return left.some((item) => right.includes(item));
}

/** True for "credulous" and "incredulous", and for "economy" and "economical". */
export function haveSameRoot(left: Word, right: Word): boolean {
  return (
    left.headword.includes(right.headword.slice(0, ROOT_LENGTH)) ||
    right.headword.includes(left.headword.slice(0, ROOT_LENGTH))
  );
}

function isMeaningGroup({ id, kind }: Topic): boolean {
  return kind === 'meaning' || MEANING_LIKE_TOPIC_IDS.includes(id);
}

/** Errs towards true, because rejecting a good distractor costs nothing. */
export function mayShareMeaning(left: WordProfile, right: WordProfile): boolean {
  return (
    haveCommonItem(left.stems, right.stems) ||
    haveCommonItem(left.synonyms, right.synonyms) ||
    haveCommonItem(left.antonyms, right.antonyms) ||
    haveCommonItem(left.topics.filter(isMeaningGroup), right.topics)
  );
}
