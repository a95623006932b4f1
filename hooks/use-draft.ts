import { useStore } from 'zustand';

import { useLearnerStores } from './use-runtime';

/** Like `useState` for a text field, but the text outlives the screen and a restart. */
export function useDraft(draftKey: string): [string, (text: string) => void] {
  const { drafts } = useLearnerStores();
  const text = useStore(drafts, (state) => state[draftKey] ?? '');
  return [text, (newText) => drafts.setDraft(draftKey, newText)];
}
