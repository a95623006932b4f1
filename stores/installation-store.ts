import { z } from 'zod';

import type { DeviceDatabase } from '@/services/storage/device-database';

import { loadValueStore, type ValueStore } from './persistence/value-store';

export const INSTALLATION_PATH = 'installation';

const installationSchema = z.object({
  hasCompletedOnboarding: z.boolean(),
  isReminderEnabled: z.boolean(),
  /** The local time of the daily reminder, as `HH:mm`. */
  reminderTime: z.iso.time({ precision: -1 }),
  /** The unreadable storage keys that the learner has been told about. */
  reportedUnreadableKeys: z.array(z.string()),
});

/** State that belongs to this installation of the app, whoever is signed in. */
export type InstallationStore = ValueStore<z.infer<typeof installationSchema>>;

export function loadInstallationStore(database: DeviceDatabase): Promise<InstallationStore> {
  return loadValueStore(database, INSTALLATION_PATH, installationSchema, {
    hasCompletedOnboarding: false,
    isReminderEnabled: false,
    reminderTime: '19:00',
    reportedUnreadableKeys: [],
  });
}
