import { z } from 'zod';

import { getLaterTimestamp, timestampSchema, type Timestamp } from '@/shared/time/timestamp';

import { compareValues } from './compare-values';

export type FieldTimestamps<Field extends string> = Partial<Record<Field, Timestamp>>;

/** A record whose fields merge independently. A field absent from `fieldUpdatedAt` was never changed. */
export type VersionedRecord<Field extends string> = Partial<Record<Field, unknown>> & {
  updatedAt: Timestamp;
  fieldUpdatedAt: FieldTimestamps<Field>;
};

/** Returns the schema of a timestamp map. It drops the fields that only a newer release knows. */
export function createFieldTimestampsSchema<Field extends string>(
  fields: readonly Field[],
): z.ZodType<FieldTimestamps<Field>> {
  const shape = Object.fromEntries(fields.map((field) => [field, timestampSchema.optional()]));
  return z.object(shape) as z.ZodType as z.ZodType<FieldTimestamps<Field>>;
}

/** Returns `record.fieldUpdatedAt`. A record without that map has `updatedAt` for each field it holds. */
export function resolveFieldTimestamps<Field extends string>(
  fields: readonly Field[],
  record: Partial<VersionedRecord<Field>> & { updatedAt: Timestamp },
): FieldTimestamps<Field> {
  if (record.fieldUpdatedAt) return record.fieldUpdatedAt;
  const timestamps: FieldTimestamps<Field> = {};
  for (const field of fields) {
    if (record[field] !== undefined) timestamps[field] = record.updatedAt;
  }
  return timestamps;
}

/** Returns `record` with `changes` applied at `timestamp`. */
export function changeFields<Versioned extends VersionedRecord<never>>(
  record: Versioned,
  changes: Partial<NoInfer<Versioned>>,
  timestamp: Timestamp,
): Versioned {
  const changedAt = Object.fromEntries(Object.keys(changes).map((field) => [field, timestamp]));
  return {
    ...record,
    ...changes,
    updatedAt: timestamp,
    fieldUpdatedAt: { ...record.fieldUpdatedAt, ...changedAt },
  };
}

/** Returns a record whose `fields` were all set at `timestamp`. */
export function createVersionedRecord<Fields extends object>(
  fields: Fields,
  timestamp: Timestamp,
): Fields & VersionedRecord<never> {
  const fieldUpdatedAt = Object.fromEntries(Object.keys(fields).map((field) => [field, timestamp]));
  return { ...fields, updatedAt: timestamp, fieldUpdatedAt };
}

export type TimestampMapper = (timestamp: Timestamp) => Timestamp;

export function mapFieldTimestamps<Field extends string>(
  timestamps: FieldTimestamps<Field>,
  mapTimestamp: TimestampMapper,
): FieldTimestamps<Field> {
  const mapped: FieldTimestamps<Field> = {};
  for (const field in timestamps) {
    const timestamp = timestamps[field];
    if (timestamp) mapped[field] = mapTimestamp(timestamp);
  }
  return mapped;
}

/** Returns `record` with `mapTimestamp` applied to `updatedAt` and to each field's timestamp. */
export function mapVersionTimestamps<Versioned extends VersionedRecord<never>>(
  record: Versioned,
  mapTimestamp: TimestampMapper,
): Versioned {
  return {
    ...record,
    updatedAt: mapTimestamp(record.updatedAt),
    fieldUpdatedAt: mapFieldTimestamps(record.fieldUpdatedAt, mapTimestamp),
  };
}

/** A tie is decided by value, so the result does not depend on the argument order. */
function hasLaterValue<Field extends string>(
  field: Field,
  candidate: VersionedRecord<Field>,
  current: VersionedRecord<Field>,
): boolean {
  const candidateTimestamp = candidate.fieldUpdatedAt[field] ?? '';
  const currentTimestamp = current.fieldUpdatedAt[field] ?? '';
  if (candidateTimestamp !== currentTimestamp) return candidateTimestamp > currentTimestamp;
  return compareValues(candidate[field], current[field]) > 0;
}

/** Applies last-writer-wins to each of `fields`. Commutative, associative and idempotent. */
export function mergeFields<Field extends string, Versioned extends VersionedRecord<Field>>(
  fields: readonly Field[],
  left: Versioned,
  right: Versioned,
): Versioned {
  const merged: Versioned = {
    ...left,
    updatedAt: getLaterTimestamp(left.updatedAt, right.updatedAt),
    fieldUpdatedAt: { ...left.fieldUpdatedAt },
  };
  for (const field of fields) {
    if (!hasLaterValue(field, right, left)) continue;
    merged[field] = right[field];
    merged.fieldUpdatedAt[field] = right.fieldUpdatedAt[field];
  }
  return merged;
}
