import { applyResets } from '@/shared/progress/resets';
import { clampChanges, getLatestClampedTimestamp } from '@/shared/sync/clamp-changes';
import { getEarlierTimestamp, toTimestamp, type Timestamp } from '@/shared/time/timestamp';
import type { AccountContext } from '@/stores/account/account-context';

/**
 * Stores the effect of unsent resets in the unsent records. `adoptServerTime` rewrites the resets
 * before the records, and a crash between the two would otherwise bring the cleared marks back.
 */
export async function storeResetEffects({ learner, database }: AccountContext): Promise<void> {
  const { progress, resets } = learner.collections;
  const [unsentResets] = resets.listUnsentRecords();
  if (!unsentResets) return;
  progress.saveRecords(
    progress.listUnsentRecords().map((record) => applyResets(record, unsentResets)),
  );
  await database.tryFlushWrites();
}

/**
 * Corrects the change clock with `serverTime`, which the server read between `requestSentAt` (on the
 * device clock) and now. Then moves back the unsent changes that are dated in the future.
 */
export function adoptServerTime(
  { learner, services }: AccountContext,
  serverTime: Timestamp,
  requestSentAt: number,
): void {
  const { progress, resets, settings, historyClearedAt } = learner.collections;
  const deviceTime = services.getCurrentTime();

  // The offset changes only as far as this response proves it wrong, so latency adds no error.
  const minOffsetMs = Date.parse(serverTime) - deviceTime;
  const maxOffsetMs = Date.parse(serverTime) - requestSentAt;
  const storedOffsetMs = learner.syncState.getState().serverOffsetMs;
  const serverOffsetMs = Math.max(minOffsetMs, Math.min(storedOffsetMs, maxOffsetMs));
  const now = toTimestamp(deviceTime + serverOffsetMs);
  const limit = toTimestamp(Date.parse(now) + 1);

  const unsentChanges = {
    progress: progress.listUnsentRecords(),
    resets: resets.listUnsentRecords()[0],
    settings: settings.listUnsentRecords()[0],
  };
  const clamped = clampChanges(unsentChanges, limit);
  if (clamped.resets) resets.saveRecords([clamped.resets]);
  if (clamped.settings) settings.saveRecords([clamped.settings]);
  progress.saveRecords(clamped.progress);
  historyClearedAt.saveRecords(
    historyClearedAt.listUnsentRecords().map((clearedAt) => getEarlierTimestamp(clearedAt, now)),
  );

  learner.clock.restartAt(getLatestClampedTimestamp(limit));
  learner.syncState.updateValue({ serverOffsetMs, lastServerTime: serverTime });
}
