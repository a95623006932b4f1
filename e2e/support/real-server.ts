import type { AxiosAdapter } from 'axios';
import { Client } from 'pg';

import { dropDatabase } from '@/dev/server/dev-database';

import { createHttpAdapter } from './http-requests';
import { spawnServer, type ServerProcess } from './server-process';
import { createTestDatabaseUrl } from './test-database';

/** Runs the dev server on PostgreSQL for the enclosing suite, with no account at the start of a test. */
export function setUpRealServer(): AxiosAdapter {
  const databaseUrl = createTestDatabaseUrl();
  let server: ServerProcess;

  beforeAll(async () => {
    server = await spawnServer({ DATABASE_URL: databaseUrl });
  });

  beforeEach(async () => {
    jest.useRealTimers();
    const client = new Client(databaseUrl);
    await client.connect();
    await client.query('delete from users');
    await client.end();
  });

  afterAll(async () => {
    jest.useRealTimers();
    await server.stopServer();
    await dropDatabase(databaseUrl);
  });

  return (config) => createHttpAdapter(server.url)(config);
}
