import { postQuestion } from '@/services/api/ai-api';
import { throwIfSessionEnded, type AccountContext } from '@/stores/account/account-context';
import { getSingleton, getUnsentSingleton } from '@/stores/persistence/synced-collections';
import type { SyncStore } from '@/stores/sync/sync-store';

import type { AskedQuestion } from './conversation-state';

/** Sends the question and adds its answer to the history. */
export async function fetchAnswer(
  account: AccountContext,
  sync: SyncStore,
  { id, prompt, context: { provider, wordId, lastQueryId } }: AskedQuestion,
  onPartialAnswer: (text: string) => void,
): Promise<void> {
  const { history, collections, myWords } = account.learner;
  const { historyClearedAt } = collections;

  // A Clear history that reached the server after this question could delete it.
  if (getUnsentSingleton(historyClearedAt)) await sync.runSync();
  const clearedAt = getSingleton(historyClearedAt) ?? '';
  const previousQueryId = history.getState().listThread(lastQueryId).at(-1)?.id;
  const customWords = myWords.listRequestWords(wordId ? [wordId] : []);
  const request = { id, provider, prompt, wordId, customWords, previousQueryId };
  const query = await postQuestion(account.client, request, onPartialAnswer);

  throwIfSessionEnded(account);
  // A clear made since the question was sent covers it, even if the question reached the server later.
  const latestClearedAt = getSingleton(historyClearedAt) ?? '';
  if (latestClearedAt > clearedAt && latestClearedAt < query.createdAt)
    history.clearHistory(query.createdAt);
  history.addQuery(query);
}
