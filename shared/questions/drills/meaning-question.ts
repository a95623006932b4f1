import { respellHeadword } from '@/shared/catalog/localize-word';
import { listSenses, type Sense } from '@/shared/catalog/senses';
import type { Word } from '@/shared/catalog/word-schema';
import type { Question, QuestionPart } from '@/shared/questions/question';
import { shuffleItems } from '@/shared/random/shuffle';
import type { Accent } from '@/shared/settings/settings';

import { canBeOption, listAntonymOptions, selectDistractors } from './distractors';
import type { DrillContext } from './drill-context';
import { describeWord, markHeadword } from './question-text';
import { buildHeadwordQuestion } from './word-choice-questions';
import {
  createAnswerProfile,
  createWordProfile,
  findWords,
  mayShareMeaning,
  type WordProfile,
} from './word-profile';

const SECOND_SENSE_PROBABILITY = 0.4;

function createDefinitionPart(
  word: Word,
  definition: string,
  distractors: Word[],
  accent: Accent,
): QuestionPart {
  return {
    options: [definition, ...distractors.map(({ definitions }) => definitions[0])],
    correctAnswers: [definition],
    optionNotes: [
      describeWord(word, accent, definition),
      ...distractors.map((distractor) => describeWord(distractor, accent)),
    ],
    optionWordIds: [word, ...distractors].map(({ id }) => id),
  };
}

/** Returns at most one antonym and one confusable word. "amicable" is too close to "amiable" to be one. */
function selectTemptingWords(tested: WordProfile, { catalog, random }: DrillContext): Word[] {
  const { confusables = [] } = catalog.getDetails(tested.word.id);
  const confusableTerms = confusables.map(({ word }) => word);
  const confusableWords = findWords(catalog, confusableTerms).filter(
    (candidate) =>
      canBeOption(candidate, tested.word.partOfSpeech) &&
      !mayShareMeaning(tested, createWordProfile(catalog, candidate)),
  );
  return [listAntonymOptions(catalog, tested.word), confusableWords].flatMap((words) =>
    shuffleItems(words, random).slice(0, 1),
  );
}

function buildFirstSenseQuestion(word: Word, context: DrillContext): Question | undefined {
  const { catalog, accent } = context;
  const tested = createAnswerProfile(catalog, word);
  const preferredWords = selectTemptingWords(tested, context);
  const distractors = selectDistractors(tested, context, { preferredWords });
  if (!distractors) return undefined;
  return {
    id: `meaning:${word.id}`,
    format: 'meaning',
    text: `What does ${markHeadword(word, accent)} mean?`,
    wordIds: [word.id],
    parts: [createDefinitionPart(word, word.definitions[0], distractors, accent)],
    explanation: describeWord(word, accent),
  };
}

function buildSecondSenseQuestion(
  word: Word,
  { partOfSpeech, definition }: Sense,
  collocation: string,
  context: DrillContext,
): Question | undefined {
  const { catalog, accent } = context;
  const distractors = selectDistractors(createAnswerProfile(catalog, word), context, {
    partOfSpeech,
  });
  if (!distractors) return undefined;
  const phrase = respellHeadword(collocation, word, accent);
  return {
    id: `meaning:${word.id}:2`,
    format: 'meaning',
    text: `What does ${markHeadword(word, accent)} mean in “${phrase}”?`,
    wordIds: [word.id],
    parts: [createDefinitionPart(word, definition, distractors, accent)],
    explanation: `${describeWord(word, accent, definition)} It can also mean: ${word.definitions[0]}`,
  };
}

export function buildMeaningQuestion(word: Word, context: DrillContext): Question | undefined {
  // A learner's meaning, often in another language, would stand out among the catalog's definitions.
  if (word.isCustom) return buildHeadwordQuestion(word, context);
  if (context.isFirstSenseOnly) return buildFirstSenseQuestion(word, context);
  const collocation = context.catalog.getDetails(word.id).secondSenseCollocation;
  const [, secondSense] = listSenses(word);
  return collocation && secondSense && context.random() < SECOND_SENSE_PROBABILITY
    ? buildSecondSenseQuestion(word, secondSense, collocation, context)
    : buildFirstSenseQuestion(word, context);
}
