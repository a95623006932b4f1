import { createProgressView } from '@/e2e/support/test-progress-view';
import { createTestCatalog, getTestWord } from '@/e2e/support/test-words';
import type { ProgressFields } from '@/shared/progress/word-progress';
import type { WordFilter } from '@/shared/words/word-selection';

import { reconcileDeck } from './reconcile-deck';

const WORD_IDS = ['candor', 'laconic', 'mitigate'];
const FAVORITE = { favorite: true };
const MASTERED = { mastered: true };
const SEEN = { seenAt: '2027-01-01T00:00:00.000Z' };
const catalog = createTestCatalog(['abate', ...WORD_IDS].map(getTestWord));

function reconcileAtSecondCard(
  filter: WordFilter,
  fieldsByWordId: Record<string, Partial<ProgressFields>>,
  { isRepeat } = { isRepeat: false },
): ReturnType<typeof reconcileDeck> {
  const query = { exam: null, filter, searchText: '', order: 'alphabetical' } as const;
  const deck = { query, wordIds: WORD_IDS, cardIndex: 1, isRepeat };
  return reconcileDeck(catalog, deck, createProgressView(fieldsByWordId), () => 0);
}

it('appends a new match', () => {
  expect(reconcileAtSecondCard('all', {})).toEqual({
    wordIds: [...WORD_IDS, 'abate'],
    cardIndex: 1,
  });
});

it('removes a remaining card that no longer matches', () => {
  const deck = reconcileAtSecondCard('favorites', { candor: FAVORITE, mitigate: FAVORITE });

  expect(deck).toEqual({ wordIds: ['candor', 'mitigate'], cardIndex: 1 });
});

it('keeps the current card when a swiped card is removed', () => {
  const deck = reconcileAtSecondCard('favorites', { laconic: FAVORITE, mitigate: FAVORITE });

  expect(deck).toEqual({ wordIds: ['laconic', 'mitigate'], cardIndex: 0 });
});

it('keeps a card that stopped matching by its swipe', () => {
  const deck = reconcileAtSecondCard('unmastered', { abate: MASTERED, candor: MASTERED });

  expect(deck).toEqual({ wordIds: WORD_IDS, cardIndex: 1 });
});

describe('a repeat deck', () => {
  it('keeps its seen cards under Unseen', () => {
    const fields = { abate: SEEN, candor: SEEN, laconic: SEEN, mitigate: SEEN };

    expect(reconcileAtSecondCard('unseen', fields, { isRepeat: true }).wordIds).toEqual(WORD_IDS);
  });

  it('has no mastered word ahead', () => {
    const fields = { abate: MASTERED, mitigate: MASTERED };

    const { wordIds } = reconcileAtSecondCard('all', fields, { isRepeat: true });

    expect(wordIds).toEqual(['candor', 'laconic']);
  });
});
