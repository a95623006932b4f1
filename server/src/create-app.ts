import compression from 'compression';
import { sql } from 'drizzle-orm';
import express, { type Express } from 'express';
import helmet from 'helmet';

import { ApiError } from '@/shared/api/api-error';

import { createAccountRoutes } from './account/account-routes';
import { createAskRoutes } from './ask/ask-routes';
import { createAuthRoutes } from './auth/auth-routes';
import { createAuthenticator } from './auth/authenticate';
import { createCallbackRoutes } from './auth/callback-routes';
import type { ServerDependencies } from './dependencies';
import { createEntitlementRoutes } from './entitlements/entitlement-routes';
import { createFeedbackRoutes } from './feedback/feedback-routes';
import { createHistoryRoutes } from './history/history-routes';
import { createErrorHandler } from './http/error-handler';
import { createRateLimiter } from './http/rate-limiter';
import { createRequestLogger } from './http/request-logger';
import { createLegalRoutes } from './legal/legal-routes';
import { createQuizRoutes } from './quiz/quiz-routes';
import { createSpeechRoutes } from './speech/speech-routes';
import { createSyncRoutes } from './sync/sync-routes';
import { createUsageRoutes } from './usage/usage-routes';

export function createApp(dependencies: ServerDependencies): Express {
  const { database, logger, rateLimits, trustedProxyCount } = dependencies;
  const authenticate = createAuthenticator(dependencies);
  const app = express().set('trust proxy', trustedProxyCount).set('etag', false);

  app.use(createRequestLogger(logger), helmet());
  app.use((_request, response, next) => {
    // A phone's HTTP cache would otherwise keep cleared history on disk.
    response.set('Cache-Control', 'no-store');
    next();
  });

  app.get('/health', async (_request, response) => {
    await database.execute(sql`select 1`);
    response.json({ status: 'ok' });
  });

  app.use(
    createRateLimiter(rateLimits.perAddress),
    createAuthRoutes(dependencies),
    createCallbackRoutes(dependencies),
    // After the routes that return tokens, because a compressed length can leak a secret (BREACH).
    compression(),
    createSyncRoutes(dependencies, authenticate),
    createAskRoutes(dependencies, authenticate),
    createQuizRoutes(dependencies, authenticate),
    createSpeechRoutes(dependencies, authenticate),
    createUsageRoutes(dependencies, authenticate),
    createHistoryRoutes(dependencies, authenticate),
    createEntitlementRoutes(dependencies, authenticate),
    createAccountRoutes(dependencies, authenticate),
    createLegalRoutes(dependencies),
    createFeedbackRoutes(dependencies, authenticate),
  );

  app.use(() => {
    throw new ApiError('not_found', 'No route matches the method and path');
  });
  app.use(createErrorHandler(logger));
  return app;
}
