import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { dragCard, getCardHeadword, swipeCard } from '@/e2e/support/deck-interactions';
import { advanceTime, enterSearchText, openTab, pressControl } from '@/e2e/support/interactions';
import { renderApp } from '@/e2e/support/render-app';
import {
  accessStoredData,
  createGuestDevice,
  readStoredProgress,
  seedProgress,
  type TestDevice,
} from '@/e2e/support/test-device';
import {
  createTestCatalog,
  getGreWord,
  getTestWord,
  GRE_STUDY_ORDER,
} from '@/e2e/support/test-words';
import type { DeckQuery } from '@/shared/flashcards/deck';
import { EMPTY_PROGRESS_FIELDS } from '@/shared/progress/word-progress';

const catalog = createTestCatalog([...GRE_STUDY_ORDER.slice(0, 340), getTestWord('petrichor')]);
let device: TestDevice;

beforeEach(async () => {
  device = await createGuestDevice({ catalog });
});

async function renderDeckAtCard(cardNumber: number, query: Partial<DeckQuery> = {}): Promise<void> {
  await accessStoredData(device, ({ flashcards }) => {
    flashcards.startDeck({ exam: 'GRE', ...query });
    for (let swipeCount = 1; swipeCount < cardNumber; swipeCount += 1) flashcards.swipeCard(false);
  });
  await renderApp(device, '/flashcards');
}

async function selectDeckOption(label: string): Promise<void> {
  await pressControl('Deck options');
  await pressControl(label);
  await pressControl('Done');
}

describe('a card', () => {
  beforeEach(() => renderApp(device, '/flashcards'));

  it('hides the definition until it is tapped', () => {
    const [definition] = getGreWord(0).definitions;
    expect(screen.queryByText(definition)).toBeNull();

    act(() => fireGestureHandler(getByGestureTestId('card-tap')));

    expect(screen.getByText(definition)).toBeOnTheScreen();
  });

  it('has Undo disabled before the first swipe', () => {
    expect(screen.getByLabelText('Undo')).toBeDisabled();
  });

  it('stays when a drag is released before 72 points', async () => {
    await dragCard(71);
    await advanceTime(1000);

    expect(screen.getByText('1 / 340')).toBeOnTheScreen();
  });

  it.each([
    ['Mastered', true],
    ['Still learning', false],
  ])('is marked seen by the %s button, with mastered set to %s', async (label, mastered) => {
    await pressControl(label);
    await advanceTime(1000);

    expect(await readStoredProgress(device, getGreWord(0))).toMatchObject({
      mastered,
      seenAt: expect.any(String),
    });
  });
});

describe('the deck', () => {
  it('is narrowed by a search', async () => {
    await renderDeckAtCard(1);

    await pressControl('Search');
    await enterSearchText(getGreWord(20).headword);

    expect(getCardHeadword()).toBe(getGreWord(20).headword);
  });

  it('returns to its position when the search is closed', async () => {
    await renderDeckAtCard(12);
    await pressControl('Search');
    await enterSearchText('a');

    await pressControl('Close search');
    await advanceTime(1000);

    expect(screen.getByText('12 / 340')).toBeOnTheScreen();
  });

  it('reverts the card that is still leaving when Undo is pressed', async () => {
    await renderDeckAtCard(2);
    await swipeCard('right');
    await dragCard(200);

    await pressControl('Undo');
    await advanceTime(1000);

    expect(getCardHeadword()).toBe(getGreWord(2).headword);
  });

  it('keeps its position during a search in the Word List', async () => {
    await renderDeckAtCard(12);

    await openTab('Words');
    await enterSearchText('lac');
    await openTab('Flashcards');

    expect(screen.getByText('12 / 340')).toBeOnTheScreen();
  });

  it('restarts when the exam changes', async () => {
    await renderDeckAtCard(12);

    await openTab('Home');
    await pressControl('SAT');
    await openTab('Flashcards');

    expect(screen.getByText(`1 / ${catalog.listStudyOrder('SAT').length}`)).toBeOnTheScreen();
  });
});

describe('the summary after the last card', () => {
  beforeEach(async () => {
    await renderDeckAtCard(340);
    await swipeCard('right');
  });

  it('counts both kinds of swipe', () => {
    expect(screen.getByLabelText('Mastered: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Still learning: 339')).toBeOnTheScreen();
  });

  it('starts a deck of the unmastered words', async () => {
    await pressControl("Repeat the ones I'm learning");

    expect(screen.getByText('1 / 339')).toBeOnTheScreen();
  });
});

describe('two swipes within 100 ms', () => {
  beforeEach(async () => {
    await renderDeckAtCard(1);
    await dragCard(200);
    await advanceTime(99);
    await dragCard(-200);
    await advanceTime(1000);
  });

  it('marks one word, with the direction of the first swipe', async () => {
    expect(await readStoredProgress(device, getGreWord(0))).toMatchObject({ mastered: true });
    expect(await readStoredProgress(device, getGreWord(1))).toEqual(EMPTY_PROGRESS_FIELDS);
  });

  it('skips no card', () => {
    expect(getCardHeadword()).toBe(getGreWord(1).headword);
  });
});

it("shows the word's note on the back of its card", async () => {
  await seedProgress(device, [getGreWord(0)], { note: 'Equal voices 🐦' });
  await renderDeckAtCard(1);

  await pressControl('Flip card');

  expect(screen.getByText('Equal voices 🐦')).toBeOnTheScreen();
});

// Jest does not recognize gestures, so e2e/browser also makes a real vertical drag.
describe('the back of a card', () => {
  beforeEach(async () => {
    await renderDeckAtCard(1);
    await pressControl('Flip card');
  });

  it('has a tap gesture that fails after 10 points of movement', () => {
    expect(getByGestureTestId('card-tap')).toMatchObject({ config: { maxDist: 10 } });
  });

  it('is not swiped when its scroll view cancels the drag', async () => {
    act(() =>
      fireGestureHandler(getByGestureTestId('card-pan'), [
        { state: State.BEGAN },
        { state: State.ACTIVE, absoluteX: 20 },
        { state: State.CANCELLED, absoluteX: 90, absoluteY: -200 },
      ]),
    );
    await advanceTime(0);
    await advanceTime(1000);

    expect(screen.getByText('1 / 340')).toBeOnTheScreen();
  });
});

describe('a right swipe on card 12 of 340 under Unmastered', () => {
  beforeEach(async () => {
    await seedProgress(device, [getGreWord(11)], { favorite: true });
    await renderDeckAtCard(12, { filter: 'unmastered' });
    await swipeCard('right');
  });

  it('shows 13 / 340', () => {
    expect(screen.getByText('13 / 340')).toBeOnTheScreen();
  });

  it('is reverted by Undo, which restores the earlier marks', async () => {
    await pressControl('Undo');

    expect(screen.getByText('12 / 340')).toBeOnTheScreen();
    expect(await readStoredProgress(device, getGreWord(11))).toMatchObject({
      ...EMPTY_PROGRESS_FIELDS,
      favorite: true,
    });
  });
});

describe('a restart at card 12', () => {
  it('resumes at card 12 of the same shuffled deck', async () => {
    await renderDeckAtCard(11, { order: 'shuffled' });
    await swipeCard('left');
    const expectedHeadword = getCardHeadword();

    await renderApp(device, '/flashcards');

    expect(screen.getByText('12 / 340')).toBeOnTheScreen();
    expect(getCardHeadword()).toBe(expectedHeadword);
  });
});

describe('a change at card 300 to a filter with 5 words', () => {
  it('shows card 1 of 5', async () => {
    await seedProgress(device, GRE_STUDY_ORDER.slice(0, 5), { bookmarked: true });
    await renderDeckAtCard(300);

    await selectDeckOption('Bookmarked');

    expect(screen.getByText('1 / 5')).toBeOnTheScreen();
  });
});
