import { randomUUID } from 'node:crypto';

import type { AxiosResponse } from 'axios';
import type { Response } from 'express';

import { fetchActiveProductIds } from '@/e2e/support/entitlement-requests';
import {
  PLAY_CONFIG,
  sendPlayError,
  startPlayStub,
  type PlayPurchase,
  type PlayStub,
} from '@/e2e/support/play-stub';
import { expectErrorResponse, signInTestUser, type TestClient } from '@/e2e/support/test-client';
import { setUpTestServer } from '@/e2e/support/test-server';

import { pollPlayRefunds } from './poll-play-refunds';
import { createStoreClients } from './store-clients';
import type { ServerDependencies } from '../dependencies';

const PURCHASED_AT = '2026-03-01T00:00:00.000Z';
const VALID_PURCHASE: PlayPurchase = {
  packageName: PLAY_CONFIG.PACKAGE_NAME,
  productId: 'ai_plus',
  purchaseState: 0,
  purchaseTimeMillis: String(Date.parse(PURCHASED_AT)),
  acknowledgementState: 0,
};
const CANCELLED_PURCHASE = { ...VALID_PURCHASE, purchaseState: 1 };
const PENDING_PURCHASE = { ...VALID_PURCHASE, purchaseState: 2 };

const TOKEN_PATH_PATTERN = /^\/token$/;
const PURCHASE_PATH_PATTERN = /\/products\//;

// With HTTPS_PROXY set, Google's library calls import(), which Jest does not support.
process.env.NO_PROXY = 'oauth2.googleapis.com';

const server = setUpTestServer();
let stub: PlayStub;
let dependencies: ServerDependencies;
let client: TestClient;

async function startServer(timeoutMs = 30_000): Promise<void> {
  const storeClients = createStoreClients({ play: PLAY_CONFIG }, { fetch: stub.fetch, timeoutMs });
  dependencies = { ...server.dependencies, ...storeClients };
  ({ client } = await signInTestUser(await server.startInstance(dependencies)));
}

beforeEach(async () => {
  stub = await startPlayStub();
  await startServer();
});

afterEach(() => stub.close());

/** Returns the purchase token. */
function addPurchase(purchase = VALID_PURCHASE): string {
  const purchaseToken = randomUUID();
  stub.state.purchasesByToken.set(purchaseToken, { ...purchase });
  return purchaseToken;
}

function voidPurchase(purchaseToken: string): void {
  stub.state.voidedPurchases.push({
    purchaseToken,
    voidedTimeMillis: String(Date.parse('2026-03-02')),
  });
}

function isAcknowledged(purchaseToken: string): boolean {
  return stub.state.purchasesByToken.get(purchaseToken)?.acknowledgementState === 1;
}

function injectFault(pathPattern: RegExp, handleRequest: (response: Response) => unknown): void {
  stub.state.fault = { pathPattern, handleRequest };
}

function postReceipt(receipt: string): Promise<AxiosResponse> {
  return client.post('/entitlements', { platform: 'android', productId: 'ai_plus', receipt });
}

describe('a Play receipt', () => {
  it('grants its product', async () => {
    expect((await postReceipt(addPurchase())).data).toEqual({
      entitlements: [
        { productId: 'ai_plus', kind: 'ai_plus', active: true, purchasedAt: PURCHASED_AT },
      ],
    });
  });

  it('is inactive if the purchase is cancelled', async () => {
    expect(await postReceipt(addPurchase(CANCELLED_PURCHASE))).toMatchObject({
      status: 200,
      data: { entitlements: [{ active: false }] },
    });
  });

  it.each([
    ['another app', { ...VALID_PURCHASE, packageName: 'app.other' }],
    ['another product', { ...VALID_PURCHASE, productId: 'ad_free' }],
    ['a pending purchase', PENDING_PURCHASE],
  ])('is rejected if it is for %s', async (_description, purchase) => {
    expectErrorResponse(await postReceipt(addPurchase(purchase)), 400, 'receipt');
    expect(await fetchActiveProductIds(client)).toEqual([]);
  });

  it('grants its product once a pending payment completes', async () => {
    const purchaseToken = addPurchase(PENDING_PURCHASE);
    await postReceipt(purchaseToken);
    stub.state.purchasesByToken.set(purchaseToken, { ...VALID_PURCHASE });

    await postReceipt(purchaseToken);

    expect(await fetchActiveProductIds(client)).toEqual(['ai_plus']);
  });

  it('is rejected if it is forged', async () => {
    expectErrorResponse(await postReceipt('forged-token'), 400, 'receipt');
  });

  it("is rejected if it is a relative path to another product's token", async () => {
    const purchaseToken = addPurchase({ ...VALID_PURCHASE, productId: 'ad_free' });

    expectErrorResponse(await postReceipt(`../../ad_free/tokens/${purchaseToken}`), 400, 'receipt');
  });

  it.each<[string, (response: Response) => unknown]>([
    ['404', (response) => sendPlayError(response, 404, 'purchaseTokenNotFound')],
    ['410', (response) => sendPlayError(response, 410, 'purchaseTokenNoLongerValid')],
    ['another productId', (response) => response.json({ ...VALID_PURCHASE, productId: 'ad_free' })],
  ])('is rejected if Play returns %s', async (_description, handleRequest) => {
    injectFault(PURCHASE_PATH_PATTERN, handleRequest);

    expectErrorResponse(await postReceipt(addPurchase()), 400, 'receipt');
  });
});

describe('acknowledgement', () => {
  it('is sent for a stored purchase', async () => {
    const purchaseToken = addPurchase();

    await postReceipt(purchaseToken);

    expect(isAcknowledged(purchaseToken)).toBe(true);
  });

  it('is sent only after the purchase is stored', async () => {
    let storedProductIds: string[] = [];
    injectFault(/:acknowledge$/, async (response) => {
      storedProductIds = await fetchActiveProductIds(client);
      response.sendStatus(204);
    });

    await postReceipt(addPurchase());

    expect(storedProductIds).toEqual(['ai_plus']);
  });

  it.each([CANCELLED_PURCHASE, PENDING_PURCHASE])(
    'is not sent for purchaseState $purchaseState',
    async (purchase) => {
      const purchaseToken = addPurchase(purchase);

      await postReceipt(purchaseToken);

      expect(isAcknowledged(purchaseToken)).toBe(false);
    },
  );

  it('can fail without failing the request', async () => {
    injectFault(/:acknowledge$/, (response) => response.sendStatus(500));

    expect((await postReceipt(addPurchase())).data).toMatchObject({
      entitlements: [{ active: true }],
    });
  });
});

describe('a Play outage', () => {
  describe.each([
    ['token', TOKEN_PATH_PATTERN],
    ['purchase', PURCHASE_PATH_PATTERN],
  ])('of the %s endpoint', (_name, pathPattern) => {
    it.each([401, 403, 429, 500])('gives 502 for status %i', async (status) => {
      injectFault(pathPattern, (response) => response.sendStatus(status));

      expectErrorResponse(await postReceipt(addPurchase()), 502);
    });

    it('gives 502 for a malformed body', async () => {
      injectFault(pathPattern, (response) => response.send('Maintenance'));

      expectErrorResponse(await postReceipt(addPurchase()), 502);
    });

    it('gives 502 after timeoutMs without a response', async () => {
      await startServer(500);
      injectFault(pathPattern, () => undefined);

      expectErrorResponse(await postReceipt(addPurchase()), 502);
    });
  });

  it('gives 502 if the token endpoint rejects the service account with 400', async () => {
    injectFault(TOKEN_PATH_PATTERN, (response) =>
      response.status(400).json({ error: 'invalid_grant' }),
    );

    expectErrorResponse(await postReceipt(addPurchase()), 502);
  });

  it('gives 502 if Play does not know PACKAGE_NAME', async () => {
    injectFault(PURCHASE_PATH_PATTERN, (response) =>
      sendPlayError(response, 404, 'applicationNotFound'),
    );

    expectErrorResponse(await postReceipt(addPurchase()), 502);
  });
});

describe('pollPlayRefunds', () => {
  it('deactivates a purchase on a later page of voided purchases', async () => {
    const purchaseToken = addPurchase();
    await postReceipt(purchaseToken);
    voidPurchase(addPurchase());
    voidPurchase(purchaseToken);

    await pollPlayRefunds(dependencies);

    expect((await client.get('/entitlements')).data).toMatchObject({
      entitlements: [{ active: false }],
    });
  });

  it('stores a refund that precedes its receipt, even if Play still reports the purchase as paid', async () => {
    const purchaseToken = addPurchase();
    voidPurchase(purchaseToken);

    await pollPlayRefunds(dependencies);

    expect((await postReceipt(purchaseToken)).data).toMatchObject({
      entitlements: [{ active: false }],
    });
  });

  it('leaves one active entitlement if the user has another purchase of the product', async () => {
    const refundedToken = addPurchase();
    await postReceipt(refundedToken);
    await postReceipt(addPurchase());
    voidPurchase(refundedToken);

    await pollPlayRefunds(dependencies);

    expect((await client.get('/entitlements')).data).toMatchObject({
      entitlements: [{ active: true }],
    });
  });

  it('changes nothing if no purchase is voided', async () => {
    await postReceipt(addPurchase());

    await pollPlayRefunds(dependencies);

    expect(await fetchActiveProductIds(client)).toEqual(['ai_plus']);
  });

  it('rejects during an outage', async () => {
    injectFault(/voidedpurchases/, (response) => response.status(500).json({}));

    await expect(pollPlayRefunds(dependencies)).rejects.toThrow('status 500');
  });
});

it('grants a purchase to the user in obfuscatedExternalAccountId if allowTransfer is false', async () => {
  const purchaser = await signInTestUser(await server.startInstance(dependencies));
  const receipt = addPurchase({
    ...VALID_PURCHASE,
    obfuscatedExternalAccountId: purchaser.user.id,
  });
  const request = { platform: 'android', productId: 'ai_plus', receipt, allowTransfer: false };

  await client.post('/entitlements', request);

  expect(await fetchActiveProductIds(purchaser.client)).toEqual(['ai_plus']);
});
