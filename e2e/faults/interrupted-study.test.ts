import { chunk } from 'es-toolkit/array/chunk';

import {
  createSecondDevice,
  listStoredMarks,
  loadAccount,
  requireAccount,
} from '@/e2e/support/account-data';
import {
  fillDiskAtEveryCommit,
  killAtEveryOperation,
  listOutcomes,
  type FaultScenario,
} from '@/e2e/support/app-kill';
import { readSyncedData } from '@/e2e/support/device-sync';
import { answerWord, countStudyAnswers } from '@/e2e/support/study-data';
import {
  accessStoredData,
  createSignedInDevice,
  syncDevice,
  type TestDevice,
} from '@/e2e/support/test-device';
import { createTestSession, findTestQuestion } from '@/e2e/support/test-questions';
import { createManyProgressRecords, createQuizSession } from '@/e2e/support/test-records';
import { putChanges } from '@/services/api/sync-api';
import { countAnsweredItems } from '@/shared/quiz/quiz';
import { MAX_RECORDS_PER_REQUEST } from '@/shared/sync/sync-protocol';
import type { LearnerStores } from '@/stores/learner-stores';
import { listRecords } from '@/stores/persistence/record-store';
import { getRecordStore } from '@/stores/persistence/synced-collections';

const NO_ANSWER = { reviewCount: 0, scheduledWordCount: 0, dayAnswerCount: 0 };
const ONE_ANSWER = { reviewCount: 1, scheduledWordCount: 1, dayAnswerCount: 1 };

beforeEach(() => jest.useFakeTimers());

function countAnswerEffects(learner: LearnerStores): typeof NO_ANSWER {
  return {
    reviewCount: listRecords(learner.collections.reviews).filter(({ isUndone }) => !isUndone)
      .length,
    scheduledWordCount: learner.progress.getState().listReviewStates().length,
    dayAnswerCount: countStudyAnswers(learner),
  };
}

describe.each([
  ['quizSessions', createQuizSession(0)],
  ['practiceSessions', createTestSession('exam', [findTestQuestion('toefl-vocabulary')])],
] as const)('an answer in %s', (collectionName, quiz) => {
  const scenario: FaultScenario = {
    async createDevice() {
      const device = await createSignedInDevice();
      await accessStoredData(device, ({ collections }) =>
        getRecordStore(collections, collectionName).saveRecords([quiz]),
      );
      return device;
    },
    async runActions(runtime) {
      const { learner, sync } = requireAccount(runtime);
      await learner.quizzes.loadQuizzes({ type: 'ids', ids: [quiz.id] });
      learner.quizzes.answerQuestion(quiz.id, 0, [['abate']]);
      await sync.runSync();
    },
  };
  const readAnswer = (device: TestDevice): Promise<object> =>
    accessStoredData(device, (learner) => ({
      ...countAnswerEffects(learner),
      quizAnswerCounts: learner.quizzes.getState().listQuizzes().map(countAnsweredItems),
    }));
  const readSyncedAnswer = (device: TestDevice): Promise<object> =>
    readSyncedData(device, readAnswer);

  it('is kept whole or not at all if the app is killed', async () => {
    expect(await listOutcomes(await killAtEveryOperation(scenario), readSyncedAnswer)).toEqual([
      { ...NO_ANSWER, quizAnswerCounts: [0] },
      { ...ONE_ANSWER, quizAnswerCounts: [1] },
    ]);
  });

  it('counts exactly once if the learner gives it again after a kill', async () => {
    const outcomes = await listOutcomes(await killAtEveryOperation(scenario), async (device) => {
      await accessStoredData(device, ({ quizzes }) =>
        quizzes.answerQuestion(quiz.id, 0, [['abate']]),
      );
      return readSyncedAnswer(device);
    });

    expect(outcomes).toEqual([{ ...ONE_ANSWER, quizAnswerCounts: [1] }]);
  });

  it('is kept whole if the disk is full for a while', async () => {
    expect(await listOutcomes(await fillDiskAtEveryCommit(scenario), readAnswer)).toEqual([
      { ...ONE_ANSWER, quizAnswerCounts: [1] },
    ]);
  });
});

describe('a swiped card', () => {
  const scenario: FaultScenario = {
    async createDevice() {
      const device = await createSignedInDevice();
      await accessStoredData(device, ({ flashcards }) => flashcards.startDeck({ exam: 'GRE' }));
      return device;
    },
    async runActions(runtime) {
      const { learner, sync } = requireAccount(runtime);
      learner.flashcards.swipeCard(true);
      await sync.runSync();
    },
  };
  const readSwipe = (device: TestDevice): Promise<object> =>
    accessStoredData(device, async (learner) => ({
      ...countAnswerEffects(learner),
      markCount: (await listStoredMarks(device)).length,
      cardIndex: learner.flashcards.getState().cardIndex,
    }));

  it('has its mark, review, count and position, or none of them, if the app is killed', async () => {
    expect(await listOutcomes(await killAtEveryOperation(scenario), readSwipe)).toEqual([
      { ...NO_ANSWER, markCount: 0, cardIndex: 0 },
      { ...ONE_ANSWER, markCount: 1, cardIndex: 1 },
    ]);
  });

  it('has all of them if the disk is full for a while', async () => {
    expect(await listOutcomes(await fillDiskAtEveryCommit(scenario), readSwipe)).toEqual([
      { ...ONE_ANSWER, markCount: 1, cardIndex: 1 },
    ]);
  });
});

describe('the app killed at any point', () => {
  it("undoes all of an answer or none, also after pulling another device's review", async () => {
    const devices = await killAtEveryOperation({
      async createDevice() {
        const device = await createSignedInDevice();
        const tablet = await createSecondDevice(device);
        await answerWord(tablet, 'abate', 'miss');
        await syncDevice(tablet);
        return device;
      },
      async runActions(runtime) {
        const { learner, sync } = requireAccount(runtime);
        const undoAnswer = learner.recordReview('abate', false, 'plan');
        await sync.runSync();
        undoAnswer();
      },
    });

    const outcomes = await listOutcomes(devices, (device) =>
      accessStoredData(device, (learner) => ({
        missCount: learner.progress.getState().getReviewState('abate')?.missCount ?? 0,
        answerCount: countStudyAnswers(learner),
      })),
    );

    expect(outcomes).toEqual(
      [0, 1, 2, 1].map((count) => ({ missCount: count, answerCount: count })),
    );
  });

  it('keeps marks and a reset in the order in which they were made', async () => {
    const devices = await killAtEveryOperation({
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
    });

    expect(
      await listOutcomes(devices, (device) => readSyncedData(device, listStoredMarks)),
    ).toEqual([
      [],
      ['abate.favorite', 'abate.mastered'],
      ['abate.favorite'],
      ['abate.favorite', 'candor.mastered'],
    ]);
  });

  it('gets every record of a pull that has two pages', async () => {
    const records = createManyProgressRecords(MAX_RECORDS_PER_REQUEST + 1);
    const devices = await killAtEveryOperation({
      async createDevice() {
        const device = await createSignedInDevice();
        const { client } = await loadAccount(device);
        for (const progress of chunk(records, MAX_RECORDS_PER_REQUEST))
          await putChanges(client, { progress });
        return device;
      },
      runActions: (runtime) => requireAccount(runtime).sync.runSync(),
    });

    const outcomes = await listOutcomes(devices, async (device) => {
      await syncDevice(device);
      return (await listStoredMarks(device)).length;
    });

    expect(outcomes).toEqual([records.length]);
  });
});
