import { difference } from 'es-toolkit/array/difference';
import { groupBy } from 'es-toolkit/array/groupBy';

import type { Services } from '@/services/services';
import { selectRecords, type RecordScope } from '@/services/storage/record-queries';
import {
  buildCollectionDeletion,
  buildDeletionUpTo,
  buildUpsert,
} from '@/services/storage/record-statements';
import type { SqlExecutor } from '@/services/storage/sql-executor';
import type { SqlStatement } from '@/services/storage/sqlite';
import { AI_QUERY_COLLECTION } from '@/shared/sync/collections';
import { timestampSchema } from '@/shared/time/timestamp';
import { INSTALLATION_OWNER_ID } from '@/stores/installation-store';

import {
  getShardRecordId,
  mergeShardEntries,
  parseShard,
  parseShardKeys,
  type ShardEntry,
  type ShardKey,
} from './v1-shards';

/** The keys that have been imported but not yet removed, so that a kill in between imports none twice. */
const IMPORTED_KEYS_SCOPE = { ownerId: INSTALLATION_OWNER_ID, collection: 'importedShardKeys' };

interface Shard {
  key: string;
  scope: RecordScope;
  entries: ShardEntry[];
}

/** Omits a shard that cannot be read, unless it holds history. */
async function readShards({ storage, logger }: Services, shardKeys: ShardKey[]): Promise<Shard[]> {
  const shards: Shard[] = [];
  for (const { key, ownerId = INSTALLATION_OWNER_ID, collection } of shardKeys) {
    const scope = { ownerId, collection };
    try {
      const entries = parseShard(collection, (await storage.getItem(key)) ?? '');
      shards.push({ key, scope, entries });
    } catch (error) {
      logger.logError(`The shard ${key} is unreadable`, error);
      // The server has every history entry, and a shard that stayed would outlive Clear history.
      if (collection === AI_QUERY_COLLECTION.name) shards.push({ key, scope, entries: [] });
    }
  }
  return shards;
}

/** A record has several copies if it changed while its first shard was unreadable. They are merged. */
async function buildCollectionImport(
  executor: SqlExecutor,
  scope: RecordScope,
  shardEntries: ShardEntry[],
): Promise<SqlStatement[]> {
  const getId = ({ record }: ShardEntry): string => getShardRecordId(scope.collection, record);
  const ids = shardEntries.map(getId);
  const { sent, unsent } = await selectRecords<object>(executor, scope, { type: 'ids', ids });
  const mergedEntries = mergeShardEntries(scope.collection, [
    ...shardEntries,
    ...sent.map((record) => ({ record, isUnsent: false })),
    ...unsent.map((record) => ({ record, isUnsent: true })),
  ]);

  return [false, true].map((isUnsent) => {
    const rows = mergedEntries
      .filter((entry) => entry.isUnsent === isUnsent)
      .map((entry): [string, object] => [getId(entry), entry.record]);
    return buildUpsert(scope, rows, isUnsent);
  });
}

/** Version 1.0 stored a clear before it deleted the entries, and can have been killed in between. */
function buildHistoryDeletions({ scope, entries }: Shard): SqlStatement[] {
  if (scope.collection !== 'historyClearedAt') return [];
  const historyScope = { ...scope, collection: AI_QUERY_COLLECTION.name };
  return entries.map(({ record }) =>
    buildDeletionUpTo(historyScope, timestampSchema.parse(record)),
  );
}

async function commitShards(executor: SqlExecutor, shards: Shard[]): Promise<void> {
  const keyRows = shards.map(({ key }): [string, string] => [key, key]);
  const statements = [buildUpsert(IMPORTED_KEYS_SCOPE, keyRows, false)];
  const shardsByScope = groupBy(shards, ({ scope }) => `${scope.ownerId}/${scope.collection}`);
  for (const scopeShards of Object.values(shardsByScope)) {
    const [firstShard] = scopeShards as [Shard];
    const entries = scopeShards.flatMap((shard) => shard.entries);
    statements.push(...(await buildCollectionImport(executor, firstShard.scope, entries)));
  }
  await executor.commitStatements([...statements, ...shards.flatMap(buildHistoryDeletions)]);
}

/** A failure does not stop the launch, and the next one tries again. */
async function removeShards(
  { storage, logger }: Services,
  executor: SqlExecutor,
  importedKeys: string[],
): Promise<void> {
  if (importedKeys.length === 0) return;
  try {
    for (const key of importedKeys) await storage.removeItem(key);
    await executor.commitStatements([buildCollectionDeletion(IMPORTED_KEYS_SCOPE)]);
  } catch (error) {
    logger.logError('The imported shards were not all removed', error);
  }
}

/**
 * Moves the data of version 1.0 into the database in one transaction, and then removes its shards.
 * The unreadable ones stay where they are, and each launch tries them again.
 */
export async function importV1Shards(
  services: Services,
  executor: SqlExecutor,
): Promise<{ importedKeys: string[]; unreadableKeys: string[] }> {
  const [storageKeys, { sent: earlierKeys }] = await Promise.all([
    services.storage.getAllKeys(),
    selectRecords<string>(executor, IMPORTED_KEYS_SCOPE, { type: 'all' }),
  ]);
  const shardKeys = parseShardKeys(difference(storageKeys, earlierKeys));
  const shards = await readShards(services, shardKeys);
  if (shards.length > 0) await commitShards(executor, shards);

  const importedKeys = shards.map(({ key }) => key);
  await removeShards(services, executor, [...earlierKeys, ...importedKeys]);
  const attemptedKeys = shardKeys.map(({ key }) => key);
  return { importedKeys, unreadableKeys: difference(attemptedKeys, importedKeys) };
}
