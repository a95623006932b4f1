import { useLearnerStores, useRuntime } from '@/hooks/use-runtime';
import { saveWord, type WordToSave } from '@/stores/my-words-actions';

/** Returns a function that adds a word to "My words", confirms with a toast and returns the word's ID. */
export function useSaveWord(): (input: WordToSave) => string {
  const { overlay } = useRuntime();
  const learner = useLearnerStores();

  return (input) => {
    const wordId = saveWord(learner, input);
    const { headword } = 'word' in input ? input.word : input;
    overlay.showToast(`Added “${headword}” to My words.`);
    return wordId;
  };
}
