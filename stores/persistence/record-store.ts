import { dequal } from 'dequal/lite';
import { partition } from 'es-toolkit/array/partition';
import { createStore } from 'zustand/vanilla';

import type { DeviceDatabase } from '@/services/storage/device-database';
import { selectRecords, type RecordFilter } from '@/services/storage/record-queries';
import { buildRecordDeletion, buildUpsert } from '@/services/storage/record-statements';
import { getCompiledSchema, type CollectionDefinition } from '@/shared/sync/collections';
import type { ReadonlyStore } from '@/stores/readonly-store';

import { ImmutableMap } from './immutable-map';

/** From this many records, as in an import, validating saves more time than compiling the schema takes. */
const MIN_BULK_RECORD_COUNT = 500;

export interface RecordState<Item> {
  /** The records that have been loaded or saved since launch. */
  records: ImmutableMap<Item>;
  /** Those of `records` that the server has not acknowledged. */
  unsentRecords: ImmutableMap<Item>;
}

/** A persisted collection. A record in memory is never older than its row. */
export interface RecordStore<Item> extends ReadonlyStore<RecordState<Item>> {
  /** Adds the stored records that match `filter` to the state. */
  loadRecords: (filter: RecordFilter) => Promise<void>;
  /** Stores local changes as unsent. Throws if the server's schema would reject one. */
  saveRecords: (records: Item[]) => void;
  /** Stores the server's copies. Each is merged with a loaded unsent record and replaces any other. */
  applyServerRecords: (records: Item[]) => void;
  /** Marks `records` as sent, except those that have changed since they were listed. */
  acknowledgeRecords: (records: Item[]) => void;
  /** Deletes `records` from this device only. */
  deleteRecords: (records: Item[]) => void;
}

export function createRecordStore<Item>(
  database: DeviceDatabase,
  ownerId: string,
  definition: CollectionDefinition<Item>,
): RecordStore<Item> {
  const { name, getId, mergeRecords, rebaseChange = mergeRecords } = definition;
  const scope = { ownerId, collection: name };
  const store = createStore<RecordState<Item>>(() => ({
    records: new ImmutableMap(getId),
    unsentRecords: new ImmutableMap(getId),
  }));

  const getLoadedCopy = (record: Item): Item | undefined =>
    store.getState().records.get(getId(record));
  const getUnsentCopy = (record: Item): Item | undefined =>
    store.getState().unsentRecords.get(getId(record));

  function writeRecords(changedRecords: Item[], isUnsent: boolean): void {
    if (changedRecords.length === 0) return;
    const entries = changedRecords.map((record): [string, Item] => [getId(record), record]);
    database.writeStatement(buildUpsert(scope, entries, isUnsent));
    store.setState(({ records, unsentRecords }) => ({
      records: records.withValues(changedRecords),
      unsentRecords: isUnsent
        ? unsentRecords.withValues(changedRecords)
        : unsentRecords.withoutKeys(changedRecords.map(getId)),
    }));
  }

  return {
    ...store,
    async loadRecords(filter) {
      const { sent, unsent } = await selectRecords<Item>(database, scope, filter);
      const { records, unsentRecords } = store.getState();
      const omitLoadedRecords = (stored: Item[]): Item[] =>
        records.size === 0 ? stored : stored.filter((record) => !getLoadedCopy(record));
      const newUnsentRecords = omitLoadedRecords(unsent);
      const newRecords = omitLoadedRecords(sent).concat(newUnsentRecords);
      if (newRecords.length === 0) return;
      store.setState({
        records: records.withValues(newRecords),
        unsentRecords: unsentRecords.withValues(newUnsentRecords),
      });
    },
    saveRecords(records) {
      const schema =
        records.length < MIN_BULK_RECORD_COUNT ? definition.schema : getCompiledSchema(definition);
      const changedRecords = records
        .filter((record) => !dequal(record, getLoadedCopy(record)))
        .map((record) => schema.parse(record));
      writeRecords(changedRecords, true);
    },
    applyServerRecords(records) {
      const [changedHere, unchangedHere] = partition(records, getUnsentCopy);
      const rebased = changedHere.map((pulled) =>
        rebaseChange(pulled, getUnsentCopy(pulled) ?? pulled),
      );
      database.runTransaction(() => {
        writeRecords(rebased, true);
        writeRecords(
          unchangedHere.filter((pulled) => !dequal(pulled, getLoadedCopy(pulled))),
          false,
        );
      });
    },
    acknowledgeRecords(records) {
      const unchangedRecords = records.filter((record) => getUnsentCopy(record) === record);
      writeRecords(unchangedRecords, false);
    },
    deleteRecords(deletedRecords) {
      if (deletedRecords.length === 0) return;
      const ids = deletedRecords.map(getId);
      database.writeStatement(buildRecordDeletion(scope, ids));
      store.setState(({ records, unsentRecords }) => ({
        records: records.withoutKeys(ids),
        unsentRecords: unsentRecords.withoutKeys(ids),
      }));
    },
  };
}

export function listRecords<Item>(store: RecordStore<Item>): Item[] {
  return store.getState().records.listValues();
}

export function listUnsentRecords<Item>(store: RecordStore<Item>): Item[] {
  return store.getState().unsentRecords.listValues();
}
