import { dequal } from 'dequal/lite';

import type { CollectionDefinition } from './collections';

/** Merges `incoming` into `stored`, and returns the records that are new or changed as a result. */
export function mergeIncomingRecords<Item>(
  { getId, mergeRecords }: CollectionDefinition<Item>,
  stored: Item[],
  incoming: Item[],
): Item[] {
  const storedById = new Map(stored.map((record) => [getId(record), record]));
  const changed = new Map<string, Item>();
  for (const record of incoming) {
    const id = getId(record);
    const current = changed.get(id) ?? storedById.get(id);
    // Merging a new record with itself removes the fields that only a change carries.
    const merged = mergeRecords(current ?? record, record);
    if (!dequal(merged, current)) changed.set(id, merged);
  }
  return [...changed.values()];
}
