import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';
import type { AxiosAdapter } from 'axios';
import { range } from 'es-toolkit/math/range';

import { createMemoryAccount, type MemoryAccount } from '@/dev/memory-server/memory-account';
import { signInFromSettings } from '@/e2e/support/account-interactions';
import { signInAndSync } from '@/e2e/support/device-sync';
import { advanceTime, openTab } from '@/e2e/support/interactions';
import { renderApp } from '@/e2e/support/render-app';
import { interceptRoute, respondWith } from '@/e2e/support/server-faults';
import { listLearnerRows } from '@/e2e/support/stored-rows';
import { createGuestDevice, syncDevice, type TestDevice } from '@/e2e/support/test-device';
import {
  createManyProgressRecords,
  createQuizSession,
  createTimestamp,
} from '@/e2e/support/test-records';
import type { AiQuery } from '@/shared/assistant/ai-query';
import {
  AI_QUERY_COLLECTION,
  PROGRESS_COLLECTION,
  QUIZ_SESSION_COLLECTION,
} from '@/shared/sync/collections';
import { pullQuerySchema } from '@/shared/sync/sync-protocol';
import { toTimestamp } from '@/shared/time/timestamp';

const RECORD_COUNTS = { progress: 7000, aiQueries: 3000, quizSessions: 1500 };
const BYTES_PER_MILLISECOND = 500 / 8;
const RESTORING_MESSAGE = 'Restoring your progress';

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

let account: MemoryAccount;
let device: TestDevice;

beforeAll(() => {
  account = createMemoryAccount(randomUUID());
  account.mergeRecords(PROGRESS_COLLECTION, createManyProgressRecords(RECORD_COUNTS.progress));
  account.mergeRecords(AI_QUERY_COLLECTION, range(RECORD_COUNTS.aiQueries).map(createAiQuery));
  account.mergeRecords(
    QUIZ_SESSION_COLLECTION,
    range(RECORD_COUNTS.quizSessions).map(() => createQuizSession(5)),
  );
});

beforeEach(async () => {
  jest.useFakeTimers();
  device = await createGuestDevice();
});

/** Serves the pulls of `account`, and drops every tenth. Adds the cursor of each to `cursors`. */
function createLossyPullRoute(cursors: number[] = []): AxiosAdapter {
  return async (request) => {
    const { cursor } = pullQuerySchema.parse(request.params);
    cursors.push(cursor);
    if (cursors.length % 10 === 0) throw new Error('Network Error');
    return respondWith(200, account.pullChanges(cursor, toTimestamp(Date.now())))(request);
  };
}

/** Delays each response by the time that its uncompressed body takes at 500 kbit/s. */
function limitBandwidth(adapter: AxiosAdapter): AxiosAdapter {
  return async (request) => {
    const response = await adapter(request);
    const delayMs = JSON.stringify(response.data).length / BYTES_PER_MILLISECOND;
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    return response;
  };
}

async function expectWholeAccountStored(): Promise<void> {
  const rows = await listLearnerRows(device);
  for (const [name, expectedCount] of Object.entries(RECORD_COUNTS))
    expect(rows.filter(({ collection }) => collection === name).length).toBe(expectedCount);
}

describe('sign-in to a two-year account with every tenth request dropped', () => {
  it('at 500 kbit/s ends at once, and Home shows the restore until it has finished', async () => {
    interceptRoute(device, '/sync', limitBandwidth(createLossyPullRoute()));
    await renderApp(device);

    await signInFromSettings();
    expect(screen.getByText('ada@example.com')).toBeOnTheScreen();
    await openTab('Home');
    await advanceTime(60_000);
    expect(screen.getByText(RESTORING_MESSAGE)).toBeOnTheScreen();
    await advanceTime(120_000);

    expect(screen.queryByText(RESTORING_MESSAGE)).toBeNull();
    await expectWholeAccountStored();
  });

  it('resumes at its cursor after a restart', async () => {
    const cursors: number[] = [];
    interceptRoute(device, '/sync', createLossyPullRoute(cursors));
    await expect(signInAndSync(device)).rejects.toMatchObject({ failure: 'unreachable' });
    await jest.advanceTimersByTimeAsync(0);

    await syncDevice(device);

    const [droppedCursor, resumedCursor] = cursors.slice(9);
    expect(resumedCursor).toBe(droppedCursor);
    await expectWholeAccountStored();
  });
});
