import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form-field';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { useCatalog } from '@/hooks/use-catalog';
import { useDraft } from '@/hooks/use-draft';
import { useLearnerStores } from '@/hooks/use-runtime';
import { findListNameError, MAX_LIST_NAME_LENGTH } from '@/shared/my-words/word-list';

interface TargetListRowProps {
  listName: string;
  onSelect: (listId: string) => void;
}

/** Names the list that words are added to, and opens a sheet that selects or creates another. */
export function TargetListRow({ listName, onSelect }: TargetListRowProps): ReactElement {
  const { myWords } = useLearnerStores();
  const lists = useCatalog().listWordLists();
  const [isOpen, setIsOpen] = useState(false);
  const [newName, setNewName] = useDraft('passage-list-name');
  const nameError = findListNameError(newName, lists);

  function selectList(listId: string): void {
    onSelect(listId);
    setIsOpen(false);
  }

  function createList(): void {
    selectList(myWords.createList({ name: newName.trim(), isStudiedFirst: true }));
    setNewName('');
  }

  return (
    <>
      <ListRow title="Add to" subtitle={listName} icon="list" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="Add to" onClose={() => setIsOpen(false)}>
          {lists.map(({ id, name }) => (
            <ListRow key={id} title={name} onPress={() => selectList(id)} />
          ))}
          <FormField
            label="New list"
            placeholder="Name"
            value={newName}
            error={newName === '' ? undefined : nameError}
            maxLength={MAX_LIST_NAME_LENGTH}
            onChangeText={setNewName}
          />
          <Button label="Create list" isDisabled={nameError !== undefined} onPress={createList} />
        </Sheet>
      )}
    </>
  );
}
