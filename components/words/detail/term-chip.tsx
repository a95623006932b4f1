import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/chip';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { openWord } from '@/hooks/navigation';
import { useSetting } from '@/hooks/use-setting';
import { respellHeadword } from '@/shared/catalog/localize-word';
import type { Word } from '@/shared/catalog/word-schema';

interface TermChipProps {
  label: string;
  entry: Word | undefined;
}

/** A chip that opens `entry`, or plain text if there is none. */
export function TermChip({ label, entry }: TermChipProps): ReactElement {
  const [accent] = useSetting('accent');
  return entry ? (
    <Chip
      label={respellHeadword(label, entry, accent)}
      icon="chevron-forward"
      onPress={() => openWord(entry.id)}
    />
  ) : (
    <Column
      backgroundColor="$tint"
      borderRadius="$md"
      flexShrink={1}
      marginVertical="$xxs"
      paddingHorizontal="$md"
      paddingVertical="$sm"
    >
      <Text variant="label" fontSize={14}>
        {label}
      </Text>
    </Column>
  );
}
