import type { Sqlite } from '@/services/storage/sqlite';
import { get, set } from 'idb-keyval';

import { createSqlJsConnection, openSqlJsDatabase } from './sql-js-connection';

export const DATABASE_FILE_KEY = 'wordlark.db';

/** Keeps the database in memory, and saves its file to IndexedDB at each commit. */
export const browserSqlite: Sqlite = {
  async openDatabase() {
    const database = await openSqlJsDatabase(await get<Uint8Array>(DATABASE_FILE_KEY));
    const connection = createSqlJsConnection(database);
    return {
      ...connection,
      async execAsync(sql) {
        await connection.execAsync(sql);
        if (sql === 'COMMIT') await set(DATABASE_FILE_KEY, database.export());
      },
    };
  },
};
