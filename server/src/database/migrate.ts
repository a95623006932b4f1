import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client } from 'pg';

import { MIGRATIONS_DIRECTORY } from '../paths';

/** Applies the pending migrations. An advisory lock lets several instances call it at once. */
export async function migrateDatabase(connectionString: string): Promise<void> {
  const client = new Client({ connectionString, connectionTimeoutMillis: 5000 });
  await client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('wordlark_migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    // Ending the connection releases the lock.
    await client.end();
  }
}
