import { randomBytes } from 'node:crypto';

import { DEV_DATABASE_URL, replaceDatabaseName } from '@/dev/server/dev-database';

/** Returns the URL of a database that does not exist yet, on the server in DATABASE_URL. */
export function createTestDatabaseUrl(): string {
  return replaceDatabaseName(DEV_DATABASE_URL, `wordlark_test_${randomBytes(6).toString('hex')}`);
}
