import { createAnswer, findTestQuestion } from '@/e2e/support/test-questions';
import { createQuizSession } from '@/e2e/support/test-records';
import type { Answer, Question } from '@/shared/questions/question';

import type { QuizItem } from './practice-session';
import { convertQuizSession } from './quiz';
import { computeScore, listFormatResults, listMissedWordIds } from './quiz-results';

const CHOICE = findTestQuestion('toefl-vocabulary');
const GAPS = findTestQuestion('toefl-complete-the-words');

function createItem(question: Question, answer: Answer | null, elapsedMs = 0): QuizItem {
  return { question, answer, answeredAt: null, elapsedMs };
}

it('scores typed gaps by their correct share', () => {
  expect(computeScore([createItem(GAPS, createAnswer(GAPS, 'correct').slice(0, 7))])).toBe(0.7);
});

it('gives a converted AI quiz the score that it stores', () => {
  expect(computeScore(convertQuizSession(createQuizSession(3)).items)).toBe(3);
});

it('lists a word that was missed twice once', () => {
  const item = createItem(CHOICE, createAnswer(CHOICE, 'incorrect'));

  expect(listMissedWordIds([item, item], 'exam')).toEqual(CHOICE.wordIds);
});

it(`lists the word of "I don't know" as missed`, () => {
  expect(listMissedWordIds([createItem(CHOICE, [[]])], 'exam')).toEqual(CHOICE.wordIds);
});

it.each([
  ['question', null],
  ['gap', createAnswer(GAPS, 'correct').slice(0, 1)],
])('lists no missed word for an unanswered %s of a timed set', (_description, answer) => {
  expect(listMissedWordIds([createItem(GAPS, answer)], 'timed')).toEqual([]);
});

it('gives each format its score and the mean time of the questions that were shown', () => {
  const results = listFormatResults([
    createItem(CHOICE, createAnswer(CHOICE, 'correct'), 10_000),
    createItem(CHOICE, createAnswer(CHOICE, 'incorrect'), 20_000),
    createItem(CHOICE, null),
    createItem(GAPS, null),
  ]);

  expect(results).toEqual([
    { format: GAPS.format, questionCount: 1, score: 0, meanElapsedMs: null },
    { format: CHOICE.format, questionCount: 3, score: 1, meanElapsedMs: 15_000 },
  ]);
});
