import { once } from 'node:events';
import type { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';

import type { Response } from 'express';

import { setUpAiServer } from '@/e2e/support/ai-server';
import { sendReply, writeChunk } from '@/e2e/support/model-stub';
import { signInTestUser, type TestClient } from '@/e2e/support/test-client';
import { createManyProgressRecords } from '@/e2e/support/test-records';
import { setUpTestServer } from '@/e2e/support/test-server';

const server = setUpTestServer();
const startAiServer = setUpAiServer(server);

/** Returns a client that accepts `encoding`, and leaves each response encoded. */
function acceptEncoding(client: TestClient, encoding: string): TestClient {
  return client.create({ headers: { 'Accept-Encoding': encoding }, decompress: false });
}

it.each([
  ['gzip', gunzipSync],
  ['br', brotliDecompressSync],
  ['identity', (body: Buffer) => body],
])('sends a page in the %s encoding to a client that accepts it', async (encoding, decodeBody) => {
  const { client } = await signInTestUser(await server.startInstance());
  const progress = createManyProgressRecords(20);
  await client.put('/sync', { progress });

  const { data } = await acceptEncoding(client, encoding).get<Buffer>('/sync', {
    responseType: 'arraybuffer',
  });

  expect(JSON.parse(decodeBody(data).toString())).toMatchObject({ progress });
});

it('does not compress a response that holds a token', async () => {
  const client = acceptEncoding(await server.startInstance(), 'gzip');
  const idToken = 'a'.repeat(2000);

  const response = await client.post<string>(
    '/auth/apple/callback',
    new URLSearchParams({ id_token: idToken, code: 'code', state: 'state' }),
  );

  expect(response.data).toContain(idToken);
});

it('delivers the first text of an answer before the model has finished', async () => {
  const { client, stub } = await startAiServer();
  const pendingResponse = acceptEncoding(client, 'gzip, br').post<Readable>(
    '/ai/ask',
    { provider: 'A', prompt: 'Hello' },
    { headers: { Accept: 'text/event-stream' }, responseType: 'stream' },
  );
  const modelReply = await new Promise<Response>((resolve) => (stub.handleRequest = resolve));

  writeChunk(modelReply, 'First');
  const { data: stream } = await pendingResponse;
  await once(stream, 'readable');
  const firstChunk = String(stream.read());
  sendReply(modelReply, []);
  await text(stream);

  expect(firstChunk).toBe('data: {"text":"First"}\n\n');
});
