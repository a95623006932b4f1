import type { ProgressView } from '@/shared/progress/progress-view';
import { applyResets, type ResetField, type Resets } from '@/shared/progress/resets';
import {
  createEmptyProgress,
  EMPTY_PROGRESS_FIELDS,
  type ProgressFields,
} from '@/shared/progress/word-progress';
import { changeFields } from '@/shared/sync/field-merge';

import type { ChangeClock } from './change-clock';
import type { OwnershipStore } from './ownership-store';
import { getSingleton, type SyncedCollections } from './persistence/synced-collections';
import { createDerivedStore, type ReadonlyStore } from './readonly-store';

export interface ProgressStore extends ReadonlyStore<ProgressView> {
  changeProgress: (wordId: string, changes: Partial<ProgressFields>) => void;
  /** Applies the changes for each word ID at one timestamp. */
  changeManyWords: (changesByWordId: [string, Partial<ProgressFields>][]) => void;
  /** Sets `seenAt` if it is empty. */
  markSeen: (wordId: string) => void;
  /** Clears `field` on every word, in one write. */
  resetField: (field: ResetField) => void;
}

export function createProgressStore(
  collections: SyncedCollections,
  clock: ChangeClock,
  ownership: OwnershipStore,
): ProgressStore {
  const getResets = (): Resets => getSingleton(collections.resets) ?? {};

  const store = createDerivedStore(
    [collections.progress, collections.resets, ownership],
    (): ProgressView => {
      const { getRecord, listRecords } = collections.progress.getState();
      const resets = getResets();
      const ownsAllBonus = ownership.getState().all_bonus;
      return {
        getProgress(wordId) {
          const record = getRecord(wordId);
          return record ? applyResets(record, resets) : EMPTY_PROGRESS_FIELDS;
        },
        listProgress: () => listRecords().map((record) => applyResets(record, resets)),
        isLocked: (word) => word.isBonus && !ownsAllBonus && !getRecord(word.id)?.unlocked,
      };
    },
  );

  function changeManyWords(changesByWordId: [string, Partial<ProgressFields>][]): void {
    const { getRecord } = collections.progress.getState();
    const timestamp = clock.issueTimestamp();
    collections.progress.saveRecords(
      changesByWordId.map(([wordId, changes]) =>
        changeFields(getRecord(wordId) ?? createEmptyProgress(wordId), changes, timestamp),
      ),
    );
  }

  function changeProgress(wordId: string, changes: Partial<ProgressFields>): void {
    changeManyWords([[wordId, changes]]);
  }

  return {
    ...store,
    changeProgress,
    changeManyWords,
    markSeen(wordId) {
      if (store.getState().getProgress(wordId).seenAt) return;
      changeProgress(wordId, { seenAt: clock.issueTimestamp() });
    },
    resetField(field) {
      collections.resets.saveRecords([{ ...getResets(), [field]: clock.issueTimestamp() }]);
    },
  };
}
