import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/chip';
import { Column, Row } from '@/components/ui/layout';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { openWord } from '@/hooks/navigation';
import { useServices } from '@/hooks/use-runtime';

interface RelatedWordsProps {
  title: string;
  terms: string[];
}

/** A term that has its own entry is a chip that opens it; any other term is plain text. */
export function RelatedWords({ title, terms }: RelatedWordsProps): ReactElement | null {
  const { catalog } = useServices();
  if (terms.length === 0) return null;

  return (
    <Section title={title}>
      <Row flexWrap="wrap" rowGap={0}>
        {terms.map((term) => {
          const word = catalog.findWord(term);
          return word ? (
            <Chip
              key={term}
              label={term}
              icon="chevron-forward"
              onPress={() => openWord(word.id)}
            />
          ) : (
            <Column
              key={term}
              backgroundColor="$tint"
              borderRadius="$md"
              flexShrink={1}
              marginVertical="$xxs"
              paddingHorizontal="$md"
              paddingVertical="$sm"
            >
              <Text variant="label" fontSize={14}>
                {term}
              </Text>
            </Column>
          );
        })}
      </Row>
    </Section>
  );
}
