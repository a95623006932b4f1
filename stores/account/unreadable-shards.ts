import { dequal } from 'dequal/lite';

import { getSingleton } from '@/stores/persistence/synced-collections';

import type { AccountContext } from './account-context';
import { getHistoryPath } from './stored-history';

/** Makes the next pull start from the beginning if a shard of the account has become unreadable. */
function resetCursorAfterDataLoss({ database, learner }: AccountContext): void {
  const { cursor, handledUnreadableKeys } = learner.syncState.getState();
  const unreadableKeys = database.listUnreadableKeys(learner.ownerId);
  if (dequal(unreadableKeys, handledUnreadableKeys)) return;
  const hasNewLoss = unreadableKeys.some((key) => !handledUnreadableKeys.includes(key));
  learner.syncState.updateValue({
    cursor: hasNewLoss ? null : cursor,
    handledUnreadableKeys: unreadableKeys,
  });
}

/** An unreadable shard can hold cleared text. The server still has its other entries. */
function removeUnreadableHistoryAfterClear({ database, learner }: AccountContext): void {
  if (!getSingleton(learner.collections.historyClearedAt)) return;
  database.removeKeys(database.listUnreadableKeys(getHistoryPath(learner.ownerId)));
}

/** Call it once, when the account has been loaded. */
export function recoverFromUnreadableShards(context: AccountContext): void {
  resetCursorAfterDataLoss(context);
  removeUnreadableHistoryAfterClear(context);
  context.learner.collections.historyClearedAt.subscribe(() =>
    removeUnreadableHistoryAfterClear(context),
  );
}
