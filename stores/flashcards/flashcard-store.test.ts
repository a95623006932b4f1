import { createEntry } from '@/e2e/support/test-custom-words';
import { createTestDevice } from '@/e2e/support/test-device';
import {
  createTestCatalog,
  getGreWord,
  getTestWord,
  GRE_STUDY_ORDER,
} from '@/e2e/support/test-words';
import { loadAppRuntime } from '@/stores/app-runtime';
import type { LearnerStores } from '@/stores/learner-stores';

import type { FlashcardStore } from './flashcard-store';

const CORE_WORDS = GRE_STUDY_ORDER.slice(0, 5);
const CORE_WORD_IDS = CORE_WORDS.map((word) => word.id);
const FIRST_WORD_ID = getGreWord(0).id;
const catalog = createTestCatalog([...CORE_WORDS, getTestWord('petrichor')]);
let learner: LearnerStores;
let deck: FlashcardStore;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 7, 12) });
  ({ learner } = (await loadAppRuntime(createTestDevice({ catalog }))).session.getState());
  deck = learner.flashcards;
  deck.startDeck({ exam: 'GRE' });
});

describe('startDeck', () => {
  it('omits locked bonus words', () => {
    deck.startDeck({ filter: 'bonus' });

    expect(deck.getState().wordIds).toEqual([]);
  });

  it('sorts the words if order is alphabetical', () => {
    deck.startDeck({ order: 'alphabetical' });

    expect(deck.getState().wordIds).toEqual([...CORE_WORD_IDS].sort());
  });
});

describe('swipeCard', () => {
  it('clears mastered if isMastered is false', () => {
    learner.progress.changeProgress(FIRST_WORD_ID, { mastered: true });

    deck.swipeCard(false);

    expect(learner.progress.getState().getProgress(FIRST_WORD_ID).mastered).toBe(false);
  });

  it('makes an unstarted word due in 60 days if isMastered is true', () => {
    deck.swipeCard(true);

    expect(learner.progress.getState().getReviewState(FIRST_WORD_ID)?.dueDate).toBe('2027-03-08');
  });
});

describe('refreshDeck', () => {
  it('appends a bonus word that is unlocked after the first swipe', () => {
    deck.swipeCard(false);
    learner.progress.changeProgress('petrichor', { unlocked: true });

    deck.refreshDeck({});

    expect(deck.getState()).toMatchObject({
      wordIds: [...CORE_WORD_IDS, 'petrichor'],
      cardIndex: 1,
    });
  });

  it('moves to the next card if the current word is deleted', () => {
    learner.myWords.saveCustomWords([createEntry('hygge'), createEntry('sobremesa')]);
    deck.restartDeck();
    learner.myWords.setCustomWordDeleted('hygge', true);

    deck.refreshDeck({});

    expect(deck.getState()).toMatchObject({
      wordIds: ['sobremesa', ...CORE_WORD_IDS],
      cardIndex: 0,
    });
  });
});

describe('the undo stack', () => {
  it('is cleared by a reset', () => {
    deck.swipeCard(true);

    learner.progress.resetField('mastered');

    expect(deck.getState().canUndo).toBe(false);
  });

  it('omits the swipe of a removed card', () => {
    learner.progress.changeManyWords(
      CORE_WORD_IDS.slice(0, 3).map((id) => [id, { favorite: true }]),
    );
    deck.startDeck({ filter: 'favorites' });
    deck.swipeCard(false);
    deck.swipeCard(false);
    learner.progress.changeProgress(getGreWord(1).id, { favorite: false });
    deck.refreshDeck({});

    deck.undoSwipe();

    expect(deck.getState()).toMatchObject({
      wordIds: [FIRST_WORD_ID, getGreWord(2).id],
      cardIndex: 0,
      canUndo: false,
    });
  });
});
