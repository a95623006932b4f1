import { setUpBothServers } from '@/e2e/support/both-servers';
import { pullPage, signInTestUser, type TestClient } from '@/e2e/support/test-client';
import { createManyProgressRecords, createReview } from '@/e2e/support/test-records';
import { countJsonBytes } from '@/shared/sync/request-batches';

/** About 740 kB, because each character of the notes takes three bytes. */
const LARGE_RECORDS = createManyProgressRecords(60).map((record) => ({
  ...record,
  note: '語'.repeat(4000),
}));

describe.each(setUpBothServers())('a page from %s', (_name, createClient) => {
  let client: TestClient;

  beforeEach(async () => {
    ({ client } = await signInTestUser(await createClient()));
  });

  it('holds at most 1,000 records of all collections', async () => {
    const reviews = [createReview('recall', '2025-01-01')];
    await client.put('/sync', { progress: createManyProgressRecords(1000) });
    await client.put('/sync', { reviews });

    const firstPage = await pullPage(client);
    const secondPage = await pullPage(client, firstPage.cursor);

    expect([firstPage.progress.length, firstPage.hasMore]).toEqual([1000, true]);
    expect(secondPage).toMatchObject({ progress: [], reviews, hasMore: false });
  });

  it('is the last if exactly 1,000 records remain', async () => {
    await client.put('/sync', { progress: createManyProgressRecords(1000) });

    const page = await pullPage(client);

    expect([page.progress.length, page.hasMore]).toEqual([1000, false]);
  });

  it('is filled up to 512 kB', async () => {
    await client.put('/sync', { progress: LARGE_RECORDS });

    const byteCount = countJsonBytes(await pullPage(client));

    expect(byteCount).toBeGreaterThan(480_000);
    expect(byteCount).toBeLessThanOrEqual(512_000);
  });

  it('continues after the record at which the byte limit ended the previous page', async () => {
    await client.put('/sync', { progress: LARGE_RECORDS });

    const firstPage = await pullPage(client);
    const secondPage = await pullPage(client, firstPage.cursor);

    expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
    expect([...firstPage.progress, ...secondPage.progress]).toMatchObject(LARGE_RECORDS);
  });
});
