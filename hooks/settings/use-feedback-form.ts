import { useAsyncAction } from '@/hooks/use-async-action';
import { useDraft } from '@/hooks/use-draft';
import { useAccount, useRuntime } from '@/hooks/use-runtime';
import { postFeedback } from '@/services/api/account-api';
import { createApiClient } from '@/services/api/api-client';

interface FeedbackForm {
  message: string;
  setMessage: (message: string) => void;
  isSending: boolean;
  sendFeedback: () => void;
}

export function useFeedbackForm(): FeedbackForm {
  const { services, overlay } = useRuntime();
  const account = useAccount();
  const [message, setMessage] = useDraft('feedback');

  const { runAction, pending } = useAsyncAction("Couldn't send your message.", async () => {
    const client = account?.client ?? createApiClient(services.httpClient);
    await postFeedback(client, { message, appVersion: services.config.appVersion });
    setMessage('');
    overlay.showToast('Thank you. Your message has been sent.');
  });

  return { message, setMessage, isSending: pending !== null, sendFeedback: runAction };
}
