import { Router, type RequestHandler, type Response } from 'express';

import { parseInput } from '@/shared/api/api-error';
import { askRequestSchema, type AnswerEvent } from '@/shared/assistant/ai-protocol';
import type { AiQuery } from '@/shared/assistant/ai-query';

import { answerQuestion } from './answer-question';
import { getUserId } from '../auth/authenticate';
import type { ServerDependencies } from '../dependencies';
import { reportError } from '../http/error-handler';
import { parseJsonBody } from '../http/json-body';
import type { TextListener } from '../models/model-types';

const EVENT_STREAM = 'text/event-stream';
/** Compression and nginx would each hold events back in a buffer. */
const UNBUFFERED_HEADERS = { 'Cache-Control': 'no-store, no-transform', 'X-Accel-Buffering': 'no' };

/** Sends the headers with the first event, so that an earlier failure still gets its own status. */
function sendEvent(response: Response, event: AnswerEvent): void {
  if (!response.headersSent) response.type(EVENT_STREAM).set(UNBUFFERED_HEADERS);
  response.write(`data: ${JSON.stringify(event)}\n\n`);
}

export function createAskRoutes(
  dependencies: ServerDependencies,
  authenticate: RequestHandler,
): Router {
  return Router().post('/ai/ask', authenticate, parseJsonBody, async (request, response) => {
    const askRequest = parseInput(askRequestSchema, request.body);
    const userId = getUserId(response);
    const getAnswer = async (onText?: TextListener): Promise<AiQuery & { userId: string }> => ({
      userId,
      ...(await answerQuestion(dependencies, userId, askRequest, onText)),
    });

    if (request.accepts('json', EVENT_STREAM) !== EVENT_STREAM) {
      response.json(await getAnswer());
      return;
    }
    try {
      sendEvent(response, { query: await getAnswer((text) => sendEvent(response, { text })) });
    } catch (error) {
      if (!response.headersSent) throw error;
      sendEvent(response, reportError(dependencies.logger, error).toResponse());
    }
    response.end();
  });
}
