import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';

import { createSampleQuestion } from '@/dev/fakes/sample-replies';
import { fetchAiCallCount, setUpAiServer } from '@/e2e/support/ai-server';
import { sendReply } from '@/e2e/support/model-stub';
import { spawnServer } from '@/e2e/support/server-process';
import { setUpTestServer } from '@/e2e/support/test-server';
import { getTestWord } from '@/e2e/support/test-words';

const server = setUpTestServer();
const startAiServer = setUpAiServer(server);
const QUESTION = { provider: 'A', prompt: 'Hello' };
const QUIZ = {
  provider: 'A',
  source: 'favorites',
  wordIds: ['abate', 'candor', 'laconic', 'zeal'],
};

it('answers exactly 20 of 50 simultaneous calls across two server processes', async () => {
  const { client } = await startAiServer();
  const environment = { DATABASE_URL: server.databaseUrl };
  const processes = await Promise.all([spawnServer(environment), spawnServer(environment)]);

  const responses = await Promise.all(
    Array.from({ length: 50 }, (_, index) =>
      client.post('/ai/ask', QUESTION, { baseURL: processes[index % 2]?.url }),
    ),
  ).finally(() => Promise.all(processes.map((serverProcess) => serverProcess.stopServer())));

  const statuses = responses.map((response) => response.status).sort();
  expect(statuses).toEqual([...Array<number>(20).fill(200), ...Array<number>(30).fill(429)]);
});

it('returns ai_limit_reached until the next UTC day', async () => {
  let currentTime = Date.parse('2027-01-07T23:59:00Z');
  const { client } = await startAiServer({ getCurrentTime: () => currentTime });
  await Promise.all(Array.from({ length: 20 }, () => client.post('/ai/ask', QUESTION)));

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

it.each([
  ['/ai/ask', QUESTION],
  ['/ai/quiz', QUIZ],
])(
  'makes one model request for 40 requests to %s with one id, on two instances',
  async (url, body) => {
    const { client, stub, startSecondInstance } = await startAiServer();
    const baseUrls = [client.defaults.baseURL, await startSecondInstance()];
    const reply = JSON.stringify(QUIZ.wordIds.map(getTestWord).map(createSampleQuestion));
    stub.handleRequest = (response) => sendReply(response, [reply]);
    const request = { ...body, id: randomUUID() };

    const responses = await Promise.all(
      Array.from({ length: 40 }, (_, index) =>
        client.post(url, request, { baseURL: baseUrls[index % 2] }),
      ),
    );

    expect(responses.map(({ status }) => status)).toEqual(Array(40).fill(200));
    expect(stub.requests).toHaveLength(1);
  },
);

it('allows 40 failed calls a UTC day, on two instances', async () => {
  let currentTime = Date.parse('2027-01-07T23:59:00Z');
  const { client, stub, startSecondInstance } = await startAiServer({
    getCurrentTime: () => currentTime,
  });
  const baseUrls = [client.defaults.baseURL, await startSecondInstance()];
  stub.handleRequest = (response) => sendReply(response, ['Not JSON']);
  const statuses: number[] = [];

  for (let batchIndex = 0; batchIndex < 4; batchIndex += 1) {
    const responses = await Promise.all(
      Array.from({ length: 15 }, (_, index) =>
        client.post('/ai/quiz', QUIZ, { baseURL: baseUrls[index % 2] }),
      ),
    );
    statuses.push(...responses.map(({ status }) => status));
  }

  expect(statuses.sort()).toEqual([...Array<number>(20).fill(429), ...Array<number>(40).fill(502)]);
  currentTime += 60_000;
  expect((await client.post('/ai/ask', QUESTION)).status).toBe(200);
});

it('stores an answer whose database connection drops during the write', async () => {
  const { client } = await startAiServer();
  const { database } = server.dependencies;
  // A rollback does not reset the sequence, so only the first write terminates its connection.
  await database.execute(sql`
    create sequence write_count;
    create function drop_connection() returns trigger language plpgsql as $$ begin
      if nextval('write_count') = 1 then perform pg_terminate_backend(pg_backend_pid()); end if;
      return new;
    end $$;
    create trigger drop_connection before insert on synced_records
      for each row execute function drop_connection()`);

  const response = await client.post('/ai/ask', QUESTION);

  const { rows } = await database.execute(sql`select last_value::int as count from write_count`);
  expect(rows).toEqual([{ count: 2 }]);
  expect(response.data).toMatchObject({ response: '**Stub** answer.' });
  expect(await fetchAiCallCount(client)).toBe(1);
});
