import { useState, type ReactElement, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Card, Column, ContentColumn } from '@/components/ui/layout';
import { LIMITED_FONT_SCALE, RULE_WIDTH, SPACING } from '@/constants/theme';
import { useTopCard } from '@/hooks/flashcards/use-top-card';
import type { Word } from '@/shared/catalog/word-schema';

import { AnswerButtons } from './answer-buttons';
import { DeckCounter } from './deck-counter';
import { FlipCard } from './flip-card';
import { NEXT_CARD_SCALE, type SwipeLabels } from './swipe';
import { SwipeCard } from './swipe-card';

/** With less height, as above an open keyboard, the card needs the buttons' space. */
const MIN_HEIGHT_FOR_BUTTONS = 340;
const MAX_DECK_HEIGHT = 860;

interface CardStackProps {
  word: Word;
  cardIndex: number;
  cardCount: number;
  caption: string;
  /** Replaces the bar that shows `cardIndex` out of `cardCount`. */
  progressBar?: ReactNode;
  labels: SwipeLabels;
  /** Accepts an answer only after the back has been shown. */
  requiresFlip?: boolean;
  /** Called once for each card. `isKnown` is true for a right swipe. */
  onAnswer: (isKnown: boolean) => void;
}

export function CardStack({
  word,
  cardIndex,
  cardCount,
  caption,
  progressBar,
  labels,
  requiresFlip = false,
  onAnswer,
}: CardStackProps): ReactElement {
  const topCard = useTopCard({ word, cardIndex }, onAnswer);
  const canAnswer = topCard.isRevealed || !requiresFlip;
  const [height, setHeight] = useState(Infinity);

  return (
    <Column
      backgroundColor="$deckBackground"
      flex={1}
      justifyContent="center"
      overflow="hidden"
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      <ContentColumn flex={1} gap="$lg" maxHeight={MAX_DECK_HEIGHT} padding="$lg">
        <DeckCounter
          cardIndex={cardIndex}
          cardCount={cardCount}
          caption={caption}
          progressBar={progressBar}
        />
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
            isEnabled={canAnswer && !topCard.exitDirection}
            onSwipe={topCard.swipeCard}
          >
            {(panGesture) => (
              <FlipCard
                word={topCard.word}
                isFlipped={topCard.isFlipped}
                panGesture={panGesture}
                onFlip={topCard.flipCard}
              />
            )}
          </SwipeCard>
        </Column>
        {height >= MIN_HEIGHT_FOR_BUTTONS &&
          (canAnswer ? (
            <AnswerButtons labels={labels} onSwipe={topCard.swipeCard} />
          ) : (
            <Button
              label="Show meaning"
              tone="neutral"
              maxFontScale={LIMITED_FONT_SCALE}
              onPress={topCard.flipCard}
            />
          ))}
      </ContentColumn>
    </Column>
  );
}
