import { screen } from '@testing-library/react-native';

import { getCardHeadword, swipeCard } from '@/e2e/support/deck-interactions';
import { enterSearchText, openTab, pressControl } from '@/e2e/support/interactions';
import { renderApp } from '@/e2e/support/render-app';
import { accessStoredData, createGuestDevice, seedProgress } from '@/e2e/support/test-device';
import { createTestCatalog, findTestWord, GRE_STUDY_ORDER } from '@/e2e/support/test-words';

const TOEFL_WORD = findTestWord((word) => word.exams.join() === 'TOEFL');
const catalog = createTestCatalog([...GRE_STUDY_ORDER.slice(0, 5), TOEFL_WORD]);

// The deck is at card 2 of 3 favorites.
beforeEach(async () => {
  const device = await createGuestDevice({ catalog });
  await seedProgress(device, [...GRE_STUDY_ORDER.slice(0, 3), TOEFL_WORD], { favorite: true });
  await accessStoredData(device, ({ flashcards }) =>
    flashcards.startDeck({ exam: 'GRE', filter: 'favorites' }),
  );
  await renderApp(device, '/flashcards');
  await swipeCard('left');
});

describe('a search', () => {
  beforeEach(() => pressControl('Search'));

  it('keeps the options that were chosen during it', async () => {
    await enterSearchText('lac');
    for (const label of ['Deck options', 'Unmastered', 'A–Z', 'Done']) await pressControl(label);

    await enterSearchText('');

    expect(screen.getByText('GRE · Unmastered')).toBeOnTheScreen();
    expect(getCardHeadword()).toBe(catalog.listWords('GRE')[0]?.headword);
  });

  it('returns to the same card on Clear filters', async () => {
    await enterSearchText('zzz');

    await pressControl('Clear filters');

    expect(screen.getByText('2 / 3')).toBeOnTheScreen();
  });

  it.each([' ', '-'])('does not start for %j', async (text) => {
    await enterSearchText(text);

    expect(screen.getByText('2 / 3')).toBeOnTheScreen();
  });

  it('opens a word of another exam and keeps the deck', async () => {
    await enterSearchText(TOEFL_WORD.headword);

    await pressControl(new RegExp(`^${TOEFL_WORD.headword},`));
    await pressControl('Back');
    await enterSearchText('');

    expect(screen.getByText('GRE · Favorites')).toBeOnTheScreen();
    expect(screen.getByText('2 / 3')).toBeOnTheScreen();
  });
});

it('is empty after Reset favorites', async () => {
  await openTab('Settings');
  await pressControl('Reset favorites');
  await pressControl('Reset');

  await openTab('Flashcards');

  expect(screen.getByText('No words match these filters')).toBeOnTheScreen();
});

it.each(['Words', 'Quiz'])('names the exam of a favorite outside GRE in %s', async (tabTitle) => {
  await openTab(tabTitle);

  await pressControl('Favorites');

  expect(screen.getByText('1 word in another exam: TOEFL')).toBeOnTheScreen();
});
