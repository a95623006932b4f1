import type { ReactElement } from 'react';

import { Card, Column } from '@/components/ui/layout';
import { Mascot } from '@/components/ui/mascot';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { Headword } from '@/components/word/headword';
import { openWord } from '@/hooks/navigation';
import { useServices } from '@/hooks/use-runtime';
import { useSetting } from '@/hooks/use-setting';
import { useToday } from '@/hooks/use-today';
import { getWordOfTheDay } from '@/shared/catalog/word-of-the-day';

export function WordOfTheDayCard(): ReactElement | null {
  const { catalog } = useServices();
  const [exam] = useSetting('selectedExam');
  const word = getWordOfTheDay(catalog, exam, useToday());
  if (!word) return null;

  return (
    <Touchable
      aria-label={`Word of the day: ${word.headword}. ${word.definitions[0]}`}
      onPress={() => openWord(word.id)}
    >
      {(isPressed) => (
        <Card
          alignItems="center"
          backgroundColor="$primary"
          flexDirection="row"
          y={isPressed ? 2 : 0}
        >
          <Column flex={1}>
            <Text variant="overline" color="$textOnFill">
              Word of the day
            </Text>
            <Headword word={word} color="textOnFill" />
            <Text color="$textOnFill" fontSize={15} lineHeight={20}>
              {word.definitions[0]}
            </Text>
          </Column>
          <Mascot size={84} />
        </Card>
      )}
    </Touchable>
  );
}
