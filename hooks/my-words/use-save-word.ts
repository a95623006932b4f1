import { useLearnerStores, useRuntime } from '@/hooks/use-runtime';
import { useSetting } from '@/hooks/use-setting';
import { getHeadword } from '@/shared/catalog/localize-word';
import { MY_WORDS_LIST_NAME, type WordList } from '@/shared/my-words/word-list';
import { saveWord, type WordToSave } from '@/stores/my-words/my-words-actions';

/** Returns a function that adds a word to `list` or "My words", confirms with a toast and returns the word's ID. */
export function useSaveWord(list?: WordList): (input: WordToSave) => string {
  const { overlay } = useRuntime();
  const learner = useLearnerStores();
  const [accent] = useSetting('accent');

  return (input) => {
    const wordId = saveWord(learner, input, list?.id);
    const headword = 'word' in input ? getHeadword(input.word, accent) : input.headword;
    overlay.showToast(`Added “${headword}” to ${list?.name ?? MY_WORDS_LIST_NAME}.`);
    return wordId;
  };
}
