import { z } from 'zod';

import { postForm } from '../http/post-form';

/** Exchanges an authorization code for an ID token. */
export type GoogleCodeExchanger = (authorizationCode: string) => Promise<string>;

interface GoogleClientConfig {
  tokenUrl: string;
  clientId: string;
  clientSecret: string;
  redirectUri: string;
}

const tokenResponseSchema = z.object({ id_token: z.string() });

export function createGoogleCodeExchanger(config: GoogleClientConfig): GoogleCodeExchanger {
  return async (authorizationCode) => {
    const response = await postForm(config.tokenUrl, {
      grant_type: 'authorization_code',
      code: authorizationCode,
      client_id: config.clientId,
      client_secret: config.clientSecret,
      redirect_uri: config.redirectUri,
    });
    return tokenResponseSchema.parse(await response.json()).id_token;
  };
}
