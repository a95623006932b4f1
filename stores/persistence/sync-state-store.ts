import { z } from 'zod';

import type { DeviceDatabase } from '@/services/storage/device-database';
import { timestampSchema } from '@/shared/time/timestamp';

import { loadValueStore, type ValueStore } from './value-store';

const syncStateSchema = z.object({
  cursor: z.string().nullable(),
  /** The server's clock minus the device's, at the last pull. */
  serverOffsetMs: z.number(),
  /** The `serverTime` of the last pull. */
  lastServerTime: timestampSchema.nullable(),
  /** When a pull and a push last both succeeded. */
  lastSyncedAt: timestampSchema.nullable(),
  /** The unreadable storage keys after whose loss the cursor has been reset. */
  handledUnreadableKeys: z.array(z.string()),
});

export type SyncStateStore = ValueStore<z.infer<typeof syncStateSchema>>;

export function loadSyncStateStore(
  database: DeviceDatabase,
  ownerId: string,
): Promise<SyncStateStore> {
  return loadValueStore(database, `${ownerId}/syncState`, syncStateSchema, {
    cursor: null,
    serverOffsetMs: 0,
    lastServerTime: null,
    lastSyncedAt: null,
    handledUnreadableKeys: [],
  });
}
