import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import type { ReadonlyStore } from '@/stores/readonly-store';

const skipSubscription = () => (): void => undefined;

/** Like zustand's `useStore`, but a change does not re-render a screen that is not focused. */
export function useStoreWhileFocused<State>(store: ReadonlyStore<State>): State {
  const isFocused = useIsFocused();
  return useSyncExternalStore(isFocused ? store.subscribe : skipSubscription, store.getState);
}
