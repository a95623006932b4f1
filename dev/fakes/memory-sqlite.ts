import type { SqlConnection, Sqlite } from '@/services/storage/sqlite';
import { once } from 'es-toolkit/function/once';
import { Mutex } from 'es-toolkit/promise/mutex';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import { createSqlJsConnection, openSqlJsFile } from './sql-js-connection';

/** One database file in memory. Several runs of the app can have it open at once. */
export interface MemorySqlite extends Sqlite {
  /** The number of transactions that commit before the disk is full. */
  remainingCommitCount: number;
  /** The length of all the SQL and parameters that writes have passed. */
  writtenByteCount: number;
  /** Returns the file as of its last commit. */
  exportFile: () => Promise<Uint8Array>;
}

export function createMemorySqlite(initialFile?: Uint8Array): MemorySqlite {
  const getDatabase = once(async () => {
    const { Database } = await initSqlJs();
    return new Database(initialFile?.slice());
  });
  const fileLock = new Mutex();

  async function runWithFileLock<Result>(task: () => Promise<Result>): Promise<Result> {
    await fileLock.acquire();
    return task().finally(() => fileLock.release());
  }

  async function openDatabase(): Promise<SqlConnection> {
    const connection = createSqlJsConnection(await getDatabase());
    return {
      async execAsync(sql) {
        if (sql.startsWith('BEGIN')) await fileLock.acquire();
        if (sql === 'COMMIT') {
          if (sqlite.remainingCommitCount <= 0) throw new Error('database or disk is full');
          sqlite.remainingCommitCount -= 1;
        }
        await connection.execAsync(sql).finally(() => {
          if (sql === 'COMMIT' || sql === 'ROLLBACK') fileLock.release();
        });
      },
      runAsync(sql, parameters) {
        sqlite.writtenByteCount += sql.length + parameters.join('').length;
        return connection.runAsync(sql, parameters);
      },
      getAllAsync: (sql, parameters) =>
        runWithFileLock(() => connection.getAllAsync(sql, parameters)),
    };
  }

  const sqlite: MemorySqlite = {
    remainingCommitCount: Infinity,
    writtenByteCount: 0,
    openDatabase,
    deserializeDatabase: async (bytes) => openSqlJsFile(await initSqlJs(), bytes),
    exportFile: () => runWithFileLock(async () => (await getDatabase()).export()),
  };
  return sqlite;
}
