import { once } from 'node:events';
import http, { type IncomingMessage } from 'node:http';

import { createDatabaseIfMissing, dropDatabase } from '@/dev/server/dev-database';
import { spawnServer, type ServerProcess } from '@/e2e/support/server-process';
import { createTestClient, expectErrorResponse } from '@/e2e/support/test-client';
import { createTestDatabaseUrl } from '@/e2e/support/test-database';

const ENTRY_POINT = 'server/src/main.ts';
const ENVIRONMENT = {
  DATABASE_URL: createTestDatabaseUrl(),
  SESSION_SECRET: 's'.repeat(32),
  PUBLIC_URL: 'https://api.wordlark.example',
  SUPPORT_EMAIL: 'support@wordlark.example',
  TRUSTED_PROXY_COUNT: '0',
};

describe('the production server', () => {
  let servers: [ServerProcess, ServerProcess];

  beforeAll(async () => {
    await createDatabaseIfMissing(ENVIRONMENT.DATABASE_URL);
    servers = await Promise.all([
      spawnServer(ENVIRONMENT, ENTRY_POINT),
      spawnServer(ENVIRONMENT, ENTRY_POINT),
    ]);
  });

  afterAll(async () => {
    await Promise.all(servers.map((server) => server.stopServer()));
    await dropDatabase(ENVIRONMENT.DATABASE_URL);
  });

  it('is healthy on two instances that migrated an empty database at once', async () => {
    for (const { url } of servers) {
      expect((await createTestClient(url).get('/health')).status).toBe(200);
    }
  });

  it('has no dev identity route', async () => {
    const response = await createTestClient(servers[0].url).post('/dev/id-token', {
      provider: 'google',
      subject: 'ada',
    });

    expectErrorResponse(response, 404);
  });

  describe('after SIGTERM during a request', () => {
    let response: IncomingMessage;
    let exitCode: Promise<number | null>;

    beforeAll(async () => {
      const [, server] = servers;
      const request = http.request(`${server.url}/feedback`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
      });
      // The server sends "100 Continue" when it has read the headers and waits for the body.
      await once(request, 'continue');

      const shutdownLog = server.waitForOutput(/Shutting down/);
      exitCode = server.stopServer('SIGTERM');
      await shutdownLog;
      request.end(JSON.stringify({ message: 'Hello', appVersion: '1.0.0' }));
      [response] = (await once(request, 'response')) as [IncomingMessage];
    });

    it('finishes the request', () => {
      expect(response.statusCode).toBe(204);
    });

    it('exits with code 0', async () => {
      expect(await exitCode).toBe(0);
    });
  });

  it('refuses to start and names each missing variable', async () => {
    const environment = {
      ...ENVIRONMENT,
      DATABASE_URL: '',
      SESSION_SECRET: '',
      GOOGLE_CLIENT_ID: 'id',
      GOOGLE_CLIENT_SECRET: '',
    };

    await expect(spawnServer(environment, ENTRY_POINT)).rejects.toThrow(
      /DATABASE_URL: Missing\s+SESSION_SECRET: Missing\s+GOOGLE_CLIENT_SECRET: Missing/,
    );
  });
});
