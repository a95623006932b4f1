import { subDays } from 'date-fns/subDays';
import { lt } from 'drizzle-orm';

import type { Database } from './database';
import { aiCalls, sessions, syncedRecords, usedNonces } from './schema';
import { SESSION_IDLE_LIMIT_DAYS } from '../auth/sessions';

const TOMBSTONE_RETENTION_DAYS = 30;

/** Deletes old tombstones, idle sessions, past AI calls and expired nonces. Safe to run on several instances. */
export async function purgeExpiredRows(database: Database, now: number): Promise<void> {
  await database
    .delete(syncedRecords)
    .where(lt(syncedRecords.deletedAt, subDays(now, TOMBSTONE_RETENTION_DAYS)));
  await database
    .delete(sessions)
    .where(lt(sessions.lastUsedAt, subDays(now, SESSION_IDLE_LIMIT_DAYS)));
  await database.delete(aiCalls).where(lt(aiCalls.date, subDays(now, 1).toISOString()));
  await database.delete(usedNonces).where(lt(usedNonces.expiresAt, new Date(now)));
}
