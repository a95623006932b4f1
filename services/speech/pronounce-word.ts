import type { Services } from '@/services/services';
import type { Word } from '@/shared/catalog/word-schema';
import type { Accent } from '@/shared/settings/settings';

import { createDeviceSpeaker } from './device-speaker';

const PRONUNCIATION_RATE = 0.9;

/** Plays `word.audioUrl`. If it is absent or fails, the device speaks the headword. */
export async function pronounceWord(
  { audio, speech }: Pick<Services, 'audio' | 'speech'>,
  word: Word,
  accent: Accent,
  signal: AbortSignal,
): Promise<void> {
  async function speakHeadword(): Promise<void> {
    const speaker = await createDeviceSpeaker(speech, {
      voice: 1,
      accent,
      rate: PRONUNCIATION_RATE,
    });
    await speaker.speakText(word.headword, signal);
  }

  if (word.audioUrl) await audio.playAudio(word.audioUrl, signal).catch(speakHeadword);
  else await speakHeadword();
}
