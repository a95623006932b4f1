import { createParser } from 'eventsource-parser';
import { z } from 'zod';

import type { AudioData } from '@/services/audio/audio-cache';
import {
  answerEventSchema,
  usageSchema,
  type AnswerEvent,
  type AskRequest,
  type QuizRequest,
  type SpeakRequest,
  type Usage,
} from '@/shared/assistant/ai-protocol';
import type { AiQuery } from '@/shared/assistant/ai-query';
import { AUDIO_CONTENT_TYPES } from '@/shared/assistant/audio-formats';
import { quizSessionSchema, type QuizSession } from '@/shared/quiz/quiz-session';
import { parseJsonOrUndefined } from '@/shared/text/parse-json';

import type { ApiClient, ApiRequest } from './api-client';
import { RequestError, toRequestError } from './request-error';

const audioResponseSchema = z.object({ data: z.instanceof(ArrayBuffer), contentType: z.string() });

/** Validates each complete event in `streamText`. */
function parseAnswerEvents(streamText: string): z.ZodSafeParseResult<AnswerEvent>[] {
  const results: z.ZodSafeParseResult<AnswerEvent>[] = [];
  createParser({
    onEvent: ({ data }) => results.push(answerEventSchema.safeParse(parseJsonOrUndefined(data))),
  }).feed(streamText);
  return results;
}

/** Calls `onPartialAnswer` with all the text received so far, as the answer is written. */
export async function postQuestion(
  client: ApiClient,
  data: AskRequest,
  onPartialAnswer: (text: string) => void,
): Promise<AiQuery> {
  let partialAnswer = '';
  let parsedLength = 0;
  const request: ApiRequest = {
    method: 'POST',
    url: '/ai/ask',
    data,
    headers: { Accept: 'text/event-stream' },
    responseType: 'text',
    onDownloadProgress(progress) {
      const { target } = progress.event as { target: XMLHttpRequest };
      for (const { data: event } of parseAnswerEvents(target.responseText.slice(parsedLength))) {
        if (event && 'text' in event) partialAnswer += event.text;
      }
      // A blank line ends an event, so the text after the last one is an incomplete event.
      parsedLength = Math.max(0, target.responseText.lastIndexOf('\n\n'));
      onPartialAnswer(partialAnswer);
    },
  };

  const streamText = await client.sendRequest(request, z.string());
  const { data: lastEvent, error: cause } = parseAnswerEvents(streamText).at(-1) ?? {};
  if (cause)
    throw new RequestError('invalid_response', 'The last /ai/ask event is invalid', { cause });
  if (lastEvent && 'query' in lastEvent) return lastEvent.query;
  if (lastEvent && 'error' in lastEvent) throw toRequestError(lastEvent);
  throw new RequestError('unreachable', 'The /ai/ask stream ended without a query or error event');
}

export function postQuizRequest(client: ApiClient, data: QuizRequest): Promise<QuizSession> {
  return client.sendRequest({ method: 'POST', url: '/ai/quiz', data }, quizSessionSchema);
}

export async function fetchSpeech(
  client: ApiClient,
  data: SpeakRequest,
  signal: AbortSignal,
): Promise<AudioData> {
  const response = await client.sendRequest(
    { method: 'POST', url: '/ai/speak', data, responseType: 'arraybuffer', signals: [signal] },
    audioResponseSchema,
  );
  const format = Object.entries(AUDIO_CONTENT_TYPES).find(
    ([, type]) => type === response.contentType,
  );
  if (!format) throw new RequestError('unreachable', `/ai/speak returned ${response.contentType}`);
  return { bytes: new Uint8Array(response.data), extension: format[0] };
}

export function fetchUsage(client: ApiClient): Promise<Usage> {
  return client.sendRequest({ url: '/usage' }, usageSchema);
}
