import type { Word } from '@/shared/catalog/word-schema';

/** The number of cards between a miss and its return. */
const RETRY_GAP = 5;

export interface StudyQueue {
  cards: { word: Word; isRetry: boolean }[];
  /** The index of the current card. It equals the number of answers. */
  cardIndex: number;
  /** The most cards that the session should have. Only a retry can exceed it. */
  maxCardCount: number;
}

export function createStudyQueue(words: Word[], maxCardCount: number): StudyQueue {
  return { cards: words.map((word) => ({ word, isRetry: false })), cardIndex: 0, maxCardCount };
}

/** Moves to the next card. A missed card returns later, in place of the last word if the session is full. */
export function advanceQueue(queue: StudyQueue, isCorrect: boolean): StudyQueue {
  const cards = [...queue.cards];
  const cardIndex = queue.cardIndex + 1;
  const answeredCard = cards[queue.cardIndex];
  if (answeredCard && !isCorrect) {
    cards.splice(cardIndex + RETRY_GAP, 0, { word: answeredCard.word, isRetry: true });
    const lastUnseenIndex = cards.findLastIndex(
      (card, index) => index >= cardIndex && !card.isRetry,
    );
    if (cards.length > queue.maxCardCount && lastUnseenIndex !== -1)
      cards.splice(lastUnseenIndex, 1);
  }
  return { ...queue, cards, cardIndex };
}
