import { z } from 'zod';

import { bundledCatalog as catalog } from '@/shared/catalog/bundled-catalog';
import { questionSchema, type Question, type QuestionPart } from '@/shared/questions/question';
import { listBankQuestions } from '@/shared/questions/question-bank';
import {
  EXAM_FORMATS,
  EXAMS_BY_FORMAT,
  type ExamFormat,
} from '@/shared/questions/question-formats';

/** A shape lists each part as `<correct answers>/<options>`, or as `typed`. */
const FORMAT_RULES: Record<ExamFormat, { count: number; shapes: string[] }> = {
  'gre-text-completion': { count: 300, shapes: ['1/5', '1/3 1/3', '1/3 1/3 1/3'] },
  'gre-sentence-equivalence': { count: 300, shapes: ['2/6'] },
  'sat-words-in-context': { count: 400, shapes: ['1/4'] },
  'toefl-complete-the-words': { count: 100, shapes: [Array(10).fill('typed').join(' ')] },
  'toefl-vocabulary': { count: 200, shapes: ['1/4'] },
  'ielts-paraphrase': { count: 150, shapes: ['1/4'] },
  'ielts-collocation': { count: 150, shapes: ['1/4'] },
  'gmat-reading': { count: 100, shapes: ['1/5'] },
  'cat-reading': { count: 100, shapes: ['1/4'] },
};

const allQuestions = EXAM_FORMATS.flatMap(listBankQuestions);

/** Returns the IDs of the questions that fail `isValid`, so that a failed test names them. */
function findViolations(
  questions: readonly Question[],
  isValid: (question: Question) => boolean,
): string[] {
  return questions.filter((question) => !isValid(question)).map((question) => question.id);
}

function getShape({ parts }: Question): string {
  return parts
    .map(({ options, correctAnswers }) =>
      options ? `${correctAnswers.length}/${options.length}` : 'typed',
    )
    .join(' ');
}

function isLongestOptionCorrect({ options = [], correctAnswers }: QuestionPart): boolean {
  const [longestOption = ''] = [...options].sort((left, right) => right.length - left.length);
  return correctAnswers.includes(longestOption);
}

describe.each(EXAM_FORMATS)('%s', (format) => {
  const questions = listBankQuestions(format);
  const { count, shapes } = FORMAT_RULES[format];

  test('matches the schema', () => {
    const schema = questionSchema.extend({ format: z.literal(format) });

    expect(z.array(schema).safeParse(questions).error).toBeUndefined();
  });

  test(`has ${count} questions`, () => {
    expect(questions).toHaveLength(count);
  });

  test("has the exam's numbers of parts, options and answers", () => {
    expect(findViolations(questions, (question) => shapes.includes(getShape(question)))).toEqual(
      [],
    );
  });

  test("tests only the exam's core words", () => {
    const examWordIds = new Set(
      catalog.listStudyOrder(EXAMS_BY_FORMAT[format]).map(({ id }) => id),
    );

    expect(
      findViolations(questions, ({ wordIds }) => wordIds.every((id) => examWordIds.has(id))),
    ).toEqual([]);
  });

  test('has its longest option as the answer in under 40% of its parts', () => {
    const parts = questions.flatMap((question) => question.parts);

    expect(parts.filter(isLongestOptionCorrect).length / parts.length).toBeLessThan(0.4);
  });
});

test.each(['id', 'text'] as const)('no %s is repeated', (field) => {
  expect(new Set(allQuestions.map((question) => question[field])).size).toBe(allQuestions.length);
});

test('each blank or gap has one part', () => {
  const hasPartForEachBlank = ({ text, parts }: Question): boolean =>
    parts.length === (text.match(/_+/g)?.length ?? 1);

  expect(findViolations(allQuestions, hasPartForEachBlank)).toEqual([]);
});

test('each choice has distinct options that include its answers', () => {
  const isValidPart = ({ options, correctAnswers }: QuestionPart): boolean =>
    !options ||
    (new Set(options).size === options.length &&
      correctAnswers.every((answer) => options.includes(answer)));

  expect(findViolations(allQuestions, ({ parts }) => parts.every(isValidPart))).toEqual([]);
});

test('each option has a note', () => {
  const hasNotes = ({ options, optionNotes }: QuestionPart): boolean =>
    options?.length === optionNotes?.length;

  expect(findViolations(allQuestions, ({ parts }) => parts.every(hasNotes))).toEqual([]);
});

test('at least half of the text completions have several blanks', () => {
  const questions = listBankQuestions('gre-text-completion');

  expect(questions.filter(({ parts }) => parts.length > 1).length).toBeGreaterThanOrEqual(150);
});

test.each([
  ['GRE', 800, 0.9],
  ['SAT', 400, 0.85],
] as const)(
  'the %s questions cover the first %d words to at least %d',
  (exam, wordCount, minShare) => {
    const formats = EXAM_FORMATS.filter((format) => EXAMS_BY_FORMAT[format] === exam);
    const testedIds = new Set(formats.flatMap(listBankQuestions).flatMap(({ wordIds }) => wordIds));
    const firstWords = catalog.listStudyOrder(exam).slice(0, wordCount);

    expect(
      firstWords.filter(({ id }) => testedIds.has(id)).length / wordCount,
    ).toBeGreaterThanOrEqual(minShare);
  },
);
