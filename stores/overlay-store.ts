import { createStore } from 'zustand/vanilla';

import type { TermInContext } from '@/shared/dictionary/text-terms';

import type { ReadonlyStore } from './readonly-store';

/** A sheet that any screen can open. */
type GlobalSheet =
  | { type: 'ai_consent'; onAgree?: () => void }
  | { type: 'ai_limit'; onLimitRaised: () => void }
  | ({ type: 'look_up' } & TermInContext);

interface OverlayState {
  globalSheet: GlobalSheet | null;
  toast: { message: string } | null;
  openSheetCount: number;
}

/** What is displayed above the screens. */
export interface OverlayStore extends ReadonlyStore<OverlayState> {
  showToast: (message: string) => void;
  hideToast: () => void;
  openGlobalSheet: (sheet: GlobalSheet) => void;
  closeGlobalSheet: () => void;
  /** Counts a sheet as open until the returned function is called. */
  registerOpenSheet: () => () => void;
}

export function createOverlayStore(): OverlayStore {
  const store = createStore<OverlayState>(() => ({
    globalSheet: null,
    toast: null,
    openSheetCount: 0,
  }));
  const addToSheetCount = (increment: number): void =>
    store.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount + increment }));

  return {
    ...store,
    showToast: (message) => store.setState({ toast: { message } }),
    hideToast: () => store.setState({ toast: null }),
    openGlobalSheet: (globalSheet) => store.setState({ globalSheet }),
    closeGlobalSheet: () => store.setState({ globalSheet: null }),
    registerOpenSheet() {
      addToSheetCount(1);
      return () => addToSheetCount(-1);
    },
  };
}
