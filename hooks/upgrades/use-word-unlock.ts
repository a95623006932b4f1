import { useStore } from 'zustand';

import { useAsyncAction } from '@/hooks/use-async-action';
import { useLearnerStores, useRuntime } from '@/hooks/use-runtime';

interface WordUnlock {
  isAdFree: boolean;
  isUnlocking: boolean;
  unlockWord: () => void;
}

export function useWordUnlock(wordId: string, onUnlocked: () => void): WordUnlock {
  const { services, overlay } = useRuntime();
  const { ownership, progress } = useLearnerStores();
  const isAdFree = useStore(ownership, (state) => state.ad_free);

  const { runAction, pending } = useAsyncAction("Couldn't unlock the word.", async () => {
    if (!isAdFree) {
      if ((await services.ads.load()) === 'failed')
        return overlay.showToast('No ad available, try later');
      if ((await services.ads.show()) === 'failed')
        return overlay.showToast("The ad didn't finish, so the word is still locked.");
    }
    progress.changeProgress(wordId, { unlocked: true });
    onUnlocked();
  });

  return { isAdFree, isUnlocking: pending !== null, unlockWord: runAction };
}
