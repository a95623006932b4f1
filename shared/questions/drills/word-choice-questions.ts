import { getHeadword } from '@/shared/catalog/localize-word';
import { hasSynonym } from '@/shared/catalog/synonyms';
import type { Word } from '@/shared/catalog/word-schema';
import { BLANK, type Question, type QuestionPart } from '@/shared/questions/question';
import { shuffleItems } from '@/shared/random/shuffle';
import type { Accent } from '@/shared/settings/settings';

import { canBeOption, isFunctionWord, listAntonymOptions, selectDistractors } from './distractors';
import type { DrillContext } from './drill-context';
import { mayHaveSamePolarity } from './polarity';
import {
  createBlankSentence,
  describeWord,
  markHeadword,
  MASK,
  maskHeadword,
} from './question-text';
import {
  createAnswerProfile,
  findWords,
  haveCommonItem,
  haveSameRoot,
  isSubjectTerm,
  listKeywordStems,
  mayShareMeaning,
  type WordProfile,
} from './word-profile';

const ARTICLE_PATTERN = new RegExp(`\\b(a)n? (?=${BLANK})`, 'i');

function createHeadwordPart(answer: Word, distractors: Word[], accent: Accent): QuestionPart {
  const words = [answer, ...distractors];
  return {
    options: words.map((word) => getHeadword(word, accent)),
    correctAnswers: [getHeadword(answer, accent)],
    optionNotes: words.map((word) => describeWord(word, accent)),
  };
}

function isPhrase({ headword }: Word): boolean {
  return headword.includes(' ');
}

/** Gives the meaning and asks for the headword. The distractors of a phrase are phrases. */
export function buildHeadwordQuestion(word: Word, context: DrillContext): Question | undefined {
  const meaning = maskHeadword(word.definitions[0], word.headword);
  if (meaning === MASK) return undefined;
  const distractors = selectDistractors(createAnswerProfile(context.catalog, word), context, {
    isEligible: (candidate) => isPhrase(candidate) === isPhrase(word),
  });
  if (!distractors) return undefined;
  return {
    id: `meaning:${word.id}`,
    format: 'meaning',
    text: `Which one has this meaning?\n\n${meaning}`,
    wordIds: [word.id],
    parts: [createHeadwordPart(word, distractors, context.accent)],
    explanation: describeWord(word, context.accent),
  };
}

/** Words of one subject or one polarity often fit the same sentence without being synonyms. */
function mayFitSameContext(tested: WordProfile, candidate: WordProfile): boolean {
  return haveCommonItem(tested.topics, candidate.topics) || mayHaveSamePolarity(tested, candidate);
}

/** Adverbs and connectives fit most blanks, and a custom word's example may hold no clue, so they get none. */
export function buildBlankQuestion(word: Word, context: DrillContext): Question | undefined {
  if (isFunctionWord(word.partOfSpeech) || word.isCustom) return undefined;
  const sentence = createBlankSentence(word);
  if (!sentence) return undefined;

  const tested = createAnswerProfile(context.catalog, word);
  const sentenceStems = listKeywordStems(sentence);
  const distractors = selectDistractors(tested, context, {
    // A general word, such as "spectacular" or "hindrance", fits too many sentences.
    isEligible: (candidate) => isSubjectTerm(context.catalog, candidate),
    isUnsafe: (candidate) =>
      mayFitSameContext(tested, candidate) || haveCommonItem(sentenceStems, candidate.stems),
  });
  if (!distractors) return undefined;
  return {
    id: `blank:${word.id}`,
    format: 'blank',
    text: sentence.replace(ARTICLE_PATTERN, '$1(n) '),
    wordIds: [word.id],
    parts: [createHeadwordPart(word, distractors, context.accent)],
    explanation: describeWord(word, context.accent),
  };
}

/**
 * The answer is a catalog word, so that it does not stand out as the only easy option. It lists `word`
 * as its own synonym, so that the two words match in the sense that their notes give.
 */
export function buildSynonymQuestion(word: Word, context: DrillContext): Question | undefined {
  const { catalog, accent, random } = context;
  const synonym = shuffleItems(findWords(catalog, word.synonyms), random).find(
    (candidate) =>
      canBeOption(candidate, word.partOfSpeech) &&
      !haveSameRoot(candidate, word) &&
      hasSynonym(candidate, word.headword),
  );
  if (!synonym) return undefined;

  const tested = createAnswerProfile(catalog, word);
  const answer = createAnswerProfile(catalog, synonym);
  const distractors = selectDistractors(tested, context, {
    preferredWords: shuffleItems(listAntonymOptions(catalog, word), random).slice(0, 1),
    // The catalog lists synonyms for first senses only, so a second sense could match unnoticed.
    isEligible: ({ definitions }) => definitions.length === 1,
    isUnsafe: (candidate) =>
      mayFitSameContext(tested, candidate) || mayShareMeaning(answer, candidate),
  });
  if (!distractors) return undefined;
  return {
    id: `synonym:${word.id}`,
    format: 'synonym',
    text: `Which is closest in meaning to ${markHeadword(word, accent)}?`,
    wordIds: [word.id],
    parts: [createHeadwordPart(synonym, distractors, accent)],
    explanation: `${describeWord(word, accent)}\n${describeWord(synonym, accent)}`,
  };
}
