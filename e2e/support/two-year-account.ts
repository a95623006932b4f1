import { randomUUID } from 'node:crypto';

import type { AxiosAdapter } from 'axios';
import { range } from 'es-toolkit/math/range';

import { createMemoryAccount, type MemoryAccount } from '@/dev/memory-server/memory-account';
import type { AiQuery } from '@/shared/assistant/ai-query';
import {
  AI_QUERY_COLLECTION,
  PROGRESS_COLLECTION,
  QUIZ_SESSION_COLLECTION,
} from '@/shared/sync/collections';
import { pullQuerySchema } from '@/shared/sync/sync-protocol';
import { toTimestamp } from '@/shared/time/timestamp';

import { respondWith } from './server-faults';
import { listLearnerRows } from './stored-rows';
import type { TestDevice } from './test-device';
import { createManyProgressRecords, createQuizSession, createTimestamp } from './test-records';

const RECORD_COUNTS = { progress: 7000, aiQueries: 3000, quizSessions: 1500 };

function createAiQuery(): AiQuery {
  return {
    id: randomUUID(),
    wordId: null,
    provider: 'A',
    prompt: 'What does abate mean?',
    response: 'To become less intense. '.repeat(20),
    createdAt: createTimestamp(1),
    deleted: false,
    previousQueryId: null,
    isTruncated: false,
  };
}

function createTwoYearAccount(): MemoryAccount {
  const account = createMemoryAccount(randomUUID());
  account.mergeRecords(PROGRESS_COLLECTION, createManyProgressRecords(RECORD_COUNTS.progress));
  account.mergeRecords(AI_QUERY_COLLECTION, range(RECORD_COUNTS.aiQueries).map(createAiQuery));
  account.mergeRecords(
    QUIZ_SESSION_COLLECTION,
    range(RECORD_COUNTS.quizSessions).map(() => createQuizSession(5)),
  );
  return account;
}

/** Serves the pulls of a two-year account, and drops every tenth. Adds the cursor of each to `cursors`. */
export function createLossyPullRoute(cursors: number[] = []): AxiosAdapter {
  const account = createTwoYearAccount();
  return async (request) => {
    const { cursor } = pullQuerySchema.parse(request.params);
    cursors.push(cursor);
    if (cursors.length % 10 === 0) throw new Error('Network Error');
    return respondWith(200, account.pullChanges(cursor, toTimestamp(Date.now())))(request);
  };
}

export async function expectWholeAccountStored(device: TestDevice): Promise<void> {
  const rows = await listLearnerRows(device);
  for (const [name, expectedCount] of Object.entries(RECORD_COUNTS))
    expect(rows.filter(({ collection }) => collection === name).length).toBe(expectedCount);
}
