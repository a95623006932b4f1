import { createFakeLogger, type FakeLogger } from '@/dev/fakes/fake-logger';
import { createMemorySqlite, type MemorySqlite } from '@/dev/fakes/memory-sqlite';

import { openDeviceDatabase, WRITE_RETRY_DELAY_MS, type DeviceDatabase } from './device-database';
import { selectRecords } from './record-queries';
import { buildCollectionDeletion, buildUpsert } from './record-statements';
import type { SqlConnection } from './sqlite';

const SCOPE = { ownerId: 'guest', collection: 'texts' };

let sqlite: MemorySqlite;
let connection: SqlConnection;
let logger: FakeLogger;
let database: DeviceDatabase;

beforeEach(async () => {
  jest.useFakeTimers();
  sqlite = createMemorySqlite();
  connection = await sqlite.openDatabase();
  logger = createFakeLogger();
  database = await openDeviceDatabase({ openDatabase: async () => connection }, logger);
});

function writeText(id: string, text = id): void {
  database.writeStatement(buildUpsert(SCOPE, [[id, text]], false));
}

async function listStoredTexts(): Promise<string[]> {
  await jest.advanceTimersByTimeAsync(0);
  return (await selectRecords<string>(database, SCOPE, { type: 'all' })).sent.sort();
}

/** Calls `action` while the next transaction is being written. */
function runDuringNextTransaction(action: () => void): void {
  const { runAsync } = connection;
  jest.spyOn(connection, 'runAsync').mockImplementationOnce((sql, parameters) => {
    action();
    return runAsync(sql, parameters);
  });
}

describe('writes', () => {
  it('are stored in order, without a flush', async () => {
    writeText('a', 'first');
    writeText('a', 'second');

    expect(await listStoredTexts()).toEqual(['second']);
  });

  it('of nested transactions share one commit', async () => {
    sqlite.remainingCommitCount = 1;

    database.runTransaction(() => {
      database.runTransaction(() => writeText('a'));
      writeText('b');
    });

    expect(await listStoredTexts()).toEqual(['a', 'b']);
  });

  it('of a transaction are all rolled back if one fails', async () => {
    database.runTransaction(() => {
      writeText('a');
      database.writeStatement({ sql: 'DELETE FROM missing_table', parameters: [] });
    });

    await expect(database.flushWrites()).rejects.toThrow('no such table');
    expect(await listStoredTexts()).toEqual([]);
  });

  it('are not visible to a read until they are committed', async () => {
    let reading: Promise<unknown> | undefined;
    sqlite.remainingCommitCount = 0;
    runDuringNextTransaction(() => {
      reading = selectRecords(database, SCOPE, { type: 'all' });
    });

    writeText('a');
    await jest.advanceTimersByTimeAsync(0);

    expect(await reading).toEqual({ sent: [], unsent: [] });
  });

  it.each([`'); DROP TABLE records; --`, '"], ["\\', 'naïve 語 😀', 'a\0b', '\ud800'])(
    'keep the text %j',
    async (text) => {
      writeText('a', text);

      expect(await listStoredTexts()).toEqual([text]);
    },
  );

  it('leave no deleted text in the file', async () => {
    writeText('a', 'private text '.repeat(2000));
    await database.flushWrites();

    database.writeStatement(buildCollectionDeletion(SCOPE));
    await database.flushWrites();

    expect(Buffer.from(await sqlite.exportFile()).includes('private text')).toBe(false);
  });
});

describe('a write on a full disk', () => {
  beforeEach(async () => {
    sqlite.remainingCommitCount = 0;
    writeText('a', 'first');
    await jest.advanceTimersByTimeAsync(0);
  });

  it('sets hasWriteFailure and logs the cause', () => {
    expect(database.status.getState().hasWriteFailure).toBe(true);
    expect(logger.entries).toMatchObject([{ cause: { message: 'database or disk is full' } }]);
  });

  it('makes flushWrites reject', async () => {
    await expect(database.flushWrites()).rejects.toThrow('disk is full');
  });

  it('is retried until there is space', async () => {
    await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);
    sqlite.remainingCommitCount = Infinity;

    await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);

    expect(await listStoredTexts()).toEqual(['first']);
    expect(database.status.getState().hasWriteFailure).toBe(false);
  });

  it('does not replace a later write', async () => {
    writeText('a', 'second');
    sqlite.remainingCommitCount = Infinity;

    await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);

    expect(await listStoredTexts()).toEqual(['second']);
  });

  it('is followed by a write that is made during its successful retry', async () => {
    sqlite.remainingCommitCount = Infinity;
    runDuringNextTransaction(() => writeText('b', 'second'));

    await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);

    expect(await listStoredTexts()).toEqual(['first', 'second']);
  });

  it('keeps its error if SQLite has rolled the transaction back by itself', async () => {
    jest.spyOn(connection, 'runAsync').mockImplementationOnce(async () => {
      await connection.execAsync('ROLLBACK');
      throw new Error('database or disk is full');
    });

    await expect(database.flushWrites()).rejects.toThrow('disk is full');
  });
});

describe('openDeviceDatabase', () => {
  it('opens a migrated database on a full disk', async () => {
    writeText('a');
    await database.flushWrites();
    sqlite.remainingCommitCount = 0;

    database = await openDeviceDatabase(sqlite, logger);

    expect(await listStoredTexts()).toEqual(['a']);
  });

  it("rejects a newer version's database and leaves it unchanged", async () => {
    await connection.execAsync('PRAGMA user_version = 99');
    const expectedFile = await sqlite.exportFile();

    await expect(openDeviceDatabase(sqlite, logger)).rejects.toThrow('got 99');

    expect(Buffer.compare(await sqlite.exportFile(), expectedFile)).toBe(0);
  });
});
