import { postReceipt } from '@/services/api/entitlement-api';
import type { PurchaseResult, StorePurchase } from '@/services/billing/billing';
import type { ProductId } from '@/shared/upgrades/entitlement';
import type { AccountContext } from '@/stores/account/account-context';
import { QUERY_KEYS } from '@/stores/persistence/query-cache';

/** `unconfirmed`: the store has charged, and the server has not yet granted the product. */
export type PurchaseStatus = PurchaseResult['status'] | 'failed' | 'unconfirmed';

type PurchaseOutcome =
  { status: PurchaseStatus } | { status: 'other_account'; purchase: StorePurchase };

/** Until `purchase` is finished, the store keeps reporting it, so a crash at any step loses nothing. */
async function submitPurchase(
  { client, learner, services }: AccountContext,
  purchase: StorePurchase,
  allowTransfer: boolean,
): Promise<{ belongsToOtherAccount: boolean }> {
  const { queryClient } = learner.queryCache;
  const response = await postReceipt(client, { ...purchase, allowTransfer });
  // A fetch that began earlier would overwrite the new entitlements.
  await queryClient.cancelQueries({ queryKey: QUERY_KEYS.entitlements });
  queryClient.setQueryData(QUERY_KEYS.entitlements, { entitlements: response.entitlements });
  void queryClient.invalidateQueries({ queryKey: QUERY_KEYS.usage });
  await services.billing.finishPurchase(purchase);
  return response;
}

/**
 * Resolves to the purchases that belong to another account.
 * Tries every purchase, and then rejects with the first error if there was one.
 */
async function submitPurchases(
  context: AccountContext,
  purchases: StorePurchase[],
  { allowTransfer = false } = {},
): Promise<StorePurchase[]> {
  const otherAccountPurchases: StorePurchase[] = [];
  const errors: unknown[] = [];
  for (const purchase of purchases) {
    try {
      const { belongsToOtherAccount } = await submitPurchase(context, purchase, allowTransfer);
      if (belongsToOtherAccount) otherAccountPurchases.push(purchase);
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) throw errors[0];
  return otherAccountPurchases;
}

export async function purchaseProduct(
  context: AccountContext,
  productId: ProductId,
): Promise<PurchaseOutcome> {
  const { billing, logger } = context.services;
  const { ownerId, ownership } = context.learner;
  const result = await billing
    .purchase(productId, ownerId)
    .catch((error: unknown) => logger.logError(`The purchase of ${productId} failed`, error));
  if (!result) return { status: 'failed' };
  if (!('purchase' in result)) return result;

  const { status, purchase } = result;
  try {
    const otherAccountPurchases = await submitPurchases(context, [purchase]);
    if (otherAccountPurchases.length > 0) return { status: 'other_account', purchase };
  } catch (error) {
    // `submitUnfinishedPurchases` sends the purchase again.
    logger.logError(`The receipt of ${productId} was not confirmed`, error);
  }
  return { status: ownership.getState()[productId] ? status : 'unconfirmed' };
}

/** `restoredCount` is the number of the store account's purchases that are now active. */
export async function restorePurchases(
  context: AccountContext,
): Promise<{ restoredCount: number; otherAccountPurchases: StorePurchase[] }> {
  const purchases = await context.services.billing.restore();
  const otherAccountPurchases = await submitPurchases(context, purchases);
  const ownership = context.learner.ownership.getState();
  return {
    restoredCount: purchases.filter(({ productId }) => ownership[productId]).length,
    // Moving a product that this account also owns would gain nothing.
    otherAccountPurchases: otherAccountPurchases.filter(({ productId }) => !ownership[productId]),
  };
}

/** Takes `purchases` from the accounts that own them. Call it only after the learner has confirmed. */
export async function transferPurchases(
  context: AccountContext,
  purchases: StorePurchase[],
): Promise<void> {
  await submitPurchases(context, purchases, { allowTransfer: true });
}

export async function submitUnfinishedPurchases(context: AccountContext): Promise<void> {
  await submitPurchases(context, await context.services.billing.listUnfinishedPurchases());
}
