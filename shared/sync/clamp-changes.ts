import { pickBy } from 'es-toolkit/object/pickBy';

import { applyResets, type Resets } from '@/shared/progress/resets';
import { isReviewActive } from '@/shared/review/review';
import { getEarlierTimestamp, getNextTimestamp, type Timestamp } from '@/shared/time/timestamp';

import { mapCollections, type RecordLists } from './collections';
import { mapFieldTimestamps, mapVersionTimestamps, type TimestampMapper } from './field-merge';
import type { ChangeSet } from './sync-protocol';

/** Writes the effect of `resets` into the records, so that it no longer depends on their timestamps. */
function materializeResets(changes: ChangeSet, resets: Resets): ChangeSet {
  return {
    ...changes,
    progress: changes.progress.map((record) => applyResets(record, resets)),
    reviews: changes.reviews.map((review) => ({
      ...review,
      isUndone: !isReviewActive(review, resets.review),
    })),
  };
}

function createClamp(maxTimestamp: Timestamp): TimestampMapper {
  return (timestamp) => getEarlierTimestamp(timestamp, maxTimestamp);
}

/** Clamps the timestamps of the records and settings, but not those of the resets. */
function clampValues(changes: ChangeSet, maxTimestamp: Timestamp): ChangeSet {
  const clampTimestamp = createClamp(maxTimestamp);
  return {
    ...mapCollections<RecordLists>(({ name, mapTimestamps }) =>
      changes[name].map((record) => mapTimestamps?.(record, clampTimestamp) ?? record),
    ),
    settings: changes.settings && mapVersionTimestamps(changes.settings, clampTimestamp),
    resets: changes.resets,
  };
}

/** Moves the future timestamps in `changes` back to `now`, so that they cannot win every later merge. */
export function clampChanges(changes: ChangeSet, now: Timestamp): ChangeSet {
  const resets = changes.resets ?? {};
  const futureResets = pickBy(resets, (resetAt = '') => resetAt > now);
  if (Object.keys(futureResets).length === 0) return clampValues(changes, now);

  // Clamping loses the order of a future reset and a future value, so the reset is applied first.
  // The values that remain are newer than the reset, and must stay later than its clamped timestamp.
  const remainingChanges = materializeResets(changes, futureResets);
  return {
    ...clampValues(remainingChanges, getNextTimestamp(now)),
    resets: mapFieldTimestamps(resets, createClamp(now)),
  };
}
