import { groupBy } from 'es-toolkit/array/groupBy';

import type { Services } from '@/services/services';
import { selectRecords, type RecordScope } from '@/services/storage/record-queries';
import { buildCollectionDeletion, buildUpsert } from '@/services/storage/record-statements';
import type { SqlExecutor } from '@/services/storage/sql-executor';
import type { SqlStatement } from '@/services/storage/sqlite';
import { INSTALLATION_OWNER_ID } from '@/stores/installation-store';

import {
  getShardMergeRules,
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

/** Omits a shard that cannot be read. */
async function readShards({ storage, logger }: Services, shardKeys: ShardKey[]): Promise<Shard[]> {
  const shards: Shard[] = [];
  for (const { key, ownerId = INSTALLATION_OWNER_ID, collection } of shardKeys) {
    try {
      const entries = parseShard(collection, (await storage.getItem(key)) ?? '');
      shards.push({ key, scope: { ownerId, collection }, entries });
    } catch (error) {
      logger.logError(`The shard ${key} is unreadable`, error);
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
  const { getId, mergeRecords } = getShardMergeRules(scope.collection);
  const { sent, unsent } = await selectRecords<object>(executor, scope, { type: 'all' });
  const entriesById = new Map<string, ShardEntry>();
  for (const entry of [
    ...shardEntries,
    ...sent.map((record) => ({ record, isUnsent: false })),
    ...unsent.map((record) => ({ record, isUnsent: true })),
  ]) {
    const earlier = entriesById.get(getId(entry.record));
    entriesById.set(getId(entry.record), {
      record: earlier ? mergeRecords(earlier.record, entry.record) : entry.record,
      isUnsent: entry.isUnsent || Boolean(earlier?.isUnsent),
    });
  }

  return [false, true].map((isUnsent) => {
    const entries = [...entriesById].filter(([, entry]) => entry.isUnsent === isUnsent);
    return buildUpsert(
      scope,
      entries.map(([id, { record }]) => [id, record]),
      isUnsent,
    );
  });
}

async function commitShards(executor: SqlExecutor, shards: Shard[]): Promise<void> {
  const statements = [
    buildUpsert(
      IMPORTED_KEYS_SCOPE,
      shards.map(({ key }) => [key, key]),
      false,
    ),
  ];
  const shardsByScope = groupBy(shards, ({ scope }) => `${scope.ownerId}/${scope.collection}`);
  for (const scopeShards of Object.values(shardsByScope)) {
    const [firstShard] = scopeShards as [Shard];
    const entries = scopeShards.flatMap((shard) => shard.entries);
    statements.push(...(await buildCollectionImport(executor, firstShard.scope, entries)));
  }
  await executor.commitStatements(statements);
}

/**
 * Moves the data of version 1.0 into the database in one transaction, and then removes its shards.
 * Returns the keys of the unreadable shards. They stay where they are, and each launch tries them again.
 */
export async function importV1Shards(services: Services, executor: SqlExecutor): Promise<string[]> {
  const shardKeys = parseShardKeys(await services.storage.getAllKeys());
  if (shardKeys.length === 0) return [];

  const { sent: earlierKeys } = await selectRecords<string>(executor, IMPORTED_KEYS_SCOPE, {
    type: 'all',
  });
  const shards = await readShards(
    services,
    shardKeys.filter(({ key }) => !earlierKeys.includes(key)),
  );
  if (shards.length > 0) await commitShards(executor, shards);

  const importedKeys = [...earlierKeys, ...shards.map(({ key }) => key)];
  for (const key of importedKeys) await services.storage.removeItem(key);
  if (importedKeys.length > 0)
    await executor.commitStatements([buildCollectionDeletion(IMPORTED_KEYS_SCOPE)]);

  return shardKeys.map(({ key }) => key).filter((key) => !importedKeys.includes(key));
}
