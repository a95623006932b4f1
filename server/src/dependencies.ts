import type { Logger } from 'pino';

import type { SignInProvider } from '@/shared/api/auth-protocol';
import type { Provider } from '@/shared/assistant/providers';
import type { Catalog } from '@/shared/catalog/catalog';
import type { RandomGenerator } from '@/shared/random/shuffle';
import type { StorePlatform } from '@/shared/upgrades/entitlement';

import type { AppleTokenClient } from './auth/apple-token-client';
import type { GoogleCodeExchanger } from './auth/google-code-exchanger';
import type { IdTokenIssuer } from './auth/verify-id-token';
import type { Database } from './database/database';
import type { AppStoreClient, PlayClient, ReceiptVerifier } from './entitlements/store-types';
import type { ChatModel, SpeechModel } from './models/model-types';

/** Requests a minute that one instance accepts. */
export interface RateLimits {
  perAddress: number;
  perUser: number;
  speechPerUser: number;
  feedbackPerSender: number;
}

/** Everything that the server needs from outside. An entry point or a test creates it. */
export interface ServerDependencies {
  database: Database;
  logger: Logger;
  /** Returns milliseconds since the epoch. */
  getCurrentTime: () => number;
  /** Signs session tokens. */
  sessionSecret: string;
  /** The address that the privacy policy and the terms give. */
  supportEmail: string;
  /** The number of reverse proxies in front of the server. */
  trustedProxyCount: number;
  rateLimits: RateLimits;
  /** A provider that is absent is disabled. */
  idTokenIssuers: Partial<Record<SignInProvider, IdTokenIssuer>>;
  exchangeGoogleCode?: GoogleCodeExchanger;
  appleTokenClient?: AppleTokenClient;
  /** A store that is absent is disabled. */
  receiptVerifiers: Partial<Record<StorePlatform, ReceiptVerifier>>;
  verifyAppStoreNotification?: AppStoreClient['verifyNotification'];
  fetchPlayRefunds?: PlayClient['fetchRefunds'];
  catalog: Catalog;
  random: RandomGenerator;
  /** An assistant that is absent is disabled. */
  assistants: Partial<Record<Provider, ChatModel>>;
  speechModel?: SpeechModel;
  aiServiceNames: string[];
  /** The time allowed for all the model requests of one API request. */
  aiTimeoutMs: number;
}
