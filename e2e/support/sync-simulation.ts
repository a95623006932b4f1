import type { AxiosAdapter } from 'axios';

import { createMemoryServer } from '@/dev/memory-server/memory-server';
import { loadAppRuntime } from '@/stores/app-runtime';
import { listRecords } from '@/stores/persistence/record-store';

import { requireAccount } from './account-data';
import { advanceDays } from './study-data';
import { createTestDevice, type TestDevice } from './test-device';

export const NETWORK_FAULTS = [
  'none',
  'request_dropped',
  'response_dropped',
  'repeated',
  'reordered',
  'slow_response',
] as const;
type NetworkFault = (typeof NETWORK_FAULTS)[number];
type MarkField = 'favorite' | 'bookmarked';

export type Edit =
  | { type: 'mark'; wordId: string; field: MarkField; value: boolean }
  | { type: 'reset'; field: MarkField | 'review' }
  | { type: 'answer'; wordId: string; isCorrect: boolean }
  | { type: 'undo' }
  | { type: 'note'; wordId: string; mode: 'append' | 'replace' | 'delete' };

export type Action =
  | Edit
  /** `editDuringPush` is made while the first push is in flight, if there is a push. */
  | { type: 'sync'; fault: NetworkFault; editDuringPush?: Edit }
  | { type: 'restart' }
  | { type: 'next_day' }
  | { type: 'clock_jump'; clockErrorMs: number };

export type Step = [deviceIndex: number, action: Action];

/** What the edits of every device should leave, taken in the order in which they really happened. */
export interface ExpectedData {
  /** The marks that are set, as `wordId.field`. */
  marks: Set<string>;
  /** The reviews that no undo or reset has dropped. */
  activeReviewIds: Set<string>;
  /** Each text typed into a note, unless a device that showed it has removed it. */
  noteTexts: Set<string>;
}

interface SimulatedDevice {
  device: TestDevice;
  performAction: (action: Action) => Promise<void>;
}

/** Applies `fault` to requests. A reordered push fails now and reaches the server later. */
function injectFault(
  server: AxiosAdapter,
  fault: NetworkFault,
  delayedPushes: (() => unknown)[],
): AxiosAdapter {
  return async (request) => {
    if (fault === 'slow_response')
      return server(request).finally(() => jest.advanceTimersByTime(20_000));
    if (request.method !== 'put' || fault === 'none') return server(request);
    if (fault === 'repeated') return server(request).then(() => server(request));
    if (fault === 'response_dropped') await server(request);
    if (fault === 'reordered') delayedPushes.push(() => server(request));
    throw new Error('Network Error');
  };
}

function deleteMatches(values: Set<string>, isMatch: (value: string) => boolean): void {
  [...values].filter(isMatch).forEach((value) => values.delete(value));
}

async function createSimulatedDevice(
  server: AxiosAdapter,
  initialClockErrorMs: number,
  expected: ExpectedData,
): Promise<SimulatedDevice> {
  let clockErrorMs = initialClockErrorMs;
  const getCurrentTime = (): number => Date.now() + clockErrorMs;
  const device = createTestDevice({ server, getCurrentTime });
  const delayedPushes: (() => unknown)[] = [];
  let runtime = await loadAppRuntime(device);
  let undoStack: (() => void)[] = [];
  await runtime.session.signIn('google');
  await requireAccount(runtime).sync.runSync();
  await runtime.database.flushWrites();

  function performEdit(edit: Edit): void {
    const { progress, collections, recordReview } = requireAccount(runtime).learner;
    jest.advanceTimersByTime(5000);
    switch (edit.type) {
      case 'mark':
        progress.changeProgress(edit.wordId, { [edit.field]: edit.value });
        if (edit.value) expected.marks.add(`${edit.wordId}.${edit.field}`);
        else expected.marks.delete(`${edit.wordId}.${edit.field}`);
        break;
      case 'reset':
        progress.resetField(edit.field);
        if (edit.field === 'review') expected.activeReviewIds.clear();
        else deleteMatches(expected.marks, (mark) => mark.endsWith(edit.field));
        break;
      case 'answer': {
        const undoAnswer = recordReview(edit.wordId, edit.isCorrect, 'plan');
        const reviewId = listRecords(collections.reviews).at(-1)?.id ?? '';
        expected.activeReviewIds.add(reviewId);
        undoStack.push(() => {
          undoAnswer();
          expected.activeReviewIds.delete(reviewId);
        });
        break;
      }
      case 'undo':
        undoStack.pop()?.();
        break;
      case 'note': {
        const shownNote = progress.getState().getProgress(edit.wordId).note;
        const typedText = edit.mode === 'delete' ? '' : `<${device.createUuid().slice(0, 8)}>`;
        const keptText = edit.mode === 'append' ? shownNote : '';
        progress.changeProgress(edit.wordId, { note: keptText + typedText });
        if (!keptText) deleteMatches(expected.noteTexts, (text) => shownNote.includes(text));
        if (typedText) expected.noteTexts.add(typedText);
      }
    }
  }

  async function runSync(fault: NetworkFault, editDuringPush?: Edit): Promise<void> {
    const earlierPushes = delayedPushes.splice(0);
    const faultyServer = injectFault(server, fault, delayedPushes);
    const pendingEdits = editDuringPush ? [editDuringPush] : [];
    device.server = (request) => {
      if (request.method === 'put') pendingEdits.splice(0).forEach(performEdit);
      return faultyServer(request);
    };
    await requireAccount(runtime)
      .sync.runSync()
      .catch((error: unknown) => expect(error).toMatchObject({ failure: 'unreachable' }));
    for (const deliverPush of earlierPushes) await deliverPush();
  }

  async function performAction(action: Action): Promise<void> {
    jest.advanceTimersByTime(5000);
    if (action.type === 'sync') await runSync(action.fault, action.editDuringPush);
    else if (action.type === 'next_day') advanceDays(1);
    else if (action.type === 'clock_jump') clockErrorMs = action.clockErrorMs;
    else if (action.type === 'restart') {
      runtime = await loadAppRuntime(device);
      undoStack = [];
    } else performEdit(action);
    await runtime.database.flushWrites();
  }

  return { device, performAction };
}

/** Runs `steps` on one device for each of `clockErrors`, and then syncs until no push is left. */
export async function simulateDevices(
  clockErrors: number[],
  steps: Step[],
): Promise<{ devices: TestDevice[]; expected: ExpectedData }> {
  const server = createMemoryServer();
  const expected: ExpectedData = {
    marks: new Set(),
    activeReviewIds: new Set(),
    noteTexts: new Set(),
  };
  const simulatedDevices = await Promise.all(
    clockErrors.map((errorMs) => createSimulatedDevice(server, errorMs, expected)),
  );

  for (const [index, action] of steps) await simulatedDevices[index]?.performAction(action);
  // The first round delivers the delayed pushes, and the second any change that its pulls cause.
  for (let round = 0; round < 3; round += 1) {
    for (const { performAction } of simulatedDevices)
      await performAction({ type: 'sync', fault: 'none' });
  }
  return { devices: simulatedDevices.map(({ device }) => device), expected };
}
