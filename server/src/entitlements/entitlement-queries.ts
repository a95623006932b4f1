import { and, desc, eq, exists, gte, isNull, lt, not, sql } from 'drizzle-orm';

import type { Entitlement, ReceiptRequest, StorePlatform } from '@/shared/upgrades/entitlement';

import type { RefundEvent, VerifiedPurchase } from './store-types';
import { withUserLock, type Database, type QueryExecutor } from '../database/database';
import { purchases, refunds, users } from '../database/schema';

const isRefundInEffect = and(
  eq(refunds.platform, purchases.platform),
  eq(refunds.purchaseId, purchases.purchaseId),
  not(refunds.isReversed),
  // A refund does not end a later purchase, even if the store gives both the same ID.
  gte(refunds.occurredAt, purchases.purchasedAt),
);

/** Returns one entitlement for each product: the user's latest active purchase, or else the latest. */
export async function selectEntitlements(
  executor: QueryExecutor,
  userId: string,
): Promise<Entitlement[]> {
  const isActive = isNull(refunds.purchaseId).mapWith(Boolean);
  const rows = await executor
    .selectDistinctOn([purchases.productId], {
      productId: purchases.productId,
      active: isActive,
      purchasedAt: purchases.purchasedAt,
    })
    .from(purchases)
    .leftJoin(refunds, isRefundInEffect)
    .where(eq(purchases.userId, userId))
    .orderBy(purchases.productId, desc(isActive), desc(purchases.purchasedAt));
  return rows.map(({ productId, active, purchasedAt }) => ({
    productId,
    kind: productId,
    active,
    purchasedAt: purchasedAt.toISOString(),
  }));
}

/** Keeps a purchase's latest refund event, in whichever order the events arrive. */
export async function upsertRefund(
  executor: QueryExecutor,
  platform: StorePlatform,
  event: RefundEvent,
): Promise<void> {
  await executor
    .insert(refunds)
    .values({ platform, ...event })
    .onConflictDoUpdate({
      target: [refunds.platform, refunds.purchaseId],
      set: event,
      setWhere: lt(refunds.occurredAt, event.occurredAt),
    });
}

/**
 * Stores the purchase, and returns its owner's ID. With `allowTransfer` that is `userId`. Without it,
 * it is the first that exists of the active purchase's owner, the purchaser and `userId`.
 */
export function upsertPurchase(
  database: Database,
  userId: string,
  { platform, productId, allowTransfer }: Required<ReceiptRequest>,
  { purchaseId, purchasedAt, purchaserId = userId, refundedAt }: VerifiedPurchase,
): Promise<string | null> {
  return withUserLock(database, userId, async (transaction) => {
    const purchaserExists = (await transaction.$count(users, eq(users.id, purchaserId))) > 0;
    const newOwnerId = !allowTransfer && purchaserExists ? purchaserId : userId;
    const isRefunded = exists(transaction.select().from(refunds).where(isRefundInEffect));
    const activeOwnerId = sql`case when not ${isRefunded} then ${purchases.userId} end`;

    const [storedPurchase] = await transaction
      .insert(purchases)
      .values({ platform, purchaseId, userId: newOwnerId, productId, purchasedAt })
      .onConflictDoUpdate({
        target: [purchases.platform, purchases.purchaseId],
        set: {
          userId: allowTransfer ? newOwnerId : sql`coalesce(${activeOwnerId}, ${newOwnerId})`,
          purchasedAt: sql`greatest(${purchases.purchasedAt}, ${purchasedAt})`,
        },
      })
      .returning();
    if (refundedAt) {
      const refund = { purchaseId, occurredAt: refundedAt, isReversed: false };
      await upsertRefund(transaction, platform, refund);
    }
    return storedPurchase?.userId ?? null;
  });
}
