import type { Voice } from '@/shared/assistant/providers';

export interface ChatMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface ChatReply {
  text: string;
  /** True if the model stopped before the end of its reply. */
  isTruncated: boolean;
}

/** Receives each new piece of a reply. */
export type TextListener = (text: string) => void;

/** Its methods reject with a 502 error, or with a 504 error when `signal` aborts. */
export interface ChatModel {
  generateReply: (
    messages: ChatMessage[],
    signal: AbortSignal,
    onText?: TextListener,
  ) => Promise<ChatReply>;
}

/** Its methods reject like those of `ChatModel`. */
export interface SpeechModel {
  synthesizeSpeech: (
    text: string,
    voice: Voice,
    signal: AbortSignal,
  ) => Promise<{ audio: Buffer; contentType: string }>;
}
