import { backdateReviews } from '@/shared/review/backdate-reviews';
import { clampChanges } from '@/shared/sync/clamp-changes';
import { mapCollections, PUSHED_COLLECTIONS, type RecordLists } from '@/shared/sync/collections';
import {
  getEarlierTimestamp,
  getNextTimestamp,
  toTimestamp,
  type Timestamp,
} from '@/shared/time/timestamp';
import type { LearnerContext } from '@/stores/learner-context';
import { listUnsentRecords } from '@/stores/persistence/record-store';
import {
  getRecordStore,
  getUnsentSingleton,
  type SyncedCollections,
} from '@/stores/persistence/synced-collections';

/** The server read `serverTime` between two readings of the device clock. */
export interface ClockSample {
  requestSentAt: number;
  serverTime: Timestamp;
  responseReceivedAt: number;
}

function clampUnsentChanges(collections: SyncedCollections, limit: Timestamp): void {
  const { resets, settings } = collections;
  const clamped = clampChanges(
    {
      ...mapCollections<RecordLists>(({ name }) =>
        listUnsentRecords(getRecordStore(collections, name)),
      ),
      reviews: backdateReviews(listUnsentRecords(collections.reviews), limit),
      resets: getUnsentSingleton(resets),
      settings: getUnsentSingleton(settings),
    },
    limit,
  );
  if (clamped.resets) resets.saveRecords([clamped.resets]);
  if (clamped.settings) settings.saveRecords([clamped.settings]);
  for (const { name } of PUSHED_COLLECTIONS)
    getRecordStore(collections, name).saveRecords(clamped[name]);
}

/** Updates the clock offset, and moves back the unsent changes that are dated in the future. */
export function correctClock(
  { services, collections, syncState, clock }: LearnerContext,
  { requestSentAt, serverTime, responseReceivedAt }: ClockSample,
): void {
  // The offset changes only as far as this response proves it wrong, so latency adds no error.
  const minOffsetMs = Date.parse(serverTime) - responseReceivedAt;
  const maxOffsetMs = Date.parse(serverTime) - requestSentAt;
  const storedOffsetMs = syncState.getState().serverOffsetMs;
  const serverOffsetMs = Math.max(minOffsetMs, Math.min(storedOffsetMs, maxOffsetMs));
  syncState.updateValue({ serverOffsetMs, lastServerTime: serverTime });

  const now = toTimestamp(services.getCurrentTime() + serverOffsetMs);
  // A clamped change must still be later than everything that the server has.
  const limit = getNextTimestamp(now);
  clampUnsentChanges(collections, limit);
  const clearedAt = getUnsentSingleton(collections.historyClearedAt);
  if (clearedAt) collections.historyClearedAt.saveRecords([getEarlierTimestamp(clearedAt, now)]);
  clock.restartAt(getNextTimestamp(limit));
}
