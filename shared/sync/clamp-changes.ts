import { RESET_FIELDS } from '@/shared/progress/resets';
import { toTimestamp, type Timestamp } from '@/shared/time/timestamp';

import type { FieldTimestamps, VersionedRecord } from './field-merge';
import type { ChangeSet } from './sync-protocol';

type TimestampedChanges = Pick<ChangeSet, 'progress' | 'settings' | 'resets'>;

/**
 * Moves every timestamp in `changes` that is later than `limit` back to `limit`.
 * It adds 1 ms for each moved reset that came earlier, so a mark made after a reset stays after it.
 */
export function clampChanges(changes: TimestampedChanges, limit: Timestamp): TimestampedChanges {
  const futureResets = Object.values(changes.resets ?? {}).filter((resetAt) => resetAt > limit);

  function clampTimestamp(timestamp: Timestamp): Timestamp {
    if (timestamp <= limit) return timestamp;
    const earlierResetCount = futureResets.filter((resetAt) => resetAt < timestamp).length;
    return toTimestamp(Date.parse(limit) + earlierResetCount);
  }

  function clampFields(timestamps: FieldTimestamps<string>): FieldTimestamps<string> {
    const clamped: FieldTimestamps<string> = {};
    for (const [field, timestamp] of Object.entries(timestamps)) {
      if (timestamp) clamped[field] = clampTimestamp(timestamp);
    }
    return clamped;
  }

  function clampRecord<Versioned extends VersionedRecord<never>>(record: Versioned): Versioned {
    return {
      ...record,
      updatedAt: clampTimestamp(record.updatedAt),
      fieldUpdatedAt: clampFields(record.fieldUpdatedAt),
    };
  }

  return {
    progress: changes.progress.map((record) =>
      clampRecord({ ...record, seenAt: record.seenAt && clampTimestamp(record.seenAt) }),
    ),
    settings: changes.settings && clampRecord(changes.settings),
    resets: changes.resets && clampFields(changes.resets),
  };
}

/** Returns the latest timestamp that `clampChanges` can produce for `limit`. */
export function getLatestClampedTimestamp(limit: Timestamp): Timestamp {
  return toTimestamp(Date.parse(limit) + RESET_FIELDS.length);
}
