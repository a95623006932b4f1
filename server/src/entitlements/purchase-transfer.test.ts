import { randomUUID } from 'node:crypto';

import { fetchActiveProductIds } from '@/e2e/support/entitlement-requests';
import { signInTestUser, type TestUser } from '@/e2e/support/test-client';
import { setUpTestServer } from '@/e2e/support/test-server';
import type { ReceiptRequest, ReceiptResponse } from '@/shared/upgrades/entitlement';

const server = setUpTestServer();
let purchaser: TestUser;
let otherUser: TestUser;

beforeEach(async () => {
  const anonymousClient = await server.startInstance();
  purchaser = await signInTestUser(anonymousClient);
  otherUser = await signInTestUser(anonymousClient);
});

function createRequest(purchaserId = ''): ReceiptRequest {
  const receipt = `dev-receipt:ai_plus:${randomUUID()}:${purchaserId}`;
  return { platform: 'ios', productId: 'ai_plus', receipt, allowTransfer: false };
}

describe('POST /entitlements with allowTransfer false', () => {
  it('leaves a purchase with its owner and reports that', async () => {
    const request = createRequest();
    await purchaser.client.post('/entitlements', request);

    const response = await otherUser.client.post('/entitlements', request);

    expect(response.data).toEqual({ entitlements: [], belongsToOtherAccount: true });
    expect(await fetchActiveProductIds(purchaser.client)).toEqual(['ai_plus']);
  });

  it('does not undo a confirmed transfer when the purchaser posts the receipt again', async () => {
    const request = createRequest(purchaser.user.id);
    await otherUser.client.post('/entitlements', { ...request, allowTransfer: true });

    await purchaser.client.post('/entitlements', request);

    expect(await fetchActiveProductIds(otherUser.client)).toEqual(['ai_plus']);
  });

  it("grants a deleted account's purchase", async () => {
    const request = createRequest(purchaser.user.id);
    await purchaser.client.post('/entitlements', request);
    await purchaser.client.delete('/account');

    await otherUser.client.post('/entitlements', request);

    expect(await fetchActiveProductIds(otherUser.client)).toEqual(['ai_plus']);
  });

  it('grants a receipt to only one of two users who post it concurrently', async () => {
    const request = createRequest();

    const responses = await Promise.all(
      [purchaser, otherUser].map(({ client }) =>
        client.post<ReceiptResponse>('/entitlements', request),
      ),
    );

    expect(responses.flatMap(({ data }) => data.entitlements)).toHaveLength(1);
  });
});
