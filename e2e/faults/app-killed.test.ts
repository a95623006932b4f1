import { dequal } from 'dequal';

import {
  createSecondDevice,
  dumpStorage,
  listStoredMarks,
  listStoredPrompts,
  loadAccount,
  requireAccount,
  seedHistory,
} from '@/e2e/support/account-data';
import { replayEveryPrefix, type KillScenario } from '@/e2e/support/app-kill';
import {
  accessStoredData,
  createGuestDevice,
  createSignedInDevice,
  seedProgress,
  syncDevice,
  type TestDevice,
} from '@/e2e/support/test-device';
import { createManyProgressRecords, createQuizSession } from '@/e2e/support/test-records';
import { getGreWord, getTestWord } from '@/e2e/support/test-words';
import { putChanges } from '@/services/api/sync-api';
import { splitIntoChunks } from '@/shared/arrays/chunk';
import { countAnswers } from '@/shared/quiz/quiz-session';
import { MAX_RECORDS_PER_REQUEST } from '@/shared/sync/sync-protocol';
import { loadAppRuntime } from '@/stores/app-runtime';
import type { LearnerStores } from '@/stores/learner-stores';

const PROMPT = 'A private question';

beforeEach(() => jest.useFakeTimers());

/** Kills the app at every point of `scenario`, and returns the outcomes without consecutive repeats. */
async function listOutcomes<Outcome>(
  scenario: KillScenario & { readOutcome: (device: TestDevice) => Promise<Outcome> },
): Promise<Outcome[]> {
  const outcomes: Outcome[] = [];
  for (const device of await replayEveryPrefix(scenario)) {
    const outcome = await scenario.readOutcome(device);
    if (!dequal(outcome, outcomes.at(-1))) outcomes.push(outcome);
  }
  return outcomes;
}

/** Syncs `device` and returns the result of `readData`, which must be the same on a second device. */
async function readSyncedData<Data>(
  device: TestDevice,
  readData: (device: TestDevice) => Promise<Data>,
): Promise<Data> {
  await syncDevice(device);
  const data = await readData(device);
  expect(await readData(await createSecondDevice(device))).toEqual(data);
  return data;
}

async function signInIfGuest(device: TestDevice): Promise<void> {
  const { session, database } = await loadAppRuntime(device);
  if (!session.getState().account) await session.signIn('google');
  await database.flushWrites();
}

function countStudyAnswers({ studyDays }: LearnerStores): number {
  return studyDays
    .getState()
    .listStudyDays()
    .reduce((sum, day) => sum + day.answerCount, 0);
}

/** Creates a signed-in device with a history entry, its audio and an unsent mark. */
async function createUsedDevice(overrides: Partial<TestDevice>): Promise<TestDevice> {
  const device = await createSignedInDevice(overrides);
  await seedHistory(device, [PROMPT]);
  device.audioCache.storeAudio('answer', { bytes: new Uint8Array(), extension: 'wav' });
  await seedProgress(device, [getTestWord('abate')], { mastered: true });
  return device;
}

describe('the app killed between any two writes', () => {
  it('keeps marks and a reset in the order in which they were made', async () => {
    const outcomes = await listOutcomes({
      createDevice: createSignedInDevice,
      async runActions(runtime) {
        const { learner, database, sync } = requireAccount(runtime);
        learner.progress.changeProgress('abate', { favorite: true, mastered: true });
        await sync.runSync();
        learner.progress.resetField('mastered');
        await database.flushWrites();
        learner.progress.changeProgress('candor', { mastered: true });
        await sync.runSync();
      },
      readOutcome: (device) => readSyncedData(device, listStoredMarks),
    });

    expect(outcomes).toEqual([
      [],
      ['abate.favorite', 'abate.mastered'],
      ['abate.favorite'],
      ['abate.favorite', 'candor.mastered'],
    ]);
  });

  it('moves past a swiped card only after storing its mark and counting it once', async () => {
    const outcomes = await listOutcomes({
      createDevice: createSignedInDevice,
      async runActions(runtime) {
        const { learner, sync } = requireAccount(runtime);
        learner.flashcards.startDeck({ exam: 'GRE' });
        learner.flashcards.swipeCard(true);
        await sync.runSync();
      },
      async readOutcome(device) {
        const marks = await readSyncedData(device, listStoredMarks);
        return accessStoredData(device, (learner) => ({
          marks,
          answerCount: countStudyAnswers(learner),
          cardIndex: learner.flashcards.getState().cardIndex,
        }));
      },
    });

    const marks = [`${getGreWord(0).id}.mastered`];
    expect(outcomes).toEqual([
      { marks: [], answerCount: 0, cardIndex: 0 },
      { marks, answerCount: 0, cardIndex: 0 },
      { marks, answerCount: 1, cardIndex: 0 },
      { marks, answerCount: 1, cardIndex: 1 },
    ]);
  });

  it('scores a quiz answer once when the learner gives it again', async () => {
    const quiz = createQuizSession(0);
    const devices = await replayEveryPrefix({
      async createDevice(overrides) {
        const device = await createSignedInDevice(overrides);
        await accessStoredData(device, ({ collections }) =>
          collections.quizSessions.saveRecords([quiz]),
        );
        return device;
      },
      async runActions(runtime) {
        const { learner, sync } = requireAccount(runtime);
        learner.quizzes.answerQuestion(quiz.id, 0, 0);
        await sync.runSync();
      },
    });

    for (const device of devices) {
      await accessStoredData(device, ({ quizzes }) => quizzes.answerQuestion(quiz.id, 0, 0));
      await syncDevice(device);
      const { learner } = await loadAccount(await createSecondDevice(device));
      expect(learner.quizzes.getState().listSessions()).toMatchObject([{ score: 1 }]);
      expect(countStudyAnswers(learner)).toBeLessThanOrEqual(1);
    }
  });

  it("moves the guest's data into the account once, without the marks that were reset", async () => {
    const outcomes = await listOutcomes({
      async createDevice(overrides) {
        const tablet = await createUsedDevice({});
        await syncDevice(tablet);
        const device = await createGuestDevice({ ...overrides, server: tablet.server });
        await accessStoredData(device, ({ progress, studyDays, collections }) => {
          progress.resetField('favorite');
          progress.changeProgress('candor', { favorite: true, mastered: true });
          progress.resetField('mastered');
          studyDays.addAnswer(0);
          collections.quizSessions.saveRecords([createQuizSession(2)]);
        });
        return device;
      },
      runActions: ({ session }) => session.signIn('google'),
      async readOutcome(device) {
        await signInIfGuest(device);
        const marks = await readSyncedData(device, listStoredMarks);
        const prompts = await listStoredPrompts(device);
        return accessStoredData(device, (learner) => ({
          marks,
          prompts,
          answerCount: countStudyAnswers(learner),
          quizAnswerCounts: learner.quizzes.getState().listSessions().map(countAnswers),
          guestKeys: [...device.storage.values.keys()].filter((key) => key.startsWith('guest/')),
        }));
      },
    });

    expect(outcomes).toEqual([
      {
        marks: ['abate.mastered', 'candor.favorite'],
        prompts: [PROMPT],
        answerCount: 1,
        quizAnswerCounts: [2],
        guestKeys: [],
      },
    ]);
  });

  it('gets every record of a pull that has two pages', async () => {
    const records = createManyProgressRecords(MAX_RECORDS_PER_REQUEST + 1);
    const outcomes = await listOutcomes({
      async createDevice(overrides) {
        const device = await createSignedInDevice(overrides);
        const { client } = await loadAccount(device);
        for (const progress of splitIntoChunks(records, MAX_RECORDS_PER_REQUEST))
          await putChanges(client, { progress });
        return device;
      },
      runActions: (runtime) => requireAccount(runtime).sync.runSync(),
      async readOutcome(device) {
        await syncDevice(device);
        return (await listStoredMarks(device)).length;
      },
    });

    expect(outcomes).toEqual([records.length]);
  });

  it('completes Clear history once its first write is stored', async () => {
    const outcomes = await listOutcomes({
      createDevice: createUsedDevice,
      async runActions(runtime) {
        const { learner, sync } = requireAccount(runtime);
        learner.history.clearHistory();
        await sync.runSync();
      },
      readOutcome: async (device) => ({
        prompts: await readSyncedData(device, listStoredPrompts),
        hasHistoryText: (await dumpStorage(device)).includes(PROMPT),
      }),
    });

    expect(outcomes).toEqual([
      { prompts: [PROMPT], hasHistoryText: true },
      { prompts: [], hasHistoryText: false },
    ]);
  });

  it('keeps no history or audio once it is signed out', async () => {
    const outcomes = await listOutcomes({
      createDevice: createUsedDevice,
      runActions: ({ session }) => session.signOut(),
      readOutcome: async (device) => ({
        isGuest: await accessStoredData(device, ({ ownerId }) => ownerId === 'guest'),
        hasHistoryText: (await dumpStorage(device)).includes(PROMPT),
        audioCount: device.audioCache.urisByKey.size,
      }),
    });

    expect(outcomes).toEqual([
      { isGuest: false, hasHistoryText: true, audioCount: 1 },
      { isGuest: true, hasHistoryText: false, audioCount: 0 },
    ]);
  });

  it('has the history and the unsent marks at the sign-in after a sign-out', async () => {
    const outcomes = await listOutcomes({
      createDevice: createUsedDevice,
      runActions: ({ session }) => session.signOut(),
      async readOutcome(device) {
        await signInIfGuest(device);
        const marks = await readSyncedData(device, listStoredMarks);
        return { marks, prompts: await listStoredPrompts(device) };
      },
    });

    expect(outcomes).toEqual([{ marks: ['abate.mastered'], prompts: [PROMPT] }]);
  });

  it('keeps either all or nothing of an account during Delete account', async () => {
    const outcomes = await listOutcomes({
      createDevice: createUsedDevice,
      runActions: ({ session }) => session.deleteAccount(),
      async readOutcome(device) {
        (await loadAppRuntime(device)).session.getState().account?.sync.syncInBackground();
        await jest.advanceTimersByTimeAsync(0);
        return {
          marks: await listStoredMarks(device),
          prompts: await listStoredPrompts(device),
          hasAccountKeys: [...device.storage.values.keys()].some((key) => key !== 'installation/0'),
        };
      },
    });

    expect(outcomes).toEqual([
      { marks: ['abate.mastered'], prompts: [PROMPT], hasAccountKeys: true },
      { marks: [], prompts: [], hasAccountKeys: false },
    ]);
  });
});
