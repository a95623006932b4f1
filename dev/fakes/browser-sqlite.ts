import type { Sqlite } from '@/services/storage/sqlite';
import { get, set } from 'idb-keyval';
// Expo Go's bundle includes this file too, and the other builds require Node's modules.
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import { createSqlJsConnection, openSqlJsFile } from './sql-js-connection';

const DATABASE_FILE_KEY = 'wordlark.db';

/** Keeps the database in memory, and saves its file to IndexedDB at each commit. */
export const browserSqlite: Sqlite = {
  deserializeDatabase: async (bytes) =>
    openSqlJsFile(await initSqlJs({ locateFile: () => wasmUrl }), bytes),
  async openDatabase() {
    const { Database } = await initSqlJs({ locateFile: () => wasmUrl });
    const database = new Database(await get<Uint8Array>(DATABASE_FILE_KEY));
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
