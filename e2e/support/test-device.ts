import { randomUUID } from 'node:crypto';

import axios, { type AxiosAdapter } from 'axios';
import { createStore } from 'zustand/vanilla';

import { createFakeAdService } from '@/dev/fakes/fake-ad-service';
import { createFakeAudioPlayer, type FakeAudioPlayer } from '@/dev/fakes/fake-audio-player';
import { createFakeBilling, type FakeBilling } from '@/dev/fakes/fake-billing';
import { createFakeFileExchange, type FakeFileExchange } from '@/dev/fakes/fake-file-exchange';
import { createFakeIdentityProvider } from '@/dev/fakes/fake-identity-provider';
import { createFakeMailComposer, type FakeMailComposer } from '@/dev/fakes/fake-mail-composer';
import {
  createFakeReminderScheduler,
  type FakeReminderScheduler,
} from '@/dev/fakes/fake-reminder-scheduler';
import { createFakeSecureStorage } from '@/dev/fakes/fake-secure-storage';
import {
  createFakeSpeechSynthesizer,
  type FakeSpeechSynthesizer,
} from '@/dev/fakes/fake-speech-synthesizer';
import { createFakeWidgetHost, type FakeWidgetHost } from '@/dev/fakes/fake-widget-host';
import { createMemoryAudioCache, type MemoryAudioCache } from '@/dev/fakes/memory-audio-cache';
import { createMemoryStorage, type MemoryStorage } from '@/dev/fakes/memory-storage';
import { createSeededRandom } from '@/dev/fakes/seeded-random';
import { createMemoryServer } from '@/dev/memory-server/memory-server';
import type { Services } from '@/services/services';
import { bundledCatalog } from '@/shared/catalog/bundled-catalog';
import type { Word } from '@/shared/catalog/word-schema';
import type { ProgressFields } from '@/shared/progress/word-progress';
import { loadAppRuntime } from '@/stores/app-runtime';
import type { LearnerStores } from '@/stores/learner-stores';

/** A phone: services whose state outlives a launch of the app. */
export interface TestDevice extends Services {
  /** Answers the device's requests. A test can replace it to inject a fault. */
  server: AxiosAdapter;
  storage: MemoryStorage;
  speech: FakeSpeechSynthesizer;
  audio: FakeAudioPlayer;
  audioCache: MemoryAudioCache;
  mail: FakeMailComposer;
  files: FakeFileExchange;
  reminders: FakeReminderScheduler;
  billing: FakeBilling;
  widgets: FakeWidgetHost;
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
    config: {
      appVersion: '1.2.3',
      apiUrl: 'https://api.wordlark.example',
      supportEmail: 'support@wordlark.example',
    },
    catalog: bundledCatalog,
    getCurrentTime: () => Date.now(),
    random: createSeededRandom(1),
    createUuid: randomUUID,
    storage: createMemoryStorage(),
    secureStorage: createFakeSecureStorage(createMemoryStorage()),
    network: createStore((): { isOnline: boolean } => ({ isOnline: true })),
    server: createMemoryServer(),
    httpClient,
    identity: createFakeIdentityProvider(httpClient),
    speech: createFakeSpeechSynthesizer(),
    audio: createFakeAudioPlayer(),
    audioCache: createMemoryAudioCache((key, { extension }) => `${key}.${extension}`),
    mail: createFakeMailComposer(),
    files: createFakeFileExchange(),
    DateTimePicker: () => null,
    reminders: createFakeReminderScheduler(),
    ads: createFakeAdService(),
    billing: createFakeBilling(randomUUID),
    widgets: createFakeWidgetHost(),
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

/** Creates a device that is signed in to the Google test account. */
export async function createSignedInDevice(
  overrides: Partial<TestDevice> = {},
): Promise<TestDevice> {
  const device = createTestDevice(overrides);
  const { session, database } = await loadAppRuntime(device);
  await session.signIn('google');
  await database.flushWrites();
  return device;
}

/** Runs one sync on `device`, without a screen. */
export async function syncDevice(device: TestDevice): Promise<void> {
  const { session, database } = await loadAppRuntime(device);
  await session.getState().account?.sync.runSync();
  await database.flushWrites();
}

/** Runs `access` on the data stored on `device`, without a screen, and stores its changes. */
export async function accessStoredData<Result>(
  device: TestDevice,
  access: (learner: LearnerStores) => Result,
): Promise<Result> {
  const { session, database } = await loadAppRuntime(device);
  const result = access(session.getState().learner);
  await database.flushWrites();
  return result;
}

export function seedProgress(
  device: TestDevice,
  words: readonly Word[],
  fields: Partial<ProgressFields>,
): Promise<void> {
  return accessStoredData(device, ({ progress }) =>
    words.forEach((word) => progress.changeProgress(word.id, fields)),
  );
}

export function readStoredProgress(device: TestDevice, word: Word): Promise<ProgressFields> {
  return accessStoredData(device, ({ progress }) => progress.getState().getProgress(word.id));
}
