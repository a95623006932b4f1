import { setTimeout as sleep } from 'node:timers/promises';

import axios, { type AxiosAdapter } from 'axios';
import { Client } from 'pg';

import { dropDatabase } from '@/dev/server/dev-database';

import { createHttpAdapter } from './http-requests';
import { spawnServer } from './server-process';
import { createTestDatabaseUrl } from './test-database';

const POLL_INTERVAL_MS = 10;
const OTHER_CONNECTIONS_SQL = `pg_stat_activity
  where datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()`;

/** A dev server process with a database of its own, into both of which a test injects faults. */
export interface RestartableServer {
  adapter: AxiosAdapter;
  databaseClient: Client;
  killServer: () => Promise<unknown>;
  restartServer: () => Promise<void>;
  /** Terminates the server's connections and waits until it has reconnected. It affects no other database. */
  dropConnections: () => Promise<void>;
  /** Calls `injectFault` when the request of `sendPush` has written its records and not committed. */
  interruptPush: <Result>(
    sendPush: () => Promise<Result>,
    injectFault: () => Promise<unknown>,
  ) => Promise<Result>;
  closeServer: () => Promise<void>;
}

export async function startRestartableServer(
  environment: Record<string, string>,
): Promise<RestartableServer> {
  const serverEnvironment = { ...environment, DATABASE_URL: createTestDatabaseUrl() };
  let server = await spawnServer(serverEnvironment);
  const client = new Client(serverEnvironment.DATABASE_URL);
  await client.connect();

  async function waitForRow(query: string, values: unknown[] = []): Promise<void> {
    while ((await client.query(query, values)).rowCount === 0) {
      await sleep(POLL_INTERVAL_MS);
      // A transaction otherwise keeps its first view of pg_stat_activity.
      await client.query('select pg_stat_clear_snapshot()');
    }
  }

  async function waitUntilHealthy(): Promise<void> {
    const request = { adapter: createHttpAdapter(server.url), validateStatus: null };
    while ((await axios.get('/health', request)).status !== 200) await sleep(POLL_INTERVAL_MS);
  }

  return {
    adapter: (config) => createHttpAdapter(server.url)(config),
    databaseClient: client,
    killServer: () => server.stopServer('SIGKILL'),
    async restartServer() {
      server = await spawnServer(serverEnvironment);
    },
    async dropConnections() {
      const { rows } = await client.query<{ pid: number }>(
        `select pid, pg_terminate_backend(pid) from ${OTHER_CONNECTIONS_SQL}`,
      );
      await waitForRow(
        'select where not exists (select from pg_stat_activity where pid = any($1))',
        [rows.map((row) => row.pid)],
      );
      // The server's pool keeps a terminated connection until its event loop has read the socket.
      await waitUntilHealthy();
    },
    async interruptPush(sendPush, injectFault) {
      // This lock blocks only the last statement of a push, which updates the user's row.
      await client.query('begin; lock table users in share mode');
      const result = sendPush();
      await waitForRow(`select from ${OTHER_CONNECTIONS_SQL} and wait_event_type = 'Lock'`);
      await injectFault();
      await client.query('rollback');
      return result;
    },
    async closeServer() {
      await Promise.all([client.end(), server.stopServer('SIGKILL')]);
      await dropDatabase(serverEnvironment.DATABASE_URL);
    },
  };
}
