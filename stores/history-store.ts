import type { AudioCache } from '@/services/audio/audio-cache';
import type { AiQuery } from '@/shared/assistant/ai-query';
import { compareNewestFirst } from '@/shared/time/timestamp';

import type { ChangeClock } from './change-clock';
import { getSingleton, type SyncedCollections } from './persistence/synced-collections';
import { createDerivedStore, type ReadonlyStore } from './readonly-store';

interface HistoryView {
  /** Returns the entries, newest first. */
  listQueries: () => AiQuery[];
  /** Returns the entry with `lastQueryId` and those that it follows up, oldest first. */
  listThread: (lastQueryId: string | null) => AiQuery[];
}

export interface HistoryStore extends ReadonlyStore<HistoryView> {
  addQuery: (query: AiQuery) => void;
  /** Deletes every entry from the device now, and from the server at the next sync. */
  clearHistory: () => void;
}

export function createHistoryStore(
  { aiQueries, historyClearedAt }: SyncedCollections,
  clock: ChangeClock,
  audioCache: AudioCache,
): HistoryStore {
  /** Runs before any queued write starts, so the text of a cleared entry is never stored. */
  function deleteClearedQueries(): void {
    const clearedAt = getSingleton(historyClearedAt);
    if (!clearedAt) return;
    const clearedQueries = aiQueries
      .getState()
      .listRecords()
      .filter((query) => query.createdAt <= clearedAt);
    if (clearedQueries.length > 0) audioCache.deleteAllAudio();
    aiQueries.deleteRecords(clearedQueries);
  }
  historyClearedAt.subscribe(deleteClearedQueries);
  aiQueries.subscribe(deleteClearedQueries);
  deleteClearedQueries();

  const store = createDerivedStore([aiQueries], (): HistoryView => {
    const { getRecord, listRecords } = aiQueries.getState();
    function listThread(lastQueryId: string | null): AiQuery[] {
      const query = getRecord(lastQueryId ?? '');
      return query ? [...listThread(query.previousQueryId), query] : [];
    }
    return { listQueries: () => listRecords().sort(compareNewestFirst), listThread };
  });

  return {
    ...store,
    addQuery: (query) => aiQueries.applyServerRecords(query.deleted ? [] : [query]),
    clearHistory() {
      aiQueries
        .getState()
        .listRecords()
        .forEach((query) => clock.advanceTo(query.createdAt));
      historyClearedAt.saveRecords([clock.issueTimestamp()]);
    },
  };
}
