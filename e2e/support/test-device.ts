import { randomUUID } from 'node:crypto';

import { createFakeAudioPlayer, type FakeAudioPlayer } from '@/dev/fakes/fake-audio-player';
import { createFakeMailComposer, type FakeMailComposer } from '@/dev/fakes/fake-mail-composer';
import {
  createFakeSpeechSynthesizer,
  type FakeSpeechSynthesizer,
} from '@/dev/fakes/fake-speech-synthesizer';
import { createMemoryStorage, type MemoryStorage } from '@/dev/fakes/memory-storage';
import { createSeededRandom } from '@/dev/fakes/seeded-random';
import type { Services } from '@/services/services';
import { bundledCatalog } from '@/shared/catalog/bundled-catalog';
import type { Word } from '@/shared/catalog/word-schema';
import type { ProgressFields } from '@/shared/progress/word-progress';
import { loadAppRuntime } from '@/stores/app-runtime';
import type { LearnerStores } from '@/stores/learner-stores';

/** A phone: services whose state outlives a launch of the app. */
export interface TestDevice extends Services {
  storage: MemoryStorage;
  speech: FakeSpeechSynthesizer;
  audio: FakeAudioPlayer;
  mail: FakeMailComposer;
}

/** Creates a device on which the app has never run. */
export function createTestDevice(overrides: Partial<TestDevice> = {}): TestDevice {
  return {
    config: { appVersion: '1.2.3', supportEmail: 'support@wordlark.example' },
    catalog: bundledCatalog,
    getCurrentTime: () => Date.now(),
    random: createSeededRandom(1),
    createUuid: randomUUID,
    storage: createMemoryStorage(),
    speech: createFakeSpeechSynthesizer(),
    audio: createFakeAudioPlayer(),
    mail: createFakeMailComposer(),
    ...overrides,
  };
}

/** Creates a device on which a guest has completed onboarding. */
export async function createGuestDevice(overrides: Partial<TestDevice> = {}): Promise<TestDevice> {
  const device = createTestDevice(overrides);
  const { installation, database } = await loadAppRuntime(device);
  installation.updateValue({ hasCompletedOnboarding: true });
  await database.flushWrites();
  return device;
}

/** Runs `access` on the data stored on `device`, without a screen, and stores its changes. */
export async function accessStoredData<Result>(
  device: TestDevice,
  access: (learner: LearnerStores) => Result,
): Promise<Result> {
  const { learner, database } = await loadAppRuntime(device);
  const result = access(learner);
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
