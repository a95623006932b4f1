import 'dotenv/config';

import { Client, escapeIdentifier } from 'pg';

export const DEV_DATABASE_URL: string =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/wordlark';

const SETUP_INSTRUCTIONS = `Start PostgreSQL in one of these ways, or set DATABASE_URL in .env:
  Docker:   docker run -d -p 127.0.0.1:5432:5432 -e POSTGRES_PASSWORD=postgres postgres
  Debian:   sudo service postgresql start && sudo -u postgres psql -c "alter user postgres password 'postgres'"
  Homebrew: brew services start postgresql && echo "DATABASE_URL=postgres://$USER@localhost/wordlark" >> .env`;

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Runs `operation` on the maintenance database of the server in `databaseUrl`. */
async function withMaintenanceClient(
  databaseUrl: string,
  operation: (client: Client) => Promise<unknown>,
): Promise<void> {
  const connectionString = replaceDatabaseName(databaseUrl, 'postgres');
  const client = new Client({ connectionString, connectionTimeoutMillis: 5000 });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    const reason = error.message || error.code;
    const { host } = new URL(databaseUrl);
    throw new Error(`Cannot connect to PostgreSQL at ${host}: ${reason}\n${SETUP_INSTRUCTIONS}`);
  });
  await operation(client).finally(() => client.end());
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  return withMaintenanceClient(databaseUrl, async (client) => {
    await client.query('select pg_advisory_lock(hashtext($1))', [name]);
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount === 0) {
      await client.query(
        `create database ${escapeIdentifier(name)} template template0 encoding 'UTF8'`,
      );
    }
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  return withMaintenanceClient(databaseUrl, (client) =>
    client.query(`drop database if exists ${name} with (force)`),
  );
}
