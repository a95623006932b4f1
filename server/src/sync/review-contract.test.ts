import { setUpBothServers } from '@/e2e/support/both-servers';
import {
  expectErrorResponse,
  pullPage,
  signInTestUser,
  type TestClient,
} from '@/e2e/support/test-client';
import { createReview } from '@/e2e/support/test-records';

const MISS = createReview('miss', '2025-01-01');
const RECALL = createReview('recall', '2025-01-02');
const UNDONE_MISS = { ...MISS, isUndone: true };

describe.each(setUpBothServers())('the review log on %s', (_name, createClient) => {
  let client: TestClient;

  beforeEach(async () => {
    ({ client } = await signInTestUser(await createClient()));
  });

  it("keeps two devices' reviews of one word", async () => {
    await client.put('/sync', { reviews: [RECALL] });
    await client.put('/sync', { reviews: [MISS] });

    expect((await pullPage(client)).reviews).toMatchObject([RECALL, MISS]);
  });

  it('does not return a review again when its upload is repeated', async () => {
    await client.put('/sync', { reviews: [MISS] });
    const { cursor } = await pullPage(client);

    await client.put('/sync', { reviews: [MISS] });

    expect((await pullPage(client, cursor)).reviews).toEqual([]);
  });

  it('delivers an undo to a device that has pulled the review', async () => {
    await client.put('/sync', { reviews: [MISS] });
    const { cursor } = await pullPage(client);

    await client.put('/sync', { reviews: [UNDONE_MISS] });

    expect((await pullPage(client, cursor)).reviews).toMatchObject([UNDONE_MISS]);
  });

  it('keeps a review undone when its earlier copy arrives later', async () => {
    await client.put('/sync', { reviews: [UNDONE_MISS] });
    await client.put('/sync', { reviews: [MISS] });

    expect((await pullPage(client)).reviews).toMatchObject([UNDONE_MISS]);
  });

  it('clamps a future reviewedAt to the serverTime of its first upload', async () => {
    const reviews = [createReview('recall', '2999-01-01')];

    const { data } = await client.put<{ serverTime: string }>('/sync', { reviews });
    await client.put('/sync', { reviews });

    expect((await pullPage(client)).reviews).toMatchObject([{ reviewedAt: data.serverTime }]);
  });

  it.each([
    ['id', '7'],
    ['rating', 'easy'],
    ['localDate', '2025-02-30'],
  ])('rejects an invalid %s and stores none of the request', async (field, value) => {
    const response = await client.put('/sync', { reviews: [MISS, { ...RECALL, [field]: value }] });

    expectErrorResponse(response, 400, `reviews.1.${field}`);
    expect((await pullPage(client)).reviews).toEqual([]);
  });
});
