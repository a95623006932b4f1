import { dequal } from 'dequal/lite';
import { createStore } from 'zustand/vanilla';

import type { DeviceDatabase } from '@/services/storage/device-database';
import { selectRecords, type RecordScope } from '@/services/storage/record-queries';
import { buildUpsert } from '@/services/storage/record-statements';
import type { ReadonlyStore } from '@/stores/readonly-store';

/** The ID of the row in a collection that has at most one. */
export const SINGLETON_ID = 'singleton';

/** One persisted object that is not synced. A field that the stored object lacks has its default. */
export interface ValueStore<Value> extends ReadonlyStore<Value> {
  loadValue: () => Promise<void>;
  updateValue: (changes: Partial<Value>) => void;
}

export function createValueStore<Value extends object>(
  database: DeviceDatabase,
  scope: RecordScope,
  defaultValue: Value,
): ValueStore<Value> {
  const store = createStore<Value>(() => defaultValue);

  return {
    ...store,
    async loadValue() {
      const [storedValue] = (await selectRecords<Value>(database, scope, { type: 'all' })).sent;
      if (storedValue) store.setState(storedValue);
    },
    updateValue(changes) {
      const value = { ...store.getState(), ...changes };
      if (dequal(value, store.getState())) return;
      database.writeStatement(buildUpsert(scope, [[SINGLETON_ID, value]], false));
      store.setState(value);
    },
  };
}
