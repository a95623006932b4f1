import { pullPage, signInTestUser, type TestUser } from '@/e2e/support/test-client';
import { createManyProgressRecords } from '@/e2e/support/test-records';
import { setUpTestServer } from '@/e2e/support/test-server';
import { PROGRESS_COLLECTION } from '@/shared/sync/collections';

import { selectChangedRows, upsertRecords } from './record-queries';

const server = setUpTestServer();
const { database } = server.dependencies;

async function createUserWithNotes(recordCount: number, noteLength: number): Promise<TestUser> {
  const testUser = await signInTestUser(await server.startInstance());
  const note = 'x'.repeat(noteLength);
  const records = createManyProgressRecords(recordCount).map((record) => ({ ...record, note }));
  await upsertRecords(database, testUser.user.id, PROGRESS_COLLECTION, records);
  return testUser;
}

it('selects no row after the one that reaches 512 kB', async () => {
  const { user } = await createUserWithNotes(20, 100_000);

  const { changedRows, hasMoreRows } = await selectChangedRows(database, user.id, 0);

  expect([changedRows.length, hasMoreRows]).toEqual([6, true]);
});

it('gives a record of more than 512 kB a page of its own', async () => {
  const { client } = await createUserWithNotes(2, 600_000);

  const firstPage = await pullPage(client);
  const secondPage = await pullPage(client, firstPage.cursor);

  expect([firstPage, secondPage]).toMatchObject([
    { progress: [{ wordId: 'word-0' }], hasMore: true },
    { progress: [{ wordId: 'word-1' }], hasMore: false },
  ]);
});
