import type { ModelConfig } from '@/server/src/config/model-config';
import { createApp } from '@/server/src/create-app';
import { createDatabase } from '@/server/src/database/database';
import type { ServerDependencies } from '@/server/src/dependencies';
import { createErrorHandler } from '@/server/src/http/error-handler';
import { createModelClients } from '@/server/src/models/model-clients';
import { bundledCatalog } from '@/shared/catalog/bundled-catalog';
import cors from 'cors';
import express, { type Express, type Request } from 'express';
import type { Logger } from 'pino';

import { createDevIdentityRoutes, createDevIssuer } from './dev-identity';
import { createFakeChatModel } from './fake-chat-model';
import { createFakeReceiptVerifier } from './fake-receipt-verifier';

/** Creates the real database client and the models in `modelConfig`, and fakes the rest. */
export function createDevDependencies(
  databaseUrl: string,
  logger: Logger,
  modelConfig: ModelConfig = { serviceNames: [] },
): ServerDependencies {
  const models = createModelClients(modelConfig);
  return {
    database: createDatabase(databaseUrl, logger),
    logger,
    getCurrentTime: () => Date.now(),
    sessionSecret: 'wordlark-development-session-secret',
    supportEmail: 'support@wordlark.example',
    trustedProxyCount: 0,
    rateLimits: {
      perAddress: Infinity,
      perUser: Infinity,
      speechPerUser: Infinity,
      feedbackPerSender: Infinity,
    },
    idTokenIssuers: { google: createDevIssuer('google'), apple: createDevIssuer('apple') },
    receiptVerifiers: { ios: createFakeReceiptVerifier(), android: createFakeReceiptVerifier() },
    catalog: bundledCatalog,
    random: Math.random,
    ...models,
    aiServiceNames: models.aiServiceNames.length > 0 ? models.aiServiceNames : ['Example AI'],
    assistants: {
      A: models.assistants.A ?? createFakeChatModel('A'),
      B: models.assistants.B ?? createFakeChatModel('B'),
    },
  };
}

/** True for a page that this machine serves, on any port. */
function isPreviewOrigin(request: Request): boolean {
  const origin = request.get('Origin') ?? '';
  const previewHostnames = ['localhost', '127.0.0.1', request.hostname];
  return URL.canParse(origin) && previewHostnames.includes(new URL(origin).hostname);
}

/** The real app, with the fake identity provider and CORS for the browser preview. */
export function createDevApp(dependencies: ServerDependencies): Express {
  return express().use(
    cors<Request>((request, callback) => callback(null, { origin: isPreviewOrigin(request) })),
    createDevIdentityRoutes(),
    createApp(dependencies),
    createErrorHandler(dependencies.logger),
  );
}
