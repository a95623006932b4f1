import { randomUUID } from 'node:crypto';

import type { AskRequest } from '@/shared/assistant/ai-protocol';
import { TOMBSTONE_FIELDS, type AiQuery } from '@/shared/assistant/ai-query';
import { AI_QUERY_COLLECTION } from '@/shared/sync/collections';
import { toTimestamp } from '@/shared/time/timestamp';

import { buildAskMessages } from './ask-messages';
import type { ServerDependencies } from '../dependencies';
import { requireAssistant } from '../models/model-clients';
import type { ChatMessage, ChatModel, ChatReply, TextListener } from '../models/model-types';
import { runMeteredCall } from '../usage/metered-call';

/** If `signal` aborts after some text has arrived, returns that text as a truncated reply. */
async function generateUntilDeadline(
  model: ChatModel,
  messages: ChatMessage[],
  signal: AbortSignal,
  onText?: TextListener,
): Promise<ChatReply> {
  let receivedText = '';
  try {
    return await model.generateReply(messages, signal, (text) => {
      receivedText += text;
      onText?.(text);
    });
  } catch (error) {
    if (signal.aborted && receivedText !== '') return { text: receivedText, isTruncated: true };
    throw error;
  }
}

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
  return runMeteredCall(dependencies, userId, {
    collection: AI_QUERY_COLLECTION,
    recordId: question.id,
    isGenerated: () => true,
    async generateRecord(signal) {
      const messages = await buildAskMessages(dependencies, userId, request);
      const reply = await generateUntilDeadline(model, messages, signal, onText);
      return { ...question, response: reply.text, isTruncated: reply.isTruncated };
    },
    createTombstone(query, { historyClearedAt }) {
      const isCleared = historyClearedAt && query.createdAt <= historyClearedAt.toISOString();
      return isCleared ? { ...query, ...TOMBSTONE_FIELDS } : undefined;
    },
  });
}
