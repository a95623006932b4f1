import { deviceServices } from '@/services/device-services';
import type { Services } from '@/services/services';

import { BrowserDateTimePicker } from './fakes/browser-date-time-picker';
import { browserDictionary } from './fakes/browser-dictionary';
import { browserFileExchange } from './fakes/browser-file-exchange';
import { browserSqlite } from './fakes/browser-sqlite';
import { createFakeSecureStorage } from './fakes/fake-secure-storage';
import { createMemoryAudioCache } from './fakes/memory-audio-cache';

/** Stand-ins for the device services that a browser lacks. */
export function createBrowserServices(): Partial<Services> {
  return {
    sqlite: browserSqlite,
    dictionary: browserDictionary,
    files: browserFileExchange,
    DateTimePicker: BrowserDateTimePicker,
    secureStorage: createFakeSecureStorage(deviceServices.storage),
    audioCache: createMemoryAudioCache((_key, { bytes }) => URL.createObjectURL(new Blob([bytes]))),
  };
}
