import type { DeviceDatabase } from '@/services/storage/device-database';
import type { Session } from '@/shared/api/auth-protocol';

import { createValueStore, type ValueStore } from './persistence/value-store';

export const INSTALLATION_OWNER_ID = 'installation';

interface Installation {
  hasCompletedOnboarding: boolean;
  hasOfferedReminder: boolean;
  isReminderEnabled: boolean;
  /** The local time of the daily reminder, as `HH:mm`. */
  reminderTime: string;
  /** The unreadable shards of version 1.0 that the learner has been told about. */
  reportedUnreadableKeys: string[];
  /** Who signed in last and has not signed out. Without a stored session, theirs has expired. */
  lastUser: Session['user'] | null;
}

/** State that belongs to this installation of the app, whoever is signed in. */
export type InstallationStore = ValueStore<Installation>;

export async function loadInstallationStore(database: DeviceDatabase): Promise<InstallationStore> {
  const store = createValueStore<Installation>(
    database,
    { ownerId: INSTALLATION_OWNER_ID, collection: 'installation' },
    {
      hasCompletedOnboarding: false,
      hasOfferedReminder: false,
      isReminderEnabled: false,
      reminderTime: '19:00',
      reportedUnreadableKeys: [],
      lastUser: null,
    },
  );
  await store.loadValue();
  return store;
}
