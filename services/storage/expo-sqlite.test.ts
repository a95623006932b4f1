import { openDatabaseAsync } from 'expo-sqlite';

import { createExpoSqlite } from './expo-sqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(async () => ({})) }));

it('gives a retried launch the same connection', async () => {
  const sqlite = createExpoSqlite();

  expect(await sqlite.openDatabase()).toBe(await sqlite.openDatabase());
});

it('opens the file again after a failure', async () => {
  const sqlite = createExpoSqlite();
  jest.mocked(openDatabaseAsync).mockRejectedValueOnce(new Error('disk I/O error'));
  await expect(sqlite.openDatabase()).rejects.toThrow('disk I/O error');

  await expect(sqlite.openDatabase()).resolves.toBeDefined();
});
