import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Card, Column, Row } from '@/components/ui/layout';
import { RULE_WIDTH, SPACING } from '@/constants/theme';
import { useTopCard } from '@/hooks/flashcards/use-top-card';
import type { Word } from '@/shared/catalog/word-schema';

import { DeckCounter } from './deck-counter';
import { FlipCard } from './flip-card';
import { NEXT_CARD_SCALE, type SwipeLabels } from './swipe';
import { SwipeCard } from './swipe-card';

const MIN_WIDTH_FOR_ICONS = 360;
/** With less height, as above an open keyboard, the card needs the buttons' space. */
const MIN_HEIGHT_FOR_BUTTONS = 340;

interface CardStackProps {
  word: Word;
  cardIndex: number;
  cardCount: number;
  caption: string;
  labels: SwipeLabels;
  /** Called once for each card. `isKnown` is true for a right swipe. */
  onAnswer: (isKnown: boolean) => void;
}

export function CardStack({
  word,
  cardIndex,
  cardCount,
  caption,
  labels,
  onAnswer,
}: CardStackProps): ReactElement {
  const topCard = useTopCard({ word, cardIndex }, onAnswer);
  const [size, setSize] = useState({ width: Infinity, height: Infinity });
  const hasButtonIcons = size.width >= MIN_WIDTH_FOR_ICONS;

  return (
    <Column
      backgroundColor="$deckBackground"
      flex={1}
      gap="$lg"
      overflow="hidden"
      padding="$lg"
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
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
          exitDirection={topCard.exitDirection}
          isEnabled={!topCard.exitDirection}
          onSwipe={topCard.swipeCard}
        >
          <FlipCard word={topCard.word} isFlipped={topCard.isFlipped} onFlip={topCard.flipCard} />
        </SwipeCard>
      </Column>
      {size.height >= MIN_HEIGHT_FOR_BUTTONS && (
        <Row flexWrap="wrap">
          <Button
            label={labels.left}
            tone="neutral"
            icon={hasButtonIcons ? 'close' : undefined}
            iconColor="dangerText"
            isFlexible
            onPress={() => topCard.swipeCard('left')}
          />
          <Button
            label={labels.right}
            tone="neutral"
            icon={hasButtonIcons ? 'checkmark' : undefined}
            iconColor="successText"
            isFlexible
            onPress={() => topCard.swipeCard('right')}
          />
        </Row>
      )}
    </Column>
  );
}
