import { ApiError } from '@/shared/api/api-error';
import { ACCOUNT_QUOTA_MEGABYTES } from '@/shared/sync/account-quota';

export const ACCOUNT_QUOTA_BYTES = ACCOUNT_QUOTA_MEGABYTES * 1_000_000;

export function createQuotaError(): ApiError {
  return new ApiError('quota_exceeded', `An account stores at most ${ACCOUNT_QUOTA_MEGABYTES} MB`);
}
