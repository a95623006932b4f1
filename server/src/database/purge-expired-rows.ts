import { subDays } from 'date-fns/subDays';
import { and, inArray, lt } from 'drizzle-orm';

import type { Database } from './database';
import { aiCalls, dailyCosts, sessions, syncedRecords, usedNonces, users } from './schema';
import { SESSION_IDLE_LIMIT_DAYS } from '../auth/sessions';

const TOMBSTONE_RETENTION_DAYS = 30;

/**
 * A deletion also updates its user's byte count, so the users are locked first, as in every other
 * write. A user who is locked already is left for the next purge.
 */
async function purgeTombstones(database: Database, now: number): Promise<void> {
  const isExpired = lt(syncedRecords.deletedAt, subDays(now, TOMBSTONE_RETENTION_DAYS));
  const ownerIds = database
    .select({ id: syncedRecords.userId })
    .from(syncedRecords)
    .where(isExpired);
  const lockedOwnerIds = database
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.id, ownerIds))
    .for('no key update', { skipLocked: true });
  await database
    .delete(syncedRecords)
    .where(and(isExpired, inArray(syncedRecords.userId, lockedOwnerIds)));
}

/** Deletes old tombstones, idle sessions, past AI calls and expired nonces. Safe to run on several instances. */
export async function purgeExpiredRows(database: Database, now: number): Promise<void> {
  await purgeTombstones(database, now);
  await database
    .delete(sessions)
    .where(lt(sessions.lastUsedAt, subDays(now, SESSION_IDLE_LIMIT_DAYS)));
  for (const table of [aiCalls, dailyCosts])
    await database.delete(table).where(lt(table.date, subDays(now, 1).toISOString()));
  await database.delete(usedNonces).where(lt(usedNonces.expiresAt, new Date(now)));
}
