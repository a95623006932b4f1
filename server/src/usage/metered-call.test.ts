import { randomUUID } from 'node:crypto';

import type { Response } from 'express';

import { fetchAiCallCount, setUpAiServer } from '@/e2e/support/ai-server';
import { sendReply } from '@/e2e/support/model-stub';
import { spawnServer } from '@/e2e/support/server-process';
import { setUpTestServer } from '@/e2e/support/test-server';

const server = setUpTestServer();
const startAiServer = setUpAiServer(server);
const QUESTION = { provider: 'A', prompt: 'Hello' };

it('answers exactly 20 of 50 simultaneous calls across two server processes', async () => {
  const { client } = await startAiServer();
  const environment = { DATABASE_URL: server.databaseUrl };
  const processes = await Promise.all([spawnServer(environment), spawnServer(environment)]);

  const responses = await Promise.all(
    Array.from({ length: 50 }, (_, index) =>
      client.post('/ai/ask', QUESTION, { baseURL: processes[index % 2]?.url }),
    ),
  ).finally(() => Promise.all(processes.map((process) => process.stopServer())));

  const statuses = responses.map((response) => response.status).sort();
  expect(statuses).toEqual([...Array<number>(20).fill(200), ...Array<number>(30).fill(429)]);
});

it('returns ai_limit_reached until the next UTC day', async () => {
  let currentTime = Date.parse('2027-01-07T23:59:00Z');
  const { client } = await startAiServer({ getCurrentTime: () => currentTime });
  for (let callCount = 0; callCount < 20; callCount += 1) await client.post('/ai/ask', QUESTION);

  expect((await client.post('/ai/ask', QUESTION)).data).toMatchObject({
    error: { code: 'ai_limit_reached' },
  });
  currentTime += 60_000;
  expect((await client.post('/ai/ask', QUESTION)).status).toBe(200);
});

it('reports the usage and when it resets', async () => {
  const { client } = await startAiServer({
    getCurrentTime: () => Date.parse('2027-01-07T10:00:00Z'),
  });

  await client.post('/ai/ask', QUESTION);

  expect((await client.get('/usage')).data).toMatchObject({
    aiCalls: 1,
    dailyLimit: 20,
    resetsAt: '2027-01-08T00:00:00.000Z',
  });
});

it('answers a repeated id from storage', async () => {
  const { client, stub } = await startAiServer();
  const request = { ...QUESTION, id: randomUUID() };

  const firstResponse = await client.post('/ai/ask', request);
  const secondResponse = await client.post('/ai/ask', request);

  expect(secondResponse.data).toEqual(firstResponse.data);
  expect(stub.requests).toHaveLength(1);
});

it('gives simultaneous requests with one id the same answer, and counts one call', async () => {
  const { client } = await startAiServer();
  const id = randomUUID();

  const [first, second] = await Promise.all([
    client.post('/ai/ask', { ...QUESTION, id }),
    client.post('/ai/ask', { ...QUESTION, id, prompt: 'Another question' }),
  ]);

  expect(second.data).toEqual(first.data);
  expect(await fetchAiCallCount(client)).toBe(1);
});

it('does not exceed the limit when a call fails while its duplicate is in progress', async () => {
  const { client, stub } = await startAiServer();
  const request = { ...QUESTION, id: randomUUID() };
  const replyAtOnce = stub.handleRequest;
  const holdNextReply = (): Promise<Response> =>
    new Promise((resolve) => (stub.handleRequest = resolve));
  for (let callCount = 0; callCount < 19; callCount += 1) await client.post('/ai/ask', QUESTION);
  const original = client.post('/ai/ask', request);
  const originalReply = await holdNextReply();
  const duplicate = client.post('/ai/ask', request);
  const duplicateReply = await holdNextReply();
  stub.handleRequest = replyAtOnce;

  originalReply.sendStatus(500);
  await original;
  await client.post('/ai/ask', QUESTION);
  sendReply(duplicateReply, ['Answer']);
  await duplicate;

  expect(await fetchAiCallCount(client)).toBe(20);
});
