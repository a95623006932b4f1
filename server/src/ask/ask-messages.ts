import { ApiError } from '@/shared/api/api-error';
import type { AskRequest } from '@/shared/assistant/ai-protocol';
import type { AiQuery } from '@/shared/assistant/ai-query';
import { findRequestWord } from '@/shared/assistant/request-words';

import type { Database } from '../database/database';
import type { ServerDependencies } from '../dependencies';
import { selectQuery } from '../history/history-queries';
import type { ChatMessage } from '../models/model-types';
import { formatCatalogEntry, renderPrompt } from '../models/prompt-files';

const MAX_CONTEXT_EXCHANGES = 4;

/** Returns the exchanges that end with `lastQueryId`, oldest first. */
async function selectContext(
  database: Database,
  userId: string,
  lastQueryId: string,
): Promise<AiQuery[]> {
  const exchanges: AiQuery[] = [];
  let queryId: string | null = lastQueryId;
  while (queryId && exchanges.length < MAX_CONTEXT_EXCHANGES) {
    const query = await selectQuery(database, userId, queryId);
    if (!query) break;
    exchanges.unshift(query);
    queryId = query.previousQueryId;
  }
  if (exchanges.length === 0) throw new ApiError('not_found', 'previousQueryId: No such entry');
  return exchanges;
}

export async function buildAskMessages(
  { database, catalog }: ServerDependencies,
  userId: string,
  { provider, prompt, wordId, customWords, previousQueryId }: AskRequest,
): Promise<ChatMessage[]> {
  const instructions = [
    renderPrompt('ask', { persona: renderPrompt(`persona-${provider.toLowerCase()}`) }),
  ];
  // An unknown wordId is not an error, because the app's catalog can be newer than the server's.
  const word = findRequestWord(catalog, customWords, wordId ?? '');
  if (word?.isCustom) instructions.push(renderPrompt('ask-custom-word'));
  else if (word) instructions.push(renderPrompt('ask-word', { entry: formatCatalogEntry(word) }));

  const context = previousQueryId ? await selectContext(database, userId, previousQueryId) : [];
  return [
    { role: 'system', content: instructions.join('\n\n') },
    ...context.flatMap((query): ChatMessage[] => [
      { role: 'user', content: query.prompt },
      { role: 'assistant', content: query.response },
    ]),
    // The learner's text stays out of the system message.
    { role: 'user', content: word?.isCustom ? `${formatCatalogEntry(word)}\n\n${prompt}` : prompt },
  ];
}
