import { pullPage, signInTestUser } from '@/e2e/support/test-client';
import { createManyProgressRecords, createProgress } from '@/e2e/support/test-records';
import { setUpTestServer } from '@/e2e/support/test-server';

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
