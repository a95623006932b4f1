import { useRequireAccount } from '@/hooks/account/use-require-account';
import { useRuntime } from '@/hooks/use-runtime';
import { getRequestFailure } from '@/services/api/request-error';
import type { Account } from '@/stores/account/account';
import { QUERY_KEYS } from '@/stores/persistence/query-cache';

/** Stores its own error for the screen to show, and then rejects. */
type AiCall = (account: Account) => Promise<void>;

/** Returns a function that runs an AI call after sign-in and consent, and handles the daily limit. */
export function useAiCall(): (call: AiCall) => void {
  const { overlay, services } = useRuntime();
  const requireAccount = useRequireAccount();

  async function runCall(call: AiCall, account: Account): Promise<void> {
    await call(account).catch((error: unknown) => {
      services.logger.logError('An AI call failed', error);
      if (getRequestFailure(error) === 'ai_limit_reached')
        overlay.openGlobalSheet({ type: 'ai_limit' });
    });
    await account.learner.queryCache.queryClient.invalidateQueries({ queryKey: QUERY_KEYS.usage });
  }

  return (call) =>
    requireAccount((account) => {
      const startCall = (): void => void runCall(call, account);
      if (account.learner.settings.getState().hasAiConsent) startCall();
      else overlay.openGlobalSheet({ type: 'ai_consent', onAgree: startCall });
    });
}
