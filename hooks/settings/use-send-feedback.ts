import { useAsyncAction } from '@/hooks/use-async-action';
import { useAccount, useRuntime } from '@/hooks/use-runtime';
import { postFeedback } from '@/services/api/account-api';
import { createApiClient } from '@/services/api/api-client';

interface FeedbackSender {
  isSending: boolean;
  sendFeedback: (message: string) => void;
}

/** `noun` names the feedback in the toasts. */
export function useSendFeedback(noun: 'message' | 'report', onSent: () => void): FeedbackSender {
  const { services, overlay } = useRuntime();
  const account = useAccount();

  const { runAction, pending } = useAsyncAction(
    `Couldn't send your ${noun}.`,
    async (message: string) => {
      const client = account?.client ?? createApiClient(services.httpClient);
      await postFeedback(client, { message, appVersion: services.config.appVersion });
      onSent();
      overlay.showToast(`Thank you. Your ${noun} has been sent.`);
    },
  );

  return { isSending: pending !== null, sendFeedback: runAction };
}
