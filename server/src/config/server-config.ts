import { X509Certificate } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';

import { z } from 'zod';

import { parseJsonOrUndefined } from '@/shared/text/parse-json';

import { createEnvironmentReader, type Environment, type Values } from './environment-reader';
import { readModelConfig, type ModelConfig } from './model-config';

const secretSchema = z.string().min(32);
const fileContentSchema = z
  .string()
  .refine((file) => existsSync(file), 'The file does not exist')
  .transform((file): Buffer => readFileSync(file));

function isCertificate(content: Buffer): boolean {
  try {
    new X509Certificate(content);
    return true;
  } catch {
    return false;
  }
}

const CORE_VARIABLES = {
  DATABASE_URL: z.url(),
  SESSION_SECRET: secretSchema,
  PUBLIC_URL: z.url().transform((url) => url.replace(/\/$/, '')),
  SUPPORT_EMAIL: z.email(),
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

const APP_STORE_VARIABLES = {
  BUNDLE_ID: z.string(),
  APP_ID: z.coerce.number().int().positive(),
  ROOT_CERTIFICATE_FILE: fileContentSchema.refine(isCertificate, 'Must be an X.509 certificate'),
};
export type AppStoreConfig = Values<typeof APP_STORE_VARIABLES>;

const SERVICE_ACCOUNT_ERROR = 'Must be a JSON key with client_email and private_key';
const serviceAccountSchema = z.object(
  { client_email: z.string(SERVICE_ACCOUNT_ERROR), private_key: z.string(SERVICE_ACCOUNT_ERROR) },
  SERVICE_ACCOUNT_ERROR,
);

const PLAY_VARIABLES = {
  PACKAGE_NAME: z.string(),
  SERVICE_ACCOUNT_FILE: fileContentSchema
    .transform((content) => parseJsonOrUndefined(content.toString()))
    .pipe(serviceAccountSchema),
};
export type PlayConfig = Values<typeof PLAY_VARIABLES>;

/** A variable whose name ends in `_FILE` holds that file's content. */
export interface ServerConfig {
  core: Values<typeof CORE_VARIABLES>;
  google?: Values<typeof GOOGLE_VARIABLES>;
  apple?: Values<typeof APPLE_VARIABLES>;
  appStore?: AppStoreConfig;
  play?: PlayConfig;
  models: ModelConfig;
}

export function readServerConfig(environment: Environment): ServerConfig {
  const reader = createEnvironmentReader(environment);
  const config = {
    core: reader.readRequired(CORE_VARIABLES),
    google: reader.readOptional(GOOGLE_VARIABLES),
    apple: reader.readOptional(APPLE_VARIABLES),
    appStore: reader.readOptional(APP_STORE_VARIABLES, 'APP_STORE_'),
    play: reader.readOptional(PLAY_VARIABLES, 'PLAY_'),
    models: readModelConfig(reader),
  };
  reader.assertValid();
  return config;
}
