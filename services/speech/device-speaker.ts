import type { Voice } from '@/shared/assistant/providers';
import type { Accent } from '@/shared/settings/settings';

import type { DeviceVoice, SpeechSynthesizer } from './speech-synthesizer';

export class NoEnglishVoiceError extends Error {
  constructor(cause: unknown) {
    super('The speech engine has no working voice with language "en"', { cause });
  }
}

/** Matches iOS novelty and Eloquence voices, and Android voices that need a network. */
const LOW_PRIORITY_VOICE_PATTERN = /speech\.synthesis\.voice|eloquence|-network$/;

/** Keeps the three voices distinct on a device that has fewer than three. */
const SUBSTITUTE_PITCHES: Record<Voice, number> = { 1: 1, 2: 0.8, 3: 1.25 };

export interface SpeakerOptions {
  voice: Voice;
  accent: Accent;
  /** 1 is the normal speed. */
  rate: number;
}

interface DeviceSpeaker {
  /** Resolves when `text` ends or `signal` aborts. Rejects with `NoEnglishVoiceError`. */
  speakText: (text: string, signal: AbortSignal) => Promise<void>;
}

/** Returns the English `voices`, best for `accent` first. */
function rankEnglishVoices(voices: DeviceVoice[], accent: Accent): DeviceVoice[] {
  const getRank = (voice: DeviceVoice): number =>
    (LOW_PRIORITY_VOICE_PATTERN.test(voice.identifier) ? 2 : 0) +
    (voice.language === accent ? 0 : 1);

  return voices
    .filter((voice) => /^en(-|$)/.test(voice.language))
    .sort(
      (left, right) =>
        getRank(left) - getRank(right) || left.identifier.localeCompare(right.identifier),
    );
}

/** Android also lists voices that are not installed, so the speaker drops each voice that fails. */
export async function createDeviceSpeaker(
  speech: SpeechSynthesizer,
  { voice, accent, rate }: SpeakerOptions,
): Promise<DeviceSpeaker> {
  const rankedVoices = rankEnglishVoices(await speech.listVoices(), accent);
  const preferredVoice = rankedVoices[voice - 1];
  const candidates = new Set(preferredVoice ? [preferredVoice, ...rankedVoices] : rankedVoices);

  return {
    async speakText(text, signal) {
      let lastError: unknown;
      for (const candidate of candidates) {
        const pitch = candidate === preferredVoice ? 1 : SUBSTITUTE_PITCHES[voice];
        try {
          return await speech.speakUtterance({ text, voice: candidate, rate, pitch }, signal);
        } catch (error) {
          if (signal.aborted) return;
          candidates.delete(candidate);
          lastError = error;
        }
      }
      throw new NoEnglishVoiceError(lastError);
    },
  };
}
