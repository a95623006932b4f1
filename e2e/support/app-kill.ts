import { dequal } from 'dequal';

import { WRITE_RETRY_DELAY_MS } from '@/services/storage/device-database';
import { loadAppRuntime, type AppRuntime } from '@/stores/app-runtime';

import { createTestDevice, type TestDevice } from './test-device';

export interface FaultScenario {
  createDevice: () => TestDevice | Promise<TestDevice>;
  runActions: (runtime: AppRuntime) => unknown;
}

/**
 * Returns a view of `device` that calls `isRunning` before each commit, AsyncStorage write, keychain
 * write, audio deletion and request. If it returns false, the operation has no effect.
 */
function guardOperations(device: TestDevice, isRunning: () => boolean): TestDevice {
  const { httpClient, identity, sqlite, storage, secureStorage, audioCache, ...services } = device;

  function guardOperation<Arguments extends unknown[], Result>(
    operation: (...parameters: Arguments) => Promise<Result>,
  ): typeof operation {
    return (...parameters) =>
      isRunning() ? operation(...parameters) : Promise.reject(new Error('The app was killed'));
  }

  return createTestDevice({
    ...services,
    server: guardOperation(device.server),
    sqlite: {
      ...sqlite,
      async openDatabase() {
        const connection = await sqlite.openDatabase();
        const executeCommit = guardOperation(connection.execAsync);
        return {
          ...connection,
          execAsync: (sql) => (sql === 'COMMIT' ? executeCommit(sql) : connection.execAsync(sql)),
        };
      },
    },
    storage: {
      ...storage,
      setItem: guardOperation(storage.setItem),
      removeItem: guardOperation(storage.removeItem),
    },
    secureStorage: {
      ...secureStorage,
      setItemAsync: guardOperation(secureStorage.setItemAsync),
      deleteItemAsync: guardOperation(secureStorage.deleteItemAsync),
    },
    audioCache: {
      ...audioCache,
      deleteAllAudio() {
        if (isRunning()) audioCache.deleteAllAudio();
      },
    },
  });
}

async function runUntilKilled(
  { createDevice, runActions }: FaultScenario,
  operationLimit: number,
): Promise<{ device: TestDevice; wasKilled: boolean }> {
  const device = await createDevice();
  let operationCount = 0;
  const guardedDevice = guardOperations(device, () => {
    operationCount += 1;
    return operationCount <= operationLimit;
  });

  try {
    const runtime = await loadAppRuntime(guardedDevice);
    await runActions(runtime);
  } catch (error) {
    if (operationCount <= operationLimit) throw error;
  }
  // Lets the writes and requests that run in the background finish.
  await jest.advanceTimersByTimeAsync(0);
  return { device, wasKilled: operationCount > operationLimit };
}

/**
 * Runs the scenario once for each of its operations, on a new device and server, and kills the app before
 * that operation. Returns the devices, from the earliest kill to the complete run. Needs fake timers.
 */
export async function killAtEveryOperation(scenario: FaultScenario): Promise<TestDevice[]> {
  const devices: TestDevice[] = [];
  for (;;) {
    const { device, wasKilled } = await runUntilKilled(scenario, devices.length);
    devices.push(device);
    if (!wasKilled) return devices;
  }
}

/**
 * Runs the scenario once for each of its commits, with the disk full from that commit until the actions
 * have ended. The app then retries its writes. Returns the devices. Needs fake timers.
 */
export async function fillDiskAtEveryCommit(scenario: FaultScenario): Promise<TestDevice[]> {
  const devices: TestDevice[] = [];
  for (;;) {
    const device = await scenario.createDevice();
    device.sqlite.remainingCommitCount = devices.length;
    try {
      await scenario.runActions(await loadAppRuntime(device));
    } catch (error) {
      if (device.sqlite.remainingCommitCount > 0) throw error;
    }
    await jest.advanceTimersByTimeAsync(0);
    if (device.sqlite.remainingCommitCount > 0) return devices;

    device.sqlite.remainingCommitCount = Infinity;
    await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);
    devices.push(device);
  }
}

/** Reads an outcome from each of `devices`, and returns them without consecutive repeats. */
export async function listOutcomes<Outcome>(
  devices: TestDevice[],
  readOutcome: (device: TestDevice) => Promise<Outcome>,
): Promise<Outcome[]> {
  const outcomes: Outcome[] = [];
  for (const device of devices) {
    const outcome = await readOutcome(device);
    if (!dequal(outcome, outcomes.at(-1))) outcomes.push(outcome);
  }
  return outcomes;
}
