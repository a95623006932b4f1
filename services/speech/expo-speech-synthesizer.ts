import * as Speech from 'expo-speech';

import type { DeviceVoice, SpeechSynthesizer } from './speech-synthesizer';

/** On Android, `getAvailableVoicesAsync` never settles if no speech engine is installed. */
const VOICE_LIST_TIMEOUT_MS = 5000;

export const expoSpeechSynthesizer: SpeechSynthesizer = {
  listVoices: () =>
    Promise.race([
      Speech.getAvailableVoicesAsync(),
      new Promise<DeviceVoice[]>((resolve) => setTimeout(() => resolve([]), VOICE_LIST_TIMEOUT_MS)),
    ]),

  async speakUtterance({ text, voice, rate, pitch }, signal) {
    if (signal.aborted) return;
    const stopSpeech = (): void => void Speech.stop();
    signal.addEventListener('abort', stopSpeech);
    try {
      await new Promise<void>((resolve, reject) => {
        Speech.speak(text, {
          // Android falls back to the device language for a tag with a region, so name the voice.
          voice: voice.identifier,
          language: voice.language,
          rate,
          pitch,
          onDone: resolve,
          onStopped: resolve,
          onError: reject,
        });
      });
    } finally {
      signal.removeEventListener('abort', stopSpeech);
    }
  },
};
