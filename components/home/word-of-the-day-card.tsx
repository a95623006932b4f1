import type { ReactElement } from 'react';

import { Card, Column, Row } from '@/components/ui/layout';
import { Mascot } from '@/components/ui/mascot';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { Headword } from '@/components/word/headword';
import { LIMITED_FONT_SCALE } from '@/constants/theme';
import { openWord } from '@/hooks/navigation';
import { useServices } from '@/hooks/use-runtime';
import { useSetting } from '@/hooks/use-setting';
import { useToday } from '@/hooks/use-today';
import { getHeadword } from '@/shared/catalog/localize-word';
import { getWordOfTheDay } from '@/shared/catalog/word-of-the-day';

export function WordOfTheDayCard(): ReactElement | null {
  const { catalog } = useServices();
  const [exam] = useSetting('selectedExam');
  const [accent] = useSetting('accent');
  const word = getWordOfTheDay(catalog, exam, useToday());
  if (!word) return null;

  return (
    <Touchable
      aria-label={`Word of the day: ${getHeadword(word, accent)}. ${word.definitions[0]}`}
      onPress={() => openWord(word.id)}
    >
      {(isPressed) => (
        <Card backgroundColor="$primary" gap="$xxs" paddingTop="$md" y={isPressed ? 2 : 0}>
          <Row>
            <Column flex={1}>
              <Text
                variant="overline"
                color="$textOnFill"
                maxFontSizeMultiplier={LIMITED_FONT_SCALE}
              >
                Word of the day
              </Text>
              <Headword word={word} color="textOnFill" />
            </Column>
            <Mascot size={64} />
          </Row>
          <Text color="$textOnFill" fontSize={15} lineHeight={20}>
            {word.definitions[0]}
          </Text>
        </Card>
      )}
    </Touchable>
  );
}
