import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Card, Column, Row } from '@/components/ui/layout';
import { DURATIONS_MS, RULE_WIDTH, SPACING } from '@/constants/theme';
import type { Word } from '@/shared/catalog/word-schema';

import { DeckCounter } from './deck-counter';
import { FlipCard } from './flip-card';
import { NEXT_CARD_SCALE, type SwipeDirection, type SwipeLabels } from './swipe';
import { SwipeCard } from './swipe-card';

interface CardStackProps {
  word: Word;
  cardIndex: number;
  cardCount: number;
  caption: string;
  labels: SwipeLabels;
  /** Called once for each card, after it has left the screen. `isKnown` is true for a right swipe. */
  onAnswer: (isKnown: boolean) => void;
}

interface TopCardState {
  key: string;
  flipCount: number;
  exitDirection: SwipeDirection | null;
}

export function CardStack({
  word,
  cardIndex,
  cardCount,
  caption,
  labels,
  onAnswer,
}: CardStackProps): ReactElement {
  const initialState = { key: `${cardIndex}:${word.id}`, flipCount: 0, exitDirection: null };
  const [topCard, setTopCard] = useState<TopCardState>(initialState);
  if (topCard.key !== initialState.key) setTopCard(initialState);

  const { exitDirection, flipCount } = topCard;
  const flipCard = (): void => setTopCard((card) => ({ ...card, flipCount: card.flipCount + 1 }));
  // The first direction wins, so a card that is leaving ignores further input.
  const startExit = (direction: SwipeDirection): void =>
    setTopCard((card) => ({ ...card, exitDirection: card.exitDirection ?? direction }));

  const reportAnswer = useEffectEvent(onAnswer);
  useEffect(() => {
    if (!exitDirection) return;
    const timer = setTimeout(() => reportAnswer(exitDirection === 'right'), DURATIONS_MS.normal);
    return () => clearTimeout(timer);
  }, [exitDirection]);

  return (
    <Column backgroundColor="$deckBackground" flex={1} gap="$lg" overflow="hidden" padding="$lg">
      <DeckCounter cardIndex={cardIndex} cardCount={cardCount} caption={caption} />
      <Column flex={1} marginBottom="$md" marginHorizontal="$sm">
        {cardIndex + 1 < cardCount && (
          <Card
            borderRadius="$lg"
            borderWidth={RULE_WIDTH}
            inset={0}
            position="absolute"
            scaleX={NEXT_CARD_SCALE}
            y={SPACING.md}
          />
        )}
        <SwipeCard
          key={topCard.key}
          labels={labels}
          exitDirection={exitDirection}
          isEnabled={!exitDirection}
          onSwipe={startExit}
        >
          <FlipCard word={word} isFlipped={flipCount % 2 === 1} onFlip={flipCard} />
        </SwipeCard>
      </Column>
      <Row flexWrap="wrap">
        <Button
          label={labels.left}
          tone="neutral"
          icon="close"
          iconColor="dangerText"
          isFlexible
          onPress={() => startExit('left')}
        />
        <Button
          label={labels.right}
          tone="neutral"
          icon="checkmark"
          iconColor="successText"
          isFlexible
          onPress={() => startExit('right')}
        />
      </Row>
    </Column>
  );
}
