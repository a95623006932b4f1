import { randomUUID } from 'node:crypto';

import { eq, sql } from 'drizzle-orm';

import { createSampleReply } from '@/dev/server/fake-chat-model';
import {
  expectErrorResponse,
  pullPage,
  signInTestUser,
  type TestClient,
} from '@/e2e/support/test-client';
import { createProgress, createReview, createTimestamp } from '@/e2e/support/test-records';
import { setUpTestServer } from '@/e2e/support/test-server';
import { DEFAULT_SETTINGS } from '@/shared/settings/settings';
import { countJsonBytes } from '@/shared/sync/request-batches';
import { MILLISECONDS_PER_DAY } from '@/shared/time/local-date';

import { ACCOUNT_QUOTA_BYTES } from './storage-quota';
import { withUserLock } from '../database/database';
import { purgeExpiredRows } from '../database/purge-expired-rows';
import { syncedRecords, users } from '../database/schema';
import type { ChatModel } from '../models/model-types';

const NOTE = createProgress('abate', { note: 'Naïve 語' });
const REVIEW = createReview('recall', '2025-01-01');
const QUESTION = { provider: 'A', prompt: 'Hello' };
const QUIZ = { provider: 'A', source: 'all', wordIds: ['abate', 'alleviate', 'candor', 'laconic'] };

/** Unlike the dev server's model, it does not pause between words. */
const IMMEDIATE_MODEL: ChatModel = {
  generateReply: async (messages) => ({
    text: createSampleReply('A', messages),
    isTruncated: false,
  }),
};

const server = setUpTestServer();
const { database } = server.dependencies;
let client: TestClient;
let userId: string;

beforeEach(async () => {
  const testUser = await signInTestUser(
    await server.startInstance({ assistants: { A: IMMEDIATE_MODEL } }),
  );
  client = testUser.client;
  userId = testUser.user.id;
  await client.put('/sync', { progress: [NOTE] });
  await client.post('/ai/ask', QUESTION);
});

async function selectStoredByteCount(): Promise<number> {
  const [user] = await database.select().from(users).where(eq(users.id, userId));
  return user?.storedByteCount ?? NaN;
}

async function sumRecordBytes(): Promise<number> {
  const [row] = await database
    .select({ byteCount: sql`sum(octet_length(record::text))` })
    .from(syncedRecords)
    .where(eq(syncedRecords.userId, userId));
  return Number(row?.byteCount);
}

async function setFreeByteCount(freeByteCount: number): Promise<void> {
  const storedByteCount = ACCOUNT_QUOTA_BYTES - freeByteCount;
  await database.update(users).set({ storedByteCount }).where(eq(users.id, userId));
}

function createNoteChanges(note: string): object {
  return { progress: [createProgress('abate', { note }, createTimestamp(2))] };
}

function purgeAfterOneMonth(): Promise<void> {
  return purgeExpiredRows(database, Date.now() + 31 * MILLISECONDS_PER_DAY);
}

describe('storedByteCount', () => {
  it.each([
    ['a new record', () => client.put('/sync', { reviews: [REVIEW] })],
    ['a longer record', () => client.put('/sync', createNoteChanges('A much longer note'))],
    ['an AI answer', () => client.post('/ai/ask', QUESTION)],
    ['a generated quiz', () => client.post('/ai/quiz', QUIZ)],
  ])('grows by the bytes of %s', async (_description, sendRequest) => {
    const previousByteCount = await selectStoredByteCount();

    await sendRequest();

    expect(await selectStoredByteCount()).toBeGreaterThan(previousByteCount);
    expect(await selectStoredByteCount()).toBe(await sumRecordBytes());
  });

  it('shrinks by the text that Clear history removes', async () => {
    const previousByteCount = await selectStoredByteCount();

    await client.delete('/history');

    expect(await selectStoredByteCount()).toBeLessThan(previousByteCount);
    expect(await selectStoredByteCount()).toBe(await sumRecordBytes());
  });

  it('shrinks by the tombstones that the purge removes', async () => {
    await client.delete('/history');

    await purgeAfterOneMonth();

    expect(await selectStoredByteCount()).toBe(countJsonBytes(NOTE));
  });

  it("is left for the next purge while a request holds the user's lock", async () => {
    await client.delete('/history');
    const expectedByteCount = await selectStoredByteCount();

    await withUserLock(database, userId, purgeAfterOneMonth);

    expect(await selectStoredByteCount()).toBe(expectedByteCount);
  });

  it("does not count another user's records", async () => {
    const otherUser = await signInTestUser(client);

    await otherUser.client.put('/sync', { reviews: [REVIEW] });

    expect(await selectStoredByteCount()).toBe(await sumRecordBytes());
  });
});

describe('a push', () => {
  it('can fill the quota exactly', async () => {
    await setFreeByteCount(countJsonBytes(REVIEW));

    expect((await client.put('/sync', { reviews: [REVIEW] })).status).toBe(200);
  });

  it('gets quota_exceeded, with the limit, if it is one byte too large', async () => {
    await setFreeByteCount(countJsonBytes(REVIEW) - 1);

    expect(await client.put('/sync', { reviews: [REVIEW] })).toMatchObject({
      status: 413,
      data: { error: { code: 'quota_exceeded', message: 'An account stores at most 250 MB' } },
    });
  });

  it('writes nothing if it is refused', async () => {
    await setFreeByteCount(0);
    const expectedDump = await server.dumpDatabase();

    await client.put('/sync', {
      ...createNoteChanges(''),
      reviews: [REVIEW],
      settings: DEFAULT_SETTINGS,
    });

    expect(await server.dumpDatabase()).toBe(expectedDump);
  });

  it('cannot take the bytes that a concurrent push has taken', async () => {
    await setFreeByteCount(countJsonBytes(REVIEW));
    const reviews = [REVIEW, { ...REVIEW, id: randomUUID() }];

    const responses = await Promise.all(
      reviews.map((review) => client.put('/sync', { reviews: [review] })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 413]);
  });

  it.each([
    ['a stored record', { progress: [NOTE] }],
    ['a shorter note', createNoteChanges('Short')],
    ['settings', { settings: DEFAULT_SETTINGS }],
    ['a reset', { resets: { favorite: createTimestamp(2) } }],
  ])('of %s succeeds above the quota', async (_description, changes) => {
    await setFreeByteCount(-1000);

    expect((await client.put('/sync', changes)).status).toBe(200);
  });

  it('succeeds again after Clear history', async () => {
    await setFreeByteCount(0);

    await client.delete('/history');

    expect((await client.put('/sync', createNoteChanges('A much longer note'))).status).toBe(200);
  });
});

describe.each([
  ['/ai/ask', QUESTION],
  ['/ai/quiz', QUIZ],
])('POST %s', (url, body) => {
  it('is refused at the quota, and writes nothing', async () => {
    await setFreeByteCount(0);
    const expectedDump = await server.dumpDatabase();

    expectErrorResponse(await client.post(url, body), 413, '250 MB');
    expect(await server.dumpDatabase()).toBe(expectedDump);
  });

  it('stores a result that was started below the quota', async () => {
    const id = randomUUID();
    await setFreeByteCount(1);

    await client.post(url, { ...body, id });

    expect(JSON.stringify(await pullPage(client))).toContain(id);
  });

  it('answers a repeated id from storage at the quota', async () => {
    const request = { ...body, id: randomUUID() };
    const firstResponse = await client.post(url, request);
    await setFreeByteCount(0);

    expect((await client.post(url, request)).data).toEqual(firstResponse.data);
  });
});
