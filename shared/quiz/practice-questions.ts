import type { Catalog } from '@/shared/catalog/catalog';
import type { ExamSelection } from '@/shared/catalog/exams';
import type { Word } from '@/shared/catalog/word-schema';
import { shuffleItems, type RandomGenerator } from '@/shared/random/shuffle';

import { createBlankSentence } from './blank-sentence';
import { haveSameRoot, selectDistractors } from './distractors';
import type { QuestionContent } from './quiz-session';

/** Returns `undefined` if `word` does not allow this kind of question. The answer is the first option. */
type QuestionBuilder = (
  word: Word,
  distractors: Word[],
  catalog: Catalog,
) => Pick<QuestionContent, 'stem' | 'options'> | undefined;

const listHeadwords = (words: Word[]): string[] => words.map((word) => word.headword);

const buildMeaningQuestion: QuestionBuilder = (word, distractors) => ({
  stem: `What does “${word.headword}” mean?`,
  options: [word, ...distractors].map(({ definitions }) => definitions[0]),
});

const buildBlankQuestion: QuestionBuilder = (word, distractors) => ({
  stem: createBlankSentence(word),
  options: listHeadwords([word, ...distractors]),
});

/** The answer is a catalog word, so that it does not stand out as the only easy option. */
const buildSynonymQuestion: QuestionBuilder = (word, distractors, catalog) => {
  const synonym = word.synonyms
    .flatMap((term) => catalog.findWord(term) ?? [])
    .find(
      (candidate) =>
        candidate.partOfSpeech === word.partOfSpeech &&
        !candidate.isBonus &&
        !haveSameRoot(candidate, word),
    );
  return (
    synonym && {
      stem: `Which word is closest in meaning to “${word.headword}”?`,
      options: listHeadwords([synonym, ...distractors]),
    }
  );
};

const QUESTION_BUILDERS = [buildMeaningQuestion, buildBlankQuestion, buildSynonymQuestion];

/** Builds a question of a random kind, or returns `undefined` if `word` has too few distractors. */
export function buildPracticeQuestion(
  catalog: Catalog,
  exam: ExamSelection,
  word: Word,
  random: RandomGenerator,
): QuestionContent | undefined {
  const distractors = selectDistractors(word, catalog.listStudyOrder(exam), random);
  if (!distractors) return undefined;
  const [question] = shuffleItems(QUESTION_BUILDERS, random).flatMap(
    (build) => build(word, distractors, catalog) ?? [],
  );
  const explanation = `${word.headword}: ${word.definitions[0]}`;
  return question && { ...question, wordId: word.id, correctIndex: 0, explanation };
}
