import type { AxiosAdapter } from 'axios';
import fc from 'fast-check';

import { createMemoryServer } from '@/dev/memory-server/memory-server';
import { createSignedInDevice, type TestDevice } from '@/e2e/support/test-device';
import { MILLISECONDS_PER_DAY } from '@/shared/time/local-date';
import { loadAppRuntime, type AppRuntime } from '@/stores/app-runtime';

const WORD_IDS = ['abate', 'candor'];
const FIELDS = ['favorite', 'mastered'] as const;
const NETWORK_FAULTS = [
  'none',
  'request_dropped',
  'response_dropped',
  'repeated',
  'reordered',
  'slow_response',
] as const;
const PROPERTY_OPTIONS = { seed: 20_270_107, numRuns: 60 };

const fields = fc.constantFrom(...FIELDS);
const clockErrors = fc.constantFrom(0, 365 * MILLISECONDS_PER_DAY, -MILLISECONDS_PER_DAY);
const steadyClockActions = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constant('mark'),
      wordId: fc.constantFrom(...WORD_IDS),
      field: fields,
      value: fc.boolean(),
    }),
  },
  {
    weight: 4,
    arbitrary: fc.record({ type: fc.constant('sync'), fault: fc.constantFrom(...NETWORK_FAULTS) }),
  },
  fc.record({ type: fc.constant('reset'), field: fields }),
  fc.record({ type: fc.constant('restart') }),
);
const allActions = fc.oneof(
  { weight: 5, arbitrary: steadyClockActions },
  fc.record({ type: fc.constant('clock_jump'), clockErrorMs: clockErrors }),
);

type Action = typeof allActions extends fc.Arbitrary<infer Value> ? Value : never;
type Step = [deviceIndex: 0 | 1 | 2, action: Action];

interface SimulatedDevice {
  performAction: (action: Action) => Promise<void>;
  /** Returns the marks that are set, as `wordId.field`. */
  listMarks: () => string[];
}

/** Applies `fault` to requests. A reordered push fails now and reaches the server later. */
function injectFault(
  server: AxiosAdapter,
  fault: (typeof NETWORK_FAULTS)[number],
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

async function createSimulatedDevice(
  server: AxiosAdapter,
  initialClockErrorMs: number,
): Promise<SimulatedDevice> {
  let clockErrorMs = initialClockErrorMs;
  const delayedPushes: (() => unknown)[] = [];
  const device: TestDevice = await createSignedInDevice({
    server,
    getCurrentTime: () => Date.now() + clockErrorMs,
  });
  let runtime: AppRuntime = await loadAppRuntime(device);

  return {
    async performAction(action) {
      const { learner, account } = runtime.session.getState();
      jest.advanceTimersByTime(5000);
      if (action.type === 'mark')
        learner.progress.changeProgress(action.wordId, { [action.field]: action.value });
      if (action.type === 'reset') learner.progress.resetField(action.field);
      if (action.type === 'clock_jump') clockErrorMs = action.clockErrorMs;
      if (action.type === 'restart') runtime = await loadAppRuntime(device);
      if (action.type === 'sync') {
        const earlierPushes = delayedPushes.splice(0);
        device.server = injectFault(server, action.fault, delayedPushes);
        await account?.sync.runSync().catch(() => undefined);
        for (const deliverPush of earlierPushes) await deliverPush();
      }
      await runtime.database.flushWrites();
    },
    listMarks() {
      const { getProgress } = runtime.session.getState().learner.progress.getState();
      return WORD_IDS.flatMap((wordId) =>
        FIELDS.filter((field) => getProgress(wordId)[field]).map((field) => `${wordId}.${field}`),
      );
    },
  };
}

/** Runs `steps` on three devices, syncs each twice, and returns each device's marks. */
async function simulateDevices(initialClockErrors: number[], steps: Step[]): Promise<string[][]> {
  const server = createMemoryServer();
  const devices = await Promise.all(
    initialClockErrors.map((error) => createSimulatedDevice(server, error)),
  );
  for (const [deviceIndex, action] of steps) await devices[deviceIndex]?.performAction(action);
  for (const device of [...devices, ...devices])
    await device.performAction({ type: 'sync', fault: 'none' });
  return devices.map((device) => device.listMarks());
}

/** Returns the marks that `steps` would leave on one device with no sync. */
function listExpectedMarks(steps: Step[]): string[] {
  const marks = new Set<string>();
  for (const [, action] of steps) {
    if (action.type === 'mark')
      marks[action.value ? 'add' : 'delete'](`${action.wordId}.${action.field}`);
    if (action.type === 'reset')
      WORD_IDS.forEach((wordId) => marks.delete(`${wordId}.${action.field}`));
  }
  return [...marks].sort();
}

const threeClockErrors = fc.array(clockErrors, { minLength: 3, maxLength: 3 });
const createSteps = (actions: fc.Arbitrary<Action>): fc.Arbitrary<Step[]> =>
  fc.array(fc.tuple(fc.constantFrom(0, 1, 2), actions), { minLength: 10, maxLength: 40 });

beforeEach(() => jest.useFakeTimers());

it('three devices with constant clock offsets end with the latest change to every field', () =>
  fc.assert(
    fc.asyncProperty(threeClockErrors, createSteps(steadyClockActions), async (errors, steps) => {
      const expectedMarks = listExpectedMarks(steps);

      expect(await simulateDevices(errors, steps)).toEqual([
        expectedMarks,
        expectedMarks,
        expectedMarks,
      ]);
    }),
    PROPERTY_OPTIONS,
  ));

it('three devices whose clocks jump still converge', () =>
  fc.assert(
    fc.asyncProperty(threeClockErrors, createSteps(allActions), async (errors, steps) => {
      const [firstMarks, ...otherMarks] = await simulateDevices(errors, steps);

      expect(otherMarks).toEqual([firstMarks, firstMarks]);
    }),
    PROPERTY_OPTIONS,
  ));

it("keeps a mark made during a pull, after another device's reset", async () => {
  const server = createMemoryServer();
  let duringPull: (() => Promise<void>) | undefined;
  const phone = await createSimulatedDevice(async (request) => {
    const response = await server(request);
    await duringPull?.();
    return response;
  }, 0);
  const tablet = await createSimulatedDevice(server, 0);
  duringPull = async () => {
    duringPull = undefined;
    await tablet.performAction({ type: 'reset', field: 'mastered' });
    await tablet.performAction({ type: 'sync', fault: 'none' });
    await phone.performAction({ type: 'mark', wordId: 'abate', field: 'mastered', value: true });
  };

  await phone.performAction({ type: 'sync', fault: 'none' });
  await phone.performAction({ type: 'sync', fault: 'none' });

  expect(phone.listMarks()).toEqual(['abate.mastered']);
});
