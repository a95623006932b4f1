import type { ReactElement } from 'react';

import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { Word } from '@/shared/catalog/word-schema';

import { ExampleSentence } from './example-sentence';

interface DefinitionListProps {
  word: Word;
  exampleCount: 1 | 2;
}

/** The first sense with its examples, then the other senses. */
export function DefinitionList({ word, exampleCount }: DefinitionListProps): ReactElement {
  const [firstDefinition, ...otherDefinitions] = word.definitions;
  return (
    <Column gap="$sm">
      <Text variant="heading">{firstDefinition}</Text>
      {word.examples.slice(0, exampleCount).map((sentence) => (
        <ExampleSentence key={sentence} sentence={sentence} headword={word.headword} />
      ))}
      {otherDefinitions.length > 0 && (
        <Text variant="overline" marginTop="$sm">
          Also means
        </Text>
      )}
      {otherDefinitions.map((definition) => (
        <Text key={definition}>{definition}</Text>
      ))}
    </Column>
  );
}
