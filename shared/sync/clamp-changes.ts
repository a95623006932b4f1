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

/**
 * Moves the timestamps in `changes` that are later than `now` back to it. A future reset is applied
 * first. The values that remain are newer than the reset, so they get the timestamp after `now`.
 */
export function clampChanges(changes: ChangeSet, now: Timestamp): ChangeSet {
  const { settings, resets } = changes;
  const futureResets = pickBy(resets ?? {}, (resetAt = '') => resetAt > now);
  const records = materializeResets(changes, futureResets);

  const valueLimit = Object.keys(futureResets).length > 0 ? getNextTimestamp(now) : now;
  const clampValue: TimestampMapper = (timestamp) => getEarlierTimestamp(timestamp, valueLimit);
  const clampReset: TimestampMapper = (timestamp) => getEarlierTimestamp(timestamp, now);

  return {
    ...mapCollections<RecordLists>(({ name, mapTimestamps }) =>
      records[name].map((record) => mapTimestamps?.(record, clampValue) ?? record),
    ),
    settings: settings && mapVersionTimestamps(settings, clampValue),
    resets: resets && mapFieldTimestamps(resets, clampReset),
  };
}
