import { useLearnerStores, useRuntime } from '@/hooks/use-runtime';
import type { WordList } from '@/shared/my-words/word-list';
import { saveWord, type WordToSave } from '@/stores/my-words-actions';

/** Returns a function that adds a word to `list` or "My words", confirms with a toast and returns the word's ID. */
export function useSaveWord(list?: WordList): (input: WordToSave) => string {
  const { overlay } = useRuntime();
  const learner = useLearnerStores();

  return (input) => {
    const wordId = saveWord(learner, input, list?.id);
    const { headword } = 'word' in input ? input.word : input;
    overlay.showToast(`Added “${headword}” to ${list?.name ?? 'My words'}.`);
    return wordId;
  };
}
