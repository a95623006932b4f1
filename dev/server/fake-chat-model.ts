import { setTimeout as sleep } from 'node:timers/promises';

import type { ChatMessage, ChatModel } from '@/server/src/models/model-types';
import type { Provider } from '@/shared/assistant/providers';
import { bundledCatalog } from '@/shared/catalog/bundled-catalog';
import type { Word } from '@/shared/catalog/word-schema';
import { toWord } from '@/shared/my-words/custom-word';

import { createSampleAnswer, createSampleQuestion } from '@/dev/fakes/sample-replies';

const DELAY_PER_WORD_MS = 10;

type PromptEntry = Pick<Word, 'headword' | 'definitions'> & { wordId: string };

function parseEntries(text = ''): Word[] {
  return text
    .split('\n')
    .filter((line) => line.startsWith('{"wordId":'))
    .map((line) => {
      const { wordId: id, headword, definitions } = JSON.parse(line) as PromptEntry;
      return (
        bundledCatalog.getWord(id) ??
        toWord({ id, headword, meaning: definitions[0], partOfSpeech: null, sentence: '' })
      );
    });
}

/** Returns a reply from the catalog to the messages of either /ai/ask or /ai/quiz. */
export function createSampleReply(provider: Provider, messages: ChatMessage[]): string {
  const [instructions, firstPrompt] = messages.map((message) => message.content);
  if (instructions?.includes('correctIndex')) {
    return JSON.stringify(parseEntries(firstPrompt).map(createSampleQuestion));
  }
  return createSampleAnswer(
    provider,
    messages.filter(({ role }) => role === 'user').map(({ content }) => content),
    parseEntries(instructions)[0] ?? parseEntries(messages.at(-1)?.content)[0],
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
