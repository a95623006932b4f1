import { z } from 'zod';

import { createTextSchema } from '@/shared/text/text-schema';

export const SIGN_IN_PROVIDERS = ['google', 'apple'] as const;
export type SignInProvider = (typeof SIGN_IN_PROVIDERS)[number];

/** The server's provider callbacks redirect here, and nowhere else. */
export const APP_SIGN_IN_RETURN_URL = 'wordlark://auth/callback';

export const signInRequestSchema = z.object({
  idToken: createTextSchema(8192).min(1),
  /** The value whose SHA-256 digest, in hexadecimal, is the `nonce` claim of `idToken`. */
  nonce: createTextSchema(256).min(1).optional(),
  authorizationCode: createTextSchema(2048).min(1).optional(),
});
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const sessionSchema = z.object({
  sessionToken: z.string(),
  refreshToken: z.string(),
  user: z.object({ id: z.uuid(), email: z.string().optional() }),
});
export type Session = z.infer<typeof sessionSchema>;

export const refreshRequestSchema = z.object({ refreshToken: createTextSchema(256).min(1) });
export const refreshResponseSchema = sessionSchema.pick({ sessionToken: true });
