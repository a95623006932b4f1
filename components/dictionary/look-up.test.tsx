import { fireEvent, screen, within } from '@testing-library/react-native';

import { askQuestion, createAiDevice } from '@/e2e/support/ai-interactions';
import { advanceTime, enterSearchText, enterText, pressControl } from '@/e2e/support/interactions';
import { listRenderedWordIds } from '@/e2e/support/list-queries';
import { renderApp, renderGuestApp } from '@/e2e/support/render-app';
import {
  accessStoredData,
  createGuestDevice,
  readStoredProgress,
  type TestDevice,
} from '@/e2e/support/test-device';
import { testDictionary } from '@/e2e/support/test-dictionary';
import { createTestCatalog, findTestWord, getTestWord } from '@/e2e/support/test-words';
import type { Word } from '@/shared/catalog/word-schema';
import { MAX_PASSAGE_LENGTH } from '@/shared/dictionary/passage-words';

const bonusWord = findTestWord((word) => word.isBonus && /^[a-z]+$/.test(word.headword));
const SENTENCE = `The stevedores belied a ${bonusWord.headword} as Zorblat abated.`;
const catalog = createTestCatalog([
  { ...getTestWord('abate'), examples: [SENTENCE] },
  { ...getTestWord('belie'), exams: ['SAT'] },
  bonusWord,
]);

async function pressWord(text: string, eventName = 'press'): Promise<void> {
  fireEvent(screen.getByText(text), eventName);
  await advanceTime(0);
}

function readStoredWord(device: TestDevice, wordId: string): Promise<Word | undefined> {
  return accessStoredData(device, ({ words }) => words.getState().getWord(wordId));
}

it('offers the dictionary for a search that matches only longer words', async () => {
  await renderGuestApp('/words');
  await enterSearchText('gull');

  await pressControl('Look up “gull”');

  expect(await screen.findByText(/^WordNet/)).toBeOnTheScreen();
});

describe('a search without matches', () => {
  it('saves the word that a form resolves to', async () => {
    await renderGuestApp('/words');
    await enterSearchText('belied');

    await pressControl('Add to my words');

    expect(screen.getByText('Added “belie” to My words.')).toBeOnTheScreen();
  });

  it('offers the nearest spelling', async () => {
    await renderGuestApp('/words');

    await enterSearchText('ephemerel');

    expect(listRenderedWordIds()).toEqual(['ephemeral']);
  });

  it('saves the chosen sense of a dictionary entry', async () => {
    const device = await renderGuestApp('/words');
    await enterSearchText('geese');

    await pressControl(/Flesh of a goose/);
    await pressControl('Add to my words');

    expect((await readStoredWord(device, 'goose'))?.definitions[0]).toMatch(/^Flesh of a goose/);
  });

  it('opens the word editor with an unknown term', async () => {
    await renderGuestApp('/words');
    await enterSearchText('doomscroll');

    await pressControl('Add with my own meaning');

    expect(screen.getByText('Add a word')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('doomscroll')).toBeOnTheScreen();
  });

  it('retries a failed look-up', async () => {
    const lookUpTerms = jest
      .fn(testDictionary.lookUpTerms)
      .mockRejectedValueOnce(new Error('disk is full'));
    await renderApp(await createGuestDevice({ dictionary: { lookUpTerms } }), '/words');
    await enterSearchText('stevedores');

    await pressControl('Try again');

    expect(screen.getByText(/^A laborer who loads/)).toBeOnTheScreen();
  });
});

describe('a word in an example', () => {
  let device: TestDevice;

  beforeEach(async () => {
    device = await createGuestDevice({ catalog });
    await renderApp(device, '/word/abate');
  });

  it('is saved from the dictionary with its sentence', async () => {
    await pressWord('stevedores');
    await pressControl('Add to my words');

    expect(screen.getByText('In my words')).toBeOnTheScreen();
    expect((await readStoredWord(device, 'stevedore'))?.examples).toEqual([SENTENCE]);
  });

  it('is saved from the catalog with its sentence as the note', async () => {
    await pressWord('belied');
    await pressControl('Add to my words');

    expect((await readStoredProgress(device, getTestWord('belie'))).note).toBe(SENTENCE);
  });

  it('opens the word form with its sentence if it has no entry', async () => {
    await pressWord('Zorblat');

    await pressControl('Add with my own meaning');

    expect(screen.getByDisplayValue(SENTENCE)).toBeOnTheScreen();
  });

  it('shows no definition if it is locked', async () => {
    await pressWord(bonusWord.headword);

    expect(screen.getByText(/^This is a bonus word/)).toBeOnTheScreen();
    expect(screen.queryByText(bonusWord.definitions[0])).toBeNull();
  });

  it('has no role that would split the sentence for a screen reader', () => {
    expect(within(screen.getByText(SENTENCE)).queryAllByRole(/link|button/)).toEqual([]);
  });
});

it('looks up a word on a card after a long press, and not after a tap', async () => {
  const oneWordCatalog = createTestCatalog([{ ...getTestWord('abate'), examples: [SENTENCE] }]);
  await renderApp(await createGuestDevice({ catalog: oneWordCatalog }), '/flashcards');
  await pressControl('Flip card');

  await pressWord('stevedores');
  expect(screen.queryByText(/^A laborer who loads/)).toBeNull();
  await pressWord('stevedores', 'longPress');
  expect(screen.getByText(/^A laborer who loads/)).toBeOnTheScreen();
});

it('looks up a word in an AI answer', async () => {
  await renderApp(await createAiDevice(), '/ask');
  await askQuestion('laconic?');

  await pressWord('adjective');

  expect(screen.getByText(/^Seen in: laconic \(adjective\)/)).toBeOnTheScreen();
});

it('adds a mastered word of a passage on request', async () => {
  const device = await createGuestDevice();
  await accessStoredData(device, ({ progress }) =>
    progress.changeProgress('abate', { mastered: true }),
  );
  await renderApp(device, '/passage');
  await enterText('Passage', 'It abated.');
  await pressControl('Find exam words');

  await pressControl('Show 1 mastered word');
  await pressControl('Add abate');

  expect(screen.getByLabelText('Added abate')).toBeOnTheScreen();
});

describe('a passage', () => {
  let device: TestDevice;

  beforeEach(async () => {
    device = await renderGuestApp('/passage');
    await enterText('Passage', 'He was laconic. It abated.');
  });

  it('adds one word with its sentence', async () => {
    await pressControl('Find exam words');

    await pressControl('Add abate');

    expect((await readStoredProgress(device, getTestWord('abate'))).note).toBe('It abated.');
  });

  it('adds every word to a new list, in reading order', async () => {
    await pressControl('Find exam words');
    await pressControl('Add to, My words');
    await enterText('New list', 'Chapter 1');
    await pressControl('Create list');

    await pressControl('Add 2 words');

    const [, list] = await accessStoredData(device, ({ words }) =>
      words.getState().listWordLists(),
    );
    expect(list?.entries.map(({ word }) => word.id)).toEqual(['laconic', 'abate']);
  });

  it('refuses a new list with the name of another', async () => {
    await pressControl('Find exam words');
    await pressControl('Add to, My words');

    await enterText('New list', 'my words');

    expect(screen.getByLabelText('Create list')).toBeDisabled();
  });

  it('is refused above MAX_PASSAGE_LENGTH', async () => {
    await enterText('Passage', 'a'.repeat(MAX_PASSAGE_LENGTH + 1));

    expect(screen.getByText(/^A passage can have 10,000 characters/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Find exam words')).toBeDisabled();
  });
});
