import { postReceipt } from '@/services/api/entitlement-api';
import type { PurchaseResult, StorePurchase } from '@/services/billing/billing';
import type { ProductId } from '@/shared/entitlements/entitlement';
import { QUERY_KEYS } from '@/stores/persistence/query-cache';

import type { AccountContext } from './account-context';

/** `unconfirmed`: the store has charged, and the server has not yet granted the product. */
export type PurchaseOutcome = PurchaseResult['status'] | 'failed' | 'unconfirmed';

/** Until `purchase` is finished, the store keeps reporting it, so a crash at any step loses nothing. */
async function submitPurchase(
  { client, learner, services }: AccountContext,
  purchase: StorePurchase,
): Promise<void> {
  const { queryClient } = learner.queryCache;
  const response = await postReceipt(client, purchase);
  // A fetch that began earlier would overwrite the new entitlements.
  await queryClient.cancelQueries({ queryKey: QUERY_KEYS.entitlements });
  queryClient.setQueryData(QUERY_KEYS.entitlements, response);
  void queryClient.invalidateQueries({ queryKey: QUERY_KEYS.usage });
  await services.billing.finishPurchase(purchase);
}

/** Tries every purchase, and then rejects with the first error if there was one. */
async function submitPurchases(context: AccountContext, purchases: StorePurchase[]): Promise<void> {
  const errors: unknown[] = [];
  for (const purchase of purchases) {
    await submitPurchase(context, purchase).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) throw errors[0];
}

export async function purchaseProduct(
  context: AccountContext,
  productId: ProductId,
): Promise<PurchaseOutcome> {
  const { billing, logger } = context.services;
  const result = await billing
    .purchase(productId)
    .catch((error: unknown) => logger.logError(`The purchase of ${productId} failed`, error));
  if (!result) return 'failed';
  if (!('purchase' in result)) return result.status;

  // After a failure, `submitUnfinishedPurchases` sends the purchase again.
  await submitPurchase(context, result.purchase).catch((error: unknown) =>
    logger.logError(`The receipt of ${productId} was not confirmed`, error),
  );
  return context.learner.ownership.getState()[productId] ? result.status : 'unconfirmed';
}

/** Resolves to the number of the store account's purchases that are now active. */
export async function restorePurchases(context: AccountContext): Promise<number> {
  const purchases = await context.services.billing.restore();
  await submitPurchases(context, purchases);
  return purchases.filter(({ productId }) => context.learner.ownership.getState()[productId])
    .length;
}

export async function submitUnfinishedPurchases(context: AccountContext): Promise<void> {
  await submitPurchases(context, await context.services.billing.listUnfinishedPurchases());
}
