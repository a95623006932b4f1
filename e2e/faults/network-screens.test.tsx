import { screen } from '@testing-library/react-native';
import type { AxiosAdapter } from 'axios';

import { createSecondDevice, listStoredMarks, listStoredPrompts } from '@/e2e/support/account-data';
import { signInFromSettings, toggleMark, waitForSync } from '@/e2e/support/account-interactions';
import { askQuestion, createAiDevice } from '@/e2e/support/ai-interactions';
import { answerPlanCards } from '@/e2e/support/deck-interactions';
import { advanceTime, openTab, pressControl } from '@/e2e/support/interactions';
import { answerQuestions, startPractice } from '@/e2e/support/quiz-interactions';
import { renderApp } from '@/e2e/support/render-app';
import {
  interceptRoute,
  respondWith,
  respondWithError,
  respondWithPortalPage,
} from '@/e2e/support/server-faults';
import { changeWord } from '@/e2e/support/study-data';
import { seedDueWords } from '@/e2e/support/study-interactions';
import { createGuestDevice, syncDevice, type TestDevice } from '@/e2e/support/test-device';
import { createLossyPullRoute, expectWholeAccountStored } from '@/e2e/support/two-year-account';
import type { ChangeSet } from '@/shared/sync/sync-protocol';

const BYTES_PER_MILLISECOND = 500 / 8;
const RESTORING_MESSAGE = 'Restoring your progress';

let device: TestDevice;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 7, 12) });
  device = await createAiDevice();
  await syncDevice(device);
});

/** Delays each response by the time that its uncompressed body takes at 500 kbit/s. */
function limitBandwidth(adapter: AxiosAdapter): AxiosAdapter {
  return async (request) => {
    const response = await adapter(request);
    const delayMs = JSON.stringify(response.data).length / BYTES_PER_MILLISECOND;
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    return response;
  };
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
  let reviewCountsOfPushes: number[];

  beforeEach(async () => {
    await seedDueWords(device, 5, { isCardsOnly: true, defaultQuizCount: 5 });
    await syncDevice(device);
    const { server } = device;
    reviewCountsOfPushes = [];
    device.server = (request) => {
      if (request.method === 'put')
        reviewCountsOfPushes.push((JSON.parse(request.data as string) as ChangeSet).reviews.length);
      return server(request);
    };
    await renderApp(device);
    await startSession();
  });

  it('sync together, a minute after the first', async () => {
    await giveAnswers(1);
    await advanceTime(55_000);
    await giveAnswers(1);
    expect(reviewCountsOfPushes).toEqual([]);

    await advanceTime(5000);

    expect(reviewCountsOfPushes).toEqual([2]);
  });

  it('sync when it ends', async () => {
    await giveAnswers(answerCount);
    await endSession?.();

    await waitForSync();

    expect(reviewCountsOfPushes).toEqual([answerCount]);
  });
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

it('asks for an update, and does not blame the connection, if a reply fails its schema', async () => {
  interceptRoute(device, '/sync', respondWith(200, { cursor: 7 }));

  await renderApp(device, '/settings');

  expect(screen.getByText(/can't read the reply. Update the app/)).toBeOnTheScreen();
  expect(screen.queryByText(/Check your connection/)).toBeNull();
});

it('uploads a mark made while an earlier change to the word is uploading', async () => {
  const { server } = device;
  let resumeUpload = (): void => undefined;
  const uploadResumption = new Promise<void>((resolve) => (resumeUpload = resolve));
  device.server = async (request) => {
    if (request.method === 'put') await uploadResumption;
    return server(request);
  };
  await toggleMark(device, 'abate', 'Favorite');

  await pressControl('Mastered');
  resumeUpload();
  await advanceTime(0);
  await waitForSync();

  expect(await listStoredMarks(await createSecondDevice(device))).toEqual([
    'abate.favorite',
    'abate.mastered',
  ]);
});

it('shows a connection error in Ask AI behind a captive portal, and keeps the question for a retry', async () => {
  await renderApp(device, '/ask');
  const removePortal = interceptRoute(device, '/ai/ask', respondWithPortalPage);
  await askQuestion('laconic');
  expect(screen.getByText(/Can't reach Wordlark/)).toBeOnTheScreen();
  removePortal();

  await pressControl('Retry');

  expect(await listStoredPrompts(device)).toEqual(['laconic']);
});

it('signs in at once at 500 kbit/s with dropped requests, and shows the restore until it ends', async () => {
  device = await createGuestDevice();
  interceptRoute(device, '/sync', limitBandwidth(createLossyPullRoute()));
  await renderApp(device);

  await signInFromSettings();
  expect(screen.getByText('ada@example.com')).toBeOnTheScreen();
  await openTab('Home');
  await advanceTime(60_000);
  expect(screen.getByText(RESTORING_MESSAGE)).toBeOnTheScreen();
  await advanceTime(120_000);

  expect(screen.queryByText(RESTORING_MESSAGE)).toBeNull();
  await expectWholeAccountStored(device);
});
