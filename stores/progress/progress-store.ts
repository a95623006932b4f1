import { once } from 'es-toolkit/function/once';

import type { ProgressView, WordReviewState } from '@/shared/progress/progress-view';
import { applyResets, type ResetField, type Resets } from '@/shared/progress/resets';
import {
  createEmptyProgress,
  EMPTY_PROGRESS_FIELDS,
  type ProgressFields,
  type WordProgress,
} from '@/shared/progress/word-progress';
import { changeFields } from '@/shared/sync/field-merge';
import type { Timestamp } from '@/shared/time/timestamp';
import type { LearnerContext } from '@/stores/learner-context';
import { getSingleton } from '@/stores/persistence/synced-collections';
import { createDerivedStore, type ReadonlyStore } from '@/stores/readonly-store';
import type { ReviewStore } from '@/stores/review/review-store';
import type { OwnershipStore } from '@/stores/upgrades/ownership-store';

export type ProgressChanges = Partial<ProgressFields>;

export interface ProgressStore extends ReadonlyStore<ProgressView> {
  changeProgress: (wordId: string, changes: ProgressChanges) => void;
  /** Applies the changes for each word ID at one `timestamp`, by default a new one. */
  changeManyWords: (changesByWordId: [string, ProgressChanges][], timestamp?: Timestamp) => void;
  /** Sets `seenAt` if it is empty. */
  markSeen: (wordId: string) => void;
  /** Counts the calls of `markSeen` for `wordId` since launch. */
  getVisitCount: (wordId: string) => number;
  /** Clears `field` on every word, in one write. */
  resetField: (field: ResetField) => void;
}

export function createProgressStore(
  { services, database, collections, clock }: LearnerContext,
  reviews: ReviewStore,
  ownership: OwnershipStore,
): ProgressStore {
  const getResets = (): Resets => getSingleton(collections.resets) ?? {};

  const visitCounts = new Map<string, number>();
  const getVisitCount = (wordId: string): number => visitCounts.get(wordId) ?? 0;

  function createView(): ProgressView {
    const { records } = collections.progress.getState();
    const { states } = reviews.getState();
    const resets = getResets();
    const ownsAllBonus = ownership.getState().all_bonus;

    function getProgress(wordId: string): ProgressFields {
      const record = records.get(wordId);
      return record ? applyResets(record, resets) : EMPTY_PROGRESS_FIELDS;
    }

    /** A word that has not been reviewed since version 1.0 has only its initial state. */
    function listReviewStates(): WordReviewState[] {
      const reviewStates = states.listValues();
      for (const record of records.listValues()) {
        const review = record.review && applyResets(record, resets).review;
        if (review && !states.get(record.wordId))
          reviewStates.push({ ...review, wordId: record.wordId });
      }
      return reviewStates;
    }

    return {
      getProgress,
      listProgress: once(() => records.listValues().map((record) => applyResets(record, resets))),
      getReviewState: (wordId) => states.get(wordId) ?? getProgress(wordId).review,
      listReviewStates,
      isLocked: (word) => word.isBonus && !ownsAllBonus && !records.get(word.id)?.unlocked,
      masteredResetAt: resets.mastered,
    };
  }
  const store = createDerivedStore(
    [collections.progress, collections.resets, reviews, ownership],
    createView,
  );

  function getEditableRecord(wordId: string): WordProgress {
    const { records, unsentRecords } = collections.progress.getState();
    // An acknowledged record can still have the `replacedNote` that it was uploaded with.
    const { replacedNote, ...syncedRecord } = records.get(wordId) ?? createEmptyProgress(wordId);
    return unsentRecords.get(wordId) ?? syncedRecord;
  }

  function applyChanges(
    wordId: string,
    changes: ProgressChanges,
    timestamp: Timestamp,
  ): WordProgress {
    const record = getEditableRecord(wordId);
    if (changes.note === undefined) return changeFields(record, changes, timestamp);

    const unsentEditId = record.replacedNote === undefined ? null : record.noteEditId;
    // The ID gets each new timestamp of the note, so that a merge never pairs it with another device's text.
    return changeFields<WordProgress>(
      { ...record, replacedNote: record.replacedNote ?? record.note },
      { ...changes, noteEditId: unsentEditId ?? services.createUuid() },
      timestamp,
    );
  }

  function changeManyWords(
    changesByWordId: [string, ProgressChanges][],
    timestamp = clock.issueTimestamp(),
  ): void {
    collections.progress.saveRecords(
      changesByWordId.map(([wordId, changes]) => applyChanges(wordId, changes, timestamp)),
    );
  }

  function changeProgress(wordId: string, changes: ProgressChanges): void {
    changeManyWords([[wordId, changes]]);
  }

  return {
    ...store,
    changeProgress,
    changeManyWords,
    getVisitCount,
    markSeen(wordId) {
      visitCounts.set(wordId, getVisitCount(wordId) + 1);
      if (store.getState().getProgress(wordId).seenAt) return;
      changeProgress(wordId, { seenAt: clock.issueTimestamp() });
    },
    resetField(field) {
      database.runTransaction(() => {
        collections.resets.saveRecords([{ ...getResets(), [field]: clock.issueTimestamp() }]);
        if (field === 'review') reviews.deleteAllStates();
      });
    },
  };
}
