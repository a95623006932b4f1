import { Fragment, type ReactElement } from 'react';

import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useWordDetails } from '@/hooks/words/use-word-details';
import type { Word } from '@/shared/catalog/word-schema';

import { CardSection } from './card-section';
import { ExampleSentence } from './example-sentence';
import { Translation } from './translation';

interface DefinitionListProps {
  word: Word;
  /** Omits the senses that are not taught, and the second example, which questions use. */
  isCompact?: boolean;
}

/** The first sense with its translation and examples, then the other senses. */
export function DefinitionList({ word, isCompact = false }: DefinitionListProps): ReactElement {
  const { secondSenseCollocation } = useWordDetails(word);
  const taughtSenseCount = secondSenseCollocation ? 2 : 1;
  const otherDefinitions = word.definitions.slice(1, isCompact ? taughtSenseCount : undefined);
  const examples = isCompact ? word.examples.slice(0, 1) : word.examples;

  return (
    <Column gap="$sm">
      <Column gap="$xxs">
        <Text variant="heading">{word.definitions[0]}</Text>
        <Translation word={word} />
      </Column>
      {examples.map((sentence) => (
        <ExampleSentence key={sentence} sentence={sentence} word={word} />
      ))}
      {otherDefinitions.length > 0 && (
        <CardSection title="Also means">
          {otherDefinitions.map((definition, index) => (
            <Fragment key={definition}>
              <Text variant="label">{definition}</Text>
              {index === 0 && secondSenseCollocation !== undefined && (
                <ExampleSentence sentence={secondSenseCollocation} word={word} />
              )}
            </Fragment>
          ))}
        </CardSection>
      )}
    </Column>
  );
}
