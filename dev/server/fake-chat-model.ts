import { setTimeout as sleep } from 'node:timers/promises';

import type { ChatMessage, ChatModel } from '@/server/src/models/model-types';
import type { Provider } from '@/shared/assistant/providers';
import { bundledCatalog } from '@/shared/catalog/bundled-catalog';
import type { Word } from '@/shared/catalog/word-schema';

import { createSampleAnswer, createSampleQuestion } from '@/dev/fakes/sample-replies';

const DELAY_PER_WORD_MS = 10;

function findCatalogEntries(text = ''): Word[] {
  return [...text.matchAll(/"wordId":"([a-z0-9-]+)"/g)].flatMap(
    ([, wordId = '']) => bundledCatalog.getWord(wordId) ?? [],
  );
}

/** Returns a reply from the catalog to the messages of either /ai/ask or /ai/quiz. */
export function createSampleReply(provider: Provider, messages: ChatMessage[]): string {
  const [instructions, firstPrompt] = messages.map((message) => message.content);
  if (instructions?.includes('correctIndex')) {
    return JSON.stringify(findCatalogEntries(firstPrompt).map(createSampleQuestion));
  }
  return createSampleAnswer(
    provider,
    messages.filter(({ role }) => role === 'user').map(({ content }) => content),
    findCatalogEntries(instructions)[0],
  );
}

export function createFakeChatModel(provider: Provider): ChatModel {
  return {
    async generateReply(messages, _signal, onText) {
      const text = createSampleReply(provider, messages);
      for (const word of onText ? text.split(/(?<= )/) : []) {
        await sleep(DELAY_PER_WORD_MS);
        onText?.(word);
      }
      return { text, isTruncated: false };
    },
  };
}
