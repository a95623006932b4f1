import { screen } from '@testing-library/react-native';

import { FONT_FAMILIES } from '@/constants/theme';
import { pressControl } from '@/e2e/support/interactions';
import { renderApp } from '@/e2e/support/render-app';
import { createGuestDevice } from '@/e2e/support/test-device';
import { createTestCatalog, getTestWord } from '@/e2e/support/test-words';
import { getEnclosingText } from '@/e2e/support/text-queries';
import type { WordDetails } from '@/shared/catalog/word-details-schema';
import type { Word } from '@/shared/catalog/word-schema';

const OBDURATE: Word = {
  ...getTestWord('obdurate'),
  definitions: ['Stubborn.', 'Hard to work.', 'Without pity.'],
};
const DETAILS: WordDetails = {
  id: 'obdurate',
  wordForms: [{ form: 'durable', partOfSpeech: 'adjective' }],
  mnemonic: 'A DURable opinion.',
  morphemes: [{ text: 'dur', meaning: 'hard' }],
  collocations: ['remain obdurate', 'an obdurate refusal'],
  confusables: [
    { word: 'obtuse', distinction: 'obtuse is slow to understand.' },
    { word: 'petrichor', distinction: 'petrichor is the smell of rain.' },
  ],
  secondSenseCollocation: 'obdurate rock',
};

/** OBDURATE is the only GRE card. */
async function renderRoute(url: string): Promise<void> {
  const otherWords = ['durable', 'obtuse', 'petrichor'].map((id): Word => ({
    ...getTestWord(id),
    exams: ['SAT'],
  }));
  const catalog = {
    ...createTestCatalog([OBDURATE, ...otherWords]),
    getDetails: (id: string) => (id === DETAILS.id ? DETAILS : { id }),
  };
  await renderApp(await createGuestDevice({ catalog }), url);
}

describe('the back of a card', () => {
  beforeEach(async () => {
    await renderRoute('/flashcards');
    await pressControl('Flip card');
  });

  it('shows only the taught senses', () => {
    expect(screen.getByText('Hard to work.')).toBeOnTheScreen();
    expect(screen.getByText('obdurate rock')).toBeOnTheScreen();
    expect(screen.queryByText('Without pity.')).toBeNull();
  });

  it("shows the mnemonic's hook in bold", () => {
    expect(getEnclosingText('DUR')).toHaveStyle({ fontFamily: FONT_FAMILIES.heavy });
  });

  it("opens a morpheme's root", async () => {
    await pressControl('dur, hard');

    expect(screen.getByTestId('word-row-obdurate')).toBeOnTheScreen();
  });

  it('shows only the headword of a locked confusable word', () => {
    expect(screen.getByLabelText('petrichor, locked')).toBeOnTheScreen();
    expect(screen.queryByText(/smell of rain/)).toBeNull();
  });
});

describe('Word Detail', () => {
  beforeEach(() => renderRoute('/word/obdurate'));

  it('shows the collocations', () => {
    expect(screen.getByText('an obdurate refusal')).toBeOnTheScreen();
  });

  it.each([
    ['obtuse', 'obtuse is slow to understand.'],
    ['durable', 'durable (adjective)'],
  ])('opens %s from %j', async (wordId, label) => {
    await pressControl(label);

    expect(screen.getByText(getTestWord(wordId).definitions[0])).toBeOnTheScreen();
  });
});
