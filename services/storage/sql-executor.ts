import { Mutex } from 'es-toolkit/promise/mutex';

import type { SqlConnection, SqlStatement } from './sqlite';

/** Runs one query or transaction at a time, in the order of the calls. */
export interface SqlExecutor {
  selectRows: <Row>(statement: SqlStatement) => Promise<Row[]>;
  /** Runs `statements` as one transaction. If it rejects, nothing has changed. */
  commitStatements: (statements: readonly SqlStatement[]) => Promise<void>;
}

/**
 * expo-sqlite's transaction helpers do not fit: one captures unrelated queries, the other opens a
 * second connection, and both can replace "disk is full" with the error of their rollback.
 */
export function createSqlExecutor(connection: SqlConnection): SqlExecutor {
  const mutex = new Mutex();

  async function runExclusively<Result>(task: () => Promise<Result>): Promise<Result> {
    await mutex.acquire();
    try {
      return await task();
    } finally {
      mutex.release();
    }
  }

  async function runTransaction(statements: readonly SqlStatement[]): Promise<void> {
    try {
      await connection.execAsync('BEGIN IMMEDIATE');
      for (const { sql, parameters } of statements) await connection.runAsync(sql, parameters);
      await connection.execAsync('COMMIT');
    } catch (error) {
      // The rollback fails if SQLite has already rolled back, as it can on a full disk.
      await connection.execAsync('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  return {
    selectRows: ({ sql, parameters }) =>
      runExclusively(() => connection.getAllAsync(sql, parameters)),
    commitStatements: (statements) => runExclusively(() => runTransaction(statements)),
  };
}
