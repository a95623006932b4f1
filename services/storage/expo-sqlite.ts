import { deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection, Sqlite } from './sqlite';

const DATABASE_FILE_NAME = 'wordlark.db';

export function createExpoSqlite(): Sqlite {
  let connection: SqlConnection | undefined;
  return {
    deserializeDatabase: (bytes) => deserializeDatabaseAsync(bytes),
    async openDatabase() {
      // A retried launch reuses the handle: on Android, collecting a duplicate closes the shared one.
      connection ??= await openDatabaseAsync(DATABASE_FILE_NAME);
      return connection;
    },
  };
}
