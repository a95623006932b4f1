import type { SqlExecutor } from './sql-executor';

/** Migration n is at index n - 1, and sets `user_version` to n. Never edit a released one. */
const MIGRATIONS = [
  [
    `CREATE TABLE records (
      owner_id TEXT NOT NULL,
      collection TEXT NOT NULL,
      id TEXT NOT NULL,
      json TEXT NOT NULL CHECK (json_valid(json)),
      is_unsent INTEGER NOT NULL,
      PRIMARY KEY (owner_id, collection, id)
    )`,
    `CREATE INDEX records_by_unsent_flag ON records (collection, owner_id, is_unsent)`,
    `CREATE INDEX reviews_by_word ON records (owner_id, collection, json ->> 'wordId')
      WHERE collection = 'reviews'`,
    `CREATE INDEX records_by_creation_time ON records (owner_id, collection, json ->> 'createdAt')
      WHERE json ->> 'createdAt' IS NOT NULL`,
  ],
];

/** Runs each missing migration in a transaction. Rejects a database that a newer app has migrated. */
export async function migrateDatabase(executor: SqlExecutor): Promise<void> {
  const [row] = await executor.selectRows<{ user_version: number }>({
    sql: 'PRAGMA user_version',
    parameters: [],
  });
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length)
    throw new Error(`user_version must be at most ${MIGRATIONS.length}, got ${version}`);

  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < version) continue;
    const commands = [...migration, `PRAGMA user_version = ${index + 1}`];
    await executor.commitStatements(commands.map((sql) => ({ sql, parameters: [] })));
  }
}
