import { DrizzleQueryError, eq } from 'drizzle-orm';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { DatabaseError, Pool } from 'pg';
import type { Logger } from 'pino';

import { ApiError } from '@/shared/api/api-error';

import { users, type User } from './schema';

export type Database = NodePgDatabase & { $client: Pool };
/** The database, or a transaction on it. */
export type QueryExecutor = PgDatabase<NodePgQueryResultHKT>;

const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

/** SQLSTATE classes: connection, authorization, missing database, resources, state, operator action. */
const OUTAGE_SQLSTATE_PATTERN = /^(08|28|3D|53|55|57)/;

export function createDatabase(connectionString: string, logger: Logger): Database {
  const pool = new Pool({ connectionString, connectionTimeoutMillis: 5000, query_timeout: 15_000 });
  // An 'error' event with no listener ends the process. The pool emits it for an idle client, and
  // a client that is in use emits its own.
  pool.on('error', (error) => logger.warn({ error }, 'Idle database connection failed'));
  pool.on('connect', (client) => client.on('error', () => undefined));
  return drizzle(pool, DRIZZLE_OPTIONS);
}

/** True if a query failed because the database is unavailable, and not because the query is wrong. */
export function isDatabaseOutage(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) return false;
  const { cause } = error;
  return !(cause instanceof DatabaseError) || OUTAGE_SQLSTATE_PATTERN.test(cause.code ?? '');
}

export function createOutageError(cause: unknown): ApiError {
  return new ApiError('service_unavailable', 'The database is unavailable', { cause });
}

/** Runs `operation` in a transaction that holds the user's row lock, on every server instance. */
export async function withUserLock<Result>(
  database: Database,
  userId: string,
  operation: (transaction: QueryExecutor, user: User) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect().catch((error: unknown) => {
    throw createOutageError(error);
  });
  let isConnectionBroken = false;
  try {
    return await drizzle(client, DRIZZLE_OPTIONS).transaction(async (transaction) => {
      const [user] = await transaction
        .select()
        .from(users)
        .where(eq(users.id, userId))
        .for('no key update');
      return operation(transaction, requireUser(user));
    });
  } catch (error) {
    isConnectionBroken = isDatabaseOutage(error);
    throw error;
  } finally {
    // After a timeout the transaction can still be open, so the pool must not reuse the connection.
    client.release(isConnectionBroken);
  }
}

/** Throws a 401 error if the user was deleted after the request was authenticated. */
export function requireUser(user: User | undefined): User {
  if (!user) throw new ApiError('unauthorized', 'The account has been deleted');
  return user;
}
