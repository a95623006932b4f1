import {
  createSecondDevice,
  dumpStorage,
  listStoredMarks,
  requireAccount,
  seedHistory,
} from '@/e2e/support/account-data';
import { interceptRoute, respondWithError, withholdResponse } from '@/e2e/support/server-faults';
import { listLearnerRows } from '@/e2e/support/stored-rows';
import {
  accessStoredData,
  createSignedInDevice,
  syncDevice,
  type TestDevice,
} from '@/e2e/support/test-device';
import { readSession } from '@/services/auth/session-storage';
import { loadAppRuntime, type AppRuntime } from '@/stores/app-runtime';

const PROMPT = 'A private question';
let phone: TestDevice;
let tablet: TestDevice;
let runtime: AppRuntime;

// The phone has a history entry to pull, and two requests to push: a setting, then a mark and a study day.
beforeEach(async () => {
  jest.useFakeTimers();
  phone = await createSignedInDevice();
  tablet = await createSecondDevice(phone);
  await seedHistory(tablet, [PROMPT]);
  runtime = await loadAppRuntime(phone);
  const { progress, settings, studyDays } = requireAccount(runtime).learner;
  settings.changeSettings({ theme: 'dark' });
  progress.changeProgress('abate', { mastered: true });
  studyDays.addAnswer(0);
});

async function runPhoneSync(): Promise<void> {
  requireAccount(runtime).sync.syncInBackground();
  await jest.advanceTimersByTimeAsync(0);
}

async function signInAgain(): Promise<void> {
  phone.server = tablet.server;
  await runtime.session.signIn('google');
  await runPhoneSync();
}

async function expectChangesUploadedOnce(): Promise<void> {
  await syncDevice(tablet);
  expect(await listStoredMarks(tablet)).toEqual(['abate.mastered']);
  expect(
    await accessStoredData(tablet, ({ studyDays }) => studyDays.getState().listStudyDays()),
  ).toMatchObject([{ answerCount: 1 }]);
}

/** After the phone's first push, rejects its requests until it calls `refreshAdapter`. */
function expireTokenAfterFirstPush(refreshAdapter = tablet.server): void {
  let tokenState: 'valid' | 'expired' | 'refreshed' = 'valid';
  phone.server = (request) => {
    if (request.url === '/auth/refresh') {
      tokenState = 'refreshed';
      return refreshAdapter(request);
    }
    if (tokenState === 'expired') return respondWithError('unauthorized')(request);
    if (tokenState === 'valid' && request.method === 'put') tokenState = 'expired';
    return tablet.server(request);
  };
}

describe('a token that expires during a flush', () => {
  it('is refreshed, and the same flush uploads the remaining changes', async () => {
    const refreshAdapter = jest.fn(tablet.server);
    expireTokenAfterFirstPush(refreshAdapter);

    await runPhoneSync();

    expect(refreshAdapter).toHaveBeenCalledTimes(1);
    await expectChangesUploadedOnce();
  });

  it('leaves the remaining changes for the next sign-in if the refresh is rejected', async () => {
    expireTokenAfterFirstPush(respondWithError('unauthorized'));
    await runPhoneSync();
    expect(runtime.session.getState().expiryReason).toBe('token_rejected');

    await signInAgain();

    await expectChangesUploadedOnce();
  });

  it('leaves the remaining changes for the next sync if the refresh gets a 503', async () => {
    expireTokenAfterFirstPush(respondWithError('service_unavailable'));
    await runPhoneSync();
    expect(requireAccount(runtime).sync.getState().unsentCount).toBe(2);

    await runPhoneSync();

    await expectChangesUploadedOnce();
  });
});

describe.each([
  ['pull', 'get'],
  ['push', 'put'],
])('sign-out before the response to a %s arrives', (_name, method) => {
  beforeEach(async () => {
    phone.server = async (request) => {
      const response = await tablet.server(request);
      if (request.method === method) await runtime.session.signOut();
      return response;
    };
    await runPhoneSync();
  });

  it('shows the guest no mark and stores no history', async () => {
    expect(await dumpStorage(phone)).not.toContain(PROMPT);
    expect(await listStoredMarks(phone)).toEqual([]);
  });

  it('uploads the changes once at the next sign-in', async () => {
    await signInAgain();

    await expectChangesUploadedOnce();
  });
});

describe('Delete account while a quiz is being generated', () => {
  it('leaves nothing of the account on the device', async () => {
    interceptRoute(phone, '/ai/quiz', withholdResponse);
    const { learner, quizGenerator } = requireAccount(runtime);
    const quiz = learner.quizzes.createAiQuiz(
      { exam: 'GRE', filter: 'all', questionCount: 5 },
      'A',
    );

    await Promise.allSettled([
      quizGenerator.generateQuestions(quiz),
      runtime.session.deleteAccount(),
    ]);
    await runtime.database.flushWrites();

    expect(await listLearnerRows(phone)).toEqual([]);
  });
});

describe('sign-out during a token refresh', () => {
  it('does not store the refreshed session', async () => {
    const KEYCHAIN_DELAY_MS = 100;
    const { deleteItemAsync } = phone.secureStorage;
    phone.secureStorage.deleteItemAsync = async (key) => {
      await deleteItemAsync(key);
      await new Promise((resolve) => setTimeout(resolve, KEYCHAIN_DELAY_MS));
    };
    expireTokenAfterFirstPush((request) => {
      void runtime.session.signOut();
      return tablet.server(request);
    });

    await runPhoneSync();
    await jest.advanceTimersByTimeAsync(KEYCHAIN_DELAY_MS);

    expect(await readSession(phone.secureStorage)).toBeUndefined();
  });
});
