import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';

import { bundledCatalog } from '@/shared/catalog/bundled-catalog';

import { expoAudioPlayer } from './audio/expo-audio-player';
import { fileAudioCache } from './audio/file-audio-cache';
import { NativeDateTimePicker } from './date-time-picker/native-date-time-picker';
import { createDictionary } from './dictionary/dictionary';
import { openDictionaryAsset } from './dictionary/expo-dictionary-asset';
import { expoFileExchange } from './files/expo-file-exchange';
import { consoleLogger } from './logging/logger';
import { expoMailComposer } from './mail/expo-mail-composer';
import { createExpoNetworkMonitor } from './network/expo-network-monitor';
import type { Services } from './services';
import { expoSpeechSynthesizer } from './speech/expo-speech-synthesizer';
import { createExpoSqlite } from './storage/expo-sqlite';

const sqlite = createExpoSqlite();

/** The services that need no account and no custom native code, so they also run in Expo Go. */
export const deviceServices = {
  catalog: bundledCatalog,
  getCurrentTime: () => Date.now(),
  random: () => Math.random(),
  createUuid: () => randomUUID(),
  logger: consoleLogger,
  sqlite,
  dictionary: createDictionary(openDictionaryAsset),
  storage: AsyncStorage,
  secureStorage: SecureStore,
  network: createExpoNetworkMonitor(),
  speech: expoSpeechSynthesizer,
  audio: expoAudioPlayer,
  audioCache: fileAudioCache,
  files: expoFileExchange,
  DateTimePicker: NativeDateTimePicker,
  mail: expoMailComposer,
} satisfies Partial<Services>;
