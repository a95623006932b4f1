import type {
  DeviceVoice,
  SpeechSynthesizer,
  Utterance,
} from '@/services/speech/speech-synthesizer';

export interface FakeSpeechSynthesizer extends SpeechSynthesizer {
  voices: DeviceVoice[];
  utterances: Utterance[];
  /** Ends the utterance in progress. Undefined while nothing is spoken. */
  finishUtterance?: () => void;
}

export function createFakeSpeechSynthesizer(): FakeSpeechSynthesizer {
  const speech: FakeSpeechSynthesizer = {
    voices: [
      { identifier: 'hindi', language: 'hi-IN' },
      { identifier: 'australian', language: 'en-AU' },
      { identifier: 'british', language: 'en-GB' },
      { identifier: 'us', language: 'en-US' },
    ],
    utterances: [],
    listVoices: async () => speech.voices,
    async speakUtterance(utterance, signal) {
      if (signal.aborted) return;
      speech.utterances.push(utterance);
      await new Promise<void>((resolve) => {
        speech.finishUtterance = resolve;
        signal.addEventListener('abort', () => resolve());
      });
      speech.finishUtterance = undefined;
    },
  };
  return speech;
}
