import { randomUUID } from 'node:crypto';

import { fetchAiCallCount, setUpAiServer } from '@/e2e/support/ai-server';
import { fetchActiveProductIds } from '@/e2e/support/entitlement-requests';
import { expectErrorResponse, signInTestUser, type TestClient } from '@/e2e/support/test-client';
import { setUpTestServer } from '@/e2e/support/test-server';
import type { ProductId, ReceiptRequest } from '@/shared/upgrades/entitlement';

import { computeSha256 } from '../auth/sha256';
import { purchases } from '../database/schema';

const server = setUpTestServer();
const startAiServer = setUpAiServer(server);
let anonymousClient: TestClient;
let client: TestClient;

beforeEach(async () => {
  anonymousClient = await server.startInstance();
  ({ client } = await signInTestUser(anonymousClient));
});

function createReceiptRequest(productId: ProductId = 'ai_plus'): ReceiptRequest {
  return { platform: 'ios', productId, receipt: `dev-receipt:${productId}:${randomUUID()}` };
}

describe('POST /entitlements', () => {
  it('returns every entitlement of the user', async () => {
    await client.post('/entitlements', createReceiptRequest('all_bonus'));

    const response = await client.post('/entitlements', createReceiptRequest('ad_free'));

    expect(response.data).toMatchObject({
      entitlements: [
        { productId: 'ad_free', kind: 'ad_free', active: true },
        { productId: 'all_bonus', kind: 'all_bonus', active: true },
      ],
    });
  });

  it('ignores a userId in the body', async () => {
    const otherUser = await signInTestUser(anonymousClient);

    await client.post('/entitlements', { ...createReceiptRequest(), userId: otherUser.user.id });

    expect((await otherUser.client.get('/entitlements')).data).toEqual({ entitlements: [] });
  });

  it('changes nothing when a receipt is posted twice', async () => {
    const request = createReceiptRequest();
    await client.post('/entitlements', request);
    const expectedDump = await server.dumpDatabase();

    expect((await client.post('/entitlements', request)).status).toBe(200);
    expect(await server.dumpDatabase()).toBe(expectedDump);
  });

  it('moves a receipt to the latest user to post it', async () => {
    const request = createReceiptRequest();
    const otherUser = await signInTestUser(anonymousClient);
    await client.post('/entitlements', request);

    await otherUser.client.post('/entitlements', request);

    expect(await fetchActiveProductIds(client)).toEqual([]);
    expect(await fetchActiveProductIds(otherUser.client)).toEqual(['ai_plus']);
  });

  it('leaves a receipt on one account when several users post it concurrently', async () => {
    const request = createReceiptRequest();
    const users = await Promise.all(
      Array.from({ length: 5 }, () => signInTestUser(anonymousClient)),
    );

    const responses = await Promise.all(
      users.map((user) => user.client.post('/entitlements', request)),
    );

    const productIds = await Promise.all(users.map((user) => fetchActiveProductIds(user.client)));
    expect(responses.map(({ status }) => status)).toEqual(Array(5).fill(200));
    expect(productIds.flat()).toEqual(['ai_plus']);
  });

  it.each(['dev-receipt:ad_free:1', 'dev-receipt:ai_plus:'])(
    'returns 400 for the receipt %s with the productId ai_plus',
    async (receipt) => {
      const response = await client.post('/entitlements', { ...createReceiptRequest(), receipt });

      expectErrorResponse(response, 400, 'receipt');
    },
  );

  it('returns 503 if the store is not configured', async () => {
    const user = await signInTestUser(await server.startInstance({ receiptVerifiers: {} }));

    expectErrorResponse(await user.client.post('/entitlements', createReceiptRequest()), 503);
  });
});

it('POST /app-store/notifications returns 503 if the store is not configured', async () => {
  const body = { signedPayload: 'a.b.c' };

  expectErrorResponse(await anonymousClient.post('/app-store/notifications', body), 503);
});

describe('the purchase of a deleted account', () => {
  let request: ReceiptRequest;

  beforeEach(async () => {
    request = createReceiptRequest();
    await client.post('/entitlements', request);
    await client.delete('/account');
  });

  it('remains stored with no userId', async () => {
    expect(await server.dependencies.database.select().from(purchases)).toContainEqual(
      expect.objectContaining({ purchaseId: computeSha256(request.receipt), userId: null }),
    );
  });

  it('is restored to a new account', async () => {
    const newUser = await signInTestUser(anonymousClient);

    await newUser.client.post('/entitlements', request);

    expect(await fetchActiveProductIds(newUser.client)).toEqual(['ai_plus']);
  });
});

describe('dailyLimit', () => {
  it.each([
    [200, 'ai_plus'],
    [20, 'ad_free'],
    [20, 'all_bonus'],
  ] as const)('is %i with %s', async (dailyLimit, productId) => {
    await client.post('/entitlements', createReceiptRequest(productId));

    expect((await client.get('/usage')).data).toMatchObject({ dailyLimit });
  });

  it('allows a 21st AI call with ai_plus', async () => {
    ({ client } = await startAiServer());
    await client.post('/entitlements', createReceiptRequest('ai_plus'));

    for (let callIndex = 0; callIndex < 21; callIndex += 1) {
      await client.post('/ai/ask', { provider: 'A', prompt: 'Hello' });
    }

    expect(await fetchAiCallCount(client)).toBe(21);
  });
});
