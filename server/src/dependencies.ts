import type { Logger } from 'pino';

import type { SignInProvider } from '@/shared/api/auth-protocol';

import type { AppleTokenClient } from './auth/apple-token-client';
import type { GoogleCodeExchanger } from './auth/google-code-exchanger';
import type { IdTokenIssuer } from './auth/verify-id-token';
import type { Database } from './database/database';

/** Requests a minute that one instance accepts. */
export interface RateLimits {
  perAddress: number;
  perUser: number;
  feedbackPerAddress: number;
}

/** Everything that the server needs from outside. An entry point or a test creates it. */
export interface ServerDependencies {
  database: Database;
  logger: Logger;
  /** Returns milliseconds since the epoch. */
  getCurrentTime: () => number;
  /** Signs session tokens. */
  sessionSecret: string;
  /** The number of reverse proxies in front of the server. */
  trustedProxyCount: number;
  rateLimits: RateLimits;
  /** A provider that is absent is disabled. */
  idTokenIssuers: Partial<Record<SignInProvider, IdTokenIssuer>>;
  exchangeGoogleCode?: GoogleCodeExchanger;
  appleTokenClient?: AppleTokenClient;
}
