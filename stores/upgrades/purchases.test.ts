import { loadAccount, requireAccount } from '@/e2e/support/account-data';
import { setUpRealServer } from '@/e2e/support/real-server';
import { interceptRoute, respondWithError } from '@/e2e/support/server-faults';
import { runAfterLaunch } from '@/e2e/support/study-data';
import { createSignedInDevice, type TestDevice } from '@/e2e/support/test-device';
import { getTestWord } from '@/e2e/support/test-words';
import { fetchEntitlements } from '@/services/api/entitlement-api';
import { type AppRuntime, loadAppRuntime } from '@/stores/app-runtime';

import { purchaseProduct, submitUnfinishedPurchases } from './purchases';

const server = setUpRealServer();
let device: TestDevice;
let runtime: AppRuntime;

beforeEach(async () => {
  device = await createSignedInDevice({ server });
  runtime = await loadAppRuntime(device);
});

it('does not apply all_bonus to the guest after sign-out', async () => {
  const word = getTestWord('petrichor');
  expect(await purchaseProduct(requireAccount(runtime), 'all_bonus')).toEqual({
    status: 'purchased',
  });

  await runtime.session.signOut();

  expect(await runAfterLaunch(device, ({ progress }) => progress.getState().isLocked(word))).toBe(
    true,
  );
});

describe('an unconfirmed purchase that another account submits', () => {
  // Each provider signs in to a different test account. The purchaser's is Google's.
  beforeEach(async () => {
    const restoreRoute = interceptRoute(
      device,
      '/entitlements',
      respondWithError('upstream_failed'),
    );
    await purchaseProduct(requireAccount(runtime), 'ai_plus');
    restoreRoute();
    await runtime.session.signOut();
    await runtime.session.signIn('apple');
    await submitUnfinishedPurchases(requireAccount(runtime));
  });

  it('is finished', async () => {
    expect(await device.billing.listUnfinishedPurchases()).toEqual([]);
  });

  it('is granted to its purchaser', async () => {
    const { client } = await loadAccount(await createSignedInDevice({ server }));

    expect(await fetchEntitlements(client)).toMatchObject({
      entitlements: [{ kind: 'ai_plus', active: true }],
    });
  });
});
