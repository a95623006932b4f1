import type { ReactElement, ReactNode } from 'react';

import { Column, Row } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { LIMITED_FONT_SCALE } from '@/constants/theme';
import { formatNumber } from '@/shared/text/format-count';

interface DeckCounterProps {
  cardIndex: number;
  cardCount: number;
  caption: string;
  progressBar?: ReactNode;
}

export function DeckCounter({
  cardIndex,
  cardCount,
  caption,
  progressBar,
}: DeckCounterProps): ReactElement {
  return (
    <Column gap="$sm">
      <Row>
        <Text variant="caption" color="$text" flex={1} maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          {caption}
        </Text>
        <Text
          aria-label={`Card ${cardIndex + 1} of ${cardCount}`}
          fontFamily="$heavy"
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        >
          {formatNumber(cardIndex + 1)} / {formatNumber(cardCount)}
        </Text>
      </Row>
      {progressBar ?? (
        <ProgressBar label="Deck progress" appearance="deck" value={cardIndex} max={cardCount} />
      )}
    </Column>
  );
}
