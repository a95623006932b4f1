import { randomUUID } from 'node:crypto';

import type { JWSTransactionDecodedPayload as Transaction } from '@apple/app-store-server-library';
import type { AxiosResponse } from 'axios';
import type { Response } from 'express';
import { UnsecuredJWT } from 'jose';

import { startAppStoreStub, type AppStoreStub } from '@/e2e/support/app-store-stub';
import { fetchActiveProductIds } from '@/e2e/support/entitlement-requests';
import { expectErrorResponse, signInTestUser, type TestClient } from '@/e2e/support/test-client';
import { setUpTestServer } from '@/e2e/support/test-server';

import { createStoreClients } from './store-clients';

const PURCHASED_AT = '2026-03-01T00:00:00.000Z';
const REFUND_TIME = Date.parse('2026-03-02');
const TIME_AFTER_REFUND = Date.parse('2026-03-03');

const server = setUpTestServer();
let stub: AppStoreStub;
let anonymousClient: TestClient;
let client: TestClient;
let transaction: Transaction;

async function startServers(leafValidUntil?: string): Promise<void> {
  stub = await startAppStoreStub(leafValidUntil);
  anonymousClient = await server.startInstance(
    createStoreClients({ appStore: stub.config }, { fetch: jest.fn(), timeoutMs: 0 }),
  );
  ({ client } = await signInTestUser(anonymousClient));
}

beforeEach(async () => {
  await startServers();
  transaction = {
    originalTransactionId: randomUUID(),
    bundleId: stub.config.BUNDLE_ID,
    environment: 'Production',
    productId: 'ai_plus',
    type: 'Non-Consumable',
    purchaseDate: Date.parse(PURCHASED_AT),
    signedDate: Date.parse(PURCHASED_AT),
  };
});

afterEach(() => stub.close());

function postReceipt(receipt: string): Promise<AxiosResponse> {
  return client.post('/entitlements', { platform: 'ios', productId: 'ai_plus', receipt });
}

async function postTransaction(overrides?: Transaction): Promise<AxiosResponse> {
  return postReceipt(await stub.signPayload({ ...transaction, ...overrides }));
}

async function signNotification(notificationType: string, signer: AppStoreStub): Promise<string> {
  const { bundleId, environment } = transaction;
  const revocationDate = ['REFUND', 'REVOKE'].includes(notificationType) ? REFUND_TIME : undefined;
  return signer.signPayload({
    notificationType,
    signedDate: revocationDate ?? TIME_AFTER_REFUND,
    data: {
      bundleId,
      environment,
      appAppleId: environment === 'Production' ? stub.config.APP_ID : undefined,
      signedTransactionInfo: await stub.signPayload({ ...transaction, revocationDate }),
    },
  });
}

async function postNotification(notificationType: string, signer = stub): Promise<AxiosResponse> {
  const signedPayload = await signNotification(notificationType, signer);
  return anonymousClient.post('/app-store/notifications', { signedPayload });
}

describe('an App Store receipt', () => {
  it.each(['Production', 'Sandbox'])('grants its product in %s', async (environment) => {
    expect((await postTransaction({ environment })).data).toEqual({
      entitlements: [
        { productId: 'ai_plus', kind: 'ai_plus', active: true, purchasedAt: PURCHASED_AT },
      ],
    });
  });

  it('is inactive if it has a revocationDate', async () => {
    expect(await postTransaction({ revocationDate: REFUND_TIME })).toMatchObject({
      status: 200,
      data: { entitlements: [{ active: false }] },
    });
  });

  it.each<[string, Transaction]>([
    ['another app', { bundleId: 'app.other' }],
    ['another product', { productId: 'ad_free' }],
    ['a consumable', { type: 'Consumable' }],
    ['the Xcode environment', { environment: 'Xcode' }],
    // StoreKit issues no transaction while a purchase is pending. This is the nearest signed input.
    ['a pending purchase', { originalTransactionId: undefined, purchaseDate: undefined }],
  ])('is rejected if it is for %s', async (_description, overrides) => {
    expectErrorResponse(await postTransaction(overrides), 400, 'receipt');
    expect(await fetchActiveProductIds(client)).toEqual([]);
  });

  it('is rejected if an untrusted certificate chain signed it', async () => {
    const untrustedStub = await startAppStoreStub();

    const response = await postReceipt(await untrustedStub.signPayload(transaction));
    await untrustedStub.close();

    expectErrorResponse(response, 400, 'receipt');
  });

  it('is rejected if its payload was replaced after signing', async () => {
    const receipt = await stub.signPayload({ ...transaction, productId: 'ad_free' });
    const [header, , signature] = receipt.split('.');
    const payload = Buffer.from(JSON.stringify(transaction)).toString('base64url');

    expectErrorResponse(await postReceipt(`${header}.${payload}.${signature}`), 400, 'receipt');
  });

  it('is rejected if it has no signature', async () => {
    const receipt = new UnsecuredJWT({ ...transaction, environment: 'Xcode' }).encode();

    expectErrorResponse(await postReceipt(receipt), 400, 'receipt');
  });

  it('is rejected if its certificate has expired since signedDate', async () => {
    await stub.close();
    await startServers('20220101000000Z');

    const response = await postTransaction({ signedDate: Date.parse('2021-01-01') });

    expectErrorResponse(response, 400, 'receipt: The signing certificate has expired');
  });

  it('grants nothing if its certificate is revoked', async () => {
    stub.leafStatus = 'revoked';

    await postTransaction();

    expect(await fetchActiveProductIds(client)).toEqual([]);
  });

  it.each<[string, (response: Response) => unknown]>([
    ['returns 429', (response) => response.sendStatus(429)],
    ['returns a malformed body', (response) => response.send('Maintenance')],
    ['closes the connection', (response) => response.destroy()],
  ])('gives 502 if the OCSP responder %s', async (_description, handleRequest) => {
    stub.handleOcspRequest = handleRequest;

    expectErrorResponse(await postTransaction(), 502);
  });
});

describe('an App Store notification', () => {
  it.each([
    ['REFUND', 'Production'],
    ['REVOKE', 'Production'],
    ['REFUND', 'Sandbox'],
  ])('of type %s in %s deactivates the purchase', async (notificationType, environment) => {
    transaction.environment = environment;
    await postTransaction();

    expect((await postNotification(notificationType)).status).toBe(200);

    expect((await client.get('/entitlements')).data).toMatchObject({
      entitlements: [{ active: false }],
    });
  });

  it.each(['TEST', 'REFUND_DECLINED'])('of type %s is accepted and ignored', async (type) => {
    await postTransaction();

    expect((await postNotification(type)).status).toBe(200);
    expect(await fetchActiveProductIds(client)).toEqual(['ai_plus']);
  });

  it('in Sandbox does not affect a Production purchase with the same ID', async () => {
    await postTransaction();
    transaction.environment = 'Sandbox';

    await postNotification('REFUND');

    expect(await fetchActiveProductIds(client)).toEqual(['ai_plus']);
  });

  it('is rejected if an untrusted certificate chain signed it', async () => {
    const untrustedStub = await startAppStoreStub();

    const response = await postNotification('REFUND', untrustedStub);
    await untrustedStub.close();

    expectErrorResponse(response, 400, 'signedPayload');
  });

  it('is rejected if it is for another app', async () => {
    transaction.bundleId = 'app.other';

    expectErrorResponse(await postNotification('REFUND'), 400, 'signedPayload');
  });
});

describe('an App Store refund', () => {
  it('remains in effect when the earlier receipt is posted again', async () => {
    await postTransaction();
    await postTransaction({ revocationDate: REFUND_TIME });

    expect((await postTransaction()).data).toMatchObject({ entitlements: [{ active: false }] });
  });

  it('applies if it arrives before the receipt', async () => {
    await postNotification('REFUND');

    expect((await postTransaction()).data).toMatchObject({ entitlements: [{ active: false }] });
  });

  it('of ai_plus lowers dailyLimit to 20', async () => {
    await postTransaction();

    await postNotification('REFUND');

    expect((await client.get('/usage')).data).toMatchObject({ dailyLimit: 20 });
  });

  it.each([
    ['REFUND', 'REFUND_REVERSED'],
    ['REFUND_REVERSED', 'REFUND'],
  ])('is reversed when %s arrives before %s', async (firstType, secondType) => {
    await postTransaction();

    await postNotification(firstType);
    await postNotification(secondType);

    expect(await fetchActiveProductIds(client)).toEqual(['ai_plus']);
  });

  it('does not affect a later purchase with the same originalTransactionId', async () => {
    await postTransaction({ purchaseDate: TIME_AFTER_REFUND });

    await postTransaction({ revocationDate: REFUND_TIME });

    expect(await fetchActiveProductIds(client)).toEqual(['ai_plus']);
  });
});

describe('with allowTransfer false, the user in appAccountToken', () => {
  async function postWithoutTransfer(overrides: Transaction): Promise<void> {
    const receipt = await stub.signPayload({ ...transaction, ...overrides });
    const request = { platform: 'ios', productId: 'ai_plus', receipt, allowTransfer: false };
    await client.post('/entitlements', request);
  }

  it('receives a purchase that another user posts', async () => {
    const purchaser = await signInTestUser(anonymousClient);

    await postWithoutTransfer({ appAccountToken: purchaser.user.id });

    expect(await fetchActiveProductIds(purchaser.client)).toEqual(['ai_plus']);
  });

  it("receives a new purchase that has the ID of another user's refunded one", async () => {
    const purchaser = await signInTestUser(anonymousClient);
    await postTransaction({ revocationDate: REFUND_TIME });

    await postWithoutTransfer({
      appAccountToken: purchaser.user.id,
      purchaseDate: TIME_AFTER_REFUND,
    });

    expect(await fetchActiveProductIds(purchaser.client)).toEqual(['ai_plus']);
  });
});
