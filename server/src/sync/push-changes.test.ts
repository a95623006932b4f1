import { eq } from 'drizzle-orm';

import { expectErrorResponse, pullPage, signInTestUser } from '@/e2e/support/test-client';
import { createManyProgressRecords, createProgress } from '@/e2e/support/test-records';
import { setUpTestServer } from '@/e2e/support/test-server';

import { MAX_RECORDS_PER_COLLECTION } from './push-changes';
import { users } from '../database/schema';

const server = setUpTestServer();

it('loses no field when pushes for one word run concurrently', async () => {
  const { client } = await signInTestUser(await server.startInstance());
  const marks = [{ favorite: true }, { bookmarked: true }, { mastered: true }, { unlocked: true }];

  await Promise.all(
    marks.map((mark) => client.put('/sync', { progress: [createProgress('abate', mark)] })),
  );

  expect((await pullPage(client)).progress).toMatchObject([Object.assign({}, ...marks)]);
});

it('delivers every record to a client that pulls while others push', async () => {
  const { client } = await signInTestUser(await server.startInstance());
  const pulledWordIds = new Set<string>();
  let cursor: string | undefined;
  async function pullNextPage(): Promise<void> {
    const page = await pullPage(client, cursor);
    page.progress.forEach((record) => pulledWordIds.add(record.wordId));
    cursor = page.cursor;
  }

  const pushes = createManyProgressRecords(60).map((record) =>
    client.put('/sync', { progress: [record] }),
  );
  for (let pullCount = 0; pullCount < 20; pullCount += 1) await pullNextPage();
  await Promise.all(pushes);
  await pullNextPage();

  expect(pulledWordIds.size).toBe(60);
});

it('rejects a new record, but not an update, once the account holds 100,000', async () => {
  const { client, user } = await signInTestUser(await server.startInstance());
  await server.dependencies.database
    .update(users)
    .set({ recordCounts: { progress: MAX_RECORDS_PER_COLLECTION - 1 } })
    .where(eq(users.id, user.id));
  await client.put('/sync', { progress: [createProgress('abate', { favorite: true })] });

  const insertion = await client.put('/sync', { progress: createManyProgressRecords(1) });
  const update = await client.put('/sync', {
    progress: [createProgress('abate', { mastered: true })],
  });

  expectErrorResponse(insertion, 400, 'progress');
  expect(update.status).toBe(200);
});
