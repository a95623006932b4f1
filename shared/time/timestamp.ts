import { z } from 'zod';

/** An instant as `YYYY-MM-DDTHH:mm:ss.sssZ`. Such strings compare chronologically. */
export type Timestamp = string;

export const EPOCH_TIMESTAMP: Timestamp = '1970-01-01T00:00:00.000Z';

export function toTimestamp(time: number | string): Timestamp {
  return new Date(time).toISOString();
}

export function getLaterTimestamp(left: Timestamp, right: Timestamp): Timestamp {
  return left > right ? left : right;
}

export function getEarlierTimestamp(left: Timestamp, right: Timestamp): Timestamp {
  return left < right ? left : right;
}

/** Returns the latest timestamp that is earlier than `timestamp`. */
export function getPreviousTimestamp(timestamp: Timestamp): Timestamp {
  return toTimestamp(Date.parse(timestamp) - 1);
}

/** Returns the earliest timestamp that is later than `timestamp`. */
export function getNextTimestamp(timestamp: Timestamp): Timestamp {
  return toTimestamp(Date.parse(timestamp) + 1);
}

/** True if the valid ISO 8601 `value` is already a `Timestamp`, as nearly every input is. */
function isNormalized(value: string): boolean {
  return value.length === EPOCH_TIMESTAMP.length && value.endsWith('Z');
}

/** Accepts ISO 8601 with any offset and precision, and normalizes it to a `Timestamp`. */
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform((value) => (isNormalized(value) ? value : toTimestamp(value)))
  // A year above 9999 is formatted with a leading "+", which also sorts before the epoch.
  .refine((timestamp) => timestamp >= EPOCH_TIMESTAMP, 'Year must be between 1970 and 9999');

export function compareNewestFirst(
  left: { createdAt: Timestamp },
  right: { createdAt: Timestamp },
): number {
  return Number(left.createdAt < right.createdAt) - Number(left.createdAt > right.createdAt);
}
