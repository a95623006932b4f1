import { fetchAiCallCount } from '@/e2e/support/ai-server';
import { fetchActiveProductIds } from '@/e2e/support/entitlement-requests';
import { pullPage, refreshTestSession, type TestClient } from '@/e2e/support/test-client';
import { createProgress } from '@/e2e/support/test-records';
import { setUpTestServer } from '@/e2e/support/test-server';
import {
  expectSameRecords,
  readV2Records,
  V2_SESSION,
  V2_SYNCED_COLLECTIONS,
  V2_SYNCED_SINGLETONS,
} from '@/e2e/support/v2-device';
import { pulledPageSchema, type PulledPage } from '@/shared/sync/pulled-page';

import { dailyCosts, feedback, usedNonces } from './schema';

const CURRENT_TIMESTAMP = '2027-01-07T12:00:00.000Z';

const server = setUpTestServer();
const { database } = server.dependencies;
let client: TestClient;
let page: PulledPage;

async function resumeSession(): Promise<TestClient> {
  const getCurrentTime = (): number => Date.parse(CURRENT_TIMESTAMP);
  return refreshTestSession(
    await server.startInstance({ getCurrentTime }),
    V2_SESSION.refreshToken,
  );
}

describe('a migrated database of release 2.0.0', () => {
  beforeAll(async () => {
    await server.restoreDatabase('e2e/stored-data/v2/database.sql');
    page = pulledPageSchema.parse(await pullPage(await resumeSession()));
  });

  beforeEach(async () => {
    client = await resumeSession();
  });

  it.each(V2_SYNCED_COLLECTIONS)('returns every field of its %s', async (name) => {
    const records = { ...page, aiQueries: page.aiQueries.filter((query) => !query.deleted) };

    expectSameRecords(records[name], await readV2Records(name, { includeUnsent: false }));
  });

  it('returns the tombstone of its cleared question', () => {
    expect(page.aiQueries.filter((query) => query.deleted)).toMatchObject([
      { prompt: '', response: '' },
    ]);
  });

  it.each(V2_SYNCED_SINGLETONS)('returns its %s', async (name) => {
    expect([page[name]]).toEqual(await readV2Records(name));
  });

  it('merges a change into a stored record, and returns it after an old cursor', async () => {
    const progress = [createProgress('candor', { mastered: true }, CURRENT_TIMESTAMP)];

    await client.put('/sync', { progress });

    expect((await pullPage(client, page.cursor)).progress).toMatchObject([
      { wordId: 'candor', favorite: true, mastered: true },
    ]);
  });

  it('grants the purchase that was not refunded', async () => {
    expect(await fetchActiveProductIds(client)).toEqual(['ai_plus']);
  });

  it("counts the day's AI calls", async () => {
    expect(await fetchAiCallCount(client)).toBe(3);
  });

  it.each([
    ['daily costs', dailyCosts, { failedCallCount: 2, speechCharacterCount: 300 }],
    ['feedback', feedback, { message: 'Please add more idioms', appVersion: '2.0.0' }],
    ['used nonce', usedNonces, { expiresAt: new Date('2027-01-07T13:00:00Z') }],
  ])('keeps its %s', async (_name, table, expectedRow) => {
    expect(await database.select().from(table)).toMatchObject([expectedRow]);
  });
});
