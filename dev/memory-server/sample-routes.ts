import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parseInput } from '@/shared/api/api-error';
import {
  askRequestSchema,
  DAILY_AI_LIMITS,
  quizRequestSchema,
} from '@/shared/assistant/ai-protocol';
import { findRequestWord } from '@/shared/assistant/request-words';
import { bundledCatalog } from '@/shared/catalog/bundled-catalog';
import { createReadySession } from '@/shared/quiz/quiz-transitions';
import { AI_QUERY_COLLECTION, QUIZ_SESSION_COLLECTION } from '@/shared/sync/collections';
import { MILLISECONDS_PER_DAY, toUtcDate } from '@/shared/time/local-date';
import { toTimestamp } from '@/shared/time/timestamp';
import { receiptRequestSchema } from '@/shared/upgrades/entitlement';

import { createSampleAnswer, createSampleQuestion } from '@/dev/fakes/sample-replies';

import type { RouteContext } from './sync-routes';

export const SAMPLE_ROUTES: Record<string, (context: RouteContext) => unknown> = {
  'POST /ai/ask': ({ account, body, serverTime }) => {
    const {
      id,
      provider,
      prompt,
      wordId = null,
      customWords,
      previousQueryId = null,
    } = parseInput(askRequestSchema, body);
    const query = {
      id: id ?? randomUUID(),
      wordId,
      provider,
      prompt,
      response: createSampleAnswer(
        provider,
        [prompt],
        findRequestWord(bundledCatalog, customWords, wordId ?? ''),
      ),
      createdAt: serverTime,
      deleted: false,
      previousQueryId,
      isTruncated: false,
    };
    account.mergeRecords(AI_QUERY_COLLECTION, [query]);
    return `data: ${JSON.stringify({ query })}\n\n`;
  },

  'POST /ai/quiz': ({ account, body, serverTime }) => {
    const request = parseInput(quizRequestSchema, body);
    const words = request.wordIds.flatMap(
      (wordId) => findRequestWord(bundledCatalog, request.customWords, wordId) ?? [],
    );
    const identity = { ...request, id: request.id ?? randomUUID(), createdAt: serverTime };
    const session = createReadySession(identity, words.map(createSampleQuestion), Math.random);
    account.mergeRecords(QUIZ_SESSION_COLLECTION, [session]);
    return session;
  },

  'POST /ai/speak': () =>
    new Uint8Array(readFileSync(path.join(__dirname, 'sample-speech.wav'))).buffer,

  'GET /entitlements': ({ account }) => ({ entitlements: account.entitlements }),

  'POST /entitlements': ({ account, body, serverTime }) => {
    const { productId } = parseInput(receiptRequestSchema, body);
    account.entitlements.push({
      productId,
      kind: productId,
      active: true,
      purchasedAt: serverTime,
    });
    return { entitlements: account.entitlements };
  },

  'GET /usage': ({ account, serverTime }) => {
    const date = toUtcDate(Date.parse(serverTime));
    const { aiQueries } = account.pullChanges(0, serverTime);
    return {
      aiCalls: aiQueries.filter((query) => query.createdAt.startsWith(date)).length,
      dailyLimit: account.entitlements.some(({ kind }) => kind === 'ai_plus')
        ? DAILY_AI_LIMITS.aiPlus
        : DAILY_AI_LIMITS.free,
      resetsAt: toTimestamp(Date.parse(date) + MILLISECONDS_PER_DAY),
      serviceNames: ['Example AI'],
    };
  },
};
