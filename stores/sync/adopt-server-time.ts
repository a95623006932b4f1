import { applyResets, RESET_FIELDS } from '@/shared/progress/resets';
import { clampChanges } from '@/shared/sync/clamp-changes';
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
  await database.flushWrites();
}

/** Sets the change clock to `serverTime`, and moves back the unsent changes that are dated after it. */
export function adoptServerTime(
  { learner, services }: AccountContext,
  serverTime: Timestamp,
): void {
  const { progress, resets, settings, historyClearedAt } = learner.collections;
  const serverTimeMs = Date.parse(serverTime);

  const clamped = clampChanges(
    {
      progress: progress.listUnsentRecords(),
      resets: resets.listUnsentRecords()[0],
      settings: settings.listUnsentRecords()[0],
    },
    toTimestamp(serverTimeMs + 1),
  );
  if (clamped.resets) resets.saveRecords([clamped.resets]);
  if (clamped.settings) settings.saveRecords([clamped.settings]);
  progress.saveRecords(clamped.progress);
  historyClearedAt.saveRecords(
    historyClearedAt
      .listUnsentRecords()
      .map((clearedAt) => getEarlierTimestamp(clearedAt, serverTime)),
  );

  const latestClampedTimestamp = toTimestamp(serverTimeMs + 1 + RESET_FIELDS.length);
  learner.clock.restartAt(latestClampedTimestamp);
  learner.syncState.updateValue({
    serverOffsetMs: serverTimeMs - services.getCurrentTime(),
    lastServerTime: serverTime,
  });
}
