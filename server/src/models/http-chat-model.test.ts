import { fetchAiCallCount, setUpAiServer } from '@/e2e/support/ai-server';
import { sendReply, writeChunk, type ModelHandler } from '@/e2e/support/model-stub';
import { expectErrorResponse, pullPage } from '@/e2e/support/test-client';
import { setUpTestServer } from '@/e2e/support/test-server';

const startAiServer = setUpAiServer(setUpTestServer());
const QUESTION = { provider: 'A', prompt: 'Hello' };

it.each([
  ['A', { model: 'model-a', max_tokens: 800 }],
  ['B', { model: 'model-b', max_completion_tokens: 800, reasoning_effort: 'none' }],
])("sends assistant %s's configuration and the token limit", async (provider, expected) => {
  const { client, stub } = await startAiServer();

  await client.post('/ai/ask', { ...QUESTION, provider });

  expect(stub.requests).toMatchObject([expected]);
});

it.each<[string, ModelHandler]>([
  ['an empty reply', (response) => sendReply(response, [' '])],
  ['a malformed event', (response) => response.type('text/event-stream').end('data: {"choi\n\n')],
  ['an HTML page', (response) => response.send('<html></html>')],
  ['an error event', (response) => response.end('data: {"error":{"message":"overloaded"}}\n\n')],
  ['status 401', (response) => response.sendStatus(401)],
  ['status 429', (response) => response.sendStatus(429)],
  ['status 500', (response) => response.sendStatus(500)],
  [
    'a stream that ends halfway',
    (response) => {
      writeChunk(response, 'Half');
      response.end();
    },
  ],
  [
    'a connection that breaks halfway',
    (response) => {
      writeChunk(response, 'Half');
      response.write('', () => response.destroy());
    },
  ],
])('returns 502 for %s, and neither counts nor stores the call', async (_description, handler) => {
  const { client, stub } = await startAiServer();
  stub.handleRequest = handler;

  expectErrorResponse(await client.post('/ai/ask', QUESTION), 502);
  expect(await fetchAiCallCount(client)).toBe(0);
  expect((await pullPage(client)).aiQueries).toEqual([]);
});

it.each<[string, ModelHandler]>([
  ['sends no headers', () => undefined],
  ['stalls before any text', (response) => writeChunk(response, '<think>Hmm')],
])('returns 504 if the service %s', async (_description, handler) => {
  const { client, stub } = await startAiServer({ aiTimeoutMs: 200 });
  stub.handleRequest = handler;

  expectErrorResponse(await client.post('/ai/ask', QUESTION), 504);
});

it('stores the text received by the deadline as a truncated answer', async () => {
  const { client, stub } = await startAiServer({ aiTimeoutMs: 2000 });
  stub.handleRequest = (response) => writeChunk(response, 'Half');

  await client.post('/ai/ask', QUESTION);

  expect((await pullPage(client)).aiQueries).toMatchObject([
    { response: 'Half', isTruncated: true },
  ]);
});

it('marks a reply that reached the token limit as truncated', async () => {
  const { client, stub } = await startAiServer();
  stub.handleRequest = (response) => sendReply(response, ['The start of'], 'length');

  expect((await client.post('/ai/ask', QUESTION)).data).toMatchObject({
    response: 'The start of',
    isTruncated: true,
  });
});

it('removes reasoning text and NUL characters', async () => {
  const { client, stub } = await startAiServer();
  stub.handleRequest = (response) =>
    sendReply(response, ['<thi', 'nk>Hmm</th', 'ink>\n', 'Ans\0wer']);

  expect((await client.post('/ai/ask', QUESTION)).data).toMatchObject({ response: 'Answer' });
});
