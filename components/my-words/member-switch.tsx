import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { SwitchRow } from '@/components/ui/switch-row';
import { useLearnerStores } from '@/hooks/use-runtime';
import { getListMemberId } from '@/shared/my-words/word-list';

interface MemberSwitchProps {
  title: string;
  listId: string;
  wordId: string;
}

/** Adds a word to a list, or removes it. */
export function MemberSwitch({ title, listId, wordId }: MemberSwitchProps): ReactElement {
  const { collections, myWords } = useLearnerStores();
  const member = useStore(collections.listMembers, ({ records }) =>
    records.get(getListMemberId({ listId, wordId })),
  );
  return (
    <SwitchRow
      title={title}
      isChecked={member?.isDeleted === false}
      onChange={(isChecked) =>
        isChecked ? myWords.addToList(listId, [wordId]) : myWords.removeFromList(listId, wordId)
      }
    />
  );
}
