import type { Response } from 'express';

import {
  createSecondDevice,
  listStoredMarks,
  listStoredPrompts,
  loadAccount,
} from '@/e2e/support/account-data';
import {
  createStubEnvironment,
  sendReply,
  startModelStub,
  writeChunk,
  type ModelHandler,
  type ModelStub,
} from '@/e2e/support/model-stub';
import { startRestartableServer, type RestartableServer } from '@/e2e/support/restartable-server';
import { createSignedInDevice, type TestDevice } from '@/e2e/support/test-device';
import { fetchUsage } from '@/services/api/ai-api';
import { getRequestFailure } from '@/services/api/request-error';
import type { Account } from '@/stores/account/account';

const PROMPT = 'What does abate mean?';
const sendAnswer: ModelHandler = (response) => sendReply(response, ['To lessen.']);

let model: ModelStub;
let server: RestartableServer;
let device: TestDevice;
let account: Account;

beforeAll(async () => {
  model = await startModelStub(sendAnswer);
  server = await startRestartableServer(createStubEnvironment(model));
});

afterAll(() => Promise.all([model.close(), server.closeServer()]));

beforeEach(async () => {
  await server.databaseClient.query('delete from users');
  device = await createSignedInDevice({ server: server.adapter });
  account = await loadAccount(device);
});

/** Syncs a mark, calls `injectFault` during its push, and resolves to the failure of that sync. */
async function interruptSync(injectFault: () => Promise<unknown>): Promise<unknown> {
  account.learner.progress.changeProgress('abate', { mastered: true });
  return server.interruptPush(() => account.sync.runSync().catch(getRequestFailure), injectFault);
}

/** Makes the model stop after the first chunk of its next reply, and resolves to that open reply. */
function pauseNextReply(): Promise<Response> {
  return new Promise((resolve) => {
    model.handleRequest = (response) => {
      model.handleRequest = sendAnswer;
      writeChunk(response, 'To ');
      resolve(response);
    };
  });
}

async function expectMarkStoredOnce(): Promise<void> {
  const { rows } = await server.databaseClient.query('select collection from synced_records');
  expect(rows).toEqual([{ collection: 'progress' }]);
  expect(await listStoredMarks(await createSecondDevice(device))).toEqual(['abate.mastered']);
}

async function expectAnswerStoredOnce(): Promise<void> {
  expect(await listStoredPrompts(await createSecondDevice(device))).toEqual([PROMPT]);
  expect(account.learner.history.getState().listQueries()).toMatchObject([
    { response: 'To lessen.' },
  ]);
  expect(await fetchUsage(account.client)).toMatchObject({ aiCalls: 1 });
}

describe('the server killed with SIGKILL', () => {
  it('in mid-sync stores the mark once at the next sync', async () => {
    expect(await interruptSync(server.killServer)).toBe('unreachable');
    await server.restartServer();

    await account.sync.runSync();

    await expectMarkStoredOnce();
  });

  it('in mid-answer stores and counts the retried question once', async () => {
    const pausedReply = pauseNextReply();
    const failure = account.conversation.askQuestion(PROMPT).catch(getRequestFailure);
    await pausedReply;
    await server.killServer();
    expect(await failure).toBe('unreachable');
    await server.restartServer();

    await account.conversation.retryQuestion();

    await expectAnswerStoredOnce();
  });
});

describe('the server whose database connections are dropped', () => {
  it('in mid-sync stores the mark once at the next sync', async () => {
    expect(await interruptSync(server.dropConnections)).toBe('server_failed');

    await account.sync.runSync();

    await expectMarkStoredOnce();
  });

  it('in mid-answer completes the answer and counts it once', async () => {
    const pausedReply = pauseNextReply();
    const answer = account.conversation.askQuestion(PROMPT);
    const reply = await pausedReply;

    await server.dropConnections();
    sendReply(reply, ['lessen.']);
    await answer;

    await expectAnswerStoredOnce();
  });
});
