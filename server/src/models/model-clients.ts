import { ApiError } from '@/shared/api/api-error';
import type { Provider } from '@/shared/assistant/providers';

import { createHttpChatModel } from './http-chat-model';
import { createHttpSpeechModel } from './http-speech-model';
import type { ChatModel } from './model-types';
import type { ModelConfig } from '../config/model-config';
import type { ServerDependencies } from '../dependencies';

/** Less than the app's 30 s, so that the app never gives up on a call that the server then counts. */
const AI_TIMEOUT_MS = 28_000;

type ModelClients = Pick<
  ServerDependencies,
  'assistants' | 'speechModel' | 'aiServiceNames' | 'aiTimeoutMs'
>;

export function createModelClients({
  assistantA,
  assistantB,
  speech,
  serviceNames,
}: ModelConfig): ModelClients {
  return {
    assistants: {
      A: assistantA && createHttpChatModel(assistantA),
      B: assistantB && createHttpChatModel(assistantB),
    },
    speechModel: speech && createHttpSpeechModel(speech),
    aiServiceNames: serviceNames,
    aiTimeoutMs: AI_TIMEOUT_MS,
  };
}

export function requireAssistant({ assistants }: ModelClients, provider: Provider): ChatModel {
  const model = assistants[provider];
  if (!model) throw new ApiError('service_unavailable', `Assistant ${provider} is not configured`);
  return model;
}
