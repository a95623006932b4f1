import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { NotFoundScreen } from '@/components/shell/not-found-screen';
import { FormField } from '@/components/ui/form-field';
import { useListParam } from '@/hooks/my-words/use-list-param';
import { getGroupHref, navigateBack } from '@/hooks/navigation';
import { useCatalog } from '@/hooks/use-catalog';
import { useDraft } from '@/hooks/use-draft';
import { useLearnerStores } from '@/hooks/use-runtime';
import {
  findListNameError,
  MAX_LIST_NAME_LENGTH,
  MY_WORDS_LIST_ID,
  type WordList,
} from '@/shared/my-words/word-list';
import { removeUnstorableCharacters } from '@/shared/text/text-schema';

import { FormScreen } from './form-screen';

/** Opens the new list, or adds the word of the `wordId` parameter to it and returns to that word. */
export function NewListScreen(): ReactElement {
  const { wordId = '' } = useLocalSearchParams<{ wordId?: string }>();
  const word = useCatalog().getWord(wordId);
  const { myWords, database } = useLearnerStores();

  function createList(name: string): void {
    const id = database.runTransaction(() => {
      const listId = myWords.createList({ name, isStudiedFirst: true });
      if (word) myWords.addToList(listId, [word.id]);
      return listId;
    });
    if (word) navigateBack();
    else router.replace(getGroupHref({ type: 'list', id }));
  }

  return <ListNameForm title="New list" onSave={createList} />;
}

export function RenameListScreen(): ReactElement {
  const list = useListParam('id');
  const { myWords } = useLearnerStores();
  if (!list || list.id === MY_WORDS_LIST_ID) return <NotFoundScreen subject="list" />;

  return (
    <ListNameForm
      title="Rename list"
      list={list}
      onSave={(name) => {
        myWords.changeList(list.id, { name });
        navigateBack();
      }}
    />
  );
}

interface ListNameFormProps {
  title: string;
  list?: WordList;
  onSave: (name: string) => void;
}

function ListNameForm({ title, list, onSave }: ListNameFormProps): ReactElement {
  const otherLists = useCatalog()
    .listWordLists()
    .filter(({ id }) => id !== list?.id);
  const [draft, setDraft] = useDraft(`listName/${list?.id ?? ''}`);
  const [name, setName] = useState(draft || (list?.name ?? ''));
  const [error, setError] = useState<string>();

  function changeName(text: string): void {
    setName(removeUnstorableCharacters(text));
    setDraft(text);
    setError(undefined);
  }

  function submitName(): void {
    const nameError = findListNameError(name, otherLists);
    setError(nameError);
    if (nameError) return;
    setDraft('');
    onSave(name.trim());
  }

  return (
    <FormScreen title={title} onSave={submitName}>
      <FormField
        label="List name"
        placeholder="Week 1"
        value={name}
        error={error}
        autoFocus
        maxLength={MAX_LIST_NAME_LENGTH}
        returnKeyType="done"
        onChangeText={changeName}
        onSubmitEditing={submitName}
      />
    </FormScreen>
  );
}
