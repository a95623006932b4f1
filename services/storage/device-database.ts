import { Mutex } from 'es-toolkit/promise/mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Logger } from '@/services/logging/logger';

import { migrateDatabase } from './migrations';
import { createSqlExecutor, type SqlExecutor } from './sql-executor';
import type { Sqlite, SqlStatement } from './sqlite';

export const WRITE_RETRY_DELAY_MS = 5000;

/**
 * The app's SQLite database. Stores change in memory at once, and their writes follow in order.
 * A read sees only what has been committed.
 */
export interface DeviceDatabase extends SqlExecutor {
  status: StoreApi<{ hasWriteFailure: boolean }>;
  /**
   * Runs the synchronous `action`, and stores its writes in one commit. Calls can be nested.
   * If `action` throws, its earlier writes are still stored, because the stores already show them.
   */
  runTransaction: <Result>(action: () => Result) => Result;
  /** Adds `statement` to the enclosing transaction, or makes it a transaction of its own. */
  writeStatement: (statement: SqlStatement) => void;
  /** Resolves when every write so far is stored. Rejects if that fails; the writes are then retried. */
  flushWrites: () => Promise<void>;
}

export async function openDeviceDatabase(
  sqlite: Pick<Sqlite, 'openDatabase'>,
  logger: Logger,
): Promise<DeviceDatabase> {
  const connection = await sqlite.openDatabase();
  // Overwrites deleted text. A write-ahead log would keep it until a checkpoint, so there is none.
  await connection.execAsync('PRAGMA secure_delete = ON');
  const executor = createSqlExecutor(connection);
  await migrateDatabase(executor);

  const status = createStore(() => ({ hasWriteFailure: false }));
  const flushMutex = new Mutex();
  const pendingStatements: SqlStatement[] = [];
  let transactionDepth = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function flushWrites(): Promise<void> {
    await flushMutex.acquire();
    clearTimeout(retryTimer);
    try {
      while (pendingStatements.length > 0) {
        // Every pending transaction is complete, because actions are synchronous. They share one commit.
        const statements = [...pendingStatements];
        await executor.commitStatements(statements);
        pendingStatements.splice(0, statements.length);
      }
      status.setState({ hasWriteFailure: false });
    } catch (error) {
      status.setState({ hasWriteFailure: true });
      retryTimer = setTimeout(flushInBackground, WRITE_RETRY_DELAY_MS);
      throw error;
    } finally {
      flushMutex.release();
    }
  }

  function flushInBackground(): void {
    flushWrites().catch((error: unknown) => logger.logError('A transaction failed', error));
  }

  function runTransaction<Result>(action: () => Result): Result {
    transactionDepth += 1;
    try {
      return action();
    } finally {
      transactionDepth -= 1;
      // After a failure the retry timer flushes, so that typing on a full disk stays quick.
      if (transactionDepth === 0 && !status.getState().hasWriteFailure) flushInBackground();
    }
  }

  return {
    ...executor,
    status,
    runTransaction,
    writeStatement: (statement) => void runTransaction(() => pendingStatements.push(statement)),
    flushWrites,
  };
}
