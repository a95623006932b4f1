import { Platform } from 'react-native';

import {
  requireStoreBillingModule,
  type NativePurchase,
  type PurchaseResponse,
  type StoreBillingModule,
} from '@/modules/store-billing';
import type { StorePlatform } from '@/shared/upgrades/entitlement';

import type { Billing, StorePurchase } from './billing';
import { createNativeBilling } from './native-billing';

jest.mock('@/modules/store-billing');

const USER_ID = '0b9f6c1e-3d52-4a7b-9c44-5e8a1f2d7b60';
const PAID: NativePurchase = {
  productId: 'ad_free',
  transactionId: 'transaction-1',
  receipt: 'receipt-1',
  state: 'purchased',
  isFinished: false,
};
const PAID_RESPONSE: PurchaseResponse = { status: 'ok', purchases: [PAID] };
const OTHER_PRODUCT_UPDATE: PurchaseResponse = {
  status: 'ok',
  purchases: [{ ...PAID, productId: 'ai_plus' }],
};
const PLAY_SHEET_OPENED: PurchaseResponse = { status: 'ok', purchases: [] };

let nativeModule: jest.MockedObjectDeep<StoreBillingModule>;
let syncPurchases: jest.Mock<Promise<'ok' | 'cancelled'>, []>;
let nativeListeners: Set<(update: PurchaseResponse) => void>;
let billing: Billing;

function setUpBilling(platform: StorePlatform): void {
  jest.replaceProperty(Platform, 'OS', platform);
  nativeListeners = new Set();
  syncPurchases = jest.fn(async () => 'ok');
  nativeModule = jest.mocked<StoreBillingModule>({
    getProducts: jest.fn(),
    getPurchases: jest.fn(async () => []),
    launchPurchase: jest.fn(),
    finishPurchase: jest.fn(),
    syncPurchases: platform === 'ios' ? syncPurchases : undefined,
    addListener(_eventName, listener) {
      nativeListeners.add(listener);
      return { remove: () => nativeListeners.delete(listener) };
    },
  });
  jest.mocked(requireStoreBillingModule).mockReturnValue(nativeModule);
  billing = createNativeBilling();
}

function emitUpdate(update: PurchaseResponse): void {
  nativeListeners.forEach((listener) => listener(update));
}

/** Makes the payment sheet emit `earlierUpdates`, then report `outcome` as its platform does. */
function mockPaymentSheet(
  outcome: PurchaseResponse,
  earlierUpdates: PurchaseResponse[] = [],
): void {
  nativeModule.launchPurchase.mockImplementation(async () => {
    earlierUpdates.forEach(emitUpdate);
    if (Platform.OS === 'ios') return outcome;
    setTimeout(() => emitUpdate(outcome));
    return PLAY_SHEET_OPENED;
  });
}

function addMockListener(): jest.Mock {
  const listener = jest.fn();
  billing.addPurchaseListener(listener);
  return listener;
}

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
  const expectedPurchase: StorePurchase = {
    platform,
    productId: 'ad_free',
    transactionId: 'transaction-1',
    receipt: 'receipt-1',
  };

  beforeEach(() => setUpBilling(platform));

  describe('getProducts', () => {
    it('returns the localized prices in the order of PRODUCT_IDS', async () => {
      nativeModule.getProducts.mockImplementation(async (productIds) =>
        productIds.map((productId) => ({ productId, localizedPrice: '2,99 €' })).reverse(),
      );

      expect(await billing.getProducts()).toEqual([
        { productId: 'ad_free', localizedPrice: '2,99 €' },
        { productId: 'all_bonus', localizedPrice: '2,99 €' },
        { productId: 'ai_plus', localizedPrice: '2,99 €' },
      ]);
    });

    it.each([
      ['an unknown ID', { productId: 'unknown', localizedPrice: '$1.99' }],
      ['no price', { productId: 'ad_free', localizedPrice: null }],
    ])('omits a product with %s', async (_description, product) => {
      nativeModule.getProducts.mockResolvedValue([product]);

      expect(await billing.getProducts()).toEqual([]);
    });
  });

  describe('purchase', () => {
    it('returns the paid purchase', async () => {
      mockPaymentSheet(PAID_RESPONSE);

      const result = await billing.purchase('ad_free', USER_ID);

      expect(nativeModule.launchPurchase).toHaveBeenCalledWith('ad_free', USER_ID);
      expect(result).toEqual({ status: 'purchased', purchase: expectedPurchase });
    });

    it('finishes neither the new purchase nor an earlier paid one', async () => {
      nativeModule.getPurchases.mockResolvedValue([{ ...PAID, productId: 'ai_plus' }]);
      mockPaymentSheet(PAID_RESPONSE);

      expect(await billing.purchase('ad_free', USER_ID)).toMatchObject({ status: 'purchased' });
      expect(nativeModule.finishPurchase).not.toHaveBeenCalled();
    });

    it('returns cancelled if the user closes the sheet', async () => {
      mockPaymentSheet({ status: 'cancelled' });

      expect(await billing.purchase('ad_free', USER_ID)).toEqual({ status: 'cancelled' });
    });

    it('returns already_owned without opening the sheet', async () => {
      nativeModule.getPurchases.mockResolvedValue([{ ...PAID, isFinished: true }]);

      const result = await billing.purchase('ad_free', USER_ID);

      expect(result).toEqual({ status: 'already_owned', purchase: expectedPurchase });
      expect(nativeModule.launchPurchase).not.toHaveBeenCalled();
    });

    it("rejects with the store's message if the payment fails", async () => {
      mockPaymentSheet({ status: 'failed', message: 'Declined' });

      await expect(billing.purchase('ad_free', USER_ID)).rejects.toThrow(
        'ad_free failed: Declined',
      );
    });

    it.each<[string, NativePurchase[]]>([
      ['no purchase', []],
      ['a revoked purchase', [{ ...PAID, state: 'revoked' }]],
    ])('rejects if the store reports success with %s', async (_description, purchases) => {
      mockPaymentSheet({ status: 'ok', purchases });

      await expect(billing.purchase('ad_free', USER_ID)).rejects.toThrow(
        'no valid purchase of ad_free',
      );
    });

    it('rejects a second purchase while the first is in progress', async () => {
      mockPaymentSheet(PAID_RESPONSE);
      const firstResult = billing.purchase('ad_free', USER_ID);

      await expect(billing.purchase('ai_plus', USER_ID)).rejects.toThrow('during another purchase');
      expect(await firstResult).toMatchObject({ status: 'purchased' });
    });

    it('allows another attempt after the native call rejects', async () => {
      mockPaymentSheet(PAID_RESPONSE);
      nativeModule.launchPurchase.mockRejectedValueOnce(new Error('Network error'));
      await expect(billing.purchase('ad_free', USER_ID)).rejects.toThrow('Network error');

      expect(await billing.purchase('ad_free', USER_ID)).toMatchObject({ status: 'purchased' });
    });
  });

  describe.each(['restore', 'listUnfinishedPurchases'] as const)('%s', (methodName) => {
    it('returns a paid, unfinished purchase', async () => {
      nativeModule.getPurchases.mockResolvedValue([PAID]);

      expect(await billing[methodName]()).toEqual([expectedPurchase]);
    });

    it.each<Partial<NativePurchase>>([
      { state: 'pending' },
      { state: 'revoked' },
      { state: 'unspecified' },
      { productId: 'unknown' },
    ])('omits a purchase with %j', async (overrides) => {
      nativeModule.getPurchases.mockResolvedValue([{ ...PAID, ...overrides }]);

      expect(await billing[methodName]()).toEqual([]);
    });

    it('rejects if the query fails', async () => {
      nativeModule.getPurchases.mockRejectedValue(new Error('Service unavailable'));

      await expect(billing[methodName]()).rejects.toThrow('Service unavailable');
    });
  });

  describe('a finished purchase', () => {
    beforeEach(() => {
      nativeModule.getPurchases.mockResolvedValue([{ ...PAID, isFinished: true }]);
    });

    it('is restored', async () => {
      expect(await billing.restore()).toEqual([expectedPurchase]);
    });

    it('is not listed as unfinished', async () => {
      expect(await billing.listUnfinishedPurchases()).toEqual([]);
    });

    it('can be finished again, even if the store rejects that', async () => {
      nativeModule.finishPurchase.mockRejectedValue(new Error('Already acknowledged'));

      await expect(billing.finishPurchase(expectedPurchase)).resolves.toBeUndefined();
    });
  });

  describe('finishPurchase', () => {
    it('passes transactionId to the store', async () => {
      await billing.finishPurchase(expectedPurchase);

      expect(nativeModule.finishPurchase).toHaveBeenCalledWith('transaction-1');
    });

    it('rejects if the store fails and the purchase stays unfinished', async () => {
      nativeModule.getPurchases.mockResolvedValue([PAID]);
      nativeModule.finishPurchase.mockRejectedValue(new Error('Network error'));

      await expect(billing.finishPurchase(expectedPurchase)).rejects.toThrow('Network error');
    });
  });

  describe('a purchase listener', () => {
    it('is called for an update after the sheet has closed', async () => {
      const listener = addMockListener();
      mockPaymentSheet({ status: 'cancelled' });
      await billing.purchase('ad_free', USER_ID);

      emitUpdate(PAID_RESPONSE);

      expect(listener).toHaveBeenCalledTimes(1);
    });

    it('is called for an update of another product while the sheet is open', async () => {
      const listener = addMockListener();
      mockPaymentSheet({ status: 'cancelled' }, [OTHER_PRODUCT_UPDATE]);

      expect(await billing.purchase('ad_free', USER_ID)).toEqual({ status: 'cancelled' });
      expect(listener).toHaveBeenCalledTimes(1);
    });

    it('is not called for the outcome of the sheet', async () => {
      const listener = addMockListener();
      mockPaymentSheet(PAID_RESPONSE);

      await billing.purchase('ad_free', USER_ID);

      expect(listener).not.toHaveBeenCalled();
    });

    it('is not called after its removal', () => {
      const listener = jest.fn();
      const removeListener = billing.addPurchaseListener(listener);

      removeListener();
      emitUpdate(PAID_RESPONSE);

      expect(listener).not.toHaveBeenCalled();
    });
  });
});

describe('with StoreKit', () => {
  beforeEach(() => setUpBilling('ios'));

  it('returns pending for a purchase that awaits approval', async () => {
    mockPaymentSheet({ status: 'pending' });

    expect(await billing.purchase('ad_free', USER_ID)).toEqual({ status: 'pending' });
  });

  it("calls the listener for an approval that arrives while the same product's sheet is open", async () => {
    const listener = addMockListener();
    mockPaymentSheet({ status: 'cancelled' }, [PAID_RESPONSE]);

    await billing.purchase('ad_free', USER_ID);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('finishes a revoked transaction when its product is purchased again', async () => {
    nativeModule.getPurchases.mockResolvedValue([
      { ...PAID, transactionId: 'revoked-1', state: 'revoked' },
    ]);
    mockPaymentSheet(PAID_RESPONSE);

    expect(await billing.purchase('ad_free', USER_ID)).toMatchObject({ status: 'purchased' });
    expect(nativeModule.finishPurchase.mock.calls).toEqual([['revoked-1']]);
  });

  it('restores a purchase that syncPurchases downloads', async () => {
    syncPurchases.mockImplementation(async () => {
      await new Promise((resolve) => setTimeout(resolve));
      nativeModule.getPurchases.mockResolvedValue([PAID]);
      return 'ok';
    });

    expect(await billing.restore()).toMatchObject([{ receipt: 'receipt-1' }]);
  });

  it("restores the device's purchases if the password prompt is cancelled", async () => {
    syncPurchases.mockResolvedValue('cancelled');
    nativeModule.getPurchases.mockResolvedValue([PAID]);

    expect(await billing.restore()).toMatchObject([{ receipt: 'receipt-1' }]);
  });

  it('rejects restore if syncPurchases fails', async () => {
    syncPurchases.mockRejectedValue(new Error('Network error'));

    await expect(billing.restore()).rejects.toThrow('Network error');
  });
});

describe('with Play Billing', () => {
  const pendingPurchase: NativePurchase = { ...PAID, state: 'pending' };

  beforeEach(() => setUpBilling('android'));

  it('returns pending for a purchase that awaits payment', async () => {
    mockPaymentSheet({ status: 'ok', purchases: [pendingPurchase] });

    expect(await billing.purchase('ad_free', USER_ID)).toEqual({ status: 'pending' });
  });

  it('returns pending without opening the sheet if an earlier purchase awaits payment', async () => {
    nativeModule.getPurchases.mockResolvedValue([pendingPurchase]);

    expect(await billing.purchase('ad_free', USER_ID)).toEqual({ status: 'pending' });
    expect(nativeModule.launchPurchase).not.toHaveBeenCalled();
  });

  describe('if the cache lacks an owned purchase', () => {
    const expectedResult = { status: 'already_owned', purchase: { receipt: 'receipt-1' } };

    beforeEach(() => {
      nativeModule.getPurchases.mockResolvedValueOnce([]).mockResolvedValue([PAID]);
    });

    it('returns it when the launch reports already_owned', async () => {
      nativeModule.launchPurchase.mockResolvedValue({ status: 'already_owned' });

      expect(await billing.purchase('ad_free', USER_ID)).toMatchObject(expectedResult);
    });

    it('returns it when the sheet reports already_owned', async () => {
      mockPaymentSheet({ status: 'already_owned' });

      expect(await billing.purchase('ad_free', USER_ID)).toMatchObject(expectedResult);
    });

    it('rejects when the second query also omits the purchase', async () => {
      nativeModule.getPurchases.mockResolvedValue([]);
      mockPaymentSheet({ status: 'already_owned' });

      await expect(billing.purchase('ad_free', USER_ID)).rejects.toThrow(
        'no valid purchase of ad_free',
      );
    });
  });

  it('rejects without waiting for an event if the sheet does not open', async () => {
    nativeModule.launchPurchase.mockResolvedValue({ status: 'failed', message: 'Unavailable' });

    await expect(billing.purchase('ad_free', USER_ID)).rejects.toThrow('Unavailable');
  });

  it('accepts an outcome that arrives before launchPurchase resolves', async () => {
    nativeModule.launchPurchase.mockImplementation(async () => {
      emitUpdate(PAID_RESPONSE);
      return PLAY_SHEET_OPENED;
    });

    expect(await billing.purchase('ad_free', USER_ID)).toMatchObject({ status: 'purchased' });
  });

  it('removes its native listener after a purchase', async () => {
    mockPaymentSheet(PAID_RESPONSE);

    await billing.purchase('ad_free', USER_ID);

    expect(nativeListeners.size).toBe(0);
  });

  it('does not call the listener for a failure event', () => {
    const listener = addMockListener();

    emitUpdate({ status: 'failed', message: 'Unavailable' });

    expect(listener).not.toHaveBeenCalled();
  });
});
