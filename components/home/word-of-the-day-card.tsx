import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/icon';
import { Card, Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { Headword } from '@/components/words/entry/headword';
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
        <Card
          alignItems="center"
          backgroundColor="$tint"
          flexDirection="row"
          paddingVertical="$md"
          y={isPressed ? 2 : 0}
        >
          <Column flex={1}>
            <Text variant="overline">Word of the day</Text>
            <Headword word={word} variant="title" />
            <Text fontSize={15} lineHeight={20}>
              {word.definitions[0]}
            </Text>
          </Column>
          <Icon name="chevron-forward" />
        </Card>
      )}
    </Touchable>
  );
}
