import type { Accent } from '@/shared/settings/settings';

import type { DeviceVoice, SpeechSynthesizer } from './speech-synthesizer';

export class NoEnglishVoiceError extends Error {
  constructor() {
    super('The speech engine lists no voice with language "en"');
  }
}

/** Matches iOS novelty and Eloquence voices, and Android voices that need a network. */
const LOW_PRIORITY_VOICE_PATTERN = /speech\.synthesis\.voice|eloquence|-network$/;

/** Returns the device's English voices, best for `accent` first. Throws `NoEnglishVoiceError`. */
export async function listEnglishVoices(
  speech: SpeechSynthesizer,
  accent: Accent,
): Promise<[DeviceVoice, ...DeviceVoice[]]> {
  const getRank = (voice: DeviceVoice): number =>
    (LOW_PRIORITY_VOICE_PATTERN.test(voice.identifier) ? 2 : 0) +
    (voice.language === accent ? 0 : 1);

  const [bestVoice, ...otherVoices] = (await speech.listVoices())
    .filter((voice) => /^en(-|$)/.test(voice.language))
    .sort(
      (left, right) =>
        getRank(left) - getRank(right) || left.identifier.localeCompare(right.identifier),
    );
  if (!bestVoice) throw new NoEnglishVoiceError();
  return [bestVoice, ...otherVoices];
}
