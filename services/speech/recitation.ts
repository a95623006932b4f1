import { fetchSpeech } from '@/services/api/ai-api';
import type { ApiClient } from '@/services/api/api-client';
import type { Services } from '@/services/services';
import type { AiQuery } from '@/shared/assistant/ai-query';
import type { Voice } from '@/shared/assistant/providers';
import { groupIntoChunks, joinSentences, splitIntoSentences } from '@/shared/assistant/speech-text';
import type { Accent } from '@/shared/settings/settings';

import { listEnglishVoices } from './english-voices';

/** Keeps the three voices distinct on a device that has fewer than three. */
const SUBSTITUTE_PITCHES: Record<Voice, number> = { 1: 1, 2: 0.8, 3: 1.25 };

export interface RecitationOptions {
  voice: Voice;
  accent: Accent;
  rate: number;
  /** Stops after each sentence, for the learner to repeat it. */
  isSentenceMode: boolean;
}

/** One reading of an answer. It remembers its position between calls. */
export interface Recitation {
  /** Plays from the current position. Aborting `signal` pauses. */
  resumePlayback: (signal: AbortSignal) => Promise<'paused' | 'sentence_ended' | 'finished'>;
  /** Returns the text of the chunk that ended last. */
  getPreviousText: () => string;
  rewindChunk: () => void;
}

export function createRecitation(
  { audio, audioCache, logger, speech }: Services,
  client: ApiClient,
  query: AiQuery,
  { voice, accent, rate, isSentenceMode }: RecitationOptions,
): Recitation {
  const allSentences = splitIntoSentences(query.response);
  const chunks = isSentenceMode
    ? allSentences.map((sentence) => [sentence])
    : groupIntoChunks(allSentences);
  let position = { chunkIndex: 0, audioSeconds: 0, sentenceIndex: 0 };
  let hasAudioFailed = false;

  function moveToChunk(chunkIndex: number): void {
    position = { chunkIndex, audioSeconds: 0, sentenceIndex: 0 };
  }

  /** Resolves to true if the chunk played to its end. */
  async function playServerAudio(sentences: string[], signal: AbortSignal): Promise<boolean> {
    const key = [query.id, voice, isSentenceMode ? 'sentence' : 'chunk', position.chunkIndex].join(
      '-',
    );
    const request = { queryId: query.id, voice, text: joinSentences(sentences) };
    try {
      const uri =
        audioCache.findAudio(key) ??
        audioCache.storeAudio(key, await fetchSpeech(client, request, signal));
      const pausedAtSeconds = await audio.playAudio(uri, signal, {
        rate,
        startSeconds: position.audioSeconds,
      });
      position.audioSeconds = pausedAtSeconds ?? 0;
      return pausedAtSeconds === null;
    } catch (error) {
      if (signal.aborted) return false;
      logger.logError('Server speech failed, so the device speaks', error);
      audioCache.deleteAudio(key);
      hasAudioFailed = true;
      return speakWithDevice(sentences, signal);
    }
  }

  /** Android's speech engine cannot pause, so a pause resumes at the start of the sentence. */
  async function speakWithDevice(sentences: string[], signal: AbortSignal): Promise<boolean> {
    const voices = await listEnglishVoices(speech, accent);
    const deviceVoice = voices[voice - 1];
    const pitch = deviceVoice ? 1 : SUBSTITUTE_PITCHES[voice];
    for (const text of sentences.slice(position.sentenceIndex)) {
      await speech.speakUtterance({ text, voice: deviceVoice ?? voices[0], rate, pitch }, signal);
      if (signal.aborted) return false;
      position.sentenceIndex += 1;
    }
    return true;
  }

  return {
    async resumePlayback(signal) {
      await audio.enableSilentModePlayback();
      for (const sentences of chunks.slice(position.chunkIndex)) {
        const playChunk = hasAudioFailed ? speakWithDevice : playServerAudio;
        if (!(await playChunk(sentences, signal))) return 'paused';
        moveToChunk(position.chunkIndex + 1);
        if (isSentenceMode) return 'sentence_ended';
      }
      moveToChunk(0);
      return 'finished';
    },
    getPreviousText: () => joinSentences(chunks[position.chunkIndex - 1] ?? []),
    rewindChunk: () => moveToChunk(Math.max(0, position.chunkIndex - 1)),
  };
}
