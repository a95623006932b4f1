import { DEFAULT_SETTINGS, type Settings, type SettingsFields } from '@/shared/settings/settings';
import { changeFields } from '@/shared/sync/field-merge';

import type { ChangeClock } from './change-clock';
import { getSingleton, type SyncedCollections } from './persistence/synced-collections';
import { createDerivedStore, type ReadonlyStore } from './readonly-store';

export interface SettingsStore extends ReadonlyStore<Settings> {
  changeSettings: (changes: Partial<SettingsFields>) => void;
}

export function createSettingsStore(
  collections: SyncedCollections,
  clock: ChangeClock,
): SettingsStore {
  const store = createDerivedStore(
    [collections.settings],
    () => getSingleton(collections.settings) ?? DEFAULT_SETTINGS,
  );

  return {
    ...store,
    changeSettings(changes) {
      const settings = changeFields(store.getState(), changes, clock.issueTimestamp());
      collections.settings.saveRecords([settings]);
    },
  };
}
