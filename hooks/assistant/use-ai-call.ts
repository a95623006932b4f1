import { useRequireAccount } from '@/hooks/account/use-require-account';
import { useRuntime } from '@/hooks/use-runtime';
import { getRequestFailure } from '@/services/api/request-error';
import type { Account } from '@/stores/account/account';
import { QUERY_KEYS } from '@/stores/persistence/query-cache';

/** Stores its own error for the screen to show, and then rejects. */
type AiCall = (account: Account) => Promise<void>;

const retryPendingQuestion: AiCall = ({ conversation }) => conversation.retryQuestion();

/**
 * Returns a function that runs `call` after sign-in and consent. At the daily limit it offers AI Plus,
 * and runs `retryCall` if the learner buys that.
 */
export function useAiCall(): (call: AiCall, retryCall?: AiCall) => void {
  const { overlay, services } = useRuntime();
  const requireAccount = useRequireAccount();

  async function runCall(account: Account, call: AiCall, retryCall: AiCall): Promise<void> {
    await call(account).catch((error: unknown) => {
      services.logger.logError('An AI call failed', error);
      if (getRequestFailure(error) !== 'ai_limit_reached') return;
      const onLimitRaised = (): void => void runCall(account, retryCall, retryCall);
      overlay.openGlobalSheet({ type: 'ai_limit', onLimitRaised });
    });
    await account.learner.queryCache.queryClient.invalidateQueries({ queryKey: QUERY_KEYS.usage });
  }

  return (call, retryCall = retryPendingQuestion) =>
    requireAccount((account) => {
      const startCall = (): void => void runCall(account, call, retryCall);
      if (account.learner.settings.getState().hasAiConsent) startCall();
      else overlay.openGlobalSheet({ type: 'ai_consent', onAgree: startCall });
    });
}
