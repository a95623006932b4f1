import { createSeededRandom } from '@/dev/fakes/seeded-random';
import { bundledCatalog as catalog } from '@/shared/catalog/bundled-catalog';
import { findHeadwordRanges } from '@/shared/catalog/headword-match';

import { createBlankSentence } from './blank-sentence';
import { buildPracticeQuestion } from './practice-questions';
import { questionContentSchema } from './quiz-session';

const random = createSeededRandom(1);
const WORDS = catalog.listWords(null);
const QUESTIONS = WORDS.flatMap((word) => {
  const question = buildPracticeQuestion(catalog, null, word, random);
  const distractors =
    question?.options.slice(1).flatMap((option) => catalog.findWord(option) ?? []) ?? [];
  return question ? [{ ...question, word, distractors }] : [];
});

it('builds a valid question with distinct options for over 99% of the catalog', () => {
  expect(QUESTIONS.length).toBeGreaterThan(0.99 * WORDS.length);
  expect(
    QUESTIONS.filter(
      (question) =>
        !questionContentSchema.safeParse(question).success || new Set(question.options).size < 4,
    ),
  ).toEqual([]);
});

it.each(['What does', '_____', 'closest in meaning'])('often asks with "%s"', (stemPart) => {
  expect(QUESTIONS.filter(({ stem }) => stem.includes(stemPart)).length).toBeGreaterThan(
    WORDS.length / 5,
  );
});

it('uses only distractors with the same part of speech', () => {
  expect(
    QUESTIONS.filter(({ word, distractors }) =>
      distractors.some(({ partOfSpeech }) => partOfSpeech !== word.partOfSpeech),
    ),
  ).toEqual([]);
});

it('uses no synonym of the word as a distractor', () => {
  const faults = QUESTIONS.filter(({ word, distractors }) =>
    distractors.some(
      ({ headword, synonyms }) =>
        word.synonyms.includes(headword) || synonyms.includes(word.headword),
    ),
  );

  expect(faults).toEqual([]);
});

it('leaves no article, suffix or headword that identifies the answer to a blank', () => {
  const faults = WORDS.filter((word) => {
    const stem = createBlankSentence(word);
    return /\ban? _|_[a-z]/i.test(stem) || findHeadwordRanges(stem, word.headword).length > 0;
  });

  expect(faults).toEqual([]);
});
