import { setStringAsync } from 'expo-clipboard';

import { useAsyncAction } from './use-async-action';
import { useRuntime } from './use-runtime';

export function useCopyText(): (text: string) => void {
  const { overlay } = useRuntime();
  return useAsyncAction("Couldn't copy.", async (text: string) => {
    await setStringAsync(text);
    overlay.showToast('Copied.');
  }).runAction;
}
