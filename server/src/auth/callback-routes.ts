import express, { Router, type Response } from 'express';
import { z } from 'zod';

import { parseInput } from '@/shared/api/api-error';
import { APP_SIGN_IN_RETURN_URL } from '@/shared/api/auth-protocol';
import { createTextSchema } from '@/shared/text/text-schema';

import type { ServerDependencies } from '../dependencies';

const callbackSchema = z.object({
  state: createTextSchema(256),
  code: createTextSchema(2048).optional(),
  id_token: createTextSchema(8192).optional(),
  error: createTextSchema(256).optional(),
});

function redirectToApp(response: Response, parameters: z.infer<typeof callbackSchema>): void {
  response.redirect(303, `${APP_SIGN_IN_RETURN_URL}?${new URLSearchParams(parameters).toString()}`);
}

/** Google and Apple redirect only to an https URL. These routes pass the result on to the app. */
export function createCallbackRoutes({ exchangeGoogleCode, logger }: ServerDependencies): Router {
  const router = Router();

  router.get('/auth/google/callback', async (request, response) => {
    const { state, code, error } = parseInput(callbackSchema, request.query);
    if (!code || !exchangeGoogleCode) {
      return redirectToApp(response, { state, error: error ?? 'server_error' });
    }
    try {
      redirectToApp(response, { state, id_token: await exchangeGoogleCode(code) });
    } catch (exchangeError) {
      logger.error({ error: exchangeError }, 'Exchanging the Google authorization code failed');
      redirectToApp(response, { state, error: 'server_error' });
    }
  });

  router.post(
    '/auth/apple/callback',
    express.urlencoded({ limit: '32kb' }),
    (request, response) => {
      redirectToApp(response, parseInput(callbackSchema, request.body));
    },
  );

  return router;
}
