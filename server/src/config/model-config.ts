import { z } from 'zod';

import { parseJsonOrUndefined } from '@/shared/text/parse-json';

import type { EnvironmentReader, Values } from './environment-reader';

const commaSeparatedSchema = z
  .string()
  .transform((text) => text.split(',').map((item) => item.trim()));

const ENDPOINT_VARIABLES = {
  BASE_URL: z.url(),
  MODEL: z.string(),
  // The client library requires a key, even for a server that has none.
  API_KEY: z.string().default('none'),
};

const CHAT_VARIABLES = {
  ...ENDPOINT_VARIABLES,
  TOKEN_LIMIT_FIELD: z.enum(['max_tokens', 'max_completion_tokens']).default('max_tokens'),
  EXTRA_BODY: z.string().transform(parseJsonOrUndefined).pipe(z.looseObject({})).default({}),
};

const SPEECH_VARIABLES = {
  ...ENDPOINT_VARIABLES,
  VOICES: commaSeparatedSchema.pipe(z.array(z.string().min(1)).length(3)),
  FORMAT: z.enum(['wav', 'mp3', 'aac']).default('wav'),
};

const CONSENT_VARIABLES = {
  AI_SERVICE_NAMES: commaSeparatedSchema.pipe(z.array(z.string().min(1))),
};

export type EndpointConfig = Values<typeof ENDPOINT_VARIABLES>;
export type ChatConfig = Values<typeof CHAT_VARIABLES>;
export type SpeechConfig = Values<typeof SPEECH_VARIABLES>;

export interface ModelConfig {
  assistantA?: ChatConfig;
  assistantB?: ChatConfig;
  speech?: SpeechConfig;
  serviceNames: string[];
}

export function readModelConfig(reader: EnvironmentReader): ModelConfig {
  const endpoints = {
    assistantA: reader.readOptional(CHAT_VARIABLES, 'ASSISTANT_A_'),
    assistantB: reader.readOptional(CHAT_VARIABLES, 'ASSISTANT_B_'),
    speech: reader.readOptional(SPEECH_VARIABLES, 'SPEECH_'),
  };
  // The consent sheet must name every recipient of a learner's text.
  const consent = Object.values(endpoints).some(Boolean)
    ? reader.readRequired(CONSENT_VARIABLES)
    : undefined;
  return { ...endpoints, serviceNames: consent?.AI_SERVICE_NAMES ?? [] };
}
