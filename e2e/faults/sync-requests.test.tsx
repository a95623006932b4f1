import { screen } from '@testing-library/react-native';
import { ZodError } from 'zod';

import { createSecondDevice, listStoredMarks } from '@/e2e/support/account-data';
import { waitForSync } from '@/e2e/support/account-interactions';
import { answerPlanCards } from '@/e2e/support/deck-interactions';
import { advanceTime, openTab, pressControl } from '@/e2e/support/interactions';
import { answerQuestions, startPractice } from '@/e2e/support/quiz-interactions';
import { renderApp } from '@/e2e/support/render-app';
import { interceptRoute, respondWith, respondWithError } from '@/e2e/support/server-faults';
import { changeWord } from '@/e2e/support/study-data';
import { seedDueWords } from '@/e2e/support/study-interactions';
import {
  createSignedInDevice,
  seedProgress,
  syncDevice,
  type TestDevice,
} from '@/e2e/support/test-device';
import { GRE_STUDY_ORDER } from '@/e2e/support/test-words';
import type { ChangeSet } from '@/shared/sync/sync-protocol';

let device: TestDevice;
let pushBodies: string[];

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 7, 12) });
  device = await createSignedInDevice();
  await seedDueWords(device, 5, { isCardsOnly: true, defaultQuizCount: 5 });
  await syncDevice(device);

  const { server } = device;
  pushBodies = [];
  device.server = (request) => {
    if (request.method === 'put') pushBodies.push(request.data as string);
    return server(request);
  };
});

function listReviewCountsOfPushes(): number[] {
  return pushBodies.map((body) => (JSON.parse(body) as ChangeSet).reviews.length);
}

describe.each([
  {
    name: 'a study session',
    startSession: () => pressControl(/^Start studying/),
    answerCount: 3,
    giveAnswers: (count: number) => answerPlanCards('Got it', count),
    endSession: () => pressControl('Finish later'),
  },
  {
    name: 'a quiz',
    startSession: async () => {
      await openTab('Quiz');
      await startPractice('Word drills');
    },
    answerCount: 5,
    giveAnswers: (count: number) => answerQuestions(device, count),
  },
])('the answers in $name', ({ startSession, answerCount, giveAnswers, endSession }) => {
  beforeEach(async () => {
    await renderApp(device);
    await startSession();
  });

  it('sync together, a minute after the first', async () => {
    await giveAnswers(1);
    await advanceTime(55_000);
    await giveAnswers(1);
    expect(listReviewCountsOfPushes()).toEqual([]);

    await advanceTime(5000);

    expect(listReviewCountsOfPushes()).toEqual([2]);
  });

  it('sync when it ends', async () => {
    await giveAnswers(answerCount);
    await endSession?.();

    await waitForSync();

    expect(listReviewCountsOfPushes()).toEqual([answerCount]);
  });
});

it('splits a large upload into pushes of at most 512 kB', async () => {
  const words = GRE_STUDY_ORDER.slice(0, 400);
  // Each of these characters takes three bytes.
  await seedProgress(device, words, { favorite: true, note: '語'.repeat(500) });

  await syncDevice(device);

  const byteCounts = pushBodies.map((body) => Buffer.byteLength(body));
  expect(byteCounts).toHaveLength(2);
  expect(Math.max(...byteCounts)).toBeLessThanOrEqual(512_000);
  expect(await listStoredMarks(await createSecondDevice(device))).toHaveLength(words.length);
});

it('names the storage limit when the account has reached it, and keeps the change', async () => {
  const { server } = device;
  interceptRoute(device, '/sync', (request) =>
    request.method === 'put' ? respondWithError('quota_exceeded')(request) : server(request),
  );
  await changeWord(device, 'abate', { favorite: true });

  await renderApp(device, '/settings');

  expect(screen.getByText(/reached its \d+ MB storage limit/)).toBeOnTheScreen();
  expect(screen.getByText('1 change waiting')).toBeOnTheScreen();
});

describe('a reply that fails its schema', () => {
  beforeEach(async () => {
    interceptRoute(device, '/sync', respondWith(200, { cursor: 7 }));
    await renderApp(device, '/settings');
  });

  it('asks for an update and does not blame the connection', () => {
    expect(screen.getByText(/can't read the reply. Update the app/)).toBeOnTheScreen();
    expect(screen.queryByText(/Check your connection/)).toBeNull();
  });

  it('is logged with its cause', () => {
    expect(device.logger.entries).toMatchObject([{ cause: { failure: 'invalid_response' } }]);
    expect(device.logger.entries).toHaveProperty('0.cause.cause', expect.any(ZodError));
  });
});
