import type { Services } from '@/services/services';
import type { Word } from '@/shared/catalog/word-schema';
import type { Accent } from '@/shared/settings/settings';

import { listEnglishVoices } from './english-voices';

const PRONUNCIATION_RATE = 0.9;

/** Plays `word.audioUrl`. If it is absent or fails, the device speaks the headword. */
export async function pronounceWord(
  { audio, speech }: Pick<Services, 'audio' | 'speech'>,
  word: Word,
  accent: Accent,
  signal: AbortSignal,
): Promise<void> {
  async function speakHeadword(): Promise<void> {
    const [voice] = await listEnglishVoices(speech, accent);
    const utterance = { text: word.headword, voice, rate: PRONUNCIATION_RATE, pitch: 1 };
    await speech.speakUtterance(utterance, signal);
  }

  await audio.enableSilentModePlayback();
  if (word.audioUrl) await audio.playAudio(word.audioUrl, signal).catch(speakHeadword);
  else await speakHeadword();
}
