import { useState } from 'react';

import { useCatalog } from '@/hooks/use-catalog';
import { useProgressView } from '@/hooks/use-progress';
import { useLearnerStores, useRuntime } from '@/hooks/use-runtime';
import { useSetting } from '@/hooks/use-setting';
import { selectUnmasteredWords, type PassageWord } from '@/shared/dictionary/passage-words';
import { MY_WORDS_LIST_ID, MY_WORDS_LIST_NAME } from '@/shared/my-words/word-list';
import { formatCount } from '@/shared/text/format-count';
import { saveWords } from '@/stores/my-words/my-words-actions';

import { useSavedWordIds } from './use-saved-word-ids';

export interface PassageItem extends PassageWord {
  status: 'addable' | 'added' | 'locked';
}

interface PassageResultState {
  rows: PassageItem[];
  /** The name of the list to which `addWords` adds. */
  listName: string;
  selectList: (listId: string) => void;
  addWords: (words: PassageWord[]) => void;
}

export function usePassageResult(passageWords: PassageWord[]): PassageResultState {
  const { overlay } = useRuntime();
  const learner = useLearnerStores();
  const progressView = useProgressView();
  const [exam] = useSetting('selectedExam');
  const [selectedListId, selectList] = useState(MY_WORDS_LIST_ID);
  // A sync can delete the selected list.
  const { id: listId, name: listName } = useCatalog()
    .listWordLists()
    .find(({ id }) => id === selectedListId) ?? { id: MY_WORDS_LIST_ID, name: MY_WORDS_LIST_NAME };
  const savedWordIds = useSavedWordIds(listId);

  function getStatus({ word }: PassageWord): PassageItem['status'] {
    if (progressView.isLocked(word)) return 'locked';
    return savedWordIds.has(word.id) ? 'added' : 'addable';
  }

  return {
    rows: selectUnmasteredWords(passageWords, exam, progressView).map((item) => ({
      ...item,
      status: getStatus(item),
    })),
    listName,
    selectList,
    addWords(words) {
      saveWords(learner, words, listId);
      overlay.showToast(`Added ${formatCount(words.length, 'word')} to ${listName}.`);
    },
  };
}
