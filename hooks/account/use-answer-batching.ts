import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useAccount } from '@/hooks/use-runtime';

/** While `isAnswering` and the screen is focused, changes sync once a minute and not after each one. */
export function useAnswerBatching(isAnswering: boolean): void {
  const sync = useAccount()?.sync;
  useFocusEffect(
    useCallback(() => {
      sync?.setAnswerBatching(isAnswering);
      return () => sync?.setAnswerBatching(false);
    }, [sync, isAnswering]),
  );
}
