import { fetchSpeech } from '@/services/api/ai-api';
import type { ApiClient } from '@/services/api/api-client';
import type { Services } from '@/services/services';
import type { AiQuery } from '@/shared/assistant/ai-query';
import { groupIntoChunks, joinSentences, splitIntoSentences } from '@/shared/assistant/speech-text';

import { createDeviceSpeaker, type SpeakerOptions } from './device-speaker';

/** The device speaks a chunk whose audio has kept the playback waiting this long. */
export const AUDIO_WAIT_TIMEOUT_MS = 10_000;

export interface RecitationOptions extends SpeakerOptions {
  /** Stops after each sentence, for the learner to repeat it. */
  isSentenceMode: boolean;
}

/** One reading of an answer. It remembers its position between calls. */
export interface Recitation {
  /** Plays from the current position. Aborting `signal` pauses. */
  resumePlayback: (
    signal: AbortSignal,
    onStatusChange: (status: 'loading' | 'playing') => void,
  ) => Promise<'paused' | 'sentence_ended' | 'finished'>;
  /** Returns the text of the chunk that ended last. */
  getPreviousText: () => string;
  rewindChunk: () => void;
}

interface Chunk {
  sentences: string[];
  cacheKey: string;
}

type RecitedQuery = Pick<AiQuery, 'id' | 'response'>;

function createChunks(query: RecitedQuery, { voice, isSentenceMode }: RecitationOptions): Chunk[] {
  const allSentences = splitIntoSentences(query.response);
  const groups = isSentenceMode
    ? allSentences.map((sentence) => [sentence])
    : groupIntoChunks(allSentences);
  return groups.map((sentences, index) => {
    const firstSentenceIndex = groups.slice(0, index).flat().length;
    const cacheKey = [query.id, voice, firstSentenceIndex, sentences.length].join('-');
    return { sentences, cacheKey };
  });
}

/**
 * Each chunk downloads while the one before it plays. The device speaks a chunk that has no audio,
 * and continues without waiting until it reaches a chunk that has.
 */
export function createRecitation(
  services: Pick<Services, 'audio' | 'audioCache' | 'logger' | 'speech'>,
  client: ApiClient,
  query: RecitedQuery,
  options: RecitationOptions,
): Recitation {
  const { audio, audioCache, logger, speech } = services;
  const { voice, rate, isSentenceMode } = options;
  const chunks = createChunks(query, options);
  let position = { chunkIndex: 0, audioSeconds: 0, sentenceIndex: 0 };
  let isUsingDeviceVoice = false;

  function moveToChunk(chunkIndex: number): void {
    position = { chunkIndex, audioSeconds: 0, sentenceIndex: 0 };
  }

  /** Caches the audio of the chunk at `chunkIndex`. A failure is logged, not thrown. */
  async function downloadAudio(chunkIndex: number, signal: AbortSignal): Promise<void> {
    const chunk = chunks[chunkIndex];
    try {
      if (!chunk || audioCache.findAudio(chunk.cacheKey)) return;
      const request = { queryId: query.id, voice, text: joinSentences(chunk.sentences) };
      audioCache.storeAudio(chunk.cacheKey, await fetchSpeech(client, request, signal));
    } catch (error) {
      if (!signal.aborted) logger.logError('Server speech failed, so the device speaks', error);
    }
  }

  /** Resolves to true if `chunk` played to its end. */
  async function playChunk(chunk: Chunk, signal: AbortSignal): Promise<boolean> {
    const uri = audioCache.findAudio(chunk.cacheKey);
    const isPartlySpoken = position.sentenceIndex > 0;
    if (!uri || isPartlySpoken) return speakWithDevice(chunk, signal);

    isUsingDeviceVoice = false;
    try {
      const startSeconds = position.audioSeconds;
      const pausedAtSeconds = await audio.playAudio(uri, signal, { rate, startSeconds });
      position.audioSeconds = pausedAtSeconds ?? 0;
      return pausedAtSeconds === null;
    } catch (error) {
      logger.logError('Cached audio did not play, so the device speaks', error);
      audioCache.deleteAudio(chunk.cacheKey);
      return speakWithDevice(chunk, signal);
    }
  }

  /** Android's speech engine cannot pause, so a pause resumes at the start of the sentence. */
  async function speakWithDevice({ sentences }: Chunk, signal: AbortSignal): Promise<boolean> {
    isUsingDeviceVoice = true;
    const speaker = await createDeviceSpeaker(speech, options);
    for (const sentence of sentences.slice(position.sentenceIndex)) {
      await speaker.speakText(sentence, signal);
      if (signal.aborted) return false;
      position.sentenceIndex += 1;
    }
    return true;
  }

  return {
    async resumePlayback(signal, onStatusChange) {
      let download = isUsingDeviceVoice ? undefined : downloadAudio(position.chunkIndex, signal);
      for (const chunk of chunks.slice(position.chunkIndex)) {
        if (!isUsingDeviceVoice && !audioCache.findAudio(chunk.cacheKey)) {
          onStatusChange('loading');
          const timeout = new Promise((resolve) => setTimeout(resolve, AUDIO_WAIT_TIMEOUT_MS));
          await Promise.race([download, timeout]);
        }
        if (signal.aborted) return 'paused';

        onStatusChange('playing');
        download = downloadAudio(position.chunkIndex + 1, signal);
        if (!(await playChunk(chunk, signal))) return 'paused';
        moveToChunk(position.chunkIndex + 1);
        if (isSentenceMode) return 'sentence_ended';
      }
      return 'finished';
    },
    getPreviousText: () => joinSentences(chunks[position.chunkIndex - 1]?.sentences ?? []),
    rewindChunk: () => moveToChunk(Math.max(0, position.chunkIndex - 1)),
  };
}
