import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { openWord } from '@/hooks/navigation';
import type { Word } from '@/shared/catalog/word-schema';

/** A headword with its first definition, which opens Word Detail. */
export function DefinitionRow({ word }: { word: Word }): ReactElement {
  return (
    <ListRow
      title={word.headword}
      subtitle={word.definitions[0]}
      onPress={() => openWord(word.id)}
    />
  );
}
