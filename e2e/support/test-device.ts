import { randomUUID } from 'node:crypto';

import axios, { type AxiosAdapter } from 'axios';

import { createDeviceFakes, type DeviceFakes } from '@/dev/fakes/device-fakes';
import { createFakeIdentityProvider } from '@/dev/fakes/fake-identity-provider';
import { createMemoryServer } from '@/dev/memory-server/memory-server';
import type { Services } from '@/services/services';
import { bundledCatalog } from '@/shared/catalog/bundled-catalog';
import type { Word } from '@/shared/catalog/word-schema';
import type { ProgressFields } from '@/shared/progress/word-progress';
import { loadAppRuntime } from '@/stores/app-runtime';
import type { LearnerStores } from '@/stores/learner-stores';

import { testDictionary } from './test-dictionary';

/** A phone: services whose state outlives a launch of the app. */
export interface TestDevice extends DeviceFakes, Omit<Services, keyof DeviceFakes> {
  /** Answers the device's requests. A test can replace it to inject a fault. */
  server: AxiosAdapter;
}

/** Creates a device on which the app has never run. */
export function createTestDevice(overrides: Partial<TestDevice> = {}): TestDevice {
  const httpClient = axios.create({
    adapter: (config) =>
      new Promise((resolve, reject) => {
        config.signal?.addEventListener?.('abort', () => reject(new Error('Request aborted')));
        if (device.network.getState().isOnline) device.server(config).then(resolve, reject);
        else reject(new Error('Network Error'));
      }),
  });
  const device: TestDevice = {
    ...createDeviceFakes(randomUUID),
    dictionary: testDictionary,
    catalog: bundledCatalog,
    server: createMemoryServer(),
    httpClient,
    identity: createFakeIdentityProvider(httpClient),
    ...overrides,
  };
  return device;
}

/** Creates a device on which a guest has completed onboarding. */
export async function createGuestDevice(overrides: Partial<TestDevice> = {}): Promise<TestDevice> {
  const device = createTestDevice(overrides);
  const { installation, database } = await loadAppRuntime(device);
  installation.updateValue({ hasCompletedOnboarding: true });
  await database.flushWrites();
  return device;
}

/** Creates a device that is signed in to the Google test account and has restored it. */
export async function createSignedInDevice(
  overrides: Partial<TestDevice> = {},
): Promise<TestDevice> {
  const device = createTestDevice(overrides);
  const { session, database } = await loadAppRuntime(device);
  await session.signIn('google');
  await session.getState().account?.sync.runSync();
  await database.flushWrites();
  return device;
}

/** Runs one sync on `device`, without a screen. */
export async function syncDevice(device: TestDevice): Promise<void> {
  const { session, database } = await loadAppRuntime(device);
  await session.getState().account?.sync.runSync();
  await database.flushWrites();
}

/** Runs `access` on all the data stored on `device`, without a screen, and stores its changes. */
export async function accessStoredData<Result>(
  device: TestDevice,
  access: (learner: LearnerStores) => Result | Promise<Result>,
): Promise<Result> {
  const { session, database } = await loadAppRuntime(device);
  const { learner } = session.getState();
  for (const store of Object.values(learner.collections)) await store.loadRecords({ type: 'all' });
  const result = await access(learner);
  await database.flushWrites();
  return result;
}

export function seedProgress(
  device: TestDevice,
  words: readonly Word[],
  fields: Partial<ProgressFields>,
): Promise<void> {
  return accessStoredData(device, ({ progress }) =>
    progress.changeManyWords(words.map((word) => [word.id, fields])),
  );
}

/** Returns the word's stored fields, with its current review state as `review`. */
export function readStoredProgress(device: TestDevice, word: Word): Promise<ProgressFields> {
  return accessStoredData(device, ({ progress }) => ({
    ...progress.getState().getProgress(word.id),
    review: progress.getState().getReviewState(word.id),
  }));
}
