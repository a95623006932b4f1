import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from './readonly-store';

interface OverlayState {
  toast: { message: string } | null;
  openSheetCount: number;
}

/** What is displayed above the screens. */
export interface OverlayStore extends ReadonlyStore<OverlayState> {
  showToast: (message: string) => void;
  hideToast: () => void;
  /** Counts a sheet as open until the returned function is called. */
  registerOpenSheet: () => () => void;
}

export function createOverlayStore(): OverlayStore {
  const store = createStore<OverlayState>(() => ({ toast: null, openSheetCount: 0 }));
  const addToSheetCount = (increment: number): void =>
    store.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount + increment }));

  return {
    ...store,
    showToast: (message) => store.setState({ toast: { message } }),
    hideToast: () => store.setState({ toast: null }),
    registerOpenSheet() {
      addToSheetCount(1);
      return () => addToSheetCount(-1);
    },
  };
}
