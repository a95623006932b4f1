import { randomUUID } from 'node:crypto';

import type { AskRequest } from '@/shared/assistant/ai-protocol';
import { TOMBSTONE_FIELDS, type AiQuery } from '@/shared/assistant/ai-query';
import { AI_QUERY_COLLECTION } from '@/shared/sync/collections';
import { toTimestamp } from '@/shared/time/timestamp';

import { buildAskMessages } from './ask-messages';
import type { ServerDependencies } from '../dependencies';
import { requireAssistant } from '../models/model-clients';
import type { TextListener } from '../models/model-types';
import { runMeteredCall } from '../usage/metered-call';

/** Generation continues if the client disconnects, so that a retry finds the answer in storage. */
export function answerQuestion(
  dependencies: ServerDependencies,
  userId: string,
  request: AskRequest,
  onText?: TextListener,
): Promise<AiQuery> {
  const model = requireAssistant(dependencies, request.provider);
  const question = {
    id: request.id ?? randomUUID(),
    wordId: request.wordId ?? null,
    provider: request.provider,
    prompt: request.prompt,
    createdAt: toTimestamp(dependencies.getCurrentTime()),
    deleted: false,
    previousQueryId: request.previousQueryId ?? null,
  };
  const signal = AbortSignal.timeout(dependencies.aiTimeoutMs);

  return runMeteredCall(dependencies, userId, {
    collection: AI_QUERY_COLLECTION,
    recordId: question.id,
    isGenerated: () => true,
    async generateRecord({ isDuplicate }) {
      const messages = await buildAskMessages(dependencies, userId, request);
      // Streaming a duplicate would give a second answer for one counted call.
      const reply = await model.generateReply(messages, signal, isDuplicate ? undefined : onText);
      return { ...question, response: reply.text, isTruncated: reply.isTruncated };
    },
    finalizeRecord(query, { historyClearedAt }) {
      const isCleared = historyClearedAt && query.createdAt <= historyClearedAt.toISOString();
      return isCleared ? { ...query, ...TOMBSTONE_FIELDS } : query;
    },
  });
}
