import { screen } from '@testing-library/react-native';

import { loadAccount } from '@/e2e/support/account-data';
import { askQuestion, createAiDevice } from '@/e2e/support/ai-interactions';
import { signInAndSync } from '@/e2e/support/device-sync';
import { advanceTime, pressControl, setOnline } from '@/e2e/support/interactions';
import { setUpRealServer } from '@/e2e/support/real-server';
import { renderApp } from '@/e2e/support/render-app';
import { interceptRoute, respondWith, respondWithError } from '@/e2e/support/server-faults';
import type { TestDevice } from '@/e2e/support/test-device';
import { PURCHASE_RETRY_INTERVAL_MS } from '@/hooks/upgrades/use-entitlement-updates';
import { bundledCatalog } from '@/shared/catalog/bundled-catalog';
import { formatNumber } from '@/shared/text/format-count';
import { loadAppRuntime } from '@/stores/app-runtime';
import { purchaseProduct } from '@/stores/upgrades/purchases';

const server = setUpRealServer();
const TOTAL_WITH_BONUS = `Total: ${formatNumber(bundledCatalog.listWords('GRE').length)}`;
let device: TestDevice;

beforeEach(async () => {
  device = await createAiDevice({ server });
});

describe('a purchase', () => {
  beforeEach(() => renderApp(device, '/upgrades'));

  it('is shown as owned and finished once the server has stored it', async () => {
    await pressControl(/^Get AI Plus for .*9.99/);

    expect(screen.getByLabelText('AI Plus: owned')).toBeOnTheScreen();
    expect(await device.billing.listUnfinishedPurchases()).toEqual([]);
  });

  it.each([
    ['cancelled', async () => ({ status: 'cancelled' }) as const, /weren't charged/],
    ['pending', async () => ({ status: 'pending' }) as const, /payment is pending/],
    ['failed', () => Promise.reject(new Error('BILLING_UNAVAILABLE')), /couldn't complete/],
  ])(
    'that is %s has its own message and grants nothing',
    async (_status, purchase, expectedMessage) => {
      device.billing.purchase = purchase;

      await pressControl(/^Get AI Plus/);

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
      expect(screen.queryByText('Owned')).toBeNull();
    },
  );

  it('is granted when the store approves it later', async () => {
    device.billing.approvePurchase('ai_plus');
    await advanceTime(0);

    expect(screen.getByLabelText('AI Plus: owned')).toBeOnTheScreen();
  });

  it('that the server cannot confirm says so, and is sent again a minute later', async () => {
    const restoreRoute = interceptRoute(
      device,
      '/entitlements',
      respondWithError('service_unavailable'),
    );
    await pressControl(/^Get AI Plus/);
    expect(screen.getByText(/couldn't confirm your purchase yet/)).toBeOnTheScreen();
    restoreRoute();

    await advanceTime(PURCHASE_RETRY_INTERVAL_MS);

    expect(screen.getByLabelText('AI Plus: owned')).toBeOnTheScreen();
  });

  it('stays unfinished if the server fails, and is sent again at the next launch', async () => {
    const restoreRoute = interceptRoute(
      device,
      '/entitlements',
      respondWithError('service_unavailable'),
    );
    await pressControl(/^Get AI Plus/);
    expect(await device.billing.listUnfinishedPurchases()).toHaveLength(1);
    restoreRoute();

    await renderApp(device, '/upgrades');

    expect(screen.getByLabelText('AI Plus: owned')).toBeOnTheScreen();
  });
});

it('receives a purchase of another device on Sync now', async () => {
  await renderApp(device, '/settings');
  await purchaseProduct(await loadAccount(await createAiDevice({ server })), 'ai_plus');

  await pressControl('Sync now');

  await pressControl('Upgrades');
  expect(screen.getByLabelText('AI Plus: owned')).toBeOnTheScreen();
});

it.each([
  ['Restore purchases', 'Restored 1 purchase.'],
  [/^Get AI Plus/, /already own this/],
])("grants a deleted account's purchase to a new account on %s", async (label, expectedMessage) => {
  await purchaseProduct(await loadAccount(device), 'ai_plus');
  const { session } = await loadAppRuntime(device);
  await session.deleteAccount();
  await signInAndSync(device);
  await renderApp(device, '/upgrades');

  await pressControl(label);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('AI Plus: owned')).toBeOnTheScreen();
});

describe("another account's purchase", () => {
  // Each provider signs in to a different test account. The purchaser's is Google's.
  beforeEach(async () => {
    await purchaseProduct(await loadAccount(device), 'ai_plus');
    const { session } = await loadAppRuntime(device);
    await session.signOut();
    await session.signIn('apple');
    await renderApp(device, '/upgrades');
  });

  it.each([/^Get AI Plus/, 'Restore purchases'])(
    'moves after %s and a confirmation',
    async (label) => {
      await pressControl(label);
      await pressControl('Move to this account');

      expect(screen.getByLabelText('AI Plus: owned')).toBeOnTheScreen();
    },
  );

  it('stays with its owner if the learner declines', async () => {
    await pressControl(/^Get AI Plus/);
    await pressControl('Leave it there');

    await renderApp(await createAiDevice({ server }), '/upgrades');

    expect(screen.getByLabelText('AI Plus: owned')).toBeOnTheScreen();
  });
});

describe('ad_free', () => {
  it('unlocks a chosen word without loading an ad', async () => {
    const loadAd = jest.spyOn(device.ads, 'load');
    await renderApp(device, '/upgrades');
    await pressControl(/^Get Ad-free/);
    await renderApp(device, '/word/petrichor');

    await pressControl('Unlock');

    expect(screen.getByLabelText('Pronounce petrichor')).toBeOnTheScreen();
    expect(loadAd).not.toHaveBeenCalled();
  });
});

describe('all_bonus', () => {
  beforeEach(async () => {
    await renderApp(device, '/upgrades');
    await pressControl(/^Get All bonus words/);
  });

  it('unlocks every bonus word, also after two launches offline', async () => {
    await setOnline(device, false);

    await renderApp(device);
    await renderApp(device);

    expect(screen.getByLabelText(TOTAL_WITH_BONUS)).toBeOnTheScreen();
  });

  it('ends the offer of ad_free', () => {
    expect(screen.queryByLabelText(/^Get Ad-free/)).toBeNull();
  });

  it('locks the words again after a refund', async () => {
    const refunded = {
      productId: 'all_bonus',
      kind: 'all_bonus',
      active: false,
      purchasedAt: '2027-01-01T00:00:00Z',
    };
    interceptRoute(device, '/entitlements', respondWith(200, { entitlements: [refunded] }));

    await renderApp(device, '/word/petrichor');

    expect(screen.getByLabelText('Watch ad to unlock')).toBeOnTheScreen();
  });
});

describe('ai_plus', () => {
  beforeEach(async () => {
    await purchaseProduct(await loadAccount(device), 'ai_plus');
    await renderApp(device, '/ask');
  });

  it('raises the limit to 200', async () => {
    expect(await screen.findByText('200 of 200 left today')).toBeOnTheScreen();
  });

  it('is not offered again at the limit, which says when it resets', async () => {
    interceptRoute(device, '/ai/ask', respondWithError('ai_limit_reached'));

    await askQuestion('Hello');

    expect(screen.getByText(/^You get 200 more at/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Get AI Plus/)).toBeNull();
  });
});
