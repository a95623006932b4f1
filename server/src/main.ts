import 'dotenv/config';

import { bundledCatalog } from '@/shared/catalog/bundled-catalog';

import { createSignInProviders } from './auth/sign-in-providers';
import { readServerConfig } from './config/server-config';
import { createApp } from './create-app';
import { createDatabase } from './database/database';
import { migrateDatabase } from './database/migrate';
import type { RateLimits, ServerDependencies } from './dependencies';
import { createStoreClients } from './entitlements/store-clients';
import { UPSTREAM_TIMEOUT_MS } from './http/post-form';
import { createLogger } from './logger';
import { createModelClients } from './models/model-clients';
import { runServer } from './run-server';

// The address limit is high because a campus or a mobile carrier puts many learners behind one address.
const RATE_LIMITS: RateLimits = {
  perAddress: 6000,
  perUser: 300,
  speechPerUser: 30,
  feedbackPerSender: 5,
};

async function main(): Promise<void> {
  const config = readServerConfig(process.env);
  const { DATABASE_URL, HOST, PORT, SESSION_SECRET, TRUSTED_PROXY_COUNT } = config.core;
  await migrateDatabase(DATABASE_URL);

  const logger = createLogger();
  const dependencies: ServerDependencies = {
    database: createDatabase(DATABASE_URL, logger),
    logger,
    getCurrentTime: Date.now,
    sessionSecret: SESSION_SECRET,
    supportEmail: config.core.SUPPORT_EMAIL,
    trustedProxyCount: TRUSTED_PROXY_COUNT,
    rateLimits: RATE_LIMITS,
    catalog: bundledCatalog,
    random: Math.random,
    ...createSignInProviders(config),
    ...createStoreClients(config, { fetch, timeoutMs: UPSTREAM_TIMEOUT_MS }),
    ...createModelClients(config.models),
  };
  await runServer(createApp(dependencies), dependencies, { host: HOST, port: PORT });
}

main().catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});
