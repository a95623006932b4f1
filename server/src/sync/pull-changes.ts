import { eq } from 'drizzle-orm';

import { buildPullResponse } from '@/shared/sync/pull-response';
import type { PullResponse } from '@/shared/sync/sync-protocol';
import { toTimestamp } from '@/shared/time/timestamp';

import { selectChangedRows } from './record-queries';
import { requireUser } from '../database/database';
import { users } from '../database/schema';
import type { ServerDependencies } from '../dependencies';

/** Returns one page of the user's records that changed after the revision `cursor`. */
export async function pullChanges(
  { database, getCurrentTime }: ServerDependencies,
  userId: string,
  cursor: number,
): Promise<PullResponse> {
  const { changedRows, hasMoreRows } = await selectChangedRows(database, userId, cursor);
  const [row] = await database.select().from(users).where(eq(users.id, userId));
  const { settings, resets, historyClearedAt } = requireUser(row);

  const page = buildPullResponse(
    { userId, settings, resets, historyClearedAt: historyClearedAt?.toISOString() ?? null },
    changedRows,
    cursor,
    toTimestamp(getCurrentTime()),
  );
  return { ...page, hasMore: page.hasMore || hasMoreRows };
}
