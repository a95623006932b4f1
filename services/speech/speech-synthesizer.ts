export interface DeviceVoice {
  identifier: string;
  /** A language tag such as `en-US`. */
  language: string;
}

export interface Utterance {
  text: string;
  voice: DeviceVoice;
  /** 1 is the normal speed. */
  rate: number;
  /** 1 is the normal pitch. */
  pitch: number;
}

/** The device's text-to-speech engine. */
export interface SpeechSynthesizer {
  listVoices: () => Promise<DeviceVoice[]>;
  /** Resolves when `utterance` ends or `signal` aborts. */
  speakUtterance: (utterance: Utterance, signal: AbortSignal) => Promise<void>;
}
