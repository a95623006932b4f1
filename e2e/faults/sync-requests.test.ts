import { randomUUID } from 'node:crypto';

import { ZodError } from 'zod';

import {
  createSecondDevice,
  listStoredMarks,
  listStoredPrompts,
  loadAccount,
  seedHistory,
} from '@/e2e/support/account-data';
import { signInAndSync, syncInBackground } from '@/e2e/support/device-sync';
import { interceptRoute, respondWith, respondWithPortalPage } from '@/e2e/support/server-faults';
import { changeWord, runAfterLaunch } from '@/e2e/support/study-data';
import {
  createGuestDevice,
  createSignedInDevice,
  seedProgress,
  syncDevice,
  type TestDevice,
} from '@/e2e/support/test-device';
import { GRE_STUDY_ORDER } from '@/e2e/support/test-words';
import { createLossyPullRoute, expectWholeAccountStored } from '@/e2e/support/two-year-account';
import { createRecitation } from '@/services/speech/recitation';

let device: TestDevice;

beforeEach(async () => {
  jest.useFakeTimers();
  device = await createSignedInDevice();
});

it('splits a large upload into pushes of at most 512 kB', async () => {
  const { server } = device;
  const pushBodies: string[] = [];
  device.server = (request) => {
    if (request.method === 'put') pushBodies.push(request.data as string);
    return server(request);
  };
  const words = GRE_STUDY_ORDER.slice(0, 400);
  // Each of these characters takes three bytes.
  await seedProgress(device, words, { favorite: true, note: '語'.repeat(500) });

  await syncDevice(device);

  const byteCounts = pushBodies.map((body) => Buffer.byteLength(body));
  expect(byteCounts).toHaveLength(2);
  expect(Math.max(...byteCounts)).toBeLessThanOrEqual(512_000);
  expect(await listStoredMarks(await createSecondDevice(device))).toHaveLength(words.length);
});

it('logs a reply that fails its schema, with the cause', async () => {
  interceptRoute(device, '/sync', respondWith(200, { cursor: 7 }));

  await syncInBackground(device);

  expect(device.logger.entries).toMatchObject([{ cause: { failure: 'invalid_response' } }]);
  expect(device.logger.entries).toHaveProperty('0.cause.cause', expect.any(ZodError));
});

it('resumes the restore of a two-year account at its cursor after a restart', async () => {
  device = await createGuestDevice();
  const cursors: number[] = [];
  interceptRoute(device, '/sync', createLossyPullRoute(cursors));
  await expect(signInAndSync(device)).rejects.toMatchObject({ failure: 'unreachable' });
  await jest.advanceTimersByTimeAsync(0);

  await syncDevice(device);

  const [droppedCursor, resumedCursor] = cursors.slice(9);
  expect(resumedCursor).toBe(droppedCursor);
  await expectWholeAccountStored(device);
});

describe('a captive portal that answers 200 with HTML', () => {
  it.each([
    ['pull', 'get'],
    ['push', 'put'],
  ])('leaves a mark queued when it answers the %s', async (_name, method) => {
    const { server } = device;
    const removePortal = interceptRoute(device, '/sync', (request) =>
      request.method === method ? respondWithPortalPage(request) : server(request),
    );
    await changeWord(device, 'abate', { favorite: true });
    await syncInBackground(device);
    removePortal();
    expect(await listStoredMarks(await createSecondDevice(device))).toEqual([]);

    await syncDevice(device);

    expect(await listStoredMarks(await createSecondDevice(device))).toEqual(['abate.favorite']);
  });

  it('leaves Clear history queued', async () => {
    await seedHistory(device, ['laconic']);
    const removePortal = interceptRoute(device, '/history', respondWithPortalPage);
    await runAfterLaunch(device, ({ history }) => history.clearHistory());
    await syncInBackground(device);
    removePortal();
    expect(await listStoredPrompts(await createSecondDevice(device))).toEqual(['laconic']);

    await syncDevice(device);

    expect(await listStoredPrompts(await createSecondDevice(device))).toEqual([]);
  });

  it("makes a recitation use the device's voice and cache nothing", async () => {
    interceptRoute(device, '/ai/speak', respondWithPortalPage);
    const recitation = createRecitation(
      device,
      (await loadAccount(device)).client,
      { id: randomUUID(), response: 'Laconic means brief.' },
      { voice: 1, accent: 'en-US', rate: 1, isSentenceMode: false },
    );

    void recitation.resumePlayback(new AbortController().signal, () => undefined);
    await jest.advanceTimersByTimeAsync(0);

    expect(device.speech.utterances).toHaveLength(1);
    expect(device.audioCache.urisByKey.size).toBe(0);
  });
});
