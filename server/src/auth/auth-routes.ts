import { Router } from 'express';

import { parseInput } from '@/shared/api/api-error';
import {
  refreshRequestSchema,
  SIGN_IN_PROVIDERS,
  signInRequestSchema,
} from '@/shared/api/auth-protocol';

import { deleteSession, refreshSession } from './sessions';
import { signIn } from './sign-in';
import type { ServerDependencies } from '../dependencies';
import { parseJsonBody } from '../http/json-body';

export function createAuthRoutes(dependencies: ServerDependencies): Router {
  const router = Router();

  for (const provider of SIGN_IN_PROVIDERS) {
    router.post(`/auth/${provider}`, parseJsonBody, async (request, response) => {
      const signInRequest = parseInput(signInRequestSchema, request.body);
      response.json(await signIn(dependencies, provider, signInRequest));
    });
  }

  router.post('/auth/refresh', parseJsonBody, async (request, response) => {
    const { refreshToken } = parseInput(refreshRequestSchema, request.body);
    response.json({ sessionToken: await refreshSession(dependencies, refreshToken) });
  });

  router.post('/auth/sign-out', parseJsonBody, async (request, response) => {
    const { refreshToken } = parseInput(refreshRequestSchema, request.body);
    await deleteSession(dependencies, refreshToken);
    response.sendStatus(204);
  });

  return router;
}
