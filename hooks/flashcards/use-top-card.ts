import { useEffect, useRef, useState } from 'react';

import { DURATIONS_MS } from '@/constants/theme';
import { useChangeAnnouncement } from '@/hooks/use-change-announcement';
import { useHeadword } from '@/hooks/words/use-headword';
import type { Word } from '@/shared/catalog/word-schema';

export type SwipeDirection = 'left' | 'right';

interface DeckCard {
  word: Word;
  cardIndex: number;
}

interface TopCard {
  /** Changes whenever another card is on top. */
  key: string;
  word: Word;
  isFlipped: boolean;
  /** True once the back has been shown, even if the card was flipped again. */
  isRevealed: boolean;
  exitDirection: SwipeDirection | null;
  flipCard: () => void;
  swipeCard: (direction: SwipeDirection) => void;
}

/**
 * The card on display. A swipe calls `onAnswer` at once; the swiped card then stays on display for
 * its exit animation, during which further swipes are ignored.
 */
export function useTopCard(currentCard: DeckCard, onAnswer: (isKnown: boolean) => void): TopCard {
  const [exit, setExit] = useState<{ card: DeckCard; direction: SwipeDirection } | null>(null);
  const [exitCount, setExitCount] = useState(0);
  const [lastFlip, setLastFlip] = useState({ key: '', isFlipped: false });
  // Unlike `exit`, the ref also blocks a second swipe that arrives before the next render.
  const isInputLockedRef = useRef(false);

  const { word, cardIndex } = exit?.card ?? currentCard;
  const key = `${exitCount}:${cardIndex}:${word.id}`;
  const isRevealed = lastFlip.key === key;
  const isFlipped = isRevealed && lastFlip.isFlipped;
  const headword = useHeadword(word);
  useChangeAnnouncement(isFlipped ? word.definitions[0] : headword);

  useEffect(() => {
    if (!exit) return;
    const timer = setTimeout(() => {
      isInputLockedRef.current = false;
      setExit(null);
      setExitCount((count) => count + 1);
    }, DURATIONS_MS.normal);
    return () => clearTimeout(timer);
  }, [exit]);

  return {
    key,
    word,
    isFlipped,
    isRevealed,
    exitDirection: exit?.direction ?? null,
    flipCard: () => setLastFlip({ key, isFlipped: !isFlipped }),
    swipeCard(direction) {
      if (isInputLockedRef.current) return;
      isInputLockedRef.current = true;
      setExit({ card: currentCard, direction });
      onAnswer(direction === 'right');
    },
  };
}
