import { setUpAiServer } from '@/e2e/support/ai-server';
import { sendReply } from '@/e2e/support/model-stub';
import { pullPage, signInTestUser } from '@/e2e/support/test-client';
import { setUpTestServer } from '@/e2e/support/test-server';
import type { AiQuery } from '@/shared/assistant/ai-query';
import { MILLISECONDS_PER_DAY } from '@/shared/time/local-date';

import { purgeExpiredRows } from '../database/purge-expired-rows';

const server = setUpTestServer();
const startAiServer = setUpAiServer(server);
const QUESTION = { provider: 'A', prompt: 'Hello' };
const TOMBSTONE = { deleted: true, prompt: '', response: '' };

it('leaves a tombstone, and no text in the database or the log', async () => {
  const { client, stub } = await startAiServer();
  stub.handleRequest = (response) => sendReply(response, ['confidential answer']);
  await client.post('/ai/ask', { provider: 'A', prompt: 'confidential question' });

  await client.delete('/history');

  expect((await pullPage(client)).aiQueries).toMatchObject([TOMBSTONE]);
  expect((await server.dumpDatabase()) + server.logLines.join('')).not.toContain('confidential');
});

it('keeps an entry created after createdBefore', async () => {
  const { client } = await startAiServer();
  const { data: firstQuery } = await client.post<AiQuery>('/ai/ask', QUESTION);
  const { data: secondQuery } = await client.post<AiQuery>('/ai/ask', QUESTION);

  await client.delete('/history', { params: { createdBefore: firstQuery.createdAt } });

  expect((await pullPage(client)).aiQueries).toMatchObject([secondQuery, TOMBSTONE]);
});

it('does not store an answer that finishes after the history was cleared', async () => {
  const { client, stub } = await startAiServer();
  stub.handleRequest = async (response) => {
    await client.delete('/history');
    sendReply(response, ['Late answer']);
  };

  await client.post('/ai/ask', QUESTION);

  expect((await pullPage(client)).aiQueries).toMatchObject([TOMBSTONE]);
});

it("keeps another user's history", async () => {
  const { client } = await startAiServer();
  await client.post('/ai/ask', QUESTION);

  await (await signInTestUser(client)).client.delete('/history');

  expect((await pullPage(client)).aiQueries).toMatchObject([QUESTION]);
});

it('purges a tombstone after 30 days and keeps historyClearedAt', async () => {
  const { client } = await startAiServer();
  await client.post('/ai/ask', QUESTION);
  await client.delete('/history');

  await purgeExpiredRows(server.dependencies.database, Date.now() + 31 * MILLISECONDS_PER_DAY);

  expect(await pullPage(client)).toMatchObject({
    aiQueries: [],
    historyClearedAt: expect.any(String),
  });
});

it('purges the tombstone of an answer that finished after the history was cleared', async () => {
  const { client, stub } = await startAiServer();
  stub.handleRequest = async (response) => {
    await client.delete('/history');
    sendReply(response, ['Late answer']);
  };
  await client.post('/ai/ask', QUESTION);

  await purgeExpiredRows(server.dependencies.database, Date.now() + 31 * MILLISECONDS_PER_DAY);

  expect((await pullPage(client)).aiQueries).toEqual([]);
});
