import { getRequestFailure, type RequestFailure } from '@/services/api/request-error';
import { ACCOUNT_QUOTA_MEGABYTES } from '@/shared/sync/account-quota';

export const OFFLINE_MESSAGE = "You're offline";
const GENERIC_MESSAGE = 'Something went wrong. Try again.';

const FAILURE_MESSAGES: Record<RequestFailure, string> = {
  unreachable: "Can't reach Wordlark. Check your connection and try again.",
  invalid_response: "This version of Wordlark can't read the reply. Update the app and try again.",
  quota_exceeded: `Your account has reached its ${ACCOUNT_QUOTA_MEGABYTES} MB storage limit, so new changes stay on this phone. Clearing chat history frees some space.`,
  timeout: 'Wordlark is taking too long to answer. Try again.',
  aborted: 'That was interrupted. Try again.',
  unauthorized: 'Please sign in again.',
  account_deleted: 'This account has already been deleted.',
  ai_limit_reached: "You've used today's AI questions.",
  ai_failure_limit_reached: 'The assistant has had too much trouble today. Try again tomorrow.',
  rate_limited: "That's a lot at once. Wait a minute and try again.",
  rejected: GENERIC_MESSAGE,
  server_failed: 'Wordlark is having trouble right now. Try again soon.',
};

/** Describes any error in the learner's words. */
export function describeFailure(error: unknown): string {
  const failure = getRequestFailure(error);
  return failure ? FAILURE_MESSAGES[failure] : GENERIC_MESSAGE;
}

/** Like `describeFailure`, for a request to an assistant. */
export function describeAiFailure(error: unknown): string {
  const failure = getRequestFailure(error);
  if (failure === 'timeout') return 'The assistant is not responding';
  if (failure === 'server_failed')
    return "The assistant couldn't answer. This didn't count toward your daily limit.";
  return describeFailure(error);
}
