import { memoize } from 'es-toolkit/function/memoize';

import type { Catalog } from '@/shared/catalog/catalog';
import type { Topic } from '@/shared/catalog/word-group-schema';
import type { Word } from '@/shared/catalog/word-schema';

const ROOT_LENGTH = 5;
const STEM_LENGTH = 4;

/** Words that definitions use whatever their subject. */
const STOP_WORDS = new Set(
  (
    'the and for not you your its who that with from into than what when which someone something ' +
    'very way especially often usually having being make making thing things person people other ' +
    'others another one are has can about relating showing used noun verb adjective adverb'
  ).split(' '),
);

/** Subject topics whose words are as interchangeable as those of a meaning group. */
const MEANING_LIKE_TOPIC_IDS = ['linking-ideas', 'describing-trends'];

/** The adjectives of other subjects, such as "compulsory", are in general use too. */
const SCIENCE_TOPIC_IDS = [
  'astronomy',
  'biology',
  'food-and-farming',
  'geology',
  'physics-and-chemistry',
];

/** What the catalog says about a word's meaning, in a form that is quick to compare. */
export interface WordProfile {
  word: Word;
  /** The headword, its synonyms and their synonyms. */
  synonyms: string[];
  /** The antonyms of the word and of its synonyms. */
  antonyms: string[];
  /** The keyword stems of the headword, all its definitions and its synonyms. */
  stems: string[];
  /** The keyword stems of its synonyms' and antonyms' definitions. Only an answer needs them. */
  relatedStems?: string[];
  /** The topics and meaning groups of the word and of its synonyms. */
  topics: Topic[];
}

const indexTopicsByWordId = memoize((topics: readonly Topic[]) => {
  const topicsByWordId = new Map<string, Topic[]>();
  for (const topic of topics) {
    const singleton = [topic];
    topic.wordIds.forEach((wordId) =>
      topicsByWordId.set(wordId, topicsByWordId.get(wordId)?.concat(topic) ?? singleton),
    );
  }
  return topicsByWordId;
});

function listWordTopics(catalog: Catalog, { id }: Word): Topic[] {
  return indexTopicsByWordId(catalog.listTopics()).get(id) ?? [];
}

export function listKeywordStems(text: string): string[] {
  return (text.toLowerCase().match(/[a-z]{3,}/g) ?? [])
    .filter((keyword) => !STOP_WORDS.has(keyword))
    .map((keyword) => keyword.slice(0, STEM_LENGTH));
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
    topics: relatives.flatMap((relative) => listWordTopics(catalog, relative)),
  };
}

/** Widens the profile with the keywords that define the word's synonyms and antonyms. */
export function createAnswerProfile(catalog: Catalog, word: Word): WordProfile {
  const profile = createWordProfile(catalog, word);
  const relatives = findWords(catalog, [...word.synonyms, ...word.antonyms]);
  const relatedText = relatives.map(({ definitions }) => definitions[0]).join(' ');
  // An antonym that is defined as "unusual" relates the word to "usual".
  return {
    ...profile,
    relatedStems: listKeywordStems(relatedText.replace(/\bun(\w+)/gi, '$& $1')),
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

/** True for a word with one sense that is tied to a subject, such as "aquatic" or "legislate". */
export function isSubjectTerm(catalog: Catalog, word: Word): boolean {
  const topics = listWordTopics(catalog, word);
  if (word.definitions.length > 1 || topics.every(isMeaningGroup)) return false;
  return (
    word.partOfSpeech !== 'adjective' ||
    word.definitions[0].startsWith('Relating to') ||
    topics.some(({ id }) => SCIENCE_TOPIC_IDS.includes(id))
  );
}

/** Errs towards true, because rejecting a good distractor costs nothing. */
export function mayShareMeaning(left: WordProfile, right: WordProfile): boolean {
  return (
    haveCommonItem(left.stems, right.stems) ||
    haveCommonItem(left.relatedStems ?? [], right.stems) ||
    haveCommonItem(left.synonyms, right.synonyms) ||
    haveCommonItem(left.antonyms, right.antonyms) ||
    haveCommonItem(left.topics.filter(isMeaningGroup), right.topics)
  );
}
