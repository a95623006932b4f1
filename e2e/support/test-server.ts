import { readFileSync } from 'node:fs';

import { sql } from 'drizzle-orm';

import { listenOnLoopback, type LoopbackServer } from '@/dev/loopback-server';
import { createDevApp, createDevDependencies } from '@/dev/server/dev-app';
import { createDatabaseIfMissing, dropDatabase } from '@/dev/server/dev-database';
import { migrateDatabase } from '@/server/src/database/migrate';
import type { ServerDependencies } from '@/server/src/dependencies';
import { createLogger } from '@/server/src/logger';

import { createTestClient, type TestClient } from './test-client';
import { createTestDatabaseUrl } from './test-database';

export interface TestServer {
  databaseUrl: string;
  dependencies: ServerDependencies;
  logLines: string[];
  /** Starts an instance of the app on the suite's database, and returns a client with no token. */
  startInstance: (overrides?: Partial<ServerDependencies>) => Promise<TestClient>;
  /** Returns the content of every table, as text. */
  dumpDatabase: () => Promise<string>;
  /** Replaces the database's schema and rows with those of an SQL file, and migrates it. */
  restoreDatabase: (filePath: string) => Promise<void>;
}

/** Gives the enclosing suite a migrated database of its own and in-process servers on it. */
export function setUpTestServer(): TestServer {
  const databaseUrl = createTestDatabaseUrl();
  const logLines: string[] = [];
  const logger = createLogger({ write: (line) => logLines.push(line) });
  const dependencies = createDevDependencies(databaseUrl, logger);
  const instances: LoopbackServer[] = [];

  beforeAll(async () => {
    await createDatabaseIfMissing(databaseUrl);
    await migrateDatabase(databaseUrl);
  });

  afterEach(() => Promise.all(instances.splice(0).map((instance) => instance.close())));

  afterAll(async () => {
    await dependencies.database.$client.end();
    await dropDatabase(databaseUrl);
  });

  return {
    databaseUrl,
    dependencies,
    logLines,
    async startInstance(overrides) {
      const instance = await listenOnLoopback(createDevApp({ ...dependencies, ...overrides }));
      instances.push(instance);
      return createTestClient(instance.url);
    },
    async restoreDatabase(filePath) {
      const pool = dependencies.database.$client;
      await pool.query('drop schema public, drizzle cascade; create schema public');
      await pool.query(readFileSync(filePath, 'utf8'));
      await migrateDatabase(databaseUrl);
    },
    async dumpDatabase() {
      const query = sql`select schema_to_xml('public', false, false, '')::text as dump`;
      return String((await dependencies.database.execute(query)).rows[0]?.dump);
    },
  };
}
