import { useStore } from 'zustand';

import { useServices } from './use-runtime';

export function useIsOnline(): boolean {
  return useStore(useServices().network, (state) => state.isOnline);
}
