import { useIsFocused } from '@react-navigation/native';
import { dequal } from 'dequal/lite';
import { useLayoutEffect } from 'react';

import { useLearnerStores } from '@/hooks/use-runtime';
import type { ExamSelection } from '@/shared/catalog/exams';
import type { WordGroupKey } from '@/shared/words/word-selection';
import type { FlashcardStore } from '@/stores/flashcards/flashcard-store';

/** Resumes the deck of the group that was studied last, and starts a new deck for any other group. */
export function useGroupDeck({ type, id }: WordGroupKey, exam: ExamSelection): FlashcardStore {
  const { groupFlashcards } = useLearnerStores();
  const isFocused = useIsFocused();

  useLayoutEffect(() => {
    if (!isFocused) return;
    const group = { type, id };
    if (dequal(groupFlashcards.getState().query.group, group))
      groupFlashcards.refreshDeck({ exam });
    else groupFlashcards.startDeck({ exam, filter: 'all', group });
  }, [groupFlashcards, type, id, exam, isFocused]);

  return groupFlashcards;
}
