import { createSeededRandom } from '@/dev/fakes/seeded-random';
import { bundledCatalog as catalog, bundledCatalogData } from '@/shared/catalog/bundled-catalog';
import { bundledLoaders } from '@/shared/catalog/bundled-loaders';
import { createCatalog } from '@/shared/catalog/catalog';
import type { Word } from '@/shared/catalog/word-schema';
import { MAX_MEANING_LENGTH } from '@/shared/my-words/custom-word';
import { BLANK, questionSchema, type Question } from '@/shared/questions/question';
import { DRILL_FORMATS, type DrillFormat } from '@/shared/questions/question-formats';
import type { Accent } from '@/shared/settings/settings';

import { buildDrillQuestion } from './build-drill-question';
import { createAnswerProfile, createWordProfile, mayShareMeaning } from './word-profile';

const getWord = (wordId: string): Word => catalog.getWord(wordId) as Word;

function buildQuestion(
  word: Word,
  format: DrillFormat,
  accent: Accent = 'en-US',
  seed = 1,
): Question {
  const random = createSeededRandom(seed);
  return buildDrillQuestion(word, { catalog, exam: null, accent, formats: [format], random });
}

describe('the question of every catalog word', () => {
  const random = createSeededRandom(1);
  const context = { catalog, exam: null, accent: 'en-US', formats: DRILL_FORMATS, random } as const;
  const questions = catalog.listWords(null).map((word) => buildDrillQuestion(word, context));
  const choices = questions.flatMap(({ id, wordIds, parts: [part] }) =>
    part?.options ? [{ ...part, id, wordIds, options: part.options }] : [],
  );

  it('matches the schema', () => {
    expect(questions.filter((question) => !questionSchema.safeParse(question).success)).toEqual([]);
  });

  it('has its answer among four distinct options', () => {
    const invalidChoices = choices.filter(
      ({ options, correctAnswers: [answer = ''] }) =>
        new Set(options).size !== 4 || !options.includes(answer),
    );

    expect(invalidChoices).toEqual([]);
  });

  it('offers no bonus word but the tested one', () => {
    const bonusTerms = choices.flatMap(({ options, optionWordIds, wordIds }) =>
      (optionWordIds ?? options).filter((term) => {
        const word = catalog.findWord(term);
        return !word || (word.isBonus && !wordIds.includes(word.id));
      }),
    );

    expect(bonusTerms).toEqual([]);
  });

  it('keeps each note and word ID with its shuffled option', () => {
    const misalignedChoices = choices.filter(({ options, optionNotes, optionWordIds }) =>
      options.some((option, index) => {
        const expectedStart = optionWordIds
          ? `${getWord(optionWordIds[index] ?? '').headword}: ${option}`
          : `${option}: `;
        return !optionNotes?.[index]?.startsWith(expectedStart);
      }),
    );

    expect(misalignedChoices).toEqual([]);
  });
});

it.each(['albeit', 'despite', 'notwithstanding', 'via', 'whereas', 'thus'])(
  'asks for the meaning of "%s" in place of a blank',
  (wordId) => {
    expect(buildQuestion(getWord(wordId), 'blank').format).toBe('meaning');
  },
);

it.each([
  ['perspicacious', 'erudite'],
  ['despite', 'albeit'],
  ['conventional', 'mundane'],
])('rejects "%s" as a distractor for "%s"', (distractorId, answerId) => {
  const answer = createAnswerProfile(catalog, getWord(answerId));

  expect(mayShareMeaning(answer, createWordProfile(catalog, getWord(distractorId)))).toBe(true);
});

it.each([
  ['antonym', 'utopia', 'dystopia'],
  ['confusable word', 'faction', 'fraction'],
])('offers the meaning of the %s', (_, wordId, expectedWordId) => {
  expect(buildQuestion(getWord(wordId), 'meaning').parts[0]?.optionWordIds).toContain(
    expectedWordId,
  );
});

it('never offers "cooperate" for "comply", which its second sense matches', () => {
  const words = [
    'comply',
    'acquiesce',
    'cooperate',
    'erode',
    'inhabit',
    'evaporate',
    'defy',
    'pollinate',
    'proofread',
  ].map(getWord);
  const smallCatalog = createCatalog({ ...bundledCatalogData, words }, bundledLoaders);
  const random = createSeededRandom(1);
  const context = {
    catalog: smallCatalog,
    exam: null,
    accent: 'en-US',
    formats: ['synonym'],
    random,
  } as const;

  const options = Array.from({ length: 20 }, () =>
    buildDrillQuestion(getWord('comply'), context),
  ).flatMap(({ parts }) => parts[0]?.options);

  expect(options).toContain('acquiesce');
  expect(options).not.toContain('cooperate');
});

it('asks a taught second sense in its collocation', () => {
  const word = getWord('dismiss');
  const question = Array.from({ length: 20 }, (_, index) =>
    buildQuestion(word, 'meaning', 'en-US', index + 1),
  ).find(({ text }) => text.includes('dismiss an employee'));

  expect(question?.parts[0]?.correctAnswers).toEqual([word.definitions[1]]);
});

it.each([
  ['typing', 'en-US', ['candor', 'candour']],
  ['dictation', 'en-GB', ['candour', 'candor']],
  ['blank', 'en-GB', ['candour']],
] as const)('answers %s in %s with %j', (format, accent, expectedAnswers) => {
  expect(buildQuestion(getWord('candor'), format, accent).parts[0]?.correctAnswers).toEqual(
    expectedAnswers,
  );
});

describe('a custom word', () => {
  function createCustomWord(definition: string, ...examples: string[]): Word {
    return {
      id: 'custom-yeet',
      headword: 'yeet',
      definitions: [definition],
      examples,
      synonyms: [],
      antonyms: [],
      exams: ['GRE'],
      isBonus: false,
      isCustom: true,
    };
  }

  it.each(DRILL_FORMATS)('gives a valid question when %s is requested', (format) => {
    const word = createCustomWord('扔'.repeat(MAX_MEANING_LENGTH));

    expect(questionSchema.safeParse(buildQuestion(word, format)).success).toBe(true);
  });

  it('has its headword as the answer, because its meaning would stand out', () => {
    expect(buildQuestion(createCustomWord('扔'), 'meaning')).toMatchObject({
      text: expect.stringContaining('扔'),
      parts: [{ options: expect.arrayContaining(['yeet']), correctAnswers: ['yeet'] }],
    });
  });

  it('is offered among phrases if it is a phrase', () => {
    const phrase = { ...createCustomWord('沧海一粟'), headword: 'a drop in the ocean' };

    const [part] = buildQuestion(phrase, 'meaning').parts;

    expect(part?.options?.filter((option) => option.includes(' '))).toHaveLength(4);
  });

  it('adds no markup to the text', () => {
    const { text } = buildQuestion(
      createCustomWord('to **throw** _____', 'I yeet _____.'),
      'typing',
    );

    expect(text.match(/[*_]+/g)).toEqual([BLANK]);
  });

  it.each(['She yeeted it.', 'She threw it.'])('gets no blank in "%s"', (example) => {
    expect(buildQuestion(createCustomWord('to throw', example), 'typing').text).toBe('to throw');
  });

  it('is masked in its own definition', () => {
    expect(buildQuestion(createCustomWord('Yeeting is throwing'), 'typing').text).toBe(
      '… is throwing',
    );
  });
});
