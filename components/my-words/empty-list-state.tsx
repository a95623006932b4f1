import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { openAddWord, openListImport } from '@/hooks/navigation';
import type { WordList } from '@/shared/my-words/word-list';

export function EmptyListState({ list }: { list: WordList }): ReactElement {
  return (
    <EmptyState
      title={list.name}
      hint="No words yet. Type one, import some, or choose “Add to a list” on any word."
    >
      <Button label="Type a word" onPress={() => openAddWord(list.id)} />
      <Button label="Import" tone="neutral" onPress={() => openListImport(list.id)} />
    </EmptyState>
  );
}
