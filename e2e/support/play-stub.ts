import { generateKeyPairSync } from 'node:crypto';

import express, { Router, type RequestHandler, type Response } from 'express';
import { jwtVerify } from 'jose';

import { listenOnLoopback, type LoopbackServer } from '@/dev/loopback-server';
import type { PlayConfig } from '@/server/src/config/server-config';

const ACCESS_TOKEN = 'play-access-token';
const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

export const PLAY_CONFIG: PlayConfig = {
  PACKAGE_NAME: 'app.wordlark',
  SERVICE_ACCOUNT_FILE: {
    client_email: 'server@wordlark.example',
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
  },
};

export interface PlayPurchase {
  packageName: string;
  productId: string;
  purchaseState: number;
  purchaseTimeMillis: string;
  acknowledgementState: number;
  obfuscatedExternalAccountId?: string;
}

interface PlayState {
  purchasesByToken: Map<string, PlayPurchase>;
  /** The stub returns one on each page. */
  voidedPurchases: { purchaseToken: string; voidedTimeMillis: string }[];
  /** If set, it answers the requests whose path matches `pathPattern`. */
  fault?: { pathPattern: RegExp; handleRequest: (response: Response) => unknown };
}

/** A loopback server in the role of Google's token endpoint and the Play Developer API. */
export interface PlayStub extends LoopbackServer {
  state: PlayState;
  /** Sends every request to the stub, whatever the URL's origin. */
  fetch: typeof fetch;
}

export function sendPlayError(response: Response, code: number, reason: string): void {
  response.status(code).json({ error: { code, errors: [{ reason }] } });
}

const issueAccessToken: RequestHandler = async (request, response) => {
  const { assertion } = request.body as { assertion: string };
  const { payload } = await jwtVerify(assertion, publicKey, {
    issuer: PLAY_CONFIG.SERVICE_ACCOUNT_FILE.client_email,
  });
  if (payload.scope === 'https://www.googleapis.com/auth/androidpublisher') {
    response.json({ access_token: ACCESS_TOKEN, expires_in: 3600 });
  } else {
    response.status(400).json({ error: 'invalid_scope' });
  }
};

function createPublisherRoutes({ purchasesByToken, voidedPurchases }: PlayState): Router {
  const purchasePath = '/:packageName/purchases/products/:productId/tokens/:token';
  return Router()
    .use((request, response, next) => {
      if (request.get('Authorization') === `Bearer ${ACCESS_TOKEN}`) next();
      else sendPlayError(response, 401, 'authError');
    })
    .get(purchasePath, ({ params }, response) => {
      const purchase = purchasesByToken.get(params.token);
      if (!purchase) return sendPlayError(response, 400, 'invalid');
      const { packageName, productId, ...body } = purchase;
      if (packageName !== params.packageName) {
        return sendPlayError(response, 400, 'purchaseTokenDoesNotMatchPackageName');
      }
      if (productId !== params.productId) {
        return sendPlayError(response, 400, 'purchaseTokenDoesNotMatchProductId');
      }
      response.json(body);
    })
    .post<{ token: string }>(`${purchasePath}\\:acknowledge`, ({ params }, response) => {
      const purchase = purchasesByToken.get(params.token);
      if (!purchase) return sendPlayError(response, 400, 'invalid');
      purchase.acknowledgementState = 1;
      response.sendStatus(204);
    })
    .get(`/${PLAY_CONFIG.PACKAGE_NAME}/purchases/voidedpurchases`, ({ query }, response) => {
      const index = Number(query.token ?? 0);
      const hasNextPage = index + 1 < voidedPurchases.length;
      response.json({
        voidedPurchases: voidedPurchases[index] && [voidedPurchases[index]],
        tokenPagination: hasNextPage ? { nextPageToken: String(index + 1) } : undefined,
      });
    });
}

export async function startPlayStub(): Promise<PlayStub> {
  const state: PlayState = { purchasesByToken: new Map(), voidedPurchases: [] };
  const server = await listenOnLoopback(
    express()
      .use((request, response, next) =>
        state.fault?.pathPattern.test(request.path) ? state.fault.handleRequest(response) : next(),
      )
      .post('/token', express.urlencoded(), issueAccessToken)
      .use('/androidpublisher/v3/applications', createPublisherRoutes(state)),
  );
  return {
    ...server,
    state,
    fetch(input, options) {
      const { pathname, search } = new URL(input instanceof Request ? input.url : input);
      return fetch(server.url + pathname + search, options);
    },
  };
}
