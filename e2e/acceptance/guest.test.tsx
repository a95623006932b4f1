import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getCardHeadword, swipeCard } from '@/e2e/support/deck-interactions';
import { advanceTime, enterSearchText, openTab, pressControl } from '@/e2e/support/interactions';
import { getRowOffset, listRenderedWordIds } from '@/e2e/support/list-queries';
import { renderApp, renderGuestApp } from '@/e2e/support/render-app';
import { createGuestDevice, createTestDevice, seedProgress } from '@/e2e/support/test-device';
import { getTestWord } from '@/e2e/support/test-words';
import { bundledCatalog } from '@/shared/catalog/bundled-catalog';
import { formatCount } from '@/shared/text/format-count';

const GRE_WORDS = bundledCatalog.listWords(null).filter((word) => word.exams.includes('GRE'));

describe('acceptance check 1: a fresh guest install lists GRE words with no marks', () => {
  beforeEach(async () => {
    await renderApp(createTestDevice());
    await pressControl('Continue as guest');
    await pressControl(/^GRE/);
    await pressControl('Start learning');
    await openTab('Words');
  });

  it('lists only GRE words', () => {
    const wordIds = listRenderedWordIds();

    expect(wordIds.length).toBeGreaterThan(5);
    expect(wordIds).toEqual(GRE_WORDS.slice(0, wordIds.length).map((word) => word.id));
    expect(
      screen.getByPlaceholderText(`Search ${formatCount(GRE_WORDS.length, 'word')}`),
    ).toBeOnTheScreen();
  });

  it.each(['Favorites', 'Bookmarked'])('has no word under %s', async (filterLabel) => {
    await pressControl(filterLabel);

    expect(screen.getByText('No words match these filters')).toBeOnTheScreen();
  });
});

describe('acceptance check 2: the scrollbar jumps to a letter', () => {
  const LETTER_HEIGHT = 20;

  it('jumps to the first word that starts with M when M is tapped', async () => {
    await renderGuestApp('/words');
    fireEvent(screen.getByLabelText('Jump to letter'), 'layout', {
      nativeEvent: { layout: { height: 26 * LETTER_HEIGHT } },
    });
    await advanceTime(0);

    act(() =>
      fireGestureHandler(getByGestureTestId('alphabet-pan'), [{ y: 12.5 * LETTER_HEIGHT }]),
    );
    await advanceTime(500);

    const firstWordWithM = GRE_WORDS.find((word) => word.headword.startsWith('m'));
    const [scrollTarget] = jest.mocked(ScrollView.prototype).scrollTo.mock.lastCall ?? [];
    expect(scrollTarget).toMatchObject({ y: getRowOffset(firstWordWithM?.id ?? '') });
  });
});

describe('acceptance check 3: a favorite appears under the Favorites filter', () => {
  it('lists only the word that was made a favorite in Word Detail', async () => {
    await renderGuestApp('/words');
    await pressControl('abate, verb');
    await pressControl('Favorite');
    await pressControl('Back');

    await pressControl('Favorites');

    expect(listRenderedWordIds()).toEqual(['abate']);
  });
});

describe('acceptance check 4: an opened word leaves the Unseen list', () => {
  it('removes the word when the learner returns from Word Detail', async () => {
    await renderGuestApp('/words');
    await pressControl('Unseen');

    await pressControl('abate, verb');
    await pressControl('Back');

    expect(listRenderedWordIds()).toContain('abase');
    expect(listRenderedWordIds()).not.toContain('abate');
  });
});

describe('acceptance check 5: a right swipe masters the word', () => {
  it('shows the word as mastered in the Word List', async () => {
    await renderGuestApp('/flashcards');
    const headword = getCardHeadword();

    await swipeCard('right');

    await openTab('Words');
    await enterSearchText(headword);
    expect(screen.getByLabelText(new RegExp(`^${headword}, \\w+, mastered$`))).toBeOnTheScreen();
  });
});

describe('acceptance check 10: a completed ad unlocks one bonus word', () => {
  it('makes that word the only bonus word in Flashcards', async () => {
    await renderGuestApp('/words');
    await enterSearchText('petrichor');

    await pressControl('petrichor, Bonus word, locked');
    await pressControl('Watch ad to unlock');

    await pressControl('Back');
    await openTab('Flashcards');
    for (const label of ['Deck options', 'Bonus', 'Done']) await pressControl(label);
    expect(getCardHeadword()).toBe('petrichor');
    expect(screen.getByText('1 / 1')).toBeOnTheScreen();
  });
});

describe('acceptance check 12: Reset mastered clears only that mark', () => {
  beforeEach(async () => {
    const device = await createGuestDevice();
    const words = ['abate', 'laconic'].map(getTestWord);
    await seedProgress(device, words, { mastered: true, favorite: true });
    await renderApp(device);
    await openTab('Settings');
    await pressControl('Reset mastered');
    await pressControl('Reset');
  });

  it('shows a mastered count of 0 on Home', async () => {
    await openTab('Home');

    expect(screen.getByLabelText('Mastered: 0')).toBeOnTheScreen();
  });

  it('keeps the favorites', async () => {
    await openTab('Words');
    await pressControl('Favorites');

    expect(listRenderedWordIds()).toEqual(['abate', 'laconic']);
  });
});
