import { setUpAiServer } from '@/e2e/support/ai-server';
import type { ModelHandler, ModelStub } from '@/e2e/support/model-stub';
import { expectErrorResponse, signInTestUser, type TestClient } from '@/e2e/support/test-client';
import { setUpTestServer } from '@/e2e/support/test-server';
import type { SpeakRequest } from '@/shared/assistant/ai-protocol';
import type { AiQuery } from '@/shared/assistant/ai-query';

import { dailyCosts } from '../database/schema';
import { DAILY_SPEECH_CHARACTER_LIMITS } from '../usage/daily-costs';

const server = setUpTestServer();
const startAiServer = setUpAiServer(server);
const AUDIO = Buffer.from('RIFF audio');
let client: TestClient;
let stub: ModelStub;
let request: SpeakRequest;

beforeEach(async () => {
  ({ client, stub } = await startAiServer({ aiTimeoutMs: 3000 }));
  const { data: query } = await client.post<AiQuery>('/ai/ask', { provider: 'A', prompt: 'Hello' });
  request = { queryId: query.id, voice: 2, text: 'Stub answer.' };
  stub.handleRequest = (response) => response.send(AUDIO);
});

it("returns the service's audio for the configured voice", async () => {
  const response = await client.post('/ai/speak', request, { responseType: 'arraybuffer' });

  expect(response).toMatchObject({ data: AUDIO, headers: { 'content-type': 'audio/wav' } });
  expect(stub.requests.at(-1)).toEqual({
    model: 'speech-model',
    input: 'Stub answer.',
    voice: 'second',
    response_format: 'wav',
  });
});

it("accepts only the simultaneous requests that fit the day's character limit", async () => {
  await client.post('/ai/speak', request);
  const speechCharacterCount = DAILY_SPEECH_CHARACTER_LIMITS.free - request.text.length;
  await server.dependencies.database.update(dailyCosts).set({ speechCharacterCount });

  const responses = await Promise.all([1, 2, 3].map(() => client.post('/ai/speak', request)));

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 429, 429]);
});

it('rejects text that is not part of the answer', async () => {
  expectErrorResponse(
    await client.post('/ai/speak', { ...request, text: 'Other text' }),
    400,
    'text',
  );
});

it("returns 404 for another user's answer", async () => {
  const otherUser = await signInTestUser(client);

  expectErrorResponse(await otherUser.client.post('/ai/speak', request), 404, 'queryId');
});

it('returns 503 on a server with no speech URL', async () => {
  const { baseURL } = (await server.startInstance()).defaults;

  expectErrorResponse(await client.post('/ai/speak', request, { baseURL }), 503);
});

it.each<[number, string, ModelHandler]>([
  [502, 'an empty body', (response) => response.end()],
  [502, 'JSON instead of audio', (response) => response.json({ error: 'overloaded' })],
  [502, 'status 429', (response) => response.sendStatus(429)],
  [502, 'status 503', (response) => response.sendStatus(503)],
  [
    502,
    'a connection that breaks halfway',
    (response) => response.write(AUDIO, () => response.destroy()),
  ],
  [504, 'a body that stalls', (response) => response.write(AUDIO)],
])('returns %i for %s', async (expectedStatus, _description, handler) => {
  stub.handleRequest = handler;

  expectErrorResponse(await client.post('/ai/speak', request), expectedStatus);
});
