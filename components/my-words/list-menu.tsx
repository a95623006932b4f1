import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { useWordExport } from '@/hooks/import-export/use-word-export';
import { openAddWord, openListImport } from '@/hooks/navigation';
import { useLearnerStores } from '@/hooks/use-runtime';
import { MY_WORDS_LIST_ID, type WordList } from '@/shared/my-words/word-list';

/** The header controls of a list. */
export function ListMenu({ list }: { list: WordList }): ReactElement {
  const { id } = list;
  const { myWords } = useLearnerStores();
  const exportList = useWordExport(id);
  const [isOpen, setIsOpen] = useState(false);

  const closeAndRun = (action: () => void) => (): void => {
    setIsOpen(false);
    action();
  };

  return (
    <>
      <IconButton label="Add a word" icon="add" onPress={() => openAddWord(id)} />
      <IconButton label="List options" icon="ellipsis-horizontal" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="List options" onClose={() => setIsOpen(false)}>
          <ListRow
            title="Import words"
            icon="download-outline"
            onPress={closeAndRun(() => openListImport(id))}
          />
          <ListRow title="Export list" icon="share-outline" onPress={closeAndRun(exportList)} />
          {list.entries.length > 0 && (
            <ListRow
              title="Remove words"
              icon="remove-circle-outline"
              onPress={closeAndRun(() =>
                router.push({ pathname: '/lists/[id]/words', params: { id } }),
              )}
            />
          )}
          {id !== MY_WORDS_LIST_ID && (
            <>
              <ListRow
                title="Rename list"
                icon="create-outline"
                onPress={closeAndRun(() =>
                  router.push({ pathname: '/lists/[id]/name', params: { id } }),
                )}
              />
              <ListRow
                title="Delete list"
                icon="trash-outline"
                isDestructive
                onPress={closeAndRun(() => myWords.changeList(id, { isDeleted: true }))}
              />
            </>
          )}
        </Sheet>
      )}
    </>
  );
}
