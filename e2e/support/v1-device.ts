import { createFakeSecureStorage } from '@/dev/fakes/fake-secure-storage';
import { createMemoryStorage, type MemoryStorage } from '@/dev/fakes/memory-storage';
import { readSession } from '@/services/auth/session-storage';

import { createSignedInDevice, createTestDevice, type TestDevice } from './test-device';

function createFixtureStorage(values: object): MemoryStorage {
  return createMemoryStorage(
    Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]),
  );
}

/** Creates a device as release 1.0.0 left it. It is offline, so no server supplies what it fails to read. */
export function createV1Device(fixture: { storage: object; keychain: object }): TestDevice {
  const device = createTestDevice({
    storage: createFixtureStorage(fixture.storage),
    secureStorage: createFakeSecureStorage(createFixtureStorage(fixture.keychain)),
  });
  device.network.setState({ isOnline: false });
  return device;
}

/** Returns the text of a shard in which release 1.0.0 stored `records` as unsent. */
export function createUnsentShard(records: unknown[]): string {
  const data = records.map((record) => ({ record, isUnsent: true }));
  return JSON.stringify({ version: 1, data });
}

/** Puts `device` online, with its session leading to a new account. Returns another device of that account. */
export async function connectToNewAccount(device: TestDevice): Promise<TestDevice> {
  const otherDevice = await createSignedInDevice();
  const session = await readSession(otherDevice.secureStorage);
  device.server = (request) => {
    request.headers.Authorization = `Bearer ${session?.sessionToken}`;
    return otherDevice.server(request);
  };
  device.network.setState({ isOnline: true });
  return otherDevice;
}
