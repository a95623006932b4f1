import { createFakeSecureStorage } from '@/dev/fakes/fake-secure-storage';
import { createMemoryStorage } from '@/dev/fakes/memory-storage';
import type { KeyValueStorage } from '@/services/storage/key-value-storage';
import { loadAppRuntime, type AppRuntime } from '@/stores/app-runtime';

import { createTestDevice, type TestDevice } from './test-device';

export interface KillScenario {
  createDevice: (overrides: Partial<TestDevice>) => Promise<TestDevice>;
  runActions: (runtime: AppRuntime) => unknown;
}

function observeWrites(storage: KeyValueStorage, onBeforeWrite: () => void): KeyValueStorage {
  return {
    ...storage,
    setItem(key, value) {
      onBeforeWrite();
      return storage.setItem(key, value);
    },
    removeItem(key) {
      onBeforeWrite();
      return storage.removeItem(key);
    },
  };
}

/** Runs the scenario, and returns a copy of the device taken after `operationLimit` operations. */
async function runUntilKilled(
  { createDevice, runActions }: KillScenario,
  operationLimit: number,
): Promise<{ device: TestDevice; wasKilled: boolean }> {
  const keychain = createMemoryStorage();
  const device = await createDevice({ secureStorage: createFakeSecureStorage(keychain) });
  const { server } = device;
  let operationCount = 0;
  let killedDevice: TestDevice | undefined;

  function copyDevice(): TestDevice {
    const copy = createTestDevice({
      server,
      storage: createMemoryStorage(device.storage.values),
      secureStorage: createFakeSecureStorage(createMemoryStorage(keychain.values)),
    });
    device.audioCache.urisByKey.forEach((uri, key) => copy.audioCache.urisByKey.set(key, uri));
    return copy;
  }

  function countOperation(): void {
    if (operationCount === operationLimit) killedDevice = copyDevice();
    operationCount += 1;
  }

  device.server = (request) => {
    countOperation();
    return killedDevice ? Promise.reject(new Error('The app was killed')) : server(request);
  };
  try {
    const runtime = await loadAppRuntime({
      ...device,
      storage: observeWrites(device.storage, countOperation),
      secureStorage: createFakeSecureStorage(observeWrites(keychain, countOperation)),
    });
    await runActions(runtime);
    await runtime.database.flushWrites();
  } catch (error) {
    if (!killedDevice) throw error;
  }
  return { device: killedDevice ?? copyDevice(), wasKilled: killedDevice !== undefined };
}

/**
 * Replays every prefix of the scenario's operations (storage writes, keychain writes and requests),
 * each on a new device and server. Returns the devices, from the empty prefix to the complete run.
 */
export async function replayEveryPrefix(scenario: KillScenario): Promise<TestDevice[]> {
  const devices: TestDevice[] = [];
  for (;;) {
    const { device, wasKilled } = await runUntilKilled(scenario, devices.length);
    devices.push(device);
    if (!wasKilled) return devices;
  }
}
