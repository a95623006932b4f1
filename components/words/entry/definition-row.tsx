import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { openWord } from '@/hooks/navigation';
import { useHeadword } from '@/hooks/words/use-headword';
import type { Word } from '@/shared/catalog/word-schema';

/** A headword with its first definition, which opens Word Detail. */
export function DefinitionRow({ word }: { word: Word }): ReactElement {
  const headword = useHeadword(word);
  return (
    <ListRow title={headword} subtitle={word.definitions[0]} onPress={() => openWord(word.id)} />
  );
}
