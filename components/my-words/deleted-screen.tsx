import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { NotFoundScreen } from '@/components/shell/not-found-screen';
import { BackButton } from '@/components/ui/back-button';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { navigateBack } from '@/hooks/navigation';
import { useLearnerStores } from '@/hooks/use-runtime';

/** Offers Undo if `wordId` is a deleted custom word, and opens its replacement if it has one. */
export function MissingWordScreen({ wordId }: { wordId: string }): ReactElement {
  const { collections, myWords } = useLearnerStores();
  const record = useStore(collections.customWords, ({ records }) => records.get(wordId));
  if (!record) return <NotFoundScreen subject="word" />;
  if (record.replacement)
    return (
      <Redirect href={{ pathname: '/word/[id]', params: { id: record.replacement.wordId } }} />
    );
  return (
    <DeletedScreen
      title="Word"
      hint={`“${record.headword}” has left your lists, decks and plan.`}
      onUndo={() => myWords.setCustomWordDeleted(wordId, false)}
    />
  );
}

/** Offers Undo if `groupId` is a deleted list. */
export function MissingGroupScreen({ groupId }: { groupId: string }): ReactElement {
  const { collections, myWords } = useLearnerStores();
  const record = useStore(collections.lists, ({ records }) => records.get(groupId));
  if (!record) return <NotFoundScreen subject="group" />;
  return (
    <DeletedScreen
      title="List"
      hint={`You still have the words of “${record.name}”, and your progress.`}
      onUndo={() => myWords.changeList(groupId, { isDeleted: false })}
    />
  );
}

interface DeletedScreenProps {
  title: string;
  hint: string;
  onUndo: () => void;
}

function DeletedScreen({ title, hint, onUndo }: DeletedScreenProps): ReactElement {
  return (
    <Screen>
      <Header title={title} left={<BackButton />} />
      <EmptyState title={`${title} deleted`} hint={hint}>
        <Button label="Done" onPress={navigateBack} />
        <Button label="Undo" tone="neutral" onPress={onUndo} />
      </EmptyState>
    </Screen>
  );
}
