import { ACCOUNT_RECORDS } from '@/e2e/stored-data/v1/account-records';
import { setUpBothServers } from '@/e2e/support/both-servers';
import { pullPage, signInTestUser, type TestClient } from '@/e2e/support/test-client';
import {
  createManyProgressRecords,
  createProgress,
  createTimestamp,
} from '@/e2e/support/test-records';
import { countJsonBytes } from '@/shared/sync/request-batches';

describe.each(setUpBothServers())('a push of version 1.0 to %s', (_name, createClient) => {
  let client: TestClient;

  beforeEach(async () => {
    ({ client } = await signInTestUser(await createClient()));
  });

  it('keeps every field of its records', async () => {
    const { progress, quizSessions, studyDays, settings, resets } = ACCOUNT_RECORDS;
    const changes = { progress, quizSessions, studyDays, settings: settings[0], resets: resets[0] };

    await client.put('/sync', changes);

    expect(await pullPage(client)).toMatchObject(changes);
  });

  it('replaces an earlier note, because it has no replacedNote', async () => {
    await client.put('/sync', { progress: [createProgress('abate', { note: 'First' })] });

    await client.put('/sync', {
      progress: [createProgress('abate', { note: 'Second' }, createTimestamp(2))],
    });

    expect((await pullPage(client)).progress).toMatchObject([{ note: 'Second' }]);
  });

  it('can have a body of 4 MB', async () => {
    const note = 'x'.repeat(3800);
    const progress = createManyProgressRecords(1000).map((record) => ({ ...record, note }));

    const response = await client.put('/sync', { progress });

    expect(countJsonBytes(progress)).toBeGreaterThan(4_000_000);
    expect(response.status).toBe(200);
  });
});
