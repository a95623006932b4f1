import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { purgeExpiredRows } from './database/purge-expired-rows';
import type { ServerDependencies } from './dependencies';
import { pollPlayRefunds } from './entitlements/poll-play-refunds';

const JOB_INTERVAL_MS = 3_600_000;
const IDLE_CHECK_INTERVAL_MS = 100;
/** Longer than the slowest request, an AI answer. */
const SHUTDOWN_TIMEOUT_MS = 30_000;
/** Longer than a load balancer's usual 60 s, so that the balancer closes an idle connection first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

/** Serves `app` until SIGTERM or SIGINT, then finishes the requests in progress and resolves. */
export async function runServer(
  app: RequestListener,
  dependencies: ServerDependencies,
  address: { host: string; port: number },
): Promise<void> {
  const { database, logger, getCurrentTime } = dependencies;
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app).listen(address);
  await once(server, 'listening');
  logger.info({ port: (server.address() as AddressInfo).port }, 'Listening');

  function startHourlyJobs(): void {
    purgeExpiredRows(database, getCurrentTime()).catch((error: unknown) =>
      logger.error({ error }, 'Purging expired rows failed'),
    );
    pollPlayRefunds(dependencies).catch((error: unknown) =>
      logger.error({ error }, 'Polling Play refunds failed'),
    );
  }
  startHourlyJobs();
  setInterval(startHourlyJobs, JOB_INTERVAL_MS).unref();

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  logger.info('Shutting down');
  server.close();
  // `close` ends only the connections that are idle now, and the others would stay alive after their response.
  setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS).unref();
  setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
  await once(server, 'close');
  await database.$client.end();
}
