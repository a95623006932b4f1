import {
  createSecondDevice,
  dumpStorage,
  listStoredPrompts,
  loadAccount,
  seedHistory,
} from '@/e2e/support/account-data';
import { recordQuestions } from '@/e2e/support/ai-requests';
import { signInAndSync } from '@/e2e/support/device-sync';
import {
  dropRequest,
  interceptRoute,
  respondWithError,
  withholdResponse,
} from '@/e2e/support/server-faults';
import { listLearnerRows } from '@/e2e/support/stored-rows';
import { createSignedInDevice, type TestDevice } from '@/e2e/support/test-device';
import type { Account } from '@/stores/account/account';
import { loadAppRuntime } from '@/stores/app-runtime';

let device: TestDevice;
let account: Account;

beforeEach(async () => {
  device = await createSignedInDevice();
  account = await loadAccount(device);
});

async function restartApp(): Promise<void> {
  await account.database.flushWrites();
  account.closeAccount();
  account = await loadAccount(device);
}

async function askFailingQuestion(prompt: string): Promise<void> {
  const restoreRoute = interceptRoute(device, '/ai/ask', respondWithError('upstream_failed'));
  await expect(account.conversation.askQuestion(prompt)).rejects.toThrow();
  restoreRoute();
}

function listThreadPrompts(): string[] {
  const { lastQueryId } = account.conversation.getState();
  return account.learner.history
    .getState()
    .listThread(lastQueryId)
    .map(({ prompt }) => prompt);
}

it('refers to the previous answer in a follow-up', async () => {
  const questions = recordQuestions(device);

  await account.conversation.askQuestion('Hello');
  await account.conversation.askQuestion('Why?');

  expect(questions[1]).toMatchObject({ previousQueryId: questions[0]?.id });
});

it('sends a failed question with the same id in retryQuestion', async () => {
  interceptRoute(device, '/ai/ask', jest.fn(device.server).mockImplementationOnce(dropRequest));
  const questions = recordQuestions(device);
  await expect(account.conversation.askQuestion('Hello')).rejects.toThrow();

  await account.conversation.retryQuestion();

  expect(questions[0]?.id).toEqual(expect.any(String));
  expect(questions).toEqual([questions[0], questions[0]]);
});

it('restores a draft with its thread after a restart', async () => {
  await account.conversation.askQuestion('First');
  account.conversation.editInput({ draft: 'Why?' });

  await restartApp();

  expect(account.conversation.getState().draft).toBe('Why?');
  expect(listThreadPrompts()).toEqual(['First']);
});

it('retries a failed follow-up in its thread after a restart', async () => {
  await account.conversation.askQuestion('First');
  await askFailingQuestion('Second');
  await restartApp();

  await account.conversation.retryQuestion(account.conversation.getState().pendingQuestions[0]?.id);

  expect(listThreadPrompts()).toEqual(['First', 'Second']);
});

it('keeps the draft and a failed question when a question about a word is asked', async () => {
  await askFailingQuestion('Failed');
  account.conversation.editInput({ draft: 'Typed' });

  account.conversation.startConversation({ wordId: 'abate' });
  await account.conversation.askQuestion('Etymology?');

  expect(account.conversation.getState()).toMatchObject({
    draft: 'Typed',
    pendingQuestions: [{ prompt: 'Failed' }],
  });
});

it('completes a failed question when a sync delivers its answer', async () => {
  const { server } = device;
  interceptRoute(device, '/ai/ask', async (request) => {
    await server(request);
    throw new Error('Network Error');
  });
  await expect(account.conversation.askQuestion('Hello')).rejects.toThrow();

  await account.sync.runSync();

  expect(account.conversation.getState().pendingQuestions).toEqual([]);
  expect(listThreadPrompts()).toEqual(['Hello']);
});

it('deletes the stored questions, and no other draft, in clearConversation', async () => {
  await askFailingQuestion('Failed');
  account.conversation.editInput({ draft: 'Typed' });
  account.learner.drafts.setDraft('question/abate', 'Typed');
  account.learner.drafts.setDraft('feedback', 'Kept');

  account.conversation.clearConversation();
  await restartApp();

  expect(account.conversation.getState()).toMatchObject({ draft: '', pendingQuestions: [] });
  expect(account.learner.drafts.getState()).toEqual({ feedback: 'Kept' });
});

it('leaves no draft or question in progress on the device after sign-out', async () => {
  const { session, database } = await loadAppRuntime(device);
  interceptRoute(device, '/ai/ask', withholdResponse);
  session.getState().learner.drafts.setDraft('feedback', 'Typed');
  const request = session.getState().account?.conversation.askQuestion('Hello');

  await Promise.all([expect(request).rejects.toThrow(), session.signOut()]);
  await database.flushWrites();

  expect(await listLearnerRows(device)).toEqual([]);
});

describe('clearHistory', () => {
  beforeEach(() => account.conversation.askQuestion('First'));

  it('is sent before the next question, which is kept', async () => {
    account.learner.history.clearHistory();

    await account.conversation.askQuestion('Second');

    expect(await listStoredPrompts(await createSecondDevice(device))).toEqual(['Second']);
  });

  it('covers a question that was sent before it and reaches the server after it', async () => {
    const { server } = device;
    interceptRoute(device, '/ai/ask', async (request) => {
      account.learner.history.clearHistory();
      await account.sync.runSync();
      return server(request);
    });

    await account.conversation.askQuestion('Second');
    await account.sync.runSync();

    expect(await listStoredPrompts(await createSecondDevice(device))).toEqual([]);
  });
});

describe('the history after sign-out', () => {
  beforeEach(async () => {
    await seedHistory(device, ['Teach me abate', 'Teach me candor']);
    device.audioCache.urisByKey.set('recitation', 'recitation.wav');
    const { session } = await loadAppRuntime(device);
    await session.signOut();
  });

  it('leaves no text or audio on the device', async () => {
    expect(await dumpStorage(device)).not.toContain('Teach me');
    expect(device.audioCache.urisByKey.size).toBe(0);
  });

  it('is restored at the next sign-in', async () => {
    await signInAndSync(device);

    expect((await listStoredPrompts(device)).sort()).toEqual(['Teach me abate', 'Teach me candor']);
  });
});
