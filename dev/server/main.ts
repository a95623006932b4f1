import { createEnvironmentReader } from '@/server/src/config/environment-reader';
import { readModelConfig } from '@/server/src/config/model-config';
import { migrateDatabase } from '@/server/src/database/migrate';
import { createLogger } from '@/server/src/logger';
import { runServer } from '@/server/src/run-server';

import { createDevApp, createDevDependencies } from './dev-app';
import { createDatabaseIfMissing, DEV_DATABASE_URL } from './dev-database';

async function main(): Promise<void> {
  const environment = createEnvironmentReader({ AI_SERVICE_NAMES: 'Example AI', ...process.env });
  const modelConfig = readModelConfig(environment);
  environment.assertValid();

  await createDatabaseIfMissing(DEV_DATABASE_URL);
  await migrateDatabase(DEV_DATABASE_URL);

  const dependencies = createDevDependencies(DEV_DATABASE_URL, createLogger(), modelConfig);
  // Every interface by default, so that a phone on the same network can connect.
  const address = { host: process.env.HOST || '0.0.0.0', port: Number(process.env.PORT || 8787) };
  await runServer(createDevApp(dependencies), dependencies, address);
}

main().catch((error: Error) => {
  console.error(`\nThe dev server did not start. ${error.message}\n`);
  process.exit(1);
});
