import { Router, type RequestHandler } from 'express';
import { z } from 'zod';

import { ApiError, parseInput } from '@/shared/api/api-error';
import { receiptRequestSchema, type StorePlatform } from '@/shared/upgrades/entitlement';

import { selectEntitlements, upsertPurchase, upsertRefund } from './entitlement-queries';
import { getUserId } from '../auth/authenticate';
import type { ServerDependencies } from '../dependencies';
import { parseJsonBody } from '../http/json-body';

const notificationRequestSchema = z.object({ signedPayload: z.string().min(1) });

function createUnconfiguredStoreError(platform: StorePlatform): ApiError {
  return new ApiError('service_unavailable', `The store of platform ${platform} is not configured`);
}

export function createEntitlementRoutes(
  { database, logger, receiptVerifiers, verifyAppStoreNotification }: ServerDependencies,
  authenticate: RequestHandler,
): Router {
  const router = Router();

  router.get('/entitlements', authenticate, async (_request, response) => {
    response.json({ entitlements: await selectEntitlements(database, getUserId(response)) });
  });

  router.post('/entitlements', authenticate, parseJsonBody, async (request, response) => {
    const userId = getUserId(response);
    const receiptRequest = parseInput(receiptRequestSchema, request.body);
    const { platform, productId, receipt } = receiptRequest;
    const verifier = receiptVerifiers[platform];
    if (!verifier) throw createUnconfiguredStoreError(platform);

    const purchase = await verifier.verifyReceipt(productId, receipt);
    const ownerId = await upsertPurchase(database, userId, receiptRequest, purchase);
    // The app also acknowledges after this response, so a failure here does not fail the request.
    await purchase.acknowledgePurchase?.().catch((error: unknown) => {
      logger.error({ error }, 'Acknowledging a purchase failed');
    });
    response.json({
      entitlements: await selectEntitlements(database, userId),
      // The field is omitted when false, so the response to version 1.0's request is unchanged.
      ...(ownerId !== userId && { belongsToOtherAccount: true }),
    });
  });

  // App Store Server Notifications, version 2. The payload's signature authenticates the request.
  router.post('/app-store/notifications', parseJsonBody, async (request, response) => {
    const { signedPayload } = parseInput(notificationRequestSchema, request.body);
    if (!verifyAppStoreNotification) throw createUnconfiguredStoreError('ios');

    const refund = await verifyAppStoreNotification(signedPayload);
    if (refund) await upsertRefund(database, 'ios', refund);
    response.sendStatus(200);
  });

  return router;
}
