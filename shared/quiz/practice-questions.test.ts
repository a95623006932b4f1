import { createSeededRandom } from '@/dev/fakes/seeded-random';
import { createProgressView } from '@/e2e/support/test-progress-view';
import { getGreWord, getTestWord, GRE_STUDY_ORDER } from '@/e2e/support/test-words';
import { bundledCatalog } from '@/shared/catalog/bundled-catalog';
import { buildDictationQuestion } from '@/shared/questions/drills/typed-questions';
import { EXAM_FORMATS, EXAMS_BY_FORMAT } from '@/shared/questions/question-formats';

import {
  buildDictationReplacement,
  findBankQuestions,
  listPracticeFormats,
  selectPracticeQuestions,
} from './practice-questions';

const CONTEXT = {
  catalog: bundledCatalog,
  exam: 'GRE',
  accent: 'en-US',
  progressView: createProgressView({}),
  getResult: () => undefined,
  random: createSeededRandom(1),
} as const;
const GRE_MIX = { formats: listPracticeFormats('exam', 'GRE'), questionCount: 10 };

it('offers every format of the bank for All exams', () => {
  expect(listPracticeFormats('timed', null)).toEqual(EXAM_FORMATS);
});

describe('selectPracticeQuestions', () => {
  it("mixes the exam's formats", () => {
    const questions = selectPracticeQuestions(GRE_STUDY_ORDER, GRE_MIX, CONTEXT);

    expect(new Set(questions.map(({ format }) => format))).toEqual(
      new Set(['gre-text-completion', 'gre-sentence-equivalence']),
    );
  });

  it('adds drills if the source has too few bank questions', () => {
    const words = [getTestWord('ambivalent'), ...GRE_STUDY_ORDER.slice(-9)];

    const questions = selectPracticeQuestions(words, GRE_MIX, CONTEXT);

    const bankQuestions = questions.filter(({ format }) => format in EXAMS_BY_FORMAT);
    expect(questions).toHaveLength(10);
    expect(new Set(bankQuestions)).toEqual(new Set(findBankQuestions(words, GRE_MIX.formats)));
  });

  it('asks each word of a source that has no bank question', () => {
    const wordIds = ['albeit', 'despite', 'via', 'whereas'];

    const questions = selectPracticeQuestions(wordIds.map(getTestWord), GRE_MIX, CONTEXT);

    expect(questions.flatMap((question) => question.wordIds).sort()).toEqual(wordIds);
  });
});

it('replaces the dictation of a deleted word with a typing question', () => {
  const dictation = { ...buildDictationQuestion(getGreWord(0), CONTEXT), wordIds: ['deleted-id'] };

  expect(buildDictationReplacement(dictation, CONTEXT).format).toBe('typing');
});
