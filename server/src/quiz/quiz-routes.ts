import { randomUUID } from 'node:crypto';

import { Router, type RequestHandler } from 'express';

import { ApiError, parseInput } from '@/shared/api/api-error';
import { quizRequestSchema, type QuizRequest } from '@/shared/assistant/ai-protocol';
import { findRequestWord } from '@/shared/assistant/request-words';
import type { Catalog } from '@/shared/catalog/catalog';
import type { Word } from '@/shared/catalog/word-schema';
import { createReadySession } from '@/shared/quiz/quiz-transitions';
import { QUIZ_SESSION_COLLECTION } from '@/shared/sync/collections';
import { toTimestamp } from '@/shared/time/timestamp';

import { generateQuestions } from './generate-questions';
import { getUserId } from '../auth/authenticate';
import type { ServerDependencies } from '../dependencies';
import { parseJsonBody } from '../http/json-body';
import { runMeteredCall } from '../usage/metered-call';

function requireWord(catalog: Catalog, { customWords }: QuizRequest, wordId: string): Word {
  const word = findRequestWord(catalog, customWords, wordId);
  if (!word)
    throw new ApiError(
      'invalid_request',
      `wordIds: "${wordId}" is not in the catalog or customWords`,
    );
  return word;
}

export function createQuizRoutes(
  dependencies: ServerDependencies,
  authenticate: RequestHandler,
): Router {
  const { catalog, getCurrentTime, random } = dependencies;

  return Router().post('/ai/quiz', authenticate, parseJsonBody, async (request, response) => {
    const quizRequest = parseInput(quizRequestSchema, request.body);
    const words = quizRequest.wordIds.map((wordId) => requireWord(catalog, quizRequest, wordId));
    const userId = getUserId(response);
    const id = quizRequest.id ?? randomUUID();
    const createdAt = toTimestamp(getCurrentTime());

    const session = await runMeteredCall(dependencies, userId, {
      collection: QUIZ_SESSION_COLLECTION,
      recordId: id,
      isGenerated: ({ questions }) => questions.length > 0,
      async generateRecord(signal) {
        const questions = await generateQuestions(dependencies, quizRequest, words, signal);
        return createReadySession({ ...quizRequest, id, createdAt }, questions, random);
      },
    });
    response.json({ userId, ...session });
  });
}
