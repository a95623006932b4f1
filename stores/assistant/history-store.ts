import { buildDeletionUpTo } from '@/services/storage/record-statements';
import type { AiQuery } from '@/shared/assistant/ai-query';
import { AI_QUERY_COLLECTION } from '@/shared/sync/collections';
import { compareNewestFirst, getLaterTimestamp, type Timestamp } from '@/shared/time/timestamp';
import type { LearnerContext } from '@/stores/learner-context';
import { listRecords } from '@/stores/persistence/record-store';
import { getSingleton } from '@/stores/persistence/synced-collections';
import { createDerivedStore, type ReadonlyStore } from '@/stores/readonly-store';

/** Covers the entries that `loadHistory` has read, and those added or pulled since launch. */
interface HistoryView {
  /** Returns the entries, newest first. */
  listQueries: () => AiQuery[];
  /** Returns the entry with `lastQueryId` and those that it follows up, oldest first. */
  listThread: (lastQueryId: string | null) => AiQuery[];
}

export interface HistoryStore extends ReadonlyStore<HistoryView> {
  loadHistory: () => Promise<void>;
  /** Reads only the entries that `listThread` returns for `lastQueryId`. */
  loadThread: (lastQueryId: string | null) => Promise<void>;
  /** Stores an entry that the server has just created, unless a clear covers it. */
  addQuery: (query: AiQuery) => void;
  /** Deletes the entries up to `clearedAt`, by default all: here now, and on the server at the next sync. */
  clearHistory: (clearedAt?: Timestamp) => void;
  /** Applies the `historyClearedAt` of a pull. */
  applyServerClear: (clearedAt: Timestamp) => void;
  /** True for a tombstone, and for an entry that a clear covers. Neither is ever stored. */
  isCleared: (query: AiQuery) => boolean;
}

export function createHistoryStore({
  services,
  database,
  ownerId,
  collections: { aiQueries, historyClearedAt },
  syncState,
  clock,
}: LearnerContext): HistoryStore {
  const getClearedAt = (): Timestamp => getSingleton(historyClearedAt) ?? '';
  const isCleared = (query: AiQuery): boolean => query.deleted || query.createdAt <= getClearedAt();

  function deleteClearedQueries(): void {
    services.audioCache.deleteAllAudio();
    aiQueries.deleteRecords(listRecords(aiQueries).filter(isCleared));
    // This covers the entries that have not been loaded.
    const scope = { ownerId, collection: AI_QUERY_COLLECTION.name };
    database.writeStatement(buildDeletionUpTo(scope, getClearedAt()));
  }

  async function loadThread(lastQueryId: string | null): Promise<void> {
    if (!lastQueryId) return;
    await aiQueries.loadRecords({ type: 'ids', ids: [lastQueryId] });
    await loadThread(aiQueries.getState().records.get(lastQueryId)?.previousQueryId ?? null);
  }

  const store = createDerivedStore([aiQueries], (): HistoryView => {
    const { records } = aiQueries.getState();
    function listThread(lastQueryId: string | null): AiQuery[] {
      const query = records.get(lastQueryId ?? '');
      return query ? [...listThread(query.previousQueryId), query] : [];
    }
    // A load returns cleared entries if their deletion has not been committed yet.
    const listQueries = (): AiQuery[] =>
      records
        .listValues()
        .filter((query) => !isCleared(query))
        .sort(compareNewestFirst);
    return { listQueries, listThread };
  });

  return {
    ...store,
    isCleared,
    loadHistory: () => aiQueries.loadRecords({ type: 'all' }),
    loadThread,
    addQuery(query) {
      if (isCleared(query)) return;
      // A later clear must be dated after the entry, also after a restart.
      const lastServerTime = getLaterTimestamp(
        syncState.getState().lastServerTime ?? '',
        query.createdAt,
      );
      clock.advanceTo(lastServerTime);
      database.runTransaction(() => {
        syncState.updateValue({ lastServerTime });
        aiQueries.applyServerRecords([query]);
      });
    },
    clearHistory(clearedAt = clock.issueTimestamp()) {
      database.runTransaction(() => {
        historyClearedAt.saveRecords([clearedAt]);
        deleteClearedQueries();
      });
    },
    applyServerClear(clearedAt) {
      if (clearedAt <= getClearedAt()) return;
      database.runTransaction(() => {
        historyClearedAt.applyServerRecords([clearedAt]);
        deleteClearedQueries();
      });
    },
  };
}
