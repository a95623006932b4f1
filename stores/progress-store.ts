import type { ProgressView } from '@/shared/progress/progress-view';
import { applyResets, type ResetField, type Resets } from '@/shared/progress/resets';
import {
  createEmptyProgress,
  EMPTY_PROGRESS_FIELDS,
  type ProgressFields,
} from '@/shared/progress/word-progress';
import { changeFields } from '@/shared/sync/field-merge';

import type { ChangeClock } from './change-clock';
import { SINGLETON_ID, type SyncedCollections } from './persistence/synced-collections';
import { createDerivedStore, type ReadonlyStore } from './readonly-store';

export interface ProgressStore extends ReadonlyStore<ProgressView> {
  changeProgress: (wordId: string, changes: Partial<ProgressFields>) => void;
  /** Sets `seenAt` if it is empty. */
  markSeen: (wordId: string) => void;
  /** Clears `field` on every word, in one write. */
  resetField: (field: ResetField) => void;
}

export function createProgressStore(
  collections: SyncedCollections,
  clock: ChangeClock,
): ProgressStore {
  const getResets = (): Resets => collections.resets.getState().getRecord(SINGLETON_ID) ?? {};

  const store = createDerivedStore([collections.progress, collections.resets], (): ProgressView => {
    const { getRecord } = collections.progress.getState();
    const resets = getResets();
    return {
      getProgress(wordId) {
        const record = getRecord(wordId);
        return record ? applyResets(record, resets) : EMPTY_PROGRESS_FIELDS;
      },
      isLocked: (word) => word.isBonus && !getRecord(word.id)?.unlocked,
    };
  });

  function changeProgress(wordId: string, changes: Partial<ProgressFields>): void {
    const record = collections.progress.getState().getRecord(wordId) ?? createEmptyProgress(wordId);
    collections.progress.saveRecords([changeFields(record, changes, clock.issueTimestamp())]);
  }

  return {
    ...store,
    changeProgress,
    markSeen(wordId) {
      if (store.getState().getProgress(wordId).seenAt) return;
      changeProgress(wordId, { seenAt: clock.issueTimestamp() });
    },
    resetField(field) {
      collections.resets.saveRecords([{ ...getResets(), [field]: clock.issueTimestamp() }]);
    },
  };
}
