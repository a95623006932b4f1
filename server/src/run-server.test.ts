import { EventEmitter, once } from 'node:events';

import { setUpTestServer } from '@/e2e/support/test-server';

import { createDatabase } from './database/database';
import { runServer } from './run-server';

const server = setUpTestServer();

afterEach(() => jest.useRealTimers());

it('polls Play refunds at start and again after an hour, even if the first poll failed', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'setTimeout', 'clearTimeout'] });
  const events = new EventEmitter();
  const fetchPlayRefunds = jest.fn(async () => {
    events.emit('poll');
    throw new Error('Injected by a test');
  });
  const database = createDatabase(server.databaseUrl, server.dependencies.logger);
  const dependencies = { ...server.dependencies, database, fetchPlayRefunds };
  const shutdown = runServer(jest.fn(), dependencies, { host: '127.0.0.1', port: 0 });
  await once(events, 'poll');

  jest.advanceTimersByTime(3_600_000);
  process.emit('SIGTERM');
  await shutdown;

  expect(fetchPlayRefunds).toHaveBeenCalledTimes(2);
});
