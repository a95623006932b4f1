import { useStore } from 'zustand';

import { removeUnstorableCharacters } from '@/shared/text/text-schema';

import { useLearnerStores } from './use-runtime';

/** Like `useState` for a text field, but the text is still there when the learner returns to the screen. */
export function useDraft(draftKey: string): [string, (text: string) => void] {
  const { drafts } = useLearnerStores();
  const text = useStore(drafts, (state) => state[draftKey] ?? '');
  return [text, (newText) => drafts.setState({ [draftKey]: removeUnstorableCharacters(newText) })];
}
