import { removeUnstorableCharacters } from '@/shared/text/text-schema';

import type { ChatModel } from './model-types';
import { createProtocolClient, toUpstreamError } from './openai-protocol';
import type { ChatConfig } from '../config/model-config';

const MAX_REPLY_TOKENS = 800;
/** Far more than 800 tokens of text. It bounds a server that ignores the token limit. */
const MAX_REPLY_LENGTH = 16_000;

/** Removes the leading `<think>` block that some servers leave in the content, even if incomplete. */
function getVisibleText(content: string): string {
  const text = removeUnstorableCharacters(content).trimStart();
  if ('<think>'.startsWith(text)) return '';
  return text.replace(/^<think>.*?(<\/think>\s*|$)/s, '');
}

export function createHttpChatModel(config: ChatConfig): ChatModel {
  const client = createProtocolClient(config);

  const streamReply: ChatModel['generateReply'] = async (messages, signal, onText) => {
    const stream = await client.chat.completions.create(
      {
        ...config.EXTRA_BODY,
        [config.TOKEN_LIMIT_FIELD]: MAX_REPLY_TOKENS,
        model: config.MODEL,
        messages,
        stream: true,
      },
      { signal },
    );

    let content = '';
    let text = '';
    for await (const chunk of stream) {
      const [choice] = chunk.choices;
      content += choice?.delta?.content ?? '';
      const newText = getVisibleText(content).slice(text.length);
      text += newText;
      if (newText) onText?.(newText);

      if (choice?.finish_reason || content.length > MAX_REPLY_LENGTH) {
        if (text === '') throw new Error('The reply has no content');
        return { text, isTruncated: choice?.finish_reason !== 'stop' };
      }
    }
    // The library ends an aborted or broken stream without an error.
    throw new Error('The stream ended without a finish_reason');
  };

  return {
    generateReply: (messages, signal, onText) =>
      streamReply(messages, signal, onText).catch((error: unknown) => {
        throw toUpstreamError(error, signal);
      }),
  };
}
