import type { Services } from '@/services/services';
import { createStore } from 'zustand/vanilla';

import { createFakeAdService } from './fake-ad-service';
import { createFakeAudioPlayer, type FakeAudioPlayer } from './fake-audio-player';
import { createFakeBilling, type FakeBilling } from './fake-billing';
import { createFakeFileExchange, type FakeFileExchange } from './fake-file-exchange';
import { createFakeLogger, type FakeLogger } from './fake-logger';
import { createFakeMailComposer, type FakeMailComposer } from './fake-mail-composer';
import { createFakeReminderScheduler, type FakeReminderScheduler } from './fake-reminder-scheduler';
import { createFakeSecureStorage } from './fake-secure-storage';
import { createFakeSpeechSynthesizer, type FakeSpeechSynthesizer } from './fake-speech-synthesizer';
import { createFakeWidgetHost, type FakeWidgetHost } from './fake-widget-host';
import { createMemoryAudioCache, type MemoryAudioCache } from './memory-audio-cache';
import { createMemorySqlite, type MemorySqlite } from './memory-sqlite';
import { createMemoryStorage, type MemoryStorage } from './memory-storage';
import { createSeededRandom } from './seeded-random';

/** A fake for every service but the catalog, the dictionary and those that reach the server. */
export interface DeviceFakes extends Omit<
  Services,
  'catalog' | 'dictionary' | 'httpClient' | 'identity'
> {
  logger: FakeLogger;
  sqlite: MemorySqlite;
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

export function createDeviceFakes(createUuid: () => string): DeviceFakes {
  return {
    config: {
      appVersion: '1.2.3',
      apiUrl: 'https://api.wordlark.example',
      supportEmail: 'support@wordlark.example',
    },
    getCurrentTime: () => Date.now(),
    random: createSeededRandom(1),
    createUuid,
    logger: createFakeLogger(),
    sqlite: createMemorySqlite(),
    storage: createMemoryStorage(),
    secureStorage: createFakeSecureStorage(createMemoryStorage()),
    network: createStore((): { isOnline: boolean } => ({ isOnline: true })),
    speech: createFakeSpeechSynthesizer(),
    audio: createFakeAudioPlayer(),
    audioCache: createMemoryAudioCache((key, { extension }) => `${key}.${extension}`),
    mail: createFakeMailComposer(),
    files: createFakeFileExchange(),
    DateTimePicker: () => null,
    reminders: createFakeReminderScheduler(),
    ads: createFakeAdService(),
    billing: createFakeBilling(createUuid),
    widgets: createFakeWidgetHost(),
  };
}
