import { deleteHistory, putChanges } from '@/services/api/sync-api';
import { splitIntoChunks } from '@/shared/arrays/chunk';
import { MAX_RECORDS_PER_REQUEST, type ChangeSet } from '@/shared/sync/sync-protocol';
import type { AccountContext } from '@/stores/account/account-context';
import type { RecordStore } from '@/stores/persistence/record-store';

/** Keeps a request of the largest valid sessions under the server's body limit. */
const MAX_QUIZ_SESSIONS_PER_REQUEST = 5;

/** Sends every unsent change. */
export async function pushChanges({ client, learner }: AccountContext): Promise<void> {
  const { collections } = learner;

  async function pushCollection<Item>(
    collection: RecordStore<Item>,
    toChangeSet: (records: Item[]) => Partial<ChangeSet>,
    batchSize = MAX_RECORDS_PER_REQUEST,
  ): Promise<void> {
    for (const records of splitIntoChunks(collection.listUnsentRecords(), batchSize)) {
      await putChanges(client, toChangeSet(records));
      collection.acknowledgeRecords(records);
    }
  }

  for (const clearedAt of collections.historyClearedAt.listUnsentRecords()) {
    await deleteHistory(client, clearedAt);
    collections.historyClearedAt.acknowledgeRecords([clearedAt]);
  }
  // Resets go first: if the server clamps both, a later mark must get the later time.
  await pushCollection(collections.resets, ([resets]) => ({ resets }));
  await pushCollection(collections.settings, ([settings]) => ({ settings }));
  await pushCollection(collections.progress, (progress) => ({ progress }));
  await pushCollection(collections.studyDays, (studyDays) => ({ studyDays }));
  await pushCollection(
    collections.quizSessions,
    (quizSessions) => ({ quizSessions }),
    MAX_QUIZ_SESSIONS_PER_REQUEST,
  );
}
