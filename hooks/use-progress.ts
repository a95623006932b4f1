import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Word } from '@/shared/catalog/word-schema';
import type { ProgressView } from '@/shared/progress/progress-view';
import type { ProgressFields } from '@/shared/progress/word-progress';

import { useLearnerStores } from './use-runtime';
import { useStoreWhileFocused } from './use-store-while-focused';

/** Subscribes to one word, so a change to another word causes no render. */
export function useWordProgress(word: Word): ProgressFields & { isLocked: boolean } {
  const { progress } = useLearnerStores();
  return useStore(
    progress,
    useShallow((progressView) => ({
      ...progressView.getProgress(word.id),
      isLocked: progressView.isLocked(word),
    })),
  );
}

/** Subscribes to every word while the screen is focused. */
export function useProgressView(): ProgressView {
  return useStoreWhileFocused(useLearnerStores().progress);
}
