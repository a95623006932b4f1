import { errors, jwtVerify, type JWTVerifyGetKey } from 'jose';

import { ApiError } from '@/shared/api/api-error';
import type { SignInRequest } from '@/shared/api/auth-protocol';

import { computeSha256 } from './sha256';

const CLOCK_TOLERANCE_SECONDS = 60;
const KEY_SET_OUTAGE_CODES = ['ERR_JWKS_TIMEOUT', 'ERR_JWKS_INVALID', 'ERR_JOSE_GENERIC'];

export interface IdTokenIssuer {
  /** The accepted values of `iss`. */
  issuer: string[];
  /** Our client ID with the provider. */
  audience: string;
  getKey: JWTVerifyGetKey;
}

interface IdTokenClaims {
  sub: string;
  exp: number;
  email?: string;
  nonce?: string;
}

export interface VerifiedIdentity {
  subject: string;
  email?: string;
  nonceHash?: string;
  /** The time from which the token is rejected. */
  expiresAt: Date;
}

function toVerificationError(cause: unknown): ApiError {
  if (cause instanceof errors.JOSEError && !KEY_SET_OUTAGE_CODES.includes(cause.code)) {
    return new ApiError('unauthorized', `idToken: ${cause.message}`);
  }
  return new ApiError('service_unavailable', "The provider's keys are unavailable", { cause });
}

/** Checks the signature, issuer, audience, expiry and nonce of `idToken`. */
export async function verifyIdToken(
  { issuer, audience, getKey }: IdTokenIssuer,
  { idToken, nonce }: SignInRequest,
): Promise<VerifiedIdentity> {
  const { payload } = await jwtVerify<IdTokenClaims>(idToken, getKey, {
    issuer,
    audience,
    algorithms: ['RS256'],
    requiredClaims: ['exp', 'sub'],
    clockTolerance: CLOCK_TOLERANCE_SECONDS,
  }).catch((error: unknown) => {
    throw toVerificationError(error);
  });

  // Another app can intercept the redirect that carries the token, but it cannot know the raw nonce.
  if (payload.nonce !== (nonce && computeSha256(nonce))) {
    throw new ApiError('unauthorized', 'nonce: Does not match the nonce claim of idToken');
  }
  return {
    subject: payload.sub,
    email: payload.email,
    nonceHash: payload.nonce,
    expiresAt: new Date((payload.exp + CLOCK_TOLERANCE_SECONDS) * 1000),
  };
}
