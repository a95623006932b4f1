import { AUDIO_CONTENT_TYPES } from '@/shared/assistant/audio-formats';

import type { SpeechModel } from './model-types';
import { createProtocolClient, toUpstreamError } from './openai-protocol';
import type { SpeechConfig } from '../config/model-config';

export function createHttpSpeechModel(config: SpeechConfig): SpeechModel {
  const client = createProtocolClient(config);
  return {
    async synthesizeSpeech(text, voice, signal) {
      try {
        const response = await client.audio.speech.create(
          {
            model: config.MODEL,
            input: text,
            voice: config.VOICES[voice - 1] ?? '',
            response_format: config.FORMAT,
          },
          { signal },
        );
        const audio = Buffer.from(await response.arrayBuffer());
        if (audio.length === 0 || /json|text/.test(response.headers.get('Content-Type') ?? '')) {
          throw new Error('The response body is not audio');
        }
        return { audio, contentType: AUDIO_CONTENT_TYPES[config.FORMAT] };
      } catch (error) {
        throw toUpstreamError(error, signal);
      }
    },
  };
}
