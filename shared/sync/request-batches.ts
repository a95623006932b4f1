import { MAX_BYTES_PER_REQUEST, MAX_RECORDS_PER_REQUEST } from './sync-protocol';

/** Reserved for what a page or push holds beside its records: settings, resets and field names. */
const ENVELOPE_BYTE_COUNT = 8000;

export function countJsonBytes(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}

/** Splits `entries`, in order, into batches whose records each fit one page or push. */
export function* iterateRequestBatches<Entry extends { record: unknown }>(
  entries: Iterable<Entry>,
): Generator<Entry[], void> {
  let batch: Entry[] = [];
  let byteCount = ENVELOPE_BYTE_COUNT;
  for (const entry of entries) {
    const entryByteCount = countJsonBytes(entry.record) + ','.length;
    const isFull =
      batch.length === MAX_RECORDS_PER_REQUEST ||
      byteCount + entryByteCount > MAX_BYTES_PER_REQUEST;
    if (isFull && batch.length > 0) {
      yield batch;
      batch = [];
      byteCount = ENVELOPE_BYTE_COUNT;
    }
    batch.push(entry);
    byteCount += entryByteCount;
  }
  if (batch.length > 0) yield batch;
}
