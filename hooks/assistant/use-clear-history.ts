import { useAccount, useRuntime } from '@/hooks/use-runtime';

export function useClearHistory(): () => void {
  const { overlay } = useRuntime();
  const account = useAccount();
  return () => {
    account?.conversation.startConversation({});
    account?.learner.history.clearHistory();
    account?.sync.syncInBackground();
    overlay.showToast('History cleared.');
  };
}
