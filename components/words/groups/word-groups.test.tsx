import { screen } from '@testing-library/react-native';

import { getCardHeadword, swipeCard } from '@/e2e/support/deck-interactions';
import { advanceTime, enterText, pressControl } from '@/e2e/support/interactions';
import { listRenderedWordIds } from '@/e2e/support/list-queries';
import { readLatestQuiz, startPractice } from '@/e2e/support/quiz-interactions';
import { renderApp, renderGuestApp } from '@/e2e/support/render-app';
import { accessStoredData, createGuestDevice, type TestDevice } from '@/e2e/support/test-device';
import { findTestWord, getGreWord, GRE_STUDY_ORDER } from '@/e2e/support/test-words';
import { SEARCH_DEBOUNCE_MS } from '@/hooks/words/use-search-input';
import { bundledCatalogData } from '@/shared/catalog/bundled-catalog';
import { bundledLoaders } from '@/shared/catalog/bundled-loaders';
import { createCatalog } from '@/shared/catalog/catalog';

const GROUP_URL = '/group/topic/law';
const greWordIds = GRE_STUDY_ORDER.slice(10, 14).map((word) => word.id);
const otherExamWord = findTestWord((word) => !word.exams.includes('GRE'));
const wordIds = [...greWordIds, otherExamWord.id];
const catalog = createCatalog(bundledCatalogData, {
  ...bundledLoaders,
  listTopics: () => [{ id: 'law', kind: 'topic', title: 'Law', description: 'Trials', wordIds }],
});

let device: TestDevice;

beforeEach(async () => {
  device = { ...(await createGuestDevice()), catalog };
});

it('opens a root that a search in Browse finds', async () => {
  await renderApp(device, '/words');
  await pressControl(/^Browse/);
  await enterText('Search lists, topics and roots', 'corpor');
  await advanceTime(SEARCH_DEBOUNCE_MS);

  await pressControl(/^corp, corpor, body/);

  expect(listRenderedWordIds()).toContain('corporeal');
});

it("adds the other exams' words after a press on All exams", async () => {
  await renderApp(device, GROUP_URL);
  expect(listRenderedWordIds()).toEqual(greWordIds);

  await pressControl('All exams (5)');

  expect(listRenderedWordIds()).toEqual(wordIds);
});

it('returns from the flashcards to the group, which counts the mastered word', async () => {
  await renderApp(device, GROUP_URL);
  await pressControl('Flashcards');
  await swipeCard('right');

  await pressControl('Back');

  expect(screen.getByText('1 of 4 mastered')).toBeOnTheScreen();
});

it("keeps separate positions for the main deck and the group's deck", async () => {
  await accessStoredData(device, ({ flashcards }) => {
    flashcards.startDeck({ exam: 'GRE' });
    flashcards.swipeCard(false);
    flashcards.swipeCard(false);
  });
  await renderApp(device, `${GROUP_URL}/flashcards?exam=GRE`);

  await swipeCard('left');

  await renderApp(device, '/flashcards');
  expect(getCardHeadword()).toBe(getGreWord(2).headword);
  await renderApp(device, `${GROUP_URL}/flashcards?exam=GRE`);
  expect(getCardHeadword()).toBe(getGreWord(11).headword);
});

it("asks only the group's words in a quiz", async () => {
  await renderApp(device, GROUP_URL);
  await pressControl('Quiz');

  await startPractice('Word drills');

  const { items } = await readLatestQuiz(device);
  expect(new Set(items.flatMap(({ question }) => question.wordIds))).toEqual(new Set(greWordIds));
});

it.each(['/group/topic/unknown', '/group/unknown/law/quiz'])(
  'shows Not found at %s',
  async (url) => {
    await renderApp(device, url);

    expect(screen.getByText("We couldn't find that group")).toBeOnTheScreen();
  },
);

it("leads from Home's goal to the current level's words", async () => {
  await renderGuestApp();

  await pressControl(/^Level 1 now, level \d+ in 8 weeks/);
  await pressControl(/^Level 1 · You are here/);

  expect(screen.getAllByLabelText(/, new$/)).toHaveLength(30);
});

describe('a level', () => {
  const { headword } = getGreWord(30);

  beforeEach(() => renderGuestApp('/group/level/GRE-2'));

  it('opens its words as flashcards', async () => {
    await pressControl('Flashcards');

    expect(getCardHeadword()).toBe(headword);
  });

  it('shows the new stage of a word that was missed on its flashcard', async () => {
    await pressControl('Flashcards');
    await swipeCard('left');

    await pressControl('Back');

    expect(screen.getByLabelText(`${headword}, learning`)).toBeOnTheScreen();
  });

  it('sets up a quiz', async () => {
    await pressControl('Test this level');

    expect(screen.getByRole('button', { name: /^Generate/ })).toBeOnTheScreen();
    expect(screen.getByText(/Level 2/)).toBeOnTheScreen();
  });
});
