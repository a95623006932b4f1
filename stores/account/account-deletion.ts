import { fetchSessionToken, requestAccountDeletion } from '@/services/api/account-api';
import { createApiClient } from '@/services/api/api-client';
import { getRequestFailure } from '@/services/api/request-error';

import type { Account } from './account';

/** `unconfirmed`: the server has not answered, and the next sync finds out whether it deleted. */
export type DeletionOutcome = 'deleted' | 'unconfirmed';

/** Asks by refreshing the session, which fails with its own code for a deleted account. */
async function fetchDeletionStatus({
  services,
  session,
}: Account): Promise<DeletionOutcome | 'not_deleted'> {
  try {
    await fetchSessionToken(createApiClient(services.httpClient), session.refreshToken);
    return 'not_deleted';
  } catch (error) {
    const failure = getRequestFailure(error);
    if (failure === 'account_deleted') return 'deleted';
    return failure === 'unauthorized' ? 'not_deleted' : 'unconfirmed';
  }
}

/** Rejects only if the account has not been deleted. A failed request can have lost just its response. */
export async function deleteServerAccount(account: Account): Promise<DeletionOutcome> {
  const wasOnline = account.services.network.getState().isOnline;
  try {
    await requestAccountDeletion(account.client);
    return 'deleted';
  } catch (error) {
    const status = wasOnline ? await fetchDeletionStatus(account) : 'not_deleted';
    if (status === 'not_deleted') throw error;
    return status;
  }
}
