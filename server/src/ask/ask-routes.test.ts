import { setUpAiServer } from '@/e2e/support/ai-server';
import { writeChunk } from '@/e2e/support/model-stub';
import {
  expectErrorResponse,
  pullPage,
  signInTestUser,
  type TestClient,
} from '@/e2e/support/test-client';
import { setUpTestServer } from '@/e2e/support/test-server';
import { getTestWord } from '@/e2e/support/test-words';
import type { AiQuery } from '@/shared/assistant/ai-query';

const startAiServer = setUpAiServer(setUpTestServer());
const QUESTION = { provider: 'B', prompt: 'Hello' };

async function fetchEvents(client: TestClient): Promise<unknown[]> {
  const headers = { Accept: 'text/event-stream' };
  const { data } = await client.post<string>('/ai/ask', QUESTION, { headers });
  return data
    .trim()
    .split('\n\n')
    .map((event): unknown => JSON.parse(event.replace('data: ', '')));
}

it('streams each piece of text, and then the stored query', async () => {
  const { client } = await startAiServer();

  expect(await fetchEvents(client)).toMatchObject([
    { text: '**Stub** ' },
    { text: 'answer.' },
    { query: { ...QUESTION, response: '**Stub** answer.' } },
  ]);
});

it('ends the stream with an error event if the service fails halfway', async () => {
  const { client, stub } = await startAiServer();
  stub.handleRequest = (response) => {
    writeChunk(response, 'Half');
    response.end();
  };

  expect(await fetchEvents(client)).toMatchObject([
    { text: 'Half' },
    { error: { code: 'upstream_failed' } },
  ]);
});

it("puts the persona and the word's catalog entry into the instructions", async () => {
  const { client, stub } = await startAiServer();

  await client.post('/ai/ask', { ...QUESTION, wordId: 'laconic' });

  const instructions = stub.requests[0]?.messages[0]?.content;
  expect(instructions).toContain('You are Sage');
  expect(instructions).toContain(getTestWord('laconic').definitions[0]);
});

it('sends the earlier exchange with a follow-up', async () => {
  const { client, stub } = await startAiServer();
  const { data: query } = await client.post<AiQuery>('/ai/ask', QUESTION);

  await client.post('/ai/ask', { provider: 'B', prompt: 'Why?', previousQueryId: query.id });

  expect(stub.requests[1]?.messages.slice(1)).toEqual([
    { role: 'user', content: 'Hello' },
    { role: 'assistant', content: query.response },
    { role: 'user', content: 'Why?' },
  ]);
});

it("omits an entry from another user's pull", async () => {
  const { client } = await startAiServer();
  await client.post('/ai/ask', QUESTION);

  const { client: otherClient } = await signInTestUser(client);

  expect((await pullPage(client)).aiQueries).toMatchObject([QUESTION]);
  expect((await pullPage(otherClient)).aiQueries).toEqual([]);
});

it("returns 404 for another user's previousQueryId", async () => {
  const { client } = await startAiServer();
  const { data: query } = await client.post<AiQuery>('/ai/ask', QUESTION);

  const { client: otherClient } = await signInTestUser(client);

  expectErrorResponse(
    await otherClient.post('/ai/ask', { ...QUESTION, previousQueryId: query.id }),
    404,
    'previousQueryId',
  );
});
