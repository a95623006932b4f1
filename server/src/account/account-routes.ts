import { eq } from 'drizzle-orm';
import { Router, type RequestHandler } from 'express';

import { getUserId } from '../auth/authenticate';
import { users } from '../database/schema';
import type { ServerDependencies } from '../dependencies';

export function createAccountRoutes(
  { database, appleTokenClient, logger }: ServerDependencies,
  authenticate: RequestHandler,
): Router {
  return Router().delete('/account', authenticate, async (_request, response) => {
    const isCurrentUser = eq(users.id, getUserId(response));
    const [user] = await database.select().from(users).where(isCurrentUser);

    // Revocation comes first: if Apple is unavailable, the token is still stored for a retry.
    if (user?.encryptedAppleToken) {
      const wasRevoked = await appleTokenClient?.revokeToken(user.encryptedAppleToken);
      if (!wasRevoked) logger.error('The Apple token of a deleted account was not revoked');
    }
    // The foreign keys in schema.ts delete the user's other rows.
    await database.delete(users).where(isCurrentUser);
    response.sendStatus(204);
  });
}
