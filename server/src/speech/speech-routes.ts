import { Router, type RequestHandler } from 'express';

import { ApiError, parseInput } from '@/shared/api/api-error';
import { speakRequestSchema } from '@/shared/assistant/ai-protocol';
import { joinSentences, splitIntoSentences } from '@/shared/assistant/speech-text';
import { toUtcDate } from '@/shared/time/local-date';

import { createUserRateLimiter, getUserId } from '../auth/authenticate';
import type { ServerDependencies } from '../dependencies';
import { selectQuery } from '../history/history-queries';
import { parseJsonBody } from '../http/json-body';
import { addSpeechCharacterCount } from '../usage/daily-costs';

function isPartOfAnswer(text: string, markdown: string): boolean {
  return markdown.includes(text) || joinSentences(splitIntoSentences(markdown)).includes(text);
}

export function createSpeechRoutes(
  { database, speechModel, aiTimeoutMs, rateLimits, getCurrentTime }: ServerDependencies,
  authenticate: RequestHandler,
): Router {
  const speechRateLimiter = createUserRateLimiter(rateLimits.speechPerUser);

  return Router().post(
    '/ai/speak',
    authenticate,
    speechRateLimiter,
    parseJsonBody,
    async (request, response) => {
      const { queryId, voice, text } = parseInput(speakRequestSchema, request.body);
      const userId = getUserId(response);
      const query = await selectQuery(database, userId, queryId);
      if (!query) throw new ApiError('not_found', 'queryId: No such entry');
      if (!isPartOfAnswer(text, query.response)) {
        throw new ApiError('invalid_request', 'text: Must be part of the answer of queryId');
      }
      if (!speechModel) throw new ApiError('service_unavailable', 'Speech is not configured');

      // Counted first, because the service can charge for a request that then fails.
      const date = toUtcDate(getCurrentTime());
      await addSpeechCharacterCount(database, { userId, date }, text.length);
      const { audio, contentType } = await speechModel.synthesizeSpeech(
        text,
        voice,
        AbortSignal.timeout(aiTimeoutMs),
      );
      response.type(contentType).send(audio);
    },
  );
}
