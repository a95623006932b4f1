import {
  dumpStorage,
  listStoredMarks,
  listStoredPrompts,
  requireAccount,
  seedHistory,
} from '@/e2e/support/account-data';
import {
  fillDiskAtEveryCommit,
  killAtEveryOperation,
  listOutcomes,
  type FaultScenario,
} from '@/e2e/support/app-kill';
import { readSyncedData } from '@/e2e/support/device-sync';
import { listLearnerRows } from '@/e2e/support/stored-rows';
import { changeWord, countStudyAnswers, runAfterLaunch } from '@/e2e/support/study-data';
import {
  accessStoredData,
  createGuestDevice,
  createSignedInDevice,
  syncDevice,
  type TestDevice,
} from '@/e2e/support/test-device';
import { createQuizSession } from '@/e2e/support/test-records';
import { countAnsweredItems } from '@/shared/quiz/quiz';
import { loadAppRuntime } from '@/stores/app-runtime';
import { GUEST_OWNER_ID } from '@/stores/learner-stores';

const PROMPT = 'A private question';
const NOTE = 'A private note';
const FAULTS = [
  ['a kill', killAtEveryOperation],
  ['a full disk', fillDiskAtEveryCommit],
] as const;

beforeEach(() => jest.useFakeTimers());

/** Creates a signed-in device with a synced note, a history entry, its audio and an unsent mark. */
async function createDeviceWithData(): Promise<TestDevice> {
  const device = await createSignedInDevice();
  await changeWord(device, 'candor', { note: NOTE });
  await seedHistory(device, [PROMPT]);
  device.audioCache.storeAudio('answer', { bytes: new Uint8Array(), extension: 'wav' });
  await changeWord(device, 'abate', { mastered: true });
  return device;
}

describe("a guest's sign-in", () => {
  const scenario: FaultScenario = {
    async createDevice() {
      const tablet = await createDeviceWithData();
      await syncDevice(tablet);
      const device = await createGuestDevice({ server: tablet.server });
      await runAfterLaunch(device, ({ progress, recordReview, collections }) => {
        progress.changeProgress('candor', { favorite: true, mastered: true, note: 'Candid' });
        progress.resetField('mastered');
        recordReview('candor', false, 'quiz');
        collections.quizSessions.saveRecords([createQuizSession(2)]);
      });
      return device;
    },
    async runActions(runtime) {
      await runtime.session.signIn('google');
      await requireAccount(runtime).sync.runSync();
    },
  };
  const readAccountData = (device: TestDevice): Promise<object> =>
    accessStoredData(device, async (learner) => ({
      marks: await listStoredMarks(device),
      prompts: await listStoredPrompts(device),
      note: learner.progress.getState().getProgress('candor').note,
      missCount: learner.progress.getState().getReviewState('candor')?.missCount,
      answerCount: countStudyAnswers(learner),
      quizAnswerCounts: learner.quizzes.getState().listQuizzes().map(countAnsweredItems),
    }));

  it.each(FAULTS)("moves the guest's data exactly once despite %s", async (_name, injectFault) => {
    const outcomes = await listOutcomes(await injectFault(scenario), async (device) => ({
      ...(await readSyncedData(device, readAccountData)),
      guestRows: (await listLearnerRows(device)).filter((row) => row.ownerId === GUEST_OWNER_ID),
    }));

    expect(outcomes).toEqual([
      {
        marks: ['abate.mastered', 'candor.favorite'],
        prompts: [PROMPT],
        note: `${NOTE}\n\nCandid`,
        missCount: 1,
        answerCount: 1,
        quizAnswerCounts: [2],
        guestRows: [],
      },
    ]);
  });
});

describe('Clear history', () => {
  const scenario: FaultScenario = {
    createDevice: createDeviceWithData,
    async runActions(runtime) {
      const { learner, sync } = requireAccount(runtime);
      learner.history.clearHistory();
      await sync.runSync();
    },
  };
  const readHistory = async (device: TestDevice): Promise<object> => ({
    isTextInFile: (await dumpStorage(device)).includes(PROMPT),
    prompts: await readSyncedData(device, listStoredPrompts),
  });

  it('has no effect or leaves no text in the file if the app is killed', async () => {
    expect(await listOutcomes(await killAtEveryOperation(scenario), readHistory)).toEqual([
      { isTextInFile: true, prompts: [PROMPT] },
      { isTextInFile: false, prompts: [] },
    ]);
  });

  it('leaves no text in the file if the disk is full for a while', async () => {
    expect(await listOutcomes(await fillDiskAtEveryCommit(scenario), readHistory)).toEqual([
      { isTextInFile: false, prompts: [] },
    ]);
  });
});

describe('sign-out', () => {
  const scenario: FaultScenario = {
    createDevice: createDeviceWithData,
    runActions: ({ session }) => session.signOut(),
  };
  const SIGNED_IN = { isSignedIn: true, hasPrivateText: true, audioCount: 1 };
  const SIGNED_OUT = { isSignedIn: false, hasPrivateText: false, audioCount: 0 };
  const readAfterRestart = async (device: TestDevice): Promise<typeof SIGNED_IN> => ({
    isSignedIn: await runAfterLaunch(device, ({ ownerId }) => ownerId !== GUEST_OWNER_ID),
    hasPrivateText: /A private|ada@example\.com/.test(await dumpStorage(device)),
    audioCount: device.audioCache.urisByKey.size,
  });

  it('has no effect or leaves no synced text or audio if the app is killed', async () => {
    const devices = await killAtEveryOperation(scenario);

    expect(await listOutcomes(devices, readAfterRestart)).toEqual([SIGNED_IN, SIGNED_OUT]);
  });

  it('leaves no synced text or audio if the disk is full for a while', async () => {
    const devices = await fillDiskAtEveryCommit(scenario);

    expect(await listOutcomes(devices, readAfterRestart)).toEqual([SIGNED_OUT]);
  });

  it.each(FAULTS)(
    'keeps everything for the next sign-in despite %s',
    async (_name, injectFault) => {
      const outcomes = await listOutcomes(await injectFault(scenario), async (device) => ({
        marks: await readSyncedData(device, listStoredMarks),
        prompts: await listStoredPrompts(device),
      }));

      expect(outcomes).toEqual([{ marks: ['abate.mastered'], prompts: [PROMPT] }]);
    },
  );
});

describe('Delete account', () => {
  const scenario: FaultScenario = {
    createDevice: createDeviceWithData,
    runActions: ({ session }) => session.deleteAccount(),
  };
  const DELETED = { marks: [], prompts: [], hasRows: false };

  async function readAfterSync(device: TestDevice): Promise<object> {
    (await loadAppRuntime(device)).session.getState().account?.sync.syncInBackground();
    await jest.advanceTimersByTimeAsync(0);
    return {
      marks: await listStoredMarks(device),
      prompts: await listStoredPrompts(device),
      hasRows: (await listLearnerRows(device)).length > 0,
    };
  }

  it('keeps all of the account or none if the app is killed', async () => {
    expect(await listOutcomes(await killAtEveryOperation(scenario), readAfterSync)).toEqual([
      { marks: ['abate.mastered'], prompts: [PROMPT], hasRows: true },
      DELETED,
    ]);
  });

  it('keeps none of the account if the disk is full for a while', async () => {
    const devices = await fillDiskAtEveryCommit(scenario);

    expect(await listOutcomes(devices, readAfterSync)).toEqual([DELETED]);
  });
});
