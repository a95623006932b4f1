import { generateKeyPairSync } from 'node:crypto';

import type { IdTokenIssuer } from '@/server/src/auth/verify-id-token';
import { parseJsonBody } from '@/server/src/http/json-body';
import { parseInput } from '@/shared/api/api-error';
import { SIGN_IN_PROVIDERS, type SignInProvider } from '@/shared/api/auth-protocol';
import { createTextSchema } from '@/shared/text/text-schema';
import { Router } from 'express';
import { SignJWT } from 'jose';
import { z } from 'zod';

const DEV_AUDIENCE = 'wordlark-dev';
const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

const idTokenRequestSchema = z.object({
  provider: z.enum(SIGN_IN_PROVIDERS),
  subject: createTextSchema(255).min(1),
});

const getIssuerUrl = (provider: SignInProvider): string => `https://${provider}.example`;

/** The verifier settings that accept the tokens of `createDevIdentityRoutes`. */
export function createDevIssuer(provider: SignInProvider): IdTokenIssuer {
  return { issuer: [getIssuerUrl(provider)], audience: DEV_AUDIENCE, getKey: () => publicKey };
}

/** A fake identity provider, which signs an ID token for any subject. */
export function createDevIdentityRoutes(): Router {
  return Router().post('/dev/id-token', parseJsonBody, async (request, response) => {
    const { provider, subject } = parseInput(idTokenRequestSchema, request.body);
    const idToken = await new SignJWT({ email: `${subject}@example.com` })
      .setProtectedHeader({ alg: 'RS256' })
      .setIssuer(getIssuerUrl(provider))
      .setAudience(DEV_AUDIENCE)
      .setSubject(subject)
      .setExpirationTime('10 minutes')
      .sign(privateKey);
    response.json({ idToken });
  });
}
