import { DEFAULT_SETTINGS, type Settings, type SettingsFields } from '@/shared/settings/settings';
import { changeFields } from '@/shared/sync/field-merge';
import type { LearnerContext } from '@/stores/learner-context';
import { getSingleton } from '@/stores/persistence/synced-collections';
import { createDerivedStore, type ReadonlyStore } from '@/stores/readonly-store';

export interface SettingsStore extends ReadonlyStore<Settings> {
  changeSettings: (changes: Partial<SettingsFields>) => void;
}

export function createSettingsStore({ collections, clock }: LearnerContext): SettingsStore {
  const store = createDerivedStore([collections.settings], () => ({
    ...DEFAULT_SETTINGS,
    ...getSingleton(collections.settings),
  }));

  return {
    ...store,
    changeSettings(changes) {
      const settings = changeFields(store.getState(), changes, clock.issueTimestamp());
      collections.settings.saveRecords([settings]);
    },
  };
}
