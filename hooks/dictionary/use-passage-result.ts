import { useState } from 'react';

import { useCatalog } from '@/hooks/use-catalog';
import { useProgressView } from '@/hooks/use-progress';
import { useLearnerStores, useRuntime } from '@/hooks/use-runtime';
import { useSetting } from '@/hooks/use-setting';
import { groupByMastery, type PassageWord } from '@/shared/dictionary/passage-words';
import { MY_WORDS_LIST_ID, MY_WORDS_LIST_NAME } from '@/shared/my-words/word-list';
import { formatCount } from '@/shared/text/format-count';
import { saveWords } from '@/stores/my-words/my-words-actions';

import { useSavedWordIds } from './use-saved-word-ids';

export interface PassageItem extends PassageWord {
  status: 'addable' | 'added' | 'locked';
}

interface PassageResultState {
  /** The unmastered words, or the mastered ones if `isMasteredShown`. */
  rows: PassageItem[];
  isMasteredShown: boolean;
  /** The number of words that `toggleMastered` would show. */
  hiddenCount: number;
  toggleMastered: () => void;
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
  const [isMasteredSelected, setIsMasteredSelected] = useState(false);
  const { mastered, unmastered } = groupByMastery(passageWords, exam, progressView);
  const isMasteredShown = isMasteredSelected && mastered.length > 0;

  function getStatus({ word }: PassageWord): PassageItem['status'] {
    if (progressView.isLocked(word)) return 'locked';
    return savedWordIds.has(word.id) ? 'added' : 'addable';
  }

  return {
    rows: (isMasteredShown ? mastered : unmastered).map((item) => ({
      ...item,
      status: getStatus(item),
    })),
    isMasteredShown,
    hiddenCount: (isMasteredShown ? unmastered : mastered).length,
    toggleMastered: () => setIsMasteredSelected(!isMasteredShown),
    listName,
    selectList,
    addWords(words) {
      saveWords(learner, words, listId);
      overlay.showToast(`Added ${formatCount(words.length, 'word')} to ${listName}.`);
    },
  };
}
