import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/icon';
import { Card, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { openWordGroup } from '@/hooks/navigation';
import { useServices } from '@/hooks/use-runtime';
import { useWordDetails } from '@/hooks/words/use-word-details';
import { findMorphemeRoot } from '@/shared/catalog/memory-aids';
import type { Morpheme } from '@/shared/catalog/word-details-schema';
import type { Word } from '@/shared/catalog/word-schema';

import { CardLink } from './card-link';
import { CardSection } from './card-section';

/** A morpheme that belongs to a root opens the root's words. */
export function MorphemeList({ word }: { word: Word }): ReactElement | null {
  const { catalog } = useServices();
  const { morphemes } = useWordDetails(word);
  if (!morphemes) return null;

  return (
    <CardSection title="Built from">
      <Row flexWrap="wrap" columnGap="$xxs" rowGap={0}>
        {morphemes.map((morpheme, index) => {
          const root = findMorphemeRoot(catalog.listRoots(), word.id, morpheme);
          return (
            <Row key={index} flexShrink={1} gap="$xxs">
              {index > 0 && (
                <Text variant="caption" aria-hidden>
                  +
                </Text>
              )}
              {root ? (
                <CardLink
                  label={`${morpheme.text}, ${morpheme.meaning}`}
                  onPress={() => openWordGroup({ type: 'root', id: root.id })}
                >
                  {(isPressed) => <MorphemeChip {...morpheme} isLink isPressed={isPressed} />}
                </CardLink>
              ) : (
                <MorphemeChip {...morpheme} />
              )}
            </Row>
          );
        })}
      </Row>
    </CardSection>
  );
}

interface MorphemeChipProps extends Morpheme {
  isLink?: boolean;
  isPressed?: boolean;
}

function MorphemeChip({ text, meaning, isLink, isPressed }: MorphemeChipProps): ReactElement {
  return (
    <Card
      alignItems="center"
      flexDirection="row"
      flexShrink={1}
      gap={0}
      marginVertical="$xxs"
      paddingHorizontal="$xs"
      paddingVertical="$xxs"
      y={isPressed ? 2 : 0}
    >
      <Text variant="label" flexShrink={1}>
        {text} <Text variant="caption">{meaning}</Text>
      </Text>
      {isLink && <Icon name="chevron-forward" size={14} />}
    </Card>
  );
}
