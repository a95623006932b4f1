import { createHash, createPrivateKey } from 'node:crypto';

import { compactDecrypt, CompactEncrypt, SignJWT } from 'jose';
import { z } from 'zod';

import { postForm } from '../http/post-form';

/** Apple requires an app to revoke a user's tokens when the account is deleted. */
export interface AppleTokenClient {
  /** Returns Apple's refresh token, encrypted for storage. */
  exchangeCode: (authorizationCode: string) => Promise<string>;
  /** Returns false if the token can never be revoked. Throws a 502 error if Apple is unavailable. */
  revokeToken: (encryptedToken: string) => Promise<boolean>;
}

interface AppleClientConfig {
  baseUrl: string;
  clientId: string;
  teamId: string;
  keyId: string;
  /** The PEM text of the Sign in with Apple key. */
  privateKey: string;
  redirectUri: string;
  encryptionSecret: string;
}

const tokenResponseSchema = z.object({ refresh_token: z.string() });

export function createAppleTokenClient(config: AppleClientConfig): AppleTokenClient {
  const signingKey = createPrivateKey(config.privateKey);
  const encryptionKey = createHash('sha256').update(config.encryptionSecret).digest();

  async function postAsClient(path: string, fields: Record<string, string>): Promise<Response> {
    const clientSecret = await new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: config.keyId })
      .setIssuer(config.teamId)
      .setSubject(config.clientId)
      .setAudience('https://appleid.apple.com')
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(signingKey);
    const credentials = { client_id: config.clientId, client_secret: clientSecret };
    return postForm(config.baseUrl + path, { ...credentials, ...fields });
  }

  return {
    async exchangeCode(authorizationCode) {
      const response = await postAsClient('/auth/token', {
        grant_type: 'authorization_code',
        code: authorizationCode,
        redirect_uri: config.redirectUri,
      });
      const refreshToken = tokenResponseSchema.parse(await response.json()).refresh_token;
      return new CompactEncrypt(Buffer.from(refreshToken))
        .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
        .encrypt(encryptionKey);
    },
    async revokeToken(encryptedToken) {
      // Decryption fails if the encryption secret has changed since the token was stored.
      const decrypted = await compactDecrypt(encryptedToken, encryptionKey).catch(() => null);
      if (!decrypted) return false;
      const response = await postAsClient('/auth/revoke', {
        token: Buffer.from(decrypted.plaintext).toString(),
        token_type_hint: 'refresh_token',
      });
      return response.ok;
    },
  };
}
