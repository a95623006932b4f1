import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { bundledCatalog } from '@/shared/catalog/bundled-catalog';

import { expoAudioPlayer } from './audio/expo-audio-player';
import { expoMailComposer } from './mail/expo-mail-composer';
import type { Services } from './services';
import { expoSpeechSynthesizer } from './speech/expo-speech-synthesizer';

/** The services that need no account and no custom native code, so they also run in Expo Go. */
export const deviceServices = {
  catalog: bundledCatalog,
  getCurrentTime: () => Date.now(),
  random: () => Math.random(),
  createUuid: () => randomUUID(),
  storage: AsyncStorage,
  speech: expoSpeechSynthesizer,
  audio: expoAudioPlayer,
  mail: expoMailComposer,
} satisfies Partial<Services>;
