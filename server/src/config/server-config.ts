import { existsSync, readFileSync } from 'node:fs';

import { z } from 'zod';

import { createEnvironmentReader, type Environment, type Values } from './environment-reader';
import { readModelConfig, type ModelConfig } from './model-config';

const secretSchema = z.string().min(32);
const fileContentSchema = z
  .string()
  .refine((file) => existsSync(file), 'The file does not exist')
  .transform((file) => readFileSync(file));

const CORE_VARIABLES = {
  DATABASE_URL: z.url(),
  SESSION_SECRET: secretSchema,
  PUBLIC_URL: z.url().transform((url) => url.replace(/\/$/, '')),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  TRUSTED_PROXY_COUNT: z.string().regex(/^\d$/).transform(Number),
};

const GOOGLE_VARIABLES = { GOOGLE_CLIENT_ID: z.string(), GOOGLE_CLIENT_SECRET: z.string() };

const APPLE_VARIABLES = {
  APPLE_CLIENT_ID: z.string(),
  APPLE_TEAM_ID: z.string(),
  APPLE_KEY_ID: z.string(),
  APPLE_PRIVATE_KEY_FILE: fileContentSchema,
  APPLE_TOKEN_SECRET: secretSchema,
};

/** A variable whose name ends in `_FILE` holds that file's content. */
export interface ServerConfig {
  core: Values<typeof CORE_VARIABLES>;
  google?: Values<typeof GOOGLE_VARIABLES>;
  apple?: Values<typeof APPLE_VARIABLES>;
  models: ModelConfig;
}

export function readServerConfig(environment: Environment): ServerConfig {
  const reader = createEnvironmentReader(environment);
  const config = {
    core: reader.readRequired(CORE_VARIABLES),
    google: reader.readOptional(GOOGLE_VARIABLES),
    apple: reader.readOptional(APPLE_VARIABLES),
    models: readModelConfig(reader),
  };
  reader.assertValid();
  return config;
}
