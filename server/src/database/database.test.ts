import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { Pool } from 'pg';

import { signInTestUser } from '@/e2e/support/test-client';
import { setUpTestServer } from '@/e2e/support/test-server';

import { withUserLock } from './database';

const server = setUpTestServer();

it('discards a connection that times out during a transaction', async () => {
  const { user } = await signInTestUser(await server.startInstance());
  const pool = new Pool({ connectionString: server.databaseUrl, query_timeout: 200 });

  await expect(
    withUserLock(drizzle(pool), user.id, (transaction) =>
      transaction.execute(sql`select pg_sleep(60)`),
    ),
  ).rejects.toThrow('Failed query');

  expect(pool.totalCount).toBe(0);
});
