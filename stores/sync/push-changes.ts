import { deleteHistory, putChanges } from '@/services/api/sync-api';
import {
  mapCollections,
  PUSHED_COLLECTIONS,
  type CollectionName,
  type RecordLists,
} from '@/shared/sync/collections';
import { getRecordKey } from '@/shared/sync/pulled-page';
import { iterateRequestBatches } from '@/shared/sync/request-batches';
import { throwIfSessionEnded, type AccountContext } from '@/stores/account/account-context';
import type { LearnerContext } from '@/stores/learner-context';
import { listUnsentRecords, type RecordStore } from '@/stores/persistence/record-store';
import { getRecordStore, getUnsentSingleton } from '@/stores/persistence/synced-collections';

async function pushSingleton<Item>(
  context: AccountContext,
  store: RecordStore<Item>,
  sendValue: (value: Item) => Promise<void>,
): Promise<void> {
  const value = getUnsentSingleton(store);
  if (!value) return;
  await sendValue(value);
  throwIfSessionEnded(context);
  store.acknowledgeRecords([value]);
}

interface UnsentEntry {
  name: CollectionName;
  record: object;
  /** True if this version cannot read the server's copy, so the change waits for an app update. */
  isHeld: boolean;
}

function listUnsentEntries({ collections, syncState }: LearnerContext): UnsentEntry[] {
  const unreadableKeys = new Set(syncState.getState().unreadableKeys);
  return PUSHED_COLLECTIONS.flatMap((collection) => {
    const { name } = collection;
    return listUnsentRecords(getRecordStore(collections, name)).map((record) => ({
      name,
      record,
      isHeld: unreadableKeys.has(name) || unreadableKeys.has(getRecordKey(collection, record)),
    }));
  });
}

/** Counts the unsent changes that `pushChanges` holds back. */
export function countHeldChanges(learner: LearnerContext): number {
  const { unreadableKeys } = learner.syncState.getState();
  if (unreadableKeys.length === 0) return 0;
  const areSettingsHeld =
    unreadableKeys.includes('settings') && getUnsentSingleton(learner.collections.settings);
  return (
    listUnsentEntries(learner).filter(({ isHeld }) => isHeld).length + (areSettingsHeld ? 1 : 0)
  );
}

/** Sends the unsent changes. */
export async function pushChanges(context: AccountContext): Promise<void> {
  const { client, database, learner } = context;
  const { collections, syncState } = learner;

  await pushSingleton(context, collections.historyClearedAt, (clearedAt) =>
    deleteHistory(client, clearedAt),
  );
  // Resets go first: if the server clamps both, a later mark must get the later time.
  await pushSingleton(context, collections.resets, (resets) => putChanges(client, { resets }));
  if (!syncState.getState().unreadableKeys.includes('settings'))
    await pushSingleton(context, collections.settings, (settings) =>
      putChanges(client, { settings }),
    );

  const entries = listUnsentEntries(learner).filter(({ isHeld }) => !isHeld);
  for (const batch of iterateRequestBatches(entries)) {
    const changes = mapCollections<RecordLists>(({ name }) =>
      batch.filter((entry) => entry.name === name).map((entry) => entry.record),
    );
    await putChanges(client, changes);
    throwIfSessionEnded(context);
    database.runTransaction(() => {
      for (const { name } of PUSHED_COLLECTIONS)
        getRecordStore(collections, name).acknowledgeRecords(changes[name]);
    });
  }
}
